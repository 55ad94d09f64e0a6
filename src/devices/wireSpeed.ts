import type {TargetUnit} from '../domain/device';
import {KM_PER_MILE} from '../domain/units';

/** Callers round to 0.01 km/h, so 1.9 mph can arrive just below its value. */
const ROUNDING_TOLERANCE_KMH = 0.004999;

/** No pad has a metric maximum this low; 3.8 and 4.0 mph are common. */
const MAX_IMPERIAL_RANGE_LIMIT = 4;

export function convertToKmh(speed: number, unit: TargetUnit): number {
  return unit === 'mph' ? speed * KM_PER_MILE : speed;
}

/**
 * Returns `speedKmh` as an integer count of 1/`scale` of `unit`. It rounds
 * down, so that the belt never runs faster than requested.
 */
export function convertToWireSpeed(
  speedKmh: number,
  unit: TargetUnit,
  scale: number,
): number {
  return Math.floor(
    ((speedKmh + ROUNDING_TOLERANCE_KMH) / convertToKmh(1, unit)) * scale,
  );
}

/** True when the reported `maxSpeed` is plausible only as mph. */
export function isImperialRange(maxSpeed: number): boolean {
  return maxSpeed <= MAX_IMPERIAL_RANGE_LIMIT;
}
