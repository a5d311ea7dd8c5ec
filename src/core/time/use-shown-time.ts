import { createContext, useContext, useSyncExternalStore } from 'react';

import type { ShownTime } from './shown-time';

/** Within it, `useNow` and `useClock` give the shown time. */
export const ShownTimeContext = createContext<ShownTime | null>(null);

const neverChanges = () => (): void => {};

/** False while the screen shows a time that the user has chosen. */
export function useIsNow(): boolean {
  const shown = useContext(ShownTimeContext);
  return useSyncExternalStore(
    shown?.subscribe ?? neverChanges,
    () => !shown || shown.getState().at === null
  );
}
