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
  correctionsIn,
  ESTIMATED_TIME,
  isPassingPoint,
  NO_DROP_OFF,
  NO_PICKUP,
  REQUEST_DROP_OFF,
  REQUEST_PICKUP,
} from '../schedule/schedule';
import type { RunCall } from './coupling';
import { legsOf } from './legs';
import { findRun, nameOfRun, type RunName, trainOf } from './trains';

/** A call at which passengers get on or off. `run` is the leg it is part of. */
export interface StopTime extends RunCall {
  readonly station: Station;
  /** As planned; null at the first stop, and where it starts today. */
  readonly arr: number | null;
  /** As planned; null at the last stop, and where it ends today. */
  readonly dep: number | null;
  readonly arrDelaySec: number | null;
  readonly depDelaySec: number | null;
  readonly platform: string | null;
  /** Metres of track from the train's start. */
  readonly shapeDist: number;
  readonly canBoard: boolean;
  readonly canAlight: boolean;
  /** Getting on or off has to be asked for. */
  readonly onRequest: boolean;
  /** The feed left the time blank, and it comes from the distance. */
  readonly estimated: boolean;
  readonly skipped: boolean;
}

export interface Leg {
  readonly run: Run;
  /** Metres from where the train starts today to this leg's planned start. */
  readonly startDist: number;
  /** The calls between which it runs today; equal if it does not run. */
  readonly firstCall: number;
  readonly lastCall: number;
}

/** A train's whole journey on one day, through every leg the feed cuts it in. */
export interface TrainRun extends RunName {
  readonly train: Train;
  readonly legs: readonly Leg[];
  readonly stops: readonly StopTime[];
  /** Metres of track, between the stops where it starts and ends today. */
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
    if (isPassingPoint(flags)) continue;
    const skipped = !!update && (update.cancelled || update.skipped[call]!);
    const known = skipped ? undefined : update;
    const slot = tripTimes[trip]! + call * 2;
    const starts = call === 0 || call === update?.firstCall;
    const ends = call === last || call === update?.lastCall;
    stops.push({
      run,
      call,
      station: timetable.station(callStation[first + call]!),
      arr: starts ? null : start + times[slot]!,
      dep: ends ? null : start + times[slot + 1]!,
      arrDelaySec: starts ? null : delayAt(known, call * 2),
      depDelaySec: ends ? null : delayAt(known, call * 2 + 1),
      platform: platformAt(timetable, trip, call, update),
      shapeDist: startDist + callMetres[first + call]!,
      canBoard: !ends && !(flags & NO_PICKUP),
      canAlight: !starts && !(flags & NO_DROP_OFF),
      onRequest: (flags & (REQUEST_PICKUP | REQUEST_DROP_OFF)) !== 0,
      estimated: (flags & ESTIMATED_TIME) !== 0,
      skipped,
    });
  }
  return stops;
}

/** One stop from the end of a leg and the start of the next. */
function joined(arrival: StopTime, departure: StopTime): StopTime {
  if (arrival.skipped !== departure.skipped) {
    return arrival.skipped ? departure : arrival;
  }
  return {
    ...departure,
    arr: arrival.arr,
    arrDelaySec: arrival.arrDelaySec,
    canAlight: arrival.canAlight,
    platform: departure.platform ?? arrival.platform,
  };
}

/** Measures the part that runs today, or all of a train that is `cancelled`. */
function measureLegs(
  snapshot: Snapshot,
  runs: readonly Run[],
  cancelled: boolean
): Pick<TrainRun, 'legs' | 'length'> {
  const { timetable } = snapshot;
  const { callMetres } = timetable.columns;
  let planned = 0;
  let start: number | undefined;
  let end = 0;
  const legs = runs.map((run) => {
    const update = cancelled
      ? undefined
      : updateOf(snapshot, run.trip, run.day);
    const first = firstCallOf(timetable, run.trip);
    const last = callCountOf(timetable, run.trip) - 1;
    const firstCall = update?.firstCall ?? 0;
    const lastCall = update?.cancelled ? 0 : (update?.lastCall ?? last);
    const startDist = planned;
    planned += callMetres[first + last]!;
    if (firstCall < lastCall) {
      start ??= startDist + callMetres[first + firstCall]!;
      end = startDist + callMetres[first + lastCall]!;
    }
    return { run, startDist, firstCall, lastCall };
  });
  for (const leg of legs) leg.startDist -= start!;
  return { legs, length: end - start! };
}

/** The whole train that `run` is a leg of. Its name is that of the first leg. */
export function trainRunOf(snapshot: Snapshot, run: Run): TrainRun {
  const { timetable } = snapshot;
  const runs = legsOf(timetable, run);
  const cancelled = runs.every(
    ({ trip, day }) => updateOf(snapshot, trip, day)?.cancelled
  );
  const { legs, length } = measureLegs(snapshot, runs, cancelled);
  const stops: StopTime[] = [];
  let corrected = 0;
  for (const leg of legs) {
    const own = stopsOf(snapshot, leg.run, leg.startDist);
    const previous = stops.at(-1);
    if (previous?.dep === null && previous.station === own[0]?.station) {
      own[0] = joined(stops.pop()!, own[0]);
    }
    stops.push(...own);
    corrected |= timetable.columns.tripCorrections[leg.run.trip]!;
  }
  return {
    ...nameOfRun(timetable, runs[0]!),
    train: trainOf(timetable, run.trip),
    legs,
    stops,
    length,
    cancelled,
    corrections: correctionsIn(corrected),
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
