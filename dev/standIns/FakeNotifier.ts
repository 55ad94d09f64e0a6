import type {LocalNotification, Notifier} from '../../src/services/Notifier';

export class FakeNotifier implements Notifier {
  readonly notifications: LocalNotification[] = [];

  async notify(notification: LocalNotification): Promise<void> {
    this.notifications.push(notification);
  }
}
