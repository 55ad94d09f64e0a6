import type {DeviceDescription, TargetUnit} from '../domain/device';
import {KM_PER_MILE} from '../domain/units';
import type {ConnectionTarget} from './DeviceConnector';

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

/**
 * Applies a saved correction to mph. The remote can imitate an overshoot, so a
 * correction can be wrong. Until it is verified, the minimum is the one whose
 * wire value is within the device's range in both units.
 */
export function applyUnitCorrection(
  description: DeviceDescription,
  {targetUnit, isTargetUnitVerified}: ConnectionTarget,
): DeviceDescription {
  if (targetUnit !== 'mph' || description.targetUnit === 'mph') {
    return description;
  }
  const minUnit = isTargetUnitVerified ? 'kmh' : 'mph';
  const minSpeedKmh = convertToKmh(description.minSpeedKmh, minUnit);
  return {...description, targetUnit, minSpeedKmh};
}

/** True when the reported `maxSpeed` is plausible only as mph. */
export function isImperialRange(maxSpeed: number): boolean {
  return maxSpeed <= MAX_IMPERIAL_RANGE_LIMIT;
}
