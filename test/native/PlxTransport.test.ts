import {setImmediate as flushPromises} from 'node:timers/promises';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {BleManager} from 'react-native-ble-plx';
import {checkMultiple} from 'react-native-permissions';
import {FakeAppLifecycle} from '../../dev/standIns/FakeAppLifecycle';
import {LocationOffError} from '../../src/services/BleTransport';
import {NativePermissions} from '../../src/services/native/NativePermissions';
import {PlxTransport} from '../../src/services/native/PlxTransport';
import {
  BLE_ID,
  CONTROL_UUID,
  DATA_UUID,
  FakeBleModule,
  SERVICE_UUID,
} from './FakeBleModule';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

// The library's own JavaScript runs over a fake native module.
jest.mock('react-native-ble-plx', () => {
  require('react-native').NativeModules.BlePlx = {};
  return jest.requireActual('react-native-ble-plx');
});

async function createTransport({permission = 'granted'} = {}) {
  const native = new FakeBleModule();
  Object.setPrototypeOf(NativeModules.BlePlx, native);
  checkMultiple.mockResolvedValue({bluetooth: permission});
  const permissions = new NativePermissions();
  const lifecycle = new FakeAppLifecycle();
  const transport = new PlxTransport(permissions, lifecycle);
  const states = [];
  transport.onState(state => states.push(state));
  await flushPromises();
  return {native, permissions, lifecycle, transport, states};
}

async function connect() {
  const {native, transport} = await createTransport();
  const connection = await transport.connect(
    BLE_ID,
    new AbortController().signal,
  );
  const [data, control] = connection.characteristics;
  return {native, connection, data, control};
}

// The constructor returns the library's singleton.
afterEach(() => new BleManager().destroy());

describe('the manager', () => {
  test('is not created before the permission, because that raises the iOS prompt', async () => {
    const {native, states} = await createTransport({permission: 'denied'});

    expect(native.createClient).not.toHaveBeenCalled();
    expect(states.at(-1)).toBe('unauthorized');
  });

  test('is created at launch with a restoration identifier once permitted', async () => {
    const {native, states} = await createTransport();

    expect(native.createClient.mock.calls).toEqual([['app.treadle.bluetooth']]);
    expect(states).toEqual(['unknown', 'on']);
  });

  test('has left the unauthorized state when a granted request resolves', async () => {
    const {permissions, states} = await createTransport({permission: 'denied'});

    await permissions.requestBluetooth();

    expect(states.at(-1)).not.toBe('unauthorized');
  });

  test("is created on return from a grant in the phone's settings", async () => {
    const {lifecycle, states} = await createTransport({permission: 'blocked'});
    checkMultiple.mockResolvedValue({bluetooth: 'granted'});

    lifecycle.setForeground(true);
    await flushPromises();

    expect(states.at(-1)).toBe('on');
  });

  test('reports that Bluetooth was switched off', async () => {
    const {states} = await createTransport();

    DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOff');

    expect(states.at(-1)).toBe('off');
  });
});

describe('a scan', () => {
  const advertise = fields =>
    DeviceEventEmitter.emit('ScanEvent', [null, {id: BLE_ID, ...fields}]);

  test('decodes an advertisement and prefers the advertised name', async () => {
    const {transport} = await createTransport();
    const onAdvertisement = jest.fn();
    transport.scan(onAdvertisement, jest.fn());

    advertise({
      name: 'Cached',
      localName: 'Pad',
      rssi: -60,
      serviceUUIDs: [SERVICE_UUID.toUpperCase()],
      serviceData: {[SERVICE_UUID]: 'AQEA'},
      manufacturerData: 'TAA=',
    });

    expect(onAdvertisement).toHaveBeenCalledWith({
      bleId: BLE_ID,
      name: 'Pad',
      rssi: -60,
      serviceUuids: [SERVICE_UUID],
      serviceData: {[SERVICE_UUID]: Uint8Array.of(1, 1, 0)},
      manufacturerData: Uint8Array.of(0x4c, 0),
    });
  });

  test('accepts an advertisement whose fields are null', async () => {
    const {transport} = await createTransport();
    const onAdvertisement = jest.fn();
    transport.scan(onAdvertisement, jest.fn());

    advertise({
      name: null,
      localName: null,
      rssi: null,
      serviceUUIDs: null,
      serviceData: null,
      manufacturerData: null,
    });

    expect(onAdvertisement).toHaveBeenCalledWith({
      bleId: BLE_ID,
      name: '',
      rssi: -127,
      serviceUuids: [],
      serviceData: {},
    });
  });

  test('reports a failure to start', async () => {
    const {native, transport} = await createTransport();
    native.startDeviceScan.mockRejectedValue(new Error('{"errorCode":600}'));
    const onError = jest.fn();

    transport.scan(jest.fn(), onError);
    await flushPromises();

    expect(onError).toHaveBeenCalledWith(
      expect.objectContaining({errorCode: 600}),
    );
  });

  test('reports disabled location services as a LocationOffError', async () => {
    const {native, transport} = await createTransport();
    const onError = jest.fn();
    transport.scan(jest.fn(), onError);

    DeviceEventEmitter.emit(native.ScanEvent, ['{"errorCode":601}', null]);

    expect(onError).toHaveBeenCalledWith(expect.any(LocationOffError));
  });

  test('stops when unsubscribed', async () => {
    const {native, transport} = await createTransport();

    transport.scan(jest.fn(), jest.fn())();

    expect(native.stopDeviceScan).toHaveBeenCalledTimes(1);
  });
});

