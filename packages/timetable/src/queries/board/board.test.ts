import fc from 'fast-check';

import { describeRealFeeds, importReal } from '../../../../../test/real-feeds';
import { june1, snapshotOf, updateFor } from '../../../../../test/run-fixtures';
import { DAY, HOUR } from '../../common/clock';
import { boardByRun, buildBoard } from './board';
import { callsAt, gatherRows } from './station-calls';

test('a train cut short at both ends has its new ends on both boards', async () => {
  const snapshot = await snapshotOf(
    { trips: [{ calls: 'A 10:00, B 10:30, C 11:00, D 11:30' }] },
    [updateFor('t1', { A: 'SKIPPED', D: 'SKIPPED' })]
  );
  const ends = (id, kind) =>
    boardByRun(snapshot, {
      station: snapshot.timetable.findStation(id),
      kind,
      from: june1('09:00'),
      until: june1('12:00'),
    }).map(({ oppositeEnd, sections: [{ end }] }) =>
      kind === 'departures' ? oppositeEnd.id + end.id : end.id + oppositeEnd.id
    );
  expect(ends('B', 'departures')).toEqual(['BC']);
  expect(ends('C', 'arrivals')).toEqual(['BC']);
  expect(ends('D', 'arrivals')).toEqual(['AD']);
});

describeRealFeeds('on the real feeds', () => {
  test.each(['US', 'BE'] as const)(
    '%s: the rows are the first of one long query',
    async (market) => {
      const timetable = await importReal(market);
      const snapshot = { timetable, live: null };
      const span = { min: timetable.startsAt, max: timetable.endsAt - DAY };
      fc.assert(
        fc.property(
          fc.constantFrom(...timetable.servedStations()),
          fc.constantFrom('departures', 'arrivals'),
          fc.integer(span),
          (station, kind, at) => {
            const until = at + 48 * HOUR;
            const calls = callsAt(snapshot, { station, kind, from: at, until });
            const all = gatherRows(snapshot, calls, kind).slice(0, 25);
            const { upcoming } = buildBoard(snapshot, {
              station,
              at,
              before: 0,
              kind,
              after: 25,
            });
            expect(
              upcoming
                .filter(({ time }) => time < until)
                .map(({ time, sections }) => [time, sections.length])
            ).toEqual(all.map((row) => [row[0].time, row.length]));
          }
        ),
        { seed: 3, numRuns: 150 }
      );
    }
  );
});
