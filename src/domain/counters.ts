import {z} from 'zod';
import type {DeviceStatus, DeviceType} from './device';

export const MAX_SPEED_KMH = 25;
export const MAX_STEPS_PER_SEC = 5;
export const MAX_METRES_PER_SEC = MAX_SPEED_KMH / 3.6;
export const MAX_CALORIES_PER_SEC = 1;

/** How far a device's counters may run ahead of the phone's clock. */
const COUNTER_TOLERANCE_SEC = 5;

export const totalsSchema = z.object({
  durationSec: z.number(),
  steps: z.number(),
  distanceM: z.number(),
  calories: z.number(),
});

export type Totals = z.infer<typeof totalsSchema>;

export const ZERO_TOTALS: Totals = {
  durationSec: 0,
  steps: 0,
  distanceM: 0,
  calories: 0,
};

/** A status with its arrival time and the last known value of each counter. */
export const readingSchema = z.object({
  timeMs: z.number(),
  motion: z.enum(['stationary', 'countdown', 'belt', 'vibration']),
  speedKmh: z.number(),
  isDecelerating: z.boolean(),
  counters: totalsSchema.partial(),
  elapsedWrapSec: z.number().optional(),
});

export type Reading = z.infer<typeof readingSchema>;
export type Motion = Reading['motion'];

export function getMotion(status: DeviceStatus, type: DeviceType): Motion {
  if (status.transition === 'countdown') {
    return 'countdown';
  }
  if (status.state !== 'running') {
    return 'stationary';
  }
  return status.isVibrating || type === 'vibration' ? 'vibration' : 'belt';
}

export function isMoving({motion}: Reading): boolean {
  return motion === 'belt' || motion === 'vibration';
}

export function isSlowing(previous: Reading | null, current: Reading): boolean {
  return previous !== null && current.speedKmh < previous.speedKmh;
}

/** Some frames omit counters; each keeps its last value until it reappears. */
export function mergeCounters(
  known: Partial<Totals>,
  status: DeviceStatus,
): Partial<Totals> {
  return {
    durationSec: status.elapsedSec ?? known.durationSec,
    steps: status.steps ?? known.steps,
    distanceM: status.distanceM ?? known.distanceM,
    calories: status.calories ?? known.calories,
  };
}

export function getGapSec(previous: Reading, current: Reading): number {
  return Math.max(0, current.timeMs - previous.timeMs) / 1000;
}

/** The reading as it was before the counters gained `deltas`. */
export function rewindReading(reading: Reading, deltas: Totals): Reading {
  const rewind = (name: keyof Totals): number =>
    Math.max(0, (reading.counters[name] ?? 0) - deltas[name]);
  return {
    ...reading,
    timeMs: reading.timeMs - deltas.durationSec * 1000,
    counters: {
      durationSec: rewind('durationSec'),
      steps: rewind('steps'),
      distanceM: rewind('distanceM'),
      calories: rewind('calories'),
    },
  };
}

/** True when the device began a new count between the two readings. */
export function hasCounterReset(previous: Reading, current: Reading): boolean {
  return (
    hasDecreased(previous, current, 'steps') ||
    hasDecreased(previous, current, 'distanceM') ||
    (hasDecreased(previous, current, 'durationSec') &&
      calculateWrappedSec(previous, current) === null)
  );
}

/**
 * What the counters gained between two readings. A counter that is absent, or
 * that gained more than is possible, contributes zero. `backlogSec` is earlier
 * time that no reading has accounted for: queued statuses arrive together.
 */
export function calculateDeltas(
  previous: Reading,
  current: Reading,
  backlogSec = 0,
): Totals {
  const availableSec =
    Math.max(getGapSec(previous, current), backlogSec) + COUNTER_TOLERANCE_SEC;
  const calculateDelta = (name: keyof Totals, maxPerSec: number): number => {
    const before = previous.counters[name] ?? 0;
    const after = current.counters[name] ?? 0;
    const sinceReset = isMoving(current) ? after : 0;
    const delta = after >= before ? after - before : sinceReset;
    return delta <= availableSec * maxPerSec ? delta : 0;
  };
  return {
    durationSec:
      calculateWrappedSec(previous, current) ??
      calculateDelta('durationSec', 1),
    steps: calculateDelta('steps', MAX_STEPS_PER_SEC),
    distanceM: calculateDelta('distanceM', MAX_METRES_PER_SEC),
    calories: calculateDelta('calories', MAX_CALORIES_PER_SEC),
  };
}

function hasDecreased(
  previous: Reading,
  current: Reading,
  name: keyof Totals,
): boolean {
  return (current.counters[name] ?? Infinity) < (previous.counters[name] ?? 0);
}

/** The time across a wrap of the elapsed counter, or null if it did not wrap. */
function calculateWrappedSec(
  previous: Reading,
  current: Reading,
): number | null {
  if (!hasDecreased(previous, current, 'durationSec') || !isMoving(previous)) {
    return null;
  }
  const before = previous.counters.durationSec ?? 0;
  const after = current.counters.durationSec ?? 0;
  // An undeclared wrap is that of a 99:59 display or of a 16-bit field.
  const wrapSec = current.elapsedWrapSec ?? (before < 6000 ? 6000 : 65536);
  const wrappedSec = wrapSec - before + after;
  const isPlausible =
    wrappedSec <= COUNTER_TOLERANCE_SEC ||
    Math.abs(wrappedSec - getGapSec(previous, current)) <=
      COUNTER_TOLERANCE_SEC;
  return wrappedSec > 0 && isPlausible ? wrappedSec : null;
}
