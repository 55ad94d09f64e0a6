import {encodeIntLE, readIntLE} from '../../../src/devices/bytes';
import {OPCODE, RESULT} from '../../../src/devices/protocols/ftms/codec';
import * as uuids from '../../../src/devices/protocols/ftms/uuids';
import {MERACH_UNLOCK_UUID} from '../../../src/devices/protocols/merach';
import type {BleCharacteristic} from '../../../src/services/BleTransport';
import type {MachineCommand} from '../Machine';
import {
  createCharacteristic,
  interpretTarget,
  type Wire,
  type WireEncoder,
  type WireHost,
} from './Wire';

const {SERVICE_UUID, KINGSMITH_SERVICE_UUID} = uuids;

const CHARACTERISTICS = [
  createCharacteristic(SERVICE_UUID, uuids.FEATURE_UUID, 'read'),
  createCharacteristic(SERVICE_UUID, uuids.SPEED_RANGE_UUID, 'read'),
  createCharacteristic(SERVICE_UUID, uuids.INCLINE_RANGE_UUID, 'read'),
  createCharacteristic(SERVICE_UUID, uuids.TREADMILL_DATA_UUID, 'notify'),
  createCharacteristic(SERVICE_UUID, uuids.MACHINE_STATUS_UUID, 'notify'),
  createCharacteristic(
    SERVICE_UUID,
    uuids.CONTROL_POINT_UUID,
    'write',
    'notify',
  ),
];

const UNLOCK_CHARACTERISTICS = {
  kingsmithHandshake: [
    createCharacteristic(
      KINGSMITH_SERVICE_UUID,
      uuids.KINGSMITH_NOTIFY_UUID,
      'notify',
    ),
    createCharacteristic(
      KINGSMITH_SERVICE_UUID,
      uuids.KINGSMITH_WRITE_UUID,
      'writeWithoutResponse',
    ),
  ],
  commandPrefix: [
    createCharacteristic(SERVICE_UUID, uuids.COMMAND_PREFIX_UUID, 'write'),
  ],
  merach: [
    createCharacteristic(MERACH_UNLOCK_UUID, MERACH_UNLOCK_UUID, 'write'),
  ],
};

const EVENT_FRAMES = {
  started: Uint8Array.of(0x04),
  idle: Uint8Array.of(0x02, 0x01),
  paused: Uint8Array.of(0x02, 0x02),
};

/** Speed, distance and elapsed time; then the optional incline and steps. */
const BASE_FLAGS = 0x0404;
const INCLINE_FLAG = 0x0008;
const STEPS_FLAG = 0x2000;

function encodeRange(values: number[], scale: number): Uint8Array {
  return Uint8Array.from(
    values.flatMap(value => encodeIntLE(Math.round(value * scale), 2)),
  );
}

class FtmsWire implements Wire {
  readonly characteristics: BleCharacteristic[];
  private isUnlocked = false;
  private hasControl = false;
  private lastEvent: keyof typeof EVENT_FRAMES;

  constructor(private readonly host: WireHost) {
    const {unlockMethod} = host.quirks;
    this.characteristics = unlockMethod
      ? [...CHARACTERISTICS, ...UNLOCK_CHARACTERISTICS[unlockMethod]]
      : CHARACTERISTICS;
    this.lastEvent = this.getEvent();
  }

  read(uuid: string): Uint8Array {
    const {minSpeedKmh, maxSpeedKmh, speedIncrementKmh, maxInclinePercent} =
      this.host.model;
    if (uuid === uuids.SPEED_RANGE_UUID) {
      return encodeRange([minSpeedKmh, maxSpeedKmh, speedIncrementKmh], 100);
    }
    if (uuid === uuids.INCLINE_RANGE_UUID) {
      return encodeRange(
        maxInclinePercent ? [0, maxInclinePercent, 1] : [0, 0, 0],
        10,
      );
    }
    // Like real flat pads, it claims the incline target in any case.
    return Uint8Array.of(0x4c, 0x10, 0, 0, 0x03, 0, 0, 0);
  }

