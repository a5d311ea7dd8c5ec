import { atKm, importFixture } from '../../../../../test/feed-builder';
import { buildLive, epochOf } from '../../../../../test/live-builder';
import { planned } from '../../../../../test/queries';
import { describeRealFeeds, importReal } from '../../../../../test/real-feeds';
import { DAY } from '../../common/clock';
import { metresBetween } from '../../common/geo';
import { withLive } from '../../realtime/live-data';
import { readLiveData } from '../../realtime/read-live-data';
import { boardByRun, buildBoard } from '../board/board';
import { locate } from '../positions/positions';
import { trainOf } from '../trains';
import { passingAt } from './passing';
import { spotNear } from './spot';

const MORNING = '2026-06-01T09:00:00Z';
const FROM = epochOf(MORNING);
const open = async (spec) =>
  planned(await importFixture({ zone: 'Etc/UTC', ...spec }));
const place = (east, north = 0) => {
  const [lat, lon] = atKm(east, north);
  return { lat, lon };
};
const clock = (time) => new Date(time * 1000).toISOString().slice(11, 16);

function passing(snapshot, east, north = 0) {
  const spot = spotNear(snapshot.timetable, place(east, north));
  return passingAt(snapshot, spot, FROM, FROM + DAY).map(
    ({ run, time, heading, stops }) =>
      `${trainOf(snapshot.timetable, run.trip).number} ${clock(time)} ${Math.round(heading)}°${stops ? ' stops' : ''}`
  );
}

function updated({ timetable }, stopTimeUpdate, more = {}) {
  const trip = { tripId: 't1', startDate: '20260601', ...more };
  const message = buildLive(MORNING, [{ trip, stopTimeUpdate }]);
  const live = readLiveData(timetable, message, FROM)._unsafeUnwrap();
  return withLive(timetable, live);
}

const LOCAL = { number: '1', calls: 'A 10:00, B 10:10-10:12, C 10:22' };
const EXPRESS = { number: '2', route: 'Fast', calls: 'C 11:00, A 11:10' };

it('times a spot by its distance, and a station by its departure', async () => {
  const feed = await open({ trips: [LOCAL, EXPRESS] });
  expect(passing(feed, 4)).toEqual(['1 10:04 90°', '2 11:08 270°']);
  expect(passing(feed, 4, 1.5)).toEqual(passing(feed, 4));
  expect(passing(feed, 10)).toEqual(['1 10:12 90° stops', '2 11:05 270°']);
  expect(passing(feed, 10.22)).toEqual(['1 10:12 90°', '2 11:04 270°']);
  expect(passing(feed, 20)).toEqual([
    '1 10:22 90° stops',
    '2 11:00 270° stops',
  ]);
  expect(spotNear(feed.timetable, place(4, 2.1))).toBeNull();
});

it('lists an out-and-back twice, and once where it turns', async () => {
  const feed = await open({
    stops: { A: { km: 0 }, B: { km: 4 }, C: { km: 10 } },
    shapes: { line: [atKm(0), atKm(10), atKm(0)] },
    trips: [
      {
        number: '1',
        shape: 'line',
        calls: 'A 10:00, B 10:04, C 10:10, A 10:20',
      },
    ],
  });
  expect(passing(feed, 4)).toEqual(['1 10:04 90° stops', '1 10:16 270°']);
  expect(passing(feed, 9.7)).toEqual(['1 10:09 90°', '1 10:10 270°']);
  expect(passing(feed, 9.9)).toEqual(['1 10:10 270° stops']);
  const station = feed.timetable.findStation('B');
  const query = { station, kind: 'departures', from: FROM, until: FROM + DAY };
  expect(boardByRun(feed, { ...query, withThrough: true })).toHaveLength(1);
});

