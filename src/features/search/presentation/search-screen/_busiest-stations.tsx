import type { Station } from '@train-timetable-map/timetable';
import { type ReactNode, useMemo } from 'react';

import { useT } from '@/core/i18n';
import { useSnapshot } from '@/features/timetable';

import { StationSection } from '../station-section';

const SHOWN = 5;

interface Props {
  readonly onPick: (station: Station) => void;
}

/** Puts the boards that most people want one tap away, before any typing. */
export function BusiestStations({ onPick }: Props): ReactNode {
  const t = useT();
  const { timetable } = useSnapshot();
  const stations = useMemo(
    () =>
      timetable
        .servedStations()
        .sort((a, b) => b.traffic - a.traffic)
        .slice(0, SHOWN),
    [timetable]
  );
  return (
    <StationSection
      title={t('search.busiest')}
      stations={stations}
      onPick={onPick}
    />
  );
}
