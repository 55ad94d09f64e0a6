import {z} from 'zod';

export const MIN_WORKOUT_SEC = 60;
export const MAX_WORKOUT_SEC = 12 * 60 * 60;
export const MAX_SPEED_SAMPLE_COUNT = 60;

const PAD_MODES = ['manual', 'auto', 'pet'] as const;
export const VIBRATION_MODES = ['flow', 'tone', 'beat', 'burn'] as const;

export const workoutModeSchema = z.enum([...PAD_MODES, ...VIBRATION_MODES]);

export type PadMode = (typeof PAD_MODES)[number];
export type VibrationMode = (typeof VIBRATION_MODES)[number];
export type WorkoutMode = PadMode | VibrationMode;

export const workoutSchema = z.object({
  id: z.guid().toLowerCase(),
  userId: z.string(),
  deviceId: z.string(),
  /** Copied at save time, because the device can be removed or on another phone. */
  deviceName: z.string(),
  type: z.enum(['pad', 'vibration']),
  mode: workoutModeSchema,
  startedAt: z.iso.datetime({offset: true}),
  endedAt: z.iso.datetime({offset: true}),
  /** The local date at `startedAt`. It never changes with the time zone. */
  localDate: z.iso.date(),
  /** Running time, without pauses. */
  durationSec: z.int().nonnegative(),
  steps: z.int().nonnegative(),
  distanceM: z.number().nonnegative(),
  calories: z.number().nonnegative(),
  avgSpeedKmh: z.number().nonnegative().optional(),
  intensity: z.int().optional(),
  /** Evenly spaced over `durationSec`. */
  speedSamplesKmh: z.array(z.number()).max(MAX_SPEED_SAMPLE_COUNT),
  /** The goals in force at `startedAt`. */
  goalSteps: z.int(),
  goalMinutes: z.int(),
  /** True when a lost link or a terminated app ended the workout. */
  isPartial: z.boolean(),
  /** The per-minute points. */
  pointsAwarded: z.int().nonnegative(),
  /** The bonuses that the server paid for this workout. Absent until its upload. */
  goalPoints: z.int().nonnegative().optional(),
  streakPoints: z.int().nonnegative().optional(),
  syncState: z.enum(['local', 'synced', 'deleted']),
  /** The server's reason for awarding no points or for refusing the upload. */
  syncNotice: z
    .object({kind: z.enum(['overlap', 'rejected']), message: z.string()})
    .optional(),
});

export type Workout = z.infer<typeof workoutSchema>;

/** Locates a stored workout: workouts are stored by date. */
export type WorkoutKey = Pick<Workout, 'id' | 'localDate'>;

export function isVibrationMode(mode: string): mode is VibrationMode {
  return VIBRATION_MODES.some(vibrationMode => vibrationMode === mode);
}

/** One point per full minute. */
export function calculateMinutePoints(durationSec: number): number {
  return Math.floor(durationSec / 60);
}

/** True when the server found that the workout overlaps one that earned points. */
export function isOverlapping({syncNotice}: Workout): boolean {
  return syncNotice?.kind === 'overlap';
}

/** Adds `id` to an order-independent checksum of workout ids, or removes it again. */
export function toggleChecksumId(checksum: number, id: string): number {
  // eslint-disable-next-line no-bitwise -- The API defines the checksum as an unsigned XOR.
  return (checksum ^ parseInt(id.slice(0, 8), 16)) >>> 0;
}

/** Orders workouts from the earliest start to the latest. */
export function compareByStart(first: Workout, second: Workout): number {
  return Date.parse(first.startedAt) - Date.parse(second.startedAt);
}

/** Keeps the order of `workouts`, within a group and between groups. */
export function groupByDate(
  workouts: Workout[],
): {date: string; workouts: Workout[]}[] {
  return [...new Set(workouts.map(workout => workout.localDate))].map(date => ({
    date,
    workouts: workouts.filter(workout => workout.localDate === date),
  }));
}
