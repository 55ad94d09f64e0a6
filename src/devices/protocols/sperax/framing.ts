import {encodeIntLE, readUintLE} from '../../bytes';
import {createFrameAssembler} from '../../frameAssembler';

const HEADER = 0xf5;
const TRAILER = 0xfa;
const ESCAPE = 0xf0;
const CRC_POLYNOMIAL = 0xa327;
/** Header, length, reserved zero, command, two CRC bytes and trailer. */
const ENVELOPE_SIZE = 7;
/** Twice the largest known frame, in case every byte is escaped. */
const MAX_FRAME_SIZE = 64;

export const COMMAND_OFFSET = 3;

function calculateCrc(bytes: Iterable<number>): number {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) {
      crc = crc & 1 ? (crc >> 1) ^ CRC_POLYNOMIAL : crc >> 1;
    }
  }
  return crc;
}

/** The CRC covers the length before escaping; the wire has the length after. */
export function encodeFrame(command: number, ...data: number[]): Uint8Array {
  const body = [0x00, command, ...data];
  const crc = calculateCrc([HEADER, data.length + ENVELOPE_SIZE, ...body]);
  const escaped = [...body, ...encodeIntLE(crc, 2)].flatMap(byte =>
    byte >= ESCAPE ? [ESCAPE, byte & 0x0f] : [byte],
  );
  return Uint8Array.of(HEADER, escaped.length + 3, ...escaped, TRAILER);
}

function unescapeFrame(frame: Uint8Array): Uint8Array {
  const body: number[] = [];
  let isEscaped = false;
  for (const byte of frame.subarray(2, -1)) {
    if (isEscaped || byte !== ESCAPE) {
      body.push(isEscaped ? ESCAPE | byte : byte);
    }
    isEscaped = !isEscaped && byte === ESCAPE;
  }
  return Uint8Array.of(HEADER, body.length + 3, ...body, TRAILER);
}

function measureFrame(bytes: Uint8Array): number | undefined {
  const size = bytes[1] ?? 0;
  if (
    bytes[0] !== HEADER ||
    size < ENVELOPE_SIZE ||
    bytes[size - 1] !== TRAILER
  ) {
    return undefined;
  }
  const frame = unescapeFrame(bytes.subarray(0, size));
  const crcOffset = frame.length - 3;
  const crc = readUintLE(frame, crcOffset, 2);
  return crc === calculateCrc(frame.subarray(0, crcOffset)) ? size : undefined;
}

/** Returns a stream decoder whose frames are unescaped and have a valid CRC. */
export function createFrameDecoder(): (chunk: Uint8Array) => Uint8Array[] {
  const assembleFrames = createFrameAssembler(MAX_FRAME_SIZE, measureFrame);
  return chunk => assembleFrames(chunk).map(unescapeFrame);
}
