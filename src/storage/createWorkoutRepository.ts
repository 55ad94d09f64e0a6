import {Mutex} from 'async-mutex';
import type {DailyActivity} from '../domain/activity';
import {listDates, type DateRange} from '../domain/localDate';
import type {LifetimeSummary} from '../domain/records';
import {createEmitter, type Unsubscribe} from '../domain/subscription';
import type {Workout, WorkoutKey} from '../domain/workout';
import type {WorkoutPoints} from '../domain/workoutPoints';
import type {KeyValueStore} from '../services/KeyValueStore';
import {getUserKeyPrefix} from './userKeys';
import type {
  AddCause,
  ChangeCause,
  DownloadedChanges,
  PendingChanges,
  UploadResult,
  WorkoutChange,
  WorkoutCounts,
  WorkoutRepository,
} from './WorkoutRepository';
import {readPending} from './workouts/pendingQueue';
import {readSummary} from './workouts/summaryCache';
import {dayTable, readState} from './workouts/tables';
import {Transaction} from './workouts/Transaction';
import type {Edits} from './workouts/WorkoutEditor';
import {
  addWorkouts,
  applyDownload,
  applyUploadResults,
  deleteWorkout,
  removeSyncedWorkouts,
} from './workouts/workoutEdits';
import {
  readActivity,
  readPoints,
  readWorkout,
  readWorkouts,
} from './workouts/workoutQueries';

const DATES_PER_CHUNK = 100;

/** Create one repository for a storage: it serialises its own transactions only. */
export function createWorkoutRepository(
  storage: KeyValueStore,
): WorkoutRepository {
  return new KeyValueWorkoutRepository(storage);
}

class KeyValueWorkoutRepository implements WorkoutRepository {
  private readonly mutex = new Mutex();
  private readonly changes = createEmitter<WorkoutChange>();

  constructor(private readonly storage: KeyValueStore) {}

  async add(
    userId: string,
    workouts: Workout[],
    cause: AddCause = 'record',
  ): Promise<Workout[]> {
    const {added} = await this.edit(userId, cause, transaction =>
      addWorkouts(transaction, userId, workouts, cause),
    );
    return added;
  }

  async delete(userId: string, {id}: WorkoutKey): Promise<void> {
    await this.edit(userId, 'delete', transaction =>
      deleteWorkout(transaction, id),
    );
  }

  get(userId: string, key: WorkoutKey): Promise<Workout | undefined> {
    return this.transact(userId, transaction => readWorkout(transaction, key));
  }

  list(userId: string, range: DateRange): Promise<Workout[]> {
    return this.transact(userId, transaction =>
      readWorkouts(transaction, listDates(range)),
    );
  }

  async forEachChunk(
    userId: string,
    visit: (workouts: Workout[]) => void | Promise<unknown>,
  ): Promise<void> {
    const dates = await this.transact(userId, transaction =>
      transaction.listIds(dayTable),
    );
    for (let start = 0; start < dates.length; start += DATES_PER_CHUNK) {
      const workouts = await this.transact(userId, transaction =>
        readWorkouts(transaction, dates.slice(start, start + DATES_PER_CHUNK)),
      );
      if (workouts.length > 0) {
        await visit(workouts);
      }
    }
  }

  async getCounts(userId: string): Promise<WorkoutCounts> {
    return (await this.transact(userId, readState)).counts;
  }

  listActivity(userId: string, range: DateRange): Promise<DailyActivity[]> {
    return this.transact(userId, transaction =>
      readActivity(transaction, range),
    );
  }

  getSummary(userId: string): Promise<LifetimeSummary> {
    return this.transact(userId, readSummary);
  }

  getPoints(
    userId: string,
    key: WorkoutKey,
  ): Promise<WorkoutPoints | undefined> {
    return this.transact(userId, transaction => readPoints(transaction, key));
  }

  listPending(userId: string, limit: number): Promise<PendingChanges> {
    return this.transact(userId, transaction =>
      readPending(transaction, limit),
    );
  }

  async applyUploadResults(
    userId: string,
    results: UploadResult[],
  ): Promise<void> {
    await this.edit(userId, 'upload', transaction =>
      applyUploadResults(transaction, results),
    );
  }

  confirmDeletions(userId: string, ids: string[]): Promise<void> {
    return this.applyUploadResults(
      userId,
      ids.map(id => ({id, syncState: 'deleted', pointsAwarded: 0})),
    );
  }

  async applyDownload(
    userId: string,
    changes: DownloadedChanges,
  ): Promise<void> {
    await this.edit(userId, 'download', transaction =>
      applyDownload(transaction, userId, changes),
    );
  }

  async removeSynced(userId: string): Promise<void> {
    await this.transact(userId, removeSyncedWorkouts);
    this.emitWipe(userId);
  }

  async removeUserData(userId: string): Promise<void> {
    await this.mutex.runExclusive(async () => {
      const keys = await this.storage.getAllKeys();
      await this.storage.removeMany(
        keys.filter(key => key.startsWith(getUserKeyPrefix(userId))),
      );
    });
    this.emitWipe(userId);
  }

  onChange(listener: (change: WorkoutChange) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  private transact<Result>(
    userId: string,
    run: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      const transaction = new Transaction(
        this.storage,
        `${getUserKeyPrefix(userId)}workouts/`,
      );
      const result = await run(transaction);
      await transaction.commit();
      return result;
    });
  }

  private async edit(
    userId: string,
    cause: ChangeCause,
    run: (transaction: Transaction) => Promise<Edits>,
  ): Promise<Edits> {
    const edits = await this.transact(userId, run);
    if (Object.values(edits).some(workouts => workouts.length > 0)) {
      this.changes.emit({userId, cause, ...edits});
    }
    return edits;
  }

  private emitWipe(userId: string): void {
    this.changes.emit({
      userId,
      cause: 'wipe',
      added: [],
      updated: [],
      deleted: [],
    });
  }
}
