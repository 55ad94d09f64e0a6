import {Mutex} from 'async-mutex';
import {SimulatedClock} from '../standIns/SimulatedClock';
import {flushPromises} from './flushPromises';

const OFFSET_KEY = 'preview/clockOffsetMs';
const TICK_MS = 40;

function readOffsetMs(): number {
  return Number(
    localStorage.getItem(OFFSET_KEY) ??
      new URLSearchParams(location.search).get('offsetMs'),
  );
}

/** Follows real time and can skip ahead. The offset survives a reload. */
export class PreviewClock extends SimulatedClock {
  private readonly mutex = new Mutex();

  constructor() {
    super(Date.now() + readOffsetMs(), flushPromises);
    setInterval(() => {
      if (!this.mutex.isLocked()) {
        void this.skip(0);
      }
    }, TICK_MS);
  }

  /** Runs the app and the simulator through `durationMs` as fast as possible. */
  skip(durationMs: number): Promise<void> {
    return this.mutex.runExclusive(() => {
      const offsetMs = readOffsetMs() + durationMs;
      if (durationMs > 0) {
        localStorage.setItem(OFFSET_KEY, String(offsetMs));
      }
      return this.advance(Math.max(0, Date.now() + offsetMs - this.now()));
    });
  }
}
