import {existsSync, readFileSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';
import {version as appVersion} from '../../package.json';

const MAIN_DIRECTORY = 'android/app/src/main';
const readText = path => readFileSync(path, 'utf8');
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const {manifest} = parser.parse(
  readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`),
);
const {application} = manifest;

function findPermission(name) {
  return manifest['uses-permission'].find(
    permission => permission.name === `android.permission.${name}`,
  );
}

function findActivity(name) {
  return application.activity.find(activity => activity.name === name);
}

test.each([
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'VIBRATE',
  'BLUETOOTH_CONNECT',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'health.WRITE_EXERCISE',
  'health.WRITE_STEPS',
  'health.WRITE_DISTANCE',
  'health.WRITE_ACTIVE_CALORIES_BURNED',
])('%s is declared for every Android version', name => {
  expect(findPermission(name)).toEqual({name: `android.permission.${name}`});
});

test.each([
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
])('%s is declared up to Android 11 only', name => {
  expect(findPermission(name).maxSdkVersion).toBe('30');
});

test('scanning needs no location permission from Android 12', () => {
  expect(findPermission('BLUETOOTH_SCAN').usesPermissionFlags).toBe(
    'neverForLocation',
  );
});

test("Notifee's exact alarm permission is removed", () => {
  expect(findPermission('SCHEDULE_EXACT_ALARM').node).toBe('remove');
});

test('the camera permission is absent, because the app never requests it', () => {
  expect(findPermission('CAMERA')).toBeUndefined();
});

test("the foreground service replaces Notifee's type with connectedDevice", () => {
  expect(application.service).toEqual({
    name: 'app.notifee.core.ForegroundService',
    exported: 'false',
    foregroundServiceType: 'connectedDevice',
    replace: 'android:foregroundServiceType',
  });
});

test('the token leaves the phone neither in a backup nor in a transfer', () => {
  const rules = parser.parse(
    readText(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`),
  );

  expect(application.allowBackup).toBe('false');
  expect(application.dataExtractionRules).toBe('@xml/data_extraction_rules');
  expect(rules['data-extraction-rules']['device-transfer'].exclude).toEqual({
    domain: 'sharedpref',
    path: '.',
  });
});

test('Health Connect finds the rationale before and from Android 14', () => {
  const activity = findActivity('.HealthRationaleActivity');

  expect(activity['intent-filter'].action.name).toBe(
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  );
  expect(application['activity-alias']).toMatchObject({
    targetActivity: activity.name,
    permission: 'android.permission.START_VIEW_PERMISSION_USAGE',
    'intent-filter': {
      action: {name: 'android.intent.action.VIEW_PERMISSION_USAGE'},
      category: {name: 'android.intent.category.HEALTH_PERMISSIONS'},
    },
  });
});

test.each([
  [
    'the Health Connect delegate',
    'HealthConnectPermissionDelegate.setPermissionDelegate(this)',
  ],
  [
    'the fragment factory of react-native-screens',
    'fragmentFactory = RNScreensFragmentFactory()',
  ],
  [
    'the component that index.js registers',
    `= "${require('../../app.json').name}"`,
  ],
])('MainActivity sets %s', (_description, expectedSource) => {
  expect(
    readText(`${MAIN_DIRECTORY}/java/app/treadle/MainActivity.kt`),
  ).toContain(expectedSource);
});

test('every declared activity has a class', () => {
  const missing = application.activity.filter(
    ({name}) =>
      !existsSync(`${MAIN_DIRECTORY}/java/app/treadle/${name.slice(1)}.kt`),
  );

  expect(missing).toEqual([]);
});

test('the small icon that notifications name exists', () => {
  const source = readText('src/services/native/notificationContent.ts');
  const [, iconName] = /smallIcon: '(\w+)'/.exec(source);

  expect(existsSync(`${MAIN_DIRECTORY}/res/drawable/${iconName}.xml`)).toBe(
    true,
  );
});

test('the app stays in portrait', () => {
  expect(findActivity('.MainActivity').screenOrientation).toBe('portrait');
});

test('the minimum SDK satisfies Health Connect', () => {
  const [, version] = /minSdkVersion = (\d+)/.exec(
    readText('android/build.gradle'),
  );

  expect(Number(version)).toBeGreaterThanOrEqual(26);
});

test('a release is never signed with the debug key', () => {
  const [, releaseBuildType] = /buildTypes \{[^]*?release \{([^}]*)\}/.exec(
    readText('android/app/build.gradle'),
  );

  expect(releaseBuildType).toContain(
    'signingConfig signingConfigs.findByName("release")',
  );
});

test('versionName is the version of package.json', () => {
  expect(readText('android/app/build.gradle')).toContain(
    `versionName "${appVersion}"`,
  );
});
