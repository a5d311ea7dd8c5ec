import { remember } from '../../common/collections';
import { detach } from '../../common/pools';
import type { DraftStation, TripTransfers } from '../../schedule/draft';
import {
  NO_CHANGE,
  SHORTEST_CHANGE,
  TRANSFER_TYPE,
  type TransferEnd,
  type TransferRule,
} from '../../schedule/transfer-rule';
import type { FeedTables, Field } from '../files/feed-tables';
import type { MirrorExtras } from '../read-mirror';
import { badValue } from '../row-faults';
import { PassedIds } from './rewritten-ids';
import type { TrainRoute } from './routes';
import type { Stops } from './stops';
import { TRIP_IDS, type TripRow } from './trips';
import { EXPECTED, MALFORMED, parseCount } from './values';

const TABLE = 'transfers.txt';
const SIDES = ['from', 'to'] as const;
type Side = (typeof SIDES)[number];

/** What the ids of a row can name. */
interface Named {
  readonly trips: ReadonlyMap<string, TripRow>;
  readonly routes: ReadonlyMap<string, TrainRoute | null>;
  readonly places: Stops['places'];
  readonly mirror: MirrorExtras | undefined;
}

/** One side of a row. */
interface RowEnd {
  readonly station: DraftStation | undefined;
  readonly trip: TripRow | undefined;
  readonly ends: readonly TransferEnd[];
}

interface EndReader {
  /** Undefined if it names something that no train has. */
  readonly read: (field: Field) => RowEnd | undefined;
  readonly report: () => Promise<void>;
}

function endReader(
  tables: FeedTables,
  side: Side,
  { trips, routes, places, mirror }: Named
): EndReader {
  const [tripColumn, routeColumn, stopColumn] = [
    `${side}_trip_id`,
    `${side}_route_id`,
    `${side}_stop_id`,
  ];
  const passed = (
    column: string,
    ids: Named[keyof Omit<Named, 'mirror'>]
  ): PassedIds => new PassedIds(tables, [TABLE, column], () => ids.keys());
  const passedTrips = passed(tripColumn, trips);
  const passedRoutes = passed(routeColumn, routes);
  const passedStops = passed(stopColumn, places);
  return {
    read(field) {
      const tripId = field(tripColumn);
      const trip = trips.get(tripId);
      if (tripId && !trip) return void passedTrips.add(tripId);
      const routeId = trip ? '' : field(routeColumn);
      const route = routeId ? routes.get(routeId) : undefined;
      if (routeId && !route) return void passedRoutes.add(routeId);
      const place = places.get(field(stopColumn));
      if (!place) passedStops.add(field(stopColumn));
      if (!place && !trip && !route) return undefined;
      const ends = (place?.stopIds ?? []).map((stopId) => ({
        stopId,
        routeId: (mirror ? route?.source : route)?.id ?? '',
        tripId: mirror?.origins.get(tripId)?.ids[0] ?? detach(tripId),
      }));
      return { station: place?.station, trip, ends };
    },
    async report() {
      await passedTrips.report([TRIP_IDS]);
      await passedRoutes.report([['routes.txt', 'route_id']]);
      await passedStops.report([['stops.txt', 'stop_id']]);
    },
  };
}

interface StationRules {
  readonly rules: Map<string, TransferRule>;
  readonly trips: TripRow[];
}

/**
 * Gives each station its `transferRules`, and returns what the table says of
 * single trips.
 */
export async function readTransfers(
  tables: FeedTables,
  named: Named
): Promise<Map<TripRow, TripTransfers>> {
  const { faults, reading } = tables;
  const transfers = new Map<TripRow, TripTransfers>();
  const transfersOf = (trip: TripRow): TripTransfers =>
    remember(transfers, trip, () => ({ onward: new Map(), hasRule: false }));
  const byStation = new Map<DraftStation, StationRules>();

  function addLink(from: TripRow, to: TripRow, staysAboard: boolean): void {
    const { onward } = transfersOf(from);
    const next = transfersOf(to);
    onward.set(next, staysAboard && onward.get(next) !== false);
  }

  function addRules(arriving: RowEnd, leaving: RowEnd, seconds: number): void {
    const { station } = arriving;
    if (!station || station !== leaving.station) return;
    const { rules, trips } = remember(byStation, station, () => ({
      rules: new Map(),
      trips: [],
    }));
    for (const { trip } of [arriving, leaving]) if (trip) trips.push(trip);
    for (const from of arriving.ends) {
      for (const to of leaving.ends) {
        const rule = { from, to, seconds };
        rules.set(JSON.stringify(rule), rule);
      }
    }
  }

  const readers = SIDES.map((side) => endReader(tables, side, named));
  await tables.each(TABLE, [], (field) => {
    const from = readers[0]!.read(field);
    const to = from && readers[1]!.read(field);
    if (!from || !to) return;
    faults.countRows(TABLE, 1);
    const countIn = (column: string): number => {
      const count = parseCount(field(column) || '0');
      if (count === MALFORMED)
        faults.add(TABLE, badValue(column, field(column), EXPECTED.count));
      return count;
    };
    const type = countIn('transfer_type');
    if (type === MALFORMED) return;
    if (
      type === TRANSFER_TYPE.stayAboard ||
      type === TRANSFER_TYPE.mustAlight
    ) {
      if (from.trip && to.trip)
        addLink(from.trip, to.trip, type === TRANSFER_TYPE.stayAboard);
      return;
    }
    if (!field('from_stop_id') || !field('to_stop_id'))
      return reading.skip(`${TABLE}: no stop_id`);
    const seconds =
      type === TRANSFER_TYPE.forbidden
        ? NO_CHANGE
        : countIn('min_transfer_time');
    if (seconds !== MALFORMED) addRules(from, to, Math.min(seconds, NO_CHANGE));
  });
  for (const reader of readers) await reader.report();

  byStation.forEach(({ rules, trips }, station) => {
    // A lenient rule matters only as an exception to a strict one.
    if (![...rules.values()].some((rule) => rule.seconds > SHORTEST_CHANGE))
      return;
    station.transferRules = [...rules.keys()]
      .sort()
      .map((key) => rules.get(key)!);
    for (const trip of trips) transfersOf(trip).hasRule = true;
  });
  return transfers;
}
