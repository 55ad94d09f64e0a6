import type {Reading} from '../../domain/counters';
import type {Device, TargetUnit} from '../../domain/device';
import {
  getSpeedRange,
  snapSpeed,
  stepSpeed,
  toCentiKmh,
  toKmh,
  type CentiKmh,
  type SpeedRange,
} from '../../domain/speed';
import {
  isExactOvershoot,
  isOvershoot,
  isUndershoot,
  type SpeedWrite,
} from '../../domain/speedCheck';
import {createEmitter} from '../../domain/subscription';
import {selectUnits} from '../../store/accountSlice';
import {selectSession, setTargetSpeed} from '../../store/sessionSlice';
import type {DeviceTask} from '../connection/DeviceTask';
import type {TaskContext} from '../TaskContext';
import type {LinkMonitor} from './LinkMonitor';

/** The largest increase written to a device whose target unit is unverified. */
const MAX_UNVERIFIED_INCREASE: CentiKmh = 50;
/** A speed is steady once it has not changed for this long since the last write. */
const STEADY_DURATION_MS = 3000;
const MIN_TOLERANCE: CentiKmh = 5;
const MAX_WRITE_ATTEMPTS = 3;

interface PendingWrite extends SpeedWrite {
  attemptCount: number;
  wasReached?: boolean;
}

/** Owns the target speed. It is the only sender of `setSpeed`. */
export class SpeedController {
  readonly overshoots = createEmitter();
  /** Null while the speed cannot be changed. */
  target: CentiKmh | null = null;
  private isAwaitingMotion = false;
  private reported: CentiKmh = 0;
  /** The reported speed before the writes that are still unconfirmed. */
  private confirmed: CentiKmh = 0;
  private write: PendingWrite | null = null;
  private steadySinceMs = 0;

  constructor(
    private readonly context: TaskContext,
    private readonly monitor: LinkMonitor,
    private readonly devices: DeviceTask,
  ) {}

  /** Resets the target to the minimum. It is written once the belt moves. */
  prepareStart(): void {
    this.release();
    this.withRange((_device, range) => {
      this.isAwaitingMotion = true;
      this.setTarget(range.min);
    });
  }

  /** Forgets the target, so that nothing is written until the belt runs again. */
  release(): void {
    this.isAwaitingMotion = false;
    this.write = null;
    this.setTarget(null);
  }

  step(direction: 1 | -1): void {
    const units = selectUnits(this.context.store.getState());
    this.withRange((_device, range) => {
      if (this.target !== null) {
        this.choose(stepSpeed(this.target, direction, range, units));
      }
    });
  }

  choose(speed: CentiKmh): void {
    this.withRange((device, range) => {
      const target = snapSpeed(speed, range);
      if (this.target === null || this.target === target) {
        return;
      }
      this.setTarget(target);
      if (!this.isAwaitingMotion) {
        this.writeTarget(device, range);
      }
    });
  }

  /** True when choosing `speed` would raise the target, within the device's range. */
  isIncrease(speed: CentiKmh): boolean {
    const {device} = this.monitor;
    return (
      !!device &&
      snapSpeed(speed, getSpeedRange(device, 'manual')) > (this.target ?? 0)
    );
  }

  /** Call with each reading of a running session. */
  handleReading(reading: Reading): void {
    const reported = toCentiKmh(reading.speedKmh);
    if (reported !== this.reported) {
      this.reported = reported;
      this.steadySinceMs = reading.timeMs;
    }
    this.withRange((device, range) => {
      if (reading.isDecelerating) {
        this.release();
      } else if (this.isAwaitingMotion) {
        this.isAwaitingMotion = false;
        this.confirmed = reported;
        if (snapSpeed(reported, range) !== this.target) {
          this.writeTarget(device, range);
        }
      } else {
        this.checkWrite(device, range, reading.timeMs);
      }
    });
  }

