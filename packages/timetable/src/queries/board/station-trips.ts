/** What a station's board can hold over the whole calendar. */
import { callCountOf, firstCallOf } from '../../format/run';
import type { Station, Timetable } from '../../format/timetable';
import { NO_DROP_OFF, NO_PICKUP } from '../../schedule/schedule';
import { type BoardKind, patternCallsAt } from './station-calls';

/** Of the patterns that hold these places in the `call` sections. */
function tripsOf({ columns }: Timetable, calls: readonly number[]): number[] {
  const { callPattern, patternTrips } = columns;
  const trips: number[] = [];
  for (const at of calls) {
    const end = patternTrips[callPattern[at]! + 1]!;
    for (let trip = patternTrips[callPattern[at]!]!; trip < end; trip++) {
      trips.push(trip);
    }
  }
  return trips;
}

/** The stations that a pattern's passengers can ride to from `at`, or come from. */
function stationsBeyond(
  { columns }: Timetable,
  at: number,
  kind: BoardKind
): number[] {
  const { callFlags, callPattern, callStation } = columns;
  const step = kind === 'departures' ? 1 : -1;
  const barred = step > 0 ? NO_DROP_OFF : NO_PICKUP;
  const pattern = callPattern[at];
  const stations: number[] = [];
  for (let next = at + step; callPattern[next] === pattern; next += step) {
    if (!(callFlags[next]! & barred)) stations.push(callStation[next]!);
  }
  return stations;
}

/** The trips that one or more stay-aboard links lead to from these. */
function linkedTrips(
  { columns }: Timetable,
  trips: readonly number[],
  kind: BoardKind
): Set<number> {
  const isOnward = kind === 'departures';
  const range = isOnward ? columns.tripOnward : columns.tripInward;
  const others = isOnward ? columns.onwardTrip : columns.inwardTrip;
  const found = new Set<number>();
  const open = [...trips];
  for (let trip = open.pop(); trip !== undefined; trip = open.pop()) {
    for (let link = range[trip]!; link < range[trip + 1]!; link++) {
      if (!found.has(others[link]!)) open.push(others[link]!);
      found.add(others[link]!);
    }
  }
  return found;
}

export const tripsAt = (
  timetable: Timetable,
  station: Station,
  kind: BoardKind
): number[] => tripsOf(timetable, patternCallsAt(timetable, station, kind));

/** The board's trips that lead to `other` without a change, or come from it. */
export function tripsServing(
  timetable: Timetable,
  station: Station,
  kind: BoardKind,
  other: Station
): number[] {
  const { callPattern } = timetable.columns;
  const leaves = kind === 'departures';
  const opposite = leaves ? 'arrivals' : 'departures';
  const own = patternCallsAt(timetable, station, kind);
  const others = patternCallsAt(timetable, other, opposite);
  const farthest = new Map<number, number>();
  for (const at of others) {
    const known = farthest.get(callPattern[at]!) ?? at;
    farthest.set(callPattern[at]!, (leaves ? Math.max : Math.min)(at, known));
  }
  const direct = tripsOf(
    timetable,
    own.filter((at) => {
      const far = farthest.get(callPattern[at]!) ?? at;
      return leaves ? far > at : far < at;
    })
  );
  const linked = linkedTrips(timetable, tripsOf(timetable, others), opposite);
  if (linked.size === 0) return direct;
  return direct.concat(
    tripsOf(timetable, own).filter((trip) => linked.has(trip))
  );
}

/** The stations that the board's trains link it to, busiest first. */
export function directStations(
  timetable: Timetable,
  station: Station,
  kind: BoardKind
): Station[] {
  const own = patternCallsAt(timetable, station, kind);
  const starts = new Set(own);
  for (const trip of linkedTrips(timetable, tripsOf(timetable, own), kind)) {
    const call = kind === 'departures' ? 0 : callCountOf(timetable, trip) - 1;
    starts.add(firstCallOf(timetable, trip) + call);
  }
  const found = new Set(
    [...starts].flatMap((at) => stationsBeyond(timetable, at, kind))
  );
  found.delete(station.index);
  return Array.from(found, (index) => timetable.station(index)).sort(
    (a, b) => b.traffic - a.traffic || a.index - b.index
  );
}
