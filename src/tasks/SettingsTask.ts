import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
} from '../domain/settings';
import {StoredValue} from '../storage/StoredValue';
import {setSettings} from '../store/settingsSlice';
import type {TaskContext} from './TaskContext';

/** Keeps the phone's settings in storage and in the store. */
export class SettingsTask {
  private readonly stored: StoredValue<Settings>;

  constructor(private readonly context: TaskContext) {
    this.stored = new StoredValue(
      context.services.storage,
      'settings',
      settingsSchema,
      DEFAULT_SETTINGS,
    );
  }

  async load(): Promise<void> {
    this.context.store.dispatch(setSettings(await this.stored.read()));
  }

  /** Rejects, and keeps the previous settings, when the write fails. */
  async update(changes: Partial<Settings>): Promise<void> {
    const settings = await this.stored.update(current => ({
      ...current,
      ...changes,
    }));
    this.context.store.dispatch(setSettings(settings));
  }
}
