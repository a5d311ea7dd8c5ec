import type { RunName } from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';

import { TitleBlock } from '@/core/components';
import { useT } from '@/core/i18n';
import { useSnapshot } from '@/features/timetable';
import type { BoardStart } from '@/features/timetable/domain';
import { NotFound } from '@/features/train-ui';

import { StationBoard } from './_station-board';

export { SpotPanel } from './_spot-panel';

export interface BoardPanelProps {
  readonly stationId: string;
  readonly start?: BoardStart;
  readonly onOpenRun: (run: RunName) => void;
  readonly onBack: () => void;
  /** A button at the end of the title block. */
  readonly trailing?: ReactNode;
  /** The map shows the timetable's notices itself. */
  readonly besideMap?: boolean;
}

/** A station's departures and arrivals, for a `Page` or a `Sheet`. */
export function BoardPanel({ stationId, ...rest }: BoardPanelProps): ReactNode {
  const t = useT();
  const station = useSnapshot().timetable.findStation(stationId);
  if (station) return <StationBoard station={station} {...rest} />;
  return (
    <>
      <TitleBlock title={t('board.title')} onBack={rest.onBack} />
      <NotFound
        title={t('board.unknown.title')}
        message={t('board.unknown.message', { id: stationId })}
      />
    </>
  );
}
