import type {
  DeviceCommand,
  DeviceDescription,
  DeviceStatus,
} from '../domain/device';
import type {Unsubscribe} from '../domain/subscription';

/**
 * One connection to one device. It hides the wire format and the model's
 * quirks, and is never reused after a disconnect.
 */
export interface DeviceLink {
  readonly description: DeviceDescription;
  /** The protocol's minimum time between two writes. */
  readonly writeIntervalMs: number;
  /** The value at which the elapsed-time counter returns to zero, if known. */
  readonly elapsedWrapSec?: number;
  /**
   * Queues `command`; only a later status confirms it.
   *
   * - `start` also resumes. It is written once, and only to a stationary
   *   device. It starts vibration after `setMode` selected a vibration mode.
   * - `setMode`, and `setIntensity` on a stationary device, are written with the
   *   next `start`. A `start` in a mode that the device lacks is dropped.
   * - `setSpeed` and `setIncline` replace a queued value, and are dropped
   *   unless the belt is running when their write slot arrives.
   * - `stop` discards queued commands and takes the next write slot. The caller
   *   repeats it until a status confirms it; a repeat may use a stronger frame.
   */
  send(command: DeviceCommand): void;
  /** A new listener also receives the latest status, asynchronously. */
  onStatus(listener: (status: DeviceStatus) => void): Unsubscribe;
  /** Called once when the connection is lost, and not after `close`. */
  onDisconnect(listener: () => void): Unsubscribe;
  close(): Promise<void>;
}
