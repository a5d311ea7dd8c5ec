import { type RefObject, useEffect, useRef } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

import type { Selection } from '../../../domain/selection';

/** Takes a screen reader to what was opened, as the row that it was on is gone. */
export function usePaneFocus(selection: Selection): RefObject<View | null> {
  const pane = useRef<View>(null);
  useEffect(() => {
    if (!pane.current) return;
    AccessibilityInfo.sendAccessibilityEvent(pane.current, 'focus');
  }, [selection]);
  return pane;
}