  handleWrite(uuid: string, value: Uint8Array): void {
    const {host} = this;
    if (uuid !== uuids.CONTROL_POINT_UUID) {
      this.isUnlocked = true;
      const reply = Uint8Array.of(0x71, 0x80, 0x00, 0xf1);
      host.scheduleReply(() => host.notify(uuids.KINGSMITH_NOTIFY_UUID, reply));
      return;
    }
    if (host.quirks.unlockMethod && !this.isUnlocked) {
      return;
    }
    this.isUnlocked &&= host.quirks.unlockMethod !== 'commandPrefix';
    const result = this.executeProcedure(value);
    host.scheduleReply(() => {
      host.notify(uuid, Uint8Array.of(OPCODE.response, value[0] ?? 0, result));
      this.sendEvent();
    });
  }

  handleRemote(): void {
    this.sendEvent();
  }

  handleTick(): void {
    const {model, quirks} = this.host;
    const state = this.host.getState();
    this.sendEvent();
    if (quirks.sendsDataOnlyWhileMoving && state.speedKmh === 0) {
      return;
    }
    const hasSteps = quirks.stepCounter !== 'absent';
    const hasIncline = Boolean(model.maxInclinePercent);
    const isFalseZero =
      quirks.sendsIsolatedZeroSpeed &&
      state.phase === 'running' &&
      state.elapsedSec % 10 === 9;
    const flags =
      BASE_FLAGS |
      (hasIncline ? INCLINE_FLAG : 0) |
      (hasSteps ? STEPS_FLAG : 0);
    const frame = [
      ...encodeIntLE(flags, 2),
      ...encodeIntLE(isFalseZero ? 0 : Math.round(state.speedKmh * 100), 2),
      ...encodeIntLE(state.distanceM, 3),
      ...(hasIncline ? encodeRange([state.inclinePercent, 0], 10) : []),
      ...encodeIntLE(state.elapsedSec, 2),
      ...(hasSteps ? encodeIntLE(state.steps, 3) : []),
    ];
    this.host.notify(uuids.TREADMILL_DATA_UUID, Uint8Array.from(frame));
  }

  private executeProcedure(value: Uint8Array): number {
    if (value[0] === OPCODE.requestControl) {
      this.hasControl = true;
      return RESULT.success;
    }
    if (!this.hasControl) {
      return RESULT.controlNotPermitted;
    }
    return this.host.execute(this.decodeCommand(value))
      ? RESULT.success
      : RESULT.failed;
  }

  private decodeCommand(value: Uint8Array): MachineCommand {
    const argument = readIntLE(value, 1, 2);
    switch (value[0]) {
      case OPCODE.setSpeed:
        return {
          cmd: 'setSpeed',
          value: interpretTarget(this.host, argument / 100),
        };
      case OPCODE.setIncline:
        return {cmd: 'setIncline', value: argument / 10};
      case OPCODE.start:
        return {cmd: 'start'};
      case OPCODE.halt:
        return {cmd: value[1] === 0x02 ? 'pause' : 'stop'};
      default:
        throw new Error(`unknown FTMS opcode ${value[0]}`);
    }
  }

  private getEvent(): keyof typeof EVENT_FRAMES {
    const {phase, restPhase} = this.host.getState();
    return phase === 'countdown' || phase === 'running' ? 'started' : restPhase;
  }

  private sendEvent(): void {
    const event = this.getEvent();
    if (event !== this.lastEvent && !this.host.quirks.omitsEvents) {
      this.lastEvent = event;
      this.host.notify(uuids.MACHINE_STATUS_UUID, EVENT_FRAMES[event]);
    }
  }
}

export const ftmsEncoder: WireEncoder = {
  describeAdvertisement: () => ({
    serviceUuids: [SERVICE_UUID],
    serviceData: {[SERVICE_UUID]: Uint8Array.of(0x01, 0x01, 0x00)},
  }),
  createWire: host => new FtmsWire(host),
};
