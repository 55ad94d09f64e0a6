import {endOfDay, parseISO} from 'date-fns';
import type {LocalDate} from '../../domain/localDate';
import {
  listOccurrenceTimes,
  type Reminder,
  type ReminderKind,
} from '../../domain/reminder';
import {MAX_WORKOUT_SEC} from '../../domain/workout';
import type {ScheduledReminder} from '../../services/ReminderScheduler';

/** Notifee's limit of pending notifications is 50 on Android and 64 on iOS. */
const MAX_PENDING_COUNT = 48;

interface ReminderConditions {
  nowMs: number;
  isSessionActive: boolean;
  goalMetDate: LocalDate | null;
  /** The names of the devices whose belt care is due. */
  dueDeviceNames: string[];
}

function getText(
  kind: ReminderKind,
  dueDeviceNames: string[],
): Pick<ScheduledReminder, 'title' | 'body'> {
  switch (kind) {
    case 'move':
      return {
        title: 'Time to move',
        body: 'A short walk now counts towards today’s goal.',
      };
    case 'goal':
      return {
        title: 'Today’s goal is still open',
        body: 'There’s time for a walk to finish it.',
      };
    case 'device':
      return {
        title: 'Belt care is due',
        body: `Lubricate the belt of ${dueDeviceNames.join(' and ')}, then mark it as done.`,
      };
  }
}

/** Returns the time up to which occurrences of `kind` are skipped. */
function getSkipEndMs(
  kind: ReminderKind,
  {nowMs, isSessionActive, goalMetDate}: ReminderConditions,
): number {
  if (kind === 'move' && isSessionActive) {
    // Later occurrences stay scheduled, in case the app is terminated.
    return nowMs + MAX_WORKOUT_SEC * 1000;
  }
  if (kind === 'goal' && goalMetDate) {
    return Math.max(nowMs, endOfDay(parseISO(goalMetDate)).getTime());
  }
  return nowMs;
}

/** Returns the reminders that must fire, each with an equal share of the pending limit. */
export function planReminders(
  reminders: Reminder[],
  conditions: ReminderConditions,
): ScheduledReminder[] {
  const {dueDeviceNames} = conditions;
  const active = reminders.filter(
    ({enabled, kind}) =>
      enabled && (kind !== 'device' || dueDeviceNames.length > 0),
  );
  return active.map(reminder => ({
    ...reminder,
    ...getText(reminder.kind, dueDeviceNames),
    occurrenceTimesMs: listOccurrenceTimes(
      reminder,
      getSkipEndMs(reminder.kind, conditions),
      Math.floor(MAX_PENDING_COUNT / active.length),
    ),
  }));
}
