import {z} from 'zod';
import type {LocalDate} from './localDate';
import {compareByStart, type Workout} from './workout';

/** The rollup of one date's workouts. */
export const dailyActivitySchema = z.object({
  date: z.iso.date(),
  steps: z.int(),
  distanceM: z.number(),
  durationSec: z.int(),
  activeMin: z.int(),
  calories: z.number(),
  /** The goals of the date's first workout. Absent without a workout. */
  goals: z.object({goalSteps: z.int(), goalMinutes: z.int()}).optional(),
  goalMet: z.boolean(),
});

export type DailyActivity = z.infer<typeof dailyActivitySchema>;
export type Goals = Pick<Workout, 'goalSteps' | 'goalMinutes'>;

/** What a workout, saved or in progress, contributes to its date. */
export type ActivityContribution = Goals &
  Pick<Workout, 'mode' | 'steps' | 'distanceM' | 'durationSec' | 'calories'>;

export function createEmptyActivity(date: LocalDate): DailyActivity {
  return {
    date,
    steps: 0,
    distanceM: 0,
    durationSec: 0,
    activeMin: 0,
    calories: 0,
    goalMet: false,
  };
}

/** A pet workout leaves `activity` unchanged. */
export function addToActivity(
  activity: DailyActivity,
  workout: ActivityContribution,
): DailyActivity {
  if (workout.mode === 'pet') {
    return activity;
  }
  const {goalSteps, goalMinutes} = activity.goals ?? workout;
  const steps = activity.steps + workout.steps;
  const durationSec = activity.durationSec + workout.durationSec;
  const activeMin = Math.floor(durationSec / 60);
  return {
    date: activity.date,
    steps,
    distanceM: activity.distanceM + workout.distanceM,
    durationSec,
    activeMin,
    calories: activity.calories + workout.calories,
    goals: {goalSteps, goalMinutes},
    goalMet: steps >= goalSteps || activeMin >= goalMinutes,
  };
}

/** `workouts` are those of `date`, in any order. */
export function calculateActivity(
  date: LocalDate,
  workouts: Workout[],
): DailyActivity {
  return [...workouts]
    .sort(compareByStart)
    .reduce(addToActivity, createEmptyActivity(date));
}

/** The workout during which the goal of `date` was met. `workouts` are oldest first. */
export function findGoalWorkout(
  date: LocalDate,
  workouts: Workout[],
): Workout | undefined {
  let activity = createEmptyActivity(date);
  return workouts.find(workout => {
    activity = addToActivity(activity, workout);
    return activity.goalMet;
  });
}
