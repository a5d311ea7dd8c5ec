import {
  type LatLon,
  type MarketCode,
  namedRun,
  progressOf,
  type Snapshot,
  type TrainRun,
} from '@train-timetable-map/timetable';

import {
  boundsAround,
  type Camera,
  cameraOver,
  type Frame,
  isInView,
  visibleCentreOf,
} from './camera';
import type { CameraTarget } from './camera-controller';
import { nearbyOf } from './nearby';
import type { Selection } from './selection';
import { ZOOM } from './zooms';

function placeOf(
  snapshot: Snapshot,
  trainRun: TrainRun | undefined,
  now: number
): LatLon[] {
  const progress = trainRun && progressOf(snapshot, trainRun, now);
  return progress?.state === 'running' ? [progress.position] : [];
}

/** Room for the labels of what lies at the edge of an area. */
const LABEL_MARGIN = 48;

/** The nearest stations that the camera shows with the user's place. */
const STATIONS_SHOWN = 2;

const over = (places: readonly LatLon[]): CameraTarget | null =>
  places.length === 0
    ? null
    : { kind: 'area', bounds: boundsAround(places), margin: LABEL_MARGIN };

interface MapContext {
  readonly snapshot: Snapshot;
  readonly market: MarketCode;
  readonly now: number;
  readonly camera: Camera;
  readonly frame: Frame;
  readonly user?: LatLon;
}

function trainTarget(trainRun: TrainRun, map: MapContext): CameraTarget | null {
  const { snapshot, now, camera, frame } = map;
  const stations = trainRun.stops.map(({ station }) => station);
  const [place] = placeOf(snapshot, trainRun, now);
  if (!place) return over(stations);
  const route = cameraOver(boundsAround([place, ...stations]), frame);
  // Someone who has zoomed in on a train stays that close.
  const kept = isInView(place, camera, frame) ? camera.zoom : 0;
  const zoom = Math.max(route.zoom, ZOOM.stops, kept);
  return { kind: 'train', place, zoom };
}

/** Where the camera goes for a selection; null if it has no place. */
export function cameraTargetFor(
  selection: Selection,
  map: MapContext
): CameraTarget | null {
  const { snapshot, now, camera, frame, user } = map;
  const { timetable } = snapshot;
  switch (selection.kind) {
    case 'none':
      return null;
    case 'train': {
      const trainRun = namedRun(snapshot, selection.name);
      return trainRun ? trainTarget(trainRun, map) : null;
    }
    case 'station': {
      const place = timetable.findStation(selection.id);
      const zoom = camera.zoom >= ZOOM.stations ? camera.zoom : ZOOM.town;
      return place ? { kind: 'place', place, zoom } : null;
    }
    case 'spot': {
      // Close enough to tell which line was hit, and between which stations.
      const zoom = Math.max(camera.zoom, ZOOM.stations);
      return { kind: 'place', place: selection.place, zoom };
    }
    case 'choice': {
      const places = [
        ...selection.trains.flatMap((name) =>
          placeOf(snapshot, namedRun(snapshot, name), now)
        ),
        ...selection.stations.flatMap((id) => timetable.findStation(id) ?? []),
      ];
      if (places.length === 0) return null;
      // A little closer, so that they part without the map losing its context.
      const closest = Math.max(
        camera.zoom,
        Math.min(camera.zoom + 3, ZOOM.town)
      );
      const fit = cameraOver(
        boundsAround(places),
        frame,
        closest,
        LABEL_MARGIN
      );
      return {
        kind: 'place',
        place: visibleCentreOf(fit, frame),
        zoom: fit.zoom,
      };
    }
    case 'nearby':
      if (!user) return null;
      return over([
        user,
        ...nearbyOf(timetable, map.market, user)
          .stations.slice(0, STATIONS_SHOWN)
          .map(({ station }) => station),
      ]);
  }
}
