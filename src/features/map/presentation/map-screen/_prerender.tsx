import {
  nameOfRun,
  nextStation,
  type Position,
} from '@train-timetable-map/timetable';
import {
  type ReactNode,
  startTransition,
  Suspense,
  use,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';

import { ErrorBoundary } from '@/core/components';
import { BoardPanel } from '@/features/board';
import { TimetableGate, useSnapshotIfReady } from '@/features/timetable';
import { TrainPanel } from '@/features/train';

/** Lets the lines be drawn first. */
const WAIT_MS = 1000;

const NEVER = new Promise<ReactNode>(() => {});
const Suspend = (): ReactNode => use(NEVER);
const ignore = (): void => {};

function OnMount({ run }: { readonly run: () => void }): ReactNode {
  useEffect(run, [run]);
  return null;
}

/**
 * Renders a board and a train once and throws them away, so that the first tap
 * finds their modules evaluated and their code compiled. They are suspended, so
 * none of their views is shown and none of their effects runs.
 */
export function Prerender({
  sample,
}: {
  readonly sample: Position | undefined;
}): ReactNode {
  const timetable = useSnapshotIfReady()?.timetable;
  const [panels, setPanels] = useState<ReactNode>(null);
  const begin = useEffectEvent(() => {
    if (!timetable || !sample) return;
    const shared = { besideMap: true, onBack: ignore, onOpenRun: ignore };
    setPanels(
      <ErrorBoundary fallback={null}>
        <Suspense fallback={<OnMount run={() => setPanels(null)} />}>
          <TimetableGate>
            <BoardPanel
              {...shared}
              stationId={nextStation(timetable, sample).id}
            />
            <TrainPanel
              {...shared}
              run={nameOfRun(timetable, sample.run)}
              onOpenStation={ignore}
            />
          </TimetableGate>
          <Suspend />
        </Suspense>
      </ErrorBoundary>
    );
  });
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => begin()), WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return panels;
}
