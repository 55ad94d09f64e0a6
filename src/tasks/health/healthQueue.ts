import {z} from 'zod';
import {workoutSchema, type Workout} from '../../domain/workout';
import type {WorkoutChange} from '../../storage/WorkoutRepository';

/** Beyond this length the oldest jobs are dropped. */
export const MAX_HEALTH_JOB_COUNT = 500;

const walkSchema = workoutSchema.pick({
  id: true,
  startedAt: true,
  endedAt: true,
  steps: true,
  distanceM: true,
  calories: true,
});

/** A removal has no `userId`, so it outlives the erasure or merge of its user. */
const jobSchema = z.discriminatedUnion('action', [
  z.object({action: z.literal('write'), walk: walkSchema, userId: z.string()}),
  z.object({action: z.literal('remove'), walk: walkSchema}),
]);

export type HealthJob = z.infer<typeof jobSchema>;

/** Oldest first, with at most one job a walk. */
export const healthQueueSchema = z.array(jobSchema);

/** Only a walk recorded on this phone is written. Returns `queue` if it is unchanged. */
export function applyChangeToQueue(
  queue: HealthJob[],
  {cause, userId, added, deleted}: WorkoutChange,
): HealthJob[] {
  if (cause === 'wipe') {
    return queue.filter(job => job.action !== 'write' || job.userId !== userId);
  }
  if (cause === 'merge') {
    const mergedIds = new Set(added.map(({id}) => id));
    return queue.map(job =>
      job.action === 'write' && mergedIds.has(job.walk.id)
        ? {...job, userId}
        : job,
    );
  }
  return enqueueJobs(queue, [
    ...listWalks(cause === 'record' ? added : []).map(
      walk => ({action: 'write', walk, userId}) as const,
    ),
    ...listWalks(deleted).map(walk => ({action: 'remove', walk}) as const),
  ]);
}

/** Keeps the part of `change` that concerns a walk with a pending job. */
export function limitToQueuedWalks(
  change: WorkoutChange,
  queue: HealthJob[],
): WorkoutChange {
  const walkIds = new Set(queue.map(job => job.walk.id));
  return {
    ...change,
    added: change.added.filter(({id}) => walkIds.has(id)),
    deleted: change.deleted.filter(({id}) => walkIds.has(id)),
  };
}

export function dequeueJobs(
  queue: HealthJob[],
  finishedJobs: HealthJob[],
): HealthJob[] {
  const finishedKeys = new Set(finishedJobs.map(getJobKey));
  return queue.filter(job => !finishedKeys.has(getJobKey(job)));
}

function enqueueJobs(queue: HealthJob[], jobs: HealthJob[]): HealthJob[] {
  if (jobs.length === 0) {
    return queue;
  }
  const walkIds = new Set(jobs.map(job => job.walk.id));
  return [...queue.filter(job => !walkIds.has(job.walk.id)), ...jobs].slice(
    -MAX_HEALTH_JOB_COUNT,
  );
}

function listWalks(workouts: Workout[]): HealthJob['walk'][] {
  return workouts
    .filter(({type, mode}) => type === 'pad' && mode !== 'pet')
    .map(workout => walkSchema.parse(workout));
}

function getJobKey({action, walk}: HealthJob): string {
  return `${action}/${walk.id}`;
}
