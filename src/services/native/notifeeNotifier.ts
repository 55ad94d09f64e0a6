import notifee from '@notifee/react-native';
import type {Notifier} from '../Notifier';
import {escapeText, prepareChannel} from './notificationContent';
import {notifeeReminderScheduler} from './notifeeReminderScheduler';

export const notifeeNotifier: Notifier = {
  async notify({topic, title, body}) {
    if ((await notifeeReminderScheduler.checkPermission()) === 'granted') {
      await notifee.displayNotification({
        id: topic,
        title: escapeText(title),
        body: escapeText(body),
        android: await prepareChannel('activity'),
        ios: {sound: 'default'},
      });
    }
  },
};
