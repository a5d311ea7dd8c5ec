import { memo, type ReactNode, useCallback } from 'react';

import { BoardPanel } from '@/features/board';
import type { RunName } from '@/features/timetable/domain';
import { TrainPanel } from '@/features/train';

import type { Trail } from '../_use-trail';
import { Choice } from './_choice';
import { Nearby } from './_nearby';

interface Props {
  readonly trail: Trail;
  readonly onOpenRun: (run: RunName) => void;
}

export const Opened = memo(function Opened({
  trail,
  onOpenRun,
}: Props): ReactNode {
  const { selection, open, swap, back } = trail;
  const openStation = useCallback(
    (id: string) => open({ kind: 'station', id }),
    [open]
  );
  const shared = { onBack: back, onOpenRun };
  switch (selection.kind) {
    case 'train':
      return (
        <TrainPanel
          {...shared}
          besideMap
          run={selection.name}
          onOpenStation={openStation}
          onSwitchRun={(name) => swap({ kind: 'train', name })}
        />
      );
    case 'station':
      return (
        <BoardPanel
          {...shared}
          key={selection.id}
          besideMap
          stationId={selection.id}
        />
      );
    case 'choice':
      return (
        <Choice {...shared} choice={selection} onOpenStation={openStation} />
      );
    case 'nearby':
      return <Nearby onBack={back} onOpenStation={openStation} />;
  }
});
