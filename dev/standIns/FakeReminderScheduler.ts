import type {PermissionStatus} from '../../src/services/Permissions';
import type {
  ReminderScheduler,
  ScheduledReminder,
} from '../../src/services/ReminderScheduler';

export class FakeReminderScheduler implements ReminderScheduler {
  /** The pending reminders, by id. */
  readonly scheduled = new Map<string, ScheduledReminder>();
  permissionStatus: PermissionStatus = 'granted';
  /** The user's response to the prompt, which appears only while `denied`. */
  promptResult: PermissionStatus = 'granted';
  promptCount = 0;
  shouldFail = false;

  async schedule(reminder: ScheduledReminder): Promise<void> {
    this.checkAvailable();
    this.scheduled.set(reminder.id, reminder);
  }

  async cancel(id: string): Promise<void> {
    this.checkAvailable();
    this.scheduled.delete(id);
  }

  async checkPermission(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'denied') {
      this.promptCount += 1;
      this.permissionStatus = this.promptResult;
    }
    return this.permissionStatus;
  }

  private checkAvailable(): void {
    if (this.shouldFail) {
      throw new Error('reminder scheduler failed: shouldFail is true');
    }
  }
}
