import { remember } from '../collections';
import type { TripTransfers } from '../draft';
import type { FeedTables } from '../files/feed-tables';
import type { TripRow } from './trips';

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
  await tables.each('transfers.txt', [], (field) => {
    const type = Number(field('transfer_type'));
    if (type !== STAY_ABOARD && type !== MUST_ALIGHT) return;
    const from = trips.get(field('from_trip_id'));
    const to = trips.get(field('to_trip_id'));
    if (!from || !to) return;
    const { onward } = transfersOf(from);
    const next = transfersOf(to);
    onward.set(next, type === STAY_ABOARD && onward.get(next) !== false);
  });
  return transfers;
}
