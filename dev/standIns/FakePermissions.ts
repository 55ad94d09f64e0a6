import type {
  Permissions,
  PermissionStatus,
} from '../../src/services/Permissions';

export class FakePermissions implements Permissions {
  bluetoothStatus: PermissionStatus = 'granted';
  /** The user's response to the prompt, which appears only while `denied`. */
  promptResult: PermissionStatus = 'granted';
  readonly openedSettings: Array<'app' | 'bluetooth' | 'location'> = [];

  async checkBluetooth(): Promise<PermissionStatus> {
    return this.bluetoothStatus;
  }

  async requestBluetooth(): Promise<PermissionStatus> {
    if (this.bluetoothStatus === 'denied') {
      this.bluetoothStatus = this.promptResult;
    }
    return this.bluetoothStatus;
  }

  async openAppSettings(): Promise<void> {
    this.openedSettings.push('app');
  }

  async openBluetoothSettings(): Promise<void> {
    this.openedSettings.push('bluetooth');
  }

  async openLocationSettings(): Promise<void> {
    this.openedSettings.push('location');
  }
}
