import type { Station } from '@train-timetable-map/timetable';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createService } from '@/core/service';
import { useMarket, useSnapshot } from '@/features/timetable';

import type { StarredStation, StarsStore } from '../domain/starred-stations';

export const [StarsProvider, useStarsStore] =
  createService<StarsStore>('starred stations');

/** Those of all markets, oldest first. */
export const useStars = (): readonly StarredStation[] =>
  useStore(useStarsStore()).data;

/** The starred stations that the timetable on show has, oldest first. */
export function useStarredStations(): Station[] {
  const stars = useStars();
  const { code } = useMarket();
  const { timetable } = useSnapshot();
  return useMemo(
    () =>
      stars
        .filter(({ marketCode }) => marketCode === code)
        .flatMap(({ stationId }) => timetable.findStation(stationId) ?? []),
    [stars, code, timetable]
  );
}
