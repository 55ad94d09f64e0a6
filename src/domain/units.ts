import type {Units} from './profile';

export const KM_PER_MILE = 1.609344;
export const KG_PER_POUND = 0.45359237;
export const CM_PER_INCH = 2.54;

export const SPEED_UNIT_LABELS: Record<Units, string> = {km: 'km/h', mi: 'mph'};

/** Converts kilometres, or km/h, to the user's units. */
export function convertFromKm(valueKm: number, units: Units): number {
  return units === 'mi' ? valueKm / KM_PER_MILE : valueKm;
}

/** Converts a distance or a speed in the user's units to kilometres or km/h. */
export function convertToKm(value: number, units: Units): number {
  return units === 'mi' ? value * KM_PER_MILE : value;
}
