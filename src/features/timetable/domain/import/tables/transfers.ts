import type { FeedTables } from '../files/feed-tables';
import type { TripRow } from './trips';

const STAY_ABOARD = 4;
const MUST_ALIGHT = 5;

export interface Transfer {
  readonly from: TripRow;
  readonly to: TripRow;
  readonly staysAboard: boolean;
}

/** The rows that allow or forbid staying aboard from one trip to another. */
export async function readTransfers(
  tables: FeedTables,
  trips: ReadonlyMap<string, TripRow>
): Promise<Transfer[]> {
  const transfers: Transfer[] = [];
  await tables.each('transfers.txt', [], (field) => {
    const type = Number(field('transfer_type'));
    if (type !== STAY_ABOARD && type !== MUST_ALIGHT) return;
    const from = trips.get(field('from_trip_id'));
    const to = trips.get(field('to_trip_id'));
    if (from && to) {
      transfers.push({ from, to, staysAboard: type === STAY_ABOARD });
    }
  });
  return transfers;
}
