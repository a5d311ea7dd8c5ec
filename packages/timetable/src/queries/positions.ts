import { HOUR, MINUTE } from '../common/clock';
import { memoize } from '../common/memoize';
import { endOf, plannedAt, type Run, stationAt } from '../format/run';
import type { Station, Timetable } from '../format/timetable';
import { type Snapshot, updateOf } from '../realtime/live-data';
import { pointOnHop, type TrackPoint } from '../track/track';
import { compareNumbers, type RunCall } from './coupling';
import { adjoiningLeg } from './links';

export interface Position extends TrackPoint, RunCall {
  /** The call that it last left, or stands at. */
  readonly call: number;
  readonly isStanding: boolean;
  /** Metres of track from the run's first call. */
  readonly shapeDist: number;
  /** It is on a straight line, for want of track. */
  readonly approximate: boolean;
}

/** The place `share` of the way along the hop that leaves `call`. */
function place(
  { columns }: Timetable,
  run: Run,
  call: number,
  share: number | null
): Position {
  const at = columns.patternCalls[columns.tripPattern[run.trip]!]! + call;
  const from = columns.callMetres[at]!;
  const metres = (share ?? 0) * (columns.callMetres[at + 1]! - from);
  const hop = columns.callHop[at]!;
  const { lat, lon, heading, approximate } = pointOnHop(columns, hop, metres);
  return {
    run,
    call,
    isStanding: share === null,
    lat,
    lon,
    heading,
    shapeDist: from + metres,
    approximate,
  };
}

/** Null before the first departure, from the last arrival, and if cancelled. */
export function locate(
  snapshot: Snapshot,
  run: Run,
  now: number
): Position | null {
  const { timetable } = snapshot;
  const { columns } = timetable;
  const { trip, day } = run;
  const update = snapshot.live ? updateOf(snapshot, trip, day) : undefined;
  if (update?.cancelled) return null;
  const pattern = columns.tripPattern[trip]!;
  const times = update ? update.times : columns.times;
  const base = update ? 0 : columns.tripTimes[trip]!;
  const elapsed = now - timetable.startOf(trip, day);
  let low = update ? update.firstCall : 0;
  let high = update
    ? update.lastCall
    : columns.patternCalls[pattern + 1]! - columns.patternCalls[pattern]! - 1;
  if (elapsed < times[base + low * 2 + 1]!) return null;
  if (elapsed >= times[base + high * 2]!) return null;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (times[base + middle * 2]! <= elapsed) low = middle;
    else high = middle;
  }
  const left = times[base + low * 2 + 1]!;
  const share =
    elapsed < left ? null : (elapsed - left) / (times[base + high * 2]! - left);
  return place(timetable, run, low, share);
}

/** The longest that a train is shown standing between two of its legs. */
const LONGEST_LEG_WAIT = HOUR;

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
  return now >= arrived ? place(timetable, run, 0, null) : null;
}

/** The whole timetable is scanned once per this long, not at every tick. */
const SCAN_PERIOD = 10 * MINUTE;

const lastScanOf = memoize((_: Snapshot) => ({ from: NaN, runs: [] as Run[] }));

/** Every run that can be under way, or about to be, in the scan period. */
function runsAround(snapshot: Snapshot, now: number): readonly Run[] {
  const from = Math.floor(now / SCAN_PERIOD) * SCAN_PERIOD;
  const known = lastScanOf(snapshot);
  if (known.from === from) return known.runs;

  const { timetable, live } = snapshot;
  const { tripDuration, tripInward } = timetable.columns;
  const earliest = from - (live?.mostDelay ?? 0);
  const latest = from + SCAN_PERIOD - (live?.leastDelay ?? 0);
  const days = timetable.serviceDays(earliest, latest + LONGEST_LEG_WAIT);
  const runs: Run[] = [];
  for (let day = days[0]; day <= days[1]; day++) {
    for (let trip = 0; trip < timetable.tripCount; trip++) {
      if (!timetable.runsOn(trip, day)) continue;
      const start = timetable.startOf(trip, day);
      if (start + tripDuration[trip]! < earliest) continue;
      const isLaterLeg = tripInward[trip] !== tripInward[trip + 1];
      if (start > latest + (isLaterLeg ? LONGEST_LEG_WAIT : 0)) continue;
      if (
        start + tripDuration[trip]! >= from ||
        updateOf(snapshot, trip, day)
      ) {
        runs.push({ trip, day });
      }
    }
  }
  runs.sort((a, b) => compareNumbers(timetable, a, b));
  return Object.assign(known, { from, runs }).runs;
}

/**
 * Every run under way, by train number. With `betweenLegs`, also the trains
 * that stand between two of their legs.
 */
export function positionsAt(
  snapshot: Snapshot,
  now: number,
  { betweenLegs = false } = {}
): Position[] {
  const positions: Position[] = [];
  for (const run of runsAround(snapshot, now)) {
    const position =
      locate(snapshot, run, now) ??
      (betweenLegs ? locateBetweenLegs(snapshot, run, now) : null);
    if (position) positions.push(position);
  }
  return positions;
}

/** The station that it stands at, or else reaches or passes next. */
export const nextStation = (
  timetable: Timetable,
  { run, call, isStanding }: Position
): Station => stationAt(timetable, run.trip, call + (isStanding ? 0 : 1));
