import type {Unsubscribe} from '../domain/subscription';

/** There is no start action: a notification never moves the belt. */
export type ForegroundAction = 'pause' | 'stop';

export interface ForegroundContent {
  title: string;
  body: string;
  actions: ForegroundAction[];
}

/**
 * Android's `connectedDevice` foreground service, which keeps the process and
 * its timers running. On iOS every method does nothing.
 */
export interface ForegroundService {
  /**
   * Starts the service, or updates its notification. Android 12 and later
   * refuse a start while the app is in the background.
   */
  show(content: ForegroundContent): Promise<void>;
  stop(): Promise<void>;
  onAction(listener: (action: ForegroundAction) => void): Unsubscribe;
}
