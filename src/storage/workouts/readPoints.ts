import {calculateActivity} from '../../domain/activity';
import {
  listDates,
  shiftLocalDate,
  type LocalDate,
} from '../../domain/localDate';
import {
  calculateMinutePoints,
  type Workout,
  type WorkoutKey,
} from '../../domain/workout';
import {
  findGoalWorkout,
  GOAL_POINTS,
  isStreakBonusDue,
  listCreditedWorkouts,
  STREAK_BONUS_DAYS,
  STREAK_POINTS,
  type WorkoutPoints,
} from '../../domain/workoutPoints';
import {readStreakDays} from './summaryCache';
import {paidGoalTable, paidStreakTable} from './tables';
import type {Transaction} from './Transaction';
import {readWorkout, readWorkouts} from './workoutQueries';

type Amounts = Omit<WorkoutPoints, 'totalPoints' | 'streakDays'>;

/** What the server paid for a synced workout, and an estimate for any other. */
export async function readPoints(
  transaction: Transaction,
  key: WorkoutKey,
): Promise<WorkoutPoints | undefined> {
  const workout = await readWorkout(transaction, key);
  if (!workout) {
    return undefined;
  }
  const amounts =
    workout.syncState === 'synced'
      ? getPaidAmounts(workout)
      : await estimateAmounts(transaction, workout);
  const {minutePoints, goalPoints, streakPoints} = amounts;
  return {
    ...amounts,
    totalPoints: minutePoints + goalPoints + streakPoints,
    streakDays:
      streakPoints > 0 ? await readRewardedDays(transaction, key.localDate) : 0,
  };
}

function getPaidAmounts(workout: Workout): Amounts {
  const {pointsAwarded, goalPoints = 0, streakPoints = 0} = workout;
  return {minutePoints: pointsAwarded, goalPoints, streakPoints};
}

/** Applies the server's rules as if every pending change were sent now. */
async function estimateAmounts(
  transaction: Transaction,
  {id, localDate, durationSec}: Workout,
): Promise<Amounts> {
  const adjacentDates = [-1, 0, 1].map(days => shiftLocalDate(localDate, days));
  const credited = listCreditedWorkouts(
    await readWorkouts(transaction, adjacentDates),
  );
  const isCredited = credited.some(workout => workout.id === id);
  const minutePoints = isCredited ? calculateMinutePoints(durationSec) : 0;
  if (findGoalWorkout(localDate, credited)?.id !== id) {
    return {minutePoints, goalPoints: 0, streakPoints: 0};
  }
  const isGoalPaid = await transaction.get(paidGoalTable, localDate);
  const isStreakDue = await hasDueStreakBonus(transaction, localDate);
  return {
    minutePoints,
    goalPoints: isGoalPaid ? 0 : GOAL_POINTS,
    streakPoints: isStreakDue ? STREAK_POINTS : 0,
  };
}

async function hasDueStreakBonus(
  transaction: Transaction,
  date: LocalDate,
): Promise<boolean> {
  const daysBefore = Math.max(0, (await readStreakDays(transaction, date)) - 1);
  const daysAfter = await countSyncedGoalDaysAfter(transaction, date);
  // The read of the streak's paid dates is needed only when a week is complete.
  if (!isStreakBonusDue(daysBefore, daysAfter, 0)) {
    return false;
  }
  const paidDates = await transaction.getMany(
    paidStreakTable,
    listDates({
      from: shiftLocalDate(date, -daysBefore),
      to: shiftLocalDate(date, daysAfter),
    }),
  );
  return (
    !paidDates.has(date) &&
    isStreakBonusDue(daysBefore, daysAfter, paidDates.size)
  );
}

/** The server applies pending dates in ascending order, so later ones do not count yet. */
async function countSyncedGoalDaysAfter(
  transaction: Transaction,
  date: LocalDate,
): Promise<number> {
  for (let dayCount = 0; ; dayCount += 1) {
    const nextDate = shiftLocalDate(date, dayCount + 1);
    const synced = (await readWorkouts(transaction, [nextDate])).filter(
      ({syncState}) => syncState === 'synced',
    );
    if (!calculateActivity(nextDate, synced).goalMet) {
      return dayCount;
    }
  }
}

/** Rounds up to full weeks: a date that fills a gap completes a week that ends after it. */
async function readRewardedDays(
  transaction: Transaction,
  date: LocalDate,
): Promise<number> {
  const streakDays = Math.max(1, await readStreakDays(transaction, date));
  return Math.ceil(streakDays / STREAK_BONUS_DAYS) * STREAK_BONUS_DAYS;
}