  private checkWrite(device: Device, range: SpeedRange, timeMs: number): void {
    const {write, reported} = this;
    if (!write) {
      this.followDevice(range);
      return;
    }
    const isSteady = timeMs - this.steadySinceMs >= STEADY_DURATION_MS;
    const tolerance = Math.max(MIN_TOLERANCE, range.increment / 2);
    const isReached = Math.abs(reported - write.speed) <= tolerance;
    const wasIgnored = !isReached && reported === write.speedBefore;
    const hasOvershot = device.isTargetUnitVerified
      ? isSteady && isExactOvershoot(write, reported)
      : isOvershoot(write, reported, isSteady);
    if (hasOvershot) {
      this.recordTargetUnit(device, 'mph', false);
      this.overshoots.emit();
    } else if (device.isTargetUnitVerified && (isReached || write.wasReached)) {
      this.followDevice(range);
      // An overshooting belt also passes its target, so the check goes on.
      this.write = isSteady ? null : {...write, wasReached: true};
    } else if (isSteady && isReached) {
      this.acceptHeldSpeed(device, range, write);
    } else if (
      isSteady &&
      wasIgnored &&
      write.attemptCount < MAX_WRITE_ATTEMPTS
    ) {
      this.writeTarget(device, range, write.attemptCount + 1);
    } else if (isSteady) {
      // The remote imitated an overshoot, or the console was switched back to km.
      if (device.targetUnit === 'mph' && isUndershoot(write, reported)) {
        this.recordTargetUnit(device, 'kmh', false);
      }
      this.followDevice(range);
    }
  }

  /**
   * A speed that the belt would hold without the write proves nothing. Nor does
   * a limit of the range, to which the device clamps a target in the wrong unit.
   */
  private acceptHeldSpeed(
    device: Device,
    range: SpeedRange,
    write: SpeedWrite,
  ): void {
    const isTargetUnitVerified =
      write.speed > range.min &&
      write.speed < range.max &&
      this.reported !== write.speedBefore;
    const {link} = this.monitor;
    if (isTargetUnitVerified && link) {
      // The link's unit, because a corrected one applies only to the next link.
      this.recordTargetUnit(device, link.description.targetUnit, true);
    }
    if (this.target === write.speed) {
      this.followDevice(range);
    } else {
      this.confirmed = this.reported;
      this.writeTarget({...device, isTargetUnitVerified}, range);
    }
  }

  private recordTargetUnit(
    {id}: Device,
    targetUnit: TargetUnit,
    isTargetUnitVerified: boolean,
  ): void {
    this.devices.recordTargetUnit(id, {targetUnit, isTargetUnitVerified});
  }

  /** With no write outstanding, the target is whatever the remote has set. */
  private followDevice(range: SpeedRange): void {
    this.write = null;
    this.confirmed = this.reported;
    this.setTarget(snapSpeed(this.reported, range));
  }

  private writeTarget(
    device: Device,
    range: SpeedRange,
    attemptCount = 1,
  ): void {
    if (this.target === null) {
      return;
    }
    const speed = device.isTargetUnitVerified
      ? this.target
      : Math.min(this.target, this.getUnverifiedLimit(range));
    this.write = {speed, speedBefore: this.reported, attemptCount};
    this.steadySinceMs = this.context.services.clock.now();
    this.monitor.send({cmd: 'setSpeed', value: toKmh(speed)});
  }

  private getUnverifiedLimit(range: SpeedRange): CentiKmh {
    const base = snapSpeed(Math.min(this.confirmed, this.reported), range);
    const incrementCount = Math.max(
      1,
      Math.floor(MAX_UNVERIFIED_INCREASE / range.increment),
    );
    return snapSpeed(base + incrementCount * range.increment, range);
  }

  private setTarget(target: CentiKmh | null): void {
    if (target !== this.target) {
      this.target = target;
      this.context.store.dispatch(
        setTargetSpeed(target === null ? null : toKmh(target)),
      );
    }
  }

  /** Runs `action` only in a session whose speed the app controls. */
  private withRange(action: (device: Device, range: SpeedRange) => void): void {
    const {device} = this.monitor;
    const mode = selectSession(this.context.store.getState())?.mode;
    if (
      device?.capabilities.includes('speed') &&
      (mode === 'manual' || mode === 'pet')
    ) {
      action(device, getSpeedRange(device, mode));
    }
  }
}
