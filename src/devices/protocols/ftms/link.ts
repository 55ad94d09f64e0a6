import type {DeviceDescription} from '../../../domain/device';
import type {DeviceChannel} from '../../DeviceChannel';
import type {ConnectionTarget} from '../../DeviceConnector';
import {findCharacteristic} from '../../gatt';
import {isStationary} from '../../MotionControl';
import type {DeviceDriver, StartStep, StopContext} from '../../Protocol';
import {applyUnitCorrection, convertToWireSpeed} from '../../wireSpeed';
import {startMerachUnlock} from '../merach';
import {BeltTracker} from './BeltTracker';
import * as codec from './codec';
import {readDescription} from './description';
import {findModel, STANDARD_MODEL, type FtmsModel} from './models';
import {createTreadmillDataDecoder} from './treadmillData';
import * as uuids from './uuids';

/** KingSmith firmware drops subscriptions that follow each other faster. */
const SUBSCRIPTION_GAP_MS = 100;

export async function openFtmsDriver(
  channel: DeviceChannel,
  target: ConnectionTarget,
): Promise<DeviceDriver> {
  const model = findModel(target.advertisedName) ?? STANDARD_MODEL;
  const description = applyUnitCorrection(
    await readDescription(channel, model),
    target,
  );
  const driver = new FtmsDriver(channel, model, description);
  await driver.subscribeAll();
  if (model.needsKingsmithHandshake) {
    await performKingsmithHandshake(channel, target.advertisedName);
  }
  if (model.needsMerachUnlock) {
    await startMerachUnlock(channel);
  }
  await channel.runInSlot(() => driver.writeControlRequest());
  return driver;
}

/** Subscribes in a write slot of its own, if the characteristic notifies. */
async function subscribeInSlot(
  channel: DeviceChannel,
  serviceUuid: string,
  uuid: string,
  listener: (value: Uint8Array) => void,
): Promise<void> {
  const found = findCharacteristic(channel.characteristics, serviceUuid, uuid);
  if (found?.isNotifiable) {
    await channel.runInSlot(
      async () => channel.subscribe(found, listener),
      SUBSCRIPTION_GAP_MS,
    );
  }
}

async function performKingsmithHandshake(
  channel: DeviceChannel,
  name: string,
): Promise<void> {
  const characteristic = findCharacteristic(
    channel.characteristics,
    uuids.KINGSMITH_SERVICE_UUID,
    uuids.KINGSMITH_WRITE_UUID,
  );
  if (!characteristic) {
    return;
  }
  let reply: Uint8Array | undefined;
  await subscribeInSlot(
    channel,
    uuids.KINGSMITH_SERVICE_UUID,
    uuids.KINGSMITH_NOTIFY_UUID,
    value => (reply = value),
  );
  // The token derives from the device's name, so only the header is logged.
  const frame = codec.encodeHandshake(name);
  await channel.query(
    () => channel.write(characteristic, frame, codec.HANDSHAKE_HEADER),
    () => reply,
  );
}

class FtmsDriver implements DeviceDriver {
  readonly startsAtStoredSpeed: boolean;
  private readonly belt: BeltTracker;
  private isControlLost = false;
  private lastFrame?: Uint8Array;

  constructor(
    private readonly channel: DeviceChannel,
    private readonly model: FtmsModel,
    readonly description: DeviceDescription,
  ) {
    this.startsAtStoredSpeed =
      !model.startsAtMinimumSpeed && description.capabilities.includes('speed');
    this.belt = new BeltTracker(channel, model);
  }

  async subscribeAll(): Promise<void> {
    const decodeRecord = createTreadmillDataDecoder();
    const listeners: Record<string, (value: Uint8Array) => void> = {
      [uuids.TREADMILL_DATA_UUID]: value =>
        this.belt.handleRecord(decodeRecord(value)),
      [uuids.MACHINE_STATUS_UUID]: value =>
        this.handleEvent(codec.decodeMachineStatus(value)),
      [uuids.TRAINING_STATUS_UUID]: value =>
        this.handleEvent(codec.decodeTrainingStatus(value)),
      [uuids.CONTROL_POINT_UUID]: value => this.handleResponse(value),
    };
    for (const [uuid, listener] of Object.entries(listeners)) {
      await subscribeInSlot(this.channel, uuids.SERVICE_UUID, uuid, listener);
    }
  }

