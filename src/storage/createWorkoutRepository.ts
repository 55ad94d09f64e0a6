import {Mutex} from 'async-mutex';
import type {DailyActivity} from '../domain/activity';
import {listDates, type DateRange} from '../domain/localDate';
import type {LifetimeSummary} from '../domain/records';
import {createEmitter, type Unsubscribe} from '../domain/subscription';
import type {Workout, WorkoutKey} from '../domain/workout';
import type {WorkoutPoints} from '../domain/workoutPoints';
import type {KeyValueStore} from '../services/KeyValueStore';
import {getUserKeyPrefix, getWorkoutKeyPrefix} from './userKeys';
import type {
  AddCause,
  ChangeCause,
  DownloadedChanges,
  PendingChanges,
  Projection,
  ProjectionDefinition,
  UploadResult,
  WorkoutChange,
  WorkoutCounts,
  WorkoutRepository,
} from './WorkoutRepository';
import {readPending} from './workouts/pendingQueue';
import {readPoints} from './workouts/readPoints';
import {repairWorkouts} from './workouts/repairWorkouts';
import {readSummary} from './workouts/summaryCache';
import {dayTable, readState} from './workouts/tables';
import {InvalidValueError, Transaction} from './workouts/Transaction';
import {updateProjection} from './workouts/updateProjection';
import type {Edits} from './workouts/WorkoutEditor';
import {
  addWorkouts,
  applyDownload,
  applyUploadResults,
  deleteWorkout,
  removeSyncedWorkouts,
  requeueWorkouts,
} from './workouts/workoutEdits';
import {
  readActivity,
  readWorkout,
  readWorkouts,
} from './workouts/workoutQueries';

const DATES_PER_CHUNK = 100;

const NO_EDITS: Edits = {added: [], updated: [], deleted: []};

/** Create one repository for a storage: it serialises its own transactions only. */
export function createWorkoutRepository(
  storage: KeyValueStore,
): WorkoutRepository {
  return new KeyValueWorkoutRepository(storage);
}

class KeyValueWorkoutRepository implements WorkoutRepository {
  private readonly mutex = new Mutex();
  private readonly changes = createEmitter<WorkoutChange>();
  private readonly projections: ProjectionDefinition<unknown>[] = [];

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

  async requeue(userId: string, ids: string[]): Promise<void> {
    await this.edit(userId, 'upload', transaction =>
      requeueWorkouts(transaction, ids),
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
    this.changes.emit({userId, cause: 'wipe', ...NO_EDITS});
  }

  async removeUserData(userId: string): Promise<void> {
    const change: WorkoutChange = {userId, cause: 'wipe', ...NO_EDITS};
    await this.transact(userId, async transaction => {
      const keys = await this.storage.getAllKeys();
      await this.storage.removeMany(
        keys.filter(key => key.startsWith(getUserKeyPrefix(userId))),
      );
      await this.updateProjections(transaction, change);
    });
    this.changes.emit(change);
  }

  addProjection<Value>(
    definition: ProjectionDefinition<Value>,
  ): Projection<Value> {
    this.projections.push(definition);
    const update: Projection<Value>['update'] = transform =>
      this.mutex.runExclusive(() =>
        this.runTransaction('', transaction =>
          updateProjection(transaction, definition, transform),
        ),
      );
    return {read: () => update(current => current), update};
  }

  onChange(listener: (change: WorkoutChange) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  /** After an invalid value, repairs the user's tables and calls `run` again. */
  private transact<Result>(
    userId: string,
    run: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const prefix = getWorkoutKeyPrefix(userId);
    return this.mutex.runExclusive(() =>
      this.runTransaction(prefix, run).catch(async error => {
        if (!(error instanceof InvalidValueError)) {
          throw error;
        }
        if ((await this.runTransaction(prefix, repairWorkouts)) > 0) {
          this.changes.emit({userId, cause: 'repair', ...NO_EDITS});
        }
        return this.runTransaction(prefix, run);
      }),
    );
  }

  private async runTransaction<Result>(
    prefix: string,
    run: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const transaction = new Transaction(this.storage, prefix);
    const result = await run(transaction);
    await transaction.commit();
    return result;
  }

  private async edit(
    userId: string,
    cause: ChangeCause,
    run: (transaction: Transaction) => Promise<Edits>,
  ): Promise<Edits> {
    const change = await this.transact(userId, async transaction => {
      const edits = await run(transaction);
      if (Object.values(edits).every(workouts => workouts.length === 0)) {
        return null;
      }
      await this.updateProjections(transaction, {userId, cause, ...edits});
      return {userId, cause, ...edits};
    });
    if (change) {
      this.changes.emit(change);
    }
    return change ?? NO_EDITS;
  }

  private async updateProjections(
    transaction: Transaction,
    change: WorkoutChange,
  ): Promise<void> {
    await Promise.all(
      this.projections.map(definition =>
        updateProjection(transaction, definition, current =>
          definition.applyChange(current, change),
        ),
      ),
    );
  }
}
