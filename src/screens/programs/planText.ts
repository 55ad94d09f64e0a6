import {formatCount, formatDistance, formatSpeed} from '../../domain/format';
import type {Units} from '../../domain/profile';
import {sumSegmentSec, type Segment} from '../../domain/program';
import {SPEED_UNIT_LABELS} from '../../domain/units';
import type {WorkoutTarget} from '../../domain/workoutPlan';

/** "33 min", "2 min 30 s" or "1 h 5 min". */
export function describeDuration(durationSec: number): string {
  const wholeSec = Math.round(durationSec);
  const parts = [
    {count: Math.floor(wholeSec / 3600), unit: 'h'},
    {count: Math.floor(wholeSec / 60) % 60, unit: 'min'},
    {count: wholeSec % 60, unit: 's'},
  ];
  return parts
    .filter(({count}) => count > 0)
    .map(({count, unit}) => `${count} ${unit}`)
    .join(' ');
}

/** "4.2 km/h". */
export function describeSpeed(speedKmh: number, units: Units): string {
  return `${formatSpeed(speedKmh, units)} ${SPEED_UNIT_LABELS[units]}`;
}

/** The length and the speed range of one or more segments: "33 min · 2.5–5.2 km/h". */
export function describeSegments(segments: Segment[], units: Units): string {
  const speedsKmh = segments.map(({speedKmh}) => speedKmh);
  const slowest = formatSpeed(Math.min(...speedsKmh), units);
  const fastest = formatSpeed(Math.max(...speedsKmh), units);
  const range = slowest === fastest ? fastest : `${slowest}–${fastest}`;
  const duration = describeDuration(sumSegmentSec(segments));
  return `${duration} · ${range} ${SPEED_UNIT_LABELS[units]}`;
}

/** "30 min", "2.50 km" or "3,000 steps". */
export function describeTarget(
  {metric, value}: WorkoutTarget,
  units: Units,
): string {
  switch (metric) {
    case 'durationSec':
      return describeDuration(value);
    case 'distanceM':
      return `${formatDistance(value, units)} ${units}`;
    case 'steps':
      return formatCount(value, 'step');
  }
}
