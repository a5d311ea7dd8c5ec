import type { Timetable } from '../format/timetable';
import type { Day } from '../time/days';
import type { SearchDirection } from './search-direction';

/** Where the trains of some stations lead, whatever the time of day. */
export interface ReachableStations {
  readonly direction: SearchDirection;
  /** Their calls that allow an entry, as indexes of `callStation`. */
  readonly entries: readonly number[];
  /** 1 for each station with an exit. It may hold too many, never too few. */
  readonly stations: Uint8Array;
  /** The patterns at whose end one can stay aboard. */
  readonly linked: ReadonlySet<number>;
}

type ReachFinder = (
  origins: readonly number[],
  direction: SearchDirection
) => ReachableStations;

const RUNS = 1;
const DOES_NOT_RUN = 2;

/** Looks only at the patterns that run on about those days. */
export function createReachFinder(
  timetable: Timetable,
  [firstDay, lastDay]: readonly [Day, Day]
): ReachFinder {
  const { callFlags, callPattern, callStation, dayBits, tripDays } =
    timetable.columns;
  const { patternCalls, patternTrips, stationCall, stationCalls, tripPattern } =
    timetable.columns;
  const firstByte = (firstDay - timetable.firstDay) >> 3;
  const lastByte = (lastDay - timetable.firstDay) >> 3;
  const states = new Uint8Array(patternCalls.length);

  function stateOf(pattern: number): number {
    const end = patternTrips[pattern + 1]!;
    for (let trip = patternTrips[pattern]!; trip < end; trip++) {
      for (let byte = firstByte; byte <= lastByte; byte++) {
        if (dayBits[tripDays[trip]! + byte]) return RUNS;
      }
    }
    return DOES_NOT_RUN;
  }

  return (origins, direction) => {
    const { step, noEntry, noExit, tripLinks, linkTrip } = direction;
    const stations = new Uint8Array(timetable.stationCount);
    const linked = new Set<number>();
    /** By pattern, how many calls from its end have been marked. */
    const marked = new Uint16Array(patternCalls.length);

    /** Answers whether the entry leads anywhere. */
    function follow(pattern: number, entry: number): boolean {
      const end =
        step > 0 ? patternCalls[pattern + 1]! - 1 : patternCalls[pattern]!;
      const known = marked[pattern]!;
      const count = (end - entry) * step;
      if (count <= known) return count > 0;
      for (let at = end - known * step; at !== entry; at -= step) {
        if (!(callFlags[at]! & noExit)) stations[callStation[at]!] = 1;
      }
      marked[pattern] = count;
      const firstLink = tripLinks[patternTrips[pattern]!];
      if (firstLink !== tripLinks[patternTrips[pattern + 1]!])
        linked.add(pattern);
      return true;
    }

    const entries: number[] = [];
    for (const station of origins) {
      const end = stationCalls[station + 1]!;
      for (let i = stationCalls[station]!; i < end; i++) {
        const at = stationCall[i]!;
        if (callFlags[at]! & noEntry) continue;
        const pattern = callPattern[at]!;
        if ((states[pattern] ||= stateOf(pattern)) === DOES_NOT_RUN) continue;
        if (follow(pattern, at)) entries.push(at);
      }
    }

    // The set grows while it is gone through, which follows chains of links.
    linked.forEach((pattern) => {
      const end = tripLinks[patternTrips[pattern + 1]!]!;
      for (let link = tripLinks[patternTrips[pattern]!]!; link < end; link++) {
        const next = tripPattern[linkTrip[link]!]!;
        if ((states[next] ||= stateOf(next)) === DOES_NOT_RUN) continue;
        follow(
          next,
          step > 0 ? patternCalls[next]! : patternCalls[next + 1]! - 1
        );
      }
    });
    return { direction, entries, stations, linked };
  };
}

/** The `targets`, with the entries from which one of them may be reached. */
export function entriesToward(
  { columns }: Timetable,
  { entries, linked, direction: { step, noExit } }: ReachableStations,
  targets: Uint8Array
): { entries: number[]; targets: Uint8Array } {
  const { callFlags, callPattern, callStation, patternCalls } = columns;
  /** By pattern, one more than the place of its last exit at a target. */
  const lastExits = new Uint32Array(patternCalls.length);
  function lastExitOf(pattern: number): number {
    const low = patternCalls[pattern]!;
    const high = patternCalls[pattern + 1]! - 1;
    const start = step > 0 ? low : high;
    let at = step > 0 ? high : low;
    if (linked.has(pattern)) return at;
    while (
      at !== start &&
      (!targets[callStation[at]!] || callFlags[at]! & noExit)
    )
      at -= step;
    return at;
  }
  return {
    targets,
    entries: entries.filter((entry) => {
      const pattern = callPattern[entry]!;
      const exit = (lastExits[pattern] ||= lastExitOf(pattern) + 1) - 1;
      return (exit - entry) * step > 0;
    }),
  };
}
