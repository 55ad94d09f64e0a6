import {encodeIntLE} from '../../../src/devices/bytes';
import {
  COMMAND,
  CONTROL,
  encodeFrame,
  INFO,
  PAUSE_SUPPORT_FLAG,
  PROFILE,
} from '../../../src/devices/protocols/fitshow/codec';
import {
  createSerialCharacteristics,
  executeCombinedTarget,
  interpretTarget,
  type WireEncoder,
  type WireHost,
} from './Wire';

const STATE_CODES = {
  idle: 0,
  countdown: 2,
  running: 3,
  stopping: 4,
  paused: 10,
};

/** An imperial console uses 0.1 mph for ranges and statuses too. */
function encodeSpeed(host: WireHost, speedKmh: number): number {
  return Math.round((speedKmh / interpretTarget(host, 1)) * 10);
}

function encodeStatus(host: WireHost): number[] {
  const state = host.getState();
  const code = STATE_CODES[state.phase];
  if (state.phase === 'idle') {
    return [code];
  }
  if (state.phase === 'countdown') {
    return [code, state.remainingCountdownSec];
  }
  // A paused console keeps reporting its last speed.
  const speedKmh =
    state.phase === 'paused' ? state.targetSpeedKmh : state.speedKmh;
  return [
    code,
    encodeSpeed(host, speedKmh),
    state.inclinePercent,
    ...encodeIntLE(state.elapsedSec, 2),
    ...encodeIntLE(state.distanceM, 2),
    ...encodeIntLE(state.calories * 10, 2),
    ...encodeIntLE(state.steps, 2),
    ...new Uint8Array(2),
  ];
}

function encodeInfo(host: WireHost, kind: number): number[] {
  const {minSpeedKmh, maxSpeedKmh, maxInclinePercent} = host.model;
  if (kind === INFO.speedRange) {
    const unit = host.quirks.takesMphTargets ? [] : [0];
    const range = [maxSpeedKmh, minSpeedKmh].map(speedKmh =>
      encodeSpeed(host, speedKmh),
    );
    return [kind, ...range, ...unit];
  }
  return maxInclinePercent
    ? [kind, maxInclinePercent, 0, PAUSE_SUPPORT_FLAG]
    : [kind];
}

function executeControl(host: WireHost, frame: Uint8Array): void {
  const [, , control, speedTenths = 0, incline = 0] = frame;
  if (control === CONTROL.target) {
    executeCombinedTarget(host, speedTenths, incline);
  } else if (control === CONTROL.start) {
    host.execute({cmd: 'start'});
  } else if (control === CONTROL.stop) {
    host.execute({cmd: 'stop'});
  } else if (control === CONTROL.pause && host.model.maxInclinePercent) {
    host.execute({cmd: 'pause'});
  }
}

function encodeReply(host: WireHost, request: Uint8Array): Uint8Array {
  const [, command = 0, subcommand = 0] = request;
  if (command === COMMAND.status) {
    return encodeFrame(command, ...encodeStatus(host));
  }
  return command === COMMAND.info
    ? encodeFrame(command, ...encodeInfo(host, subcommand))
    : encodeFrame(command, subcommand);
}

export const fitshowEncoder: WireEncoder = {
  describeAdvertisement: () => ({
    serviceUuids: [PROFILE.serviceUuid],
    serviceData: {},
  }),
  createWire: host => ({
    characteristics: createSerialCharacteristics(PROFILE),
    handleWrite(_uuid, frame) {
      if (frame[1] === COMMAND.control) {
        executeControl(host, frame);
      }
      host.scheduleReply(() =>
        host.notify(PROFILE.notifyUuid, encodeReply(host, frame)),
      );
    },
  }),
};
