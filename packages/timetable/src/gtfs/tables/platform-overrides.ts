import type { TextPool } from '../../common/pools';
import { cell } from '../files/csv';
import type { FeedTables } from '../files/feed-tables';
import { PassedIds, twinFinder, unknownId } from './rewritten-ids';
import { TRIP_IDS, type TripRow } from './trips';
import { parseCount } from './values';

const TABLE = 'stop_time_overrides.txt';
const COLUMNS = ['trip_id', 'stop_sequence', 'service_id', 'stop_id'];

const ROW_WIDTH = 3;
/** Where a kept row has each id, and the table that the id refers to. */
const REFERENCES = {
  service_id: { offset: 1, source: 'calendar.txt' },
  stop_id: { offset: 2, source: 'stops.txt' },
} as const;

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
  const passed = new PassedIds(tables, [TABLE, 'trip_id'], () => trips.keys());
  let railRows = 0;
  await tables.scan(TABLE, [], (columnOf) => {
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
      if (!rows) return passed.add(lastId);
      railRows++;
      rows.push(
        parseCount(cell(cells, sequence!)),
        serviceIds.add(cell(cells, service!)),
        stopIds.add(cell(cells, stop!))
      );
    };
  });
  tables.faults.countRows(TABLE, railRows);
  await passed.report([TRIP_IDS]);
  return overrides;
}

/** Reports a column's rewritten ids. `found` has what each of `ids` names. */
export function checkOverrideIds(
  { faults }: FeedTables,
  overrides: ReadonlyMap<TripRow, readonly number[]>,
  column: keyof typeof REFERENCES,
  ids: readonly string[],
  found: readonly unknown[]
): void {
  const { offset, source } = REFERENCES[column];
  const twinOf = twinFinder(() => ids.filter((_, i) => found[i]));
  const twins = ids.map((id, i) => (found[i] ? undefined : twinOf(id)));
  if (!twins.some(Boolean)) return;
  for (const rows of overrides.values()) {
    for (let at = offset; at < rows.length; at += ROW_WIDTH) {
      const index = rows[at]!;
      if (!twins[index]) continue;
      faults.add(TABLE, unknownId(column, ids[index]!, source, twins[index]));
    }
  }
}
