import fc from 'fast-check';

import { importFixture } from '../../../../test/feed-builder';
import { buildLive, epochOf } from '../../../../test/live-builder';
import { boardAt, trainsAt } from '../../../../test/queries';
import {
  describeRealFeeds,
  importReal,
  readReal,
} from '../../../../test/real-feeds';
import { trainRunOf } from '../queries/train-run';
import { findRun } from '../queries/trains';
import { readLiveData } from './read-live-data';

const at = (time) => `2026-06-01T${time}Z`;
const trip = { tripId: 't1', startDate: '20260601' };
const FIVE_STOPS = {
  zone: 'UTC',
  trips: [{ calls: 'A 09:20, B 09:30-09:32, C 09:40, D 09:50, E 10:00' }],
};

async function withLive(updates, spec = FIVE_STOPS, madeAt = at('09:00')) {
  const timetable = await importFixture(spec);
  const live = readLiveData(timetable, buildLive(madeAt, updates), 0);
  return { timetable, live: live._unsafeUnwrap() };
}
const withStops = (...stopTimeUpdate) => withLive([{ trip, stopTimeUpdate }]);

const stopsOf = (snapshot) =>
  trainRunOf(
    snapshot,
    findRun(snapshot.timetable, { trainId: '101', serviceDate: '2026-06-01' })
  ).stops;
const delaysOf = (snapshot) =>
  stopsOf(snapshot).map((stop) =>
    stop.skipped ? 'skipped' : (stop.arrDelaySec ?? stop.depDelaySec)
  );

it('carries a delay past a skipped stop, up to one without data', async () => {
  const snapshot = await withStops(
    { stopSequence: 2, arrival: { delay: 300 } },
    { stopSequence: 3, scheduleRelationship: 'SKIPPED' },
    { stopSequence: 5, scheduleRelationship: 'NO_DATA' }
  );
  expect(delaysOf(snapshot)).toEqual([null, 300, 'skipped', 300, null]);
  expect(boardAt(snapshot, 'C', at('09:00'))).toMatchObject([
    { withdrawn: 'skipped', delaySec: null },
  ]);
});

it('takes the delay from a time, at a stop named by its id', async () => {
  const snapshot = await withStops({
    stopId: 'B',
    arrival: { time: epochOf(at('09:34')) },
    departure: { delay: 180 },
  });
  expect(stopsOf(snapshot)[1]).toMatchObject({
    arrDelaySec: 240,
    depDelaySec: 180,
  });
  expect(delaysOf(snapshot).at(-1)).toBe(180);
});

it('does not read an absent field as zero', async () => {
  const snapshot = await withStops(
    { stopSequence: 2, arrival: {}, departure: { delay: -30 } },
    { stopSequence: 4, arrival: {} }
  );
  expect(stopsOf(snapshot)[1].arrDelaySec).toBeNull();
  expect(delaysOf(snapshot).slice(2)).toEqual([-30, -30, -30]);
});

it('applies the trip’s own delay until a stop says otherwise', async () => {
  const snapshot = await withLive([
    {
      trip,
      delay: 120,
      stopTimeUpdate: [{ stopId: 'D', arrival: { delay: 0 } }],
    },
  ]);
  expect(delaysOf(snapshot)).toEqual([120, 120, 120, 0, 0]);
});

it('keeps a late train on the board, and moves its dot', async () => {
  const snapshot = await withLive([{ trip, delay: 420 }]);
  expect(boardAt(snapshot, 'A', at('09:25'), { hours: 1 })).toMatchObject([
    { local: '2026-06-01T09:20', delaySec: 420 },
  ]);
  expect(trainsAt(snapshot, at('09:25'))).toEqual([]);
  expect(trainsAt(snapshot, at('09:32'))).toMatchObject([{ km: 5 }]);
  expect(trainsAt(snapshot, at('10:02'))).toMatchObject([{ km: 35 }]);
});

it('never sends a dot backwards where a late train has no more data', async () => {
  const snapshot = await withStops(
    { stopSequence: 1, departure: { delay: 1800 } },
    { stopSequence: 3, scheduleRelationship: 'NO_DATA' }
  );
  expect(trainsAt(snapshot, at('10:15'))).toMatchObject([{ km: 25 }]);
});

it('lists a train at a stop without data until it can have left', async () => {
  const snapshot = await withStops(
    { stopSequence: 1, departure: { delay: 1800 } },
    { stopSequence: 3, scheduleRelationship: 'NO_DATA' }
  );
  expect(boardAt(snapshot, 'C', at('10:10'), { hours: 1 })).toMatchObject([
    { local: '2026-06-01T09:40', delaySec: null },
  ]);
  expect(boardAt(snapshot, 'C', at('10:11'), { hours: 1 })).toEqual([]);
});

