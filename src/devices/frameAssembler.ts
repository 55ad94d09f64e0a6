/** Returns the size of the valid frame that `bytes` begins with, if any. */
export type MeasureFrame = (bytes: Uint8Array) => number | undefined;

/**
 * Returns a function that takes the next chunk of a byte stream and returns the
 * frames that it completes. Bytes outside a valid frame are skipped, and fewer
 * than `maxFrameSize` bytes are retained between chunks.
 */
export function createFrameAssembler(
  maxFrameSize: number,
  measureFrame: MeasureFrame,
): (chunk: Uint8Array) => Uint8Array[] {
  let retained = new Uint8Array();
  return chunk => {
    const bytes = new Uint8Array(retained.length + chunk.length);
    bytes.set(retained);
    bytes.set(chunk, retained.length);
    const frames = [];
    let consumedSize = 0;
    for (let offset = 0; offset < bytes.length;) {
      const size = measureFrame(bytes.subarray(offset, offset + maxFrameSize));
      if (size) {
        frames.push(bytes.slice(offset, offset + size));
        consumedSize = offset + size;
      }
      offset += size ?? 1;
    }
    retained = bytes.slice(
      Math.max(consumedSize, bytes.length - maxFrameSize + 1),
    );
    return frames;
  };
}
