import {
  type Bounds,
  latitudeAt,
  METRES_PER_DEGREE,
  northing,
  RADIANS_PER_DEGREE,
} from '@train-timetable-map/timetable';

type Coordinates = readonly (readonly [number, number])[];

export interface Point {
  readonly x: number;
  readonly y: number;
}

/** A Mercator view, as on the map, of a box of points. */
export interface MiniMapFrame {
  readonly project: (lon: number, lat: number) => Point;
  /** All that the box shows. */
  readonly bounds: Bounds;
  readonly metresPerPoint: number;
}

/** In degrees: keeps a train that goes nowhere from filling the box. */
const LEAST_EXTENT = 0.01;

/** Centres the lines in a box, `margin` clear of its edges and its `footer`. */
export function fitFrame(
  lines: readonly Coordinates[],
  width: number,
  height: number,
  margin: number,
  footer = 0
): MiniMapFrame {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const line of lines) {
    for (const point of line) {
      if (point[0] < west) west = point[0];
      if (point[0] > east) east = point[0];
      if (point[1] < south) south = point[1];
      if (point[1] > north) north = point[1];
    }
  }
  const [bottom, top] = [northing(south), northing(north)];
  const scale = Math.min(
    Math.max(width - 2 * margin, 1) / Math.max(east - west, LEAST_EXTENT),
    Math.max(height - footer - 2 * margin, 1) /
      Math.max(top - bottom, LEAST_EXTENT)
  );
  const left = (west + east - width / scale) / 2;
  const upper = (bottom + top + (height - footer) / scale) / 2;
  return {
    project: (lon, lat) => ({
      x: (lon - left) * scale,
      y: (upper - northing(lat)) * scale,
    }),
    bounds: [
      left,
      latitudeAt(upper - height / scale),
      left + width / scale,
      latitudeAt(upper),
    ],
    metresPerPoint:
      (METRES_PER_DEGREE *
        Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE)) /
      scale,
  };
}

/** An SVG path of the lines, without points too near to tell apart. */
export function pathOf(
  frame: MiniMapFrame,
  lines: readonly Coordinates[]
): string {
  const step = frame.metresPerPoint / METRES_PER_DEGREE;
  let path = '';
  for (const line of lines) {
    let drawn: readonly [number, number] | undefined;
    for (let i = 0; i < line.length; i++) {
      const point = line[i]!;
      const isNear =
        drawn !== undefined &&
        Math.abs(point[0] - drawn[0]) + Math.abs(point[1] - drawn[1]) < step;
      if (isNear && i < line.length - 1) continue;
      const { x, y } = frame.project(point[0], point[1]);
      path += `${drawn ? 'L' : 'M'}${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
      drawn = point;
    }
  }
  return path;
}
