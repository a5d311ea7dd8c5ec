import { type RefObject, useEffect, useRef } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

/** Takes a screen reader to a pane that appears, as the row that it was on is gone. */
export function usePaneFocus(
  isShown: boolean,
  autoFocus: boolean
): RefObject<View | null> {
  const pane = useRef<View>(null);
  const takesFocus = useRef(autoFocus);
  useEffect(() => {
    if (!isShown) takesFocus.current = true;
    else if (takesFocus.current && pane.current) {
      AccessibilityInfo.sendAccessibilityEvent(pane.current, 'focus');
    }
  }, [isShown]);
  return pane;
}
