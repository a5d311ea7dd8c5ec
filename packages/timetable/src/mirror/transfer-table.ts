import { remember } from '../common/collections';
import type { Schedule } from '../schedule/schedule';
import {
  NO_CHANGE,
  TRANSFER_TYPE,
  type TransferEnd,
} from '../schedule/transfer-rule';
import type { Row, Table } from './gtfs-zip';
import type { StopTables } from './stop-tables';

/** The mirror's own ids, the first two by trip. */
interface MirrorIds extends Pick<StopTables, 'stopIds'> {
  readonly tripIds: readonly string[];
  readonly routeIds: readonly string[];
}

/** The staying-aboard links, then each station's rules for changes. */
export function* transferRows(
  { trips, stations }: Schedule,
  { tripIds, routeIds, stopIds }: MirrorIds
): Table {
  yield [
    'from_stop_id',
    'from_route_id',
    'from_trip_id',
    'to_stop_id',
    'to_route_id',
    'to_trip_id',
    'transfer_type',
    'min_transfer_time',
  ];
  const tripsOf = new Map<string, Set<string>>();
  const routesOf = new Map<string, Set<string>>();
  const newSet = (): Set<string> => new Set();
  for (const [index, { links, sourceIds, route }] of trips.entries()) {
    const id = tripIds[index]!;
    for (const next of new Set(links.map((link) => link.trip))) {
      yield ['', '', id, '', '', tripIds[next]!, TRANSFER_TYPE.stayAboard, ''];
    }
    for (const source of sourceIds) remember(tripsOf, source, newSet).add(id);
    if (route) remember(routesOf, route.id, newSet).add(routeIds[index]!);
  }

  /** A published trip or route may be several in the mirror, or none. */
  function cellsOf(station: number, end: TransferEnd): Row[] {
    const stop = end.stopId
      ? stopIds[station]!.get(end.stopId)
      : stations[station]!.id;
    if (stop === undefined) return [];
    if (end.tripId)
      return Array.from(tripsOf.get(end.tripId) ?? [], (id) => [stop, '', id]);
    return end.routeId
      ? Array.from(routesOf.get(end.routeId) ?? [], (id) => [stop, id, ''])
      : [[stop, '', '']];
  }
  for (const [station, { transferRules = [] }] of stations.entries()) {
    for (const { from, to, seconds } of transferRules) {
      const terms =
        seconds === NO_CHANGE
          ? [TRANSFER_TYPE.forbidden, '']
          : [TRANSFER_TYPE.minimumTime, seconds];
      for (const arriving of cellsOf(station, from)) {
        for (const leaving of cellsOf(station, to))
          yield [...arriving, ...leaving, ...terms];
      }
    }
  }
}
