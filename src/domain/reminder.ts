import {addDays, set} from 'date-fns';
import {z} from 'zod';

export const REMINDER_KINDS = ['move', 'goal', 'device'] as const;
export const MAX_REMINDER_COUNT = 12;

export const reminderSchema = z.object({
  id: z.string(),
  kind: z.enum(REMINDER_KINDS),
  /** Local time, as `HH:mm`. */
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time'),
  /** Day 0 is Sunday. */
  days: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day'),
  enabled: z.boolean(),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderKind = Reminder['kind'];

/**
 * The first `count` occurrences after `afterMs`, in epoch milliseconds. Each is
 * computed on its own date, so that it keeps its local time across daylight
 * saving changes.
 */
export function listOccurrenceTimes(
  {time, days}: Reminder,
  afterMs: number,
  count: number,
): number[] {
  const [hours, minutes] = time.split(':').map(Number);
  const timesMs: number[] = [];
  for (let dayOffset = 0; timesMs.length < count; dayOffset += 1) {
    const occurrence = set(addDays(afterMs, dayOffset), {
      hours,
      minutes,
      seconds: 0,
      milliseconds: 0,
    });
    if (occurrence.getTime() > afterMs && days.includes(occurrence.getDay())) {
      timesMs.push(occurrence.getTime());
    }
  }
  return timesMs;
}
