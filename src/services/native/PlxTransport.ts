import {
  BleError,
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
  type Device,
} from 'react-native-ble-plx';
import {createEmitter, type Unsubscribe} from '../../domain/subscription';
import type {AppLifecycle} from '../AppLifecycle';
import {
  LocationOffError,
  type BleAdvertisement,
  type BleConnection,
  type BleTransport,
  type BluetoothState,
} from '../BleTransport';
import {decodeBase64} from './base64';
import type {NativePermissions} from './NativePermissions';
import {cancelConnection, PlxConnection} from './PlxConnection';

const RESTORE_STATE_IDENTIFIER = 'app.treadle.bluetooth';
const MIN_RSSI = -127;

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
  [State.Resetting]: 'unknown',
  [State.Unknown]: 'unknown',
};

function convertAdvertisement(device: Device): BleAdvertisement {
  return {
    bleId: device.id,
    // `name` can be a stale value from the operating system's cache.
    name: device.localName ?? device.name ?? '',
    rssi: device.rssi ?? MIN_RSSI,
    serviceUuids: (device.serviceUUIDs ?? []).map(uuid => uuid.toLowerCase()),
    serviceData: Object.fromEntries(
      Object.entries(device.serviceData ?? {}).map(([uuid, value]) => [
        uuid.toLowerCase(),
        decodeBase64(value),
      ]),
    ),
    manufacturerData: device.manufacturerData
      ? decodeBase64(device.manufacturerData)
      : undefined,
  };
}

function convertScanError(error: Error): Error {
  return error instanceof BleError &&
    error.errorCode === BleErrorCode.LocationServicesDisabled
    ? new LocationOffError()
    : error;
}

/**
 * BleTransport on react-native-ble-plx.
 *
 * Creating a manager makes iOS show its Bluetooth prompt, so the manager is
 * created only once the permission is granted, and the state is `unauthorized`
 * until then. With the permission it is created at launch, as state
 * restoration requires.
 */
export class PlxTransport implements BleTransport {
  private manager: BleManager | undefined;
  private state: BluetoothState = 'unknown';
  private readonly stateChanges = createEmitter<BluetoothState>();

  constructor(
    private readonly permissions: NativePermissions,
    lifecycle: AppLifecycle,
  ) {
    permissions.bluetoothGrants.subscribe(() => this.getManager());
    // The user can grant the permission in the phone's settings.
    lifecycle.onChange(() => this.checkPermission());
    void this.checkPermission();
  }

  onState(listener: (state: BluetoothState) => void): Unsubscribe {
    const unsubscribe = this.stateChanges.subscribe(listener);
    listener(this.state);
    return unsubscribe;
  }

  scan(
    onAdvertisement: (advertisement: BleAdvertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe {
    const manager = this.getManager();
    // No service filter: many pads advertise only a name.
    manager
      .startDeviceScan(
        null,
        {allowDuplicates: true, scanMode: ScanMode.LowLatency},
        (error, device) => {
          if (error) {
            onError(convertScanError(error));
          } else if (device) {
            onAdvertisement(convertAdvertisement(device));
          }
        },
      )
      .catch(error => onError(convertScanError(error)));
    return () => {
      manager.stopDeviceScan().catch(onError);
    };
  }

  connect(bleId: string, signal: AbortSignal): Promise<BleConnection> {
    const manager = this.getManager();
    return new Promise((resolve, reject) => {
      const cancelAttempt = (error: unknown): void => {
        signal.removeEventListener('abort', handleAbort);
        void cancelConnection(manager, bleId);
        reject(error);
      };
      const handleAbort = (): void => cancelAttempt(createAbortError(bleId));
      signal.addEventListener('abort', handleAbort);
      openConnection(manager, bleId, signal).then(
        connection => {
          signal.removeEventListener('abort', handleAbort);
          resolve(connection);
        },
        // After an abort, a second cancellation could end a newer attempt.
        error => (signal.aborted ? reject(error) : cancelAttempt(error)),
      );
    });
  }

  private async checkPermission(): Promise<void> {
    if (!this.manager) {
      await this.permissions.checkBluetooth();
    }
    if (!this.manager) {
      this.setState('unauthorized');
    }
  }

  private getManager(): BleManager {
    if (!this.manager) {
      this.manager = new BleManager({
        restoreStateIdentifier: RESTORE_STATE_IDENTIFIER,
        // Required by the library. `connect` adopts a restored peripheral.
        restoreStateFunction: () => {},
      });
      this.setState('unknown');
      this.manager.onStateChange(
        state => this.setState(BLUETOOTH_STATES[state]),
        true,
      );
    }
    return this.manager;
  }

  private setState(state: BluetoothState): void {
    if (state !== this.state) {
      this.state = state;
      this.stateChanges.emit(state);
    }
  }
}

function createAbortError(bleId: string): Error {
  return new Error(`connection to bleId ${bleId} was aborted`);
}

async function openConnection(
  manager: BleManager,
  bleId: string,
  signal: AbortSignal,
): Promise<BleConnection> {
  // After state restoration iOS holds the connection and refuses a second one.
  const isConnected = await manager.isDeviceConnected(bleId);
  if (!isConnected && !signal.aborted) {
    await manager.connectToDevice(bleId);
    if (signal.aborted) {
      // The cancellation reached the native module before the connection request.
      await cancelConnection(manager, bleId);
    }
  }
  if (signal.aborted) {
    throw createAbortError(bleId);
  }
  const connection = new PlxConnection(manager, bleId);
  await connection.discoverCharacteristics();
  return connection;
}
