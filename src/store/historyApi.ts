import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import {
  miniSerializeError,
  type Dispatch,
  type SerializedError,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {DailyActivity} from '../domain/activity';
import {calculateBadges, type Badge} from '../domain/badges';
import type {DateRange, LocalDate} from '../domain/localDate';
import {shiftPeriod, type Period} from '../domain/periods';
import type {Units} from '../domain/profile';
import {getCurrentStreakDays, type LifetimeSummary} from '../domain/records';
import type {Unsubscribe} from '../domain/subscription';
import type {Workout, WorkoutKey} from '../domain/workout';
import type {WorkoutPoints} from '../domain/workoutPoints';
import type {
  WorkoutCounts,
  WorkoutRepository,
} from '../storage/WorkoutRepository';

type RepositoryCall = (workouts: WorkoutRepository) => Promise<unknown>;

/** The user id is part of every cache key, so no user sees another's data. */
type ForUser<Arguments = unknown> = Arguments & {userId: string};

export interface PeriodHistory {
  period: Period;
  workouts: Workout[];
  days: DailyActivity[];
  /** The rollups of the period before. */
  previousDays: DailyActivity[];
  /** False when the user has no workout in any period. */
  hasAnyWorkout: boolean;
}

async function readPeriodHistory(
  repository: WorkoutRepository,
  userId: string,
  period: Period,
): Promise<PeriodHistory> {
  const [workouts, days, previousDays, {workoutCount}] = await Promise.all([
    repository.list(userId, period),
    repository.listActivity(userId, period),
    repository.listActivity(userId, shiftPeriod(period, -1)),
    repository.getCounts(userId),
  ]);
  return {
    period,
    workouts,
    days,
    previousDays,
    hasAnyWorkout: workoutCount > 0,
  };
}

/** A missing result becomes `null`, because RTK Query reserves `undefined`. */
const callRepository: BaseQueryFn<
  RepositoryCall,
  unknown,
  SerializedError
> = async (call, {extra}) => {
  try {
    const {workouts} = extra as {workouts: WorkoutRepository};
    return {data: (await call(workouts)) ?? null};
  } catch (error) {
    return {error: miniSerializeError(error)};
  }
};

/** Cached reads of the workout repository, which is the thunk argument `workouts`. */
export const historyApi = createApi({
  reducerPath: 'history',
  baseQuery: callRepository,
  tagTypes: ['History'],
  endpoints: build => ({
    /** Oldest first. */
    listWorkouts: build.query<Workout[], ForUser<DateRange>>({
      query:
        ({userId, ...range}) =>
        workouts =>
          workouts.list(userId, range),
      providesTags: ['History'],
    }),
    getPeriodHistory: build.query<PeriodHistory, ForUser<Period>>({
      query:
        ({userId, ...period}) =>
        workouts =>
          readPeriodHistory(workouts, userId, period),
      providesTags: ['History'],
    }),
    getWorkout: build.query<Workout | null, ForUser<WorkoutKey>>({
      query:
        ({userId, ...key}) =>
        workouts =>
          workouts.get(userId, key),
      providesTags: ['History'],
    }),
    getWorkoutPoints: build.query<WorkoutPoints | null, ForUser<WorkoutKey>>({
      query:
        ({userId, ...key}) =>
        workouts =>
          workouts.getPoints(userId, key),
      providesTags: ['History'],
    }),
    getWorkoutCounts: build.query<WorkoutCounts, ForUser>({
      query:
        ({userId}) =>
        workouts =>
          workouts.getCounts(userId),
      providesTags: ['History'],
    }),
    /** One rollup for every date of the range, oldest first. */
    listActivity: build.query<DailyActivity[], ForUser<DateRange>>({
      query:
        ({userId, ...range}) =>
        workouts =>
          workouts.listActivity(userId, range),
      providesTags: ['History'],
    }),
    getRecords: build.query<LifetimeSummary, ForUser>({
      query:
        ({userId}) =>
        workouts =>
          workouts.getSummary(userId),
      providesTags: ['History'],
    }),
    getStreakDays: build.query<number, ForUser<{today: LocalDate}>>({
      query:
        ({userId, today}) =>
        async workouts =>
          getCurrentStreakDays(await workouts.getSummary(userId), today),
      providesTags: ['History'],
    }),
    listBadges: build.query<Badge[], ForUser<{units: Units}>>({
      query:
        ({userId, units}) =>
        async workouts =>
          calculateBadges(await workouts.getSummary(userId), units),
      providesTags: ['History'],
    }),
    deleteWorkout: build.mutation<null, ForUser<WorkoutKey>>({
      query:
        ({userId, ...key}) =>
        workouts =>
          workouts.delete(userId, key),
    }),
  }),
});

export function refetchHistory(): UnknownAction {
  return historyApi.util.invalidateTags(['History']);
}

/** Refetches the queries after every change in `workouts`. */
export function invalidateHistoryOnChange(
  workouts: WorkoutRepository,
  dispatch: Dispatch,
): Unsubscribe {
  return workouts.onChange(() => dispatch(refetchHistory()));
}

export const {
  useListWorkoutsQuery,
  useGetPeriodHistoryQuery,
  useGetWorkoutQuery,
  useGetWorkoutPointsQuery,
  useGetWorkoutCountsQuery,
  useListActivityQuery,
  useGetRecordsQuery,
  useGetStreakDaysQuery,
  useListBadgesQuery,
  useDeleteWorkoutMutation,
} = historyApi;
