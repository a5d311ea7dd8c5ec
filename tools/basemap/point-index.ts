import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@train-timetable-map/timetable';
import Flatbush from 'flatbush';
import type { Position } from 'geojson';

import { worldPixel } from './coverage';
import { TILE_PIXELS } from './layer';

/** The indexes of the points within so many metres of a place, nearest first. */
type FindNear = (place: Position, metres: number, most?: number) => number[];

export function indexPoints(points: readonly Position[]): FindNear {
  const index = new Flatbush(points.length);
  for (const point of points) index.add(...worldPixel(point));
  index.finish();
  return (place, metres, most) => {
    const parallel =
      360 * METRES_PER_DEGREE * Math.cos(place[1]! * RADIANS_PER_DEGREE);
    return index.neighbors(
      ...worldPixel(place),
      most,
      (TILE_PIXELS * metres) / parallel
    );
  };
}
