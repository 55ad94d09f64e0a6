import {Buffer} from 'buffer';
import {VIBRATION_TYPE_CODE} from '../../../src/devices/protocols/jsonGatt';
import {
  CAPABILITIES_UUID,
  COMMAND_UUID,
  SERVICE_UUID,
  STATUS_UUID,
} from '../../../src/devices/protocols/jsonGatt/codec';
import {capabilitySchema, type DeviceCommand} from '../../../src/domain/device';
import {VIBRATION_MODES} from '../../../src/domain/workout';
import type {Phase} from '../MachineState';
import {
  createCharacteristic,
  interpretTarget,
  type WireEncoder,
  type WireHost,
} from './Wire';

const STATES: Record<Phase, {state: string; transition?: string}> = {
  idle: {state: 'idle'},
  countdown: {state: 'idle', transition: 'countdown'},
  running: {state: 'running'},
  stopping: {state: 'running', transition: 'decelerating'},
  paused: {state: 'paused'},
};

function encodeJson(message: object): Uint8Array {
  return Uint8Array.from(Buffer.from(JSON.stringify(message)));
}

function encodeCapabilities({model, quirks}: WireHost): Uint8Array {
  const {type, minSpeedKmh, maxSpeedKmh, speedIncrementKmh} = model;
  const max = model.maxInclinePercent;
  return encodeJson({
    type,
    model: model.advertisedName,
    capabilities:
      type === 'pad'
        ? capabilitySchema.options
        : ['intensity', ...VIBRATION_MODES],
    minSpeedKmh,
    maxSpeedKmh,
    speedIncrementKmh,
    inclineRange: max ? {min: 0, max, increment: 1} : undefined,
    elapsedWrapSec: quirks.elapsedWrapSec,
  });
}

function sendStatus(host: WireHost): void {
  const state = host.getState();
  const hasSteps = host.quirks.stepCounter !== 'absent';
  const status = {
    ...STATES[state.phase],
    mode: state.mode,
    speedKmh: Math.round(state.speedKmh * 100) / 100,
    inclinePercent: host.model.maxInclinePercent && state.inclinePercent,
    elapsedSec: state.elapsedSec,
    steps: hasSteps ? state.steps : undefined,
    distanceM: state.distanceM,
  };
  host.notify(STATUS_UUID, encodeJson(status));
}

export const jsonGattEncoder: WireEncoder = {
  describeAdvertisement: ({type}) => ({
    serviceUuids: [SERVICE_UUID],
    serviceData: {
      [SERVICE_UUID]: Uint8Array.of(type === 'pad' ? 0 : VIBRATION_TYPE_CODE),
    },
  }),
  createWire: host => ({
    characteristics: [
      createCharacteristic(SERVICE_UUID, CAPABILITIES_UUID, 'read'),
      createCharacteristic(SERVICE_UUID, COMMAND_UUID, 'write'),
      createCharacteristic(SERVICE_UUID, STATUS_UUID, 'notify'),
    ],
    read: () => encodeCapabilities(host),
    handleWrite(_uuid, value) {
      const command: DeviceCommand = JSON.parse(Buffer.from(value).toString());
      host.execute(
        command.cmd === 'setSpeed'
          ? {...command, value: interpretTarget(host, command.value)}
          : command,
      );
      host.scheduleReply(() => sendStatus(host));
    },
    handleTick: () => sendStatus(host),
    handleRemote: () => sendStatus(host),
  }),
};
