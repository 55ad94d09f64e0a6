import type {UserProfile} from '../../src/domain/profile';
import type {Workout} from '../../src/domain/workout';
import type {Phone} from '../browser/Phone';
import {createSampleHistory} from '../sampleWorkouts';

export const SCENE_TIME = new Date(2027, 5, 17, 11);

/** Seven weeks up to the scene's date, with rest days and days below the goal. */
export const SCENE_WORKOUTS = createSampleHistory({
  workoutCount: 200,
  lastDate: '2027-06-17',
}).filter(
  (workout, index) =>
    new Date(workout.endedAt) < SCENE_TIME &&
    !['2027-06-05', '2027-05-22'].includes(workout.localDate) &&
    (workout.localDate > '2027-06-10'
      ? index % 4 !== 3 || index % 8 === 7
      : index % 7 > 2),
);

export async function addWorkouts(
  phone: Phone,
  workouts: Workout[],
): Promise<void> {
  await phone.page.evaluate(async added => {
    const {runtime} = window.preview;
    const userId = String(runtime.store.getState().account.profile?.id);
    await runtime.workouts.add(userId, added, 'restore');
  }, workouts);
}

/** Changes the profile in the store only, so that a scene needs no server. */
export async function overrideProfile(
  phone: Phone,
  changes: Partial<UserProfile>,
): Promise<void> {
  await phone.page.evaluate(overrides => {
    const {store} = window.preview.runtime;
    store.dispatch({
      type: 'account/setProfile',
      payload: {...store.getState().account.profile, ...overrides},
    });
  }, changes);
}

/** Makes every later read of workouts fail or stay pending, and clears the cached ones. */
export async function disableReads(
  phone: Phone,
  mode: 'fail' | 'stall',
): Promise<void> {
  await phone.page.evaluate(readMode => {
    const {services, store} = window.preview.runtime;
    services.storage.getMany = () =>
      readMode === 'fail'
        ? Promise.reject(new Error('storage read failed'))
        : new Promise(() => {});
    store.dispatch({type: 'history/resetApiState'});
  }, mode);
}
