import type {CrashReporter, FaultArea} from '../../src/services/CrashReporter';

export class FakeCrashReporter implements CrashReporter {
  isEnabled = false;
  /** Every call of `recordError`, also while disabled. */
  readonly errors: Array<{area: FaultArea; error: unknown}> = [];

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }

  recordError(area: FaultArea, error: unknown): void {
    this.errors.push({area, error});
  }
}