it('keeps a train listed although a later stop has an impossibly early time', async () => {
  const snapshot = await withStops({ stopId: 'D', arrival: { delay: -900 } });
  expect(boardAt(snapshot, 'C', at('09:36'), { hours: 1 })).toMatchObject([
    { local: '2026-06-01T09:40', delaySec: null },
  ]);
});

it('marks a cancelled run on the board, and draws no dot', async () => {
  const snapshot = await withLive([
    { trip: { ...trip, scheduleRelationship: 'CANCELED' } },
  ]);
  expect(boardAt(snapshot, 'A', at('09:00'), { hours: 48 })).toMatchObject([
    { withdrawn: 'cancelled' },
    { withdrawn: null, delaySec: null },
  ]);
  expect(trainsAt(snapshot, at('09:35'))).toEqual([]);
});

it('ends a train at the last stop that it still makes', async () => {
  const snapshot = await withStops(
    { stopId: 'D', scheduleRelationship: 'SKIPPED' },
    { stopId: 'E', scheduleRelationship: 'SKIPPED' }
  );
  expect(trainsAt(snapshot, at('09:45'))).toEqual([]);
  expect(boardAt(snapshot, 'C', at('09:00'))).toEqual([]);
  expect(
    boardAt(snapshot, 'C', at('09:00'), { kind: 'arrivals' })[0].withdrawn
  ).toBeNull();
});

it('takes the nearest run for an update without a date', async () => {
  const snapshot = await withLive(
    [{ trip: { tripId: 't1' }, delay: 60 }],
    { zone: 'UTC', trips: [{ calls: 'A 23:00, B 25:00, C 26:00' }] },
    at('00:30')
  );
  expect(boardAt(snapshot, 'B', at('00:30'), { hours: 48 })).toMatchObject([
    { serviceDate: '2026-05-31', delaySec: 60 },
    { serviceDate: '2026-06-01', delaySec: null },
  ]);
});

it('tells the runs of a frequency apart by their start time', async () => {
  const frequency = {
    trip_id: 't1',
    start_time: '09:00:00',
    end_time: '10:00:00',
    headway_secs: 1200,
  };
  const snapshot = await withLive(
    [{ trip: { ...trip, startTime: '09:20:00' }, delay: 60 }],
    { ...FIVE_STOPS, tables: { 'frequencies.txt': [frequency] } }
  );
  expect(
    boardAt(snapshot, 'A', at('08:00')).map((row) => row.delaySec)
  ).toEqual([null, 60, null]);
});

it('shows a change of platform', async () => {
  const platform = (code) => ({ parent: 'P', row: { platform_code: code } });
  const snapshot = await withLive(
    [{ trip, stopTimeUpdate: [{ stopId: 'P2' }] }],
    {
      zone: 'UTC',
      stops: { P1: platform('1'), P2: platform('2') },
      trips: [{ calls: 'P1 09:20, B 09:30' }, { calls: 'P2 11:00, B 11:30' }],
    }
  );
  expect(boardAt(snapshot, 'P', at('09:00'))[0].platform).toBe('2');
});

it('refuses a feed that is about other trips, or is no feed', async () => {
  const timetable = await importFixture(FIVE_STOPS);
  const failureOf = (bytes) => readLiveData(timetable, bytes, 0).error;
  const other = buildLive(at('09:00'), [{ trip: { tripId: 'x' }, delay: 5 }]);
  expect(failureOf(other)).toBe('unmatched');
  expect(failureOf(other.subarray(0, -2))).toBe('damaged');
  expect(failureOf(new TextEncoder().encode('<html>Quota</html>'))).toBe(
    'damaged'
  );
  expect(failureOf(new Uint8Array())).toBe('damaged');
});

it('gives finite positions whatever byte is damaged', async () => {
  const timetable = await importFixture(FIVE_STOPS);
  const stopTimeUpdate = [{ stopSequence: 2, arrival: { delay: -90 } }];
  const bytes = buildLive(at('09:00'), [{ trip, stopTimeUpdate }]);
  fc.assert(
    fc.property(fc.nat(bytes.length - 1), fc.nat(255), (index, value) => {
      const damaged = bytes.map((byte, i) => (i === index ? value : byte));
      const live = readLiveData(timetable, damaged, 0).unwrapOr(null);
      for (const { lat, km } of trainsAt({ timetable, live }, at('09:35'))) {
        expect(Number.isFinite(lat + km)).toBe(true);
      }
    }),
    { seed: 4, numRuns: 500 }
  );
});

describeRealFeeds('BE.pb', () => {
  it('matches all of its trips', async () => {
    const timetable = await importReal('BE');
    const live = readLiveData(timetable, readReal('BE.pb'), 0)._unsafeUnwrap();
    expect(live).toMatchObject({ updates: 453, matched: 453 });
    const runs = [...live.runs.values()];
    expect(runs.filter((run) => run.cancelled)).toHaveLength(1);
  });
});
