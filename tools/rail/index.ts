import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Bounds, RailRegion } from '@train-timetable-map/timetable';

import {
  boxOf,
  type Coords,
} from '../../packages/timetable/src/track/geometry/polyline';
import { railLinesOf } from '../../packages/timetable/src/track/rail/geojson-lines';
import {
  edgeCoords,
  type EdgeKind,
  type RailLine,
  readRailGraph,
  SPEED_UNIT,
} from '../../packages/timetable/src/track/rail/rail-format';
import { packLines } from '../../packages/timetable/src/track/rail/rail-lines';
import { MICRODEGREES } from '../../packages/timetable/src/track/track';
import { connectLines } from './connect-lines';

/** Each reaches as far as its markets' international trains run. */
const REGIONS: Readonly<Record<RailRegion, Bounds>> = {
  'north-america': [-170, 24, -52, 72],
  europe: [-11, 35, 33, 72],
  australia: [112, -44, 155, -10],
};

/** Natural Earth's lines lie hundreds of metres off: more detail is noise. */
const ROUGH_TOLERANCE = 25;

export interface RailSources {
  /** Natural Earth's railways, as GeoJSON. */
  readonly railways: unknown;
  /** Packed lines, which replace those in each region where there are any. */
  readonly better?: Uint8Array;
  readonly outDir: string;
}

function touches(line: Coords, [west, south, east, north]: Bounds): boolean {
  const box = boxOf(line).map((units) => units / MICRODEGREES);
  return (
    box[0]! <= east && box[1]! <= north && box[2]! >= west && box[3]! >= south
  );
}

async function unpackLines(packed: Uint8Array): Promise<RailLine[]> {
  const graph = (await readRailGraph(packed))!;
  return Array.from(graph.edgeKinds, (kind, edge) => ({
    coords: edgeCoords(graph, edge),
    kind: kind as EdgeKind,
    speed: graph.edgeSpeeds[edge]! * SPEED_UNIT,
  }));
}

/** Writes each region's packed rail lines as `<region>.bin`. */
export async function buildRailLines({
  railways,
  better,
  outDir,
}: RailSources): Promise<void> {
  const rough = railLinesOf(railways).map(({ coords }) => coords);
  const exact = better ? await unpackLines(better) : [];
  await mkdir(outDir, { recursive: true });
  for (const [region, bounds] of Object.entries(REGIONS)) {
    const given = exact.filter(({ coords }) => touches(coords, bounds));
    const bytes =
      given.length > 0
        ? packLines(given)
        : packLines(
            connectLines(rough.filter((line) => touches(line, bounds))),
            ROUGH_TOLERANCE
          );
    await writeFile(join(outDir, `${region}.bin`), bytes);
  }
}
