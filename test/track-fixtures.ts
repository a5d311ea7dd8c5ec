/** Lays track from a sketch in kilometres: [east, north] near the equator. */

import { METRES_PER_DEGREE, unpaced } from '@train-timetable-map/timetable';

import { packRailLines } from '../packages/timetable/src/importer';
import { buildTrack } from '../packages/timetable/src/track/build-track';
import { networkLines } from '../packages/timetable/src/track/network';
import {
  ROUGH,
  SURVEYED,
} from '../packages/timetable/src/track/rail/rail-format';
import { packLines } from '../packages/timetable/src/track/rail/rail-lines';
import {
  HOP_SOURCES,
  hopLength,
  pointOnHop,
  walkHop,
} from '../packages/timetable/src/track/track';

export type Km = readonly [number, number];

export interface Sketch {
  stations: Record<string, Km>;
  /** Station letters, then the index of a shape if there is one: 'ABC 0'. */
  trips: string[];
  shapes?: Km[][];
  /** Surveyed lines. */
  rail?: Km[][];
  rough?: Km[][];
}

export const degrees = (km: number) => (km * 1000) / METRES_PER_DEGREE;

/** To the nearest 10 m, and never -0. */
const km = (metres: number) => Math.round(metres / 10) / 100 + 0;

const toKm = (lat: number, lon: number): Km => [
  km(lon * METRES_PER_DEGREE),
  km(lat * METRES_PER_DEGREE),
];

export const coordsOf = (line: readonly Km[]) =>
  Int32Array.from(
    line.flatMap(([x, y]) => [y, x].map((v) => Math.round(degrees(v) * 1e6)))
  );

export const railOf = (lines: readonly Km[][]) =>
  packRailLines({
    type: 'MultiLineString',
    coordinates: lines.map((line) => line.map((point) => point.map(degrees))),
  });

/** The same line with a point about every 100 m. */
export const dense = (line: readonly Km[]): Km[] =>
  line.flatMap(([x, y], i) => {
    const [toX, toY] = line[i + 1] ?? [x, y];
    const steps = Math.ceil(Math.hypot(toX - x, toY - y) * 10) || 1;
    return Array.from({ length: steps }, (_, s): Km => [
      x + ((toX - x) * s) / steps,
      y + ((toY - y) * s) / steps,
    ]);
  });

export function requestOf({
  stations,
  trips,
  shapes = [],
  rail = [],
  rough = [],
}: Sketch) {
  const names = Object.keys(stations);
  return {
    stations: Object.values(stations).map(([x, y]) => ({
      lat: degrees(y),
      lon: degrees(x),
    })),
    itineraries: trips.map((trip) => {
      const [calls, shape = -1] = trip.split(' ');
      return {
        stations: [...calls!].map((name) => names.indexOf(name)),
        shape: Number(shape),
      };
    }),
    shapes: shapes.map(coordsOf),
    loadRail: async () =>
      packLines([
        ...rail.map(
          (line) => ({ coords: coordsOf(line), kind: SURVEYED }) as const
        ),
        ...rough.map(
          (line) => ({ coords: coordsOf(line), kind: ROUGH }) as const
        ),
      ]),
  };
}

export async function buildSketch(sketch: Sketch) {
  const laid = await buildTrack(requestOf(sketch), unpaced);
  const { track } = laid;
  const trips = laid.hops.map((refs) =>
    refs.map((ref) => {
      const line: Km[] = [];
      walkHop(track, ref, (lat, lon) => line.push(toKm(lat, lon)));
      return {
        line,
        km: km(hopLength(track, ref)),
        source: HOP_SOURCES[track.hopSource[ref >> 1]!],
        at(share: number) {
          const point = pointOnHop(track, ref, share * hopLength(track, ref));
          return {
            km: toKm(point.lat, point.lon),
            heading: Math.round(point.heading) % 360,
          };
        },
      };
    })
  );
  const network = networkLines(track, { toleranceMetres: 0 });
  const [solid, dashed] = [network.exact, network.approximate].map((lines) =>
    lines
      .map((line) => line.map(([lon, lat]) => toKm(lat, lon)).join(' '))
      .sort()
  );
  return { ...laid, solid: solid!, dashed: dashed!, trips, trip: trips[0]! };
}

/** Reads '0,0 10,0 10,5'. */
export const path = (text: string): Km[] =>
  text.split(' ').map((point) => point.split(',').map(Number) as never);

/** Reads 'A 0,0 B 10,0'. */
export const places = (text: string): Record<string, Km> =>
  Object.fromEntries(
    [...text.matchAll(/([A-Z]) (\S+)/g)].map((m) => [m[1], path(m[2]!)[0]!])
  );
