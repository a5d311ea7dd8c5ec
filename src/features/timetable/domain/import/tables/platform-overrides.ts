import type { TextPool } from '../collections';
import { cell } from '../files/csv';
import type { FeedTables } from '../files/feed-tables';
import type { TripRow } from './trips';
import { parseCount } from './values';

const COLUMNS = ['trip_id', 'stop_sequence', 'service_id', 'stop_id'];

/**
 * NMBS/SNCB's older feeds name a call's platform, by service, in a table of
 * their own. Gives each trip's rows as sequence, service and stop in turn.
 */
export async function readPlatformOverrides(
  tables: FeedTables,
  trips: ReadonlyMap<string, TripRow>,
  serviceIds: TextPool,
  stopIds: TextPool
): Promise<Map<TripRow, number[]>> {
  const overrides = new Map<TripRow, number[]>();
  await tables.scan('stop_time_overrides.txt', [], (columnOf) => {
    const [id, sequence, service, stop] = COLUMNS.map((name) => columnOf(name));
    let lastId: string | undefined;
    let rows: number[] | undefined;
    return (cells) => {
      if (cells[id!] !== lastId) {
        lastId = cells[id!];
        const trip = trips.get(cell(cells, id!));
        rows = trip && overrides.get(trip);
        if (trip && !rows) overrides.set(trip, (rows = []));
      }
      rows?.push(
        parseCount(cell(cells, sequence!)),
        serviceIds.add(cell(cells, service!)),
        stopIds.add(cell(cells, stop!))
      );
    };
  });
  return overrides;
}
