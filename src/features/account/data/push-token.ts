import { randomUUID } from 'expo-crypto';
import { getDevicePushTokenAsync } from 'expo-notifications';

/** iOS never answers while it cannot reach Apple's push service. */
const TIMEOUT_MS = 5000;

/** The device's own token where it has one, else a random one. */
export function getPushToken(): Promise<string> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(randomUUID()), TIMEOUT_MS);
    void getDevicePushTokenAsync()
      .then(({ data }) => String(data), randomUUID)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}
