import {z} from 'zod';
import {MAX_METRES_PER_SEC, MAX_SPEED_KMH, MAX_STEPS_PER_SEC} from './counters';
import {PROFILE_LIMITS} from './profile';
import {
  calculateMinutePoints,
  isVibrationMode,
  MAX_SPEED_SAMPLE_COUNT,
  MAX_WORKOUT_SEC,
  MIN_WORKOUT_SEC,
  workoutSchema,
} from './workout';

const HOUR_MS = 3_600_000;
const MIN_START_MS = Date.UTC(2000, 0, 1);
const MAX_FUTURE_MS = 24 * HOUR_MS;
const UTC_OFFSET_MS = {min: -12 * HOUR_MS, max: 14 * HOUR_MS};
/** Absorbs the floating-point error of a distance at the maximum speed. */
const DISTANCE_TOLERANCE_M = 1e-6;

const {goalSteps, goalMinutes} = PROFILE_LIMITS;
const speedSchema = z.number().min(0).max(MAX_SPEED_KMH);

const fieldsSchema = workoutSchema
  .omit({userId: true, syncState: true, syncNotice: true})
  .extend({
    id: z.uuid().toLowerCase(),
    deviceId: z.string().max(100),
    deviceName: z.string().max(255),
    durationSec: z.int().min(MIN_WORKOUT_SEC).max(MAX_WORKOUT_SEC),
    calories: z.number().min(0).max(50_000),
    avgSpeedKmh: speedSchema.optional(),
    intensity: z.int().min(1).max(10).optional(),
    speedSamplesKmh: z.array(speedSchema).max(MAX_SPEED_SAMPLE_COUNT),
    goalSteps: z.int().min(goalSteps.min).max(goalSteps.max),
    goalMinutes: z.int().min(goalMinutes.min).max(goalMinutes.max),
    pointsAwarded: z.int().min(0).max(calculateMinutePoints(MAX_WORKOUT_SEC)),
  });

/** A workout without its owner and its sync state. */
export type BackupWorkout = z.infer<typeof fieldsSchema>;

/** The limits that the server applies to an upload at the time `nowMs`. */
export function createBackupWorkoutSchema(
  nowMs: number,
): z.ZodType<BackupWorkout> {
  return fieldsSchema.superRefine((workout, context) => {
    const field = findImplausibleField(workout, nowMs);
    if (field) {
      context.addIssue({
        code: 'custom',
        path: [field],
        message: `${field} is outside the server's limits`,
      });
    }
  });
}

function findImplausibleField(
  workout: BackupWorkout,
  nowMs: number,
): keyof BackupWorkout | undefined {
  const {type, mode, durationSec, steps, distanceM} = workout;
  const startMs = Date.parse(workout.startedAt);
  const endMs = Date.parse(workout.endedAt);
  const dateStartMs = Date.parse(workout.localDate);
  const checks: [keyof BackupWorkout, boolean][] = [
    ['mode', isVibrationMode(mode) === (type === 'vibration')],
    ['startedAt', startMs >= MIN_START_MS],
    ['endedAt', endMs >= startMs && endMs <= nowMs + MAX_FUTURE_MS],
    [
      'localDate',
      startMs + UTC_OFFSET_MS.max >= dateStartMs &&
        startMs + UTC_OFFSET_MS.min < dateStartMs + 24 * HOUR_MS,
    ],
    ['steps', steps <= durationSec * MAX_STEPS_PER_SEC],
    [
      'distanceM',
      distanceM <= durationSec * MAX_METRES_PER_SEC + DISTANCE_TOLERANCE_M,
    ],
  ];
  return checks.find(([, isValid]) => !isValid)?.[0];
}
