import type {DeviceStatus} from '../../../domain/device';
import {calculateByteSum, readUintBE} from '../../bytes';
import {createFrameAssembler} from '../../frameAssembler';
import {expandUuid, type SerialProfile} from '../../gatt';

export const PROFILE: SerialProfile = {
  serviceUuid: expandUuid('fe00'),
  notifyUuid: expandUuid('fe01'),
  writeUuid: expandUuid('fe02'),
};

export const GROUP = {control: 0xa2, settings: 0xa6} as const;
export const ACTION = {status: 0, speed: 1, mode: 2, start: 4} as const;
/** The index is the wire value. */
export const MODES = ['auto', 'manual', 'standby'] as const;
export const REPLY_HEADER = 0xf8;

const WRITE_HEADER = 0xf7;
const TRAILER = 0xfd;
const MAX_FRAME_SIZE = 20;
const FRAME_SIZES: Partial<Record<number, number[]>> = {
  [GROUP.control]: [20],
  [GROUP.settings]: [16, 20],
};

const STATUS_OFFSET = {
  state: 2,
  speed: 3,
  mode: 4,
  elapsed: 5,
  distance: 8,
  steps: 11,
};
const SETTINGS_OFFSET = {maxSpeed: 7, startSpeed: 8, unit: 13};

/** Models differ in which of the two they use; neither means paused. */
const RUNNING_CODES = [1, 2];
const COUNTDOWN_CODES = [6, 7, 8, 9];

export type Mode = (typeof MODES)[number];

export interface Settings {
  type: 'settings';
  maxSpeedKmh: number;
  startSpeedKmh: number;
  isImperial: boolean;
}

interface StatusMessage {
  type: 'status';
  status: DeviceStatus;
  mode?: Mode;
}

export type Message = Settings | StatusMessage;

export function encodeFrame(body: number[], header = WRITE_HEADER): Uint8Array {
  return Uint8Array.of(header, ...body, calculateByteSum(body), TRAILER);
}

export const STATUS_FRAME = encodeFrame([GROUP.control, ACTION.status, 0]);
/** A toggle, like the remote's start/stop button. */
export const START_FRAME = encodeFrame([GROUP.control, ACTION.start, 1]);
export const SETTINGS_FRAME = encodeFrame([GROUP.settings, 0, 0, 0, 0, 0]);

/** Zero stops most models. */
export function encodeSpeed(speedTenths: number): Uint8Array {
  return encodeFrame([GROUP.control, ACTION.speed, speedTenths]);
}

export function encodeMode(mode: Mode): Uint8Array {
  return encodeFrame([GROUP.control, ACTION.mode, MODES.indexOf(mode)]);
}

/** There is no length field, and the trailer byte also occurs inside frames. */
function measureFrame(bytes: Uint8Array): number | undefined {
  const sizes = bytes[0] === REPLY_HEADER ? FRAME_SIZES[bytes[1] ?? 0] : [];
  return sizes?.find(
    size =>
      bytes[size - 1] === TRAILER &&
      bytes[size - 2] === calculateByteSum(bytes.subarray(1, size - 2)),
  );
}

/** The speed, not the code, decides whether the belt moves. */
function decodeState(
  code: number,
  speedKmh: number,
): Pick<DeviceStatus, 'state' | 'transition'> {
  const isRunningCode = RUNNING_CODES.includes(code);
  if (speedKmh > 0) {
    return isRunningCode
      ? {state: 'running'}
      : {state: 'running', transition: 'decelerating'};
  }
  return isRunningCode || COUNTDOWN_CODES.includes(code)
    ? {state: 'idle', transition: 'countdown'}
    : {state: 'idle'};
}

function decodeStatus(frame: Uint8Array): StatusMessage {
  const speedKmh = readUintBE(frame, STATUS_OFFSET.speed, 1) / 10;
  return {
    type: 'status',
    mode: MODES[readUintBE(frame, STATUS_OFFSET.mode, 1)],
    status: {
      ...decodeState(readUintBE(frame, STATUS_OFFSET.state, 1), speedKmh),
      speedKmh,
      elapsedSec: readUintBE(frame, STATUS_OFFSET.elapsed, 3),
      distanceM: readUintBE(frame, STATUS_OFFSET.distance, 3) * 10,
      steps: readUintBE(frame, STATUS_OFFSET.steps, 3),
    },
  };
}

function decodeSettings(frame: Uint8Array): Settings {
  return {
    type: 'settings',
    maxSpeedKmh: readUintBE(frame, SETTINGS_OFFSET.maxSpeed, 1) / 10,
    startSpeedKmh: readUintBE(frame, SETTINGS_OFFSET.startSpeed, 1) / 10,
    isImperial: frame[SETTINGS_OFFSET.unit] === 1,
  };
}

/** Returns a stream decoder. It skips frames of unknown groups. */
export function createMessageDecoder(): (chunk: Uint8Array) => Message[] {
  const assembleFrames = createFrameAssembler(MAX_FRAME_SIZE, measureFrame);
  return chunk =>
    assembleFrames(chunk).map(frame =>
      frame[1] === GROUP.control ? decodeStatus(frame) : decodeSettings(frame),
    );
}
