import {Linking} from 'react-native';
import {
  deleteRecordsByUuids,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  type HealthConnectRecord,
  type Permission,
} from 'react-native-health-connect';
import type {
  HealthAvailability,
  HealthExporter,
  HealthPermission,
  HealthWalk,
} from '../HealthExporter';

const STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

const WRITE_PERMISSIONS: Permission[] = [
  {accessType: 'write', recordType: 'ExerciseSession'},
  {accessType: 'write', recordType: 'Steps'},
  {accessType: 'write', recordType: 'Distance'},
  {accessType: 'write', recordType: 'ActiveCaloriesBurned'},
];

function createRecords(walk: HealthWalk): HealthConnectRecord[] {
  // The native module parses only UTC timestamps.
  const interval = {
    startTime: new Date(walk.startedAt).toISOString(),
    endTime: new Date(walk.endedAt).toISOString(),
  };
  const records: HealthConnectRecord[] = [
    {
      ...interval,
      recordType: 'ExerciseSession',
      exerciseType: ExerciseType.WALKING,
    },
    {
      ...interval,
      recordType: 'Distance',
      distance: {unit: 'meters', value: walk.distanceM},
    },
    {
      ...interval,
      recordType: 'ActiveCaloriesBurned',
      energy: {unit: 'kilocalories', value: walk.calories},
    },
  ];
  // Health Connect refuses a step count of zero.
  return walk.steps > 0
    ? [...records, {...interval, recordType: 'Steps', count: walk.steps}]
    : records;
}

/** Replaces the record that has the same client record id, and returns that id. */
async function upsertRecord(
  workoutId: string,
  record: HealthConnectRecord,
): Promise<string> {
  const metadata = {
    clientRecordId: `${workoutId}/${record.recordType}`,
    recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
  };
  // The library accepts one record type a call.
  await insertRecords([{...record, metadata}]);
  return metadata.clientRecordId;
}

async function getAvailability(): Promise<HealthAvailability> {
  switch (await getSdkStatus()) {
    case SdkAvailabilityStatus.SDK_AVAILABLE:
      return 'available';
    case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return 'needsInstall';
    default:
      return 'unsupported';
  }
}

async function checkPermission(): Promise<HealthPermission> {
  if ((await getAvailability()) !== 'available') {
    return 'denied';
  }
  await initialize();
  const granted = await getGrantedPermissions();
  const isComplete = WRITE_PERMISSIONS.every(({accessType, recordType}) =>
    granted.some(
      other =>
        other.accessType === accessType && other.recordType === recordType,
    ),
  );
  return isComplete ? 'granted' : 'denied';
}

export const healthExporter: HealthExporter = {
  storeName: 'Health Connect',
  getAvailability,
  checkPermission,

  async requestPermission() {
    await initialize();
    await requestPermission(WRITE_PERMISSIONS);
    return checkPermission();
  },

  async openSettings() {
    if ((await getAvailability()) === 'available') {
      openHealthConnectSettings();
    } else {
      await Linking.openURL(STORE_URL);
    }
  },

  async writeWalk(walk) {
    await initialize();
    for (const record of createRecords(walk)) {
      await upsertRecord(walk.id, record);
    }
  },

  async removeWalk(walk) {
    await initialize();
    for (const record of createRecords(walk)) {
      // Deleting an unknown id is an error that looks like any other failure,
      // so the record is made to exist first.
      const clientRecordId = await upsertRecord(walk.id, record);
      await deleteRecordsByUuids(record.recordType, [], [clientRecordId]);
    }
  },
};
