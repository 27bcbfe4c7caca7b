import { execFileSync } from 'node:child_process';
import { AndroidConfig } from 'expo/config-plugins';

let infoPlist;
let entitlements;
let mainActivity;
let androidPermissions;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  const { manifest } = android.manifest;
  infoPlist = ios.infoPlist;
  entitlements = ios.entitlements;
  mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(android.manifest);
  androidPermissions = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']]
    .map((element) => element.$)
    .filter((attributes) => attributes['tools:node'] !== 'remove');
});

function listAndroidPermissions(namePattern) {
  return androidPermissions.filter((attributes) => namePattern.test(attributes['android:name']));
}

test('Android requests no microphone', () => {
  expect(listAndroidPermissions(/RECORD_AUDIO/)).toEqual([]);
});

test('Android requests neither shared storage nor overlays', () => {
  expect(listAndroidPermissions(/EXTERNAL_STORAGE|SYSTEM_ALERT_WINDOW/)).toEqual([]);
});

test('Android requests location only before Android 12', () => {
  expect(listAndroidPermissions(/LOCATION/)).toEqual([
    { 'android:name': 'android.permission.ACCESS_COARSE_LOCATION', 'android:maxSdkVersion': '30' },
    { 'android:name': 'android.permission.ACCESS_FINE_LOCATION', 'android:maxSdkVersion': '30' },
  ]);
});

test('Android declares that scanning is never used for location', () => {
  expect(listAndroidPermissions(/BLUETOOTH_SCAN/)).toMatchObject([
    { 'android:usesPermissionFlags': 'neverForLocation' },
  ]);
});

test('Android keeps a purchase open while the buyer is in another app', () => {
  expect(mainActivity.$['android:launchMode']).toBe('singleTop');
});

test('iOS starts through a scene delegate', () => {
  expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
});

test('iOS requests no entitlement', () => {
  expect(entitlements).toEqual({});
});

test('iOS requests neither microphone nor location', () => {
  expect(Object.keys(infoPlist).filter((key) => /Microphone|Location/.test(key))).toEqual([]);
});

test.each([
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSBluetoothAlwaysUsageDescription',
])('iOS has its own text for %s', (key) => {
  expect(infoPlist[key]).toMatch(/^Esquadro uses/);
});
