import {z} from 'zod';
import {clamp} from './clamp';
import {formatSpeed} from './format';
import {parseDecimal} from './parseDecimal';
import type {Units} from './profile';
import {
  PROGRAM_LIMITS,
  sumSegmentSec,
  type Program,
  type Segment,
} from './program';
import {toCentiKmh, toKmh} from './speed';
import {convertToKm} from './units';
import {MAX_WORKOUT_SEC, MIN_WORKOUT_SEC} from './workout';

const {nameLength, segmentSec, speedKmh: speedLimits} = PROGRAM_LIMITS;

/** A segment as the user types it, with the speed in the user's units. */
export interface SegmentValues {
  minutes: string;
  seconds: string;
  speed: string;
  /** Kept while `speed` still shows it, so that rounding never alters it. */
  initialSpeedKmh: number;
}

export interface ProgramValues {
  id: string;
  name: string;
  segments: SegmentValues[];
}

export function toSegmentValues(
  {durationSec, speedKmh}: Segment,
  units: Units,
): SegmentValues {
  return {
    minutes: String(Math.floor(durationSec / 60)),
    seconds: String(durationSec % 60),
    speed: formatSpeed(speedKmh, units),
    initialSpeedKmh: speedKmh,
  };
}

export function toProgramValues(program: Program, units: Units): ProgramValues {
  const segments = program.segments.map(segment =>
    toSegmentValues(segment, units),
  );
  return {...program, segments};
}

/** An empty field counts as zero. */
const durationPartSchema = z
  .string()
  .transform(text => (text.trim() === '' ? 0 : parseDecimal(text)))
  .pipe(z.number('Enter a number.'));

function createSpeedSchema(units: Units): z.ZodType<number, string> {
  const min = formatSpeed(speedLimits.min, units);
  const max = formatSpeed(speedLimits.max, units);
  const error = `Use ${min} to ${max}.`;
  return z
    .string()
    .transform(parseDecimal)
    .pipe(z.number(error).min(Number(min), error).max(Number(max), error));
}

export function createSegmentFormSchema(
  units: Units,
): z.ZodType<Segment, SegmentValues> {
  return z
    .object({
      minutes: durationPartSchema,
      seconds: durationPartSchema,
      speed: createSpeedSchema(units),
      initialSpeedKmh: z.number(),
    })
    .transform(({minutes, seconds, speed, initialSpeedKmh}) => ({
      durationSec: Math.round(minutes * 60 + seconds),
      speedKmh:
        speed === Number(formatSpeed(initialSpeedKmh, units))
          ? initialSpeedKmh
          : clamp(toKmh(toCentiKmh(convertToKm(speed, units))), speedLimits),
    }))
    .refine(({durationSec}) => durationSec >= segmentSec.min, {
      path: ['seconds'],
      error: `At least ${segmentSec.min} seconds.`,
    })
    .refine(({durationSec}) => durationSec <= segmentSec.max, {
      path: ['minutes'],
      error: `At most ${segmentSec.max / 60} minutes.`,
    });
}

/** A total is checked once every segment is valid, and fails at `segments.root`. */
const TOTAL_CHECK = {
  path: ['root'],
  when: ({issues}: z.core.ParsePayload) => issues.length === 0,
};

export function createProgramFormSchema(
  units: Units,
): z.ZodType<Program, ProgramValues> {
  return z.object({
    id: z.string(),
    name: z
      .string()
      .trim()
      .min(1, 'Enter a name.')
      .max(nameLength, `Use at most ${nameLength} characters.`),
    segments: z
      .array(createSegmentFormSchema(units))
      .refine(segments => sumSegmentSec(segments) >= MIN_WORKOUT_SEC, {
        ...TOTAL_CHECK,
        error: 'Make it at least a minute long. Shorter walks aren’t saved.',
      })
      .refine(segments => sumSegmentSec(segments) <= MAX_WORKOUT_SEC, {
        ...TOTAL_CHECK,
        error: `A program can last up to ${MAX_WORKOUT_SEC / 3600} hours.`,
      }),
  });
}
