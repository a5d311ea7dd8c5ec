import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { packRailFile } from '../../packages/cli/src/rail/rail-file';
import {
  readRailGraph,
  ROUGH,
  SPEED_UNIT,
  SURVEYED,
} from '../../packages/timetable/src/track/rail/rail-format';
import { osmOf } from '../../test/osm-builder';
import { buildRailLines } from '.';

const outDir = mkdtempSync(join(tmpdir(), 'rail-assets-'));
afterAll(() => rmSync(outDir, { recursive: true }));

test('an extract replaces the lines of its own region, and keeps its speeds', async () => {
  const extract = join(outDir, 'lines.osm.pbf');
  writeFileSync(extract, osmOf(['500,5500 510,5500 | maxspeed=300']));
  await buildRailLines({
    railways: {
      type: 'LineString',
      coordinates: [
        [-90, 40],
        [-89, 40],
      ],
    },
    better: await packRailFile(extract),
    outDir,
  });
  const [europe, america] = await Promise.all(
    ['europe', 'north-america'].map((region) =>
      readRailGraph(new Uint8Array(readFileSync(join(outDir, `${region}.bin`))))
    )
  );
  expect([...europe.edgeKinds]).toEqual([SURVEYED]);
  expect([...europe.edgeSpeeds]).toEqual([300 / SPEED_UNIT]);
  expect([...america.edgeKinds]).toEqual([ROUGH]);
});
