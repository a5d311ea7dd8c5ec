import {
  type Bounds,
  networkOf,
  type Timetable,
} from '@train-timetable-map/timetable';

import {
  boundsInView,
  type Camera,
  contains,
  type Frame,
  metresPerPoint,
} from './camera';
import { collection, linesFeature, lineText } from './geojson-text';
import { ZOOM } from './zooms';

/** A part of the network, and the zoom up to which it is true to a point. */
export interface Patch {
  readonly bounds: Bounds;
  readonly zoom: number;
}

/** A patch reaches a whole view past each edge, and two zoom levels further. */
const PATCH_SPAN = 3;
const PATCH_DEPTH = 2;

/** All of the network, for the zoom levels below the detailed ones. */
export const WHOLE_NETWORK: Patch = {
  bounds: [-180, -90, 180, 90],
  zoom: ZOOM.detail - 1,
};

export function networkText(
  timetable: Timetable,
  { bounds, zoom }: Patch,
  lat: number
): string {
  const { exact, approximate } = networkOf(timetable, {
    bounds,
    toleranceMetres: metresPerPoint(lat, zoom),
  });
  return collection([
    ...linesFeature(exact.map(lineText), { approximate: false }),
    ...linesFeature(approximate.map(lineText), { approximate: true }),
  ]);
}

/** The detailed patch that a camera needs: `current` for as long as it serves. */
export function patchFor(
  camera: Camera,
  frame: Frame,
  current: Patch | null
): Patch | null {
  // Made a little before it shows, so that zooming in meets no gap.
  if (camera.zoom < ZOOM.detail - 0.5) return current;
  const serves =
    current &&
    camera.zoom <= current.zoom &&
    contains(current.bounds, boundsInView(camera, frame));
  return serves
    ? current
    : {
        bounds: boundsInView(camera, frame, PATCH_SPAN),
        zoom: camera.zoom + PATCH_DEPTH,
      };
}
