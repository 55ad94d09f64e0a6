import {
  hasCounterReset,
  isMoving,
  isSlowing,
  type Reading,
} from '../../domain/counters';
import {createEmitter} from '../../domain/subscription';
import {selectStopState, setStopState} from '../../store/sessionSlice';
import type {TaskContext} from '../TaskContext';
import type {Checkpoint, Checkpoints} from './Checkpoints';
import {Deadline} from './Deadline';
import type {LinkMonitor, ReadingEvent} from './LinkMonitor';

const WARNING_DELAY_MS = 3000;
const MIN_REPEAT_INTERVAL_MS = 1000;
const EVALUATION_INTERVAL_MS = 500;
/** Not every device reports its countdown, so a start can take effect this late. */
const START_WINDOW_MS = 10_000;
const COUNTDOWN_WINDOW_MS = 5000;
/** Some devices send statuses only while they move. */
const SILENCE_CONFIRMATION_MS = 10_000;

/** Repeats Stop until a status confirms it, across reconnects and launches. */
export class StopController {
  readonly confirmations = createEmitter();
  private lastSentMs = 0;
  /** When the device was last seen stationary or slowing. */
  private lastProgressMs = 0;
  private silentSinceMs = 0;
  /** Until then, a stationary status may be followed by a moving one. */
  private startWindowEndMs = 0;
  private isWarningDismissed = false;
  private readonly nextEvaluation: Deadline;

  constructor(
    private readonly context: TaskContext,
    private readonly monitor: LinkMonitor,
    private readonly checkpoints: Checkpoints,
  ) {
    this.nextEvaluation = new Deadline(context.services.clock, () =>
      this.evaluate(),
    );
    monitor.connections.subscribe(() => this.handleConnection());
    monitor.readings.subscribe(event => this.handleReading(event));
  }

  get isPending(): boolean {
    return this.pending !== null;
  }

  private get pending(): Checkpoint['pendingStop'] {
    return this.checkpoints.value.pendingStop;
  }

  request(): void {
    const {device, lastKnownReading} = this.monitor;
    if (!device) {
      return;
    }
    const nowMs = this.context.services.clock.now();
    this.sendStop();
    if (!this.isPending) {
      this.lastProgressMs = nowMs;
    }
    if (!lastKnownReading || !isMoving(lastKnownReading)) {
      // The remote may have begun a countdown that the device does not report.
      this.extendStartWindow(nowMs);
    }
    this.silentSinceMs = nowMs;
    this.isWarningDismissed = false;
    this.defer(device.id, lastKnownReading);
    this.evaluate();
  }

  /** Leaves a Stop for the next link to `deviceId`, whose last state was `reading`. */
  defer(deviceId: string, reading: Reading | null): void {
    const {store, services} = this.context;
    const requestedAtMs = services.clock.now();
    void this.checkpoints.update({
      pendingStop: {deviceId, requestedAtMs, reading},
    });
    if (selectStopState(store.getState()) === 'none') {
      store.dispatch(setStopState('pending'));
    }
  }

  /** Call with every start command: it supersedes an earlier Stop. */
  noteStart(): void {
    this.clear();
    this.startWindowEndMs = this.context.services.clock.now() + START_WINDOW_MS;
  }

  /** Hides the warning until the next Stop or link. The Stop stays pending. */
  dismissWarning(): void {
    if (this.isPending) {
      this.isWarningDismissed = true;
      this.context.store.dispatch(setStopState('pending'));
    }
  }

  private handleConnection(): void {
    if (this.pending?.deviceId !== this.monitor.device?.id) {
      this.clear();
      return;
    }
    this.lastProgressMs = this.context.services.clock.now();
    this.silentSinceMs = this.lastProgressMs;
    this.isWarningDismissed = false;
    this.evaluate();
  }

  private handleReading({current, previous}: ReadingEvent): void {
    const {timeMs} = current;
    if (isMoving(current)) {
      this.startWindowEndMs = 0;
    } else if (current.motion === 'countdown') {
      this.extendStartWindow(timeMs);
    }
    if (!this.isPending) {
      return;
    }
    if (!previous && this.hasRestartedSinceRequest(current)) {
      this.clear();
      return;
    }
    if (current.motion === 'stationary' && timeMs >= this.startWindowEndMs) {
      this.confirm();
      return;
    }
    if (!isMoving(current) || isSlowing(previous, current)) {
      this.lastProgressMs = timeMs;
    } else if (!previous || !isMoving(previous)) {
      this.sendStop();
    }
    this.silentSinceMs = timeMs;
    this.evaluate();
  }

  private extendStartWindow(timeMs: number): void {
    this.startWindowEndMs = Math.max(
      this.startWindowEndMs,
      timeMs + COUNTDOWN_WINDOW_MS,
    );
  }

  /** True when the device stopped by other means and someone started it again. */
  private hasRestartedSinceRequest(current: Reading): boolean {
    if (!this.pending?.reading) {
      return false;
    }
    const {reading, requestedAtMs} = this.pending;
    const elapsedMs = (current.counters.durationSec ?? 0) * 1000;
    return (
      isMoving(reading) &&
      isMoving(current) &&
      hasCounterReset(reading, current) &&
      elapsedMs <= current.timeMs - requestedAtMs
    );
  }

  private evaluate(): void {
    const {store, services} = this.context;
    const {link, reading} = this.monitor;
    const nowMs = services.clock.now();
    const known = reading ?? this.pending?.reading;
    const isStationary = !!link && (!known || known.motion === 'stationary');
    if (isStationary && nowMs - this.silentSinceMs >= SILENCE_CONFIRMATION_MS) {
      this.confirm();
      return;
    }
    const warningDelayMs = this.lastProgressMs + WARNING_DELAY_MS - nowMs;
    if (warningDelayMs <= 0 && !isStationary && !this.isWarningDismissed) {
      store.dispatch(setStopState('warning'));
    }
    if (link && reading && !isStationary) {
      this.repeatStop(reading, link.writeIntervalMs);
    }
    if (link || warningDelayMs > 0) {
      this.nextEvaluation.setIn(
        warningDelayMs > 0
          ? Math.min(warningDelayMs, EVALUATION_INTERVAL_MS)
          : EVALUATION_INTERVAL_MS,
      );
    }
  }

  /** Leaves write slots for status polls, and leaves a slowing belt alone. */
  private repeatStop(reading: Reading, writeIntervalMs: number): void {
    const intervalMs = Math.max(MIN_REPEAT_INTERVAL_MS, 2 * writeIntervalMs);
    const sinceMs = isMoving(reading)
      ? Math.max(this.lastSentMs, this.lastProgressMs + EVALUATION_INTERVAL_MS)
      : this.lastSentMs;
    if (this.context.services.clock.now() - sinceMs >= intervalMs) {
      this.sendStop();
    }
  }

  private sendStop(): void {
    this.lastSentMs = this.context.services.clock.now();
    this.monitor.send({cmd: 'stop'});
  }

  private confirm(): void {
    this.clear();
    this.confirmations.emit();
  }

  private clear(): void {
    this.nextEvaluation.clear();
    if (this.isPending) {
      void this.checkpoints.update({pendingStop: null});
      this.context.store.dispatch(setStopState('none'));
    }
  }
}
