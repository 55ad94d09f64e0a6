import {Mutex} from 'async-mutex';
import {
  DEFAULT_REMINDERS,
  reminderListSchema,
  reminderSchema,
  type Reminder,
} from '../../domain/reminder';
import type {PermissionStatus} from '../../services/Permissions';
import type {ScheduledReminder} from '../../services/ReminderScheduler';
import {keepValidItems, RepairableValue} from '../../storage/RepairableValue';
import {selectProfile} from '../../store/accountSlice';
import {observeStore} from '../../store/observeStore';
import {
  setNotificationPermission,
  setReminders,
  setRemindersFailed,
} from '../../store/remindersSlice';
import {selectIsSessionActive} from '../../store/sessionSlice';
import type {GoalMonitor} from '../background/GoalMonitor';
import type {TaskContext} from '../TaskContext';
import {planReminders} from './planReminders';

/**
 * Stores the phone's reminders and keeps their pending notifications current.
 * No reminder fires while no user is signed in or continuing as a guest.
 */
export class ReminderTask {
  private readonly stored: RepairableValue<Reminder[]>;
  private readonly mutex = new Mutex();
  /** What this process last scheduled, by reminder id. Null: cancelled. */
  private readonly appliedPlans = new Map<string, ScheduledReminder | null>();
  private dueDeviceNames: string[] = [];
  private isStarted = false;

  constructor(
    private readonly context: TaskContext,
    private readonly goalMonitor: GoalMonitor,
  ) {
    this.stored = new RepairableValue(context.services, {
      key: 'reminders',
      schema: reminderListSchema,
      recoverySchema: keepValidItems(reminderSchema),
      defaultValue: DEFAULT_REMINDERS,
    });
  }

  /** Call once, after the profile is loaded. */
  start(): void {
    const {store, services} = this.context;
    const refresh = (): Promise<void> => this.refresh();
    this.isStarted = true;
    // The permission and the time zone can change while the app is away.
    services.lifecycle.onChange(isForeground => isForeground && refresh());
    this.goalMonitor.metDateChanges.subscribe(refresh);
    observeStore(store, state => selectProfile(state)?.id, refresh);
    observeStore(store, selectIsSessionActive, refresh);
  }

  /** Reads the reminders, checks the permission and schedules. Never rejects. */
  async refresh(): Promise<void> {
    const {store, services} = this.context;
    try {
      await this.mutex.runExclusive(() => this.applySchedule());
      store.dispatch(setRemindersFailed(false));
    } catch (error) {
      services.crashReporter.recordError('service', error);
      store.dispatch(setRemindersFailed(true));
    }
  }

  /**
   * Adds `reminder`, or replaces the one with its id, and asks for the
   * permission if it is enabled. Rejects, and changes nothing, when the list
   * would fail `reminderListSchema` or the write fails.
   */
  async save(reminder: Reminder): Promise<void> {
    await this.update(list =>
      list.some(({id}) => id === reminder.id)
        ? list.map(other => (other.id === reminder.id ? reminder : other))
        : [...list, reminder],
    );
    await (reminder.enabled ? this.requestPermission() : this.refresh());
  }

  async remove(id: string): Promise<void> {
    try {
      // Cancelled first: once the id has left storage, nothing can cancel it.
      await this.mutex.runExclusive(async () => {
        this.appliedPlans.delete(id);
        await this.context.services.reminders.cancel(id);
        await this.update(list => list.filter(reminder => reminder.id !== id));
      });
    } finally {
      await this.refresh();
    }
  }

  /** Shows the system prompt, if the phone still offers it. */
  async requestPermission(): Promise<PermissionStatus> {
    const status = await this.context.services.reminders.requestPermission();
    await this.refresh();
    return status;
  }

  /** The action beside "Notifications off": the prompt, or else the phone's settings. */
  async allowNotifications(): Promise<void> {
    if ((await this.requestPermission()) === 'blocked') {
      await this.context.services.permissions.openAppSettings();
    }
  }

  /** `device` reminders fire only while `deviceNames` is not empty. */
  setBeltCareDue(deviceNames: string[]): void {
    this.dueDeviceNames = deviceNames;
    if (this.isStarted) {
      void this.refresh();
    }
  }

  private async update(
    transform: (list: Reminder[]) => Reminder[],
  ): Promise<void> {
    const list = await this.stored.update(current =>
      reminderListSchema.parse(transform(current)),
    );
    this.context.store.dispatch(setReminders(list));
  }

  private async applySchedule(): Promise<void> {
    const {store, services} = this.context;
    const permission = await services.reminders.checkPermission();
    store.dispatch(setNotificationPermission(permission));
    const reminders = await this.stored.read();
    store.dispatch(setReminders(reminders));

    const state = store.getState();
    const canFire = permission === 'granted' && selectProfile(state) !== null;
    const plans = planReminders(canFire ? reminders : [], {
      nowMs: services.clock.now(),
      isSessionActive: selectIsSessionActive(state),
      goalMetDate: this.goalMonitor.metDate,
      dueDeviceNames: this.dueDeviceNames,
    });
    await this.applyPlans(reminders, plans);
  }

  private async applyPlans(
    reminders: Reminder[],
    plans: ScheduledReminder[],
  ): Promise<void> {
    const {reminders: scheduler} = this.context.services;
    // Reminders that release pending notifications go first, so that the
    // total never exceeds the platform's limit.
    const changes = reminders
      .map(({id}) => {
        const plan = plans.find(other => other.id === id) ?? null;
        const growth =
          countOccurrences(plan) - countOccurrences(this.appliedPlans.get(id));
        return {id, plan, growth};
      })
      .filter(
        ({id, plan}) =>
          JSON.stringify(plan) !== JSON.stringify(this.appliedPlans.get(id)),
      )
      .sort((first, second) => first.growth - second.growth);
    for (const {id, plan} of changes) {
      this.appliedPlans.delete(id);
      await (plan ? scheduler.schedule(plan) : scheduler.cancel(id));
      this.appliedPlans.set(id, plan);
    }
  }
}

function countOccurrences(plan?: ScheduledReminder | null): number {
  return plan?.occurrenceTimesMs.length ?? 0;
}
