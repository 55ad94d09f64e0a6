import type {LocalDate} from '../../domain/localDate';
import type {Workout} from '../../domain/workout';
import type {PendingChanges} from '../WorkoutRepository';
import {
  dayTable,
  queueTable,
  readState,
  writeState,
  type Day,
  type State,
} from './tables';
import type {Transaction} from './Transaction';

const PAGE_SIZE = 50;

export function isPendingUpload(workout: Workout): boolean {
  return (
    workout.syncState === 'local' && workout.syncNotice?.kind !== 'rejected'
  );
}

export function isPending(workout: Workout): boolean {
  return workout.syncState === 'deleted' || isPendingUpload(workout);
}

/** Advances `queue.tail`. The caller writes the state. */
export function enqueueDate(
  transaction: Transaction,
  queue: State['queue'],
  date: LocalDate,
): void {
  transaction.set(queueTable, String(queue.tail), date);
  queue.tail += 1;
}

/** Also dequeues the leading dates that no longer have a pending change. */
export async function readPending(
  transaction: Transaction,
  limit: number,
): Promise<PendingChanges> {
  const state = await readState(transaction);
  const {head, tail} = state.queue;
  // Keyed by id, because a date can be in the queue twice.
  const pending = new Map<string, Workout>();
  for (
    let start = head;
    start < tail && pending.size < limit;
    start += PAGE_SIZE
  ) {
    const page = await readPage(
      transaction,
      start,
      Math.min(start + PAGE_SIZE, tail),
    );
    for (const day of page) {
      day?.workouts
        .filter(isPending)
        .forEach(workout => pending.set(workout.id, workout));
      if (pending.size === 0) {
        transaction.remove(queueTable, String(state.queue.head));
        state.queue.head += 1;
      }
    }
  }
  if (state.queue.head > head) {
    writeState(transaction, state);
  }
  const workouts = [...pending.values()].slice(0, limit);
  return {
    uploads: workouts.filter(isPendingUpload),
    deletedIds: workouts
      .filter(workout => workout.syncState === 'deleted')
      .map(workout => workout.id),
  };
}

async function readPage(
  transaction: Transaction,
  start: number,
  end: number,
): Promise<(Day | undefined)[]> {
  const ids = Array.from({length: end - start}, (_, index) =>
    String(start + index),
  );
  const dates = [...(await transaction.getMany(queueTable, ids)).values()];
  const days = await transaction.getMany(dayTable, dates);
  return dates.map(date => days.get(date));
}
