import {differenceInMinutes} from 'date-fns';
import {z} from 'zod';
import type {LocalDate} from './localDate';
import {compareByStart, isOverlapping, type Workout} from './workout';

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

/** `workouts` are those of `date`, in any order. An overlapping one is left out. */
export function calculateActivity(
  date: LocalDate,
  workouts: Workout[],
): DailyActivity {
  return workouts
    .filter(workout => !isOverlapping(workout))
    .sort(compareByStart)
    .reduce(addToActivity, createEmptyActivity(date));
}

/**
 * Steps for each of the 24 hours of a date. A workout's steps are spread evenly
 * from its start to its end, and those after midnight count in the last hour.
 */
export function calculateHourlySteps(workouts: Workout[]): number[] {
  const counted = workouts.filter(workout => !isOverlapping(workout));
  return Array.from({length: 24}, (_, hour) =>
    counted.reduce(
      (total, workout) => total + getStepsInHour(workout, hour),
      0,
    ),
  );
}

function getStepsInHour(
  {startedAt, endedAt, steps}: Workout,
  hour: number,
): number {
  const start = new Date(startedAt);
  const startMin = start.getHours() * 60 + start.getMinutes();
  const lengthMin = Math.max(1, differenceInMinutes(new Date(endedAt), start));
  const hourEndMin = hour === 23 ? Infinity : (hour + 1) * 60;
  const overlapMin =
    Math.min(startMin + lengthMin, hourEndMin) - Math.max(startMin, hour * 60);
  return (Math.max(0, overlapMin) / lengthMin) * steps;
}

export type ActivityLevel = 0 | 1 | 2 | 3 | 4;

/** 0 without activity, 4 with the goal met, and 1 to 3 by progress towards it. */
export function getActivityLevel(day: DailyActivity): ActivityLevel {
  if (!day.goals) {
    return 0;
  }
  const progress = Math.max(
    day.steps / day.goals.goalSteps,
    day.activeMin / day.goals.goalMinutes,
  );
  return ([1, 2, 3] as const).find(level => progress < level / 3) ?? 4;
}
