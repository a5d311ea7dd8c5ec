import type { ReactNode } from 'react';

import { ShownTimeContext } from './use-shown-time';

/** Keeps its children on the clock, and on live data, whichever time is shown. */
export function RealTime({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  return <ShownTimeContext value={null}>{children}</ShownTimeContext>;
}
