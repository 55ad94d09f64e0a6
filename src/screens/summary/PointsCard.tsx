import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {formatCount, formatInteger} from '../../domain/format';
import type {UserProfile} from '../../domain/profile';
import type {WorkoutKey} from '../../domain/workout';
import {useGetWorkoutPointsQuery} from '../../store/historyApi';
import {spacing} from '../../theme/tokens';

interface Props {
  workoutKey: WorkoutKey;
  profile: UserProfile;
}

export function PointsCard({workoutKey, profile}: Props): ReactElement | null {
  const {
    currentData: points,
    isError,
    refetch,
  } = useGetWorkoutPointsQuery({...workoutKey, userId: profile.id});
  if (!points) {
    return isError ? (
      <Banner
        tone="error"
        message="Couldn’t load your points."
        action={{label: 'Retry', onPress: refetch}}
      />
    ) : null;
  }
  const {minutePoints, goalPoints, streakPoints, streakDays} = points;
  const lines = [
    {label: formatCount(minutePoints, 'minute'), amount: minutePoints},
    {label: 'Daily goal reached', amount: goalPoints},
    {label: `${streakDays}-day streak`, amount: streakPoints},
  ].filter(line => line.amount > 0);
  return (
    <Card backgroundColor="pointsCard" style={styles.card}>
      <View style={styles.row}>
        <Icon name="star" color="gold" />
        <AppText variant="heading" color="onPointsCard" style={styles.label}>
          {formatCount(points.totalPoints, 'point')}
        </AppText>
      </View>
      {lines.map(({label, amount}) => (
        <View accessible key={label} style={styles.row}>
          <AppText color="onPointsCard" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="bodyStrong" color="onPointsCard">
            {`+${formatInteger(amount)}`}
          </AppText>
        </View>
      ))}
      {profile.isGuest && <SignInRow />}
    </Card>
  );
}

function SignInRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[styles.row, styles.guest]}>
      <AppText
        variant="caption"
        color="onPointsCardSecondary"
        style={styles.label}>
        Sign in to collect your points and spend them on rewards.
      </AppText>
      <Button
        label="Sign in"
        variant="secondary"
        size="pill"
        onPress={() => navigation.navigate('SignIn')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {flex: 1},
  guest: {marginTop: spacing.xs},
});
