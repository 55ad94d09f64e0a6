export interface LocalNotification {
  /** A notification replaces a displayed one that has the same topic. */
  topic: 'goal' | 'workout' | 'connection';
  title: string;
  body: string;
}

export interface Notifier {
  /** Displays nothing, and resolves, without the notification permission. */
  notify(notification: LocalNotification): Promise<void>;
}
