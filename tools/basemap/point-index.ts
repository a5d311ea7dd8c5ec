import Flatbush from 'flatbush';
import type { Position } from 'geojson';

import { pixelsPerMetre, worldPixel } from './coverage';

/** The indexes of the points within so many metres of a place, nearest first. */
type FindNear = (place: Position, metres: number, most?: number) => number[];

export function indexPoints(points: readonly Position[]): FindNear {
  const index = new Flatbush(points.length);
  for (const point of points) index.add(...worldPixel(point));
  index.finish();
  return (place, metres, most) =>
    index.neighbors(
      ...worldPixel(place),
      most,
      metres * pixelsPerMetre(place[1]!)
    );
}
