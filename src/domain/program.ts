import {z} from 'zod';
import type {DeviceDescription} from './device';
import {getSpeedRange, snapSpeed, toCentiKmh, toKmh} from './speed';
import {MAX_WORKOUT_SEC} from './workout';

export const PROGRAM_LIMITS = {
  /** The user's own programs on one phone. */
  programCount: 30,
  nameLength: 40,
  segmentCount: 50,
  segmentSec: {min: 10, max: 2 * 60 * 60},
  speedKmh: {min: 0.5, max: 12},
} as const;

const {nameLength, segmentCount, segmentSec, speedKmh} = PROGRAM_LIMITS;

const segmentSchema = z.object({
  durationSec: z.int().min(segmentSec.min).max(segmentSec.max),
  /** Clamped to the device's range when the program runs. */
  speedKmh: z.number().min(speedKmh.min).max(speedKmh.max),
});

export type Segment = z.infer<typeof segmentSchema>;

export const programSchema = z.object({
  id: z.string(),
  name: z.string().trim().min(1).max(nameLength),
  segments: z
    .array(segmentSchema)
    .min(1)
    .max(segmentCount)
    .refine(
      segments => sumSegmentSec(segments) <= MAX_WORKOUT_SEC,
      'A program can last up to 12 hours.',
    ),
});

export type Program = z.infer<typeof programSchema>;

export interface ProgramPosition {
  segmentIndex: number;
  segment: Segment;
  /** Running time until the next segment, or until the program ends. */
  remainingSec: number;
  /** Absent in the last segment. */
  nextSegment?: Segment;
}

export function sumSegmentSec(segments: Segment[]): number {
  return segments.reduce((sum, segment) => sum + segment.durationSec, 0);
}

/** The segments at the speeds that `device` will run. */
export function fitSegments(
  segments: Segment[],
  device: DeviceDescription,
): Segment[] {
  const range = getSpeedRange(device, 'manual');
  return segments.map(segment => ({
    ...segment,
    speedKmh: toKmh(snapSpeed(toCentiKmh(segment.speedKmh), range)),
  }));
}

/** Returns null once `elapsedSec` reaches the end of the program. */
export function findProgramPosition(
  {segments}: Program,
  elapsedSec: number,
): ProgramPosition | null {
  let endSec = 0;
  for (const [segmentIndex, segment] of segments.entries()) {
    endSec += segment.durationSec;
    if (elapsedSec < endSec) {
      return {
        segmentIndex,
        segment,
        remainingSec: endSec - elapsedSec,
        nextSegment: segments[segmentIndex + 1],
      };
    }
  }
  return null;
}

function createSegment(minutes: number, segmentSpeedKmh: number): Segment {
  return {durationSec: minutes * 60, speedKmh: segmentSpeedKmh};
}

/** What the editor appends. */
export const NEW_SEGMENT = createSegment(5, 3);

/** A new program begins as a warm-up, a walk and a cool-down. */
export const STARTER_SEGMENTS = [
  createSegment(3, 2.5),
  createSegment(14, 4),
  createSegment(3, 2.5),
];

export const BUILT_IN_PROGRAMS: Program[] = [
  {
    id: 'easy-desk-hour',
    name: 'Easy desk hour',
    segments: [
      createSegment(5, 1.5),
      createSegment(20, 2.2),
      createSegment(10, 2.8),
      createSegment(20, 2.2),
      createSegment(5, 1.5),
    ],
  },
  {
    id: 'three-minute-intervals',
    name: '3-minute intervals',
    segments: [
      ...[1, 2, 3, 4, 5].flatMap(() => [
        createSegment(3, 3),
        createSegment(3, 5.2),
      ]),
      createSegment(3, 2.5),
    ],
  },
  {
    id: 'after-lunch',
    name: 'After lunch',
    segments: [
      createSegment(2, 2.5),
      createSegment(11, 3.8),
      createSegment(2, 2.5),
    ],
  },
  {
    id: 'pyramid',
    name: 'Pyramid',
    segments: [2.5, 3.5, 4.5, 5.5, 4.5, 3.5, 2.5].map(stepSpeedKmh =>
      createSegment(4, stepSpeedKmh),
    ),
  },
];
