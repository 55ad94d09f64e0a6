import {set, subDays} from 'date-fns';
import {v5 as createNameBasedUuid} from 'uuid';
import type {WorkoutUpload} from '../../src/api/generated';
import {zWorkoutUpload} from '../../src/api/generated/zod.gen';
import {toLocalDate} from '../../src/domain/localDate';
import {createSampleWorkout} from '../sampleWorkouts';

export const DEMO_GOALS = {goalSteps: 8000, goalMinutes: 60};

const DAY_COUNT = 30;
const UUID_NAMESPACE = '0b8f6f0e-5c1d-4c57-9a44-2f6d1b7a9e31';

/** A day's workouts. Each occurs on about `share` of the days. */
const DAILY_PLAN = [
  {mode: 'manual', hours: 7, minutes: [30, 55], share: 0.95},
  {mode: 'burn', hours: 12, minutes: [8, 15], share: 0.3},
  {mode: 'manual', hours: 14, minutes: [25, 60], share: 0.75},
  {mode: 'pet', hours: 18, minutes: [8, 15], share: 0.2},
] as const;

type PlanEntry = (typeof DAILY_PLAN)[number];

/**
 * The month of workouts that ends at `now`. A workout depends only on `userId`
 * and its date, so a repeated upload stores nothing twice.
 */
export function createDemoWorkouts(userId: string, now: Date): WorkoutUpload[] {
  return Array.from({length: DAY_COUNT}, (_, index) =>
    subDays(now, DAY_COUNT - 1 - index),
  )
    .flatMap(day =>
      DAILY_PLAN.flatMap(entry => createWorkout(userId, day, entry) ?? []),
    )
    .filter(workout => new Date(workout.endedAt) <= now);
}

function createWorkout(
  userId: string,
  day: Date,
  {mode, hours, minutes: [minMinutes, maxMinutes], share}: PlanEntry,
): WorkoutUpload | undefined {
  const localDate = toLocalDate(day);
  const name = `${userId}/${localDate}/${hours}`;
  const id = createNameBasedUuid(name, UUID_NAMESPACE);
  if (readFraction(id, 0) > share) {
    return undefined;
  }
  const minutes = Math.floor(readFraction(id, 1) * 45);
  const start = set(day, {hours, minutes, seconds: 0, milliseconds: 0});
  const durationSec =
    60 *
    Math.round(minMinutes + readFraction(id, 2) * (maxMinutes - minMinutes));
  return zWorkoutUpload.parse(
    createSampleWorkout({
      id,
      mode,
      startedAt: start.toISOString(),
      durationSec,
      ...DEMO_GOALS,
    }),
  );
}

/** Byte `byteIndex` (0 to 3) of a UUID, as a number from 0 to 1. */
function readFraction(uuid: string, byteIndex: number): number {
  return parseInt(uuid.slice(byteIndex * 2, byteIndex * 2 + 2), 16) / 255;
}
