import {createEmitter, type Unsubscribe} from '../../src/domain/subscription';
import type {
  BleAdvertisement,
  BleConnection,
  BleTransport,
  BluetoothState,
} from '../../src/services/BleTransport';
import type {CancelTimer, Clock} from '../../src/services/Clock';
import {DEVICE_MODELS, type DeviceModelId} from './catalogue';
import {ROUND_TRIP_MS} from './SimulatedConnection';
import {SimulatedDevice} from './SimulatedDevice';

const ADVERTISING_INTERVAL_MS = 500;
const STRONGEST_RSSI = -48;
const RSSI_STEP = 9;
const RSSI_LEVEL_COUNT = 5;

/** A Bluetooth radio with one device of every catalogue model around it. */
export class SimulatedBleTransport implements BleTransport {
  readonly devices: SimulatedDevice[];
  state: BluetoothState = 'on';
  /** The number of scans that have run, finished ones included. */
  scanCount = 0;
  private readonly states = createEmitter<BluetoothState>();
  private stalledConnectionCount = 0;

  /** `clock` is the devices' own, so it must not be suspended with the app. */
  constructor(
    private readonly clock: Clock,
    poweredIds: DeviceModelId[] = ['ftmsPad', 'fullPad', 'vibrationPlate'],
  ) {
    this.devices = DEVICE_MODELS.map(
      model => new SimulatedDevice(clock, model),
    );
    poweredIds.forEach(id => this.getDevice(id).setPowered(true));
  }

  getDevice(id: string): SimulatedDevice {
    const device = this.devices.find(({bleId}) => bleId === id);
    if (!device) {
      throw new Error(`no simulated device has id ${id}`);
    }
    return device;
  }

  setState(state: BluetoothState): void {
    this.state = state;
    this.states.emit(state);
    if (state !== 'on') {
      this.devices.forEach(device => device.dropConnection());
    }
  }

  /** The next `count` connection attempts end only when they are aborted. */
  stallNextConnections(count: number): void {
    this.stalledConnectionCount = count;
  }

  onState(listener: (state: BluetoothState) => void): Unsubscribe {
    listener(this.state);
    return this.states.subscribe(listener);
  }

  scan(
    onAdvertisement: (advertisement: BleAdvertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe {
    const advertise = (): void => {
      if (this.state !== 'on') {
        onError(new Error(`scan failed: Bluetooth state is ${this.state}`));
        return;
      }
      cancelTimer = this.clock.setTimeout(advertise, ADVERTISING_INTERVAL_MS);
      this.devices.forEach((device, index) => {
        const advertisement = device.getAdvertisement();
        const rssi = STRONGEST_RSSI - RSSI_STEP * (index % RSSI_LEVEL_COUNT);
        if (advertisement) {
          onAdvertisement({...advertisement, rssi});
        }
      });
    };
    this.scanCount++;
    let cancelTimer = this.clock.setTimeout(advertise, ROUND_TRIP_MS);
    return () => cancelTimer();
  }

  /** As on a phone, the attempt stays pending until the device is reachable. */
  async connect(bleId: string, signal: AbortSignal): Promise<BleConnection> {
    const device = this.getDevice(bleId);
    const isStalled = this.stalledConnectionCount-- > 0;
    return new Promise((resolve, reject) => {
      let cancelTimer: CancelTimer | undefined;
      const finish = (error?: Error): void => {
        cancelTimer?.();
        subscriptions.forEach(unsubscribe => unsubscribe());
        return error ? reject(error) : resolve(device.acceptConnection());
      };
      const update = (): void => {
        if (signal.aborted) {
          finish(new Error(`connection to ${bleId} aborted`));
        } else if (this.state !== 'on') {
          finish(new Error(`connection failed: Bluetooth is ${this.state}`));
        } else if (isStalled || !device.getAdvertisement()) {
          cancelTimer?.();
          cancelTimer = undefined;
        } else {
          cancelTimer ??= this.clock.setTimeout(finish, ROUND_TRIP_MS);
        }
      };
      signal.addEventListener('abort', update);
      const subscriptions = [
        device.onChange(update),
        this.states.subscribe(update),
        () => signal.removeEventListener('abort', update),
      ];
      update();
    });
  }
}
