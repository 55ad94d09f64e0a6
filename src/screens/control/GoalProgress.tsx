import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ProgressBar} from '../../components/ProgressBar';
import {useToday} from '../../components/useLocalTime';
import type {DailyActivity, Goals} from '../../domain/activity';
import {formatCount} from '../../domain/format';
import type {UserProfile} from '../../domain/profile';
import {useTodayActivity} from '../../store/useTodayActivity';
import {spacing} from '../../theme/tokens';

export function GoalProgress({
  profile,
}: {
  profile: UserProfile;
}): ReactElement | null {
  const {activity, goals} = useTodayActivity(profile, useToday());
  if (!activity) {
    return null;
  }
  const {progress, remainder} = getNearestGoal(activity, goals);
  return (
    <View style={styles.goal}>
      <ProgressBar
        label="Today’s goal"
        progress={progress}
        color={activity.goalMet ? 'success' : 'primary'}
      />
      {activity.goalMet ? (
        <AppText isCentered variant="captionStrong" color="success">
          Today’s goal reached
        </AppText>
      ) : (
        <AppText isCentered variant="caption" color="textSecondary">
          {`${remainder} to today’s goal`}
        </AppText>
      )}
    </View>
  );
}

/** Either steps or minutes meet the goal, so this returns the one that is ahead. */
function getNearestGoal(
  {steps, activeMin}: DailyActivity,
  {goalSteps, goalMinutes}: Goals,
): {progress: number; remainder: string} {
  const stepProgress = steps / goalSteps;
  const minuteProgress = activeMin / goalMinutes;
  return stepProgress >= minuteProgress
    ? {
        progress: stepProgress,
        remainder: formatCount(Math.ceil(goalSteps - steps), 'step'),
      }
    : {
        progress: minuteProgress,
        remainder: formatCount(goalMinutes - activeMin, 'minute'),
      };
}

const styles = StyleSheet.create({
  goal: {gap: spacing.sm, marginTop: spacing.xs},
});
