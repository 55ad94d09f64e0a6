import {Buffer} from 'buffer';

/** Parses bytes written as `02 51 51 03`. */
export function parseHex(hex: string) {
  return Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
}
