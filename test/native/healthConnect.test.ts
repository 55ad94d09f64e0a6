import {Linking, NativeModules} from 'react-native';
import {ExerciseType, SdkAvailabilityStatus} from 'react-native-health-connect';
import {healthExporter} from '../../src/services/native/healthExporter.android';

// The library's own validation runs over a fake native module.
jest.mock('react-native-health-connect', () => {
  const reactNative = require('react-native');
  reactNative.Platform.select = options => options.android;
  reactNative.NativeModules.HealthConnect = {};
  return jest.requireActual('react-native-health-connect');
});

const walk = {
  id: 'walk-1',
  startedAt: '2027-06-17T09:00:00+02:00',
  endedAt: '2027-06-17T10:00:00+02:00',
  steps: 5000,
  distanceM: 3500,
  calories: 210,
};

const native = NativeModules.HealthConnect;
let records;

beforeEach(() => {
  records = new Map();
  let granted = [];
  Object.assign(native, {
    getSdkStatus: jest.fn(async () => SdkAvailabilityStatus.SDK_AVAILABLE),
    initialize: async () => true,
    getGrantedPermissions: async () => granted,
    requestPermission: jest.fn(async requested => (granted = requested)),
    insertRecords: jest.fn(async list =>
      list.forEach(record =>
        records.set(record.metadata.clientRecordId, record),
      ),
    ),
    async deleteRecordsByUuids(_type, _ids, clientIds) {
      if (!clientIds.every(id => records.delete(id))) {
        throw new Error('unknown client record id');
      }
    },
  });
});

test('a walk becomes one walking session with its steps, distance and calories', async () => {
  await healthExporter.writeWalk(walk);

  expect([...records.values()]).toMatchObject([
    {
      recordType: 'ExerciseSession',
      exerciseType: ExerciseType.WALKING,
      startTime: '2027-06-17T07:00:00.000Z',
      endTime: '2027-06-17T08:00:00.000Z',
    },
    {recordType: 'Distance', distance: {unit: 'meters', value: 3500}},
    {
      recordType: 'ActiveCaloriesBurned',
      energy: {unit: 'kilocalories', value: 210},
    },
    {recordType: 'Steps', count: 5000},
  ]);
});

test('a retry after a partial write duplicates nothing', async () => {
  const insert = native.insertRecords.getMockImplementation();
  native.insertRecords
    .mockImplementationOnce(insert)
    .mockRejectedValueOnce(new Error('IPC failure'));
  await expect(healthExporter.writeWalk(walk)).rejects.toThrow('IPC failure');

  await healthExporter.writeWalk(walk);

  expect(records.size).toBe(4);
});

test('a walk without steps has no step record', async () => {
  await healthExporter.writeWalk({...walk, steps: 0});

  expect([...records.values()].map(record => record.recordType)).not.toContain(
    'Steps',
  );
});

test('removing a walk keeps the other walks', async () => {
  await healthExporter.writeWalk(walk);
  await healthExporter.writeWalk({...walk, id: 'walk-2'});

  await healthExporter.removeWalk(walk);

  expect([...records.keys()].map(id => id.split('/')[0])).toEqual(
    Array(4).fill('walk-2'),
  );
});

test('removing a walk that was never written succeeds and leaves nothing', async () => {
  await healthExporter.removeWalk(walk);

  expect(records.size).toBe(0);
});

test('the permission is granted when the user allows every type', async () => {
  expect(await healthExporter.requestPermission()).toBe('granted');
});

test('the permission is denied when the user withholds one type', async () => {
  native.getGrantedPermissions = async () =>
    native.requestPermission.mock.lastCall[0].slice(1);

  expect(await healthExporter.requestPermission()).toBe('denied');
});

test.each([
  [SdkAvailabilityStatus.SDK_AVAILABLE, 'available'],
  [
    SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
    'needsInstall',
  ],
  [SdkAvailabilityStatus.SDK_UNAVAILABLE, 'unsupported'],
])('SDK status %d means %s', async (status, expected) => {
  native.getSdkStatus.mockResolvedValue(status);

  expect(await healthExporter.getAvailability()).toBe(expected);
});

test('the settings link opens the Play Store while Health Connect is missing', async () => {
  native.getSdkStatus.mockResolvedValue(
    SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
  );

  await healthExporter.openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(
    'market://details?id=com.google.android.apps.healthdata',
  );
});
