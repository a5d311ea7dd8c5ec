import {
  type LatLon,
  MINUTE,
  type RunName,
  spotNear,
  zoneLabel,
} from '@train-timetable-map/timetable';
import { type ReactNode, useMemo } from 'react';

import { EmptyState, Scroll, Tag, TitleBlock } from '@/core/components';
import { useT } from '@/core/i18n';
import { useNow } from '@/core/time';
import { useSnapshot } from '@/features/timetable';
import { differsFromDevice, startOfMinute } from '@/features/train-ui/domain';

import { BoardList } from './_board-list';

interface Props {
  readonly place: LatLon;
  readonly onOpenRun: (run: RunName) => void;
  readonly onBack: () => void;
}

const UNFILTERED = { filter: {}, onFilter: (): void => {} };

/** The trains that pass the track nearest to a place, for the map's sheet. */
export function SpotPanel({
  place: { lat, lon },
  onOpenRun,
  onBack,
}: Props): ReactNode {
  const t = useT();
  const { timetable } = useSnapshot();
  const now = startOfMinute(useNow(MINUTE));
  const spot = useMemo(
    () => spotNear(timetable, { lat, lon }),
    [timetable, lat, lon]
  );
  const title = t('board.passing.title');
  if (!spot) {
    return (
      <>
        <TitleBlock title={title} onBack={onBack} />
        <Scroll>
          <EmptyState
            icon="route"
            title={t('board.passing.noTrack')}
            message={t('board.passing.noTrackHint')}
          />
        </Scroll>
      </>
    );
  }
  const { station } = spot;
  return (
    <>
      <TitleBlock
        title={title}
        subtitle={
          spot.isAtStation
            ? station.name
            : t('board.passing.near', { station: station.name })
        }
        onBack={onBack}
        trailing={
          differsFromDevice(station, now) && (
            <Tag label={zoneLabel(station, now)} tone="accent" />
          )
        }
      />
      <BoardList
        station={station}
        spot={spot}
        kind="departures"
        {...UNFILTERED}
        at={now}
        now={now}
        showsNotices={false}
        onOpenRun={onOpenRun}
      />
    </>
  );
}
