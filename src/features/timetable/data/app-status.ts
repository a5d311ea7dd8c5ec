import type { AppStatus } from '@train-timetable-map/feeds';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';
import { AppState } from 'react-native';

export function createAppStatus(): AppStatus {
  let isOnline = true;
  let isMetered = false;
  return {
    isForeground: () => AppState.currentState !== 'background',
    isOnline: () => isOnline,
    isMetered: () => isMetered,
    subscribe(onChange) {
      const learn = (state: NetworkState): void => {
        // Android calls a kind of link that it has no name for "not connected".
        isOnline = state.isConnected !== false || !!state.isInternetReachable;
        isMetered = state.type === 'CELLULAR';
        onChange();
      };
      const ask = (): void => {
        getNetworkStateAsync().then(learn, () => learn({}));
      };
      const subscriptions = [
        addNetworkStateListener(learn),
        // A suspended app hears of no change in the network.
        AppState.addEventListener('change', () => {
          onChange();
          ask();
        }),
      ];
      ask();
      return () => subscriptions.forEach((each) => each.remove());
    },
  };
}
