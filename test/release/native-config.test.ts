import { beforeAll, expect, test } from 'vitest';
import { expo } from './expo';

let manifest;
let infoPlist;

beforeAll(async () => {
  const config = JSON.parse(await expo(['config', '--type', 'introspect', '--json']));
  const { android, ios } = config._internal.modResults;
  manifest = android.manifest.manifest;
  infoPlist = ios.infoPlist;
});

test('the manifest has what the location service needs, and no permission that is not used', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  expect(manifest.$.package).toBe('com.frostlane.app');
});

test('a right-to-left phone does not mirror the app', () => {
  expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
});

test('Info.plist allows location in the background, and asks for nothing else', () => {
  expect(infoPlist.CFBundleDisplayName).toBe('Frostlane');
  expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  const texts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(texts)).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringContaining('during a job'),
    NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('during a job'),
    NSMotionUsageDescription: expect.stringContaining('does not read'),
    // expo-dev-client's own build step takes this one out of a release.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

test('neither platform allows plain HTTP, and Android keeps no backup', () => {
  const [{ $: application }] = manifest.application;
  expect(application['android:usesCleartextTraffic']).toBeUndefined();
  expect(application['android:allowBackup']).toBe('false');
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('a plain HTTP address stops the build', async () => {
  const building = expo(['config'], { EXPO_PUBLIC_API_URL: 'http://api.frostlane.test' });
  await expect(building).rejects.toThrow("EXPO_PUBLIC_API_URL must be the server's https:// address");
});
