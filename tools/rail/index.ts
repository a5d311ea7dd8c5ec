import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Bounds, RailRegion } from '@train-timetable-map/timetable';

import {
  boxOf,
  type Coords,
} from '../../packages/timetable/src/track/geometry/polyline';
import { linesOf } from '../../packages/timetable/src/track/rail/geojson-lines';
import { SURVEYED } from '../../packages/timetable/src/track/rail/rail-format';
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
  /**
   * Lines that share a position wherever they connect, as OpenStreetMap's do.
   * They replace Natural Earth's in each region where there are any.
   */
  readonly better?: unknown;
  readonly outDir: string;
}

function within(lines: readonly Coords[], bounds: Bounds): Coords[] {
  return lines.filter((line) => {
    const box = boxOf(line).map((units) => units / MICRODEGREES);
    const [west, south, east, north] = bounds;
    return (
      box[0]! <= east && box[1]! <= north && box[2]! >= west && box[3]! >= south
    );
  });
}

/** Writes each region's packed rail lines as `<region>.bin`. */
export async function buildRailLines({
  railways,
  better,
  outDir,
}: RailSources): Promise<void> {
  const rough = linesOf(railways);
  const exact = better === undefined ? [] : linesOf(better);
  await mkdir(outDir, { recursive: true });
  for (const [region, bounds] of Object.entries(REGIONS)) {
    const given = within(exact, bounds);
    const bytes =
      given.length > 0
        ? packLines(given.map((coords) => ({ coords, kind: SURVEYED })))
        : packLines(connectLines(within(rough, bounds)), ROUGH_TOLERANCE);
    await writeFile(join(outDir, `${region}.bin`), bytes);
  }
}
