import {
  ACTION,
  encodeFrame,
  GROUP,
  MODES,
  PROFILE,
  REPLY_HEADER,
} from '../../../src/devices/protocols/kingsmith/codec';
import {
  createSerialCharacteristics,
  encodeIntBE,
  interpretTarget,
  type WireEncoder,
  type WireHost,
} from './Wire';

const STATE_CODES = {idle: 0, paused: 0, running: 2, stopping: 4, countdown: 9};

function encodeStatus(host: WireHost): number[] {
  const state = host.getState();
  const activeMode = state.mode === 'auto' ? 'auto' : 'manual';
  return [
    GROUP.control,
    STATE_CODES[state.phase],
    Math.round(state.speedKmh * 10),
    MODES.indexOf(state.isStandby ? 'standby' : activeMode),
    ...encodeIntBE(state.elapsedSec, 3),
    ...encodeIntBE(Math.floor(state.distanceM / 10), 3),
    ...encodeIntBE(state.steps, 3),
    ...new Uint8Array(4),
  ];
}

function encodeSettings({model, quirks}: WireHost): number[] {
  return [
    GROUP.settings,
    ...new Uint8Array(5),
    Math.round(model.maxSpeedKmh * 10),
    Math.round((quirks.startSpeedKmh ?? model.minSpeedKmh) * 10),
    ...new Uint8Array(4),
    quirks.takesMphTargets ? 1 : 0,
    ...new Uint8Array(4),
  ];
}

function executeAction(host: WireHost, action: number, argument: number): void {
  if (action === ACTION.start) {
    host.execute({cmd: 'start'});
  } else if (action === ACTION.speed) {
    const value = interpretTarget(host, argument / 10);
    host.execute(value === 0 ? {cmd: 'stop'} : {cmd: 'setSpeed', value});
  } else if (action === ACTION.mode) {
    const value = MODES[argument] ?? 'standby';
    host.execute(value === 'standby' ? {cmd: value} : {cmd: 'setMode', value});
  }
}

export const kingsmithEncoder: WireEncoder = {
  describeAdvertisement: () => ({
    serviceUuids: [PROFILE.serviceUuid],
    serviceData: {},
  }),
  createWire: host => ({
    characteristics: createSerialCharacteristics(PROFILE),
    handleWrite(_uuid, [, group, action = 0, argument = 0]) {
      const encodeBody =
        group === GROUP.control ? encodeStatus : encodeSettings;
      if (group === GROUP.control) {
        executeAction(host, action, argument);
      }
      // A speed is the one write without a reply.
      if (action !== ACTION.speed) {
        host.scheduleReply(() =>
          host.notify(
            PROFILE.notifyUuid,
            encodeFrame(encodeBody(host), REPLY_HEADER),
          ),
        );
      }
    },
  }),
};
