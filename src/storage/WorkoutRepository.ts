import type {z} from 'zod';
import type {DailyActivity} from '../domain/activity';
import type {DateRange} from '../domain/localDate';
import type {LifetimeSummary} from '../domain/records';
import type {Unsubscribe} from '../domain/subscription';
import type {Workout, WorkoutKey} from '../domain/workout';
import type {WorkoutPoints} from '../domain/workoutPoints';

/** `record` is a workout that has just ended on this phone. */
export type AddCause = 'record' | 'restore' | 'merge';

/**
 * `delete` is the user's deletion on this phone. `repair` means that an invalid
 * day was quarantined. `wipe` and `repair` list no workouts.
 */
export type ChangeCause =
  AddCause | 'delete' | 'upload' | 'download' | 'wipe' | 'repair';

export interface WorkoutChange {
  userId: string;
  cause: ChangeCause;
  /** Workouts that entered History. */
  added: Workout[];
  /** Workouts whose sync state or points changed. */
  updated: Workout[];
  /** Workouts that left History. */
  deleted: Workout[];
}

/** A small value of the phone that follows the changes of every user's workouts. */
export interface ProjectionDefinition<Value> {
  name: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
  /** Returns `current` itself when `change` does not affect it. */
  applyChange(current: Value, change: WorkoutChange): Value;
}

export interface Projection<Value> {
  read(): Promise<Value>;
  update(transform: (current: Value) => Value): Promise<Value>;
}

export interface WorkoutCounts {
  /** Workouts in History, whatever their sync state. */
  workoutCount: number;
  pendingUploadCount: number;
  pendingDeletionCount: number;
  /** Workouts that the server refused. They are not pending. */
  rejectedCount: number;
  /** Of the synced workouts' ids. It equals the server's when both hold the same. */
  syncedChecksum: number;
}

export interface PendingChanges {
  uploads: Workout[];
  deletedIds: string[];
}

/** A refusal is `syncState: 'local'` with a `rejected` notice. */
export type UploadResult = Pick<
  Workout,
  | 'id'
  | 'syncState'
  | 'syncNotice'
  | 'pointsAwarded'
  | 'goalPoints'
  | 'streakPoints'
>;

export interface DownloadedChanges {
  workouts: Omit<Workout, 'userId' | 'syncState'>[];
  deletedIds: string[];
}

/**
 * Every user's workouts, with the daily rollups that are derived from them.
 * Each change is atomic and safe to repeat. A method rejects, and changes
 * nothing, when storage fails. An invalid stored value is repaired first.
 */
export interface WorkoutRepository {
  /**
   * Stores the workouts whose ids are new as `local` workouts of `userId`, and
   * returns them. A deleted id stays deleted, except that `restore` cancels a
   * deletion that the server has not confirmed. `cause` defaults to `record`.
   */
  add(
    userId: string,
    workouts: Workout[],
    cause?: AddCause,
  ): Promise<Workout[]>;
  /** Leaves a tombstone until `confirmDeletions`. */
  delete(userId: string, key: WorkoutKey): Promise<void>;

  get(userId: string, key: WorkoutKey): Promise<Workout | undefined>;
  /** Oldest first. Reads every date of `range`. */
  list(userId: string, range: DateRange): Promise<Workout[]>;
  /** Visits every workout, oldest first. `visit` can call the repository. */
  forEachChunk(
    userId: string,
    visit: (workouts: Workout[]) => void | Promise<unknown>,
  ): Promise<void>;
  getCounts(userId: string): Promise<WorkoutCounts>;
  /** One rollup for every date of `range`, oldest first. */
  listActivity(userId: string, range: DateRange): Promise<DailyActivity[]>;
  getSummary(userId: string): Promise<LifetimeSummary>;
  /** What the server paid for a synced workout, and an estimate for any other. */
  getPoints(
    userId: string,
    key: WorkoutKey,
  ): Promise<WorkoutPoints | undefined>;

  /** At most `limit` uploads and deletions together. */
  listPending(userId: string, limit: number): Promise<PendingChanges>;
  /** Makes synced or rejected workouts pending uploads again. */
  requeue(userId: string, ids: string[]): Promise<void>;
  applyUploadResults(userId: string, results: UploadResult[]): Promise<void>;
  confirmDeletions(userId: string, ids: string[]): Promise<void>;
  applyDownload(userId: string, changes: DownloadedChanges): Promise<void>;

  /** Keeps only unsynced workouts and unconfirmed deletions. */
  removeSynced(userId: string): Promise<void>;
  /** Removes every key under `getUserKeyPrefix(userId)`, whoever wrote it. */
  removeUserData(userId: string): Promise<void>;

  /**
   * The value is written in the transaction of each change, so it reflects each
   * exactly once, also after a crash. Its only `wipe` is that of
   * `removeUserData`. Call it before the first change.
   */
  addProjection<Value>(
    definition: ProjectionDefinition<Value>,
  ): Projection<Value>;

  /** Called after a change is stored. */
  onChange(listener: (change: WorkoutChange) => void): Unsubscribe;
}
