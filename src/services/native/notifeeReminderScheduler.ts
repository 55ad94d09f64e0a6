import notifee, {AlarmType, TriggerType} from '@notifee/react-native';
import {
  checkNotifications,
  requestNotifications,
} from 'react-native-permissions';
import type {ReminderScheduler} from '../ReminderScheduler';
import {combineStatuses} from './NativePermissions';
import {escapeText, prepareChannel} from './notificationContent';

/** Android delivers an inexact alarm within this time after its trigger time. */
const MAX_ALARM_DELAY_MS = 60 * 60 * 1000;

/** A trigger's id is `<reminder id>@<trigger time in ms>`. */
async function cancelTriggers(
  reminderId: string,
  shouldCancel: (triggerTimeMs: number) => boolean,
): Promise<void> {
  const triggerIds = (await notifee.getTriggerNotificationIds()).filter(id => {
    const [ownerId, timeMs] = id.split('@');
    return ownerId === reminderId && shouldCancel(Number(timeMs));
  });
  if (triggerIds.length > 0) {
    await notifee.cancelTriggerNotifications(triggerIds);
  }
}

/**
 * Creates one trigger an occurrence. A repeating trigger cannot omit one
 * occurrence, and on iOS it ignores its start date.
 */
export const notifeeReminderScheduler: ReminderScheduler = {
  async schedule({id, title, body, occurrenceTimesMs}) {
    await cancelTriggers(id, timeMs => {
      const overdueMs = Date.now() - timeMs;
      const isAwaitingDelivery =
        overdueMs >= 0 && overdueMs < MAX_ALARM_DELAY_MS;
      return !isAwaitingDelivery && !occurrenceTimesMs.includes(timeMs);
    });
    const android = await prepareChannel('reminders');
    for (const timestamp of occurrenceTimesMs) {
      // Notifee throws for a timestamp that has passed.
      if (timestamp > Date.now()) {
        await notifee.createTriggerNotification(
          {
            id: `${id}@${timestamp}`,
            title: escapeText(title),
            body: escapeText(body),
            android,
            ios: {sound: 'default'},
          },
          {
            type: TriggerType.TIMESTAMP,
            timestamp,
            alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
          },
        );
      }
    }
  },

  cancel: id => cancelTriggers(id, () => true),

  async checkPermission() {
    return combineStatuses([(await checkNotifications()).status]);
  },

  async requestPermission() {
    const {status} = await requestNotifications(['alert', 'sound']);
    return combineStatuses([status]);
  },
};
