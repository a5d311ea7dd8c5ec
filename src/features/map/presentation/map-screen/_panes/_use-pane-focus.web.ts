import { type RefObject, useEffect, useLayoutEffect, useRef } from 'react';
import type { View } from 'react-native';

const IN_PLACE = { preventScroll: true };

/** Takes the focus to a pane that appears, and on return to the row that had it. */
export function usePaneFocus(
  isShown: boolean,
  autoFocus: boolean
): RefObject<View | null> {
  const pane = useRef<View & HTMLElement>(null);
  const returnTo = useRef<HTMLElement | null>(null);
  useLayoutEffect(() => {
    if (isShown) return;
    const focused = document.activeElement as HTMLElement | null;
    returnTo.current = pane.current?.contains(focused) ? focused : pane.current;
  }, [isShown]);
  useEffect(() => {
    if (!isShown) return;
    (returnTo.current ?? (autoFocus ? pane.current : null))?.focus(IN_PLACE);
  }, [isShown, autoFocus]);
  return pane;
}
