import { execSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { quietExpo, root } from './lib/run.js';

function expoJson(command) {
  const env = { ...process.env, ...quietExpo, FOLDS_BUILD: '' };
  const cwd = path.join(root, 'mobile');
  return JSON.parse(execSync(`npx ${command} --json`, { cwd, env, encoding: 'utf8' }));
}

// Introspection runs every config plugin as `expo prebuild` would, and writes nothing.
const { android, ios } = expoJson('expo config --type introspect')._internal.modResults;

/** What the linked libraries' own manifests ask for, which Gradle merges into the app's. */
function permissionsOfLibraries() {
  const { modules } = expoJson('expo-modules-autolinking resolve --platform android');
  const { dependencies } = expoJson(
    'expo-modules-autolinking react-native-config --platform android'
  );
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(fs.existsSync)
    .flatMap((file) => [
      ...fs.readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?name="(.+?)"/g),
    ])
    .map(([, name]) => name);
}

test('Android asks only for the network, photos and alerts', () => {
  const { manifest } = android.manifest;
  const asked = new Set(permissionsOfLibraries());
  for (const { $ } of manifest['uses-permission']) {
    asked[$['tools:node'] === 'remove' ? 'delete' : 'add']($['android:name']);
  }
  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:usesCleartextTraffic': 'false',
  });
});

test('iOS asks only for photos and background checks, over HTTPS', () => {
  const { infoPlist, entitlements } = ios;
  const prompts = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(prompts.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  expect(infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
  expect(Object.values(infoPlist.NSAppTransportSecurity)).toEqual([false, false]);
  expect(entitlements).toEqual({});
});
