import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isForeground = (): boolean => AppState.currentState !== 'background';

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribe, isForeground);
}

/** Whether this screen is the one in front, in an app that is in front. */
export function useIsActive(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
