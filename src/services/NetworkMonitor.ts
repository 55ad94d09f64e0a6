import type {Unsubscribe} from '../domain/subscription';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and after every change. */
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
