import {z} from 'zod';
import {MAX_METRES_PER_SEC, MAX_SPEED_KMH, MAX_STEPS_PER_SEC} from './counters';
import {PROFILE_LIMITS} from './profile';
import {INTENSITY_RANGE} from './session';
import {
  calculateMinutePoints,
  isOverlapping,
  isVibrationMode,
  MAX_SPEED_SAMPLE_COUNT,
  MAX_WORKOUT_SEC,
  MIN_WORKOUT_SEC,
  workoutSchema,
  type Workout,
} from './workout';

/** Absorbs the floating-point error of a distance at the maximum speed. */
const DISTANCE_TOLERANCE_M = 1e-6;

const {goalSteps, goalMinutes} = PROFILE_LIMITS;
const speedSchema = z.number().min(0).max(MAX_SPEED_KMH);

const fieldsSchema = workoutSchema.omit({
  userId: true,
  pointsAwarded: true,
  goalPoints: true,
  streakPoints: true,
  syncState: true,
});

/**
 * A workout without its owner, its points and its sync state. An overlap notice
 * stays, because it keeps the workout out of the daily totals.
 */
export type BackupWorkout = z.infer<typeof fieldsSchema>;

/**
 * The limits that every recorded or downloaded workout meets. Dates have none,
 * because a phone's clock can be wrong.
 */
export const backupWorkoutSchema = fieldsSchema
  .extend({
    deviceId: z.string().max(100),
    deviceName: z.string().max(255),
    durationSec: z.int().min(MIN_WORKOUT_SEC).max(MAX_WORKOUT_SEC),
    calories: z.number().min(0).max(50_000),
    avgSpeedKmh: speedSchema.optional(),
    intensity: z
      .int()
      .min(INTENSITY_RANGE.min)
      .max(INTENSITY_RANGE.max)
      .optional(),
    speedSamplesKmh: z.array(speedSchema).max(MAX_SPEED_SAMPLE_COUNT),
    goalSteps: z.int().min(goalSteps.min).max(goalSteps.max),
    goalMinutes: z.int().min(goalMinutes.min).max(goalMinutes.max),
    syncNotice: z
      .object({kind: z.literal('overlap'), message: z.string().max(255)})
      .optional(),
  })
  .refine(({mode, type}) => isVibrationMode(mode) === (type === 'vibration'), {
    path: ['mode'],
  })
  .refine(
    ({startedAt, endedAt}) => Date.parse(endedAt) >= Date.parse(startedAt),
    {path: ['endedAt']},
  )
  .refine(({steps, durationSec}) => steps <= durationSec * MAX_STEPS_PER_SEC, {
    path: ['steps'],
  })
  .refine(
    ({distanceM, durationSec}) =>
      distanceM <= durationSec * MAX_METRES_PER_SEC + DISTANCE_TOLERANCE_M,
    {path: ['distanceM']},
  );

export function toBackupWorkout(workout: Workout): BackupWorkout {
  const syncNotice = isOverlapping(workout) ? workout.syncNotice : undefined;
  return fieldsSchema.parse({...workout, syncNotice});
}

/** A pending upload of `userId`. Its points are calculated, never read from the file. */
export function fromBackupWorkout(
  workout: BackupWorkout,
  userId: string,
): Workout {
  const pointsAwarded = workout.syncNotice
    ? 0
    : calculateMinutePoints(workout.durationSec);
  return {...workout, userId, pointsAwarded, syncState: 'local'};
}
