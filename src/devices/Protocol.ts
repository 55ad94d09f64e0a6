import type {
  DeviceDescription,
  DeviceStatus,
  DeviceType,
  TargetUnit,
} from '../domain/device';
import type {WorkoutMode} from '../domain/workout';
import type {
  BleAdvertisement,
  BleCharacteristic,
} from '../services/BleTransport';
import type {DeviceChannel} from './DeviceChannel';
import type {ConnectionTarget} from './DeviceConnector';

/** One write of a start sequence. */
export interface StartStep {
  /** The step waits until this is true, and the start expires otherwise. */
  isReady?(): boolean;
  write(): Promise<unknown>;
  /** The time until the next write, if not the write interval. */
  gapMs?: number;
}

export interface StopContext {
  /** The number of earlier writes of this stop. */
  attemptIndex: number;
  /** True in a deceleration, or if the speed fell since the previous write. */
  isSlowing: boolean;
}

/**
 * A protocol's half of a link: it turns each command into writes, and reports
 * statuses to its channel. `GuardedLink` decides whether and when to call it.
 */
export interface DeviceDriver {
  description: DeviceDescription;
  elapsedWrapSec?: number;
  /** True unless a start is known to begin at the minimum speed. */
  startsAtStoredSpeed: boolean;
  /** A target waits for a new status once the last is older than this. */
  maxStatusAgeMs?: number;
  /** Returns the writes that start a stationary device. Only the last moves it. */
  planStart(mode: WorkoutMode, intensity?: number): StartStep[];
  writePause(context: StopContext): Promise<unknown>;
  writeStop(context: StopContext): Promise<unknown>;
  /** Called when a stop has ended the motion. Undefined: nothing is left to do. */
  writeStopCompletion?(): Promise<unknown> | undefined;
  /** Undefined: the device cannot take a target now. */
  writeSpeed(speedKmh: number): Promise<unknown> | undefined;
  writeIncline?(inclinePercent: number): Promise<unknown> | undefined;
  writeIntensity?(intensity: number): Promise<unknown>;
}

/** Decodes the next notification of a stream into the statuses that it completes. */
type StatusDecoder = (value: Uint8Array, unit: TargetUnit) => DeviceStatus[];

export interface Protocol {
  /** Stored with a saved device, so it never changes. */
  name: string;
  writeIntervalMs: number;
  /** The characteristic whose values `createStatusDecoder` takes. */
  statusUuid: string;
  /** Returns the device's type if the advertisement may be of this protocol. */
  matchAdvertisement(advertisement: BleAdvertisement): DeviceType | undefined;
  /** True for another kind of machine that resembles a supported device. */
  isOtherMachine?(advertisement: BleAdvertisement): boolean;
  matchServices(name: string, characteristics: BleCharacteristic[]): boolean;
  /** Performs the handshake and reads the description. It moves nothing. */
  openDriver(
    channel: DeviceChannel,
    target: ConnectionTarget,
  ): Promise<DeviceDriver>;
  /** For `npm run replay`. */
  createStatusDecoder(): StatusDecoder;
}
