import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useListPointsInfiniteQuery} from '../../api/rewardsApi';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/IconBadge';
import {useToday} from '../../components/useLocalTime';
import {formatCount, formatInteger} from '../../domain/format';
import {STREAK_BONUS_DAYS} from '../../domain/workoutPoints';
import {useGetStreakDaysQuery} from '../../store/historyApi';
import {useAppSelector} from '../../store/hooks';
import {selectSyncStatus} from '../../store/syncSlice';
import {radius, spacing} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';

function describeNextPoints(
  streakDays: number,
  hasPendingUploads: boolean,
): string {
  if (hasPendingUploads) {
    return 'New workouts count once they’re backed up';
  }
  if (streakDays === 0) {
    return 'Every minute earns a point';
  }
  const remainingDays = STREAK_BONUS_DAYS - (streakDays % STREAK_BONUS_DAYS);
  return `${formatCount(remainingDays, 'more day')} for a streak bonus`;
}

export function BalanceCard({userId}: {userId: string}): ReactElement {
  const colors = useColors();
  const balance = useListPointsInfiniteQuery().data?.pages[0]?.balance;
  const {data: streakDays = 0} = useGetStreakDaysQuery({
    userId,
    today: useToday(),
  });
  const hasPendingUploads = useAppSelector(
    state => selectSyncStatus(state).pendingCount > 0,
  );
  const hint = describeNextPoints(streakDays, hasPendingUploads);
  const balanceLabel =
    balance === undefined ? 'not loaded' : formatCount(balance, 'point');
  return (
    <Card
      accessible
      aria-label={`Your balance: ${balanceLabel}. ${hint}`}
      backgroundColor="pointsCard"
      style={styles.card}>
      <View style={styles.text}>
        <AppText color="onPointsCardSecondary">Your balance</AppText>
        <View style={styles.balance}>
          <AppText variant="figureLarge" color="onPointsCard">
            {balance === undefined ? '–' : formatInteger(balance)}
          </AppText>
          <AppText color="onPointsCard">
            {balance === 1 ? 'point' : 'points'}
          </AppText>
        </View>
        <AppText variant="caption" color="onPointsCardSecondary">
          {hint}
        </AppText>
      </View>
      <View style={styles.coin}>
        <View style={[styles.halo, {backgroundColor: colors.gold}]} />
        <IconBadge
          icon="star"
          size={64}
          color="onMedal"
          backgroundColor="gold"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.screen,
    paddingRight: spacing.lg,
  },
  text: {flex: 1},
  balance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  coin: {padding: spacing.sm},
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.full,
    opacity: 0.2,
  },
});
