import {
  COMMAND,
  PROFILE,
  START_SPEED_TENTHS,
} from '../../../src/devices/protocols/sperax/codec';
import {
  COMMAND_OFFSET,
  createFrameDecoder,
  encodeFrame,
} from '../../../src/devices/protocols/sperax/framing';
import {VIBRATION_MODES} from '../../../src/domain/workout';
import type {MachineState} from '../MachineState';
import {
  createSerialCharacteristics,
  encodeIntBE,
  executeCombinedTarget,
  type Wire,
  type WireEncoder,
  type WireHost,
} from './Wire';

const ACKNOWLEDGEMENT = 0xd0;
const VIBRATING_CODE = 0x50;
const STATE_CODES = {
  idle: 0x00,
  paused: 0x01,
  stopping: 0x0f,
  running: 0x10,
  countdown: 0x13,
};

function isStationary({phase}: MachineState): boolean {
  return phase === 'idle' || phase === 'paused';
}

class SperaxWire implements Wire {
  readonly characteristics = createSerialCharacteristics(PROFILE);
  private readonly decodeFrames = createFrameDecoder();
  /** As in the captures, a connection begins with unit code 1. */
  private unitCode = 1;

  constructor(private readonly host: WireHost) {}

  handleWrite(_uuid: string, value: Uint8Array): void {
    for (const frame of this.decodeFrames(value)) {
      const [command = 0, action = 0, first = 0, second = 0] =
        frame.subarray(COMMAND_OFFSET);
      if (command === COMMAND.unit) {
        this.unitCode = first;
      } else if (command === COMMAND.belt) {
        this.controlBelt(action, first, second);
      } else if (command === COMMAND.vibration) {
        this.controlVibration(first);
      }
      this.host.scheduleReply(() =>
        this.host.notify(PROFILE.notifyUuid, this.encodeReply(command, action)),
      );
    }
  }

  private controlBelt(
    action: number,
    speedTenths: number,
    incline: number,
  ): void {
    const {host} = this;
    const state = host.getState();
    if (state.isVibrating) {
      return;
    }
    if (action !== 0x01) {
      host.execute({cmd: action === 0x02 ? 'pause' : 'stop'});
      return;
    }
    if (state.mode !== 'manual') {
      host.execute({cmd: 'setMode', value: 'manual'});
    }
    if (isStationary(state) && speedTenths === START_SPEED_TENTHS) {
      host.execute({cmd: 'start'});
    } else {
      executeCombinedTarget(host, speedTenths, incline);
    }
  }

  /** Level 0 is off. Any other level stops a moving belt. */
  private controlVibration(level: number): void {
    const {host} = this;
    const state = host.getState();
    const mode = VIBRATION_MODES[level - 1];
    if (mode && isStationary(state)) {
      host.execute({cmd: 'setMode', value: mode});
      host.execute({cmd: 'start'});
    } else if (Boolean(mode) !== state.isVibrating) {
      host.execute({cmd: 'stop'});
    }
  }

  private encodeReply(command: number, action: number): Uint8Array {
    if (command === COMMAND.status) {
      return this.encodeStatus();
    }
    if (command !== COMMAND.deviceInfo) {
      return encodeFrame(ACKNOWLEDGEMENT, command, action, 0);
    }
    const {minSpeedKmh, maxSpeedKmh} = this.host.model;
    const speedRange = [minSpeedKmh, maxSpeedKmh].map(speedKmh =>
      Math.round(speedKmh * 10),
    );
    return encodeFrame(
      command,
      ...new Uint8Array(8),
      ...speedRange,
      ...[0, 0, 0, 10, 1, VIBRATION_MODES.length, 0],
    );
  }

  private encodeStatus(): Uint8Array {
    const state = this.host.getState();
    const code = state.isVibrating ? VIBRATING_CODE : STATE_CODES[state.phase];
    return encodeFrame(
      COMMAND.status,
      ...[0, 0, code, 0, this.unitCode],
      ...encodeIntBE(state.elapsedSec, 2),
      ...encodeIntBE(Math.floor(state.distanceM / 10), 2),
      ...encodeIntBE(state.calories, 2),
      ...encodeIntBE(state.steps, 2),
      ...[Math.round(state.speedKmh * 10), state.inclinePercent, 0, 0],
    );
  }
}

export const speraxEncoder: WireEncoder = {
  describeAdvertisement: () => ({serviceUuids: [], serviceData: {}}),
  createWire: host => new SperaxWire(host),
};
