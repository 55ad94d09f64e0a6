import {Buffer} from 'buffer';
import type {DeviceDescription} from '../domain/device';
import type {Clock} from '../services/Clock';
import {shortenUuid} from './gatt';

export const MAX_FRAME_COUNT = 1000;
/** The first frames hold the device's ranges, so they are never evicted. */
const SETUP_FRAME_COUNT = 30;
/** The largest value that an attribute can hold. */
const MAX_FRAME_SIZE = 512;

export type FrameOperation = 'read' | 'notify' | 'write';

interface LoggedFrame {
  timeMs: number;
  operation: FrameOperation;
  uuid: string;
  value: Uint8Array;
}

/** A bounded record of one device's frames. It holds no name or address. */
export class FrameLog {
  description?: DeviceDescription;
  private readonly frames: LoggedFrame[] = [];

  constructor(private readonly clock: Clock) {}

  record(operation: FrameOperation, uuid: string, value: Uint8Array): void {
    if (this.frames.length === MAX_FRAME_COUNT) {
      this.frames.splice(SETUP_FRAME_COUNT, 1);
    }
    this.frames.push({
      timeMs: this.clock.now(),
      operation,
      uuid,
      value: value.slice(0, MAX_FRAME_SIZE),
    });
  }

  /** Returns a JSON array with one frame a line and relative times. */
  serialize(): string {
    const startMs = this.frames[0]?.timeMs ?? 0;
    const lines = this.frames.map(({timeMs, operation, uuid, value}) =>
      JSON.stringify({
        offsetMs: timeMs - startMs,
        hex: Buffer.from(value).toString('hex'),
        direction: operation === 'write' ? 'write' : 'notify',
        operation: operation === 'read' ? operation : undefined,
        characteristic: shortenUuid(uuid),
        device: this.description?.model,
        protocol: this.description?.protocol,
        targetUnit: this.description?.targetUnit,
      }),
    );
    return `[${lines.join(',\n')}]`;
  }
}
