import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { LANGUAGES } from '@/locales';

import { packages } from '../package-lock.json';

function runExpo(program, args, settings = {}) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...settings,
  };
  return JSON.parse(
    execFileSync(
      process.execPath,
      [`node_modules/expo/bin/${program}`, ...args, '--json'],
      { encoding: 'utf8', env }
    )
  );
}

/** The config after every plugin, with the native files that it would write. */
const configFor = (registry) =>
  runExpo('cli', ['config', '--type', 'introspect'], {
    EXPO_PUBLIC_REGISTRY_URL: registry,
  });
const config = configFor('');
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

test('iOS has its two purpose strings, in every language', () => {
  const KEYS = [
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ];
  const { infoPlist } = ios;
  expect(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort()
  ).toEqual(KEYS);
  expect(infoPlist.UIBackgroundModes).not.toContain('location');
  expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  for (const key of KEYS) {
    const prompts = LANGUAGES.map((code) => config.locales[code].ios[key]);
    expect(new Set(prompts).size).toBe(LANGUAGES.length);
    // Expo writes them between quotes without escaping.
    expect(prompts.join()).not.toMatch(/["\\]/);
  }
});

test('iOS uses the scene life cycle', () => {
  expect(
    ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication
  ).toMatchObject([
    { UISceneDelegateClassName: expect.stringMatching(/SceneDelegate$/) },
  ]);
});

test('only a build with a registry has the push entitlement', () => {
  expect(ios.entitlements).toEqual({});
  const { modResults } = configFor('https://registry.example')._internal;
  expect(modResults.ios.entitlements).toHaveProperty('aps-environment');
});

test('iOS backs up settings, saved routes and follows', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('the build numbers follow the version', () => {
  const [major, minor, patch] = config.version.split('.').map(Number);
  const number = major * 1e6 + minor * 1e3 + patch;
  expect(config.android.versionCode).toBe(number);
  expect(ios.infoPlist.CFBundleVersion).toBe(String(number));
});

test.each([
  ['android:fullBackupContent', ['database']],
  ['android:dataExtractionRules', ['database', 'database']],
])('%s backs up the databases and no file', (attribute, domains) => {
  const [{ $: application }] = android.manifest.manifest.application;
  expect(application['android:allowBackup']).toBe('true');
  const rules = readFileSync(
    `modules/phone-system/android/src/main/res/${application[attribute].slice(1)}.xml`,
    'utf8'
  );
  expect(rules.match(/(?<=<include domain=")\w+/g)).toEqual(domains);
});

test.each([
  ['android', 'org.traintimetablemap.phonesystem.ExactAlarmsModule'],
  ['apple', 'BackupExclusionModule'],
])('the app’s own native module is linked for %s', (platform, name) => {
  const { modules } = runExpo('autolinking', ['resolve', '-p', platform]);
  expect(JSON.stringify(modules)).toContain(`"${name}"`);
});
