import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  formatDistance,
  formatDuration,
  formatInteger,
  formatSpeed,
} from '../domain/format';
import type {Units} from '../domain/profile';
import {SPEED_UNIT_LABELS} from '../domain/units';
import {isVibrationMode, type Workout} from '../domain/workout';
import {spacing} from '../theme/tokens';
import {AppText} from './AppText';
import {Card} from './Card';
import {Figure} from './Figure';
import {MODE_APPEARANCE} from './modeAppearance';
import {SpeedChart} from './SpeedChart';

interface Props {
  workout: Workout;
  units: Units;
}

/** A saved workout's time, the figures of its mode, and its speed chart. */
export function WorkoutTotalsCard({workout, units}: Props): ReactElement {
  const samplesKmh = workout.speedSamplesKmh;
  const hasChart = samplesKmh.length > 1 && samplesKmh.some(speed => speed > 0);
  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText isCentered variant="caption" color="textSecondary">
          Time
        </AppText>
        <AppText isCentered variant="figureLarge">
          {formatDuration(workout.durationSec)}
        </AppText>
      </View>
      <View style={styles.figures}>
        {listFigures(workout, units).map(figure => (
          <Figure key={figure.label} {...figure} />
        ))}
      </View>
      {hasChart && <SpeedChart samplesKmh={samplesKmh} units={units} />}
    </Card>
  );
}

function listFigures(
  workout: Workout,
  units: Units,
): {value: string; label: string}[] {
  const calories = {value: formatInteger(workout.calories), label: 'kcal'};
  if (isVibrationMode(workout.mode)) {
    return [
      {value: MODE_APPEARANCE[workout.mode].label, label: 'mode'},
      ...(workout.intensity
        ? [{value: String(workout.intensity), label: 'intensity'}]
        : []),
      calories,
    ];
  }
  const distance = {
    value: formatDistance(workout.distanceM, units),
    label: units,
  };
  const steps = {value: formatInteger(workout.steps), label: 'steps'};
  const speed = {
    value: formatSpeed(workout.avgSpeedKmh ?? 0, units),
    label: `avg ${SPEED_UNIT_LABELS[units]}`,
  };
  return workout.mode === 'pet'
    ? [distance, speed]
    : [distance, steps, calories, speed];
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  figures: {flexDirection: 'row', marginHorizontal: -spacing.sm},
});
