import {Buffer} from 'buffer';
import {
  calculateByteSum,
  encodeIntLE,
  readIntLE,
  readUintLE,
} from '../../bytes';

export const OPCODE = {
  requestControl: 0x00,
  setSpeed: 0x02,
  setIncline: 0x03,
  start: 0x07,
  halt: 0x08,
  response: 0x80,
} as const;

export const RESULT = {
  success: 0x01,
  failed: 0x04,
  controlNotPermitted: 0x05,
} as const;

export const REQUEST_CONTROL_FRAME = Uint8Array.of(OPCODE.requestControl);
export const START_FRAME = Uint8Array.of(OPCODE.start);
export const STOP_FRAME = Uint8Array.of(OPCODE.halt, 0x01);
export const PAUSE_FRAME = Uint8Array.of(OPCODE.halt, 0x02);
export const COMMAND_PREFIX_FRAME = Uint8Array.from([
  0x01, 0x00, 0x0d, 0x00, 0x06, 0x0b, 0x0f, 0x0d,
]);

const HANDSHAKE_NONCE = 1;
export const HANDSHAKE_HEADER = Uint8Array.of(0x71, 0x00, 0x05);

export type MachineEvent = 'countdown' | 'started' | 'paused' | 'stopped';

export interface Range {
  min: number;
  max: number;
  increment: number;
}

/** `hundredths` is in 0.01 of the device's target unit. */
export function encodeSpeed(hundredths: number): Uint8Array {
  return Uint8Array.of(OPCODE.setSpeed, ...encodeIntLE(hundredths, 2));
}

export function encodeIncline(inclinePercent: number): Uint8Array {
  const tenths = Math.round(inclinePercent * 10);
  return Uint8Array.of(OPCODE.setIncline, ...encodeIntLE(tenths, 2));
}

/** The KingSmith token is the last four characters of `name` plus a nonce. */
export function encodeHandshake(name: string): Uint8Array {
  const suffix = Uint8Array.from(Buffer.from(name.slice(-4), 'latin1'));
  const token = encodeIntLE(readUintLE(suffix, 0, 4) + HANDSHAKE_NONCE, 4);
  const body = [...HANDSHAKE_HEADER, HANDSHAKE_NONCE, ...token];
  return Uint8Array.of(...body, calculateByteSum(body));
}

export function decodeTargetFeatures(
  bytes: Uint8Array,
): {hasSpeedTarget: boolean; hasInclineTarget: boolean} | undefined {
  const targetBits = readUintLE(bytes, 4, 1);
  return bytes.length < 8
    ? undefined
    : {
        hasSpeedTarget: Boolean(targetBits & 0x01),
        hasInclineTarget: Boolean(targetBits & 0x02),
      };
}

/** Returns undefined for an empty range. `scale` is 100 for speed, 10 for incline. */
export function decodeRange(
  bytes: Uint8Array,
  scale: number,
): Range | undefined {
  const min = readIntLE(bytes, 0, 2) / scale;
  const max = readIntLE(bytes, 2, 2) / scale;
  const increment = readUintLE(bytes, 4, 2) / scale;
  return bytes.length >= 6 && max > min ? {min, max, increment} : undefined;
}

export function decodeControlResponse(
  bytes: Uint8Array,
): {opcode: number; result: number} | undefined {
  const [marker, opcode, result] = bytes;
  return marker === OPCODE.response &&
    opcode !== undefined &&
    result !== undefined
    ? {opcode, result}
    : undefined;
}

export function decodeMachineStatus(
  bytes: Uint8Array,
): MachineEvent | 'controlLost' | undefined {
  switch (bytes[0]) {
    case 0x01: // Reset
    case 0xff:
      return 'controlLost';
    case 0x02:
      return bytes[1] === 0x02 ? 'paused' : 'stopped';
    case 0x03: // Safety key
      return 'stopped';
    case 0x04:
      return 'started';
    default:
      return undefined;
  }
}

export function decodeTrainingStatus(
  bytes: Uint8Array,
): MachineEvent | undefined {
  switch (bytes[1]) {
    case 0x0e:
      return 'countdown';
    case 0x0f:
      return 'stopped';
    case 0x10: // Urevo: decelerating to a pause
    case 0x11:
      return 'paused';
    default:
      return undefined;
  }
}
