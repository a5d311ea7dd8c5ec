import type { Bounds } from '@train-timetable-map/timetable';

import { boundsInView, type Camera, contains, type Frame } from './camera';

/** Dots reach half a view past each edge, so that a pan meets no gap. */
const SPAN = 2;
const LEAST_SPAN = 1.25;
const MOST_SPAN = 3;

/** Where the map needs dots: `current` for as long as it is neither short nor wasteful. */
export function dotBoundsFor(
  camera: Camera,
  frame: Frame,
  current?: Bounds
): Bounds {
  const serves =
    current &&
    contains(current, boundsInView(camera, frame, LEAST_SPAN)) &&
    contains(boundsInView(camera, frame, MOST_SPAN), current);
  return serves ? current : boundsInView(camera, frame, SPAN);
}

/** A flight shows both its ends, and what lies between. */
export const joinBounds = (a: Bounds, b: Bounds): Bounds => [
  Math.min(a[0], b[0]),
  Math.min(a[1], b[1]),
  Math.max(a[2], b[2]),
  Math.max(a[3], b[3]),
];
