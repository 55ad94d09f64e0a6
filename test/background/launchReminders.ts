import {format} from 'date-fns';
import type {Reminder, ReminderKind} from '../../src/domain/reminder';
import {createFakeServices} from '../support/createFakeServices';
import {launchRuntime} from '../support/launchRuntime';

/** Daily at 18:00. The test clock starts on Thursday at 09:00. */
export function createReminder(
  kind: ReminderKind,
  changes: Partial<Reminder> = {},
) {
  return {
    id: kind,
    kind,
    time: '18:00',
    days: [0, 1, 2, 3, 4, 5, 6],
    enabled: true,
    ...changes,
  };
}

export async function launchReminders(phone = createFakeServices()) {
  const app = await launchRuntime(phone);
  const getNextTime = (id: string) => {
    const timeMs = phone.reminders.scheduled.get(id)?.occurrenceTimesMs[0];
    return timeMs && format(timeMs, 'EEE HH:mm');
  };
  const returnToApp = () => {
    phone.lifecycle.setForeground(true);
    return app.advance(0);
  };
  return {...app, reminders: app.tasks.reminders, getNextTime, returnToApp};
}
