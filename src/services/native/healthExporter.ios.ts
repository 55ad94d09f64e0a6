import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import {Linking} from 'react-native';
import type {
  HealthExporter,
  HealthPermission,
  HealthWalk,
} from '../HealthExporter';

const QUANTITIES = [
  {type: 'HKQuantityTypeIdentifierStepCount', unit: 'count', field: 'steps'},
  {
    type: 'HKQuantityTypeIdentifierDistanceWalkingRunning',
    unit: 'm',
    field: 'distanceM',
  },
  {
    type: 'HKQuantityTypeIdentifierActiveEnergyBurned',
    unit: 'kcal',
    field: 'calories',
  },
] as const;

const WRITTEN_TYPES = [
  'HKWorkoutTypeIdentifier' as const,
  ...QUANTITIES.map(quantity => quantity.type),
];

/** The value of HKMetadataKeyExternalUUID. */
const WORKOUT_ID_KEY = 'HKExternalUUID';

async function checkPermission(): Promise<HealthPermission> {
  const isComplete = WRITTEN_TYPES.every(
    type =>
      authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized,
  );
  return isComplete ? 'granted' : 'denied';
}

async function removeWalk(walk: HealthWalk): Promise<void> {
  for (const type of WRITTEN_TYPES) {
    await deleteObjects(type, {
      metadata: {withMetadataKey: WORKOUT_ID_KEY, value: walk.id},
    });
  }
}

export const healthExporter: HealthExporter = {
  storeName: 'Apple Health',
  checkPermission,
  removeWalk,

  async getAvailability() {
    return isHealthDataAvailable() ? 'available' : 'unsupported';
  },

  async requestPermission() {
    // The result says that the sheet was handled, not what the user chose.
    await requestAuthorization({toShare: WRITTEN_TYPES});
    return checkPermission();
  },

  async openSettings() {
    await Linking.openURL('x-apple-health://');
  },

  async writeWalk(walk) {
    // The library saves the workout and its samples in two steps, so a failed
    // attempt can leave a part behind.
    await removeWalk(walk);
    const startDate = new Date(walk.startedAt);
    const endDate = new Date(walk.endedAt);
    await saveWorkoutSample(
      WorkoutActivityType.walking,
      QUANTITIES.map(({type, unit, field}) => ({
        quantityType: type,
        unit,
        quantity: walk[field],
        startDate,
        endDate,
      })),
      startDate,
      endDate,
      {distance: walk.distanceM, energyBurned: walk.calories},
      // The library copies this metadata to every sample.
      {[WORKOUT_ID_KEY]: walk.id, HKIndoorWorkout: true},
    );
  },
};
