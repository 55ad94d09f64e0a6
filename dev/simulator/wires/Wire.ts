import {encodeIntLE} from '../../../src/devices/bytes';
import type {SerialProfile} from '../../../src/devices/gatt';
import {KM_PER_MILE} from '../../../src/domain/units';
import type {
  BleAdvertisement,
  BleCharacteristic,
} from '../../../src/services/BleTransport';
import type {DeviceModel} from '../DeviceModel';
import type {MachineCommand} from '../Machine';
import type {MachineState} from '../MachineState';
import type {Quirks} from '../Quirks';

/** What a wire encoder can do with its device. */
export interface WireHost {
  readonly model: DeviceModel;
  readonly quirks: Quirks;
  /** The state with its counters as the console shows them. */
  getState(): MachineState;
  /** Returns false if the device refuses `command`. */
  execute(command: MachineCommand): boolean;
  notify(uuid: string, value: Uint8Array): void;
  /** Runs `callback` after the device's reply latency. */
  scheduleReply(callback: () => void): void;
}

/** One connection's translation between bytes and the machine. */
export interface Wire {
  characteristics: BleCharacteristic[];
  handleWrite(uuid: string, value: Uint8Array): void;
  read?(uuid: string): Uint8Array;
  /** Called once a second. */
  handleTick?(): void;
  /** Called after the remote was used. */
  handleRemote?(): void;
}

export interface WireEncoder {
  describeAdvertisement(
    model: DeviceModel,
  ): Pick<BleAdvertisement, 'serviceUuids' | 'serviceData'>;
  createWire(host: WireHost): Wire;
}

type Access = 'read' | 'write' | 'writeWithoutResponse' | 'notify';

export function createCharacteristic(
  serviceUuid: string,
  uuid: string,
  ...access: Access[]
): BleCharacteristic {
  return {
    serviceUuid,
    uuid,
    isReadable: access.includes('read'),
    isWritableWithResponse: access.includes('write'),
    isWritableWithoutResponse: access.includes('writeWithoutResponse'),
    isNotifiable: access.includes('notify'),
  };
}

export function createSerialCharacteristics({
  serviceUuid,
  notifyUuid,
  writeUuid,
}: SerialProfile): BleCharacteristic[] {
  return [
    createCharacteristic(serviceUuid, notifyUuid, 'notify'),
    createCharacteristic(serviceUuid, writeUuid, 'writeWithoutResponse'),
  ];
}

/** Returns the km/h at which the device runs for the wire value `target`. */
export function interpretTarget(host: WireHost, target: number): number {
  return host.quirks.takesMphTargets ? target * KM_PER_MILE : target;
}

/** Returns the low `size` bytes of `value`, most significant first. */
export function encodeIntBE(value: number, size: number): number[] {
  return encodeIntLE(value, size).reverse();
}

/** Applies a frame that carries both targets; an unchanged incline is not logged. */
export function executeCombinedTarget(
  host: WireHost,
  speedTenths: number,
  inclinePercent: number,
): void {
  host.execute({
    cmd: 'setSpeed',
    value: interpretTarget(host, speedTenths / 10),
  });
  if (inclinePercent !== host.getState().inclinePercent) {
    host.execute({cmd: 'setIncline', value: inclinePercent});
  }
}
