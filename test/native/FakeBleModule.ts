import {DeviceEventEmitter} from 'react-native';

export const BLE_ID = 'C0:FF:EE:00:00:01';
export const SERVICE_UUID = '00001826-0000-1000-8000-00805f9b34fb';
export const DATA_UUID = '00002acd-0000-1000-8000-00805f9b34fb';
export const CONTROL_UUID = '00002ad9-0000-1000-8000-00805f9b34fb';

const device = {id: BLE_ID};
const createBleError = errorCode => new Error(JSON.stringify({errorCode}));

/** The native half of react-native-ble-plx, as its iOS source behaves. */
export class FakeBleModule {
  ScanEvent = 'ScanEvent';
  ReadEvent = 'ReadEvent';
  StateChangeEvent = 'StateChangeEvent';
  RestoreStateEvent = 'RestoreStateEvent';
  DisconnectionEvent = 'DisconnectionEvent';

  isConnected = false;
  isInRange = true;
  private rejectPendingConnection;
  private monitorId;

  addListener() {}
  removeListeners() {}
  createClient = jest.fn();
  destroyClient = async () => {};
  state = async () => 'PoweredOn';
  startDeviceScan = jest.fn(async () => {});
  stopDeviceScan = jest.fn(async () => {});
  isDeviceConnected = async () => this.isConnected;
  requestMTUForDevice = jest.fn(async () => device);
  discoverAllServicesAndCharacteristicsForDevice = jest.fn(async () => device);
  servicesForDevice = async () => [{uuid: SERVICE_UUID}];
  readCharacteristicForDevice = async () => ({value: 'AQL/'});
  writeCharacteristicForDevice = jest.fn(async () => ({}));

  characteristicsForDevice = async () => [
    {
      serviceUUID: SERVICE_UUID,
      uuid: DATA_UUID,
      isNotifiable: true,
      isWritableWithoutResponse: true,
    },
    {
      serviceUUID: SERVICE_UUID,
      uuid: CONTROL_UUID,
      isIndicatable: true,
      isWritableWithResponse: true,
    },
  ];

  /** An attempt has no timeout while the device is out of range. */
  connectToDevice = jest.fn(async () => {
    if (!this.isInRange) {
      await new Promise((_resolve, reject) => {
        this.rejectPendingConnection = reject;
      });
    }
    this.isConnected = true;
    return device;
  });

  /** Rejects unless the connection was established, also when it cancels an attempt. */
  cancelDeviceConnection = jest.fn(async () => {
    if (!this.isConnected) {
      this.rejectPendingConnection?.(createBleError(2));
      throw createBleError(2);
    }
    this.disconnect();
    return device;
  });

  monitorCharacteristicForDevice = (_bleId, _serviceUuid, _uuid, monitorId) => {
    this.monitorId = monitorId;
    return new Promise(() => {});
  };

  notify(value) {
    DeviceEventEmitter.emit(this.ReadEvent, [null, {value}, this.monitorId]);
  }

  disconnect() {
    this.isConnected = false;
    DeviceEventEmitter.emit(this.DisconnectionEvent, [null, device]);
  }
}
