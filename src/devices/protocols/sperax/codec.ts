import type {DeviceStatus} from '../../../domain/device';
import {readUintBE} from '../../bytes';
import {expandUuid, type SerialProfile} from '../../gatt';
import {COMMAND_OFFSET, createFrameDecoder, encodeFrame} from './framing';

export const PROFILE: SerialProfile = {
  serviceUuid: expandUuid('fff0'),
  notifyUuid: expandUuid('fff1'),
  writeUuid: expandUuid('fff2'),
};

export const COMMAND = {
  deviceInfo: 0x01,
  unit: 0x13,
  belt: 0x15,
  vibration: 0x16,
  status: 0x19,
} as const;

/** The speed, in 0.1 km/h, of the run frame that the maker's app starts with. */
export const START_SPEED_TENTHS = 2;

export const DEVICE_INFO_FRAME = encodeFrame(COMMAND.deviceInfo);
export const STATUS_FRAME = encodeFrame(COMMAND.status);
export const METRIC_UNIT_FRAME = encodeFrame(COMMAND.unit, 0x01, 0x00);
export const START_FRAME = encodeRun(START_SPEED_TENTHS, 0);
export const PAUSE_FRAME = encodeFrame(COMMAND.belt, 0x02, 0x00, 0x00);
export const STOP_FRAME = encodeFrame(COMMAND.belt, 0x00, 0x00, 0x00);
export const VIBRATION_OFF_FRAME = encodeFrame(COMMAND.vibration, 0x00, 0x00);

const REPLY_SIZE = 24;

const INFO_OFFSET = {minSpeed: 12, maxSpeed: 13, minLevel: 18, maxLevel: 19};
const STATUS_OFFSET = {
  state: 6,
  unit: 8,
  elapsed: 9,
  distance: 11,
  calories: 13,
  steps: 15,
  speed: 17,
  incline: 18,
};

type State = Pick<DeviceStatus, 'state' | 'transition' | 'isVibrating'>;

const COUNTDOWN: State = {state: 'idle', transition: 'countdown'};
const STATES: Partial<Record<number, State>> = {
  0x00: {state: 'idle'},
  0x01: {state: 'paused'},
  0x02: {state: 'idle'},
  0x0f: {state: 'running', transition: 'decelerating'},
  0x10: {state: 'running'},
  0x11: COUNTDOWN,
  0x12: COUNTDOWN,
  0x13: COUNTDOWN,
  0x50: {state: 'running', isVibrating: true},
};

export interface DeviceInfo {
  type: 'deviceInfo';
  minSpeedKmh: number;
  maxSpeedKmh: number;
  minLevel: number;
  maxLevel: number;
}

export interface StatusMessage {
  type: 'status';
  status: DeviceStatus;
  isStateKnown: boolean;
  isMetric: boolean;
}

export type Message = DeviceInfo | StatusMessage;

/** This frame also starts a stationary belt. */
export function encodeRun(speedTenths: number, incline: number): Uint8Array {
  return encodeFrame(COMMAND.belt, 0x01, speedTenths, incline);
}

export function encodeVibration(level: number): Uint8Array {
  return encodeFrame(COMMAND.vibration, 0x01, level);
}

function decodeDeviceInfo(frame: Uint8Array): DeviceInfo {
  return {
    type: 'deviceInfo',
    minSpeedKmh: readUintBE(frame, INFO_OFFSET.minSpeed, 1) / 10,
    maxSpeedKmh: readUintBE(frame, INFO_OFFSET.maxSpeed, 1) / 10,
    minLevel: readUintBE(frame, INFO_OFFSET.minLevel, 1),
    maxLevel: readUintBE(frame, INFO_OFFSET.maxLevel, 1),
  };
}

function decodeStatus(frame: Uint8Array): StatusMessage {
  const state = STATES[readUintBE(frame, STATUS_OFFSET.state, 1)];
  const speedKmh = readUintBE(frame, STATUS_OFFSET.speed, 1) / 10;
  // An unknown state with a speed may be a stop, so it takes no target.
  const inferredState: State =
    speedKmh > 0
      ? {state: 'running', transition: 'decelerating'}
      : {state: 'idle'};
  return {
    type: 'status',
    isStateKnown: state !== undefined,
    isMetric: frame[STATUS_OFFSET.unit] === 0,
    status: {
      ...(state ?? inferredState),
      speedKmh,
      inclinePercent: readUintBE(frame, STATUS_OFFSET.incline, 1),
      elapsedSec: readUintBE(frame, STATUS_OFFSET.elapsed, 2),
      distanceM: readUintBE(frame, STATUS_OFFSET.distance, 2) * 10,
      calories: readUintBE(frame, STATUS_OFFSET.calories, 2),
      steps: readUintBE(frame, STATUS_OFFSET.steps, 2),
    },
  };
}

/** Returns a stream decoder. It skips acknowledgements, which confirm nothing. */
export function createMessageDecoder(): (chunk: Uint8Array) => Message[] {
  const decodeFrames = createFrameDecoder();
  return chunk =>
    decodeFrames(chunk)
      .filter(frame => frame.length >= REPLY_SIZE)
      .flatMap((frame): Message[] => {
        switch (frame[COMMAND_OFFSET]) {
          case COMMAND.status:
            return [decodeStatus(frame)];
          case COMMAND.deviceInfo:
            return [decodeDeviceInfo(frame)];
          default:
            return [];
        }
      });
}