describe('connecting', () => {
  test('lists a characteristic with indications as notifiable', async () => {
    const {control} = await connect();

    expect(control).toMatchObject({
      serviceUuid: SERVICE_UUID,
      uuid: CONTROL_UUID,
      isNotifiable: true,
    });
  });

  test('requests a large MTU and survives its refusal', async () => {
    const {native, transport} = await createTransport();
    native.requestMTUForDevice.mockRejectedValue(
      new Error('{"errorCode":206}'),
    );

    const connection = await transport.connect(
      BLE_ID,
      new AbortController().signal,
    );

    expect(native.requestMTUForDevice).toHaveBeenCalledWith(
      BLE_ID,
      517,
      expect.anything(),
    );
    expect(connection.characteristics).toHaveLength(2);
  });

  test('adopts a peripheral that state restoration left connected', async () => {
    const {native, transport} = await createTransport();
    native.isConnected = true;

    const connection = await transport.connect(
      BLE_ID,
      new AbortController().signal,
    );

    expect(native.connectToDevice).not.toHaveBeenCalled();
    expect(connection.characteristics).toHaveLength(2);
  });

  test('an abort cancels the pending attempt exactly once', async () => {
    const {native, transport} = await createTransport();
    native.isInRange = false;
    const controller = new AbortController();
    const attempt = transport.connect(BLE_ID, controller.signal);
    await flushPromises();

    controller.abort();

    await expect(attempt).rejects.toThrow('aborted');
    await flushPromises();
    expect(native.cancelDeviceConnection).toHaveBeenCalledTimes(1);
  });

  test('an aborted signal starts no attempt', async () => {
    const {native, transport} = await createTransport();

    await expect(
      transport.connect(BLE_ID, AbortSignal.abort()),
    ).rejects.toThrow('aborted');

    expect(native.connectToDevice).not.toHaveBeenCalled();
  });

  test('an abort after success leaves the connection open', async () => {
    const {native, transport} = await createTransport();
    const controller = new AbortController();
    await transport.connect(BLE_ID, controller.signal);

    controller.abort();

    expect(native.isConnected).toBe(true);
  });

  test('a failed discovery releases the device', async () => {
    const {native, transport} = await createTransport();
    native.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(
      new Error('{"errorCode":300}'),
    );

    await expect(
      transport.connect(BLE_ID, new AbortController().signal),
    ).rejects.toMatchObject({errorCode: 300});

    expect(native.isConnected).toBe(false);
  });
});

describe('a connection', () => {
  test('decodes a read value', async () => {
    const {connection, data} = await connect();

    expect(await connection.read(data)).toEqual(Uint8Array.of(1, 2, 255));
  });

  test('writes with response only where the characteristic supports it', async () => {
    const {native, connection, data, control} = await connect();

    await connection.write(control, Uint8Array.of(8, 1));
    await connection.write(data, Uint8Array.of(7));

    expect(
      native.writeCharacteristicForDevice.mock.calls.map(call =>
        call.slice(2, 5),
      ),
    ).toEqual([
      [CONTROL_UUID, 'CAE=', true],
      [DATA_UUID, 'Bw==', false],
    ]);
  });

  test('delivers notifications until it is closed', async () => {
    const {native, connection, data} = await connect();
    const listener = jest.fn();
    connection.subscribe(data, listener);

    native.notify('AQ==');
    await connection.close();
    native.notify('Ag==');

    expect(listener.mock.calls).toEqual([[Uint8Array.of(1)]]);
  });

  test('reports a loss once, also to a listener that was added after it', async () => {
    const {native, connection} = await connect();
    const listener = jest.fn();

    native.disconnect();
    connection.onDisconnect(listener);
    native.disconnect();
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not report its own close as a loss', async () => {
    const {connection} = await connect();
    const listener = jest.fn();
    connection.onDisconnect(listener);

    await connection.close();
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });

  test('closes without an error after a loss', async () => {
    const {native, connection} = await connect();
    native.disconnect();

    await expect(connection.close()).resolves.toBeUndefined();
  });
});
