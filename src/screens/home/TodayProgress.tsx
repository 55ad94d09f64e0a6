import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ErrorState} from '../../components/EmptyState';
import {FigureTile, FigureTileSkeleton} from '../../components/Figure';
import {ProgressRing} from '../../components/ProgressRing';
import {useIsWindowShort} from '../../components/useIsWindowShort';
import {formatDistance, formatInteger} from '../../domain/format';
import type {LocalDate} from '../../domain/localDate';
import type {UserProfile} from '../../domain/profile';
import {refetchHistory} from '../../store/historyApi';
import {useAppDispatch} from '../../store/hooks';
import {useTodayActivity} from '../../store/useTodayActivity';
import {spacing} from '../../theme/tokens';
import {GoalRing} from './GoalRing';

const RING_SIZE = 208;
const SHORT_SCREEN_RING_SIZE = 188;

interface Props {
  profile: UserProfile;
  today: LocalDate;
}

export function TodayProgress({profile, today}: Props): ReactElement {
  const {activity, goals, isError} = useTodayActivity(profile, today);
  const dispatch = useAppDispatch();
  const ringSize = useIsWindowShort() ? SHORT_SCREEN_RING_SIZE : RING_SIZE;
  if (isError) {
    return (
      <ErrorState
        title="Couldn’t load today’s activity"
        message="Your workouts are still saved on this phone."
        onRetry={() => dispatch(refetchHistory())}
      />
    );
  }
  if (!activity) {
    return (
      <View accessible aria-label="Loading" aria-busy style={styles.skeleton}>
        <ProgressRing size={ringSize} progress={0} />
        <View style={styles.tiles}>
          <FigureTileSkeleton />
          <FigureTileSkeleton />
          <FigureTileSkeleton />
        </View>
      </View>
    );
  }
  return (
    <>
      <GoalRing activity={activity} goals={goals} size={ringSize} />
      <View style={styles.tiles}>
        <FigureTile
          icon="route"
          value={formatDistance(activity.distanceM, profile.units)}
          label={profile.units}
        />
        <FigureTile
          icon="clock"
          iconColor="minutes"
          value={formatInteger(activity.activeMin)}
          label={`of ${goals.goalMinutes} active min`}
        />
        <FigureTile
          icon="fire"
          iconColor="calories"
          value={formatInteger(activity.calories)}
          label="kcal"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: {alignItems: 'center', gap: spacing.md},
  tiles: {flexDirection: 'row', alignSelf: 'stretch', gap: spacing.sm},
});
