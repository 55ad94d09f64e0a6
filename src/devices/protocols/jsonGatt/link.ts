import type {DeviceCommand} from '../../../domain/device';
import {isVibrationMode, type WorkoutMode} from '../../../domain/workout';
import type {DeviceChannel} from '../../DeviceChannel';
import type {ConnectionTarget} from '../../DeviceConnector';
import type {DeviceDriver, StartStep} from '../../Protocol';
import {applyUnitCorrection, convertToWireSpeed} from '../../wireSpeed';
import {
  CAPABILITIES_UUID,
  COMMAND_UUID,
  decodeCapabilities,
  decodeStatus,
  encodeCommand,
  SERVICE_UUID,
  STATUS_UUID,
  type CapabilitiesMessage,
  type StatusMessage,
} from './codec';

export async function openJsonGattDriver(
  channel: DeviceChannel,
  target: ConnectionTarget,
): Promise<DeviceDriver> {
  const capabilities = decodeCapabilities(
    await channel.read(
      channel.getCharacteristic(SERVICE_UUID, CAPABILITIES_UUID),
    ),
  );
  if (!capabilities) {
    throw new Error(`characteristic ${CAPABILITIES_UUID} has an invalid value`);
  }
  return new JsonGattDriver(channel, capabilities, target);
}

class JsonGattDriver implements DeviceDriver {
  readonly description: DeviceDriver['description'];
  readonly elapsedWrapSec?: number;
  readonly startsAtStoredSpeed = false;
  /** `mode` is optional in a status; without it the last written one counts. */
  private reportedMode?: WorkoutMode;
  private writtenMode?: WorkoutMode;

  constructor(
    private readonly channel: DeviceChannel,
    {elapsedWrapSec, ...capabilities}: CapabilitiesMessage,
    target: ConnectionTarget,
  ) {
    this.description = applyUnitCorrection(
      {...capabilities, protocol: 'jsonGatt', targetUnit: 'kmh'},
      target,
    );
    this.elapsedWrapSec = elapsedWrapSec;
    channel.subscribe(
      channel.getCharacteristic(SERVICE_UUID, STATUS_UUID),
      value => this.handleStatus(decodeStatus(value)),
    );
  }

  planStart(mode: WorkoutMode, intensity?: number): StartStep[] {
    const steps: StartStep[] = [];
    if (this.reportedMode !== mode) {
      steps.push({write: () => this.writeMode(mode)});
    }
    if (intensity !== undefined) {
      steps.push({write: () => this.writeIntensity(intensity)});
    }
    // After a lost setMode, a start could move the belt instead of vibrating.
    const isReady = (): boolean => this.getMode() === mode;
    return [...steps, {isReady, write: () => this.write({cmd: 'start'})}];
  }

  writePause(): Promise<void> {
    return this.write({cmd: 'pause'});
  }

  writeStop(): Promise<void> {
    return this.write({cmd: 'stop'});
  }

  writeStopCompletion(): Promise<void> | undefined {
    return this.getMode() === 'auto' ? this.writeMode('manual') : undefined;
  }

  writeSpeed(speedKmh: number): Promise<void> {
    const {targetUnit} = this.description;
    const value = convertToWireSpeed(speedKmh, targetUnit, 100) / 100;
    return this.write({cmd: 'setSpeed', value});
  }

  writeIncline(value: number): Promise<void> {
    return this.write({cmd: 'setIncline', value});
  }

  writeIntensity(value: number): Promise<void> {
    return this.write({cmd: 'setIntensity', value});
  }

  private getMode(): WorkoutMode | undefined {
    return this.reportedMode ?? this.writtenMode;
  }

  private async writeMode(value: WorkoutMode): Promise<void> {
    await this.write({cmd: 'setMode', value});
    this.writtenMode = value;
  }

  private write(command: DeviceCommand): Promise<void> {
    return this.channel.write(
      this.channel.getCharacteristic(SERVICE_UUID, COMMAND_UUID),
      encodeCommand(command),
    );
  }

  private handleStatus(message?: StatusMessage): void {
    if (!message) {
      return;
    }
    const {mode, ...status} = message;
    this.reportedMode = mode;
    const isVibrating =
      status.state === 'running' &&
      status.speedKmh === 0 &&
      (this.description.type === 'vibration' ||
        isVibrationMode(this.getMode() ?? 'manual'));
    this.channel.reportStatus({...status, isVibrating});
  }
}
