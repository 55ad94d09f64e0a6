import type {CancelTimer, Clock} from '../../src/services/Clock';

/** The app's view of a clock: time passes while its timers are suspended. */
export class SuspendableClock implements Clock {
  private isSuspended = false;
  private readonly overdueCallbacks = new Set<() => void>();

  constructor(private readonly base: Clock) {}

  now(): number {
    return this.base.now();
  }

  setTimeout(callback: () => void, delayMs: number): CancelTimer {
    const runWhenActive = (): void => {
      if (this.isSuspended) {
        this.overdueCallbacks.add(runWhenActive);
      } else {
        this.overdueCallbacks.delete(runWhenActive);
        callback();
      }
    };
    const cancelBaseTimer = this.base.setTimeout(runWhenActive, delayMs);
    return () => {
      cancelBaseTimer();
      this.overdueCallbacks.delete(runWhenActive);
    };
  }

  suspend(): void {
    this.isSuspended = true;
  }

  /** Runs the timers that fell due during the suspension. */
  resume(): void {
    this.isSuspended = false;
    this.overdueCallbacks.forEach(callback => callback());
  }
}
