import { writeSections } from '../common/sections';
import { TRACK_FILE, TRACK_FORMAT } from '../gtfs/mirror-format';
import type { Schedule } from '../schedule/schedule';
import { HOP_SOURCES, type HopRef, type Track, walkHop } from '../track/track';
import type { Row, Table } from './gtfs-zip';

type Shapes = readonly (readonly HopRef[])[];

/**
 * shapes.txt repeats a line for every way of calling along it, and only other
 * readers draw from it. It takes the finest of these that keeps it small.
 */
const TOLERANCES_METRES = [10, 25, 50];
const COARSEST_METRES = 100;
const POINT_BUDGET = 150_000;

function toleranceFor(shapes: Shapes, track: Track): number {
  const hops = shapes.flat();
  const fits = (tolerance: number): boolean => {
    let points = 0;
    for (const hop of hops) walkHop(track, hop, () => points++, tolerance);
    return points <= POINT_BUDGET;
  };
  return TOLERANCES_METRES.find(fits) ?? COARSEST_METRES;
}

function* shapeRows(shapes: Shapes, track: Track): Table {
  const tolerance = toleranceFor(shapes, track);
  // Steps of about 1 m, or 11 m.
  const decimals = tolerance < 50 ? 5 : 4;
  yield ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'];
  for (const [id, hops] of shapes.entries()) {
    const rows: Row[] = [];
    for (const hop of hops) {
      walkHop(
        track,
        hop,
        (lat, lon) => {
          const row = [
            id,
            lat.toFixed(decimals),
            lon.toFixed(decimals),
            rows.length,
          ];
          const last = rows.length > 1 ? rows[rows.length - 1]! : [];
          if (last[1] !== row[1] || last[2] !== row[2]) rows.push(row);
        },
        tolerance
      );
    }
    yield* rows;
  }
}

/** A shape for each list of hops, and the track as it was laid. */
export function trackFiles(
  shapes: Shapes,
  { track, report }: Schedule
): Record<string, Table | Uint8Array> {
  let end = 0;
  return {
    'shapes.txt': shapeRows(shapes, track),
    [TRACK_FILE]: writeSections(TRACK_FORMAT, {
      ...track,
      shapeHops: [0, ...shapes.map((hops) => (end += hops.length))],
      shapeHop: shapes.flat(),
      hopCounts: HOP_SOURCES.map((source) => report.hops[source]),
    }),
  };
}
