import {
  addDays,
  addMonths,
  addWeeks,
  endOfISOWeek,
  endOfMonth,
  format,
  parseISO,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';
import type {DailyActivity} from './activity';
import {formatCount} from './format';
import {toLocalDate, type DateRange, type LocalDate} from './localDate';

export type PeriodKind = 'day' | 'week' | 'month';

export interface Period extends DateRange {
  kind: PeriodKind;
}

export const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

const ADD_PERIODS = {day: addDays, week: addWeeks, month: addMonths};

/** The period of `kind` that contains `date`. Weeks start on Monday. */
export function getPeriod(kind: PeriodKind, date: LocalDate): Period {
  if (kind === 'day') {
    return {kind, from: date, to: date};
  }
  const [getStart, getEnd] =
    kind === 'week'
      ? [startOfISOWeek, endOfISOWeek]
      : [startOfMonth, endOfMonth];
  const day = parseISO(date);
  return {kind, from: toLocalDate(getStart(day)), to: toLocalDate(getEnd(day))};
}

export function shiftPeriod({kind, from}: Period, periodCount: number): Period {
  return getPeriod(
    kind,
    toLocalDate(ADD_PERIODS[kind](parseISO(from), periodCount)),
  );
}

/** "17 June", with the year when it is not that of `today`. */
export function formatDate(
  date: LocalDate,
  today: LocalDate,
  pattern = 'd MMMM',
): string {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return format(parseISO(date), isThisYear ? pattern : `${pattern} yyyy`);
}

/** "Thursday, 17 June", with the year when it is not that of `today`. */
export function formatWeekdayDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, today, 'EEEE, d MMMM');
}

/** "Today", "Sunday, 13 June", "7 – 13 June" or "June 2027". */
export function formatPeriod(
  {kind, from, to}: Period,
  today: LocalDate,
): string {
  if (kind === 'day') {
    return from === today ? 'Today' : formatWeekdayDate(from, today);
  }
  if (kind === 'month') {
    return format(parseISO(from), 'MMMM yyyy');
  }
  return formatDateRange({from, to}, today);
}

/** "13 June", "7 – 13 June" or "28 Jun – 4 Jul". */
export function formatDateRange(
  {from, to}: DateRange,
  today: LocalDate,
): string {
  if (from === to) {
    return formatDate(from, today);
  }
  return from.slice(0, 7) === to.slice(0, 7)
    ? `${format(parseISO(from), 'd')} – ${formatDate(to, today)}`
    : `${formatDate(from, to, 'd MMM')} – ${formatDate(to, today, 'd MMM')}`;
}

/** The screen reader's text for a date in a chart or a calendar. */
export function describeDay(day: DailyActivity, today: LocalDate): string {
  const goal = day.goalMet ? ', goal met' : '';
  return `${formatWeekdayDate(day.date, today)}, ${formatCount(day.steps, 'step')}${goal}`;
}

export interface PeriodTotals {
  steps: number;
  distanceM: number;
  activeMin: number;
  calories: number;
  /** Over the dates up to and including today. */
  averageSteps: number;
}

export function calculatePeriodTotals(
  days: DailyActivity[],
  today: LocalDate,
): PeriodTotals {
  const sumField = (
    field: Exclude<keyof PeriodTotals, 'averageSteps'>,
  ): number => days.reduce((total, day) => total + day[field], 0);
  const elapsedDayCount = days.filter(day => day.date <= today).length;
  return {
    steps: sumField('steps'),
    distanceM: sumField('distanceM'),
    activeMin: sumField('activeMin'),
    calories: sumField('calories'),
    averageSteps: sumField('steps') / Math.max(1, elapsedDayCount),
  };
}

/**
 * The change in average daily steps, in whole percent. Averages keep periods of
 * different lengths comparable. Undefined when either period has no steps.
 */
export function calculateStepsChangePercent(
  current: PeriodTotals,
  previous: PeriodTotals,
): number | undefined {
  return current.steps > 0 && previous.steps > 0
    ? Math.round((current.averageSteps / previous.averageSteps - 1) * 100)
    : undefined;
}
