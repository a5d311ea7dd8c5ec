import { feed, namesOf, queryOf } from '../../../../test/connection-fixtures';
import { epochOf } from '../../../../test/live-builder';
import { connectionPage } from './connection-pages';
import { findConnections, nextDepartures } from './find-connections';

const HOURLY = Array.from({ length: 14 }, (_, i) => 5 + i).flatMap((hour) => [
  `A ${hour}:00, C ${hour + 4}:00`,
  `A ${hour}:15, C ${hour + 1}:15`,
  `A ${hour}:30, B ${hour}:50`,
  `B ${hour + 1}:00, C ${hour + 1}:40`,
]);

test.each([
  [false, undefined],
  [true, undefined],
  [true, epochOf('2026-06-01T09:20-04:00')],
])(
  'the pages hold every option once (arrive by: %s, from %s)',
  async (arriveBy, notBefore) => {
    const snapshot = await feed(HOURLY);
    const whole = {
      ...queryOf(snapshot, 'AC', '2026-06-01T00:00Z'),
      count: 99,
    };
    const all = findConnections(snapshot, whole)._unsafeUnwrap().map(namesOf);
    expect(all).toHaveLength(42);
    const query = {
      ...queryOf(snapshot, 'AC', '2026-06-01T12:15-04:00', arriveBy),
      notBefore,
    };
    const pages = [-4, -3, -2, -1, 0, 1, 2, 3, 4].map((page) =>
      connectionPage(snapshot, query, page)
    );
    expect(pages.flat().map(namesOf).sort()).toEqual(all.sort());
    expect(pages.slice(3, 6).map((page) => page.length)).toEqual([
      8,
      notBefore ? 4 : 8,
      8,
    ]);
  }
);

test('paging goes on past the seven days of a search', async () => {
  const snapshot = await feed(['A 9:00, B 10:00'], {
    trips: [{ service: 'daily' }],
  });
  const dates = (page) =>
    connectionPage(snapshot, queryOf(snapshot, 'AB'), page).map(
      ({ legs }) => legs[0].serviceDate
    );
  expect([dates(-1).at(-1), dates(0).at(-1), dates(1)[0], dates(2)[0]]).toEqual(
    ['2026-05-31', '2026-06-07', '2026-06-08', '2026-06-16']
  );
});

test('the next departures include those that are overtaken', async () => {
  const snapshot = await feed(HOURLY);
  const query = { ...queryOf(snapshot, 'AC'), count: 3 };
  expect(nextDepartures(snapshot, query).map(namesOf)).toEqual([
    '105',
    '106',
    '107+108',
  ]);
});
