import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { LANGUAGES } from '@/locales';

import { packages } from '../package-lock.json';

/** The config after every plugin, with the native files that it would write. */
const config = JSON.parse(
  execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  )
);
const { android, ios } = config._internal.modResults;

/** Gradle merges these into the app's manifest. */
const libraryPermissions = Object.keys(packages)
  .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
  .filter((path) => path.startsWith('node_modules') && existsSync(path))
  .flatMap((path) => [
    ...readFileSync(path, 'utf8').matchAll(
      /<uses-permission[^>]*android:name="([^"]+)"/g
    ),
  ])
  .map(([, name]) => name);

test('Android is asked only for the permissions in use', () => {
  const asked = new Set(libraryPermissions);
  for (const { $: entry } of android.manifest.manifest['uses-permission']) {
    if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']);
    else asked.add(entry['android:name']);
  }
  expect(
    [...asked].map((name) => name.replace('android.permission.', '')).sort()
  ).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('iOS is asked only for the location while in use, in every language', () => {
  const PROMPT = 'NSLocationWhenInUseUsageDescription';
  const { infoPlist } = ios;
  expect(
    Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))
  ).toEqual([PROMPT]);
  expect(infoPlist.UIBackgroundModes).not.toContain('location');
  expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  const prompts = LANGUAGES.map((code) => config.locales[code].ios[PROMPT]);
  expect(new Set(prompts).size).toBe(LANGUAGES.length);
  // Expo writes them between quotes without escaping.
  expect(prompts.join()).not.toMatch(/["\\]/);
});
