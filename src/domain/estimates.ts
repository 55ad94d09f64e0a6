import {isVibrationMode, type WorkoutMode} from './workout';

const MAX_WALKING_MET = 6;
const VIBRATION_MET = 2.5;

export function estimateDistanceM(
  speedKmh: number,
  durationSec: number,
): number {
  return (speedKmh / 3.6) * durationSec;
}

export function estimateSteps(distanceM: number, strideCm: number): number {
  return distanceM / (strideCm / 100);
}

export function estimateCalories(
  mode: WorkoutMode,
  speedKmh: number,
  weightKg: number,
  durationSec: number,
): number {
  const met = isVibrationMode(mode)
    ? VIBRATION_MET
    : Math.min(MAX_WALKING_MET, 0.6 + 0.9 * speedKmh);
  return met * weightKg * (durationSec / 3600);
}
