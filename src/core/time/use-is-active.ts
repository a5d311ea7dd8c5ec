import { useIsFocused } from 'expo-router';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isForeground = (): boolean => AppState.currentState !== 'background';

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribe, isForeground);
}

/** True in a part of a screen that stays mounted behind another. */
export const CoveredContext = createContext(false);

/** Whether this screen is the one in front, in an app that is in front. */
export function useIsActive(): boolean {
  const isFocused = useIsFocused();
  const isCovered = useContext(CoveredContext);
  return useIsForeground() && isFocused && !isCovered;
}
