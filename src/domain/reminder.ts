import {addDays, set} from 'date-fns';
import {z} from 'zod';

export const REMINDER_KINDS = ['move', 'goal', 'device'] as const;
export const MAX_REMINDER_COUNT = 12;

export const reminderSchema = z.object({
  id: z.string().regex(/^[\w-]+$/),
  kind: z.enum(REMINDER_KINDS),
  /** Local time, as `HH:mm`. */
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time'),
  /** Day 0 is Sunday. */
  days: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day'),
  enabled: z.boolean(),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderKind = Reminder['kind'];

export const reminderListSchema = z
  .array(reminderSchema)
  .max(
    MAX_REMINDER_COUNT,
    `You can have up to ${MAX_REMINDER_COUNT} reminders`,
  );

/** One suggestion of each kind, all switched off. */
export const DEFAULT_REMINDERS: Reminder[] = [
  {
    id: 'move',
    kind: 'move',
    time: '11:00',
    days: [1, 2, 3, 4, 5],
    enabled: false,
  },
  {
    id: 'goal',
    kind: 'goal',
    time: '18:00',
    days: [0, 1, 2, 3, 4, 5, 6],
    enabled: false,
  },
  {id: 'device', kind: 'device', time: '10:00', days: [6], enabled: false},
];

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
