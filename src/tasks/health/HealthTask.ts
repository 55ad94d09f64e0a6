import {Mutex} from 'async-mutex';
import {calculateBackoffMs} from '../../domain/backoff';
import type {CancelTimer} from '../../services/Clock';
import type {Projection} from '../../storage/WorkoutRepository';
import {updateHealthStatus} from '../../store/healthSlice';
import {selectSettings} from '../../store/settingsSlice';
import type {SettingsTask} from '../SettingsTask';
import type {TaskContext} from '../TaskContext';
import {
  applyChangeToQueue,
  dequeueJobs,
  healthQueueSchema,
  limitToQueuedWalks,
  type HealthJob,
} from './healthQueue';

const RETRY_DELAY_RANGE_MS = {min: 10_000, max: 15 * 60_000};

/** Writes recorded walks to the phone's health store, and removes deleted ones. */
export class HealthTask {
  private readonly mutex = new Mutex();
  private readonly queue: Projection<HealthJob[]>;
  private cancelRetry?: CancelTimer;
  private failureCount = 0;

  constructor(
    private readonly context: TaskContext,
    private readonly settings: SettingsTask,
  ) {
    this.queue = context.workouts.addProjection({
      name: 'healthQueue',
      schema: healthQueueSchema,
      defaultValue: [],
      applyChange: (queue, change) =>
        applyChangeToQueue(
          queue,
          this.isEnabled() ? change : limitToQueuedWalks(change, queue),
        ),
    });
  }

  /** Call once, after the settings are loaded. */
  start(): void {
    const {services, workouts} = this.context;
    // The permission can change while the app is in the background.
    services.lifecycle.onChange(isForeground => isForeground && this.refresh());
    workouts.onChange(({cause, deleted}) => {
      if (this.isEnabled() && (cause === 'record' || deleted.length > 0)) {
        void this.refresh();
      }
    });
    void this.refresh();
  }

  /** The export stays enabled after a denial: walks wait for the permission. */
  async enable(): Promise<void> {
    const {health} = this.context.services;
    if ((await health.getAvailability()) === 'available') {
      await health.requestPermission();
    }
    await this.settings.update({isHealthExportEnabled: true});
    void this.refresh();
  }

  /** Pending jobs wait until the export is enabled again. Written walks stay. */
  async disable(): Promise<void> {
    await this.settings.update({isHealthExportEnabled: false});
    void this.refresh();
  }

  /** Shows the system prompt, or else the store's settings or installation page. */
  async requestAccess(): Promise<void> {
    const {health} = this.context.services;
    const isGranted =
      (await health.getAvailability()) === 'available' &&
      (await health.requestPermission()) === 'granted';
    if (!isGranted) {
      await health.openSettings();
    }
    void this.refresh();
  }

  /** Checks the access and runs the pending jobs. Never rejects. */
  refresh(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.cancelRetry?.();
      try {
        if (await this.checkAccess()) {
          await this.runJobs();
        }
        this.failureCount = 0;
      } catch (error) {
        this.scheduleRetry(error);
      }
      const hasFailed = this.failureCount > 0;
      this.context.store.dispatch(updateHealthStatus({hasFailed}));
    });
  }

  /** Resolves to true when the export is enabled and permitted. */
  private async checkAccess(): Promise<boolean> {
    const {store, services} = this.context;
    const availability = await services.health.getAvailability();
    const isActive = this.isEnabled() && availability === 'available';
    const isDenied =
      isActive && (await services.health.checkPermission()) === 'denied';
    store.dispatch(updateHealthStatus({availability, isDenied}));
    return isActive && !isDenied;
  }

  /** A failed job blocks no other. Rejects with the first failure. */
  private async runJobs(): Promise<void> {
    const {health} = this.context.services;
    const finishedJobs: HealthJob[] = [];
    const errors: unknown[] = [];
    for (const job of await this.queue.read()) {
      if (!this.isEnabled()) {
        break;
      }
      try {
        await (job.action === 'write'
          ? health.writeWalk(job.walk)
          : health.removeWalk(job.walk));
        finishedJobs.push(job);
      } catch (error) {
        errors.push(error);
      }
    }
    if (finishedJobs.length > 0) {
      await this.queue.update(queue => dequeueJobs(queue, finishedJobs));
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  private scheduleRetry(error: unknown): void {
    const {clock, crashReporter} = this.context.services;
    if (this.failureCount === 0) {
      crashReporter.recordError('service', error);
    }
    const delayMs = calculateBackoffMs(this.failureCount, RETRY_DELAY_RANGE_MS);
    this.failureCount += 1;
    this.cancelRetry = clock.setTimeout(() => this.refresh(), delayMs);
  }

  private isEnabled(): boolean {
    return selectSettings(this.context.store.getState()).isHealthExportEnabled;
  }
}
