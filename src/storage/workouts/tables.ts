import {z} from 'zod';
import {dailyActivitySchema} from '../../domain/activity';
import {EMPTY_SUMMARY, lifetimeSummarySchema} from '../../domain/records';
import {workoutSchema} from '../../domain/workout';
import type {Transaction} from './Transaction';

/** By date: the workouts and tombstones of that date, oldest first. */
export const dayTable = {
  name: 'day',
  schema: z.object({workouts: z.array(workoutSchema)}),
};

/** By date: the rollup. */
export const activityTable = {name: 'activity', schema: dailyActivitySchema};

/** By date: the server paid its bonus. The value outlives a deletion, as points do. */
export const paidGoalTable = {name: 'paidGoal', schema: z.literal(true)};
export const paidStreakTable = {name: 'paidStreak', schema: z.literal(true)};

/** By workout id: its date, or null once the server has confirmed its deletion. */
export const dateIndexTable = {name: 'date', schema: z.iso.date().nullable()};

/** By sequence number: a date that had a pending change when it was enqueued. */
export const queueTable = {name: 'queue', schema: z.iso.date()};

/** By `<date>/<number>`: the original text of a day that was invalid. */
export const quarantineTable = {name: 'quarantine', schema: z.string()};

const stateTable = {
  name: 'state',
  schema: z.object({
    counts: z.object({
      workoutCount: z.int(),
      pendingUploadCount: z.int(),
      pendingDeletionCount: z.int(),
      rejectedCount: z.int(),
      syncedChecksum: z.int(),
    }),
    /** The entries of `queueTable` run from `head` up to, but without, `tail`. */
    queue: z.object({head: z.int(), tail: z.int()}),
    /** The latest rollup and the summary of all earlier ones. Null when stale. */
    summaryCache: z
      .object({
        earlier: lifetimeSummarySchema,
        latest: dailyActivitySchema.optional(),
      })
      .nullable(),
  }),
};

const STATE_ID = 'current';

export type Day = z.infer<typeof dayTable.schema>;
export type State = z.infer<typeof stateTable.schema>;

export async function readState(transaction: Transaction): Promise<State> {
  return (
    (await transaction.get(stateTable, STATE_ID)) ?? {
      counts: {
        workoutCount: 0,
        pendingUploadCount: 0,
        pendingDeletionCount: 0,
        rejectedCount: 0,
        syncedChecksum: 0,
      },
      queue: {head: 0, tail: 0},
      summaryCache: {earlier: EMPTY_SUMMARY},
    }
  );
}

export function writeState(transaction: Transaction, state: State): void {
  transaction.set(stateTable, STATE_ID, state);
}
