import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {MODE_APPEARANCE} from '../../components/modeAppearance';
import {SectionTitle} from '../../components/SectionTitle';
import {
  formatCount,
  formatDistance,
  formatDuration,
  formatInteger,
} from '../../domain/format';
import {formatTimeOfDay, type LocalDate} from '../../domain/localDate';
import {formatWeekdayDate} from '../../domain/periods';
import type {Units, UserProfile} from '../../domain/profile';
import {isVibrationMode, type Workout} from '../../domain/workout';
import {spacing} from '../../theme/tokens';
import {getSyncAppearance} from './syncAppearance';

interface Props {
  date: LocalDate;
  workouts: Workout[];
  profile: UserProfile;
  today: LocalDate;
}

/** One date's heading and workouts. */
export function DayGroup({
  date,
  workouts,
  profile,
  today,
}: Props): ReactElement {
  return (
    <View style={styles.group}>
      <SectionTitle>{formatWeekdayDate(date, today)}</SectionTitle>
      <ListGroup>
        {workouts.map(workout => (
          <WorkoutRow key={workout.id} workout={workout} profile={profile} />
        ))}
      </ListGroup>
    </View>
  );
}

interface WorkoutRowProps {
  workout: Workout;
  profile: UserProfile;
}

/** Memoised: History stays mounted, and each save or sync reads the period again. */
const WorkoutRow = memo(function WorkoutRowContent({
  workout,
  profile,
}: WorkoutRowProps): ReactElement {
  const navigation = useNavigation();
  const {id, localDate} = workout;
  const {icon, label} = MODE_APPEARANCE[workout.mode];
  return (
    <ListRow
      icon={icon}
      title={`${label} · ${formatDuration(workout.durationSec)}`}
      subtitle={[
        formatTimeOfDay(workout.startedAt),
        ...listFigures(workout, profile.units),
      ].join(' · ')}
      trailing={profile.isGuest ? undefined : <SyncIcon workout={workout} />}
      onPress={() => navigation.navigate('WorkoutDetail', {id, localDate})}
    />
  );
});

function SyncIcon({workout}: {workout: Workout}): ReactElement {
  const {label, icon, color} = getSyncAppearance(workout);
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} color={color} size={20} />
    </View>
  );
}

function listFigures(workout: Workout, units: Units): string[] {
  if (isVibrationMode(workout.mode)) {
    const calories = `${formatInteger(workout.calories)} kcal`;
    return workout.intensity
      ? [`Intensity ${workout.intensity}`, calories]
      : [calories];
  }
  const distance = `${formatDistance(workout.distanceM, units)} ${units}`;
  return workout.mode === 'pet'
    ? [distance]
    : [distance, formatCount(workout.steps, 'step')];
}

const styles = StyleSheet.create({group: {gap: spacing.sm}});
