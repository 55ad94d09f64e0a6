/** Reads an unsigned little-endian integer of `size` bytes. */
export function readUintLE(
  bytes: Uint8Array,
  offset: number,
  size: number,
): number {
  return bytes
    .subarray(offset, offset + size)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

/** Reads an unsigned big-endian integer of `size` bytes. */
export function readUintBE(
  bytes: Uint8Array,
  offset: number,
  size: number,
): number {
  return bytes
    .subarray(offset, offset + size)
    .reduce((value, byte) => value * 256 + byte, 0);
}

/** Reads a two's complement little-endian integer of 1 to 3 bytes. */
export function readIntLE(
  bytes: Uint8Array,
  offset: number,
  size: number,
): number {
  const shift = 32 - 8 * size;
  return (readUintLE(bytes, offset, size) << shift) >> shift;
}

/** Returns the low `size` bytes of `value`, least significant first. */
export function encodeIntLE(value: number, size: number): number[] {
  const bytes = [];
  for (let index = 0; index < size; index++) {
    bytes.push((value >> (8 * index)) & 0xff);
  }
  return bytes;
}

/** Returns the low byte of the sum of `bytes`. */
export function calculateByteSum(bytes: Iterable<number>): number {
  return [...bytes].reduce((sum, byte) => sum + byte, 0) & 0xff;
}
