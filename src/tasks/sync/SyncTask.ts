import {Mutex} from 'async-mutex';
import {describeError, toRequestFailure} from '../../api/RequestError';
import {serverApi} from '../../api/serverApi';
import {calculateBackoffMs} from '../../domain/backoff';
import type {CancelTimer} from '../../services/Clock';
import type {ProfileRepository} from '../../storage/ProfileRepository';
import type {ChangeCause} from '../../storage/WorkoutRepository';
import {
  resetSyncStatus,
  selectIsOnline,
  updateSyncStatus,
  type SyncStatus,
} from '../../store/syncSlice';
import type {TaskContext} from '../TaskContext';
import {syncProfile} from './syncProfile';
import type {SyncTarget} from './SyncTarget';
import {
  downloadAndReconcile,
  requeueRejectedWorkouts,
  uploadWorkouts,
} from './syncWorkouts';

const RETRY_DELAY_RANGE_MS = {min: 5_000, max: 5 * 60_000};

const LOCAL_CAUSES: ChangeCause[] = [
  'record',
  'restore',
  'merge',
  'delete',
  'repair',
];

/** Keeps the signed-in user's workouts and profile equal to the server's. */
export class SyncTask {
  private readonly mutex = new Mutex();
  private target?: SyncTarget;
  private abortController?: AbortController;
  private queuedRun?: Promise<boolean>;
  private cancelRetry?: CancelTimer;
  private failureCount = 0;
  private shouldRetryRejected = false;

  constructor(
    private readonly context: TaskContext,
    private readonly profiles: ProfileRepository,
  ) {
    const {services, workouts} = context;
    services.network.onChange(isOnline => {
      this.updateStatus({isOnline});
      this.requestSync();
    });
    services.lifecycle.onChange(isForeground => {
      if (isForeground) {
        this.requestSync();
      }
    });
    workouts.onChange(({userId, cause}) => {
      if (userId === this.target?.userId) {
        void this.refreshCounts(this.target);
        if (LOCAL_CAUSES.includes(cause)) {
          this.requestSync();
        }
      }
    });
  }

  /** Starts syncing `userId`, whose token must be the current one. Rejected workouts get one retry. */
  start(userId: string): void {
    this.abortController?.abort();
    this.abortController = new AbortController();
    this.target = {userId, signal: this.abortController.signal};
    this.shouldRetryRejected = true;
    void this.refreshCounts(this.target);
    this.requestSync();
  }

  /** Aborts the running sync, and resolves once it can no longer write. */
  async stop(): Promise<void> {
    this.abortController?.abort();
    this.target = undefined;
    this.cancelRetry?.();
    this.failureCount = 0;
    this.context.store.dispatch(resetSyncStatus());
    await this.mutex.waitForUnlock();
  }

  /** Syncs soon, unless the phone is offline: reconnecting starts a sync. */
  requestSync(): void {
    if (this.target && selectIsOnline(this.context.store.getState())) {
      void this.syncNow();
    }
  }

  /**
   * Resolves to true once every earlier change has reached the server, and to
   * false after a failure, which the sync status describes. Never rejects.
   */
  syncNow(): Promise<boolean> {
    this.queuedRun ??= this.mutex.runExclusive(() => {
      this.queuedRun = undefined;
      return this.target ? this.run(this.target) : false;
    });
    return this.queuedRun;
  }

  private async run(target: SyncTarget): Promise<boolean> {
    const {context, profiles} = this;
    this.cancelRetry?.();
    this.updateStatus({isSyncing: true});
    try {
      if (this.shouldRetryRejected) {
        await requeueRejectedWorkouts(context, target);
        this.shouldRetryRejected = false;
      }
      await uploadWorkouts(context, target);
      await syncProfile(context, profiles, target);
      await downloadAndReconcile(context, target);
    } catch (error) {
      if (!target.signal.aborted) {
        this.handleFailure(error);
      }
      return false;
    }
    this.failureCount = 0;
    this.updateStatus({isSyncing: false, lastError: null});
    context.store.dispatch(
      serverApi.util.invalidateTags(['Points', 'Leaderboard']),
    );
    return true;
  }

  private handleFailure(error: unknown): void {
    const {clock, crashReporter} = this.context.services;
    this.updateStatus({isSyncing: false, lastError: describeError(error)});
    if (toRequestFailure(error).status === 401) {
      return;
    }
    if (this.failureCount === 0) {
      crashReporter.recordError('sync', error);
    }
    const delayMs = calculateBackoffMs(this.failureCount, RETRY_DELAY_RANGE_MS);
    this.failureCount += 1;
    this.cancelRetry = clock.setTimeout(() => this.requestSync(), delayMs);
  }

  private async refreshCounts({userId, signal}: SyncTarget): Promise<void> {
    const {workouts, services} = this.context;
    try {
      const {pendingUploadCount, pendingDeletionCount, rejectedCount} =
        await workouts.getCounts(userId);
      if (!signal.aborted) {
        const pendingCount = pendingUploadCount + pendingDeletionCount;
        this.updateStatus({pendingCount, rejectedCount});
      }
    } catch (error) {
      services.crashReporter.recordError('storage', error);
    }
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    this.context.store.dispatch(updateSyncStatus(changes));
  }
}
