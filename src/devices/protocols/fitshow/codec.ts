import type {DeviceStatus, TargetUnit} from '../../../domain/device';
import {readIntLE, readUintLE} from '../../bytes';
import {expandUuid, type SerialProfile} from '../../gatt';
import {convertToKmh, isImperialRange} from '../../wireSpeed';

export const PROFILE: SerialProfile = {
  serviceUuid: expandUuid('fff0'),
  notifyUuid: expandUuid('fff1'),
  writeUuid: expandUuid('fff2'),
};

export const COMMAND = {info: 0x50, status: 0x51, control: 0x53} as const;
export const INFO = {speedRange: 0x02, inclineRange: 0x03} as const;
export const CONTROL = {start: 1, target: 2, stop: 3, pause: 0x0a} as const;
export const PAUSE_SUPPORT_FLAG = 0x02;

const HEADER = 0x02;
const TRAILER = 0x03;
const COUNTER_FRAME_SIZE = 17;
/** The largest frame without counters: a range with its optional byte. */
const MAX_SHORT_FRAME_SIZE = 8;

const STATUS_OFFSET = {
  speed: 3,
  incline: 4,
  elapsed: 5,
  distance: 7,
  steps: 11,
};

type State = Pick<DeviceStatus, 'state' | 'transition'>;

/** Calibration and unknown codes are absent: the belt may move in them. */
const SHORT_STATES: Partial<Record<number, State>> = {
  0x00: {state: 'idle'},
  0x02: {state: 'idle', transition: 'countdown'},
  0x05: {state: 'idle'}, // Fault
  0x06: {state: 'idle'}, // Safety key
};
const COUNTER_STATES: Partial<Record<number, State>> = {
  0x01: {state: 'idle'},
  0x03: {state: 'running'},
  0x04: {state: 'running', transition: 'decelerating'},
  0x0a: {state: 'paused'},
};

export interface SpeedRange {
  type: 'speedRange';
  /** In `unit`, like `max`. */
  min: number;
  max: number;
  /** A console that does not state km/h counts as mph: that errs on the slow side. */
  unit: TargetUnit;
}

export interface InclineRange {
  type: 'inclineRange';
  min: number;
  max: number;
  hasPause: boolean;
}

export type Message =
  SpeedRange | InclineRange | {type: 'status'; status: DeviceStatus};

function calculateXor(bytes: Iterable<number>): number {
  return [...bytes].reduce((checksum, byte) => checksum ^ byte, 0);
}

export function encodeFrame(...body: number[]): Uint8Array {
  return Uint8Array.of(HEADER, ...body, calculateXor(body), TRAILER);
}

export const SPEED_RANGE_FRAME = encodeFrame(COMMAND.info, INFO.speedRange);
export const INCLINE_RANGE_FRAME = encodeFrame(COMMAND.info, INFO.inclineRange);
export const STATUS_FRAME = encodeFrame(COMMAND.status);
export const STOP_FRAME = encodeFrame(COMMAND.control, CONTROL.stop);
export const PAUSE_FRAME = encodeFrame(COMMAND.control, CONTROL.pause);
export const START_FRAME = encodeFrame(
  COMMAND.control,
  CONTROL.start,
  ...new Uint8Array(8),
);

/** `speedTenths` is in 0.1 of the console's unit. */
export function encodeTarget(speedTenths: number, incline: number): Uint8Array {
  return encodeFrame(COMMAND.control, CONTROL.target, speedTenths, incline);
}

/** The energy field is left out: its scale differs between consoles. */
function decodeStatus(
  frame: Uint8Array,
  unit: TargetUnit,
): DeviceStatus | undefined {
  const code = readUintLE(frame, 2, 1);
  if (frame.length !== COUNTER_FRAME_SIZE) {
    const state = SHORT_STATES[code];
    return state && {...state, speedKmh: 0};
  }
  const state = COUNTER_STATES[code];
  const speed = readUintLE(frame, STATUS_OFFSET.speed, 1) / 10;
  return (
    state && {
      ...state,
      speedKmh: convertToKmh(speed, unit),
      inclinePercent: readIntLE(frame, STATUS_OFFSET.incline, 1),
      elapsedSec: readUintLE(frame, STATUS_OFFSET.elapsed, 2),
      // The distance unit of an imperial console is unknown.
      distanceM:
        unit === 'kmh'
          ? readUintLE(frame, STATUS_OFFSET.distance, 2)
          : undefined,
      steps: readUintLE(frame, STATUS_OFFSET.steps, 2),
    }
  );
}

function decodeInfo(frame: Uint8Array): Message | undefined {
  const [kind, max = 0, min = 0, extra] = frame.subarray(2, -2);
  if (kind === INFO.speedRange && max > min) {
    const isMetric = extra === 0 && !isImperialRange(max / 10);
    const unit = isMetric ? 'kmh' : 'mph';
    return {type: 'speedRange', min: min / 10, max: max / 10, unit};
  }
  return kind === INFO.inclineRange
    ? {
        type: 'inclineRange',
        min: readIntLE(Uint8Array.of(min), 0, 1),
        max,
        hasPause: Boolean((extra ?? 0) & PAUSE_SUPPORT_FLAG),
      }
    : undefined;
}

/** A notification holds exactly one frame; there is no length field to split by. */
export function decodeMessage(
  frame: Uint8Array,
  unit: TargetUnit,
): Message | undefined {
  const hasValidSize =
    frame.length === COUNTER_FRAME_SIZE ||
    (frame.length > STATUS_FRAME.length &&
      frame.length <= MAX_SHORT_FRAME_SIZE);
  if (
    !hasValidSize ||
    frame[0] !== HEADER ||
    frame[frame.length - 1] !== TRAILER ||
    calculateXor(frame.subarray(1, -1)) !== 0
  ) {
    return undefined;
  }
  if (frame[1] === COMMAND.status) {
    const status = decodeStatus(frame, unit);
    return status && {type: 'status', status};
  }
  return frame[1] === COMMAND.info ? decodeInfo(frame) : undefined;
}