it('does not pass a station on the way into it', async () => {
  const feed = await open({
    shapes: { line: [atKm(0), atKm(11.5), atKm(11.5, 0.04), atKm(10, 0.04)] },
    stops: { A: place(0), B: place(10, 0.04) },
    trips: [{ number: '1', shape: 'line', calls: 'A 10:00, B 10:13' }],
  });
  expect(passing(feed, 10, 0.04)).toEqual(['1 10:13 270° stops']);
});

it('lists a train once where two of its legs meet', async () => {
  const row = { block_id: 'b' };
  const feed = await open({
    trips: [
      { number: '1', row, calls: 'A 10:00, B 10:10' },
      { number: '1', row, calls: 'B 10:12, C 10:22' },
    ],
  });
  expect(passing(feed, 10)).toEqual(['1 10:12 90° stops']);
  expect(passing(feed, 10.22)).toEqual(['1 10:12 90°']);
});

it('joins strands, but not a farther line or one that crosses nearby', async () => {
  const stops = {
    ...{ A: place(0), B: place(10) },
    ...{ C: place(-5, 0.15), D: place(15, 0.15) },
    ...{ E: place(-10, 0.6), F: place(20, 0.6) },
    ...{ G: place(5.15, -5), H: place(5.15, 5) },
  };
  const trips = ['AB', 'CD', 'EF', 'GH'].map(([from, to]) => ({
    calls: `${from} 10:00, ${to} 10:20`,
  }));
  const feed = await open({ stops, trips });
  expect(passing(feed, 5)).toEqual(['101 10:10 90°', '102 10:10 90°']);
});

it('follows delays, skipped stops and cancellations', async () => {
  const feed = await open({ trips: [LOCAL] });
  const skip = (stopSequence) =>
    updated(feed, [{ stopSequence, scheduleRelationship: 'SKIPPED' }]);
  const late = updated(feed, [
    { stopSequence: 1, departure: { delay: 0 } },
    { stopSequence: 2, arrival: { delay: 600 } },
  ]);
  expect(passing(late, 5)).toEqual(['1 10:10 90°']);
  expect(passing(skip(2), 10)).toEqual([expect.stringMatching(/90°$/)]);
  expect(passing(skip(3), 10)).toEqual(['1 10:10 90° stops']);
  expect(passing(skip(3), 15)).toEqual([]);
  expect(passing(skip(1), 5)).toEqual([]);
  const cancelled = updated(feed, [], { scheduleRelationship: 'CANCELED' });
  expect(passing(cancelled, 5)).toEqual([]);
});

it('adds the trains that run through to a board', async () => {
  const feed = await open({
    trips: [LOCAL, EXPRESS, { calls: 'A 12:00, B 12:07 pass, C 12:10' }],
  });
  const station = feed.timetable.findStation('B');
  const rows = (kind) =>
    buildBoard(feed, {
      station,
      kind,
      withThrough: true,
      at: FROM,
      before: 0,
      after: 3,
    }).upcoming.map(
      ({ time, estimated, sections }) =>
        `${estimated ? '~' : ''}${clock(time)} ${sections[0].end.id}`
    );
  expect(rows('departures')).toEqual(['10:12 C', '~11:05 A', '~12:07 C']);
  expect(rows('arrivals')).toEqual(['10:10 A', '~11:05 C', '~12:07 A']);
});

describeRealFeeds('Amtrak', () => {
  it('has each train at Princeton Junction when it is said to pass', async () => {
    const feed = planned(await importReal('US'));
    const spot = spotNear(feed.timetable, feed.timetable.findStation('PJC'));
    const from = epochOf('2027-01-06T00:00:00-05:00');
    const all = passingAt(feed, spot, from, from + DAY);
    expect(all.filter(({ stops }) => stops)).toHaveLength(16);
    expect(Math.abs(all.length - 108)).toBeLessThan(4);
    for (const { run, time } of all) {
      expect(metresBetween(locate(feed, run, time), spot)).toBeLessThan(100);
    }
  }, 60_000);
});
