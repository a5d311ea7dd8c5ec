import { remember } from '../../common/collections';
import type { TripTransfers } from '../../schedule/draft';
import type { FeedTables } from '../files/feed-tables';
import { badValue } from '../row-faults';
import { PassedIds } from './rewritten-ids';
import { TRIP_IDS, type TripRow } from './trips';
import { EXPECTED, MALFORMED, parseCount } from './values';

const TABLE = 'transfers.txt';
const STAY_ABOARD = 4;
const MUST_ALIGHT = 5;

/** The rows that allow or forbid staying aboard from one trip to another. */
export async function readTransfers(
  tables: FeedTables,
  trips: ReadonlyMap<string, TripRow>
): Promise<Map<TripRow, TripTransfers>> {
  const transfers = new Map<TripRow, TripTransfers>();
  const transfersOf = (trip: TripRow): TripTransfers =>
    remember(transfers, trip, () => ({ onward: new Map() }));
  const { faults } = tables;
  const tripIds = (): Iterable<string> => trips.keys();
  const passedFrom = new PassedIds(tables, [TABLE, 'from_trip_id'], tripIds);
  const passedTo = new PassedIds(tables, [TABLE, 'to_trip_id'], tripIds);
  await tables.each(TABLE, [], (field) => {
    const text = field('transfer_type');
    const type = parseCount(text);
    if (type !== STAY_ABOARD && type !== MUST_ALIGHT && type !== MALFORMED) {
      return;
    }
    const from = trips.get(field('from_trip_id'));
    const to = trips.get(field('to_trip_id'));
    if (!from) return passedFrom.add(field('from_trip_id'));
    if (!to) return passedTo.add(field('to_trip_id'));
    faults.countRows(TABLE, 1);
    if (type === MALFORMED) {
      return faults.add(TABLE, badValue('transfer_type', text, EXPECTED.count));
    }
    const { onward } = transfersOf(from);
    const next = transfersOf(to);
    onward.set(next, type === STAY_ABOARD && onward.get(next) !== false);
  });
  await passedFrom.report([TRIP_IDS]);
  await passedTo.report([TRIP_IDS]);
  return transfers;
}
