import {setImmediate as flushPromises} from 'node:timers/promises';
import {NativeModules} from 'react-native';
import {BleManager} from 'react-native-ble-plx';
import {checkMultiple} from 'react-native-permissions';
import {FakeAppLifecycle} from '../../dev/standIns/FakeAppLifecycle';
import type {BluetoothState} from '../../src/services/BleTransport';
import {NativePermissions} from '../../src/services/native/NativePermissions';
import {PlxTransport} from '../../src/services/native/PlxTransport';
import {FakeBleModule} from './FakeBleModule';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

// The library's own JavaScript runs over a fake native module.
jest.mock('react-native-ble-plx', () => {
  require('react-native').NativeModules.BlePlx = {};
  return jest.requireActual('react-native-ble-plx');
});

// The constructor returns the library's singleton.
afterEach(() => new BleManager().destroy());

export async function createPlxTransport({permission = 'granted'} = {}) {
  const native = new FakeBleModule();
  Object.setPrototypeOf(NativeModules.BlePlx, native);
  const setPermission = (bluetooth: string) =>
    (checkMultiple as jest.Mock).mockResolvedValue({bluetooth});
  setPermission(permission);
  const permissions = new NativePermissions();
  const lifecycle = new FakeAppLifecycle();
  const transport = new PlxTransport(permissions, lifecycle);
  const states: BluetoothState[] = [];
  transport.onState(state => states.push(state));
  await flushPromises();
  return {native, permissions, lifecycle, transport, states, setPermission};
}
