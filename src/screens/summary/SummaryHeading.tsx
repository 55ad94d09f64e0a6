import {useNavigation, useNavigationState} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconBadge} from '../../components/IconBadge';
import {IconButton} from '../../components/IconButton';
import {formatTimeOfDay} from '../../domain/localDate';
import type {Workout} from '../../domain/workout';
import {radius, spacing} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';

export function SummaryHeading({workout}: {workout: Workout}): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  // Stop in the session bar opens the Summary over whatever the user was doing.
  const coversScreen = useNavigationState(state => state.index > 1);
  const timeRange = [workout.startedAt, workout.endedAt]
    .map(formatTimeOfDay)
    .join(' – ');
  return (
    <View style={styles.heading}>
      {coversScreen && (
        <IconButton
          icon="chevron-left"
          label="Back"
          backgroundColor="surface"
          onPress={() => navigation.goBack()}
          style={styles.back}
        />
      )}
      <View style={[styles.halo, {backgroundColor: colors.successSurface}]}>
        <IconBadge
          icon={workout.mode === 'pet' ? 'paw' : 'check-bold'}
          size={76}
          color="onPrimary"
          backgroundColor="success"
        />
      </View>
      <AppText isCentered role="heading" variant="title">
        {getTitle(workout)}
      </AppText>
      <AppText isCentered variant="caption" color="textSecondary">
        {`${workout.deviceName} · ${timeRange}`}
      </AppText>
    </View>
  );
}

function getTitle({isPartial, type, mode}: Workout): string {
  if (isPartial) {
    return 'Workout saved';
  }
  if (mode === 'pet') {
    return 'Well done, both of you!';
  }
  return type === 'vibration' ? 'Nice work!' : 'Nice walk!';
}

const styles = StyleSheet.create({
  heading: {alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs},
  back: {position: 'absolute', top: spacing.xs, left: 0},
  halo: {padding: spacing.sm, borderRadius: radius.full},
});
