import fc from 'fast-check';

import { importFixture } from '../../../../../test/feed-builder';
import { buildLive, epochOf } from '../../../../../test/live-builder';
import { MAP_FEED, NOON } from '../../../../../test/map-feed';
import { readLiveData } from '../../realtime/read-live-data';
import { dotsAt } from './dots';

const now = epochOf(NOON);
const around = ({ lat, lon }) =>
  [lon - 0.001, lat - 0.001, lon + 0.001, lat + 0.001] as const;

let timetable, late;
beforeAll(async () => {
  timetable = await importFixture(MAP_FEED);
  const update = { trip: { tripId: 't2', startDate: '20270106' }, delay: 2400 };
  late = readLiveData(
    timetable,
    buildLive(NOON, [update]),
    now
  )._unsafeUnwrap();
});

test.each([false, true])(
  'a dot is the same within bounds, and whichever time was asked before (live: %s)',
  (isLive) => {
    const snapshot = { timetable, live: isLive ? late : null };
    fc.assert(
      fc.property(fc.integer({ min: -16_000, max: 48_000 }), (quarters) => {
        const at = now + quarters / 4;
        const afresh = dotsAt({ ...snapshot }, at);
        dotsAt(snapshot, at + (quarters % 2 ? 200 : -200));
        expect(dotsAt(snapshot, at)).toEqual(afresh);
        for (const dot of afresh) {
          expect(dotsAt(snapshot, at, around(dot[0]!))).toContainEqual(dot);
        }
      }),
      { seed: 1, numRuns: 300 }
    );
  }
);

test('trains far outside the bounds are left out', () => {
  const snapshot = { timetable, live: null };
  expect(dotsAt(snapshot, now)).toHaveLength(5);
  expect(dotsAt(snapshot, now, around({ lat: 35, lon: -89 }))).toHaveLength(2);
});
