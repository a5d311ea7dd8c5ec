import { importFixture } from '../../../../test/feed-builder';
import { boardAt, planned, trainsAt } from '../../../../test/queries';

const LINE = {
  A: { lat: 41, lon: -75 },
  B: { lat: 41.1, lon: -75.02 },
  C: { lat: 41.2, lon: -75 },
  D: { lat: 41.3, lon: -75 },
};
const CALLS = 'A 10:00, B 10:10, C 10:20, D 10:30';
const UNKNOWN = { lat: 0, lon: 0 };
const open = (stops, calls = CALLS) =>
  importFixture({
    zone: 'Etc/UTC',
    stops: { ...LINE, ...stops },
    trips: [{ calls }],
  });

it.each([
  ['swapped coordinates', 'B', { lat: -75.02, lon: 41.1 }],
  ['a lost sign', 'B', { lat: 41.1, lon: 75.02 }],
  ['a lost sign at the start', 'A', { lat: 41, lon: 75 }],
  ['swapped coordinates at the end', 'D', { lat: -75, lon: 41.3 }],
])('undoes %s', async (_, id, place) => {
  const timetable = await open({ [id]: place });
  expect(timetable.findStation(id)).toMatchObject(LINE[id]);
  expect(timetable.report).toMatchObject({
    corrections: ['stopPosition'],
    misplacedStops: [{ id, ...place }],
  });
});

it.each([
  ['a wrong digit', { B: { lat: 44.1, lon: -75.02 } }],
  ['a far end', { D: { lat: 12, lon: 30 } }],
  [
    'two lost signs in a row',
    { B: { lat: 41.1, lon: 75 }, C: { lat: 41.2, lon: 75 } },
  ],
  ['0, 0', { B: UNKNOWN }],
  ['0, 0 twice', { B: UNKNOWN, C: UNKNOWN }],
  ['0, 0 at both ends', { A: UNKNOWN, D: UNKNOWN }],
])('keeps the train between its sound stops despite %s', async (_, stops) => {
  const snapshot = planned(await open(stops));
  for (const minute of ['05', '15', '25']) {
    const [{ lat, lon }] = trainsAt(snapshot, `2026-06-10T10:${minute}Z`);
    expect(Math.abs(lat - 41.15)).toBeLessThan(0.15);
    expect(lon).toBeCloseTo(-75, 1);
  }
  expect(boardAt(snapshot, 'B', '2026-06-10T10:00Z')).toHaveLength(1);
  expect(snapshot.timetable.report.misplacedStops.map(({ id }) => id)).toEqual(
    Object.keys(stops)
  );
});

it('moves nothing for a wrong time', async () => {
  const timetable = await open(
    { D: { lat: 43, lon: -75 } },
    'A 10:00, B 10:10, C 10:20, D 10:21'
  );
  expect(timetable.findStation('D').lat).toBe(43);
  expect(timetable.report.corrections).toEqual([]);
});
