export interface LatLon {
  readonly lat: number;
  readonly lon: number;
}

/** West, south, east and north, in degrees. */
export type Bounds = readonly [number, number, number, number];

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The length of a degree of latitude on the mean sphere. */
export const METRES_PER_DEGREE = 6_371_008.8 * RADIANS_PER_DEGREE;

/** Great-circle distance; within 0.6% of the ellipsoid's. */
export function metresBetween(a: LatLon, b: LatLon): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const narrowing =
    Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const half = Math.asin(Math.sqrt(north * north + narrowing * east * east));
  return ((2 * half) / RADIANS_PER_DEGREE) * METRES_PER_DEGREE;
}

/** Mercator's y, scaled like a degree of longitude. */
export const northing = (lat: number): number =>
  Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;

export const latitudeAt = (north: number): number =>
  Math.atan(Math.sinh(north * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;

/** Reads "40.3,-74.6". Null for other text, or a place that is not on Earth. */
export function parseLatLon(text: string): LatLon | null {
  const parts = text.split(',');
  const [lat = NaN, lon = NaN] = parts.map((part) =>
    /^\s*[+-]?[\d.]+(e-?\d+)?\s*$/.test(part) ? Number(part) : NaN
  );
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return parts.length === 2 && isOnEarth ? { lat, lon } : null;
}

export const isInBounds = ({ lat, lon }: LatLon, bounds: Bounds): boolean =>
  lon >= bounds[0] && lon <= bounds[2] && lat >= bounds[1] && lat <= bounds[3];

/** In any one unit. */
export const boundsOverlap = (a: Bounds, b: Bounds): boolean =>
  a[0] <= b[2] && a[2] >= b[0] && a[1] <= b[3] && a[3] >= b[1];
