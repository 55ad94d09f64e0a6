import type {
  ConnectionTarget,
  DeviceConnector,
  DiscoveredDevice,
} from '../../src/devices/DeviceConnector';
import type {DeviceDescription} from '../../src/domain/device';
import {createEmitter} from '../../src/domain/subscription';
import type {BluetoothState} from '../../src/services/BleTransport';
import type {CancelTimer, Clock} from '../../src/services/Clock';
import {FAKE_PAD, FakeDevice} from './FakeDevice';
import {FakeDeviceLink} from './FakeDeviceLink';

const POLL_INTERVAL_MS = 250;

/** Finds and connects to the devices that `addDevice` created. */
export class FakeDeviceConnector implements DeviceConnector {
  readonly devices: FakeDevice[] = [];
  /** Every scan that was started, and those still running. */
  scanCount = 0;
  activeScanCount = 0;
  /** While set, every connection attempt rejects with it. */
  connectionError: Error | null = null;
  private bluetoothState: BluetoothState = 'on';
  private readonly bluetoothStates = createEmitter<BluetoothState>();

  constructor(private readonly clock: Clock) {}

  /** Adds a device that advertises its model as its name. The default is a pad. */
  addDevice(description: Partial<DeviceDescription> = {}) {
    const device = new FakeDevice(
      this.clock,
      {...FAKE_PAD, ...description},
      `fake-${this.devices.length + 1}`,
    );
    this.devices.push(device);
    return device;
  }

  setBluetoothState(state: BluetoothState) {
    this.bluetoothState = state;
    this.bluetoothStates.emit(state);
    if (state !== 'on') {
      this.devices.forEach(device => device.disconnections.emit());
    }
  }

  onBluetoothState(listener: (state: BluetoothState) => void) {
    listener(this.bluetoothState);
    return this.bluetoothStates.subscribe(listener);
  }

  scan(onDevice: (device: DiscoveredDevice) => void) {
    let cancelTimer: CancelTimer;
    const reportDevices = () => {
      cancelTimer = this.clock.setTimeout(reportDevices, 1000);
      this.devices
        .filter(device => device.isReachable)
        .forEach(device => onDevice(toDiscoveredDevice(device)));
    };
    this.scanCount += 1;
    this.activeScanCount += 1;
    reportDevices();
    return () => {
      this.activeScanCount -= 1;
      cancelTimer();
    };
  }

  /** Stays pending while the device is off or out of range, as on a phone. */
  async connect(target: ConnectionTarget, signal: AbortSignal) {
    const device = this.devices.find(({bleId}) => bleId === target.bleId);
    if (this.connectionError) {
      throw this.connectionError;
    }
    while (!device?.isReachable) {
      await new Promise<void>(resolve =>
        this.clock.setTimeout(resolve, POLL_INTERVAL_MS),
      );
      if (signal.aborted) {
        throw new Error(`connection to ${target.bleId} was aborted`);
      }
    }
    const {description} = device;
    const targetUnit = target.targetUnit ?? description.targetUnit;
    return new FakeDeviceLink(device, {...description, targetUnit});
  }

  exportFrameLog() {
    return '[]';
  }
}

export function toDiscoveredDevice(device: FakeDevice): DiscoveredDevice {
  const {model, type} = device.description;
  return {bleId: device.bleId, advertisedName: model, type, rssi: -55};
}
