import {z} from 'zod';
import {
  calculateDeltas,
  getGapSec,
  isMoving,
  MAX_CALORIES_PER_SEC,
  MAX_METRES_PER_SEC,
  MAX_SPEED_KMH,
  MAX_STEPS_PER_SEC,
  totalsSchema,
  ZERO_TOTALS,
  type Reading,
  type Totals,
} from './counters';
import type {Device} from './device';
import {estimateCalories, estimateDistanceM, estimateSteps} from './estimates';
import {toLocalDate} from './localDate';
import type {UserProfile} from './profile';
import type {SessionOptions} from './session';
import {
  addSpeedSample,
  calculateSampleSpeedsKmh,
  EMPTY_SPEED_SAMPLES,
  speedSamplesSchema,
} from './speedSamples';
import {
  calculateMinutePoints,
  isVibrationMode,
  MAX_WORKOUT_SEC,
  workoutSchema,
  type Workout,
} from './workout';

/** Over a longer interval, distance gives a better speed than one reading. */
const MAX_INSTANT_SPEED_SEC = 10;

/** A workout in progress. Its size does not grow with its duration. */
export const recordingSchema = workoutSchema
  .pick({
    id: true,
    userId: true,
    deviceId: true,
    deviceName: true,
    mode: true,
    intensity: true,
    localDate: true,
    goalSteps: true,
    goalMinutes: true,
  })
  .extend({
    weightKg: z.number(),
    strideCm: z.number(),
    /** The end of the previous workout, which this one must not overlap. */
    earliestStartMs: z.number(),
    startedAtMs: z.number(),
    endedAtMs: z.number(),
    /** Sums of counter deltas. */
    measured: totalsSchema,
    /** `measured`, or an estimate for as long as a counter has not advanced. */
    totals: totalsSchema,
    /** Time in motion that the elapsed counter has not reported yet. */
    backlogSec: z.number(),
    samples: speedSamplesSchema,
  });

export type Recording = z.infer<typeof recordingSchema>;

interface RecordingSource {
  id: string;
  profile: UserProfile;
  device: Device;
  options: SessionOptions;
  timeMs: number;
  earliestStartMs: number;
}

export function createRecording(source: RecordingSource): Recording {
  const {id, profile, device, options, earliestStartMs} = source;
  const startedAtMs = Math.max(source.timeMs, earliestStartMs);
  return {
    id,
    userId: profile.id,
    deviceId: device.id,
    deviceName: device.name,
    mode: options.mode,
    intensity: options.intensity,
    localDate: toLocalDate(startedAtMs),
    goalSteps: profile.goalSteps,
    goalMinutes: profile.goalMinutes,
    weightKg: profile.weightKg,
    strideCm: profile.strideCm,
    earliestStartMs,
    startedAtMs,
    endedAtMs: startedAtMs,
    measured: ZERO_TOTALS,
    totals: ZERO_TOTALS,
    backlogSec: 0,
    samples: EMPTY_SPEED_SAMPLES,
  };
}

/** Adds the interval between two readings, if the device moved at either end. */
export function addInterval(
  recording: Recording,
  previous: Reading,
  current: Reading,
): Recording {
  if (!isMoving(previous) && !isMoving(current)) {
    return recording;
  }
  const deltas = calculateDeltas(previous, current, recording.backlogSec);
  const isContinuous = isMoving(previous) && isMoving(current);
  const gapSec = isContinuous ? getGapSec(previous, current) : 0;
  // A belt's elapsed counter that is frozen above zero means that it is not in use.
  const isFrozen = current.motion === 'belt' && !!current.counters.durationSec;
  const next = {
    ...recording,
    measured: {...recording.measured},
    totals: {...recording.totals},
  };
  const add = (name: keyof Totals, estimate: number): number => {
    const before = next.totals[name];
    next.measured[name] += deltas[name];
    next.totals[name] =
      next.measured[name] > 0
        ? Math.max(before, next.measured[name])
        : before + estimate;
    return next.totals[name] - before;
  };

  const {mode, weightKg, strideCm} = recording;
  const addedSec = add('durationSec', isFrozen ? 0 : gapSec);
  const speedKmh =
    addedSec > MAX_INSTANT_SPEED_SEC && deltas.distanceM > 0
      ? (deltas.distanceM / addedSec) * 3.6
      : (isMoving(current) ? current : previous).speedKmh;
  if (!isVibrationMode(mode)) {
    const addedM = add('distanceM', estimateDistanceM(speedKmh, addedSec));
    next.samples = addSpeedSample(next.samples, speedKmh, addedSec);
    if (mode !== 'pet') {
      add('steps', estimateSteps(addedM, strideCm));
    }
  }
  if (mode !== 'pet') {
    add('calories', estimateCalories(mode, speedKmh, weightKg, addedSec));
  }
  next.backlogSec = isContinuous
    ? Math.max(0, recording.backlogSec + gapSec - addedSec)
    : 0;
  return extendTimeSpan(next, current.timeMs);
}

