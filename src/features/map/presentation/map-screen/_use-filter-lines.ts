import { HOUR, type Station } from '@train-timetable-map/timetable';
import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';

import { useSnapshotIfReady } from '@/features/timetable';
import { routeColor } from '@/features/train-ui/domain';

import type { CameraController } from '../../domain/camera-controller';
import { soleLine, tracksOf, tracksText } from '../../domain/filter-lines';
import { NO_FEATURES } from '../../domain/geojson-text';
import { lineStopsText } from '../../domain/stations';
import type { TrainFilter } from '../../domain/train-filter';

interface FilterLines {
  readonly sources: Record<'route' | 'stops', string>;
  readonly stations: readonly Station[];
}

/** Seconds of shown time after which the lines are looked up again. */
const RENEWAL = 12 * HOUR;

/** The lines of the chosen chip, with the stops if it is one line. */
export function useFilterLines(
  controller: CameraController,
  chosen: TrainFilter | null,
  now: number
): FilterLines | null {
  const timetable = useSnapshotIfReady()?.timetable;
  // The chip and the dots answer a tap first.
  const filter = useDeferredValue(chosen) === chosen ? chosen : null;
  const patch = useDeferredValue(useStore(controller, (state) => state.patch));
  const from = Math.floor(now / RENEWAL) * RENEWAL;
  const tracks = useMemo(
    () => timetable && filter && tracksOf(timetable, filter, from),
    [timetable, filter, from]
  );
  return useMemo(() => {
    if (!timetable || !tracks) return null;
    const line = soleLine(tracks);
    const stations =
      line?.stops.map(({ index }) => timetable.station(index)) ?? [];
    return {
      stations,
      sources: {
        route: tracksText(timetable, tracks, patch),
        stops: line
          ? lineStopsText(stations, routeColor(line.train))
          : NO_FEATURES,
      },
    };
  }, [timetable, tracks, patch]);
}
