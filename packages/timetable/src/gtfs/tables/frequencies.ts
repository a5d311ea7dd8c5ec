import type { FeedTables } from '../files/feed-tables';
import { LIMITS, refuseOver } from '../limits';
import { badValue } from '../row-faults';
import { PassedIds } from './rewritten-ids';
import type { StopTimes } from './stop-times';
import { TRIP_IDS, type TripRow } from './trips';
import { EXPECTED, isDatedTime, parseCount, parseTime } from './values';

const TABLE = 'frequencies.txt';
const COLUMNS = ['trip_id', 'start_time', 'end_time', 'headway_secs'];

/**
 * The first departures of each trip that repeats. One whose rows are all bad
 * has none, since its own times are only a template.
 */
export async function readFrequencies(
  tables: FeedTables,
  trips: ReadonlyMap<string, TripRow>,
  { calls }: StopTimes
): Promise<Map<TripRow, number[]>> {
  const starts = new Map<TripRow, number[]>();
  const passed = new PassedIds(tables, [TABLE, 'trip_id'], () => trips.keys());
  let runs = 0;
  let runCalls = 0;
  await tables.each(TABLE, COLUMNS, (field) => {
    const trip = trips.get(field('trip_id'));
    if (!trip) return passed.add(field('trip_id'));
    tables.faults.countRows(TABLE, 1);
    const reject = (column: string, expected: string): void =>
      tables.faults.add(
        TABLE,
        badValue(column, field(column), expected, 'bad period')
      );
    const times = starts.get(trip) ?? [];
    starts.set(trip, times);
    const start = parseTime(field('start_time'));
    const end = parseTime(field('end_time'));
    const headway = parseCount(field('headway_secs'));
    if (start < 0 || isDatedTime(field('start_time'))) {
      return reject('start_time', EXPECTED.time);
    }
    if (end < start) return reject('end_time', 'a time after start_time');
    if (headway <= 0) return reject('headway_secs', 'a whole number above 0');
    const added = Math.max(1, Math.ceil((end - start) / headway));
    runs += added;
    runCalls += (added * (calls.get(trip)?.times.length ?? 0)) / 2;
    refuseOver(LIMITS.repeatedRuns, runs, `runs in ${TABLE}`);
    refuseOver(LIMITS.repeatedCalls, runCalls, `calls in the runs of ${TABLE}`);
    let time = start;
    do times.push(time);
    while ((time += headway) < end);
  });
  await passed.report([TRIP_IDS]);
  return starts;
}
