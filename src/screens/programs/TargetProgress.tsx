import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {formatDuration} from '../../domain/format';
import type {WorkoutTarget} from '../../domain/workoutPlan';
import {selectUnits} from '../../store/accountSlice';
import {useAppSelector} from '../../store/hooks';
import {selectTotals} from '../../store/sessionSlice';
import {spacing} from '../../theme/tokens';
import {describeTarget} from './planText';

export function TargetProgress({
  target,
}: {
  target: WorkoutTarget;
}): ReactElement {
  const {metric, value} = target;
  const units = useAppSelector(selectUnits);
  const total = useAppSelector(state => selectTotals(state)[metric]);
  const remainingValue = Math.max(0, Math.ceil(value - total));
  const remainder =
    metric === 'durationSec'
      ? formatDuration(remainingValue)
      : describeTarget({metric, value: remainingValue}, units);
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        <AppText variant="figure">{`${remainder} to go`}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`of ${describeTarget(target, units)}`}
        </AppText>
      </View>
      <ProgressBar label="Your target" progress={total / value} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingTop: spacing.md},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
