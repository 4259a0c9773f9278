import { beforeAll, expect, test } from 'vitest';
import { runExpo } from '../../scripts/export-app';

let config;

// Introspection runs every config plugin, including those that modules add by themselves.
beforeAll(async () => {
  const environment = { EXPO_PUBLIC_SERVICE_URL: 'https://registro.example.org' };
  const cliArguments = ['config', '--type', 'introspect', '--json'];
  config = JSON.parse(await runExpo('production', cliArguments, environment));
});

const getInfoPlist = () => config._internal.modResults.ios.infoPlist;
const getManifest = () => config._internal.modResults.android.manifest.manifest;
const listUsageKeys = (strings) =>
  Object.keys(strings)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

test('iOS asks only for the camera, the photo library and the location while in use', () => {
  expect(listUsageKeys(getInfoPlist())).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(['es', 'en'])('every iOS permission is explained in %s', (locale) => {
  expect(listUsageKeys(config.locales[locale].ios)).toEqual(listUsageKeys(getInfoPlist()));
});

test('iOS refuses unencrypted connections to the internet', () => {
  expect(getInfoPlist().NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

// The build adds CAMERA, POST_NOTIFICATIONS and network state from the modules' own manifests.
test('Android declares only the permissions in use, and removes those that modules add', () => {
  const permissions = getManifest()['uses-permission'].map(({ $: attributes }) => [
    attributes['android:name'].replace('android.permission.', ''),
    attributes['tools:node'] ?? attributes['android:maxSdkVersion'] ?? 'keep',
  ]);
  expect(Object.fromEntries(permissions)).toEqual({
    ACCESS_COARSE_LOCATION: 'keep',
    INTERNET: 'keep',
    VIBRATE: 'keep',
    WRITE_EXTERNAL_STORAGE: '28',
    ACCESS_FINE_LOCATION: 'remove',
    READ_EXTERNAL_STORAGE: 'remove',
    RECORD_AUDIO: 'remove',
    SYSTEM_ALERT_WINDOW: 'remove',
  });
});

test('Android makes no backup of the app', () => {
  expect(getManifest().application[0].$['android:allowBackup']).toBe('false');
});

test('both platforms open registrovoto links', () => {
  const intentFilters = getManifest().application[0].activity[0]['intent-filter'];
  expect(intentFilters.flatMap(({ data = [] }) => data)).toContainEqual({
    $: { 'android:scheme': 'registrovoto' },
  });
  expect(getInfoPlist().CFBundleURLTypes[0].CFBundleURLSchemes).toContain('registrovoto');
});

test("both platforms claim the service's links to requests", () => {
  const intentFilters = getManifest().application[0].activity[0]['intent-filter'];
  const verifiedFilter = intentFilters.find((filter) => filter.$?.['android:autoVerify']);
  expect(verifiedFilter.data[0].$).toEqual({
    'android:scheme': 'https',
    'android:host': 'registro.example.org',
    'android:pathPrefix': '/app/requests/',
  });
  expect(config._internal.modResults.ios.entitlements).toMatchObject({
    'com.apple.developer.associated-domains': ['applinks:registro.example.org'],
  });
});
