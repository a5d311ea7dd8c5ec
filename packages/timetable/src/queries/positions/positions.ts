import { DAY } from '../../common/clock';
import type { Bounds } from '../../common/geo';
import { memoize } from '../../common/memoize';
import { endOf, plannedAt, type Run, stationAt } from '../../format/run';
import type { Station, Timetable } from '../../format/timetable';
import { type Snapshot, updateOf } from '../../realtime/live-data';
import { type HopRef, pointOnHop, type TrackPoint } from '../../track/track';
import type { RunCall } from '../coupling';
import { adjoiningLeg } from '../legs';
import { callReached, LONGEST_LEG_WAIT, runsAround } from './runs-around';

export interface Position extends TrackPoint, RunCall {
  /** The call that it last left, or stands at. */
  readonly call: number;
  readonly isStanding: boolean;
  /** Metres of track from the run's first call. */
  readonly shapeDist: number;
  /** It is on a straight line, for want of track. */
  readonly approximate: boolean;
  /** Equal for runs that stand at one station, or were to leave it together. */
  readonly couplingKey: number;
}

/** A run's stand at a call, or its ride from there to the next. */
interface Stage {
  readonly run: Run;
  readonly call: number;
  readonly isStanding: boolean;
  /** It lasts from this instant up to `until`. */
  readonly from: number;
  readonly until: number;
  readonly hop: HopRef;
  readonly startMetres: number;
  readonly metres: number;
  readonly couplingKey: number;
}

function stageOf(
  timetable: Timetable,
  run: Run,
  call: number,
  isStanding: boolean,
  from: number,
  until: number
): Stage {
  const { columns, stationCount } = timetable;
  const at = columns.patternCalls[columns.tripPattern[run.trip]!]! + call;
  const startMetres = columns.callMetres[at]!;
  const left = isStanding
    ? 0
    : 1 + (plannedAt(timetable, run, call * 2 + 1) % DAY);
  return {
    run,
    call,
    isStanding,
    from,
    until,
    hop: columns.callHop[at]!,
    startMetres,
    metres: isStanding ? 0 : columns.callMetres[at + 1]! - startMetres,
    couplingKey: left * stationCount + columns.callStation[at]!,
  };
}

function place({ columns }: Timetable, stage: Stage, now: number): Position {
  const share = (now - stage.from) / (stage.until - stage.from);
  const metres = share * stage.metres;
  const point = pointOnHop(columns, stage.hop, metres);
  return {
    run: stage.run,
    call: stage.call,
    isStanding: stage.isStanding,
    lat: point.lat,
    lon: point.lon,
    heading: point.heading,
    shapeDist: stage.startMetres + metres,
    approximate: point.approximate,
    couplingKey: stage.couplingKey,
  };
}

function stageAt(snapshot: Snapshot, run: Run, now: number): Stage | null {
  const { timetable } = snapshot;
  const { columns } = timetable;
  const { trip, day } = run;
  const update = snapshot.live ? updateOf(snapshot, trip, day) : undefined;
  if (update?.cancelled) return null;
  const pattern = columns.tripPattern[trip]!;
  const times = update ? update.times : columns.times;
  const base = update ? 0 : columns.tripTimes[trip]!;
  const start = timetable.startOf(trip, day);
  const elapsed = now - start;
  const low = update ? update.firstCall : 0;
  const high = update
    ? update.lastCall
    : columns.patternCalls[pattern + 1]! - columns.patternCalls[pattern]! - 1;
  if (elapsed < times[base + low * 2 + 1]!) return null;
  if (elapsed >= times[base + high * 2]!) return null;
  const call = callReached(times, base, low, high, elapsed);
  const isStanding = elapsed < times[base + call * 2 + 1]!;
  const slot = base + call * 2 + (isStanding ? 0 : 1);
  const from = start + times[slot]!;
  const until = start + times[slot + 1]!;
  return stageOf(timetable, run, call, isStanding, from, until);
}

/** Null before the first departure, from the last arrival, and if cancelled. */
export function locate(
  snapshot: Snapshot,
  run: Run,
  now: number
): Position | null {
  const stage = stageAt(snapshot, run, now);
  return stage && place(snapshot.timetable, stage, now);
}

/** A train that the feed cuts into legs, standing where the next one starts. */
export function locateBetweenLegs(
  snapshot: Snapshot,
  run: Run,
  now: number
): Position | null {
  const { timetable } = snapshot;
  const { tripInward } = timetable.columns;
  if (tripInward[run.trip] === tripInward[run.trip + 1]) return null;
  const update = updateOf(snapshot, run.trip, run.day);
  const leaves = plannedAt(timetable, run, 1) + (update?.times[1] ?? 0);
  if (now >= leaves || now < leaves - LONGEST_LEG_WAIT) return null;
  if (update && (update.cancelled || update.firstCall > 0)) return null;
  const before = adjoiningLeg(timetable, run, 'inward');
  if (!before) return null;
  const earlier = updateOf(snapshot, before.trip, before.day);
  if (earlier?.cancelled || earlier?.skipped.at(-1)) return null;
  const arrived = earlier
    ? timetable.startOf(before.trip, before.day) + earlier.times.at(-2)!
    : endOf(timetable, before);
  if (now < arrived) return null;
  return place(
    timetable,
    stageOf(timetable, run, 0, true, arrived, leaves),
    now
  );
}

/** Each run's stage when it was last placed, which mostly outlasts a tick. */
const stagesOf = memoize((runs: readonly Run[]) =>
  runs.map((): Stage | null => null)
);

interface PositionOptions {
  /** Also the trains that stand between two of their legs. */
  readonly betweenLegs?: boolean;
  /**
   * Spares the work on trains far outside, and gives the rest in no order.
   * The same array at each tick makes it quicker.
   */
  readonly bounds?: Bounds;
}

/** Every run under way, by train number. */
export function positionsAt(
  snapshot: Snapshot,
  now: number,
  { betweenLegs = false, bounds }: PositionOptions = {}
): Position[] {
  const positions: Position[] = [];
  const runs = runsAround(snapshot, now, bounds);
  const stages = stagesOf(runs);
  for (let i = 0; i < runs.length; i++) {
    let stage = stages[i];
    if (!stage || now < stage.from || now >= stage.until) {
      stage = stages[i] = stageAt(snapshot, runs[i]!, now);
    }
    const position = stage
      ? place(snapshot.timetable, stage, now)
      : betweenLegs && locateBetweenLegs(snapshot, runs[i]!, now);
    if (position) positions.push(position);
  }
  return positions;
}

/** The station that it stands at, or else reaches or passes next. */
export const nextStation = (
  timetable: Timetable,
  { run, call, isStanding }: Position
): Station => stationAt(timetable, run.trip, call + (isStanding ? 0 : 1));
