import { type LatLon, metresBetween } from '../../common/geo';
import { TRANSFER_TYPE } from '../../schedule/transfer-rule';
import type { FeedTables } from '../files/feed-tables';
import { parseCount } from './values';

const SAME_STATION_METRES = 200;

interface NamedStop {
  readonly stop_id: string;
  readonly stop_name: string;
}

/**
 * Stations of one name that lie close together and that transfers.txt joins are
 * one. Gives the function that finds the one with the lowest id among them.
 */
export async function readJoinedStops<Stop extends NamedStop>(
  tables: FeedTables,
  stationOf: (stopId: string) => Stop | undefined,
  placeOf: (stop: Stop) => LatLon
): Promise<(station: Stop) => Stop> {
  const joined = new Map<Stop, Stop>();
  function firstOf(station: Stop): Stop {
    let first = station;
    while (joined.has(first)) first = joined.get(first)!;
    if (first !== station) joined.set(station, first);
    return first;
  }
  await tables.each('transfers.txt', [], (field) => {
    const from = stationOf(field('from_stop_id'));
    const to = from && stationOf(field('to_stop_id'));
    if (!to || from.stop_name !== to.stop_name || !to.stop_name) return;
    const [a, b] = [firstOf(from), firstOf(to)];
    if (
      a !== b &&
      parseCount(field('transfer_type')) !== TRANSFER_TYPE.forbidden &&
      metresBetween(placeOf(from), placeOf(to)) <= SAME_STATION_METRES
    ) {
      if (a.stop_id < b.stop_id) joined.set(b, a);
      else joined.set(a, b);
    }
  });
  return firstOf;
}
