import type { Station } from '@train-timetable-map/timetable';
import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';

import { useMarket, useSnapshotIfReady } from '@/features/timetable';

import type { CameraController } from '../../domain/camera-controller';
import { NO_FEATURES } from '../../domain/geojson-text';
import { networkText, WHOLE_NETWORK } from '../../domain/network';
import { stationsIn, stationsText } from '../../domain/stations';

interface Network {
  readonly sources: Record<'network' | 'detail' | 'stations', string>;
  readonly stations: readonly Station[];
}

/** The lines and stations, which wait for the dots and yield to a tap. */
export function useNetwork(
  controller: CameraController,
  hasDrawnDots: boolean
): Network {
  const current = useSnapshotIfReady()?.timetable.planned;
  const deferred = useDeferredValue(hasDrawnDots ? current : undefined);
  const timetable = deferred === current ? current : undefined;
  const patch = useDeferredValue(useStore(controller, (state) => state.patch));
  const [, south, , north] = useMarket().bounds;
  const lat = (south + north) / 2;

  const network = useMemo(
    () => timetable && networkText(timetable, WHOLE_NETWORK, lat),
    [timetable, lat]
  );
  const near = useMemo(() => {
    if (!timetable || !patch) return undefined;
    const stations = stationsIn(timetable, patch.bounds);
    const detail = networkText(timetable, patch, lat);
    return { stations, detail, text: stationsText(stations) };
  }, [timetable, patch, lat]);

  return {
    stations: near?.stations ?? [],
    sources: {
      network: network ?? NO_FEATURES,
      detail: near?.detail ?? NO_FEATURES,
      stations: near?.text ?? NO_FEATURES,
    },
  };
}
