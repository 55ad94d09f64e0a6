import type {CancelTimer, Clock} from '../../services/Clock';

/**
 * Runs a callback once at a given time: by a timer, or by `check` when a status
 * arrives while the phone has suspended its timers.
 */
export class Deadline {
  private dueMs = Infinity;
  private cancelTimer?: CancelTimer;

  constructor(
    private readonly clock: Clock,
    /** `lateMs` is the time since the deadline passed. */
    private readonly onDue: (lateMs: number) => void,
  ) {}

  set(dueMs: number): void {
    this.clear();
    this.dueMs = dueMs;
    this.cancelTimer = this.clock.setTimeout(
      () => this.fire(),
      dueMs - this.clock.now(),
    );
  }

  setIn(delayMs: number): void {
    this.set(this.clock.now() + delayMs);
  }

  clear(): void {
    this.cancelTimer?.();
    this.cancelTimer = undefined;
    this.dueMs = Infinity;
  }

  check(): void {
    if (this.clock.now() >= this.dueMs) {
      this.fire();
    }
  }

  private fire(): void {
    const lateMs = this.clock.now() - this.dueMs;
    this.clear();
    this.onDue(lateMs);
  }
}
