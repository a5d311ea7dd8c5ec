import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import type { Language } from './src/locales';
import locationPrompt from './src/locales/location-prompt.json';
import motionPrompt from './src/locales/motion-prompt.json';

const ID = 'org.traintimetablemap.app';

// Expo reads this file without the app's modules, so these repeat the theme.
const GREEN = '#53C46C';
const GROUND = { light: '#F8F7F2', dark: '#121517' };

/** iOS shows this itself, in the phone's language. Machine-translated. */
const PROMPTS: Record<Language, string> = locationPrompt;

/** Never shown, but the App Store requires it: expo-location links Core Motion. */
const MOTION_PROMPTS: Record<Language, string> = motionPrompt;

const LANGUAGES = Object.keys(PROMPTS) as Language[];

/** 1.2.3 is 1002003, so it rises with every release, as the stores require. */
const BUILD_NUMBER = version
  .split('.', 3)
  .reduce((sum, part) => sum * 1000 + parseInt(part, 10), 0);

/** Only a registry has any use for a push token. */
const PUSH_PLUGINS = process.env.EXPO_PUBLIC_REGISTRY_URL
  ? []
  : ['./plugins/without-push-entitlement'];

/** Added by the template and by libraries, for features that go unused. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.ACCESS_WIFI_STATE',
  // Launcher badges, from ShortcutBadger in expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const icon = (name: string): string => `./assets/icons/${name}.png`;

const config: ExpoConfig = {
  name: 'Train Timetable Map',
  slug: 'train-timetable-map',
  scheme: 'traintimetablemap',
  version,
  icon: icon('icon'),
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      {
        ios: {
          NSLocationWhenInUseUsageDescription: PROMPTS[language],
          NSMotionUsageDescription: MOTION_PROMPTS[language],
        },
      },
    ])
  ),
  ios: {
    bundleIdentifier: ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    // AsyncStorage otherwise keeps saved routes and follows out of backups.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: icon('adaptive'),
      monochromeImage: icon('monochrome'),
      backgroundColor: GREEN,
    },
    // Without it, Android 12 and later may hold a reminder back for an hour.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { output: 'single', favicon: icon('badge') },
  plugins: [
    ...PUSH_PLUGINS,
    './plugins/with-backup-rules',
    './plugins/without-template-dependencies',
    // iOS 27 ends an app built with Xcode 27 that lacks the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-router',
    'expo-background-task',
    '@maplibre/maplibre-react-native',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-notifications', { icon: icon('notification'), color: GREEN }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PROMPTS.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_PROMPTS.en,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: icon('badge'),
        imageWidth: 120,
        backgroundColor: GROUND.light,
        dark: { backgroundColor: GROUND.dark },
      },
    ],
  ],
};

export default config;
