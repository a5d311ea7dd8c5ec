import type { Dot } from '@train-timetable-map/timetable';

import { type Camera, type Frame, offsetOf } from './camera';

export interface MapViewport {
  readonly camera: Camera;
  readonly frame: Frame;
}

/**
 * About what the sheet covers at its lowest. Raising it to read the list
 * must not take trains off the list.
 */
const MOST_COVERED = 152;

export interface SortedDots {
  readonly inView: readonly Dot[];
  readonly outside: readonly Dot[];
}

/** Parts the dots at the edge of the view, each part nearest its centre first. */
export function sortByView(
  dots: readonly Dot[],
  { camera, frame }: MapViewport
): SortedDots {
  const covered = Math.min(frame.bottom, MOST_COVERED);
  const placed = dots
    .map((dot) => {
      const [right, down] = offsetOf(dot[0]!, camera);
      const x = Math.abs(right - frame.left / 2);
      const y = Math.abs(down + covered / 2);
      const isInView =
        x <= (frame.width - frame.left) / 2 &&
        y <= (frame.height - covered) / 2;
      // In whole points, so that trains at one place keep their order.
      return { dot, isInView, distance: Math.round(Math.hypot(x, y)) };
    })
    .sort((a, b) => a.distance - b.distance);
  const part = (isInView: boolean): Dot[] =>
    placed.filter((it) => it.isInView === isInView).map(({ dot }) => dot);
  return { inView: part(true), outside: part(false) };
}
