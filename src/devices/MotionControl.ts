import type {DeviceStatus} from '../domain/device';
import type {WorkoutMode} from '../domain/workout';
import type {DeviceChannel} from './DeviceChannel';
import type {DeviceDriver} from './Protocol';

/** The longest countdown, which not every device reports, plus a margin. */
const START_WINDOW_MS = 10000;
/** A second start within this time is a double tap, and a toggle would halt. */
const DUPLICATE_START_WINDOW_MS = 5000;
/** A pause that has had no effect for this long was lost. */
const HALT_WINDOW_MS = 5000;
const PAUSE_REPEAT_MS = 1500;
const PAUSE_ATTEMPT_COUNT = 3;
const STOP_COMPLETION_ATTEMPT_COUNT = 3;

type HaltKind = 'pause' | 'stop';

interface PendingStart {
  timeMs: number;
  hasCountdownBegun: boolean;
  /** Set when the user withdrew the start, which the device may not honour. */
  cancelledBy?: HaltKind;
}

interface PendingHalt {
  kind: HaltKind;
  timeMs: number;
  attemptCount: number;
  speedAtLastWriteKmh?: number;
}

export function isStationary(status?: DeviceStatus): boolean {
  return Boolean(status && status.state !== 'running' && !status.transition);
}

/** True while the belt moves and is not coming to a stop. */
export function isBeltRunning(status?: DeviceStatus): boolean {
  return (
    status?.state === 'running' && !status.transition && !status.isVibrating
  );
}

/** Follows each start, pause and stop from its request to its status. */
export class MotionControl {
  private pendingStart?: PendingStart;
  private pendingHalt?: PendingHalt;
  private stopCompletionCount = 0;

  constructor(
    private readonly channel: DeviceChannel,
    private readonly driver: DeviceDriver,
  ) {}

  /** Waits for a first status, then plans the start from that status. */
  start(mode: WorkoutMode, intensity?: number): void {
    this.channel.queue.enqueue({
      key: 'start',
      isReady: () => this.channel.status !== undefined,
      write: () => {
        if (this.canStart()) {
          this.enqueueStartSteps(mode, intensity);
        }
        return undefined;
      },
    });
  }

  halt(requestedKind: HaltKind): void {
    const activeKind = this.isHalting() ? this.pendingHalt?.kind : undefined;
    // A pause never weakens an unconfirmed Stop.
    const kind = activeKind === 'stop' ? activeKind : requestedKind;
    const halt: PendingHalt = {
      attemptCount: 0,
      ...(kind === activeKind ? this.pendingHalt : undefined),
      kind,
      timeMs: this.channel.clock.now(),
    };
    this.pendingHalt = halt;
    this.stopCompletionCount =
      kind === 'stop' ? STOP_COMPLETION_ATTEMPT_COUNT : 0;
    if (this.pendingStart) {
      this.pendingStart.cancelledBy = kind;
    }
    this.channel.queue.enqueueUrgent({
      key: kind,
      write: () => this.writeHalt(halt),
    });
  }

  isHalting(): boolean {
    return this.isWithin(this.pendingHalt, HALT_WINDOW_MS);
  }

  /** `hasStarted` is true for the first moving status after this link's start. */
  handleStatus(status: DeviceStatus): {hasStarted: boolean} {
    const hasStarted = this.resolvePendingStart(status);
    if (isStationary(status)) {
      this.pendingHalt = undefined;
      this.completeStop();
    } else if (!this.isHalting()) {
      this.stopCompletionCount = 0;
    } else if (isBeltRunning(status)) {
      this.repeatIneffectivePause();
    }
    return {hasStarted};
  }

  private canStart(): boolean {
    const isDuplicate =
      this.isWithin(this.pendingStart, DUPLICATE_START_WINDOW_MS) &&
      !this.pendingStart?.cancelledBy;
    return isStationary(this.channel.status) && !isDuplicate;
  }

  private enqueueStartSteps(mode: WorkoutMode, intensity?: number): void {
    const steps = this.driver.planStart(mode, intensity);
    this.stopCompletionCount = 0;
    steps.forEach(({isReady, write, gapMs}, index) => {
      const isLast = index === steps.length - 1;
      this.channel.queue.enqueue({
        key: isLast ? 'startWrite' : `startStep${index}`,
        gapMs,
        isReady: () => !this.canStart() || (isReady?.() ?? true),
        write: () => {
          if (!this.canStart()) {
            return undefined;
          }
          if (isLast) {
            const timeMs = this.channel.clock.now();
            this.pendingStart = {timeMs, hasCountdownBegun: false};
            this.pendingHalt = undefined;
          }
          return write();
        },
      });
    });
  }

  private writeHalt(halt: PendingHalt): Promise<unknown> {
    const {status} = this.channel;
    const speedKmh = status?.speedKmh ?? 0;
    const context = {
      attemptIndex: halt.attemptCount++,
      isSlowing:
        status?.transition === 'decelerating' ||
        speedKmh < (halt.speedAtLastWriteKmh ?? 0),
    };
    halt.speedAtLastWriteKmh = speedKmh;
    return halt.kind === 'stop'
      ? this.driver.writeStop(context)
      : this.driver.writePause(context);
  }

  private resolvePendingStart(status: DeviceStatus): boolean {
    const start = this.pendingStart;
    if (!start || !this.isWithin(start, START_WINDOW_MS)) {
      this.pendingStart = undefined;
      return false;
    }
    if (status.state !== 'running') {
      const isCountdown = status.transition === 'countdown';
      if (start.hasCountdownBegun && !isCountdown) {
        this.pendingStart = undefined;
      }
      start.hasCountdownBegun = isCountdown;
      return false;
    }
    this.pendingStart = undefined;
    if (start.cancelledBy) {
      // The device ignored the halt in a countdown that it may not have reported.
      this.halt(start.cancelledBy);
    }
    return !start.cancelledBy;
  }

  /** The caller repeats only Stop, and some pads need a stronger frame to pause. */
  private repeatIneffectivePause(): void {
    const halt = this.pendingHalt;
    if (
      halt?.kind === 'pause' &&
      halt.attemptCount < PAUSE_ATTEMPT_COUNT &&
      !this.isWithin(halt, PAUSE_REPEAT_MS)
    ) {
      this.halt('pause');
    }
  }

  private completeStop(): void {
    if (this.stopCompletionCount > 0 && this.driver.writeStopCompletion) {
      this.stopCompletionCount--;
      this.channel.queue.enqueue({
        key: 'stopCompletion',
        write: () => this.driver.writeStopCompletion?.(),
      });
    }
  }

  private isWithin(
    event: {timeMs: number} | undefined,
    windowMs: number,
  ): boolean {
    return Boolean(
      event && Math.abs(this.channel.clock.now() - event.timeMs) < windowMs,
    );
  }
}
