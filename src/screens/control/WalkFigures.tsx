import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Figure} from '../../components/Figure';
import {
  formatDistance,
  formatDuration,
  formatInteger,
} from '../../domain/format';
import {selectProfile, selectUnits} from '../../store/accountSlice';
import {useAppSelector} from '../../store/hooks';
import {selectTotals} from '../../store/sessionSlice';
import {spacing} from '../../theme/tokens';
import {GoalProgress} from './GoalProgress';

interface Props {
  /** Puts the time in the row of the other figures. */
  isCompact: boolean;
}

export function WalkFigures({isCompact}: Props): ReactElement {
  const units = useAppSelector(selectUnits);
  const profile = useAppSelector(selectProfile);
  const totals = useAppSelector(selectTotals);
  const time = formatDuration(totals.durationSec);
  return (
    <Card style={styles.card}>
      {!isCompact && (
        <View accessible>
          <AppText isCentered variant="caption" color="textSecondary">
            Time
          </AppText>
          <AppText isCentered variant="figureLarge">
            {time}
          </AppText>
        </View>
      )}
      <View style={styles.figures}>
        {isCompact && <Figure value={time} label="time" />}
        <Figure value={formatDistance(totals.distanceM, units)} label={units} />
        <Figure
          value={formatInteger(totals.steps)}
          label={totals.steps === 1 ? 'step' : 'steps'}
        />
        <Figure value={formatInteger(totals.calories)} label="kcal" />
      </View>
      {profile && <GoalProgress profile={profile} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingVertical: spacing.md},
  figures: {flexDirection: 'row', gap: spacing.xs},
});
