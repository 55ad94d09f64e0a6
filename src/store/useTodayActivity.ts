import {
  addToActivity,
  calculateActivity,
  type DailyActivity,
  type Goals,
} from '../domain/activity';
import type {LocalDate} from '../domain/localDate';
import type {UserProfile} from '../domain/profile';
import {useListWorkoutsQuery} from './historyApi';
import {useAppSelector} from './hooks';
import {selectLiveWorkouts} from './sessionSlice';

interface TodayActivity {
  /** Undefined until the stored workouts are read. */
  activity: DailyActivity | undefined;
  /** Those of the day's first workout, or else the profile's. */
  goals: Goals;
  isError: boolean;
}

/** Today's totals with the active session. The caller renders on every status. */
export function useTodayActivity(
  profile: UserProfile,
  today: LocalDate,
): TodayActivity {
  const {id: userId, goalSteps, goalMinutes} = profile;
  const liveWorkouts = useAppSelector(selectLiveWorkouts);
  const {currentData: saved, isError} = useListWorkoutsQuery({
    userId,
    from: today,
    to: today,
  });
  const activity =
    saved &&
    liveWorkouts
      .filter(live => live.userId === userId && live.localDate === today)
      .filter(live => !saved.some(workout => workout.id === live.id))
      .map(live => ({goalSteps, goalMinutes, ...live}))
      .reduce(addToActivity, calculateActivity(today, saved));
  return {
    activity,
    goals: activity?.goals ?? {goalSteps, goalMinutes},
    isError,
  };
}
