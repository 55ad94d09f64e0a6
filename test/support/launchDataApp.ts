import type {Workout} from '../../src/domain/workout';
import {readAllWorkouts} from '../../src/tasks/export/workoutTransfer';
import {createFakeServices} from './createFakeServices';
import {launchRuntime} from './launchRuntime';

export const ANN = {email: 'ann@example.com', password: 'long password'};

/** The app's tasks as a guest, with shortcuts to the current user's workouts. */
export async function launchDataApp(phone = createFakeServices()) {
  const app = await launchRuntime(phone);
  const getProfile = () => app.store.getState().account.profile!;

  async function record(...workouts: Workout[]) {
    await app.workouts.add(getProfile().id, workouts);
    await app.advance(0);
  }

  async function remove(workout: Workout) {
    await app.workouts.delete(getProfile().id, workout);
    await app.advance(0);
  }

  /** A new process on a copy of the storage as it is now. */
  function copyPhone() {
    const next = createFakeServices();
    phone.storage.values.forEach((text, key) =>
      next.storage.values.set(key, text),
    );
    return next;
  }

  /** Another phone with the same server and clock. */
  const launchSecondPhone = () =>
    launchDataApp(createFakeServices(phone.clock, phone.server));

  const listWorkouts = () => readAllWorkouts(app.workouts, getProfile().id);

  return {
    ...app,
    getProfile,
    record,
    remove,
    listWorkouts,
    copyPhone,
    launchSecondPhone,
  };
}
