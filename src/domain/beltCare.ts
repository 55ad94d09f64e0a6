import {z} from 'zod';
import {parseDecimal} from './parseDecimal';
import type {Workout} from './workout';

const MIN_INTERVAL_HOURS = 5;
const MAX_INTERVAL_HOURS = 500;
const INTERVAL_ERROR = `Enter a number from ${MIN_INTERVAL_HOURS} to ${MAX_INTERVAL_HOURS} hours.`;

/** An interval as the user types it. */
export const intervalHoursSchema = z
  .string()
  .transform(parseDecimal)
  .pipe(
    z
      .number(INTERVAL_ERROR)
      .min(MIN_INTERVAL_HOURS, INTERVAL_ERROR)
      .max(MAX_INTERVAL_HOURS, INTERVAL_ERROR),
  );

const beltCareSchema = z.object({
  /** Use since `lubricatedAt`, or since the device was added. */
  durationSec: z.number(),
  distanceM: z.number(),
  intervalHours: z.number(),
  lubricatedAt: z.iso.datetime().optional(),
});

export const beltCareByDeviceSchema = z.record(z.string(), beltCareSchema);

export type BeltCare = z.infer<typeof beltCareSchema>;

/** Keyed by device id. */
export type BeltCareByDevice = z.infer<typeof beltCareByDeviceSchema>;

const DEFAULT_BELT_CARE: BeltCare = {
  durationSec: 0,
  distanceM: 0,
  intervalHours: 50,
};

export function getBeltCare(
  byDevice: BeltCareByDevice,
  deviceId: string,
): BeltCare {
  return byDevice[deviceId] ?? DEFAULT_BELT_CARE;
}

/** A vibration workout leaves `byDevice` unchanged, because the belt is stationary. */
export function addBeltUse(
  byDevice: BeltCareByDevice,
  {type, deviceId, durationSec, distanceM}: Workout,
): BeltCareByDevice {
  if (type !== 'pad') {
    return byDevice;
  }
  const care = getBeltCare(byDevice, deviceId);
  return {
    ...byDevice,
    [deviceId]: {
      ...care,
      durationSec: care.durationSec + durationSec,
      distanceM: care.distanceM + distanceM,
    },
  };
}

/** The used fraction of the interval. It exceeds 1 once the care is overdue. */
export function calculateBeltProgress(care: BeltCare): number {
  return care.durationSec / (care.intervalHours * 3600);
}

export function isBeltCareDue(care: BeltCare): boolean {
  return calculateBeltProgress(care) >= 1;
}

/** Rounded down to a tenth, so that the interval is never shown before it is due. */
export function calculateUsedHours({durationSec}: BeltCare): number {
  return Math.floor(durationSec / 360) / 10;
}

export function calculateRemainingHours(care: BeltCare): number {
  const hours = care.intervalHours - calculateUsedHours(care);
  return Math.max(0, Math.round(hours * 10) / 10);
}
