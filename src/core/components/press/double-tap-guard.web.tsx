import type { MouseEvent, PropsWithChildren, ReactNode } from 'react';

import { acceptTap } from './double-tap';
import { tapOf } from './tap-of';

function intercept(event: MouseEvent): void {
  if (!acceptTap(tapOf(event.nativeEvent))) event.stopPropagation();
}

/** A browser presses by its click, whichever view is the responder. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  return <div onClickCapture={intercept}>{children}</div>;
}
