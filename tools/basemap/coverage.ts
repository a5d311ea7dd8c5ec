import {
  type Bounds,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@train-timetable-map/timetable';
import type { Geometry, Position } from 'geojson';

/** Where the markets are. Elsewhere the map has only outlines and big cities. */
const DETAILED: readonly Bounds[] = [
  [-126, 24.5, -59, 50.5], // the United States and southern Canada
  [-131, 50.5, -92, 55.5], // western Canada
  [-101, 55.5, -93, 59], // the line to Churchill
  [-11, 36, 24.5, 55.5], // Europe
  [-8, 55.5, 31.5, 69], // Scotland and the Nordic countries
  [114, -39.5, 154, -16.5], // Australia
];

export function isDetailed(
  [west, south, east, north]: Bounds,
  margin = 0
): boolean {
  return DETAILED.some(
    (box) =>
      west - margin <= box[2] &&
      east + margin >= box[0] &&
      south - margin <= box[3] &&
      north + margin >= box[1]
  );
}

/** How many degrees a place lies outside the markets. */
export const degreesOutside = (lon: number, lat: number): number =>
  DETAILED.reduce(
    (least, box) =>
      Math.min(
        least,
        Math.max(0, box[0] - lon, lon - box[2], box[1] - lat, lat - box[3])
      ),
    Infinity
  );

export function boundsOf(geometry: Geometry): Bounds {
  let [west, south, east, north] = [180, 90, -180, -90];
  const visit = (nested: unknown[]): void => {
    if (typeof nested[0] !== 'number') {
      for (const part of nested) visit(part as unknown[]);
      return;
    }
    const [lon, lat] = nested as Position;
    west = Math.min(west, lon!);
    east = Math.max(east, lon!);
    south = Math.min(south, lat!);
    north = Math.max(north, lat!);
  };
  if ('coordinates' in geometry) visit(geometry.coordinates);
  return [west, south, east, north];
}

export function tileBounds(zoom: number, x: number, y: number): Bounds {
  const lon = (column: number): number => (column / 2 ** zoom) * 360 - 180;
  const lat = (row: number): number =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** zoom))) * 180) /
    Math.PI;
  return [lon(x), lat(y + 1), lon(x + 1), lat(y)];
}

/** Web Mercator, in MapLibre's pixels at zoom 0. */
export function worldPixel([lon, lat]: Position): [number, number] {
  const y = Math.asinh(Math.tan((lat! * Math.PI) / 180)) / (2 * Math.PI);
  return [512 * (lon! / 360 + 0.5), 512 * (0.5 - y)];
}

/** The same pixels in a metre at a latitude. */
export const pixelsPerMetre = (lat: number): number =>
  512 / (360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE));
