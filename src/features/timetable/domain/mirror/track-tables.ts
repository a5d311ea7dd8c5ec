import { writeSections } from '../packed/sections';
import type { Schedule } from '../schedule';
import type { HopRef, Track } from '../track/track';
import { HOP_SOURCES, walkHop } from '../track/track';
import type { Row, Table } from './gtfs-zip';
import { TRACK_FILE, TRACK_FORMAT } from './mirror-format';

type Shapes = readonly (readonly HopRef[])[];

/** About a metre, which is finer than the track is kept. */
const DECIMALS = 5;

function* shapeRows(shapes: Shapes, track: Track): Table {
  yield ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'];
  for (const [id, hops] of shapes.entries()) {
    const rows: Row[] = [];
    for (const hop of hops) {
      walkHop(track, hop, (lat, lon) => {
        const row = [
          id,
          lat.toFixed(DECIMALS),
          lon.toFixed(DECIMALS),
          rows.length,
        ];
        const last = rows.length > 1 ? rows[rows.length - 1]! : [];
        if (last[1] !== row[1] || last[2] !== row[2]) rows.push(row);
      });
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
