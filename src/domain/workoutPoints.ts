import {calculateActivity} from './activity';
import type {LocalDate} from './localDate';
import type {Workout} from './workout';

export const GOAL_POINTS = 20;
export const STREAK_POINTS = 10;
export const STREAK_BONUS_DAYS = 7;

const OVERLAP_TOLERANCE_MS = 10_000;

/** What the server paid for one workout, or is expected to pay. */
export interface WorkoutPoints {
  minutePoints: number;
  goalPoints: number;
  streakPoints: number;
  totalPoints: number;
  /** The streak length that `streakPoints` reward, or 0. */
  streakDays: number;
}

/**
 * The workouts that the server credits, in the order in which it stores them:
 * the synced ones, then each pending one that overlaps none before it.
 * `workouts` are oldest first.
 */
export function listCreditedWorkouts(workouts: Workout[]): Workout[] {
  const accepted = workouts.filter(workout => !workout.syncNotice);
  const credited = accepted.filter(({syncState}) => syncState === 'synced');
  for (const workout of accepted) {
    if (
      workout.syncState === 'local' &&
      !credited.some(other => doWorkoutsOverlap(workout, other))
    ) {
      credited.push(workout);
    }
  }
  return credited;
}

/** The workout that last changed `date` to goal met, in the order of `credited`. */
export function findGoalWorkout(
  date: LocalDate,
  credited: Workout[],
): Workout | undefined {
  const workouts = credited.filter(({localDate}) => localDate === date);
  let count = workouts.length;
  while (calculateActivity(date, workouts.slice(0, count)).goalMet) {
    count -= 1;
  }
  return workouts[count];
}

/** Whether a date that joins the streaks before and after it completes a week that is not paid. */
export function isStreakBonusDue(
  daysBefore: number,
  daysAfter: number,
  paidBonusCount: number,
): boolean {
  return (
    countFullWeeks(daysBefore + 1 + daysAfter) >
    Math.max(
      countFullWeeks(daysBefore) + countFullWeeks(daysAfter),
      paidBonusCount,
    )
  );
}

function countFullWeeks(dayCount: number): number {
  return Math.floor(dayCount / STREAK_BONUS_DAYS);
}

function doWorkoutsOverlap(first: Workout, second: Workout): boolean {
  const overlapMs =
    Math.min(getEndMs(first), getEndMs(second)) -
    Math.max(Date.parse(first.startedAt), Date.parse(second.startedAt));
  return overlapMs > OVERLAP_TOLERANCE_MS;
}

function getEndMs({startedAt, endedAt, durationSec}: Workout): number {
  return Math.max(
    Date.parse(endedAt),
    Date.parse(startedAt) + durationSec * 1000,
  );
}
