import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ErrorState} from '../../components/EmptyState';
import {FigureTile} from '../../components/Figure';
import {Skeleton} from '../../components/Skeleton';
import {formatDistance, formatInteger} from '../../domain/format';
import type {LocalDate} from '../../domain/localDate';
import type {UserProfile} from '../../domain/profile';
import {useTodayActivity} from '../../store/useTodayActivity';
import {radius, spacing} from '../../theme/tokens';
import {GOAL_RING_SIZE, GoalRing} from './GoalRing';

const TILE_HEIGHT = 80;

interface Props {
  profile: UserProfile;
  today: LocalDate;
}

export function TodayProgress({profile, today}: Props): ReactElement {
  const {activity, goals, isError, refetch} = useTodayActivity(profile, today);
  if (isError) {
    return (
      <ErrorState
        title="Couldn't load today's activity"
        message="Your workouts are still saved on this phone."
        onRetry={refetch}
      />
    );
  }
  if (!activity) {
    return (
      <View accessible aria-label="Loading" aria-busy style={styles.skeleton}>
        <Skeleton
          width={GOAL_RING_SIZE}
          height={GOAL_RING_SIZE}
          borderRadius={radius.full}
        />
        <Skeleton height={TILE_HEIGHT} borderRadius={radius.card} />
      </View>
    );
  }
  return (
    <>
      <GoalRing activity={activity} goals={goals} />
      <View style={styles.tiles}>
        <FigureTile
          icon="map-marker-distance"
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
  tiles: {flexDirection: 'row', gap: spacing.sm},
});
