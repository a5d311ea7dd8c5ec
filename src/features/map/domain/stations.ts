import {
  type Bounds,
  isInBounds,
  type LatLon,
  type Progress,
  shortName,
  type Station,
  type Timetable,
  type TrainRun,
} from '@train-timetable-map/timetable';

import { routeColor } from '@/features/train-ui/domain';

import { collection, pointFeature } from './geojson-text';

/** `order` decides which of two colliding names is shown: the lower. */
const stationFeature = (station: Station, more?: object): string =>
  pointFeature(
    station.lon,
    station.lat,
    JSON.stringify({
      station: station.id,
      name: station.name,
      order: -Math.round(station.traffic * 10),
      ...more,
    })
  );

export const stationsIn = (timetable: Timetable, bounds: Bounds): Station[] =>
  timetable.servedStations().filter((station) => isInBounds(station, bounds));

/** Stations that are drawn like a route's stops, so also from far out. */
export const pinsText = (
  stations: readonly Station[],
  colour: string
): string =>
  collection(
    stations.map((station) => stationFeature(station, { colour, end: true }))
  );

/** The stops of a route, which are named only from closer up. */
export const lineStopsText = (
  stations: readonly Station[],
  colour: string
): string =>
  collection(
    stations.map((station) =>
      stationFeature(station, { name: shortName(station), colour })
    )
  );

export const stationsText = (stations: readonly Station[]): string =>
  collection(stations.map((station) => stationFeature(station)));

/** How many of its stops a train has left behind. */
export function stopsPassed({ stops }: TrainRun, progress: Progress): number {
  if (progress.state === 'running') return progress.stop;
  return progress.state === 'scheduled' ? 0 : stops.length;
}

export function stopsText({ stops, train }: TrainRun, passed: number): string {
  const colour = routeColor(train);
  return collection(
    stops.flatMap(({ station, skipped, arr, dep }, index) =>
      skipped
        ? []
        : stationFeature(station, {
            name: shortName(station),
            colour,
            behind: index < passed,
            end: !arr || !dep || index === 0 || index === stops.length - 1,
          })
    )
  );
}

/** The chosen station or spot, and the user's own place. */
export const marksText = (chosen?: Station | LatLon, user?: LatLon): string =>
  collection([
    ...(chosen
      ? [
          'id' in chosen
            ? stationFeature(chosen)
            : pointFeature(chosen.lon, chosen.lat, '{"spot":true}'),
        ]
      : []),
    ...(user ? [pointFeature(user.lon, user.lat, '{"user":true}')] : []),
  ]);