/** Scales the totals to `durationSec`, for a session that ended on its timer. */
export function fitDuration(
  recording: Recording,
  durationSec: number,
): Recording {
  const {totals, startedAtMs, endedAtMs} = recording;
  const factor = totals.durationSec > 0 ? durationSec / totals.durationSec : 0;
  const excessMs = (totals.durationSec - durationSec) * 1000;
  return {
    ...recording,
    endedAtMs: Math.max(startedAtMs, endedAtMs - excessMs),
    totals: {
      durationSec,
      steps: totals.steps * factor,
      distanceM: totals.distanceM * factor,
      calories: totals.calories * factor,
    },
  };
}

/** The totals as they are saved, within the limits that the server enforces. */
export function roundTotals({totals}: Recording): Totals {
  const durationSec = Math.min(MAX_WORKOUT_SEC, Math.round(totals.durationSec));
  const limit = (value: number, maxPerSec: number): number =>
    Math.min(value, Math.floor(durationSec * maxPerSec));
  return {
    durationSec,
    steps: limit(Math.round(totals.steps), MAX_STEPS_PER_SEC),
    distanceM: limit(roundToHundredths(totals.distanceM), MAX_METRES_PER_SEC),
    calories: limit(roundToHundredths(totals.calories), MAX_CALORIES_PER_SEC),
  };
}

export function createWorkout(
  recording: Recording,
  isPartial: boolean,
): Workout {
  const {mode, startedAtMs} = recording;
  const totals = roundTotals(recording);
  const {durationSec, distanceM} = totals;
  const isVibration = isVibrationMode(mode);
  const endedAtMs = Math.max(
    recording.endedAtMs,
    startedAtMs + durationSec * 1000,
  );
  return {
    id: recording.id,
    userId: recording.userId,
    deviceId: recording.deviceId,
    deviceName: recording.deviceName,
    type: isVibration ? 'vibration' : 'pad',
    mode,
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    localDate: recording.localDate,
    ...totals,
    avgSpeedKmh: isVibration
      ? undefined
      : roundToHundredths((distanceM / Math.max(1, durationSec)) * 3.6),
    intensity: recording.intensity,
    speedSamplesKmh: calculateSampleSpeedsKmh(recording.samples).map(speedKmh =>
      Math.min(MAX_SPEED_KMH, speedKmh),
    ),
    goalSteps: recording.goalSteps,
    goalMinutes: recording.goalMinutes,
    isPartial,
    pointsAwarded: calculateMinutePoints(durationSec),
    syncState: 'local',
  };
}

/** Moves the start back when the counters show that the walk began earlier. */
function extendTimeSpan(recording: Recording, endedAtMs: number): Recording {
  const {earliestStartMs, totals} = recording;
  const impliedStartMs = endedAtMs - Math.round(totals.durationSec * 1000);
  const startedAtMs = Math.max(earliestStartMs, impliedStartMs);
  if (startedAtMs >= recording.startedAtMs) {
    return {...recording, endedAtMs};
  }
  // Both dates are in the current time zone, so travel alone changes nothing.
  const startDate = toLocalDate(startedAtMs);
  const localDate =
    startDate === toLocalDate(recording.startedAtMs)
      ? recording.localDate
      : startDate;
  return {...recording, startedAtMs, endedAtMs, localDate};
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}
