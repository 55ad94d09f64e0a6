import type {DeviceDescription} from '../../../domain/device';
import {
  isVibrationMode,
  VIBRATION_MODES,
  type VibrationMode,
  type WorkoutMode,
} from '../../../domain/workout';
import {CombinedTarget} from '../../CombinedTarget';
import type {DeviceChannel, WriteFrame} from '../../DeviceChannel';
import type {ConnectionTarget} from '../../DeviceConnector';
import {isStationary} from '../../MotionControl';
import type {DeviceDriver, StartStep} from '../../Protocol';
import {applyUnitCorrection, convertToWireSpeed} from '../../wireSpeed';
import * as codec from './codec';
import {getModel, type SperaxModel} from './models';

const POLL_INTERVAL_MS = 500;

/** The mapping of the four names to the four levels is inferred. */
function getVibrationLevel(mode: VibrationMode): number {
  return VIBRATION_MODES.indexOf(mode) + 1;
}

function describeDevice(
  {minSpeedKmh, maxSpeedKmh, minLevel, maxLevel}: codec.DeviceInfo,
  {model, inclineRange}: SperaxModel,
): DeviceDescription {
  const vibrationModes = VIBRATION_MODES.filter(mode => {
    const level = getVibrationLevel(mode);
    return level >= minLevel && level <= maxLevel;
  });
  return {
    protocol: 'sperax',
    type: 'pad',
    model,
    capabilities: [
      'speed',
      ...(inclineRange ? (['incline'] as const) : []),
      'pet',
      ...vibrationModes,
    ],
    minSpeedKmh,
    maxSpeedKmh,
    speedIncrementKmh: 0.1,
    inclineRange,
    targetUnit: 'kmh',
  };
}

export async function openSperaxDriver(
  channel: DeviceChannel,
  target: ConnectionTarget,
): Promise<DeviceDriver> {
  const decodeMessages = codec.createMessageDecoder();
  let info: codec.DeviceInfo | undefined;
  let driver: SperaxDriver | undefined;
  const write = channel.openSerialPort(codec.PROFILE, chunk => {
    for (const message of decodeMessages(chunk)) {
      if (message.type === 'deviceInfo') {
        info = message;
      } else {
        driver?.handleStatus(message);
      }
    }
  });
  const reply = await channel.query(
    () => write(codec.DEVICE_INFO_FRAME),
    () => info,
  );
  if (!reply) {
    throw new Error('the Sperax device information query has no reply');
  }
  const model = getModel(target.advertisedName);
  const description = applyUnitCorrection(describeDevice(reply, model), target);
  driver = new SperaxDriver(channel, write, description);
  return driver;
}

class SperaxDriver implements DeviceDriver {
  readonly startsAtStoredSpeed = false;
  /** Shorter than a deceleration: a target would restart a stopped belt. */
  readonly maxStatusAgeMs = 900;
  private readonly target: CombinedTarget;
  /** The meaning of a speed is known only while the unit code is zero. */
  private isMetric = false;
  private needsUnitFrame = false;
  private wasVibrationStarted = false;

  constructor(
    private readonly channel: DeviceChannel,
    private readonly write: WriteFrame,
    readonly description: DeviceDescription,
  ) {
    this.target = new CombinedTarget(channel);
    channel.startPolling({
      intervalMs: POLL_INTERVAL_MS,
      // The maker's app was captured writing 94 ms apart.
      fitsBetweenSlots: true,
      write: () => this.writePoll(),
    });
  }

  handleStatus({status, isStateKnown, isMetric}: codec.StatusMessage): void {
    // The one captured unknown state has zero counters, which look like a reset.
    if (!isStateKnown && this.channel.status?.state === 'running') {
      return;
    }
    this.isMetric = isMetric;
    this.needsUnitFrame = !isMetric;
    // During vibration the counters keep the values of the last walk.
    this.channel.reportStatus(
      status.isVibrating
        ? {state: status.state, isVibrating: true, speedKmh: 0}
        : status,
    );
  }

  planStart(mode: WorkoutMode): StartStep[] {
    this.wasVibrationStarted = isVibrationMode(mode);
    if (isVibrationMode(mode)) {
      const frame = codec.encodeVibration(getVibrationLevel(mode));
      return [{write: () => this.write(frame)}];
    }
    // The RM01 ignores the speed in a starting frame, so a pause is ended first.
    const isPaused = (): boolean => this.channel.status?.state === 'paused';
    const start = {
      isReady: () => this.isMetric && !isPaused(),
      write: () => this.write(codec.START_FRAME),
    };
    return isPaused()
      ? [{write: () => this.write(codec.STOP_FRAME)}, start]
      : [start];
  }

  writePause(): Promise<void> {
    return this.writeHalt(codec.PAUSE_FRAME);
  }

  writeStop(): Promise<void> {
    return this.writeHalt(codec.STOP_FRAME);
  }

  writeSpeed(speedKmh: number): Promise<void> | undefined {
    return this.writeTarget('speedKmh', speedKmh);
  }

  writeIncline(inclinePercent: number): Promise<void> | undefined {
    return this.writeTarget('inclinePercent', inclinePercent);
  }

  private writeTarget(
    ...change: Parameters<CombinedTarget['update']>
  ): Promise<void> | undefined {
    if (!this.isMetric) {
      return undefined;
    }
    const {targetUnit, minSpeedKmh, inclineRange} = this.description;
    const {speedKmh, inclinePercent} = this.target.update(...change);
    const speedTenths = convertToWireSpeed(
      Math.max(speedKmh, minSpeedKmh),
      targetUnit,
      10,
    );
    return this.write(
      codec.encodeRun(speedTenths, inclineRange ? inclinePercent : 0),
    );
  }

  /** The belt and the vibration motor each have their own halt frame. */
  private writeHalt(beltFrame: Uint8Array): Promise<void> {
    const {status} = this.channel;
    const isVibration = isStationary(status)
      ? this.wasVibrationStarted
      : status?.isVibrating;
    this.wasVibrationStarted = false;
    return this.write(isVibration ? codec.VIBRATION_OFF_FRAME : beltFrame);
  }

  private writePoll(): Promise<void> {
    const frame = this.needsUnitFrame
      ? codec.METRIC_UNIT_FRAME
      : codec.STATUS_FRAME;
    this.needsUnitFrame = false;
    return this.write(frame);
  }
}
