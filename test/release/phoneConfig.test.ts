import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const ROOT_URL = new URL('../../', import.meta.url);

// Runs the config plugins without generating a native project.
const { android, ios } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: new URL('mobile', ROOT_URL),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
)._internal.modResults;
const { manifest } = android.manifest;

function listLibraryPermissions() {
  return readdirSync(new URL('node_modules', ROOT_URL))
    .filter((name) => /^(expo|react-native)-/.test(name))
    .map((name) => new URL(`node_modules/${name}/android/src/main/AndroidManifest.xml`, ROOT_URL))
    .filter((url) => existsSync(url))
    .flatMap((url) => [...readFileSync(url, 'utf8').matchAll(/<uses-permission[^>]*:name="([^"]+)"/g)])
    .map((match) => match[1]);
}

function listAndroidPermissions() {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].map((name) => name.replace('android.permission.', '')).sort();
}

test('the Android app requests only the permissions that it uses', () => {
  assert.deepEqual(listAndroidPermissions(), [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('the Android app does not require a camera', () => {
  const feature = manifest['uses-feature'].find(({ $ }) => $['android:name'] === 'android.hardware.camera');
  assert.equal(feature.$['android:required'], 'false');
});

test('the Android app raises the size limit of AsyncStorage', () => {
  assert.equal(android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value, '256');
});

test('the Android app is not mirrored in a right-to-left locale', () => {
  const setting = android.strings.resources.string.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL');
  assert.equal(setting._, 'false');
});

test('the iOS app asks only for the camera and the local network', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
});

test('the iOS app needs no entitlements', () => {
  assert.deepEqual(ios.entitlements, {});
});

test('the iOS app allows plain http only on a local network', () => {
  const { NSExceptionDomains, ...settings } = ios.infoPlist.NSAppTransportSecurity;
  assert.deepEqual(settings, { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
  assert.deepEqual(Object.keys(NSExceptionDomains), ['home.arpa', 'internal', 'lan']);
});
