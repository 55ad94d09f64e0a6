import type {Choice} from '../../components/ChoiceList';
import type {ReminderKind} from '../../domain/reminder';

export const REMINDER_APPEARANCE: Record<
  ReminderKind,
  Omit<Choice<ReminderKind>, 'value'>
> = {
  move: {
    icon: 'bell',
    title: 'Time to move',
    subtitle: 'Skipped during a workout',
  },
  goal: {
    icon: 'flag-checkered',
    title: 'Goal check',
    subtitle: 'Skipped once your goal is met',
  },
  device: {
    icon: 'water',
    title: 'Belt care',
    subtitle: 'Only when lubrication is due',
  },
};

/** In display order. `day` is the stored number, with 0 for Sunday. */
export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((name, index) => ({name, day: (index + 1) % 7}));

const DAY_SET_NAMES: Record<string, string> = {
  '1234560': 'Every day',
  '12345': 'Weekdays',
  '60': 'Weekends',
};

/** "Weekdays", "Saturdays" or "Mon, Wed, Fri". */
export function formatDays(days: number[]): string {
  const weekdays = WEEKDAYS.filter(({day}) => days.includes(day));
  return (
    DAY_SET_NAMES[weekdays.map(({day}) => day).join('')] ??
    weekdays
      .map(({name}) => (days.length === 1 ? `${name}s` : name.slice(0, 3)))
      .join(', ')
  );
}

/** "09:05" becomes "9:05", like the times in History. */
export function formatReminderTime(time: string): string {
  return time.replace(/^0/, '');
}
