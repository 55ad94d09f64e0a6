import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {MODE_APPEARANCE} from '../../components/modeAppearance';
import {formatCount, formatDistance} from '../../domain/format';
import type {Units, UserProfile} from '../../domain/profile';
import type {Workout} from '../../domain/workout';

function describeWorkout(workout: Workout, units: Units): string {
  const duration = formatCount(Math.floor(workout.durationSec / 60), 'minute');
  const distance = `${formatDistance(workout.distanceM, units)} ${units}`;
  if (workout.type === 'vibration') {
    return `Just finished ${duration} of ${MODE_APPEARANCE[workout.mode].label} vibration training.`;
  }
  return workout.mode === 'pet'
    ? `My pet just walked ${distance} in ${duration}.`
    : `Just walked ${distance} in ${duration}. That’s ${formatCount(workout.steps, 'step')}!`;
}

interface Props {
  workout: Workout;
  profile: UserProfile;
}

/** Opens New post with a sentence about `workout`. A guest sees no button. */
export function ShareWorkoutButton({
  workout,
  profile,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  return profile.isGuest ? null : (
    <Button
      label="Share"
      icon="share-variant"
      variant="secondary"
      onPress={() =>
        navigation.navigate('NewPost', {
          text: describeWorkout(workout, profile.units),
        })
      }
    />
  );
}
