// Mocks of the native modules under the app's own wiring. Import it first.
import './render';

import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** The system's side, for a test to set and to read. */
const mockSystem = {
  notifications: { granted: false, canAskAgain: true },
  /** By identifier: the request, and whether its alarm was set as exact. */
  scheduled: new Map(),
  tapListeners: new Set(),
  allowsExactAlarms: true,
  openAlarmSettings: jest.fn(async () => {}),
  location: { status: 'undetermined', canAskAgain: true },
  findPosition: jest.fn(),
  excludedFromBackup: new Set(),
};
export { mockSystem as system };

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const ownModules = {
    ExactAlarms: {
      areAllowed: () => mockSystem.allowsExactAlarms,
      openSettings: () => mockSystem.openAlarmSettings(),
    },
    BackupExclusion: {
      exclude: async (uri) => mockSystem.excludedFromBackup.add(uri),
    },
  };
  return {
    ...expo,
    requireOptionalNativeModule: (name) =>
      ownModules[name] ?? expo.requireOptionalNativeModule(name),
  };
});
jest.mock('@maplibre/maplibre-react-native', () =>
  jest.requireActual('./maplibre-mock')
);
jest.mock('expo-background-task', () => ({
  registerTaskAsync() {},
  unregisterTaskAsync() {},
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => mockSystem.location,
  requestForegroundPermissionsAsync: async () =>
    (mockSystem.location = { status: 'granted' }),
  getCurrentPositionAsync: () => mockSystem.findPosition(),
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync() {},
  getPermissionsAsync: async () => mockSystem.notifications,
  getAllScheduledNotificationsAsync: async () => [
    ...mockSystem.scheduled.values(),
  ],
  async scheduleNotificationAsync(request) {
    const isExact = mockSystem.allowsExactAlarms;
    mockSystem.scheduled.set(request.identifier, { ...request, isExact });
  },
  cancelScheduledNotificationAsync: async (id) =>
    mockSystem.scheduled.delete(id),
  addNotificationResponseReceivedListener(listener) {
    mockSystem.tapListeners.add(listener);
    return { remove: () => mockSystem.tapListeners.delete(listener) };
  },
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
}));
jest.mock('@/features/map/basemap/bundled-assets', () => {
  const { File, Paths } = jest.requireActual('expo-file-system');
  const asset = () => ({
    hash: 'one',
    async downloadAsync() {
      const copy = new File(Paths.cache, 'asset');
      copy.write(jest.requireActual('fflate').zipSync({}));
      return { localUri: copy.uri };
    },
  });
  return { tilesAsset: asset, reliefAsset: asset, glyphsAsset: asset };
});

const stateListeners = new Set();
AppState.currentState = 'active';
AppState.addEventListener = (_, listener) => {
  stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
};

const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    [...stateListeners].forEach((listener) => listener(state));
  });

/** The user leaves for the system's settings, changes them, and comes back. */
export async function changeSystemSettings(changes) {
  await setAppState('background');
  Object.assign(mockSystem, changes);
  await setAppState('active');
}
