import {createEmptyActivity, type DailyActivity} from '../../domain/activity';
import {
  listDates,
  type DateRange,
  type LocalDate,
} from '../../domain/localDate';
import type {Workout, WorkoutKey} from '../../domain/workout';
import {activityTable, dayTable} from './tables';
import type {Transaction} from './Transaction';
import {isInHistory} from './WorkoutEditor';

export async function readWorkouts(
  transaction: Transaction,
  dates: LocalDate[],
): Promise<Workout[]> {
  const days = await transaction.getMany(dayTable, dates);
  return [...days.values()].flatMap(day => day.workouts.filter(isInHistory));
}

export async function readWorkout(
  transaction: Transaction,
  {id, localDate}: WorkoutKey,
): Promise<Workout | undefined> {
  const workouts = await readWorkouts(transaction, [localDate]);
  return workouts.find(workout => workout.id === id);
}

export async function readActivity(
  transaction: Transaction,
  range: DateRange,
): Promise<DailyActivity[]> {
  const dates = listDates(range);
  const rollups = await transaction.getMany(activityTable, dates);
  return dates.map(date => rollups.get(date) ?? createEmptyActivity(date));
}
