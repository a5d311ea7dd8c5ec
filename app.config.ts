import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const ID = 'org.traintimetablemap.app';

// Expo reads this file without the app's modules, so these repeat the theme.
const GREEN = '#53C46C';
const GROUND = { light: '#F8F7F2', dark: '#121517' };

const icon = (name: string): string => `./assets/icons/${name}.png`;

const config: ExpoConfig = {
  name: 'Train Timetable Map',
  slug: 'train-timetable-map',
  scheme: 'traintimetablemap',
  version,
  icon: icon('icon'),
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: ID, supportsTablet: true },
  android: {
    package: ID,
    adaptiveIcon: {
      foregroundImage: icon('adaptive'),
      monochromeImage: icon('monochrome'),
      backgroundColor: GREEN,
    },
    // Added by the template and by libraries, for features that go unused.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: icon('badge') },
  plugins: [
    'expo-router',
    'expo-background-task',
    '@maplibre/maplibre-react-native',
    [
      'expo-localization',
      {
        supportedLocales: [
          'en',
          'de',
          'es',
          'fr',
          'it',
          'nl',
          'nb',
          'pl',
          'pt',
          'fi',
          'sv',
        ],
      },
    ],
    ['expo-notifications', { icon: icon('notification'), color: GREEN }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location is used to show you on the map and to find the nearest stations. It stays on this device.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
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
