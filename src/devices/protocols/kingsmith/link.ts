import type {DeviceDescription, DeviceStatus} from '../../../domain/device';
import type {WorkoutMode} from '../../../domain/workout';
import type {DeviceChannel, WriteFrame} from '../../DeviceChannel';
import type {ConnectionTarget} from '../../DeviceConnector';
import type {DeviceDriver, StartStep, StopContext} from '../../Protocol';
import {applyUnitCorrection, convertToWireSpeed} from '../../wireSpeed';
import * as codec from './codec';

const POLL_INTERVAL_MS = 750;
/** A start that follows a mode change sooner is ignored. */
const MODE_CHANGE_GAP_MS = 1200;
const SETTINGS_ATTEMPT_COUNT = 2;
const MIN_SPEED_KMH = 0.5;
const DEFAULT_MAX_SPEED_KMH = 6;

export async function openKingsmithDriver(
  channel: DeviceChannel,
  target: ConnectionTarget,
): Promise<DeviceDriver> {
  const driver = new KingsmithDriver(channel, target);
  await driver.performHandshake();
  return driver;
}

/** Some models clear time and distance one frame before steps and speed. */
function isHalfCleared(status: DeviceStatus): boolean {
  return (
    status.transition === 'decelerating' &&
    status.elapsedSec === 0 &&
    status.steps !== 0
  );
}

class KingsmithDriver implements DeviceDriver {
  private readonly write: WriteFrame;
  private settings?: codec.Settings;
  private mode?: codec.Mode;

  constructor(
    private readonly channel: DeviceChannel,
    private readonly target: ConnectionTarget,
  ) {
    const decodeMessages = codec.createMessageDecoder();
    this.write = channel.openSerialPort(codec.PROFILE, chunk =>
      decodeMessages(chunk).forEach(message => this.handleMessage(message)),
    );
  }

  get startsAtStoredSpeed(): boolean {
    const {settings} = this;
    return (
      !settings || settings.isImperial || settings.startSpeedKmh > MIN_SPEED_KMH
    );
  }

  get description(): DeviceDescription {
    const common = {
      protocol: 'kingsmith',
      type: 'pad',
      model: 'KingSmith WalkingPad',
      targetUnit: 'kmh',
    } as const;
    // What a pad set to miles does with a speed varies, so none is offered.
    if (this.settings?.isImperial) {
      const range = {minSpeedKmh: 0, maxSpeedKmh: 0, speedIncrementKmh: 0};
      return {...common, ...range, capabilities: ['auto']};
    }
    const description: DeviceDescription = {
      ...common,
      capabilities: this.startsAtStoredSpeed
        ? ['speed', 'auto']
        : ['speed', 'auto', 'pet'],
      minSpeedKmh: MIN_SPEED_KMH,
      maxSpeedKmh: this.settings?.maxSpeedKmh || DEFAULT_MAX_SPEED_KMH,
      speedIncrementKmh: 0.1,
    };
    return applyUnitCorrection(description, this.target);
  }

  async performHandshake(): Promise<void> {
    const {channel} = this;
    const writePoll = (): Promise<void> => this.write(codec.STATUS_FRAME);
    if (!(await channel.query(writePoll, () => channel.status))) {
      throw new Error('the KingSmith status query has no reply');
    }
    await channel.query(
      () => this.write(codec.SETTINGS_FRAME),
      () => this.settings,
      SETTINGS_ATTEMPT_COUNT,
    );
    channel.startPolling({intervalMs: POLL_INTERVAL_MS, write: writePoll});
  }

  planStart(workoutMode: WorkoutMode): StartStep[] {
    const mode = workoutMode === 'auto' ? 'auto' : 'manual';
    const selectMode = {
      write: () => this.write(codec.encodeMode(mode)),
      gapMs: MODE_CHANGE_GAP_MS,
    };
    const start = {
      isReady: () => this.mode === mode,
      write: () => this.write(codec.START_FRAME),
    };
    return this.mode === mode ? [start] : [selectMode, start];
  }

  /** There is no pause command. */
  writePause(context: StopContext): Promise<void> {
    return this.writeStop(context);
  }

  /** Speed zero first. Standby if that has no effect, and to leave Auto. */
  writeStop({attemptIndex, isSlowing}: StopContext): Promise<void> {
    const needsStandby =
      this.mode === 'auto' || (attemptIndex > 0 && !isSlowing);
    return this.write(
      needsStandby ? codec.encodeMode('standby') : codec.encodeSpeed(0),
    );
  }

  writeStopCompletion(): Promise<void> | undefined {
    return this.mode === 'auto'
      ? this.write(codec.encodeMode('standby'))
      : undefined;
  }

  writeSpeed(speedKmh: number): Promise<void> {
    const {minSpeedKmh, targetUnit} = this.description;
    const speedTenths = convertToWireSpeed(
      Math.max(speedKmh, minSpeedKmh),
      targetUnit,
      10,
    );
    return this.write(codec.encodeSpeed(speedTenths));
  }

  private handleMessage(message: codec.Message): void {
    if (message.type === 'settings') {
      this.settings = message;
    } else if (!isHalfCleared(message.status)) {
      this.mode = message.mode;
      this.channel.reportStatus(message.status);
    }
  }
}
