import { eachPaced } from '../../common/paced';
import { TextPool } from '../../common/pools';
import {
  NO_DROP_OFF,
  NO_PICKUP,
  NOT_AVAILABLE,
  REQUEST_DROP_OFF,
  REQUEST_PICKUP,
} from '../../schedule/schedule';
import { cell, type Cells, columnReader } from '../files/csv';
import type { FeedTables, RowReaderOf } from '../files/feed-tables';
import { LIMITS, refuseOver } from '../limits';
import { badValue, isGarbled, type RowFault } from '../row-faults';
import { type CallList, callListPool, CallListWriter } from './call-lists';
import { PassedIds } from './rewritten-ids';
import { TRIP_IDS, type TripRow } from './trips';
import {
  EXPECTED,
  isDatedTime,
  MALFORMED,
  oneLine,
  parseCount,
  parseTime,
} from './values';

export interface StopTimes {
  /** Equal lists are one object. */
  readonly calls: ReadonlyMap<TripRow, CallList>;
  /** What a call's `PLATFORM` and `HEADSIGN` index. */
  readonly texts: readonly string[];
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

const TABLE = 'stop_times.txt';
const PHONE_AGENCY = 2;
const ASK_DRIVER = 3;

/** How databases and data frames write an empty cell. */
const NO_VALUE = /^(null|none|nan|n\/?a|\\N)$/i;

/** The flag for a pickup or drop-off type, else 0 or MALFORMED. */
function parseBoarding(text: string, barred: number, request: number): number {
  const type = parseCount(text);
  if (type === MALFORMED && !NO_VALUE.test(text)) return MALFORMED;
  if (type === PHONE_AGENCY || type === ASK_DRIVER) return request;
  return type === NOT_AVAILABLE ? barred : 0;
}

/** A sign that cannot be read gives way to the terminus. */
const parseHeadsign = (text: string): string =>
  NO_VALUE.test(text) || isGarbled(text) ? '' : oneLine(text);

const badTime = (column: string, text: string): RowFault =>
  badValue(column, text, EXPECTED.time, 'bad time');
const badCount = (column: string, text: string): RowFault =>
  badValue(column, text, EXPECTED.count);

/**
 * A trip's rows nearly always come together, and many trips have the same
 * rows, so each run of rows is pooled as it ends and few are kept.
 */
export async function readStopTimes(
  tables: FeedTables,
  trips: ReadonlyMap<string, TripRow>,
  stopIds: TextPool
): Promise<StopTimes> {
  const { faults, reading } = tables;
  const passed = new PassedIds(tables, [TABLE, 'trip_id'], () => trips.keys());
  await passed.indexAhead();
  const texts = new TextPool();
  const pooled = callListPool();
  const calls = new Map<TripRow, CallList>();
  const scattered = new Map<TripRow, CallListWriter>();
  const reused = new CallListWriter();
  let trip: TripRow | undefined;
  let rows = reused;
  let rowCount = 0;
  let earliest = { time: LIMITS.latestTime, text: '' };

  const turnTo = (next: TripRow | undefined): void => {
    if (trip && !scattered.has(trip)) calls.set(trip, pooled(rows.list()));
    trip = next;
    if (!next) return;
    refuseOver(LIMITS.trainCalls, rowCount, 'stop times of trains');
    const earlier = calls.get(next);
    reused.count = 0;
    rows = earlier
      ? (scattered.get(next) ?? new CallListWriter(earlier))
      : reused;
    if (earlier) scattered.set(next, rows);
  };

  const readerOf: RowReaderOf = (columnOf) => {
    const tripColumn = columnOf('trip_id');
    const flagOf = (
      name: string,
      barred: number,
      request: number
    ): ((cells: Cells) => number) =>
      columnReader(columnOf(name), (type) =>
        parseBoarding(type, barred, request)
      );
    const sequenceOf = columnReader(columnOf('stop_sequence'), parseCount);
    const arrivalColumn = columnOf('arrival_time');
    const departureColumn = columnOf('departure_time');
    const arrivalOf = columnReader(arrivalColumn, parseTime);
    const departureOf = columnReader(departureColumn, parseTime);
    const stopOf = columnReader(columnOf('stop_id'), (id) => stopIds.add(id));
    const pickupOf = flagOf('pickup_type', NO_PICKUP, REQUEST_PICKUP);
    const dropOffOf = flagOf('drop_off_type', NO_DROP_OFF, REQUEST_DROP_OFF);
    const platformOf = columnReader(
      PLATFORM_COLUMNS.map(columnOf).find((at) => at >= 0) ?? -1,
      (platform) => texts.add(platform)
    );
    const headsignOf = columnReader(columnOf('stop_headsign'), (sign) =>
      texts.add(parseHeadsign(sign))
    );
    const report = (cells: Cells, column: string, faultOf = badCount): void =>
      faults.add(TABLE, faultOf(column, cell(cells, columnOf(column))));
    let lastId: string | undefined;
    return (cells) => {
      if (cells[tripColumn] !== lastId) {
        lastId = cells[tripColumn];
        turnTo(trips.get(cell(cells, tripColumn)));
      }
      if (!trip) return passed.add(lastId);
      rowCount++;
      const sequence = sequenceOf(cells);
      if (sequence < 0) return report(cells, 'stop_sequence');
      const arrival = arrivalOf(cells);
      const departure =
        cells[departureColumn] === cells[arrivalColumn]
          ? arrival
          : departureOf(cells);
      if (arrival === MALFORMED) return report(cells, 'arrival_time', badTime);
      if (departure === MALFORMED) {
        return report(cells, 'departure_time', badTime);
      }
      if (departure < earliest.time && departure >= 0) {
        earliest = { time: departure, text: cell(cells, departureColumn) };
      }
      const pickup = pickupOf(cells);
      const dropOff = dropOffOf(cells);
      if (pickup < 0) report(cells, 'pickup_type');
      else if (dropOff < 0) report(cells, 'drop_off_type');
      rows.add(
        sequence,
        stopOf(cells),
        arrival < 0 ? departure : arrival,
        departure < 0 ? arrival : departure,
        (pickup < 0 ? 0 : pickup) | (dropOff < 0 ? 0 : dropOff),
        platformOf(cells),
        headsignOf(cells)
      );
      if (rows.count > LIMITS.callsPerTrip) {
        refuseOver(LIMITS.callsPerTrip, Infinity, `calls in trip ${trip.id}`);
      }
    };
  };
  await tables.scan(
    TABLE,
    REQUIRED,
    readerOf,
    passed.filter((id) => trips.has(id))
  );
  turnTo(undefined);
  faults.countRows(TABLE, rowCount);
  if (isDatedTime(earliest.text)) {
    faults.add(TABLE, badTime('departure_time', earliest.text), rowCount);
  }
  await passed.report([TRIP_IDS]);
  await eachPaced(scattered, reading.pacer, ([owner, writer]) =>
    calls.set(owner, pooled(writer.list()))
  );
  return { calls, texts: texts.texts };
}
