import {addMinutes, addSeconds, parseISO, set} from 'date-fns';
import {v5 as uuidV5} from 'uuid';
import {
  shiftLocalDate,
  toLocalDate,
  type LocalDate,
} from '../src/domain/localDate';
import {
  calculateMinutePoints,
  isVibrationMode,
  type Workout,
  type WorkoutMode,
} from '../src/domain/workout';

const STRIDE_M = 0.7;
const SAMPLE_COUNT = 40;

/** Warm-up, steady, peak, steady and cool-down. The mean is 1. */
const SPEED_PROFILE = [0.75, 1, 1.05, 1.25, 1.25, 1.05, 0.95, 0.7];

/** The typical start and length of each workout of a day. */
const DAILY_SCHEDULE = [
  {hour: 7, minutes: 42},
  {hour: 12, minutes: 26},
  {hour: 15, minutes: 12},
  {hour: 18, minutes: 18},
];

/**
 * A workout whose figures agree with each other: by default a 45-minute walk at
 * 9:02 local time. The id derives from `startedAt` and `mode`.
 */
export function createSampleWorkout(overrides: Partial<Workout> = {}): Workout {
  const {
    mode = 'manual',
    durationSec = 2700,
    localDate = '2027-06-17',
  } = overrides;
  const start = overrides.startedAt
    ? new Date(overrides.startedAt)
    : set(parseISO(localDate), {hours: 9, minutes: 2});
  return {
    id: uuidV5(`${start.toISOString()}/${mode}`, uuidV5.URL),
    userId: 'sample-user',
    mode,
    startedAt: start.toISOString(),
    endedAt: addSeconds(start, durationSec).toISOString(),
    localDate: toLocalDate(start),
    durationSec,
    goalSteps: 6000,
    goalMinutes: 60,
    isPartial: false,
    pointsAwarded: calculateMinutePoints(durationSec),
    syncState: 'local',
    ...createFigures(mode, durationSec, overrides.avgSpeedKmh),
    ...overrides,
  };
}

interface HistoryOptions {
  workoutCount: number;
  lastDate: LocalDate;
  /** From 1 to 4. With 4, every date meets the default goal. */
  workoutsPerDay?: number;
}

/** Walks with some vibration and pet workouts, oldest first. Deterministic. */
export function createSampleHistory({
  workoutCount,
  lastDate,
  workoutsPerDay = 4,
}: HistoryOptions): Workout[] {
  const schedule = DAILY_SCHEDULE.slice(0, workoutsPerDay);
  const workouts: Workout[] = [];
  for (let dayIndex = 0; workouts.length < workoutCount; dayIndex++) {
    const day = parseISO(shiftLocalDate(lastDate, -dayIndex));
    const daily = schedule.map(({hour, minutes}, slotIndex) => {
      const variation = ((dayIndex * 37 + slotIndex * 11) % 23) / 22;
      const mode = pickMode(dayIndex, slotIndex);
      return createSampleWorkout({
        mode,
        startedAt: addMinutes(
          set(day, {hours: hour}),
          Math.round(variation * 40),
        ).toISOString(),
        durationSec: Math.round(minutes * 60 * (0.75 + variation * 0.6)),
      });
    });
    workouts.push(...daily.reverse());
  }
  return workouts.slice(0, workoutCount).reverse();
}

function pickMode(dayIndex: number, slotIndex: number): WorkoutMode {
  if (slotIndex !== 2) {
    return 'manual';
  }
  return dayIndex % 2 === 0 ? 'burn' : 'pet';
}

type Figures = Pick<
  Workout,
  | 'type'
  | 'deviceId'
  | 'deviceName'
  | 'steps'
  | 'distanceM'
  | 'calories'
  | 'avgSpeedKmh'
  | 'intensity'
  | 'speedSamplesKmh'
>;

function createFigures(
  mode: WorkoutMode,
  durationSec: number,
  avgSpeedKmh = mode === 'pet' ? 1.8 : 4.2,
): Figures {
  const hours = durationSec / 3600;
  if (isVibrationMode(mode)) {
    return {
      type: 'vibration',
      deviceId: 'sample-plate',
      deviceName: 'Studio Plate',
      steps: 0,
      distanceM: 0,
      calories: Math.round(175 * hours),
      intensity: 7,
      speedSamplesKmh: [],
    };
  }
  const distanceM = Math.round(avgSpeedKmh * hours * 1000);
  const isPet = mode === 'pet';
  return {
    type: 'pad',
    deviceId: 'sample-pad',
    deviceName: 'Office pad',
    steps: isPet ? 0 : Math.round(distanceM / STRIDE_M),
    distanceM,
    calories: isPet ? 0 : Math.round(73 * avgSpeedKmh * hours),
    avgSpeedKmh,
    speedSamplesKmh: SPEED_PROFILE.flatMap(factor =>
      Array<number>(SAMPLE_COUNT / SPEED_PROFILE.length).fill(
        Math.round(avgSpeedKmh * factor * 10) / 10,
      ),
    ),
  };
}
