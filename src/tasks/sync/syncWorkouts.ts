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
import type {
  UploadResult,
  WorkoutRepository,
} from '../../storage/WorkoutRepository';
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
    // Deletions go first, so that a deleted workout completes no goal or streak.
    for (const workoutId of deletedIds) {
      await deleteWorkout(http, workoutId, signal);
      await workouts.confirmDeletions(userId, [workoutId]);
    }
    if (uploads.length > 0) {
      // Parsing strips the fields that exist only on the phone.
      const batch = uploads.map(workout => zWorkoutUpload.parse(workout));
      const results = await postWorkoutBatch(http, batch, signal);
      await workouts.applyUploadResults(userId, results.map(toUploadResult));
    }
  }
}

/** The cause of a rejection can be temporary, such as a clock that is ahead. */
export async function requeueRejectedWorkouts(
  {workouts}: TaskContext,
  {userId}: SyncTarget,
): Promise<void> {
  if ((await workouts.getCounts(userId)).rejectedCount > 0) {
    await requeueMatching(
      workouts,
      userId,
      ({syncNotice}) => syncNotice?.kind === 'rejected',
    );
  }
}

/**
 * Stores the server's changes. If the two sides then hold different workouts,
 * one has lost some, and each gets those of the other.
 */
export async function downloadAndReconcile(
  context: TaskContext,
  target: SyncTarget,
): Promise<void> {
  const {checksum} = await downloadWorkouts(context, target);
  const {pendingDeletionCount, syncedChecksum} =
    await context.workouts.getCounts(target.userId);
  if (pendingDeletionCount > 0) {
    // The checksums differ until the server has the deletions.
    await uploadWorkouts(context, target);
    await downloadAndReconcile(context, target);
  } else if (syncedChecksum !== checksum) {
    await reconcileWorkouts(context, target);
  }
}

/** Downloads the whole history, and uploads the synced workouts that are not in it. */
async function reconcileWorkouts(
  context: TaskContext,
  target: SyncTarget,
): Promise<void> {
  await createStoredCursor(context, target).remove();
  const {workoutIds} = await downloadWorkouts(context, target);
  await requeueMatching(
    context.workouts,
    target.userId,
    ({id, syncState}) => syncState === 'synced' && !workoutIds.has(id),
  );
  await uploadWorkouts(context, target);
}

/** Stores the changes after the cursor, which advances a page at a time. */
async function downloadWorkouts(
  context: TaskContext,
  target: SyncTarget,
): Promise<{workoutIds: Set<string>; checksum: number}> {
  const {http, workouts} = context;
  const storedCursor = createStoredCursor(context, target);
  const workoutIds = new Set<string>();
  for (;;) {
    const cursor = await storedCursor.read();
    const page = await getWorkoutChanges(http, cursor, target.signal);
    await workouts.applyDownload(target.userId, {
      workouts: page.workouts.map(({noPointsReason, ...workout}) => ({
        ...workout,
        syncNotice: toNoPointsNotice(noPointsReason),
      })),
      deletedIds: page.deletedIds,
    });
    await storedCursor.update(() => page.cursor);
    page.workouts.forEach(({id}) => workoutIds.add(id));
    if (!page.hasMore) {
      return {workoutIds, checksum: page.checksum};
    }
  }
}

function createStoredCursor(
  {services}: TaskContext,
  {userId}: SyncTarget,
): StoredValue<string | undefined> {
  return new StoredValue(
    services.storage,
    `${getUserKeyPrefix(userId)}syncCursor`,
    z.string().optional(),
    undefined,
  );
}

function requeueMatching(
  workouts: WorkoutRepository,
  userId: string,
  isMatch: (workout: Workout) => boolean,
): Promise<void> {
  return workouts.forEachChunk(userId, chunk =>
    workouts.requeue(
      userId,
      chunk.filter(isMatch).map(({id}) => id),
    ),
  );
}

function toUploadResult(result: WorkoutResult): UploadResult {
  const {id, syncState, noPointsReason, error, ...points} = result;
  if (syncState === 'rejected') {
    const message = describeRejection(error?.field);
    const syncNotice = {kind: 'rejected', message} as const;
    return {id, syncState: 'local', pointsAwarded: 0, syncNotice};
  }
  const syncNotice = toNoPointsNotice(noPointsReason);
  return {id, syncState, syncNotice, ...points};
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
