import {addDays, format, parseISO} from 'date-fns';

/** A calendar date without a time zone, as `yyyy-MM-dd`. */
export type LocalDate = string;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export function toLocalDate(time: Date | number): LocalDate {
  return format(time, 'yyyy-MM-dd');
}

export function shiftLocalDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}
