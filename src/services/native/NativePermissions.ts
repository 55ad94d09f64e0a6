import {Linking, Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import {createEmitter} from '../../domain/subscription';
import type {Permissions, PermissionStatus} from '../Permissions';

const ANDROID_12_API_LEVEL = 31;

function listBluetoothPermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [
        PERMISSIONS.ANDROID.BLUETOOTH_SCAN,
        PERMISSIONS.ANDROID.BLUETOOTH_CONNECT,
      ]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
}

/**
 * Returns the most restrictive of `statuses`. `unavailable` counts as granted:
 * there is nothing to request, and the Bluetooth state reports the cause.
 */
export function combineStatuses(statuses: LibraryStatus[]): PermissionStatus {
  if (statuses.includes(RESULTS.BLOCKED)) {
    return 'blocked';
  }
  return statuses.includes(RESULTS.DENIED) ? 'denied' : 'granted';
}

export class NativePermissions implements Permissions {
  /** Emits whenever a check or a request finds Bluetooth permitted. */
  readonly bluetoothGrants = createEmitter();

  async checkBluetooth(): Promise<PermissionStatus> {
    const statuses = await checkMultiple(listBluetoothPermissions());
    return this.publishStatus(Object.values(statuses));
  }

  async requestBluetooth(): Promise<PermissionStatus> {
    const statuses = Object.values(
      await requestMultiple(listBluetoothPermissions()),
    );
    // With the radio off, iOS answers a request with `unavailable` regardless
    // of the authorization. A check reads the authorization itself.
    return statuses.includes(RESULTS.UNAVAILABLE)
      ? this.checkBluetooth()
      : this.publishStatus(statuses);
  }

  openAppSettings(): Promise<void> {
    return openSettings('application');
  }

  /** iOS has no public link to its Bluetooth settings. */
  openBluetoothSettings(): Promise<void> {
    return Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
      : this.openAppSettings();
  }

  openLocationSettings(): Promise<void> {
    return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  }

  private publishStatus(statuses: LibraryStatus[]): PermissionStatus {
    const status = combineStatuses(statuses);
    if (status === 'granted') {
      this.bluetoothGrants.emit();
    }
    return status;
  }
}
