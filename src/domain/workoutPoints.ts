import {calculateMinutePoints, type Workout} from './workout';

export const GOAL_POINTS = 20;
export const STREAK_POINTS = 10;
export const STREAK_BONUS_DAYS = 7;

/** What one workout earns. The server decides the balance. */
export interface WorkoutPoints {
  minutePoints: number;
  goalPoints: number;
  streakPoints: number;
  totalPoints: number;
  /** The length of the streak that the workout extended, or 0. */
  streakDays: number;
}

/**
 * `streakDays` is the streak's length on the workout's date when this workout
 * was the one that met the daily goal, and 0 for any other workout.
 */
export function calculateWorkoutPoints(
  workout: Workout,
  streakDays: number,
): WorkoutPoints {
  const isCredited = !workout.syncNotice;
  const hasMetGoal = isCredited && streakDays > 0;
  const minutePoints = isCredited
    ? calculateMinutePoints(workout.durationSec)
    : 0;
  const goalPoints = hasMetGoal ? GOAL_POINTS : 0;
  const streakPoints =
    hasMetGoal && streakDays % STREAK_BONUS_DAYS === 0 ? STREAK_POINTS : 0;
  return {
    minutePoints,
    goalPoints,
    streakPoints,
    totalPoints: minutePoints + goalPoints + streakPoints,
    streakDays,
  };
}
