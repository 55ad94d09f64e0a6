import type {AxiosInstance} from 'axios';
import {fetchJson} from './fetchJson';
import type {WorkoutChanges, WorkoutResult, WorkoutUpload} from './generated';
import {zWorkoutBatchResult, zWorkoutChanges} from './generated/zod.gen';

export const MAX_BATCH_SIZE = 100;

/** Rejects unless the response has one result a workout, in request order. */
export async function postWorkoutBatch(
  http: AxiosInstance,
  workouts: WorkoutUpload[],
  signal?: AbortSignal,
): Promise<WorkoutResult[]> {
  const schema = zWorkoutBatchResult.refine(({results}) =>
    workouts.every(({id}, index) => results[index]?.id === id),
  );
  const {results} = await fetchJson(http, schema, {
    method: 'POST',
    url: '/workouts/batch',
    data: {workouts},
    signal,
  });
  return results;
}

export async function deleteWorkout(
  http: AxiosInstance,
  workoutId: string,
  signal?: AbortSignal,
): Promise<void> {
  await http.delete(`/workouts/${workoutId}`, {signal});
}

/** Without `cursor`, the first page of the whole history. */
export function getWorkoutChanges(
  http: AxiosInstance,
  cursor: string | undefined,
  signal?: AbortSignal,
): Promise<WorkoutChanges> {
  return fetchJson(http, zWorkoutChanges, {
    url: '/workouts',
    params: {cursor},
    signal,
  });
}
