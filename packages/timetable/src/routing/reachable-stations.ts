import type { Timetable } from '../format/timetable';
import type { Day } from '../time/days';
import type { SearchDirection } from './search-direction';

/** Where the trains of one station lead, whatever the time of day. */
export interface ReachableStations {
  /** The station's calls that allow an entry, as indexes of `callStation`. */
  readonly entries: readonly number[];
  /** 1 for each station with an exit. It may hold too many, never too few. */
  readonly stations: Uint8Array;
  /** The patterns at whose end one can stay aboard. */
  readonly linked: ReadonlySet<number>;
}

export function reachableStations(
  timetable: Timetable,
  station: number,
  { step, noEntry, noExit, tripLinks, linkTrip }: SearchDirection,
  [firstDay, lastDay]: readonly [Day, Day]
): ReachableStations {
  const { callFlags, callPattern, callStation, dayBits, tripDays } =
    timetable.columns;
  const { patternCalls, patternTrips, stationCall, stationCalls, tripPattern } =
    timetable.columns;
  const firstByte = (firstDay - timetable.firstDay) >> 3;
  const lastByte = (lastDay - timetable.firstDay) >> 3;
  const stations = new Uint8Array(timetable.stationCount);
  const linked = new Set<number>();

  function runsThen(pattern: number): boolean {
    const end = patternTrips[pattern + 1]!;
    for (let trip = patternTrips[pattern]!; trip < end; trip++) {
      for (let byte = firstByte; byte <= lastByte; byte++) {
        if (dayBits[tripDays[trip]! + byte]) return true;
      }
    }
    return false;
  }

  const endOf = (pattern: number): number =>
    step > 0 ? patternCalls[pattern + 1]! - 1 : patternCalls[pattern]!;

  function follow(pattern: number, entry: number): void {
    for (let at = endOf(pattern); at !== entry; at -= step) {
      if (!(callFlags[at]! & noExit)) stations[callStation[at]!] = 1;
    }
    const firstLink = tripLinks[patternTrips[pattern]!];
    if (firstLink !== tripLinks[patternTrips[pattern + 1]!])
      linked.add(pattern);
  }

  const entries: number[] = [];
  for (let i = stationCalls[station]!; i < stationCalls[station + 1]!; i++) {
    const at = stationCall[i]!;
    const pattern = callPattern[at]!;
    if (callFlags[at]! & noEntry || at === endOf(pattern)) continue;
    if (!runsThen(pattern)) continue;
    entries.push(at);
    follow(pattern, at);
  }

  // The set grows while it is gone through, which follows chains of links.
  const isFollowed = new Uint8Array(patternCalls.length);
  linked.forEach((pattern) => {
    const end = tripLinks[patternTrips[pattern + 1]!]!;
    for (let link = tripLinks[patternTrips[pattern]!]!; link < end; link++) {
      const next = tripPattern[linkTrip[link]!]!;
      if (isFollowed[next]) continue;
      isFollowed[next] = 1;
      if (!runsThen(next)) continue;
      follow(
        next,
        step > 0 ? patternCalls[next]! : patternCalls[next + 1]! - 1
      );
    }
  });
  return { entries, stations, linked };
}

/** Those of the entries from which one of the `targets` may be reached. */
export function entriesToward(
  { columns }: Timetable,
  { entries, linked }: ReachableStations,
  { step, noExit }: SearchDirection,
  targets: Uint8Array
): number[] {
  const { callFlags, callPattern, callStation } = columns;
  return entries.filter((entry) => {
    const pattern = callPattern[entry]!;
    for (let at = entry + step; callPattern[at] === pattern; at += step) {
      if (targets[callStation[at]!] && !(callFlags[at]! & noExit)) return true;
    }
    return linked.has(pattern);
  });
}
