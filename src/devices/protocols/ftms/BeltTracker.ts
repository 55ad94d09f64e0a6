import type {DeviceStatus} from '../../../domain/device';
import type {DeviceChannel} from '../../DeviceChannel';
import type {MachineEvent} from './codec';
import type {FtmsModel} from './models';
import type {TreadmillRecord} from './treadmillData';

/** Two missed Treadmill Data frames. */
const SILENCE_MS = 2200;
const MAX_COUNTDOWN_MS = 10000;

/**
 * Derives a status from Treadmill Data, which has no state field, and from the
 * machine's events. Some pads send data only while the belt moves; their
 * stationary status is synthesised once the data ends after a halt event.
 */
export class BeltTracker {
  private record?: TreadmillRecord;
  private haltEvent?: 'paused' | 'stopped';
  private haltEventTimeMs = 0;
  private countdownStartMs?: number;
  private hasWorkoutBegun = false;
  private isZeroSpeedSuspect = false;

  constructor(
    private readonly channel: DeviceChannel,
    private readonly model: FtmsModel,
  ) {
    this.restartSilenceTimer();
  }

  isPaused(): boolean {
    return this.haltEvent === 'paused';
  }

  /** True unless a start is known to begin a new workout. */
  mayResume(): boolean {
    return this.haltEvent ? this.isPaused() : this.hasWorkoutBegun;
  }

  /** A frame without a `record` still shows that the pad is not silent. */
  handleRecord(record?: TreadmillRecord): void {
    this.restartSilenceTimer();
    if (!record) {
      return;
    }
    const previousSpeedKmh = this.record?.speedKmh ?? 0;
    this.isZeroSpeedSuspect =
      Boolean(this.model.sendsIsolatedZeroSpeed) &&
      record.speedKmh === 0 &&
      previousSpeedKmh > 0 &&
      !this.haltEvent &&
      !this.isZeroSpeedSuspect;
    if (this.isZeroSpeedSuspect) {
      return;
    }
    if (record.speedKmh > 0) {
      this.countdownStartMs = undefined;
      // A belt that does not slow down has ignored or left the halt.
      if (record.speedKmh >= previousSpeedKmh) {
        this.discardStaleHalt(record.speedKmh > previousSpeedKmh);
      }
    }
    this.hasWorkoutBegun ||= record.speedKmh > 0 || Boolean(record.elapsedSec);
    this.record = record;
    this.reportStatus();
  }

  handleEvent(event: MachineEvent): void {
    if (event === this.haltEvent) {
      // The reply to a repeated Stop must not postpone its confirmation.
      return;
    }
    const isMoving = Boolean(this.record?.speedKmh);
    if (event === 'paused' || event === 'stopped') {
      this.haltEvent = event;
      this.haltEventTimeMs = this.channel.clock.now();
      this.countdownStartMs = undefined;
    } else {
      this.haltEvent = undefined;
      this.countdownStartMs = isMoving ? undefined : this.channel.clock.now();
    }
    this.restartSilenceTimer();
    if (this.record) {
      this.reportStatus();
    }
  }

  private discardStaleHalt(isAccelerating: boolean): void {
    const ageMs = this.channel.clock.now() - this.haltEventTimeMs;
    if (isAccelerating || ageMs > SILENCE_MS) {
      this.haltEvent = undefined;
    }
  }

  private restartSilenceTimer(): void {
    this.channel.setTimer('silence', () => this.handleSilence(), SILENCE_MS);
  }

  private handleSilence(): void {
    const isStationary = this.record
      ? this.record.speedKmh === 0 || this.haltEvent !== undefined
      : !this.model.isStartToggle;
    if (isStationary) {
      this.record = {...this.record, speedKmh: 0};
      this.restartSilenceTimer();
      this.reportStatus();
    }
  }

  private reportStatus(): void {
    const record = this.record ?? {speedKmh: 0};
    this.channel.reportStatus({...record, ...this.getState(record.speedKmh)});
  }

  private getState(
    speedKmh: number,
  ): Pick<DeviceStatus, 'state' | 'transition'> {
    if (speedKmh > 0) {
      return this.haltEvent
        ? {state: 'running', transition: 'decelerating'}
        : {state: 'running'};
    }
    const isCountdown =
      this.countdownStartMs !== undefined &&
      this.channel.clock.now() - this.countdownStartMs < MAX_COUNTDOWN_MS;
    return isCountdown
      ? {state: 'idle', transition: 'countdown'}
      : {state: this.isPaused() ? 'paused' : 'idle'};
  }
}
