import type {Units} from './profile';
import {convertFromKm} from './units';

const integerFormat = new Intl.NumberFormat('en-GB', {
  maximumFractionDigits: 0,
});
const distanceFormat = new Intl.NumberFormat('en-GB', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** 4457 becomes "4,457". */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** "1 step" or "4,457 steps". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** "5:00" below one hour and "1:05:00" from then on. */
export function formatDuration(durationSec: number): string {
  const wholeSec = Math.floor(durationSec);
  const hours = Math.floor(wholeSec / 3600);
  const minutes = Math.floor(wholeSec / 60) % 60;
  const seconds = String(wholeSec % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** The number alone, in kilometres or miles: "3.12". */
export function formatDistance(distanceM: number, units: Units): string {
  return distanceFormat.format(convertFromKm(distanceM / 1000, units));
}

/** The number alone, in km/h or mph: "4.2". */
export function formatSpeed(speedKmh: number, units: Units): string {
  return convertFromKm(speedKmh, units).toFixed(1);
}
