import type {Reminder} from '../domain/reminder';
import type {PermissionStatus} from './Permissions';

export interface ScheduledReminder extends Reminder {
  title: string;
  body: string;
  /** One notification fires at each of these future times. */
  occurrenceTimesMs: number[];
}

/** Local notifications that the phone fires while the app is not running. */
export interface ReminderScheduler {
  /** Replaces every pending notification of the reminder with the same id. */
  schedule(reminder: ScheduledReminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The permission covers every notification of the app. */
  checkPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
