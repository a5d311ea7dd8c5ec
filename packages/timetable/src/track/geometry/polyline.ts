/**
 * Geometry on lines of coordinates. Each segment is taken as flat, which is
 * within 0.1% of the sphere for segments of up to 300 km below 70° latitude.
 */

import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../../common/geo';
import { MICRODEGREES } from '../track';

/** Latitude and longitude pairs, in millionths of a degree. */
export type Coords = Int32Array;

/** One latitude and longitude, in millionths of a degree. */
export type Coord = readonly [number, number];

export const METRES_PER_UNIT = METRES_PER_DEGREE / MICRODEGREES;

/** How long a degree of longitude is at `lat`, against one of latitude. */
export function longitudeScaleAt(lat: number): number {
  return Math.cos((lat / MICRODEGREES) * RADIANS_PER_DEGREE);
}

export const coordAt = (coords: Coords, point: number): Coord => [
  coords[point * 2]!,
  coords[point * 2 + 1]!,
];

export const lastCoord = (coords: Coords): Coord =>
  coordAt(coords, coords.length / 2 - 1);

export function metresApart(a: Coord, b: Coord): number {
  const north = b[0] - a[0];
  const east = (b[1] - a[1]) * longitudeScaleAt((a[0] + b[0]) / 2);
  return Math.sqrt(north * north + east * east) * METRES_PER_UNIT;
}

/** The cosine is reused while the latitude stays within about 200 m. */
const SAME_LATITUDE = 2000;

/** The line's length, noting in `metres` how far along each point lies. */
export function lengthOf(coords: Coords, metres?: Float64Array): number {
  const { sqrt } = Math;
  let lat = coords[0]!;
  let lon = coords[1]!;
  let reference = Infinity;
  let lonScale = 1;
  let total = 0;
  for (let point = 1, count = coords.length / 2; point < count; point++) {
    const north = coords[point * 2]! - lat;
    const across = coords[point * 2 + 1]! - lon;
    const drift = lat + north / 2 - reference;
    if (drift > SAME_LATITUDE || drift < -SAME_LATITUDE) {
      reference = lat + north / 2;
      lonScale = longitudeScaleAt(reference);
    }
    const east = across * lonScale;
    total += sqrt(north * north + east * east);
    if (metres) metres[point] = total * METRES_PER_UNIT;
    lat += north;
    lon += across;
  }
  return total * METRES_PER_UNIT;
}

/** Metres from the start to each point. */
export function measure(coords: Coords): Float64Array {
  const metres = new Float64Array(coords.length / 2);
  lengthOf(coords, metres);
  return metres;
}

/** Metres from the start to a fractional point. */
export function metresAt(coords: Coords, at: number): number {
  const point = Math.floor(at);
  const before = lengthOf(coords.subarray(0, point * 2 + 2));
  if (point === at) return before;
  return (
    before +
    (at - point) *
      metresApart(coordAt(coords, point), coordAt(coords, point + 1))
  );
}

/** West, south, east and north, in millionths of a degree. */
export type CoordBox = [number, number, number, number];

export function boxOf(coords: Coords): CoordBox {
  let south = coords[0]!;
  let west = coords[1]!;
  let north = south;
  let east = west;
  for (let i = 2, end = coords.length; i < end; i += 2) {
    const lat = coords[i]!;
    const lon = coords[i + 1]!;
    if (lat < south) south = lat;
    else if (lat > north) north = lat;
    if (lon < west) west = lon;
    else if (lon > east) east = lon;
  }
  return [west, south, east, north];
}

export function boxAround([lat, lon]: Coord, metres: number): CoordBox {
  const north = metres / METRES_PER_UNIT;
  const east = north / longitudeScaleAt(lat);
  return [lon - east, lat - north, lon + east, lat + north];
}

export function reversed(coords: Coords): Coords {
  const result = new Int32Array(coords.length);
  for (let i = 0, j = coords.length - 2; j >= 0; i += 2, j -= 2) {
    result[i] = coords[j]!;
    result[i + 1] = coords[j + 1]!;
  }
  return result;
}

/** The value at a fractional point of a column with `stride` values a point. */
export function valueAt(
  column: ArrayLike<number>,
  at: number,
  stride = 1,
  field = 0
): number {
  const point = Math.floor(at);
  const value = column[point * stride + field]!;
  if (point === at) return value;
  return value + (column[(point + 1) * stride + field]! - value) * (at - point);
}

/** The part between two fractional points, running from `from` to `to`. */
export function cut(coords: Coords, from: number, to: number): Coords {
  if (from > to) return reversed(cut(coords, to, from));
  const inner = coords.subarray((Math.floor(from) + 1) * 2, Math.ceil(to) * 2);
  const result = new Int32Array(inner.length + 4);
  result.set(inner, 2);
  for (let field = 0; field < 2; field++) {
    result[field] = Math.round(valueAt(coords, from, 2, field));
    result[inner.length + 2 + field] = Math.round(
      valueAt(coords, to, 2, field)
    );
  }
  return result;
}

/** The fractional point that lies `target` metres along a measured line. */
export function pointAtMetres(metres: Float64Array, target: number): number {
  const next = metres.findIndex((value) => value > target);
  if (next < 0) return metres.length - 1;
  if (next === 0) return 0;
  const before = metres[next - 1]!;
  return next - 1 + (target - before) / (metres[next]! - before);
}

/** Orders lists by length, then by content. */
export function compareLists(
  a: ArrayLike<number>,
  b: ArrayLike<number>
): number {
  if (a === b) return 0;
  if (a.length !== b.length) return a.length - b.length;
  for (let i = 0, end = a.length; i < end; i++)
    if (a[i] !== b[i]) return a[i]! - b[i]!;
  return 0;
}
