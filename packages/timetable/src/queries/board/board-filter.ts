import {
  callCountOf,
  firstCallOf,
  isSameRun,
  plannedAt,
  type Train,
} from '../../format/run';
import type { Station, Timetable } from '../../format/timetable';
import { delayAt, type Snapshot, updateOf } from '../../realtime/live-data';
import {
  ESTIMATED_TIME,
  NO_DROP_OFF,
  NO_PICKUP,
} from '../../schedule/schedule';
import type { RunCall } from '../coupling';
import { trainReader } from '../trains';
import { linkedCalls } from './onward-stops';
import { tripsThrough } from './passing-calls';
import type { BoardKind, StationCall } from './station-calls';
import { tripsAt, tripsServing } from './station-trips';

export interface BoardFilter {
  /** A station that departures go on to, or that arrivals have come from. */
  readonly otherStation?: Station;
  /** Values of `Train.kind`. None means all. */
  readonly trainKinds?: readonly string[];
  /** Adds the trains that run through without stopping. */
  readonly withThrough?: boolean;
}

/** A row's arrival at the filter's station, or its departure from there. */
export interface OtherCall extends Pick<
  StationCall,
  'run' | 'time' | 'delaySec' | 'estimated'
> {
  readonly station: Station;
}

/** The train of each trip that is ever on the board. */
export const trainsOnBoard = (
  timetable: Timetable,
  station: Station,
  kind: BoardKind,
  withThrough = false
): Train[] =>
  tripsAt(timetable, station, kind)
    .concat(withThrough ? tripsThrough(timetable, station) : [])
    .map(trainReader(timetable));

/** The trips that may pass the filter on some day; undefined without a filter. */
export function filterTrips(
  timetable: Timetable,
  station: Station,
  kind: BoardKind,
  { otherStation, trainKinds = [] }: BoardFilter
): Set<number> | undefined {
  if (!otherStation && trainKinds.length === 0) return undefined;
  const trips = otherStation
    ? tripsServing(timetable, station, kind, otherStation)
    : tripsAt(timetable, station, kind);
  return new Set(trips.filter(kindTest(timetable, trainKinds)));
}

/** Gives the test of whether a trip is of one of the kinds, if any are given. */
export function kindTest(
  timetable: Timetable,
  trainKinds: readonly string[] = []
): (trip: number) => boolean {
  const train = trainReader(timetable);
  return (trip) =>
    trainKinds.length === 0 || trainKinds.includes(train(trip).kind);
}

/**
 * The train's nearest call at `station` on the far side of `own`, also by staying
 * aboard. A withdrawn call goes by the plan, so that it stays on the board.
 */
export function otherCallOf(
  snapshot: Snapshot,
  own: StationCall,
  kind: BoardKind,
  station: Station
): OtherCall | undefined {
  const { timetable } = snapshot;
  const { callFlags, callStation } = timetable.columns;
  const seen = own.withdrawn ? { ...snapshot, live: null } : snapshot;
  const step = kind === 'departures' ? 1 : -1;
  const barred = step > 0 ? NO_DROP_OFF : NO_PICKUP;
  const starts: RunCall[] = [own];
  for (let i = 0; i < starts.length; i++) {
    const { run, call: start } = starts[i]!;
    const update = updateOf(seen, run.trip, run.day);
    if (update?.cancelled) continue;
    const first = firstCallOf(timetable, run.trip);
    const count = callCountOf(timetable, run.trip);
    for (let call = start + step; call >= 0 && call < count; call += step) {
      if (callStation[first + call] !== station.index) continue;
      const flags = callFlags[first + call]!;
      if (flags & barred || update?.skipped[call]) continue;
      const slot = call * 2 + (step > 0 ? 0 : 1);
      return {
        run,
        station,
        time: plannedAt(timetable, run, slot),
        delaySec: delayAt(update, slot),
        estimated: (flags & ESTIMATED_TIME) !== 0,
      };
    }
    for (const next of linkedCalls(seen, run, step)) {
      if (!starts.some((known) => isSameRun(known.run, next.run))) {
        starts.push(next);
      }
    }
  }
  return undefined;
}
