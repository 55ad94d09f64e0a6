import type {Totals} from '../../domain/counters';
import {
  formatCount,
  formatDistance,
  formatDuration,
  formatInteger,
} from '../../domain/format';
import type {Units} from '../../domain/profile';
import {isVibrationMode, type WorkoutMode} from '../../domain/workout';

/** "5:00 · 0.25 km · 357 steps", without the figures that `mode` lacks. */
export function describeTotals(
  {durationSec, distanceM, steps, calories}: Totals,
  mode: WorkoutMode,
  units: Units,
): string {
  const duration = formatDuration(durationSec);
  if (isVibrationMode(mode)) {
    return `${duration} · ${formatInteger(calories)} kcal`;
  }
  const walk = `${duration} · ${formatDistance(distanceM, units)} ${units}`;
  return mode === 'pet'
    ? walk
    : `${walk} · ${formatCount(Math.round(steps), 'step')}`;
}
