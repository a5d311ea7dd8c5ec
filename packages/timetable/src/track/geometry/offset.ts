import {
  type Coord,
  type Coords,
  longitudeScaleAt,
  METRES_PER_UNIT,
  valueAt,
} from './polyline';

/** The way from one position to another, in metres. */
export interface Offset {
  north: number;
  east: number;
}

export const offsetBetween = (from: Coord, to: Coord): Offset => ({
  north: (to[0] - from[0]) * METRES_PER_UNIT,
  east: (to[1] - from[1]) * METRES_PER_UNIT * longitudeScaleAt(from[0]),
});

export const sizeOf = ({ north, east }: Offset): number =>
  Math.sqrt(north * north + east * east);

export const movedBy = (from: Coord, north: number, east: number): Coord => [
  Math.round(from[0] + north / METRES_PER_UNIT),
  Math.round(from[1] + east / METRES_PER_UNIT / longitudeScaleAt(from[0])),
];

/** The position of a fractional point. */
export const coordAlong = (coords: Coords, at: number): Coord => [
  valueAt(coords, at, 2, 0),
  valueAt(coords, at, 2, 1),
];
