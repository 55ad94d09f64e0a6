import {z} from 'zod';
import type {NoPointsReason, WorkoutResult} from '../../api/generated';
import {zWorkoutUpload} from '../../api/generated/zod.gen';
import {
  deleteWorkout,
  getWorkoutChanges,
  MAX_BATCH_SIZE,
  postWorkoutBatch,
} from '../../api/workoutRequests';
import type {Workout} from '../../domain/workout';
import {StoredValue} from '../../storage/StoredValue';
import {getUserKeyPrefix} from '../../storage/userKeys';
import type {UploadResult} from '../../storage/WorkoutRepository';
import type {TaskContext} from '../TaskContext';
import type {SyncTarget} from './SyncTarget';

const NO_POINTS_MESSAGES: Record<NoPointsReason, string> = {
  overlap: 'No points, because it overlaps a workout that already earned them.',
};

/** Sends every pending deletion and workout. Each step is safe to repeat. */
export async function uploadWorkouts(
  {http, workouts}: TaskContext,
  {userId, signal}: SyncTarget,
): Promise<void> {
  for (;;) {
    const {uploads, deletedIds} = await workouts.listPending(
      userId,
      MAX_BATCH_SIZE,
    );
    if (uploads.length === 0 && deletedIds.length === 0) {
      return;
    }
    if (uploads.length > 0) {
      // Parsing strips the fields that exist only on the phone.
      const batch = uploads.map(workout => zWorkoutUpload.parse(workout));
      const results = await postWorkoutBatch(http, batch, signal);
      await workouts.applyUploadResults(userId, results.map(toUploadResult));
    }
    for (const workoutId of deletedIds) {
      await deleteWorkout(http, workoutId, signal);
      await workouts.confirmDeletions(userId, [workoutId]);
    }
  }
}

/** Stores the server's changes after the cursor, which advances a page at a time. */
export async function downloadWorkouts(
  {http, workouts, services}: TaskContext,
  {userId, signal}: SyncTarget,
): Promise<void> {
  const storedCursor = new StoredValue(
    services.storage,
    `${getUserKeyPrefix(userId)}syncCursor`,
    z.string().optional(),
    undefined,
  );
  let hasMore = true;
  while (hasMore) {
    const cursor = await storedCursor.read();
    const page = await getWorkoutChanges(http, cursor, signal);
    await workouts.applyDownload(userId, {
      workouts: page.workouts.map(({noPointsReason, ...workout}) => ({
        ...workout,
        syncNotice: toNoPointsNotice(noPointsReason),
      })),
      deletedIds: page.deletedIds,
    });
    await storedCursor.update(() => page.cursor);
    hasMore = page.hasMore;
  }
}

function toUploadResult(result: WorkoutResult): UploadResult {
  const {id, syncState, pointsAwarded, noPointsReason, error} = result;
  if (syncState === 'rejected') {
    const message = describeRejection(error?.field);
    const syncNotice = {kind: 'rejected', message} as const;
    return {id, syncState: 'local', pointsAwarded, syncNotice};
  }
  const syncNotice = toNoPointsNotice(noPointsReason);
  return {id, syncState, pointsAwarded, syncNotice};
}

/** The server's own message names API fields, which mean nothing to a user. */
function describeRejection(field = ''): string {
  return ['startedAt', 'endedAt', 'localDate'].includes(field)
    ? 'Its date or time looks wrong, so it couldn’t be backed up.'
    : 'Its figures are outside the expected range, so it couldn’t be backed up.';
}

function toNoPointsNotice(
  reason: NoPointsReason | undefined,
): Workout['syncNotice'] {
  return reason && {kind: reason, message: NO_POINTS_MESSAGES[reason]};
}
