import {setImmediate as flushPromises} from 'node:timers/promises';
import {DeviceEventEmitter} from 'react-native';
import {LocationOffError} from '../../src/services/BleTransport';
import {createPlxTransport} from './createPlxTransport';
import {BLE_ID, SERVICE_UUID} from './FakeBleModule';

describe('the manager', () => {
  test('is not created before the permission, because that raises the iOS prompt', async () => {
    const {native, states} = await createPlxTransport({permission: 'denied'});

    expect(native.createClient).not.toHaveBeenCalled();
    expect(states.at(-1)).toBe('unauthorized');
  });

  test('is created at launch with a restoration identifier once permitted', async () => {
    const {native, states} = await createPlxTransport();

    expect(native.createClient.mock.calls).toEqual([['app.treadle.bluetooth']]);
    expect(states).toEqual(['unknown', 'on']);
  });

  test('has left the unauthorized state when a granted request resolves', async () => {
    const {permissions, states} = await createPlxTransport({
      permission: 'denied',
    });

    await permissions.requestBluetooth();

    expect(states.at(-1)).not.toBe('unauthorized');
  });

  test("is created on return from a grant in the phone's settings", async () => {
    const {lifecycle, states, setPermission} = await createPlxTransport({
      permission: 'blocked',
    });
    setPermission('granted');

    lifecycle.setForeground(true);
    await flushPromises();

    expect(states.at(-1)).toBe('on');
  });

  test('reports that Bluetooth was switched off', async () => {
    const {states} = await createPlxTransport();

    DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOff');

    expect(states.at(-1)).toBe('off');
  });
});

describe('a scan', () => {
  const advertise = fields =>
    DeviceEventEmitter.emit('ScanEvent', [null, {id: BLE_ID, ...fields}]);

  test('decodes an advertisement and prefers the advertised name', async () => {
    const {transport} = await createPlxTransport();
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
    const {transport} = await createPlxTransport();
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
    const {native, transport} = await createPlxTransport();
    native.startDeviceScan.mockRejectedValue(new Error('{"errorCode":600}'));
    const onError = jest.fn();

    transport.scan(jest.fn(), onError);
    await flushPromises();

    expect(onError).toHaveBeenCalledWith(
      expect.objectContaining({errorCode: 600}),
    );
  });

  test('reports disabled location services as a LocationOffError', async () => {
    const {native, transport} = await createPlxTransport();
    const onError = jest.fn();
    transport.scan(jest.fn(), onError);

    DeviceEventEmitter.emit(native.ScanEvent, ['{"errorCode":601}', null]);

    expect(onError).toHaveBeenCalledWith(expect.any(LocationOffError));
  });

  test('stops when unsubscribed', async () => {
    const {native, transport} = await createPlxTransport();

    transport.scan(jest.fn(), jest.fn())();

    expect(native.stopDeviceScan).toHaveBeenCalledTimes(1);
  });
});
