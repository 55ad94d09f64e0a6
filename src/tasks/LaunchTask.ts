import {NewerStorageError} from '../storage/migrateStorage';
import {setLaunchStatus} from '../store/launchSlice';
import type {TaskContext} from './TaskContext';

type LaunchStep = () => void | Promise<void>;

/** Runs the launch steps in order, each to success exactly once. */
export class LaunchTask {
  constructor(
    private readonly context: TaskContext,
    private readonly pendingSteps: LaunchStep[],
  ) {}

  /** After a failure, another call resumes at the step that failed. */
  async run(): Promise<void> {
    const {store, services} = this.context;
    store.dispatch(setLaunchStatus('loading'));
    try {
      while (this.pendingSteps[0]) {
        await this.pendingSteps[0]();
        this.pendingSteps.shift();
      }
      store.dispatch(setLaunchStatus('ready'));
    } catch (error) {
      services.crashReporter.recordError('storage', error);
      const isOutdated = error instanceof NewerStorageError;
      store.dispatch(setLaunchStatus(isOutdated ? 'outdated' : 'failed'));
    }
  }
}
