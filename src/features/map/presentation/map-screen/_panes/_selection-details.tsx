import type { RunName } from '@train-timetable-map/timetable';
import { memo, type ReactNode, useCallback, useMemo } from 'react';
import { shallow } from 'zustand/shallow';

import { BoardPanel, SpotPanel } from '@/features/board';
import type { BoardStart } from '@/features/timetable/domain';
import { TrainPanel } from '@/features/train';

import {
  fromQuery,
  isSameSelection,
  type SelectionQuery,
} from '../../../domain/selection';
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

/** The router hands back a copy of the query that a step was opened with. */
const areSame = (
  { query: a, ...restOfA }: Props,
  { query: b, ...restOfB }: Props
): boolean =>
  shallow(restOfA, restOfB) && isSameSelection(fromQuery(a), fromQuery(b));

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
}, areSame);
