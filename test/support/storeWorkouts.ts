import type {Workout} from '../../src/domain/workout';
import {selectProfile} from '../../src/store/accountSlice';
import type {TestApp} from './renderApp';

/** Adds `workouts` to the history of the app's current user. */
export function storeWorkouts(app: TestApp, workouts: Workout[]) {
  const userId = selectProfile(app.store.getState())!.id;
  return app.run(() => app.workouts.add(userId, workouts));
}