  /** Start would resume a paused belt at its previous speed, so stop comes first. */
  planStart(): StartStep[] {
    const start = {
      isReady: () => !this.belt.isPaused(),
      write: () => this.writeCommand(codec.START_FRAME),
    };
    return this.belt.mayResume()
      ? [{write: () => this.writeCommand(codec.STOP_FRAME)}, start]
      : [start];
  }

  writePause(): Promise<unknown> {
    return this.writeCommand(codec.PAUSE_FRAME);
  }

  /** While a stop has no effect, repeats alternate between stop and pause. */
  writeStop({attemptIndex, isSlowing}: StopContext): Promise<unknown> {
    const {status} = this.channel;
    const usesPause = this.model.stopsOnlyWhenPaused
      ? !isStationary(status)
      : attemptIndex % 2 === 1 && status?.state === 'running' && !isSlowing;
    return this.writeCommand(usesPause ? codec.PAUSE_FRAME : codec.STOP_FRAME);
  }

  writeStopCompletion(): Promise<unknown> | undefined {
    return this.belt.isPaused() || this.lastFrame === codec.PAUSE_FRAME
      ? this.writeCommand(codec.STOP_FRAME)
      : undefined;
  }

  writeSpeed(speedKmh: number): Promise<unknown> {
    const {targetUnit} = this.description;
    return this.writeCommand(
      codec.encodeSpeed(convertToWireSpeed(speedKmh, targetUnit, 100)),
    );
  }

  writeIncline(inclinePercent: number): Promise<unknown> {
    return this.writeCommand(codec.encodeIncline(inclinePercent));
  }

  /** The reply is not awaited: several pads omit it or report a false failure. */
  writeControlRequest(): Promise<unknown> {
    this.isControlLost = false;
    return this.writeCommand(codec.REQUEST_CONTROL_FRAME);
  }

  /** The writes are issued together, so that no later Stop can overtake one. */
  private writeCommand(frame: Uint8Array): Promise<unknown> {
    const {channel} = this;
    const writes = this.isControlLost ? [this.writeControlRequest()] : [];
    const prefixCharacteristic = channel.characteristics.find(
      ({uuid}) => uuid === uuids.COMMAND_PREFIX_UUID,
    );
    if (this.model.needsCommandPrefix && prefixCharacteristic) {
      writes.push(
        channel.write(prefixCharacteristic, codec.COMMAND_PREFIX_FRAME),
      );
    }
    const controlPoint = channel.getCharacteristic(
      uuids.SERVICE_UUID,
      uuids.CONTROL_POINT_UUID,
    );
    this.lastFrame = frame;
    return Promise.all([...writes, channel.write(controlPoint, frame)]);
  }

  private handleEvent(event?: codec.MachineEvent | 'controlLost'): void {
    if (event === 'controlLost') {
      this.isControlLost = true;
      this.channel.queue.enqueue({
        key: 'requestControl',
        write: () => this.writeControlRequest(),
      });
    } else if (event) {
      this.belt.handleEvent(event);
    }
  }

  private handleResponse(value: Uint8Array): void {
    const response = codec.decodeControlResponse(value);
    if (!response || response.opcode === codec.OPCODE.requestControl) {
      return;
    }
    if (response.result === codec.RESULT.controlNotPermitted) {
      this.handleEvent('controlLost');
    } else if (
      // Some pads report success for everything, so it counts only when paused.
      response.result === codec.RESULT.success &&
      response.opcode === codec.OPCODE.halt &&
      this.lastFrame === codec.STOP_FRAME &&
      this.channel.status?.state === 'paused'
    ) {
      this.handleEvent('stopped');
    }
  }
}
