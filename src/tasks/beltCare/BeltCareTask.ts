import {
  addBeltUse,
  beltCareByDeviceSchema,
  getBeltCare,
  type BeltCare,
  type BeltCareByDevice,
} from '../../domain/beltCare';
import type {Projection} from '../../storage/WorkoutRepository';
import {
  markBeltCareFailed,
  selectDueBelts,
  setBeltCare,
} from '../../store/beltCareSlice';
import {selectSavedDevices} from '../../store/devicesSlice';
import {observeStore} from '../../store/observeStore';
import type {ReminderTask} from '../reminders/ReminderTask';
import type {TaskContext} from '../TaskContext';

/** Counts each pad's use since its last lubrication. The totals name no user. */
export class BeltCareTask {
  private readonly stored: Projection<BeltCareByDevice>;

  constructor(
    private readonly context: TaskContext,
    private readonly reminders: ReminderTask,
  ) {
    this.stored = context.workouts.addProjection({
      name: 'beltCare',
      schema: beltCareByDeviceSchema,
      defaultValue: {},
      applyChange: (byDevice, {cause, added}) =>
        cause === 'record' ? added.reduce(addBeltUse, byDevice) : byDevice,
    });
  }

  /** Call once, after the devices are loaded. */
  start(): void {
    const {store, workouts} = this.context;
    workouts.onChange(({cause}) => cause === 'record' && this.refresh());
    observeStore(store, selectSavedDevices, () => this.refresh());
    observeStore(store, selectDueBelts, belts =>
      this.reminders.setBeltCareDue(belts.map(({device}) => device.name)),
    );
  }

  /** Reads the totals and drops those of removed devices. Never rejects. */
  async refresh(): Promise<void> {
    const {store, services} = this.context;
    try {
      await this.update(byDevice => {
        const devices = selectSavedDevices(store.getState());
        const entries = Object.entries(byDevice);
        const kept = entries.filter(([deviceId]) =>
          devices.some(({id}) => id === deviceId),
        );
        return kept.length < entries.length
          ? Object.fromEntries(kept)
          : byDevice;
      });
    } catch (error) {
      services.crashReporter.recordError('storage', error);
      store.dispatch(markBeltCareFailed());
    }
  }

  /** Resets the totals. Rejects, and changes nothing, when storage fails. */
  markDone(deviceId: string): Promise<void> {
    const now = new Date(this.context.services.clock.now());
    return this.edit(deviceId, {
      durationSec: 0,
      distanceM: 0,
      lubricatedAt: now.toISOString(),
    });
  }

  setIntervalHours(deviceId: string, intervalHours: number): Promise<void> {
    return this.edit(deviceId, {intervalHours});
  }

  private edit(deviceId: string, changes: Partial<BeltCare>): Promise<void> {
    return this.update(byDevice => ({
      ...byDevice,
      [deviceId]: {...getBeltCare(byDevice, deviceId), ...changes},
    }));
  }

  private async update(
    transform: (current: BeltCareByDevice) => BeltCareByDevice,
  ): Promise<void> {
    const byDevice = await this.stored.update(transform);
    this.context.store.dispatch(setBeltCare(byDevice));
  }
}
