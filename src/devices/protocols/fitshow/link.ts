import type {DeviceDescription, TargetUnit} from '../../../domain/device';
import {CombinedTarget} from '../../CombinedTarget';
import type {DeviceChannel, WriteFrame} from '../../DeviceChannel';
import type {ConnectionTarget} from '../../DeviceConnector';
import type {DeviceDriver, StartStep, StopContext} from '../../Protocol';
import {convertToKmh, convertToWireSpeed} from '../../wireSpeed';
import {startMerachUnlock} from '../merach';
import * as codec from './codec';
import {findModel, STANDARD_MODEL, type FitshowModel} from './models';

const POLL_INTERVAL_MS = 500;
const INCLINE_ATTEMPT_COUNT = 3;

export async function openFitshowDriver(
  channel: DeviceChannel,
  target: ConnectionTarget,
): Promise<DeviceDriver> {
  const model = findModel(target.advertisedName) ?? STANDARD_MODEL;
  const driver = new FitshowDriver(channel, model);
  await driver.performHandshake();
  return driver;
}

class FitshowDriver implements DeviceDriver {
  readonly startsAtStoredSpeed = true;
  private readonly write: WriteFrame;
  private readonly target: CombinedTarget;
  private speedRange?: codec.SpeedRange;
  private inclineRange?: codec.InclineRange;

  constructor(
    private readonly channel: DeviceChannel,
    private readonly model: FitshowModel,
  ) {
    this.target = new CombinedTarget(channel);
    this.write = channel.openSerialPort(codec.PROFILE, frame =>
      this.handleMessage(codec.decodeMessage(frame, this.getUnit())),
    );
  }

  get description(): DeviceDescription {
    const targetUnit = this.getUnit();
    const {min = 0, max = 0} = this.inclineRange ?? {};
    const hasIncline = max > min;
    return {
      protocol: 'fitshow',
      type: 'pad',
      model: this.model.model,
      capabilities: hasIncline ? ['speed', 'incline'] : ['speed'],
      minSpeedKmh: convertToKmh(this.getMinSpeed(), targetUnit),
      maxSpeedKmh: convertToKmh(this.speedRange?.max ?? 0, targetUnit),
      speedIncrementKmh: convertToKmh(0.1, targetUnit),
      inclineRange: hasIncline ? {min, max, increment: 1} : undefined,
      targetUnit,
    };
  }

  async performHandshake(): Promise<void> {
    const {channel, write} = this;
    if (this.model.needsMerachUnlock) {
      await startMerachUnlock(channel);
    }
    const speedRange = await channel.query(
      () => write(codec.SPEED_RANGE_FRAME),
      () => this.speedRange,
    );
    if (!speedRange) {
      throw new Error('the FitShow speed range query has no reply');
    }
    await channel.query(
      () => write(codec.INCLINE_RANGE_FRAME),
      () => this.inclineRange,
      INCLINE_ATTEMPT_COUNT,
    );
    channel.startPolling({
      intervalMs: POLL_INTERVAL_MS,
      fitsBetweenSlots: true,
      write: () => write(codec.STATUS_FRAME),
    });
  }

  /** The resume command returns to the previous speed, so it is never used. */
  planStart(): StartStep[] {
    const isPaused = (): boolean => this.channel.status?.state === 'paused';
    const start = {
      isReady: () => !isPaused(),
      write: () => this.write(codec.START_FRAME),
    };
    return isPaused() ? [{write: () => this.writeStop()}, start] : [start];
  }

  /** Stop replaces pause on a console that lacks or ignores it. */
  writePause({attemptIndex, isSlowing}: StopContext): Promise<void> {
    const hasPause = this.model.hasPause ?? this.inclineRange?.hasPause;
    return hasPause && (attemptIndex === 0 || isSlowing)
      ? this.write(codec.PAUSE_FRAME)
      : this.writeStop();
  }

  writeStop(): Promise<void> {
    return this.write(codec.STOP_FRAME);
  }

  writeSpeed(speedKmh: number): Promise<void> {
    return this.writeTarget('speedKmh', speedKmh);
  }

  writeIncline(inclinePercent: number): Promise<void> {
    return this.writeTarget('inclinePercent', inclinePercent);
  }

  private writeTarget(
    ...change: Parameters<CombinedTarget['update']>
  ): Promise<void> {
    const {speedKmh, inclinePercent} = this.target.update(...change);
    const speedTenths = Math.max(
      convertToWireSpeed(speedKmh, this.getUnit(), 10),
      Math.round(this.getMinSpeed() * 10),
    );
    return this.write(codec.encodeTarget(speedTenths, inclinePercent));
  }

  /**
   * The console uses one unit for ranges, statuses and targets. A wrong unit
   * therefore causes no overshoot, and a saved correction does not apply.
   */
  private getUnit(): TargetUnit {
    return this.speedRange?.unit ?? 'mph';
  }

  /** In the console's unit. A target of zero would stop the belt. */
  private getMinSpeed(): number {
    return this.speedRange?.min || 0.1;
  }

  private handleMessage(message?: codec.Message): void {
    if (message?.type === 'speedRange') {
      this.speedRange = message;
    } else if (message?.type === 'inclineRange') {
      this.inclineRange = message;
    } else if (message && this.speedRange) {
      const {status} = message;
      this.channel.reportStatus(this.model.correctCounters?.(status) ?? status);
    }
  }
}
