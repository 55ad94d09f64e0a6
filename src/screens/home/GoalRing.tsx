import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ProgressRing} from '../../components/ProgressRing';
import {useReducedMotion} from '../../components/useReducedMotion';
import type {DailyActivity, Goals} from '../../domain/activity';
import {formatInteger} from '../../domain/format';

/** How much smaller the inner ring's diameter is. */
const MINUTES_RING_INSET = 42;
const MINUTES_RING_THICKNESS = 9;
/** The diameter that each character of the step count needs in `figureLarge`. */
const DIAMETER_PER_CHARACTER = 40;

interface Props {
  activity: DailyActivity;
  goals: Goals;
  size: number;
}

/** Steps on the outer ring and active minutes on the inner ring. */
export function GoalRing({activity, goals, size}: Props): ReactElement {
  const {goalMet} = activity;
  const scale = useGoalReachedScale(goalMet);
  const steps = formatInteger(activity.steps);
  const stepsGoal = `of ${formatInteger(goals.goalSteps)} steps`;
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`${steps} ${stepsGoal}${goalMet ? ', goal reached' : ''}`}
      style={[styles.ring, {transform: [{scale}]}]}>
      <ProgressRing size={size} progress={activity.steps / goals.goalSteps}>
        <ProgressRing
          size={size - MINUTES_RING_INSET}
          thickness={MINUTES_RING_THICKNESS}
          color="minutes"
          trackColor="minutesTrack"
          progress={activity.activeMin / goals.goalMinutes}>
          <Icon
            name={goalMet ? 'check-circle' : 'shoe-print'}
            color={goalMet ? 'success' : 'primary'}
          />
          <AppText
            variant={
              steps.length * DIAMETER_PER_CHARACTER > size
                ? 'figureMedium'
                : 'figureLarge'
            }
            allowFontScaling={false}>
            {steps}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}>
            {stepsGoal}
          </AppText>
          {goalMet && (
            <AppText variant="label" color="success" allowFontScaling={false}>
              Goal reached
            </AppText>
          )}
        </ProgressRing>
      </ProgressRing>
    </Animated.View>
  );
}

/** Pulses once, when the screen is first visible after `isGoalMet` becomes true. */
function useGoalReachedScale(isGoalMet: boolean): Animated.Value {
  const [scale] = useState(() => new Animated.Value(1));
  const wasGoalMet = useRef(isGoalMet);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (!isFocused) {
      return;
    }
    if (isGoalMet && !wasGoalMet.current && !isMotionReduced) {
      Animated.sequence([
        Animated.timing(scale, {
          toValue: 1.04,
          duration: 220,
          useNativeDriver: true,
        }),
        Animated.spring(scale, {
          toValue: 1,
          friction: 4,
          useNativeDriver: true,
        }),
      ]).start();
    }
    wasGoalMet.current = isGoalMet;
  }, [isFocused, isGoalMet, isMotionReduced, scale]);
  return scale;
}

const styles = StyleSheet.create({ring: {alignSelf: 'center'}});
