import type {DeviceType, TargetUnit} from '../domain/device';
import type {Unsubscribe} from '../domain/subscription';
import type {BluetoothState} from '../services/BleTransport';
import type {DeviceLink} from './DeviceLink';

export interface DiscoveredDevice {
  bleId: string;
  advertisedName: string;
  /** Inferred from the advertisement. The link's description is authoritative. */
  type: DeviceType;
  rssi: number;
}

export interface ConnectionTarget {
  bleId: string;
  advertisedName: string;
  /** Set for a saved device, so that it never changes protocol. */
  protocol?: string;
  /** The saved device's unit. `mph` corrects a protocol that infers km/h. */
  targetUnit?: TargetUnit;
  isTargetUnitVerified?: boolean;
}

/** The device matches no protocol. Nothing was written to it. */
export class UnsupportedDeviceError extends Error {}

/** Finds devices and opens links to them. */
export interface DeviceConnector {
  /** Calls `listener` with the current state and after every change. */
  onBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Reports devices that may be supported, repeatedly, until unsubscribed. */
  scan(
    onDevice: (device: DiscoveredDevice) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /**
   * Connects, selects the protocol and reads the description. It writes no
   * motion command. It has no timeout: aborting `signal` rejects the promise.
   */
  connect(target: ConnectionTarget, signal: AbortSignal): Promise<DeviceLink>;
  /** The latest frames exchanged with `bleId`, as JSON for `npm run replay`. */
  exportFrameLog(bleId: string): string;
}
