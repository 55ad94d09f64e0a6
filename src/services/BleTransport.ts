import type {Unsubscribe} from '../domain/subscription';

export type BluetoothState =
  'on' | 'off' | 'unauthorized' | 'unsupported' | 'unknown';

/** Every UUID in this file is in the lowercase 128-bit form. */
export interface BleAdvertisement {
  bleId: string;
  name: string;
  rssi: number;
  serviceUuids: string[];
  serviceData: Record<string, Uint8Array>;
  /** Begins with the two-byte company identifier. */
  manufacturerData?: Uint8Array;
}

export interface BleCharacteristic {
  serviceUuid: string;
  uuid: string;
  isReadable: boolean;
  isWritableWithResponse: boolean;
  isWritableWithoutResponse: boolean;
  /** True for notifications and for indications. */
  isNotifiable: boolean;
}

export interface BleConnection {
  readonly characteristics: BleCharacteristic[];
  read(characteristic: BleCharacteristic): Promise<Uint8Array>;
  /** Writes with response where the characteristic supports it. */
  write(characteristic: BleCharacteristic, value: Uint8Array): Promise<void>;
  /** The subscription ends with the connection. */
  subscribe(
    characteristic: BleCharacteristic,
    listener: (value: Uint8Array) => void,
  ): void;
  /** Called once when the connection is lost, and not after `close`. */
  onDisconnect(listener: () => void): Unsubscribe;
  close(): Promise<void>;
}

/** The phone's Bluetooth Low Energy radio. */
export interface BleTransport {
  /** Calls `listener` with the current state and after every change. */
  onState(listener: (state: BluetoothState) => void): Unsubscribe;
  scan(
    onAdvertisement: (advertisement: BleAdvertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /** Connects, requests a large MTU and discovers services, until `signal` aborts. */
  connect(bleId: string, signal: AbortSignal): Promise<BleConnection>;
}

/** A scan's error on Android 11 and earlier while location services are off. */
export class LocationOffError extends Error {
  constructor() {
    super('a Bluetooth scan requires location services, which are off');
  }
}
