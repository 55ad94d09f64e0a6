import type {CancelTimer, Clock} from '../../src/services/Clock';

interface Timer {
  dueMs: number;
  callback: () => void;
}

/** A clock that moves only in `advance`. */
export class SimulatedClock implements Clock {
  /** Ordered by `dueMs`, then by creation. */
  private timers: Timer[] = [];

  /** `flushPromises` resolves once the microtask queue is empty. */
  constructor(
    private nowMs: number,
    private readonly flushPromises: () => Promise<unknown>,
  ) {}

  now(): number {
    return this.nowMs;
  }

  setTimeout(callback: () => void, delayMs: number): CancelTimer {
    const timer = {dueMs: this.nowMs + Math.max(0, delayMs), callback};
    const index = this.timers.findIndex(other => other.dueMs > timer.dueMs);
    this.timers.splice(index < 0 ? this.timers.length : index, 0, timer);
    return () => {
      this.timers = this.timers.filter(other => other !== timer);
    };
  }

  /** Runs every timer that falls due, and the promises that each one settles. */
  async advance(durationMs: number): Promise<void> {
    const endMs = this.nowMs + durationMs;
    await this.flushPromises();
    while (this.timers[0] && this.timers[0].dueMs <= endMs) {
      const timer = this.timers[0];
      this.timers.shift();
      this.nowMs = timer.dueMs;
      timer.callback();
      await this.flushPromises();
    }
    this.nowMs = endMs;
  }
}
