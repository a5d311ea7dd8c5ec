import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { scheduleFixture } from '../../../../test/feed-builder';
import { osmOf } from '../../../../test/osm-builder';
import { degrees, path, places, railOf } from '../../../../test/track-fixtures';
import { readRailGraph } from '../../../timetable/src/track/rail/rail-format';
import { hopLength } from '../../../timetable/src/track/track';
import { packRailFile } from './rail-file';

const folder = mkdtempSync(join(tmpdir(), 'rail-'));
afterAll(() => rmSync(folder, { recursive: true }));

function pack(bytes) {
  writeFileSync(join(folder, 'lines.osm.pbf'), bytes);
  return packRailFile(join(folder, 'lines.osm.pbf'));
}

const edgeKms = async (ways, isRaw = false) =>
  Array.from(
    (await readRailGraph(await pack(osmOf(ways, isRaw)))).edgeMetres,
    (metres) => Math.round(metres / 1000)
  ).sort((a, b) => a - b);

/** The kilometres of each trip's first hop, shortest first. */
async function routedKms(ways, stations, ...trips) {
  const stops = Object.fromEntries(
    Object.entries(places(stations)).map(([id, [x, y]]) => [
      id,
      { lat: degrees(y), lon: degrees(x) },
    ])
  );
  const { track, patterns } = await scheduleFixture(
    { stops, trips: trips.map((calls) => ({ calls })) },
    { loadRail: () => pack(osmOf(ways)) }
  );
  return patterns
    .map(({ hops }) => Math.round(hopLength(track, hops[0]) / 1000))
    .sort((a, b) => a - b);
}

test.each([
  ['railway=narrow_gauge gauge=1000 usage=tourism', true],
  ['service=siding', true],
  ['railway=light_rail electrified=rail voltage=750', true],
  ['railway=light_rail usage=main electrified=contact_line voltage=750', false],
  ['railway=tram', false],
  ['railway=subway', false],
  ['railway=platform', false],
  ['railway=disused', false],
  ['railway=narrow_gauge gauge=600', false],
  ['disused=yes', false],
  ['service=yard', false],
  ['service=spur', false],
  ['usage=industrial', false],
])('a way with %s is kept: %s', async (tags, isKept) => {
  expect(await edgeKms(['0,0 9,0', `0,5 2,5 | ${tags}`])).toEqual(
    isKept ? [2, 9] : [9]
  );
});

test('makes one line of parallel tracks and their crossovers', async () => {
  const ways = [
    '0,0 4,0 9,0',
    '9,0.005 4.1,0.005 0,0.005',
    '4,0 4.1,0.005 | service=crossover',
    '2,0.03 3,0.03 | service=siding',
  ];
  expect(await edgeKms(ways)).toEqual([9]);
});

test('cuts a way where the extract lacks a node', async () => {
  expect(await edgeKms(['0,0 1,0 x,x 5,0 8,0'])).toEqual([1, 3]);
});

test('reads blocks that are not compressed', async () => {
  expect(await edgeKms(['0,0 2,0'], true)).toEqual([2]);
});

test('keeps a branch joined that leaves from a merged track', async () => {
  const ways = [
    '0,0 40,0',
    '0,0.005 10,0.005 30,0.005',
    '10,0.005 11,0.2 12,1 12,10',
  ];
  expect(await routedKms(ways, 'A 1,0 B 12,10', 'A 10:00, B 10:30')).toEqual([
    20,
  ]);
});

test('goes round by the curve, and does not turn back at the nearer switch', async () => {
  const ways = [
    '0,0 10,0 16,0 20,0',
    '10,0 9,0.2 8,1 8,10 8,12',
    '16,0 17,0.2 18,1 18,3 9,9 8,10',
  ];
  const longer = [...ways, '8,12 8,30'];
  expect(await routedKms(longer, 'A 1,0 B 8,30', 'A 10:00, B 11:00')).toEqual([
    52,
  ]);
});

test('sends a fast train over the high-speed line, and a slow one over the old', async () => {
  const ways = [
    '0,0 2,0 58,0 60,0 | maxspeed=120',
    '2,0 6,3 30,15 54,3 58,0 | highspeed=yes',
  ];
  const kms = (...trips) => routedKms(ways, 'A 0,0 B 60,0', ...trips);
  expect(await kms('A 10:00, B 10:20')).toEqual([68]);
  expect(await kms('A 10:00, B 10:20', 'A 11:00, B 11:45')).toEqual([60, 68]);
});

test('leaves what an extract does not cover to the next set of lines', async () => {
  const { report } = await scheduleFixture(
    {
      stops: { A: { km: 0 }, B: { km: 9 }, C: { km: 200 } },
      trips: [{ calls: 'A 10:00, B 10:10, C 13:00' }],
    },
    {
      loadRail: async () => [
        await pack(osmOf(['0,0 9,0'])),
        railOf([path('9,0 200,0')]),
      ],
    }
  );
  expect(report.hops).toMatchObject({ routed: 2, approximate: 0 });
});

test.each([
  ['a cut-off file', osmOf(['0,0 1,0']).subarray(0, -9), 'cut off'],
  ['an error page', '<html>Not found</html>', 'not an OpenStreetMap PBF'],
  ['an empty file', '', 'No way'],
  ['trams alone', osmOf(['0,0 1,0 | railway=tram']), 'No way'],
  [
    'a damaged block',
    Buffer.concat([osmOf(['0,0 1,0']).subarray(0, -9), Buffer.alloc(9)]),
    'holds no rail lines',
  ],
])('refuses %s', async (_, bytes, cause) => {
  await expect(pack(bytes)).rejects.toThrow(cause);
});
