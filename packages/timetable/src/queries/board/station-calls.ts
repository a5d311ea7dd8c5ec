import type { Station, Timetable } from '../../format/timetable';
import {
  delayAt,
  platformAt,
  type Snapshot,
  updateOf,
} from '../../realtime/live-data';
import {
  ESTIMATED_TIME,
  NO_DROP_OFF,
  NO_PICKUP,
  REQUEST_DROP_OFF,
  REQUEST_PICKUP,
} from '../../schedule/schedule';
import { areCoupled, compareNumbers, gather, type RunCall } from '../coupling';
import type { Passing } from '../passing/passing';

export type BoardKind = 'departures' | 'arrivals';

/** One run's departure from a station, or its arrival there. */
export interface StationCall extends RunCall {
  /** As planned. */
  readonly time: number;
  /** With its delay; if that is unknown, no sooner than the train can be there. */
  readonly expected: number;
  /** Null unless realtime says; never a guess of "on time". */
  readonly delaySec: number | null;
  readonly platform: string | null;
  /** The feed left the time blank, and it comes from the distance. */
  readonly estimated: boolean;
  /** The train stops only if it is asked to. */
  readonly onRequest: boolean;
  /** The whole run is cancelled, or it does not make this call today. */
  readonly withdrawn: 'cancelled' | 'skipped' | null;
  /** On the board of a spot, and for a train that runs through a station. */
  readonly passing?: Passing;
}

export interface CallQuery {
  readonly station: Station;
  readonly kind: BoardKind;
  readonly from: number;
  readonly until: number;
  /** Leaves out all others. */
  readonly trips?: ReadonlySet<number>;
}

/** The places in the `call` sections at which passengers board there, or alight. */
export function patternCallsAt(
  { columns }: Timetable,
  station: Station,
  kind: BoardKind
): number[] {
  const { callFlags, callPattern, stationCall, stationCalls } = columns;
  const step = kind === 'departures' ? 1 : -1;
  const barred = step > 0 ? NO_PICKUP : NO_DROP_OFF;
  const calls: number[] = [];
  const end = stationCalls[station.index + 1]!;
  for (let entry = stationCalls[station.index]!; entry < end; entry++) {
    const at = stationCall[entry]!;
    if (callFlags[at]! & barred) continue;
    if (callPattern[at + step] === callPattern[at]) calls.push(at);
  }
  return calls;
}

/** The calls expected in [from, until), by planned time, then number. */
export function callsAt(
  snapshot: Snapshot,
  { station, kind, from, until, trips }: CallQuery
): StationCall[] {
  const { timetable, live } = snapshot;
  const { columns } = timetable;
  const { patternCalls, patternTrips, times, tripTimes } = columns;
  const leaves = kind === 'departures';
  const earliest = from - (live?.mostDelay ?? 0);
  const latest = until - (live?.leastDelay ?? 0);
  const [firstDay, lastDay] = timetable.serviceDays(earliest, latest);
  const found: StationCall[] = [];
  const request = leaves ? REQUEST_PICKUP : REQUEST_DROP_OFF;
  for (const at of patternCallsAt(timetable, station, kind)) {
    const pattern = columns.callPattern[at]!;
    const flags = columns.callFlags[at]!;
    const call = at - patternCalls[pattern]!;
    const slot = call * 2 + (leaves ? 1 : 0);
    const tripsEnd = patternTrips[pattern + 1]!;
    for (let trip = patternTrips[pattern]!; trip < tripsEnd; trip++) {
      if (trips && !trips.has(trip)) continue;
      for (let day = firstDay; day <= lastDay; day++) {
        if (!timetable.runsOn(trip, day)) continue;
        const start = timetable.startOf(trip, day);
        const time = start + times[tripTimes[trip]! + slot]!;
        if (time < earliest || time >= latest) continue;
        const update = updateOf(snapshot, trip, day);
        if (update?.deleted) continue;
        // A train cut short neither leaves its new end nor reaches its new start.
        if (call === (leaves ? update?.lastCall : update?.firstCall)) continue;
        const isSkipped = update?.skipped[call];
        const delaySec = isSkipped ? null : delayAt(update, slot);
        const placed =
          update && !isSkipped ? start + update.times[slot]! : time;
        // An impossibly early time at a later stop must not hide the train here.
        const expected = delaySec === null ? Math.max(time, placed) : placed;
        if (expected < from || expected >= until) continue;
        found.push({
          run: { trip, day },
          call,
          time,
          expected,
          delaySec,
          platform: platformAt(timetable, trip, call, update),
          estimated: (flags & ESTIMATED_TIME) !== 0,
          onRequest: (flags & request) !== 0,
          withdrawn: update?.cancelled
            ? 'cancelled'
            : isSkipped
              ? 'skipped'
              : null,
        });
      }
    }
  }
  return found.sort(
    (a, b) => a.time - b.time || compareNumbers(timetable, a.run, b.run)
  );
}

/** Gathers a board's calls into rows: coupled sections share one. */
export function gatherRows(
  { timetable }: Snapshot,
  calls: readonly StationCall[],
  kind: BoardKind
): StationCall[][] {
  return gather(
    calls,
    ({ time }) => time,
    (a, b) =>
      a.withdrawn === b.withdrawn &&
      a.delaySec === b.delaySec &&
      areCoupled(
        timetable,
        a,
        b,
        kind === 'departures' && !a.passing?.ends ? 0 : -1
      )
  );
}
