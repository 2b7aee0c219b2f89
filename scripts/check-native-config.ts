/** Generates the native projects in a temporary copy and checks their permissions. Needs no SDK. */
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@/dev/backend/paths';
import { RELEASE_ENVIRONMENT, runExpo } from '@/dev/expo-cli';

const PROJECT_FILES = ['app.config.ts', 'assets', 'package.json'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION maxSdkVersion=30',
  'ACCESS_FINE_LOCATION maxSdkVersion=30',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN usesPermissionFlags=neverForLocation targetApi=31',
  'INTERNET',
  'READ_EXTERNAL_STORAGE node=remove',
  'SYSTEM_ALERT_WINDOW node=remove',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE node=remove',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  // Added by expo-dev-client, which removes it from release builds.
  'NSLocalNetworkUsageDescription',
];

function describePermission(attributes: Record<string, string | undefined>): string {
  const { 'android:name': name = '', ...options } = attributes;
  return [
    name.replace('android.permission.', ''),
    ...Object.entries(options).map(([key, value]) => `${key.split(':')[1]}=${value}`),
  ].join(' ');
}

async function checkAndroidManifest(projectDirectory: string): Promise<void> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory),
  );
  const permissions = [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ].map((element) => describePermission(element.$));

  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(manifest.application?.[0]?.$['android:usesCleartextTraffic'], undefined);
}

function checkInfoPlist(projectDirectory: string): void {
  const plist = readFileSync(path.join(projectDirectory, 'ios', 'Saltus', 'Info.plist'), 'utf8');

  assert.deepEqual(plist.match(/NS\w+UsageDescription/g), EXPECTED_IOS_USAGE_KEYS);
  assert.match(plist, /NSBluetoothAlwaysUsageDescription<\/key>\s*<string>[^<]*jump mat/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.doesNotMatch(plist, /UIBackgroundModes/);
}

async function checkNativeConfig(): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'saltus-prebuild-'));
  try {
    for (const name of PROJECT_FILES) {
      cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
        recursive: true,
      });
    }
    symlinkSync(
      path.join(ROOT_DIRECTORY, 'node_modules'),
      path.join(projectDirectory, 'node_modules'),
    );
    runExpo(['prebuild', projectDirectory, '--no-install'], RELEASE_ENVIRONMENT);

    await checkAndroidManifest(projectDirectory);
    checkInfoPlist(projectDirectory);
    console.log('AndroidManifest.xml and Info.plist request the expected permissions.');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void checkNativeConfig();
