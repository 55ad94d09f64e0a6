import type {
  Workout,
  WorkoutBatchResult,
  WorkoutChanges,
  WorkoutResult,
  WorkoutUpload,
} from '../../src/api/generated';
import {zWorkout, zWorkoutBatch} from '../../src/api/generated/zod.gen';
import {
  calculateMinutePoints,
  toggleChecksumId,
} from '../../src/domain/workout';
import {parseBody, type Route} from './route';
import {listWorkouts, type Account, type Tables} from './Tables';

const PAGE_SIZE = 200;
const MAX_STEPS_PER_SEC = 5;
const MAX_OVERLAP_MS = 10_000;
const NO_POINTS = {pointsAwarded: 0, goalPoints: 0, streakPoints: 0};
const MAX_FUTURE_OFFSET_MS = 24 * 3_600_000;

function takeRevision(account: Account): number {
  account.workoutRevision += 1;
  return account.workoutRevision;
}

function findInvalidField(
  tables: Tables,
  upload: WorkoutUpload,
): string | undefined {
  const nowMs = Date.parse(tables.getTimestamp());
  if (Date.parse(upload.endedAt) > nowMs + MAX_FUTURE_OFFSET_MS) {
    return 'endedAt';
  }
  return upload.steps > upload.durationSec * MAX_STEPS_PER_SEC
    ? 'steps'
    : undefined;
}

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
      ? {...upload, ...NO_POINTS, noPointsReason: 'overlap'}
      : {
          ...upload,
          ...NO_POINTS,
          pointsAwarded: calculateMinutePoints(upload.durationSec),
        },
  );
  const {id, pointsAwarded: amount} = workout;
  const revision = takeRevision(account);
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
    return {id, syncState: 'deleted', ...NO_POINTS};
  }
  const field = findInvalidField(tables, upload);
  if (field) {
    const error = {
      code: 'invalid_request',
      message: `${field} is invalid`,
      field,
    };
    return {id, syncState: 'rejected', ...NO_POINTS, error};
  }
  const {pointsAwarded, goalPoints, streakPoints, noPointsReason} =
    row?.workout ?? insertWorkout(tables, account, upload);
  return {
    id,
    syncState: 'synced',
    pointsAwarded,
    goalPoints,
    streakPoints,
    noPointsReason,
  };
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
      const {workoutRevision} = account;
      const cursor = Number(query.cursor ?? 0);
      const afterRevision = cursor > workoutRevision ? 0 : cursor;
      const lastRevision = Math.min(afterRevision + PAGE_SIZE, workoutRevision);
      const page = [...account.workouts]
        .map(([id, row]) => ({id, ...row}))
        .filter(
          ({revision}) => revision > afterRevision && revision <= lastRevision,
        )
        .sort((first, second) => first.revision - second.revision);
      return {
        workouts: page.flatMap(({workout, isDeleted}) =>
          workout && !isDeleted ? [workout] : [],
        ),
        deletedIds: page.filter(row => row.isDeleted).map(row => row.id),
        cursor: String(lastRevision),
        hasMore: lastRevision < workoutRevision,
        checksum: listWorkouts(account)
          .map(({id}) => id)
          .reduce(toggleChecksumId, 0),
      };
    },
  },
  {
    method: 'DELETE',
    path: '/workouts/:id',
    handle({id}, account) {
      const {workouts} = account;
      const revision = takeRevision(account);
      workouts.set(id, {...workouts.get(id), revision, isDeleted: true});
    },
  },
];
