import type { RunName } from '@train-timetable-map/timetable';
import { memo, type ReactNode, useCallback, useMemo } from 'react';

import { BoardPanel, SpotPanel } from '@/features/board';
import type { BoardStart } from '@/features/timetable/domain';
import { TrainPanel } from '@/features/train';

import { fromQuery, type SelectionQuery } from '../../../domain/selection';
import type { SelectionHistory } from '../_use-selection-history';
import { Choice } from './_choice';
import { Nearby } from './_nearby';

interface Props extends Pick<
  SelectionHistory,
  'open' | 'swap' | 'back' | 'switchMarket'
> {
  readonly query: SelectionQuery;
  readonly onOpenRun: (run: RunName) => void;
}

export const SelectionDetails = memo(function SelectionDetails({
  query,
  open,
  swap,
  back,
  switchMarket,
  onOpenRun,
}: Props): ReactNode {
  const selection = useMemo(() => fromQuery(query), [query]);
  const openStation = useCallback(
    (id: string, start?: BoardStart) => open({ kind: 'station', id, start }),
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
          start={selection.start}
        />
      );
    case 'spot':
      return (
        <SpotPanel {...shared} key={`${query.spot}`} place={selection.place} />
      );
    case 'choice':
      return (
        <Choice {...shared} choice={selection} onOpenStation={openStation} />
      );
    case 'nearby':
      return <Nearby {...shared} onOpen={open} onSwitchMarket={switchMarket} />;
  }
});
