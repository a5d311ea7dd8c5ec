import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { ResultAsync } from 'neverthrow';
import { Linking, Platform } from 'react-native';

import type { LocationAccess, Locator } from '../domain/locator';

const TIMEOUT_MS = 20_000;

/** Without `maximumAge`, a browser may answer with a fix of any age. */
const FIX_OPTIONS = { accuracy: Accuracy.Balanced, maximumAge: 60_000 };

const isBrowser = Platform.OS === 'web';

function toAccess(answer: LocationPermissionResponse): LocationAccess {
  if (answer.status === 'granted') return 'granted';
  // A browser claims that it can ask again, and never does.
  return answer.status === 'denied' && (isBrowser || !answer.canAskAgain)
    ? 'blocked'
    : 'askable';
}

const unavailable = (): LocationAccess => 'blocked';

/** The system can wait for a fix without end, as in a tunnel. */
function withTimeout<T>(work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No fix.')), TIMEOUT_MS);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export const deviceLocator: Locator = {
  async checkAccess(last) {
    const access = await getForegroundPermissionsAsync().then(
      toAccess,
      unavailable
    );
    // A browser that has allowed it for this visit may still report "prompt".
    return isBrowser && last === 'granted' && access === 'askable'
      ? last
      : access;
  },
  askAccess: () =>
    requestForegroundPermissionsAsync().then(toAccess, unavailable),
  findPlace: () =>
    ResultAsync.fromPromise(
      withTimeout(getCurrentPositionAsync(FIX_OPTIONS)),
      (cause) => cause
    ).map(({ coords }) => ({ lat: coords.latitude, lon: coords.longitude })),
  openSettings: isBrowser ? null : () => void Linking.openSettings(),
};
