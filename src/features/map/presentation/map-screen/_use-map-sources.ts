import {
  type Dot,
  dotsAt,
  dotWith,
  type LatLon,
  nearestTrack,
  SPOT_REACH,
  type Station,
} from '@train-timetable-map/timetable';
import { useContext, useMemo } from 'react';
import { useStore } from 'zustand';

import { useColors } from '@/core/theme';
import { useFrameTime } from '@/core/time';
import { useMarket, useSnapshotIfReady } from '@/features/timetable';

import type { CameraController } from '../../domain/camera-controller';
import { NO_FEATURES } from '../../domain/geojson-text';
import { nearbyOf } from '../../domain/nearby';
import type { Selection } from '../../domain/selection';
import { marksText, pinsText } from '../../domain/stations';
import { filterDots } from '../../domain/train-filter';
import { ZOOM } from '../../domain/zooms';
import type { MapViewProps } from '../map-view/map-view-props';
import { useChosenTrain } from './_use-chosen-train';
import { useDotSerializer } from './_use-dot-serializer';
import { useFilterLines } from './_use-filter-lines';
import { useNetwork } from './_use-network';
import { TrainFilterContext } from './_use-train-filter';
import { useUserPlace } from './_use-user-place';

interface MapContent {
  readonly sources: MapViewProps['sources'];
  readonly dots: readonly Dot[];
  /** The stations that can be tapped at a zoom level. */
  readonly stationsAt: (zoom: number) => readonly Station[];
  readonly chosenPlace: LatLon | null;
}

/** What the map draws. Each text is made again only when its inputs change. */
export function useMapSources(
  controller: CameraController,
  selection: Selection,
  hasDrawnDots: boolean
): MapContent {
  const snapshot = useSnapshotIfReady();
  const timetable = snapshot?.timetable;
  const now = useFrameTime(useStore(controller, (state) => state.tickPeriod));
  const bounds = useStore(controller, (state) => state.dotBounds);
  const showsNumbers = useStore(controller, (state) => state.showsNumbers);
  const { code } = useMarket();
  const { accent } = useColors();
  const user = useUserPlace();
  const network = useNetwork(controller, hasDrawnDots);
  const chosen = useChosenTrain(selection, now);
  // What is opened hides the chips, and no train may be missing unexplained.
  const chip = useContext(TrainFilterContext);
  const filter = selection.kind === 'none' ? chip : null;
  const lines = useFilterLines(controller, filter, now);

  const dots = useMemo(
    () =>
      snapshot
        ? filterDots(snapshot.timetable, dotsAt(snapshot, now, bounds), filter)
        : [],
    [snapshot, now, bounds, filter]
  );
  const serializeDots = useDotSerializer(filter);
  const live = snapshot?.live;
  const chosenRun =
    chosen.position?.run ?? (chosen.stations.length > 0 ? null : undefined);
  const dotsText = useMemo(
    () =>
      serializeDots?.(
        dots,
        chosenRun && (dotWith(dots, chosenRun) ?? null),
        live
      ) ?? NO_FEATURES,
    [serializeDots, dots, chosenRun, live]
  );

  const nearest = useMemo(
    () =>
      timetable && user && selection.kind === 'nearby'
        ? nearbyOf(timetable, code, user).stations.map(({ station }) => station)
        : null,
    [timetable, code, user, selection]
  );
  const marked = useMemo(() => {
    if (selection.kind === 'station')
      return timetable?.findStation(selection.id);
    if (selection.kind !== 'spot' || !timetable) return undefined;
    return nearestTrack(timetable, selection.place, SPOT_REACH) ?? undefined;
  }, [timetable, selection]);

  return {
    dots,
    chosenPlace: chosen.position,
    stationsAt(zoom) {
      if (zoom >= ZOOM.stations) return network.stations;
      return nearest ?? (zoom >= ZOOM.stops ? (lines ?? chosen).stations : []);
    },
    sources: {
      ...network.sources,
      ...chosen.sources,
      ...lines?.sources,
      ...(nearest && { stops: pinsText(nearest, accent) }),
      marks: marksText(marked, user),
      dots: dotsText,
      numbers: showsNumbers ? dotsText : NO_FEATURES,
    },
  };
}
