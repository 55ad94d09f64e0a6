import {existsSync, readdirSync, readFileSync} from 'node:fs';
import plist from 'plist';
import {version} from '../../package.json';

const readText = path => readFileSync(path, 'utf8');
const readPlist = name => plist.parse(readText(`ios/Treadle/${name}`));
const info = readPlist('Info.plist');
const project = readText('ios/Treadle.xcodeproj/project.pbxproj');

test.each([
  'NSBluetoothAlwaysUsageDescription',
  'NSBluetoothPeripheralUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSCameraUsageDescription',
])('%s explains the use in a sentence', key => {
  expect(info[key]).toMatch(/^Treadle .+\.$/);
});

test('Bluetooth continues in the background', () => {
  expect(info.UIBackgroundModes).toEqual(['bluetooth-central']);
});

test('the icon font is registered', () => {
  const expected = readdirSync(
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  );

  expect(info.UIAppFonts).toEqual(expected);
});

test('cleartext HTTP is limited to the local network', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('the app stays in portrait', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
});

test('the debug and release configurations have the HealthKit entitlement', () => {
  expect(
    readPlist('Treadle.entitlements')['com.apple.developer.healthkit'],
  ).toBe(true);
  expect(
    project.match(/CODE_SIGN_ENTITLEMENTS = Treadle\/Treadle.entitlements;/g),
  ).toHaveLength(2);
});

test('the permission handlers that the app calls are compiled', () => {
  expect(readText('ios/Podfile')).toContain(
    "setup_permissions(['Bluetooth', 'Notifications'])",
  );
});

test('the privacy manifest gives a reason for each restricted API of the libraries', () => {
  const actual = readPlist('PrivacyInfo.xcprivacy')
    .NSPrivacyAccessedAPITypes.filter(
      api => api.NSPrivacyAccessedAPITypeReasons.length > 0,
    )
    .map(api =>
      api.NSPrivacyAccessedAPIType.replace('NSPrivacyAccessedAPICategory', ''),
    );

  expect(actual.sort()).toEqual([
    'DiskSpace',
    'FileTimestamp',
    'SystemBootTime',
    'UserDefaults',
  ]);
});

test.each(['AppIcon.appiconset', 'LaunchMark.imageset'])(
  'every image of %s exists',
  assetName => {
    const directory = `ios/Treadle/Images.xcassets/${assetName}`;
    const {images} = JSON.parse(readText(`${directory}/Contents.json`));

    expect(images).not.toEqual([]);
    expect(
      images.filter(({filename}) => !existsSync(`${directory}/${filename}`)),
    ).toEqual([]);
  },
);

test('both configurations have the version of package.json', () => {
  expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});

test('the scene manifest names a scene delegate that exists', () => {
  const [{UISceneDelegateClassName}] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const [, className] = UISceneDelegateClassName.split('.');

  expect(readText('ios/Treadle/AppDelegate.swift')).toContain(
    `class ${className}: UIResponder, UIWindowSceneDelegate`,
  );
});
