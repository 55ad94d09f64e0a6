import {calculateActivity} from '../../domain/activity';
import type {LocalDate} from '../../domain/localDate';
import {
  compareByStart,
  toggleChecksumId,
  type Workout,
} from '../../domain/workout';
import type {WorkoutChange, WorkoutCounts} from '../WorkoutRepository';
import {enqueueDate, isPending, isPendingUpload} from './pendingQueue';
import {updateSummaryCache} from './summaryCache';
import {
  activityTable,
  dateIndexTable,
  dayTable,
  paidGoalTable,
  paidStreakTable,
  readState,
  writeState,
  type Day,
  type State,
} from './tables';
import type {Transaction} from './Transaction';

export type Edits = Pick<WorkoutChange, 'added' | 'updated' | 'deleted'>;

export function isInHistory(workout: Workout | undefined): workout is Workout {
  return workout !== undefined && workout.syncState !== 'deleted';
}

/** Edits workouts in memory, then writes them with everything derived from them. */
export class WorkoutEditor {
  private readonly edits: Edits = {added: [], updated: [], deleted: []};
  private readonly editedDays = new Map<LocalDate, Map<string, Workout>>();

  private constructor(
    private readonly transaction: Transaction,
    private readonly state: State,
    private readonly dateById: Map<string, LocalDate | null>,
    private readonly storedDays: Map<LocalDate, Day>,
  ) {}

  /** Only the `targets` can be edited. One that may be inserted needs its `localDate`. */
  static async load(
    transaction: Transaction,
    targets: {id: string; localDate?: LocalDate}[],
  ): Promise<WorkoutEditor> {
    const [state, dateById] = await Promise.all([
      readState(transaction),
      transaction.getMany(
        dateIndexTable,
        targets.map(({id}) => id),
      ),
    ]);
    const dates = new Set(
      targets.flatMap(({id, localDate}) => dateById.get(id) ?? localDate ?? []),
    );
    const days = await transaction.getMany(dayTable, [...dates]);
    return new WorkoutEditor(transaction, state, dateById, days);
  }

  /** True for a stored workout and for every id that was ever deleted. */
  isKnown(id: string): boolean {
    return this.dateById.has(id);
  }

  /** Returns a workout or a tombstone. */
  find(id: string): Workout | undefined {
    const date = this.dateById.get(id);
    if (!date) {
      return undefined;
    }
    const editedDay = this.editedDays.get(date);
    return editedDay
      ? editedDay.get(id)
      : this.storedDays.get(date)?.workouts.find(workout => workout.id === id);
  }

  /** Inserts or replaces. A replacement keeps the `localDate`. */
  put(workout: Workout): void {
    this.recordEdit(this.find(workout.id), workout);
    this.editDay(workout.localDate).set(workout.id, workout);
    if (!this.dateById.get(workout.id)) {
      this.indexDate(workout.id, workout.localDate);
    }
    if (workout.goalPoints) {
      this.transaction.set(paidGoalTable, workout.localDate, true);
    }
    if (workout.streakPoints) {
      this.transaction.set(paidStreakTable, workout.localDate, true);
    }
  }

  /** Removes the workout or its tombstone, and keeps the id from being added again. */
  purge(id: string): void {
    const workout = this.find(id);
    if (workout) {
      this.recordEdit(workout, undefined);
      this.editDay(workout.localDate).delete(id);
    }
    this.indexDate(id, null);
  }

  /** Writes the edited days, their rollups and the state to the transaction. */
  flush(): Edits {
    for (const date of [...this.editedDays.keys()].sort()) {
      this.writeDay(date);
    }
    if (this.editedDays.size > 0) {
      writeState(this.transaction, this.state);
    }
    return this.edits;
  }

  private writeDay(date: LocalDate): void {
    const {transaction, state} = this;
    const stored = this.storedDays.get(date) ?? {workouts: []};
    const workouts = [...this.editDay(date).values()].sort(compareByStart);
    const activity = calculateActivity(date, workouts.filter(isInHistory));
    const previous = calculateActivity(
      date,
      stored.workouts.filter(isInHistory),
    );
    if (JSON.stringify(activity) !== JSON.stringify(previous)) {
      transaction.set(activityTable, date, activity);
      state.summaryCache = updateSummaryCache(state.summaryCache, activity);
    }
    if (workouts.some(isPending) && !stored.workouts.some(isPending)) {
      enqueueDate(transaction, state.queue, date);
    }
    transaction.set(dayTable, date, {workouts});
  }

  private editDay(date: LocalDate): Map<string, Workout> {
    const day =
      this.editedDays.get(date) ??
      new Map(
        this.storedDays
          .get(date)
          ?.workouts.map(workout => [workout.id, workout]),
      );
    this.editedDays.set(date, day);
    return day;
  }

  private indexDate(id: string, date: LocalDate | null): void {
    this.dateById.set(id, date);
    this.transaction.set(dateIndexTable, id, date);
  }

  private recordEdit(
    before: Workout | undefined,
    after: Workout | undefined,
  ): void {
    adjustCounts(this.state.counts, before, -1);
    adjustCounts(this.state.counts, after, 1);
    if (isInHistory(after)) {
      this.edits[isInHistory(before) ? 'updated' : 'added'].push(after);
    } else if (isInHistory(before)) {
      this.edits.deleted.push(before);
    }
  }
}

function adjustCounts(
  counts: WorkoutCounts,
  workout: Workout | undefined,
  delta: 1 | -1,
): void {
  if (!workout) {
    return;
  }
  counts[
    workout.syncState === 'deleted' ? 'pendingDeletionCount' : 'workoutCount'
  ] += delta;
  if (workout.syncState === 'local') {
    counts[isPendingUpload(workout) ? 'pendingUploadCount' : 'rejectedCount'] +=
      delta;
  }
  if (workout.syncState === 'synced') {
    counts.syncedChecksum = toggleChecksumId(counts.syncedChecksum, workout.id);
  }
}
