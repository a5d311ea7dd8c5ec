import { DAY } from '../common/clock';
import { memoize } from '../common/memoize';
import { HEADER } from '../format/format';
import type { Station, Timetable } from '../format/timetable';
import type { Day } from '../time/days';
import { countIncompleteDays } from './incomplete-days';

export type Coverage = 'notStarted' | 'current' | 'ended';

export function coverageAt(timetable: Timetable, now: number): Coverage {
  if (now < timetable.startsAt) return 'notStarted';
  return now < timetable.endsAt ? 'current' : 'ended';
}

/** An end of the timetable at which it knows only some of the trains. */
export interface IncompleteEdge {
  readonly side: 'start' | 'end';
  /** The first, or the last, service date that has all its runs. */
  readonly day: Day;
  /** Trains may be missing before this instant, or from it on. */
  readonly at: number;
}

const incompleteDaysOf = memoize(countIncompleteDays);

/** The latest time of any call at the station, from its service day's start. */
function latestCallAt({ columns }: Timetable, { index }: Station): number {
  const { stationCalls, patternTrips, tripStart, tripTimes, times } = columns;
  let latest = 0;
  for (let i = stationCalls[index]!; i < stationCalls[index + 1]!; i++) {
    const call = columns.stationCall[i]!;
    const pattern = columns.callPattern[call]!;
    const slot = (call - columns.patternCalls[pattern]!) * 2 + 1;
    const end = patternTrips[pattern + 1]!;
    for (let trip = patternTrips[pattern]!; trip < end; trip++) {
      const time = tripStart[trip]! + times[tripTimes[trip]! + slot]!;
      if (time > latest) latest = time;
    }
  }
  return latest;
}

/**
 * Lasts while a run from before the first complete day could still call at
 * `station`, or without one, anywhere; unless an update has kept those runs.
 */
export function incompleteStart(
  timetable: Timetable,
  station?: Station
): IncompleteEdge {
  const { firstDay, firstFullDay, startsAt } = timetable;
  const day = firstFullDay + incompleteDaysOf(timetable.planned)[0];
  const hasEarlierRuns = firstDay < day && day === firstFullDay;
  if (hasEarlierRuns) return { side: 'start', day, at: startsAt };
  const latest = station
    ? latestCallAt(timetable, station)
    : timetable.columns.header[HEADER.latest]!;
  const at = timetable.dayStart(0, day) + Math.max(latest - DAY, 0);
  return { side: 'start', day, at };
}

/** Goes on past the last day, where only the runs still under way are known. */
export function incompleteEnd(timetable: Timetable): IncompleteEdge {
  const count = incompleteDaysOf(timetable.planned)[1];
  const day = timetable.lastDay - count;
  const at = count > 0 ? timetable.dayStart(0, day + 1) : timetable.endsAt;
  return { side: 'end', day, at };
}

interface Span {
  readonly from: number;
  /** Included; by default the span is one instant. */
  readonly until?: number;
  readonly station?: Station;
}

/** The edge that a span of time reaches into; null if all its trains are known. */
export function incompleteEdgeIn(
  timetable: Timetable,
  { from, until = from, station }: Span
): IncompleteEdge | null {
  const end = incompleteEnd(timetable);
  if (until >= end.at) return end;
  const start = incompleteStart(timetable, station);
  return from < start.at ? start : null;
}
