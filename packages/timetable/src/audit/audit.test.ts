import { importFixture } from '../../../../test/feed-builder';
import { impossibleHops } from './impossible-hops';
import { suspectZones } from './suspect-zones';

const ZONES = {
  E: 'America/New_York',
  D: 'America/Detroit',
  C: 'America/Chicago',
};

/** A stop is its zone's letter and its kilometre. */
async function suspectsOn(lines) {
  const ids = lines.map((line) => line.split(' '));
  const timetable = await importFixture({
    stops: Object.fromEntries(
      ids.flat().map((id) => [id, { tz: ZONES[id[0]], km: +id.slice(1) }])
    ),
    trips: ids.map((line) => ({
      calls: line.map((id, i) => `${id} ${10 + i}:00`).join(),
    })),
  });
  return suspectZones(timetable).map(({ station }) => station.id);
}

it.each([
  ['amid another zone', ['C10 E20 C30 C40'], ['E20']],
  ['alone at a line’s end', ['C10 C20 C30 E40'], ['E40']],
  [
    'cut off from their zone',
    ['C10 C20 E30 E40', 'E900 E910 E920'],
    ['E30', 'E40'],
  ],
  ['nowhere on a line that crosses a border', ['C10 C20 C30 E40 E50'], []],
  ['nowhere among zones that differ in name only', ['E10 D20 E30'], []],
])('finds suspect stations %s', async (_, lines, expected) => {
  expect(await suspectsOn(lines)).toEqual(expected);
});

it('finds each impossible hop once, allowing for rounded times', async () => {
  const timetable = await importFixture({
    stops: { A: { km: 10 }, B: { km: 12 }, C: { km: 94 } },
    trips: [
      { calls: 'A 8:35, B 8:35, C 8:58' },
      { calls: 'A 9:35, B 9:35, C 9:57' },
    ],
  });
  expect(impossibleHops(timetable)).toEqual([]);
  expect(impossibleHops(timetable, 200)).toMatchObject([
    { from: { id: 'B' }, to: { id: 'C' }, seconds: 22 * 60 },
  ]);
});
