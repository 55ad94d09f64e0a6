import {clamp} from './clamp';
import type {DeviceDescription} from './device';
import type {Units} from './profile';
import {convertFromKm, convertToKm} from './units';
import type {WorkoutMode} from './workout';

export const PET_MAX_SPEED_KMH = 3;

/** An integer count of 0.01 km/h, so that repeated steps never drift. */
export type CentiKmh = number;

export interface SpeedRange {
  min: CentiKmh;
  max: CentiKmh;
  /** In 0.01 km/h. Fractional on a device that counts in mph. */
  increment: number;
}

/** The highest multiple of 0.1 mph that does not exceed the Pet cap. */
const PET_MAX_SPEED_MPH = 1.8;
const PRESET_RANGE_FRACTIONS = [0.2, 0.4, 0.6, 0.8];
const PRESET_INCREMENT_KMH = 0.5;
const MAX_DEFAULT_PRESET_KMH = 6;

export function toCentiKmh(speedKmh: number): CentiKmh {
  return Math.round(speedKmh * 100);
}

export function toKmh(speed: CentiKmh): number {
  return speed / 100;
}

/** The speeds that may be written to `device` in `mode`. */
export function getSpeedRange(
  device: DeviceDescription,
  mode: WorkoutMode,
): SpeedRange {
  const min = toCentiKmh(device.minSpeedKmh);
  const max = toCentiKmh(device.maxSpeedKmh);
  const increment = Math.max(1, device.speedIncrementKmh * 100);
  if (mode !== 'pet') {
    return {min, max, increment};
  }
  const cap = toCentiKmh(
    device.targetUnit === 'mph'
      ? convertToKm(PET_MAX_SPEED_MPH, 'mi')
      : PET_MAX_SPEED_KMH,
  );
  // Rounded down, because a device rounds a target to its nearest increment.
  const incrementCount = Math.floor((cap - min + 0.5) / increment);
  const petMax = Math.round(min + incrementCount * increment);
  return {min, max: Math.min(max, cap, petMax), increment};
}

/** The nearest speed that the device accepts. */
export function snapSpeed(speed: number, range: SpeedRange): CentiKmh {
  if (speed >= range.max) {
    return range.max;
  }
  const incrementCount = Math.round((speed - range.min) / range.increment);
  return clamp(Math.round(range.min + incrementCount * range.increment), range);
}

/** The nearest accepted speed that changes the display by at least 0.1. */
export function stepSpeed(
  speed: CentiKmh,
  direction: 1 | -1,
  range: SpeedRange,
  units: Units,
): CentiKmh {
  const toTenths = (value: CentiKmh): number =>
    Math.round(convertFromKm(value, units) / 10);
  const limit = direction > 0 ? range.max : range.min;
  const tenths = toTenths(speed);
  let next = snapSpeed(convertToKm((tenths + direction) * 10, units), range);
  while (next !== limit && (toTenths(next) - tenths) * direction <= 0) {
    next = snapSpeed(next + direction * range.increment, range);
  }
  return next;
}

/** Four walking speeds, spread over the device's range. */
export function createDefaultPresets(device: DeviceDescription): number[] {
  if (!device.capabilities.includes('speed')) {
    return [];
  }
  const {minSpeedKmh, maxSpeedKmh} = device;
  const spanKmh = Math.min(maxSpeedKmh, MAX_DEFAULT_PRESET_KMH) - minSpeedKmh;
  return fitPresets(
    PRESET_RANGE_FRACTIONS.map(
      fraction =>
        Math.round((minSpeedKmh + fraction * spanKmh) / PRESET_INCREMENT_KMH) *
        PRESET_INCREMENT_KMH,
    ),
    device,
  );
}

/** Moves each preset to the nearest speed that the device accepts. */
export function fitPresets(
  presetSpeedsKmh: number[],
  device: DeviceDescription,
): number[] {
  const range = getSpeedRange(device, 'manual');
  return presetSpeedsKmh.map(speedKmh =>
    toKmh(snapSpeed(toCentiKmh(speedKmh), range)),
  );
}
