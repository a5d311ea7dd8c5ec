import type { FeedTables } from '../files/feed-tables';
import { LIMITS, refuseOver } from '../limits';
import type { TripRow } from './trips';
import { parseCount, parseTime } from './values';

const COLUMNS = ['trip_id', 'start_time', 'end_time', 'headway_secs'];

/**
 * The first departures of each trip that repeats. One whose rows are all bad
 * has none, since its own times are only a template.
 */
export async function readFrequencies(
  tables: FeedTables,
  trips: ReadonlyMap<string, TripRow>
): Promise<Map<TripRow, number[]>> {
  const starts = new Map<TripRow, number[]>();
  let runs = 0;
  await tables.each('frequencies.txt', COLUMNS, (field) => {
    const trip = trips.get(field('trip_id'));
    if (!trip) return;
    const times = starts.get(trip) ?? [];
    starts.set(trip, times);
    const start = parseTime(field('start_time'));
    const end = parseTime(field('end_time'));
    const headway = parseCount(field('headway_secs'));
    if (start < 0 || end < start || headway <= 0) {
      return tables.reading.skip('frequencies.txt: bad period');
    }
    runs += Math.ceil((end - start) / headway);
    refuseOver(LIMITS.repeatedRuns, runs, 'runs in frequencies.txt');
    let time = start;
    do times.push(time);
    while ((time += headway) < end);
  });
  return starts;
}
