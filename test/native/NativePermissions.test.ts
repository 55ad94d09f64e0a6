import {Linking} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import {NativePermissions} from '../../src/services/native/NativePermissions';
import {setPlatform} from './setPlatform';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const {ANDROID, IOS} = PERMISSIONS;
const permissions = new NativePermissions();

beforeEach(() => jest.clearAllMocks());

test.each([
  ['android', 30, [ANDROID.ACCESS_FINE_LOCATION]],
  ['android', 31, [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]],
  ['android', 35, [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]],
  ['ios', '18.0', [IOS.BLUETOOTH]],
])('%s %s requests %j', async (os, version, expected) => {
  setPlatform(os, version);

  await permissions.requestBluetooth();

  expect(requestMultiple).toHaveBeenCalledWith(expected);
});

test.each([
  ['granted', 'granted', 'granted'],
  ['granted', 'denied', 'denied'],
  ['denied', 'blocked', 'blocked'],
])('the statuses %s and %s combine to %s', async (scan, connect, expected) => {
  requestMultiple.mockResolvedValueOnce({scan, connect});

  expect(await permissions.requestBluetooth()).toBe(expected);
});

test.each(['granted', 'blocked'])(
  'with the iOS radio off, a request returns the authorization %s',
  async expected => {
    requestMultiple.mockResolvedValueOnce({bluetooth: 'unavailable'});
    checkMultiple.mockResolvedValueOnce({bluetooth: expected});

    expect(await permissions.requestBluetooth()).toBe(expected);
  },
);

test('Android opens its Bluetooth settings', async () => {
  setPlatform('android');

  await permissions.openBluetoothSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.BLUETOOTH_SETTINGS',
  );
});

test("iOS opens the app's settings instead of the Bluetooth settings", async () => {
  setPlatform('ios');

  await permissions.openBluetoothSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});

test('Android opens its location settings', async () => {
  await permissions.openLocationSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});
