import { type RefObject, useEffect, useLayoutEffect, useRef } from 'react';
import type { View } from 'react-native';

import type { Selection } from '../../../domain/selection';

const IN_PLACE = { preventScroll: true };

/** Takes the focus to what was opened, and back to the row that opened it. */
export function usePaneFocus(selection: Selection): RefObject<View | null> {
  const pane = useRef<View>(null);
  const opener = useRef<HTMLElement | null>(null);
  const isOpen = selection.kind !== 'none';
  useLayoutEffect(() => {
    if (isOpen) opener.current = document.activeElement as HTMLElement | null;
  }, [isOpen]);
  useEffect(() => {
    const opened = pane.current as HTMLElement | null;
    (opened ?? opener.current)?.focus(IN_PLACE);
  }, [selection]);
  return pane;
}
