import type {
  Workout,
  WorkoutBatchResult,
  WorkoutChanges,
  WorkoutResult,
  WorkoutUpload,
} from '../../src/api/generated';
import {zWorkout, zWorkoutBatch} from '../../src/api/generated/zod.gen';
import {calculateMinutePoints} from '../../src/domain/workout';
import {parseBody, type Route} from './route';
import type {Account, Tables} from './Tables';

const PAGE_SIZE = 200;
const MAX_STEPS_PER_SEC = 5;
const MAX_OVERLAP_MS = 10_000;

function overlapsCredited(account: Account, upload: WorkoutUpload): boolean {
  return [...account.workouts.values()].some(
    ({workout}) =>
      workout &&
      workout.pointsAwarded > 0 &&
      Math.min(Date.parse(workout.endedAt), Date.parse(upload.endedAt)) -
        Math.max(Date.parse(workout.startedAt), Date.parse(upload.startedAt)) >
        MAX_OVERLAP_MS,
  );
}

/** Pays the per-minute points. Goal and streak bonuses are not modelled. */
function insertWorkout(
  tables: Tables,
  account: Account,
  upload: WorkoutUpload,
): Workout {
  const workout = zWorkout.parse(
    overlapsCredited(account, upload)
      ? {...upload, pointsAwarded: 0, noPointsReason: 'overlap'}
      : {...upload, pointsAwarded: calculateMinutePoints(upload.durationSec)},
  );
  const {id, pointsAwarded: amount} = workout;
  const revision = tables.takeSequenceNumber();
  account.workouts.set(id, {revision, isDeleted: false, workout});
  if (amount > 0) {
    tables.addPointsEntry(account, {amount, reason: 'workout', refId: id});
  }
  return workout;
}

export function storeWorkout(
  tables: Tables,
  account: Account,
  upload: WorkoutUpload,
): WorkoutResult {
  const {id} = upload;
  const row = account.workouts.get(id);
  if (row?.isDeleted) {
    return {id, syncState: 'deleted', pointsAwarded: 0};
  }
  if (upload.steps > upload.durationSec * MAX_STEPS_PER_SEC) {
    const message = 'steps exceeds 300 a minute';
    const error = {code: 'invalid_request', message, field: 'steps'};
    return {id, syncState: 'rejected', pointsAwarded: 0, error};
  }
  const {pointsAwarded, noPointsReason} =
    row?.workout ?? insertWorkout(tables, account, upload);
  return {id, syncState: 'synced', pointsAwarded, noPointsReason};
}

export const workoutRoutes: Route[] = [
  {
    method: 'POST',
    path: '/workouts/batch',
    handle: ({tables, body}, account): WorkoutBatchResult => ({
      results: parseBody(zWorkoutBatch, body).workouts.map(upload =>
        storeWorkout(tables, account, upload),
      ),
    }),
  },
  {
    method: 'GET',
    path: '/workouts',
    handle({query}, account): WorkoutChanges {
      const cursor = Number(query.cursor ?? 0);
      const changed = [...account.workouts]
        .map(([id, row]) => ({id, ...row}))
        .filter(({revision}) => revision > cursor)
        .sort((first, second) => first.revision - second.revision);
      const page = changed.slice(0, PAGE_SIZE);
      return {
        workouts: page.flatMap(({workout, isDeleted}) =>
          workout && !isDeleted ? [workout] : [],
        ),
        deletedIds: page.filter(row => row.isDeleted).map(row => row.id),
        cursor: String(page.at(-1)?.revision ?? cursor),
        hasMore: changed.length > PAGE_SIZE,
      };
    },
  },
  {
    method: 'DELETE',
    path: '/workouts/:id',
    handle({tables, id}, {workouts}) {
      const revision = tables.takeSequenceNumber();
      workouts.set(id, {...workouts.get(id), revision, isDeleted: true});
    },
  },
];
