import type { ReactNode } from 'react';

import type { Snapshot } from '../domain';
import { TimetableWait } from './timetable-wait';
import { SnapshotProvider, useSnapshotIfReady } from './use-timetable';

interface Props {
  readonly children: ReactNode | ((snapshot: Snapshot) => ReactNode);
}

/** Shows its children once there is a timetable, and until then why not. */
export function TimetableGate({ children }: Props): ReactNode {
  const snapshot = useSnapshotIfReady();
  if (!snapshot) return <TimetableWait />;
  return (
    <SnapshotProvider value={snapshot}>
      {typeof children === 'function' ? children(snapshot) : children}
    </SnapshotProvider>
  );
}
