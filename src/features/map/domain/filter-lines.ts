import {
  type Bounds,
  boundsOverlap,
  DAY,
  routeLines,
  type RouteTrack,
  routeTracks,
  type Timetable,
} from '@train-timetable-map/timetable';

import { routeColor } from '@/features/train-ui/domain';

import {
  boundsAround,
  type Camera,
  cameraOver,
  type Frame,
  metresPerPoint,
} from './camera';
import type { CameraTarget } from './camera-controller';
import { collection, linesFeature, lineText } from './geojson-text';
import { type Patch, WHOLE_NETWORK } from './network';
import type { TrainFilter } from './train-filter';

/** Where a filter's trains go in the day from `from`, without other days' diversions. */
export const tracksOf = (
  timetable: Timetable,
  filter: TrainFilter,
  from: number
): RouteTrack[] =>
  routeTracks(timetable, { [filter.by]: filter.value }, from, from + DAY);

/** The routes in their colours, in detail only where they cross the patch. */
export function tracksText(
  timetable: Timetable,
  tracks: readonly RouteTrack[],
  patch: Patch | null
): string {
  const toleranceIn = (bounds: Bounds): number =>
    metresPerPoint(
      bounds[1],
      (patch && boundsOverlap(patch.bounds, bounds) ? patch : WHOLE_NETWORK)
        .zoom
    );
  // Routes that share a hop would only cover each other.
  const drawn = new Set<number>();
  return collection(
    tracks.flatMap((track) => {
      const hops = new Set([...track.hops].filter((hop) => !drawn.has(hop)));
      hops.forEach((hop) => drawn.add(hop));
      const lines = routeLines(timetable, { ...track, hops }, toleranceIn);
      return [false, true].flatMap((approximate) =>
        linesFeature(
          lines
            .filter((line) => line.approximate === approximate)
            .map(({ points }) => lineText(points)),
          {
            colour: routeColor(track.train),
            approximate,
            thin: !soleLine(tracks),
          }
        )
      );
    })
  );
}

/** With more stops than this, one name covers a network and not a line. */
const MOST_LINE_STOPS = 80;

/** The route, if the tracks are those of one line. */
export const soleLine = (
  tracks: readonly RouteTrack[]
): RouteTrack | undefined =>
  tracks.length === 1 && tracks[0]!.stops.length <= MOST_LINE_STOPS
    ? tracks[0]
    : undefined;

/** Room for the dots at a line's ends. */
const MARGIN = 32;

/** A line is shown whole. For a network the camera only ever moves closer. */
export function tracksTarget(
  tracks: readonly RouteTrack[],
  camera: Camera,
  frame: Frame
): CameraTarget | null {
  const stops = tracks.flatMap((track) => track.stops);
  if (stops.length === 0) return null;
  const bounds = boundsAround(stops);
  return soleLine(tracks) || cameraOver(bounds, frame).zoom > camera.zoom + 1
    ? { kind: 'area', bounds, margin: MARGIN }
    : null;
}
