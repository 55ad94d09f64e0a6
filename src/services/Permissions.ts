/** `denied` can be requested again; `blocked` changes only in the phone's settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  checkBluetooth(): Promise<PermissionStatus>;
  requestBluetooth(): Promise<PermissionStatus>;
  /** Opens this app's page in the phone's settings. */
  openAppSettings(): Promise<void>;
  /** Opens the settings page that is closest to the Bluetooth switch. */
  openBluetoothSettings(): Promise<void>;
  /** Android only: up to version 11, a scan requires location services. */
  openLocationSettings(): Promise<void>;
}
