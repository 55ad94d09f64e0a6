import {
  findProgramPosition,
  type Program,
  type Segment,
} from '../../domain/program';
import {toCentiKmh} from '../../domain/speed';
import type {Haptics} from '../../services/Haptics';
import type {SpeedController} from './SpeedController';

const CUE_LEAD_SEC = 3;

/** Sets each segment's speed once, so that a manual change holds until the next. */
export class ProgramRunner {
  private appliedIndex = -1;
  private cuedIndex = -1;

  constructor(
    private readonly speed: SpeedController,
    private readonly haptics: Haptics,
  ) {}

  /** Call on Start and Resume: the current segment's speed is set again. */
  reset(): void {
    this.appliedIndex = -1;
    this.cuedIndex = -1;
  }

  /** Call only while the belt runs and is not slowing. It never sends a start. */
  advance(program: Program, elapsedSec: number): void {
    const position = findProgramPosition(program, elapsedSec);
    if (!position || this.speed.target === null) {
      return;
    }
    const {segmentIndex, segment, nextSegment, remainingSec} = position;
    if (segmentIndex !== this.appliedIndex) {
      this.appliedIndex = segmentIndex;
      this.cueRise(segmentIndex, segment);
      this.speed.choose(toCentiKmh(segment.speedKmh));
    }
    if (nextSegment && remainingSec <= CUE_LEAD_SEC) {
      this.cueRise(segmentIndex + 1, nextSegment);
    }
  }

  private cueRise(segmentIndex: number, segment: Segment): void {
    const isRise = this.speed.isIncrease(toCentiKmh(segment.speedKmh));
    if (isRise && segmentIndex !== this.cuedIndex) {
      this.cuedIndex = segmentIndex;
      this.haptics.cue();
    }
  }
}
