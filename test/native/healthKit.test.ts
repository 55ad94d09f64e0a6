import {
  authorizationStatusFor,
  deleteObjects,
  requestAuthorization,
  saveWorkoutSample,
} from '@kingstinct/react-native-healthkit';
import {healthExporter} from '../../src/services/native/healthExporter.ios';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: {
    notDetermined: 0,
    sharingDenied: 1,
    sharingAuthorized: 2,
  },
  WorkoutActivityType: {walking: 52},
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(),
  requestAuthorization: jest.fn(async () => true),
  saveWorkoutSample: jest.fn(),
}));

const walk = {
  id: 'walk-1',
  startedAt: '2027-06-17T09:00:00Z',
  endedAt: '2027-06-17T10:00:00Z',
  steps: 5000,
  distanceM: 3500,
  calories: 210,
};

let samples;

beforeEach(() => {
  samples = [];
  // As in the library's Swift source, the workout's metadata goes to every sample.
  saveWorkoutSample.mockImplementation(
    async (activityType, quantities, _start, _end, _totals, metadata) => {
      samples.push(
        {type: 'HKWorkoutTypeIdentifier', activityType, metadata},
        ...quantities.map(({quantityType, quantity, unit}) => ({
          type: quantityType,
          quantity,
          unit,
          metadata,
        })),
      );
    },
  );
  deleteObjects.mockImplementation(
    async (type, {metadata: {withMetadataKey, value}}) => {
      samples = samples.filter(
        sample =>
          sample.type !== type || sample.metadata[withMetadataKey] !== value,
      );
    },
  );
});

test('a walk becomes one indoor walking workout with its steps, distance and calories', async () => {
  await healthExporter.writeWalk(walk);

  expect(samples).toMatchObject([
    {
      type: 'HKWorkoutTypeIdentifier',
      activityType: 52,
      metadata: {HKIndoorWorkout: true},
    },
    {type: 'HKQuantityTypeIdentifierStepCount', quantity: 5000, unit: 'count'},
    {
      type: 'HKQuantityTypeIdentifierDistanceWalkingRunning',
      quantity: 3500,
      unit: 'm',
    },
    {
      type: 'HKQuantityTypeIdentifierActiveEnergyBurned',
      quantity: 210,
      unit: 'kcal',
    },
  ]);
});

test('writing a walk twice duplicates nothing', async () => {
  await healthExporter.writeWalk(walk);

  await healthExporter.writeWalk(walk);

  expect(samples).toHaveLength(4);
});

test('removing a walk keeps the other walks', async () => {
  await healthExporter.writeWalk(walk);
  await healthExporter.writeWalk({...walk, id: 'walk-2'});

  await healthExporter.removeWalk(walk);

  expect(samples.map(sample => sample.metadata.HKExternalUUID)).toEqual(
    Array(4).fill('walk-2'),
  );
});

test('the request asks for no read access', async () => {
  await healthExporter.requestPermission();

  expect(Object.keys(requestAuthorization.mock.lastCall[0])).toEqual([
    'toShare',
  ]);
});

test('the permission is granted when the user allows every type', async () => {
  authorizationStatusFor.mockReturnValue(2);

  expect(await healthExporter.requestPermission()).toBe('granted');
});

test('the permission is denied when the user withholds one type, although the request succeeds', async () => {
  authorizationStatusFor.mockReturnValue(2).mockReturnValueOnce(1);

  expect(await healthExporter.requestPermission()).toBe('denied');
});
