import {z} from 'zod';
import type {DailyActivity} from './activity';
import {countDays, shiftLocalDate, type LocalDate} from './localDate';

const dayRecordSchema = z.object({value: z.number(), date: z.iso.date()});

/** Consecutive dates on which the goal was met. */
const streakSchema = z.object({
  from: z.iso.date(),
  to: z.iso.date(),
  dayCount: z.int(),
});

/** Totals, personal records and streaks. Its size is independent of the history. */
export const lifetimeSummarySchema = z.object({
  totalSteps: z.number(),
  totalDistanceM: z.number(),
  mostSteps: dayRecordSchema.optional(),
  mostDistanceM: dayRecordSchema.optional(),
  mostActiveMin: dayRecordSchema.optional(),
  longestStreak: streakSchema.optional(),
  latestStreak: streakSchema.optional(),
});

export type DayRecord = z.infer<typeof dayRecordSchema>;
type Streak = z.infer<typeof streakSchema>;
export type LifetimeSummary = z.infer<typeof lifetimeSummarySchema>;

export const EMPTY_SUMMARY: LifetimeSummary = {
  totalSteps: 0,
  totalDistanceM: 0,
};

/** `day` must be later than every date already in `summary`. A tie keeps the earlier record. */
export function appendToSummary(
  summary: LifetimeSummary,
  day: DailyActivity,
): LifetimeSummary {
  const {date} = day;
  const latestStreak = day.goalMet
    ? extendStreak(summary.latestStreak, date)
    : summary.latestStreak;
  const isLongest =
    (latestStreak?.dayCount ?? 0) > (summary.longestStreak?.dayCount ?? 0);
  return {
    totalSteps: summary.totalSteps + day.steps,
    totalDistanceM: summary.totalDistanceM + day.distanceM,
    mostSteps: pickRecord(summary.mostSteps, {value: day.steps, date}),
    mostDistanceM: pickRecord(summary.mostDistanceM, {
      value: day.distanceM,
      date,
    }),
    mostActiveMin: pickRecord(summary.mostActiveMin, {
      value: day.activeMin,
      date,
    }),
    longestStreak: isLongest ? latestStreak : summary.longestStreak,
    latestStreak,
  };
}

/** A streak that ended yesterday is current, because today's goal can still be met. */
export function getCurrentStreakDays(
  {latestStreak}: LifetimeSummary,
  today: LocalDate,
): number {
  return latestStreak && countDays({from: latestStreak.to, to: today}) <= 2
    ? latestStreak.dayCount
    : 0;
}

function extendStreak(streak: Streak | undefined, date: LocalDate): Streak {
  return streak && shiftLocalDate(streak.to, 1) === date
    ? {from: streak.from, to: date, dayCount: streak.dayCount + 1}
    : {from: date, to: date, dayCount: 1};
}

function pickRecord(
  record: DayRecord | undefined,
  candidate: DayRecord,
): DayRecord | undefined {
  return candidate.value > (record?.value ?? 0) ? candidate : record;
}
