import { callCountOf, firstCallOf, type Run, type Train } from '../format/run';
import type { Station } from '../format/timetable';
import {
  delayAt,
  platformAt,
  type Snapshot,
  updateOf,
} from '../realtime/live-data';
import {
  type Correction,
  CORRECTIONS,
  ESTIMATED_TIME,
  NO_DROP_OFF,
  NO_PICKUP,
  PASSING_POINT,
} from '../schedule/schedule';
import type { RunCall } from './coupling';
import { legsOf } from './links';
import { findRun, nameOfRun, type RunName, trainOf } from './trains';

/** A call at which passengers get on or off. `run` is the leg it is part of. */
export interface StopTime extends RunCall {
  readonly station: Station;
  /** As planned; null at the first stop. */
  readonly arr: number | null;
  /** As planned; null at the last stop. */
  readonly dep: number | null;
  readonly arrDelaySec: number | null;
  readonly depDelaySec: number | null;
  readonly platform: string | null;
  /** Metres of track from the train's start. */
  readonly shapeDist: number;
  readonly canBoard: boolean;
  readonly canAlight: boolean;
  /** The feed left the time blank, and it comes from the distance. */
  readonly estimated: boolean;
  readonly skipped: boolean;
}

export interface Leg {
  readonly run: Run;
  /** Metres of track from the train's start to this leg's. */
  readonly startDist: number;
}

/** A train's whole journey on one day, through every leg the feed cuts it in. */
export interface TrainRun extends RunName {
  readonly train: Train;
  readonly legs: readonly Leg[];
  readonly stops: readonly StopTime[];
  /** Metres of track. */
  readonly length: number;
  readonly cancelled: boolean;
  readonly corrections: readonly Correction[];
}

/** The stops of one leg alone, with `shapeDist` counted from `startDist`. */
export function stopsOf(
  snapshot: Snapshot,
  run: Run,
  startDist = 0
): StopTime[] {
  const { timetable } = snapshot;
  const { callFlags, callMetres, callStation, times, tripTimes } =
    timetable.columns;
  const { trip, day } = run;
  const update = updateOf(snapshot, trip, day);
  const first = firstCallOf(timetable, trip);
  const last = callCountOf(timetable, trip) - 1;
  const start = timetable.startOf(trip, day);
  const stops: StopTime[] = [];
  for (let call = 0; call <= last; call++) {
    const flags = callFlags[first + call]!;
    if ((flags & PASSING_POINT) === PASSING_POINT) continue;
    const skipped = !!update && (update.cancelled || update.skipped[call]!);
    const known = skipped ? undefined : update;
    const slot = tripTimes[trip]! + call * 2;
    stops.push({
      run,
      call,
      station: timetable.station(callStation[first + call]!),
      arr: call === 0 ? null : start + times[slot]!,
      dep: call === last ? null : start + times[slot + 1]!,
      arrDelaySec: call === 0 ? null : delayAt(known, call * 2),
      depDelaySec: call === last ? null : delayAt(known, call * 2 + 1),
      platform: platformAt(timetable, trip, call, update),
      shapeDist: startDist + callMetres[first + call]!,
      canBoard: call < last && !(flags & NO_PICKUP),
      canAlight: call > 0 && !(flags & NO_DROP_OFF),
      estimated: (flags & ESTIMATED_TIME) !== 0,
      skipped,
    });
  }
  return stops;
}

/** One stop from the end of a leg and the start of the next. */
const joined = (arrival: StopTime, departure: StopTime): StopTime => ({
  ...departure,
  arr: arrival.arr,
  arrDelaySec: arrival.arrDelaySec,
  canAlight: arrival.canAlight,
  platform: departure.platform ?? arrival.platform,
  skipped: arrival.skipped && departure.skipped,
});

/** The whole train that `run` is a leg of. Its name is that of the first leg. */
export function trainRunOf(snapshot: Snapshot, run: Run): TrainRun {
  const { timetable } = snapshot;
  const { callMetres, tripCorrections } = timetable.columns;
  const runs = legsOf(timetable, run);
  const legs: Leg[] = [];
  const stops: StopTime[] = [];
  let length = 0;
  let corrected = 0;
  for (const leg of runs) {
    const own = stopsOf(snapshot, leg, length);
    const previous = stops.at(-1);
    if (previous?.dep === null && previous.station === own[0]?.station) {
      own[0] = joined(stops.pop()!, own[0]);
    }
    stops.push(...own);
    legs.push({ run: leg, startDist: length });
    const last =
      firstCallOf(timetable, leg.trip) + callCountOf(timetable, leg.trip);
    length += callMetres[last - 1]!;
    corrected |= tripCorrections[leg.trip]!;
  }
  return {
    ...nameOfRun(timetable, runs[0]!),
    train: trainOf(timetable, run.trip),
    legs,
    stops,
    length,
    cancelled: runs.every((r) => updateOf(snapshot, r.trip, r.day)?.cancelled),
    corrections: CORRECTIONS.filter((_, bit) => corrected & (1 << bit)),
  };
}

/** Undefined if the timetable has no such run. */
export function namedRun(
  snapshot: Snapshot,
  name: RunName
): TrainRun | undefined {
  const run = findRun(snapshot.timetable, name);
  return run && trainRunOf(snapshot, run);
}
