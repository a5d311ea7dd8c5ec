import {
  feed,
  first,
  search,
  trains,
} from '../../../../test/connection-fixtures';
import type { FeedSpec } from '../../../../test/feed-builder';
import { changeOf } from './connection';
import { findConnection } from './connection-by-id';
import { ridesOf } from './rides';

const link = (type: number) => ({
  'transfers.txt': [
    { from_trip_id: 't1', to_trip_id: 't2', transfer_type: type },
  ],
});

test('the same station twice is refused', async () => {
  const snapshot = await feed(['A 10:00, B 11:00']);
  expect(search(snapshot, 'AA')._unsafeUnwrapErr()).toBe('sameStation');
});

test.each([
  ['10:09', []],
  ['10:10', ['101+102']],
  ['34:00', ['101+102']],
  ['34:01', []],
])('in at 10:00 and out at %s from another platform', async (out, found) => {
  const snapshot = await feed(['A 9:00, P1 10:00', `P2 ${out}, C 35:00`], {
    stops: { P1: { parent: 'P' }, P2: { parent: 'P' } },
  });
  expect(trains(snapshot, 'AC')).toEqual(found);
});

test('a journey that needs two changes is not found', async () => {
  const snapshot = await feed([
    'A 9:00, B 10:00',
    'B 11:00, C 12:00',
    'C 13:00, D 14:00',
  ]);
  expect(trains(snapshot, 'AD')).toEqual([]);
});

test('an overtaken direct train stays, and options rank by arrival, then changes', async () => {
  const snapshot = await feed([
    'A 8:00, C 12:00',
    'A 9:00, C 12:00',
    'A 9:30, B 10:00',
    'B 11:00, C 12:00',
    'A 8:30, C 11:00',
  ]);
  expect(trains(snapshot, 'AC')).toEqual(['105', '102', '101', '103+104']);
});

test('of equal options the longest change stays', async () => {
  const snapshot = await feed([
    'A 9:00, B 10:00, C 10:30',
    'B 10:15, C 11:30, D 12:00',
  ]);
  expect(trains(snapshot, 'AD')).toHaveLength(1);
  expect(changeOf(first(snapshot, 'AD'))).toMatchObject({
    station: { id: 'C' },
    waitSec: 3600,
  });
});

test('depart-after keeps the first 8, arrive-by the last 8', async () => {
  const snapshot = await feed(
    Array.from({ length: 12 }, (_, i) => `A ${8 + i}:00, B ${8 + i}:30`)
  );
  const numbers = (start: number) =>
    Array.from({ length: 8 }, (_, i) => String(start + i));
  expect(trains(snapshot, 'AB', '2026-06-01T09:00-04:00')).toEqual(
    numbers(102)
  );
  expect(trains(snapshot, 'AB', '2026-06-01T18:30-04:00', true)).toEqual(
    numbers(104)
  );
});

test('it looks 7 days ahead', async () => {
  const snapshot = await feed(['A 10:00, B 11:00']);
  expect(trains(snapshot, 'AB', '2026-05-25T10:00-04:00')).toEqual([]);
  expect(trains(snapshot, 'AB', '2026-05-25T10:01-04:00')).toEqual(['101']);
});

test('boarding rules hold', async () => {
  const snapshot = await feed([
    'A 9:00, B 10:00 noPickup, C 11:00 noDropOff, D 12:00',
  ]);
  const served = ['AB', 'AC', 'BD', 'CD', 'DA'].filter(
    (pair) => trains(snapshot, pair).length > 0
  );
  expect(served).toEqual(['AB', 'CD']);
});

test('on a loop it boards at the last call and alights at the first', async () => {
  const snapshot = await feed([
    'A 9:00, B 9:30, A 10:00, C 11:00, D 12:00, C 13:00',
  ]);
  expect(search(snapshot, 'AC')._unsafeUnwrap()).toMatchObject([
    { durationMin: 60, legs: [{ fromCall: 2, toCall: 3 }] },
  ]);
});

describe('staying aboard', () => {
  const CALLS = ['A 9:00, B 10:00', 'B 10:02, C 11:00', 'C 11:10, D 12:00'];

  test('is no change, unless the feed forbids it', async () => {
    const linked = await feed(CALLS, { tables: link(4) });
    expect(first(linked, 'AC').changes).toBe(0);
    expect(trains(linked, 'AD')).toEqual(['101=102+103']);
    expect(trains(await feed(CALLS, { tables: link(5) }), 'AC')).toEqual([]);
  });

  test('the legs of one train are one ride, of another train two', async () => {
    const stopsOfRides = async (second: string, pair: string) => {
      const trips = [{ number: '7' }, { number: second }] as FeedSpec['trips'];
      const snapshot = await feed(CALLS, { tables: link(4), trips });
      return ridesOf(snapshot, first(snapshot, pair)).map(({ stops }) =>
        stops.map(({ station }) => station.id).join('')
      );
    };
    expect(await stopsOfRides('7', 'AD')).toEqual(['ABC', 'CD']);
    expect(await stopsOfRides('7', 'AB')).toEqual(['AB']);
    expect(await stopsOfRides('7', 'BC')).toEqual(['BC']);
    expect(await stopsOfRides('8', 'AD')).toEqual(['AB', 'BC', 'CD']);
  });

  test('links that run in a circle end', async () => {
    const daily = { service: 'daily' };
    const snapshot = await feed(
      ['B 9:00, C 10:00', 'C 10:05, B 11:00', 'A 7:00, B 8:00'],
      {
        trips: [daily, daily, daily] as FeedSpec['trips'],
        tables: {
          'transfers.txt': [
            ['t1', 't2'],
            ['t2', 't1'],
            ['t3', 't1'],
          ].map(([from_trip_id, to_trip_id]) => ({
            from_trip_id,
            to_trip_id,
            transfer_type: 4,
          })),
        },
      }
    );
    expect(trains(snapshot, 'AC')).toEqual(Array(7).fill('103=101'));
  });
});

describe('a connection’s id', () => {
  test('outlives a feed update that adds a stop and moves the times', async () => {
    const { id } = first(await feed(['A 9:00, B 10:00']), 'AB');
    const updated = await feed(['X 8:00, A 9:05, B 10:15']);
    expect(findConnection(updated, id)).toMatchObject({ durationMin: 70 });
    expect(findConnection(await feed(['B 9:00, A 10:00']), id)).toBeUndefined();
  });

  test.each(['', '[]', '{', '[[1]]', '[["9","2026-06-01","A",0,"B",1,false]]'])(
    '%p names none',
    async (id) => {
      expect(
        findConnection(await feed(['A 9:00, B 10:00']), id)
      ).toBeUndefined();
    }
  );
});
