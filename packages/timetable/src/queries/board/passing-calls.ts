/** Passing trains in the form that a board lists. */
import { MINUTE } from '../../common/clock';
import { remember } from '../../common/collections';
import { memoize } from '../../common/memoize';
import { firstCallOf } from '../../format/run';
import type { Station, Timetable } from '../../format/timetable';
import { platformAt, type Snapshot, updateOf } from '../../realtime/live-data';
import {
  ESTIMATED_TIME,
  isPassingPoint,
  REQUEST_PICKUP,
} from '../../schedule/schedule';
import { type Passing, passingAt } from '../passing/passing';
import { type Passage, spotNear } from '../passing/spot';
import type { CallQuery, StationCall } from './station-calls';

export function callOfPassing(
  snapshot: Snapshot,
  passing: Passing
): StationCall {
  const { timetable } = snapshot;
  const { run, call, stops } = passing;
  const flags =
    timetable.columns.callFlags[firstCallOf(timetable, run.trip) + call]!;
  // Boards add only a delay's whole minutes, and must still arrive at `time`.
  const delaySec =
    passing.delaySec && !stops
      ? passing.delaySec - (passing.delaySec % MINUTE)
      : passing.delaySec;
  const update = updateOf(snapshot, run.trip, run.day);
  return {
    run,
    call,
    time: passing.time - (delaySec ?? 0),
    expected: passing.time,
    delaySec,
    platform: stops ? platformAt(timetable, run.trip, call, update) : null,
    estimated: !stops || (flags & ESTIMATED_TIME) !== 0,
    onRequest: stops && (flags & REQUEST_PICKUP) !== 0,
    withdrawn: null,
    passing,
  };
}

const knownPassages = memoize(
  (_timetable: Timetable) => new Map<Station, Passage[]>()
);

/**
 * Of the patterns with no planned stop there. A skipped stop has its row already,
 * and no train that can be caught may be listed as not stopping.
 */
function passagesThrough(timetable: Timetable, station: Station): Passage[] {
  const { callFlags, callPattern } = timetable.columns;
  const isStop = ({ at, share }: Passage): boolean =>
    share === 0 && !isPassingPoint(callFlags[at]!);
  return remember(knownPassages(timetable), station, () => {
    const all = spotNear(timetable, station)?.passages ?? [];
    const stopping = new Set(
      all.filter(isStop).map(({ at }) => callPattern[at])
    );
    return all.filter(({ at }) => !stopping.has(callPattern[at]));
  });
}

/** The trips that run through a station on any day. */
export function tripsThrough(timetable: Timetable, station: Station): number[] {
  const { callPattern, patternTrips } = timetable.columns;
  return passagesThrough(timetable, station).flatMap(({ at }) => {
    const first = patternTrips[callPattern[at]!]!;
    const length = patternTrips[callPattern[at]! + 1]! - first;
    return Array.from({ length }, (_, i) => first + i);
  });
}

/** The trains that run through a station without stopping. */
export function throughCalls(
  snapshot: Snapshot,
  { station, kind, from, until }: Omit<CallQuery, 'trips'>
): StationCall[] {
  const passages = passagesThrough(snapshot.timetable, station);
  return passingAt(snapshot, { passages }, from, until)
    .filter(({ ends }) => !ends)
    .map((passing) => {
      const call = callOfPassing(snapshot, passing);
      // An arrival's origin is sought among the calls before its own.
      return kind === 'arrivals' && passing.share > 0
        ? { ...call, call: call.call + 1 }
        : call;
    });
}
