import { NO_DROP_OFF, NO_PICKUP } from '../../schedule';
import { ListPool, TextPool } from '../collections';
import { cell, type Cells, columnReader } from '../files/csv';
import type { FeedTables } from '../files/feed-tables';
import { LIMITS, refuseOver } from '../limits';
import { eachPaced } from '../paced';
import type { TripRow } from './trips';
import { MALFORMED, parseCount, parseTime } from './values';

/** A call list holds `CALL_WIDTH` numbers for each row, at these offsets. */
export const SEQUENCE = 0;
export const STOP = 1;
export const ARRIVAL = 2;
export const DEPARTURE = 3;
export const FLAGS = 4;
export const PLATFORM = 5;
export const CALL_WIDTH = 6;

export interface StopTimes {
  /** Each trip's rows in the file's order. Equal lists are one object. */
  readonly calls: ReadonlyMap<TripRow, readonly number[]>;
  /** What a call's `PLATFORM` indexes. */
  readonly platforms: readonly string[];
}

const REQUIRED = [
  'trip_id',
  'arrival_time',
  'departure_time',
  'stop_id',
  'stop_sequence',
];

/** Where there are both, `track` is a track beside the platform. */
const PLATFORM_COLUMNS = ['platform_code', 'platform', 'track'];

const NOT_AVAILABLE = 1;

/**
 * A trip's rows nearly always come together, and many trips have the same
 * rows, so each run of rows is pooled as it ends and few are kept.
 */
export async function readStopTimes(
  tables: FeedTables,
  trips: ReadonlyMap<string, TripRow>,
  stopIds: TextPool
): Promise<StopTimes> {
  const { skip, pacer } = tables.reading;

  const platforms = new TextPool();
  const pool = new ListPool();
  const calls = new Map<TripRow, readonly number[]>();
  const scattered = new Map<TripRow, number[]>();
  const longest = LIMITS.callsPerTrip * CALL_WIDTH;
  let trip: TripRow | undefined;
  let rows: number[] = [];
  let rowCount = 0;

  const keep = (owner: TripRow, list: number[]): void => {
    calls.set(owner, pool.lists[pool.add(list)]!);
  };
  const turnTo = (next: TripRow | undefined): void => {
    if (trip && !scattered.has(trip)) keep(trip, rows);
    trip = next;
    if (!next) return;
    refuseOver(LIMITS.trainCalls, rowCount, 'stop times of trains');
    const earlier = calls.get(next);
    rows = earlier ? (scattered.get(next) ?? earlier.slice()) : [];
    if (earlier) scattered.set(next, rows);
  };

  await tables.scan('stop_times.txt', REQUIRED, (columnOf) => {
    const tripColumn = columnOf('trip_id');
    const flagOf = (name: string, flag: number): ((cells: Cells) => number) =>
      columnReader(columnOf(name), (type) =>
        +type === NOT_AVAILABLE ? flag : 0
      );
    const sequenceColumn = columnOf('stop_sequence');
    const arrivalColumn = columnOf('arrival_time');
    const departureColumn = columnOf('departure_time');
    const stopColumn = columnOf('stop_id');
    const pickupOf = flagOf('pickup_type', NO_PICKUP);
    const dropOffOf = flagOf('drop_off_type', NO_DROP_OFF);
    const platformOf = columnReader(
      PLATFORM_COLUMNS.map(columnOf).find((at) => at >= 0) ?? -1,
      (platform) => platforms.add(platform)
    );
    let lastId: string | undefined;
    return (cells) => {
      if (cells[tripColumn] !== lastId) {
        lastId = cells[tripColumn];
        turnTo(trips.get(cell(cells, tripColumn)));
      }
      if (!trip) return;
      const sequence = parseCount(cell(cells, sequenceColumn));
      if (sequence < 0) return skip('stop_times.txt: bad stop_sequence');
      const arrival = parseTime(cell(cells, arrivalColumn));
      const departure =
        cells[departureColumn] === cells[arrivalColumn]
          ? arrival
          : parseTime(cell(cells, departureColumn));
      if (arrival === MALFORMED || departure === MALFORMED) {
        return skip('stop_times.txt: bad time');
      }
      rows.push(
        sequence,
        stopIds.add(cell(cells, stopColumn)),
        arrival < 0 ? departure : arrival,
        departure < 0 ? arrival : departure,
        pickupOf(cells) | dropOffOf(cells),
        platformOf(cells)
      );
      rowCount++;
      if (rows.length > longest) {
        refuseOver(LIMITS.callsPerTrip, Infinity, `calls in trip ${trip.id}`);
      }
    };
  });
  turnTo(undefined);
  await eachPaced(scattered, pacer, ([owner, list]) => keep(owner, list));
  return { calls, platforms: platforms.texts };
}
