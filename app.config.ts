import type { ExpoConfig } from 'expo/config';

const ID = 'org.traintimetablemap.app';

const config: ExpoConfig = {
  name: 'Train Timetable Map',
  slug: 'train-timetable-map',
  scheme: 'traintimetablemap',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: ID, supportsTablet: true },
  android: { package: ID },
  web: { output: 'single' },
  plugins: ['expo-router'],
};

export default config;
