import {
  addDays,
  differenceInCalendarDays,
  eachDayOfInterval,
  lightFormat,
  parseISO,
} from 'date-fns';

/** A calendar date without a time zone, as `yyyy-MM-dd`. */
export type LocalDate = string;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export function toLocalDate(time: Date | number): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

export function shiftLocalDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** Every date of `range`, oldest first. */
export function listDates({from, to}: DateRange): LocalDate[] {
  return eachDayOfInterval({start: parseISO(from), end: parseISO(to)}).map(
    toLocalDate,
  );
}

export function countDays({from, to}: DateRange): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;
}

/** "9:02", in the phone's time zone. */
export function formatTimeOfDay(timestamp: string): string {
  return lightFormat(new Date(timestamp), 'H:mm');
}
