import {
  type FocusEvent,
  type ReactNode,
  useEffect,
  useRef,
  type WheelEvent,
} from 'react';
import { View } from 'react-native';

import type { ContentProps } from './_content';

/** The sheet's mask and its container. */
const CLIPPING_LAYERS = 2;

/** Lets the mouse wheel and the keyboard reach what lies below the fold. */
export function Content({ onExpand, ...rest }: ContentProps): ReactNode {
  const box = useRef<HTMLDivElement>(null);
  const fold = useRef<HTMLElement>(null);

  // A browser scrolls "hidden" overflow to show the focus, which would leave
  // the sheet over the whole map. The library takes no style for this.
  useEffect(() => {
    let left = CLIPPING_LAYERS;
    for (
      let at = box.current?.parentElement;
      at && left;
      at = at.parentElement
    ) {
      if (!['hidden', 'clip'].includes(at.style.overflowY)) continue;
      at.style.overflow = 'clip';
      fold.current = at;
      left--;
    }
  }, []);

  // React passes on the events of dialogs too, which lie outside the sheet.
  function onWheel({ currentTarget, target, deltaY }: WheelEvent): void {
    if (deltaY > 0 && currentTarget.contains(target as Node)) onExpand();
  }

  function onFocus({ currentTarget, target }: FocusEvent): void {
    const limit = fold.current?.getBoundingClientRect().bottom ?? Infinity;
    if (
      currentTarget.contains(target) &&
      // A whole pane takes the focus only to be announced.
      target.matches(':focus-visible:not([tabindex="-1"])') &&
      target.getBoundingClientRect().bottom > limit
    ) {
      onExpand();
    }
  }

  return (
    <div ref={box} onWheel={onWheel} onFocus={onFocus} style={NO_BOX}>
      <View {...rest} />
    </div>
  );
}

const NO_BOX = { display: 'contents' };
