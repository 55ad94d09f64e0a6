import type {IconName} from '../../components/Icon';
import {clamp, type Range} from '../../domain/clamp';
import type {Units} from '../../domain/profile';
import {convertToKm} from '../../domain/units';
import type {TargetMetric, WorkoutTarget} from '../../domain/workoutPlan';

/** The values that the user can pick for a metric. Amounts are in `unit`. */
export interface TargetScale extends Range {
  label: string;
  icon: IconName;
  unit: string;
  /** The metric's value of one `unit`. */
  unitValue: number;
  increment: number;
  defaultAmount: number;
  presets: number[];
}

/** Each minimum takes a minute or more, because a shorter walk is not saved. */
export function getTargetScales(
  units: Units,
): Record<TargetMetric, TargetScale> {
  return {
    durationSec: {
      label: 'Time',
      icon: 'clock-outline',
      unit: 'min',
      unitValue: 60,
      min: 1,
      max: 480,
      increment: 1,
      defaultAmount: 30,
      presets: [15, 30, 45, 60],
    },
    distanceM: {
      label: 'Distance',
      icon: 'route',
      unit: units,
      unitValue: convertToKm(1000, units),
      min: 0.2,
      max: 30,
      increment: 0.1,
      defaultAmount: 2,
      presets: [1, 2, 3, 5],
    },
    steps: {
      label: 'Steps',
      icon: 'shoe-print',
      unit: 'steps',
      unitValue: 1,
      min: 300,
      max: 50_000,
      increment: 100,
      defaultAmount: 4000,
      presets: [2000, 4000, 6000, 10_000],
    },
  };
}

/** Rounds to one decimal place, so that repeated steps never drift. */
export function fitAmount(amount: number, scale: TargetScale): number {
  return clamp(Math.round(amount * 10) / 10, scale);
}

export function toTarget(
  metric: TargetMetric,
  amount: number,
  {unitValue}: TargetScale,
): WorkoutTarget {
  return {metric, value: Math.round(amount * unitValue)};
}
