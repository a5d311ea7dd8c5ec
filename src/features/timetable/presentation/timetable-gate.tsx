import type { ReactNode } from 'react';

import { TimetableWait } from './timetable-wait';
import { SnapshotProvider, useSnapshotIfReady } from './use-timetable';

interface Props {
  readonly children: ReactNode;
}

/** Shows its children once there is a timetable, and until then why not. */
export function TimetableGate({ children }: Props): ReactNode {
  const snapshot = useSnapshotIfReady();
  if (!snapshot) return <TimetableWait />;
  return <SnapshotProvider value={snapshot}>{children}</SnapshotProvider>;
}
