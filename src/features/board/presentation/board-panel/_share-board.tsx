import type {
  BoardKind,
  BoardRow,
  Station,
} from '@train-timetable-map/timetable';
import type { ReactNode } from 'react';

import { useLocale } from '@/core/i18n';
import { ShareButton } from '@/core/share';
import { useMarket } from '@/features/timetable';
import { stationPath } from '@/features/timetable/domain';

import { formatSharedBoard } from '../../domain/format-shared-board';

interface Props {
  readonly station: Station;
  readonly kind: BoardKind;
  readonly at: number;
  readonly rows: readonly BoardRow[];
}

/** Shares the next rows, with a link that opens the board at them. */
export function ShareBoard({ station, kind, at, rows }: Props): ReactNode {
  const locale = useLocale();
  const { code } = useMarket();
  return (
    <ShareButton
      kind="bare"
      text={() => formatSharedBoard(locale, station, kind, rows)}
      path={stationPath(code, station.id, { kind, at })}
    />
  );
}
