import type {Unsubscribe} from '../../domain/subscription';
import {
  LocationOffError,
  type BluetoothState,
} from '../../services/BleTransport';
import type {PermissionStatus} from '../../services/Permissions';
import {
  addFoundDevice,
  resetScan,
  selectScanPhase,
  setScanPhase,
  type ScanPhase,
} from '../../store/devicesSlice';
import type {TaskContext} from '../TaskContext';

export const SCAN_DURATION_MS = 15_000;

const UNAVAILABLE_PHASES = {
  off: 'bluetoothOff',
  unauthorized: 'permissionBlocked',
  unsupported: 'unsupported',
  unknown: 'idle',
} as const;

/** The phases that the user resolves in the phone's settings. */
const SETTINGS_PHASES: ScanPhase[] = [
  'permissionDenied',
  'permissionBlocked',
  'locationOff',
];

/** Runs the scan, and starts it by itself once permission or Bluetooth returns. */
export class DeviceScanner {
  /** Incremented by `stop`, so that a late permission result is ignored. */
  private requestId = 0;
  private unsubscribeBluetooth?: Unsubscribe;
  private stopRadio?: Unsubscribe;

  constructor(private readonly context: TaskContext) {
    const {store, services} = context;
    services.lifecycle.onChange(isForeground => {
      const phase = selectScanPhase(store.getState());
      if (isForeground && SETTINGS_PHASES.includes(phase)) {
        void this.run(() => services.permissions.checkBluetooth());
      }
    });
  }

  start(): Promise<void> {
    const {store, services} = this.context;
    store.dispatch(resetScan());
    return this.run(() => services.permissions.requestBluetooth());
  }

  /** Keeps the devices found so far. */
  stop(phase: ScanPhase): void {
    this.requestId += 1;
    this.unsubscribeBluetooth?.();
    this.unsubscribeBluetooth = undefined;
    this.setPhase(phase);
  }

  private async run(
    getPermission: () => Promise<PermissionStatus>,
  ): Promise<void> {
    const {store, services} = this.context;
    this.stop(selectScanPhase(store.getState()));
    const {requestId} = this;
    try {
      const permission = await getPermission();
      if (requestId !== this.requestId) {
        return;
      }
      if (permission === 'granted') {
        this.unsubscribeBluetooth = services.connector.onBluetoothState(state =>
          this.handleBluetoothState(state),
        );
      } else {
        this.setPhase(
          permission === 'denied' ? 'permissionDenied' : 'permissionBlocked',
        );
      }
    } catch (error) {
      this.handleError(error);
    }
  }

  private handleBluetoothState(state: BluetoothState): void {
    if (state !== 'on') {
      this.setPhase(UNAVAILABLE_PHASES[state]);
      return;
    }
    const {store, services} = this.context;
    this.setPhase('scanning');
    const cancelTimeout = services.clock.setTimeout(
      () => this.stop('finished'),
      SCAN_DURATION_MS,
    );
    const stopScan = services.connector.scan(
      device => store.dispatch(addFoundDevice(device)),
      error => this.handleError(error),
    );
    this.stopRadio = () => {
      cancelTimeout();
      stopScan();
    };
  }

  /** The Bluetooth subscription stays: switching Bluetooth off can cause the error. */
  private handleError(error: unknown): void {
    if (error instanceof LocationOffError) {
      this.setPhase('locationOff');
      return;
    }
    this.context.services.crashReporter.recordError('bluetooth', error);
    this.setPhase('failed');
  }

  private setPhase(phase: ScanPhase): void {
    this.stopRadio?.();
    this.stopRadio = undefined;
    this.context.store.dispatch(setScanPhase(phase));
  }
}
