import { DAY, HOUR } from '../common/clock';
import { callCountOf, firstCallOf, type Run } from '../format/run';
import type { Timetable } from '../format/timetable';
import { isPassingPoint } from '../schedule/schedule';
import type { RunUpdate } from './live-data';
import { matchCall, stopNamed } from './match-call';
import {
  STOP_NO_DATA,
  STOP_SKIPPED,
  type StopEvent,
  type StopUpdate,
  TRIP_CANCELED,
  TRIP_DELETED,
  TRIP_REPLACEMENT,
  type TripUpdate,
} from './trip-updates';

/** A delay outside these is a publisher's mistake, and counts as not given. */
const LEAST_DELAY = -3 * HOUR;
const LARGEST_DELAY = 2 * DAY;

function plausible(delay = NaN): number | undefined {
  return delay >= LEAST_DELAY && delay <= LARGEST_DELAY ? delay : undefined;
}

function delayOf(
  event: StopEvent | undefined,
  planned: number
): number | undefined {
  const fromTime = event?.time === undefined ? undefined : event.time - planned;
  return plausible(fromTime) ?? plausible(event?.delay);
}

function updatesByCall(
  timetable: Timetable,
  trip: number,
  { stops, relationship }: TripUpdate
): Map<number, StopUpdate> {
  const byCall = new Map<number, StopUpdate>();
  let from = 0;
  for (const stop of stops) {
    // A diverted train numbers its stops anew.
    const isRenumbered = relationship === TRIP_REPLACEMENT && stop.stopId;
    const named = isRenumbered ? { stopId: stop.stopId } : stop;
    const call = matchCall(timetable, trip, named, from);
    if (call < 0) continue;
    byCall.set(call, stop);
    from = call + 1;
  }
  // One stop is no route, so it cannot replace the plan's.
  if (relationship === TRIP_REPLACEMENT && byCall.size > 1) {
    for (let call = callCountOf(timetable, trip) - 1; call >= 0; call--) {
      if (!byCall.has(call)) byCall.set(call, { relationship: STOP_SKIPPED });
    }
  }
  return byCall;
}

/** The calls that the update moves to another platform of their station. */
function movedPlatforms(
  timetable: Timetable,
  trip: number,
  stops: ReadonlyMap<number, StopUpdate>
): Map<number, number> {
  const { callStation, labelStop, tripLabels } = timetable.columns;
  const { stopId, stopPlatform, stopStation } = timetable.columns;
  const moved = new Map<number, number>();
  stops.forEach((update, call) => {
    const stop = stopNamed(
      timetable,
      update.properties?.assignedStopId ?? update.stopId
    );
    if (
      stopPlatform[stop] &&
      stopId[stop] !== labelStop[tripLabels[trip]! + call] &&
      stopStation[stop] === callStation[firstCallOf(timetable, trip) + call]
    ) {
      moved.set(call, stopPlatform[stop]);
    }
  });
  return moved;
}

/**
 * The times that place the train, never decreasing. An unknown delay shifts
 * nothing, unless the train cannot be there by then; then it keeps the delay
 * that it had. A time that is only inferred gives way to a later stop's given one.
 */
function expectedTimes(
  planned: Int32Array,
  delays: readonly number[],
  isGiven: readonly boolean[]
): number[] {
  let previous = -Infinity;
  let lastGiven = -Infinity;
  let lastDelay = 0;
  // The first arrival means nothing, and must not hold the departure back.
  const times = delays.map((delay, slot) => {
    const time = planned[slot]!;
    if (!Number.isNaN(delay)) lastDelay = delay;
    else if (time > previous) lastDelay = 0;
    previous = Math.max(isGiven[slot] ? lastGiven : previous, time + lastDelay);
    if (isGiven[slot] && slot > 0) lastGiven = previous;
    return previous;
  });
  for (let slot = times.length - 2; slot >= 0; slot--) {
    if (times[slot]! > times[slot + 1]!) times[slot] = times[slot + 1]!;
  }
  return times;
}

/**
 * Applies a trip update by the GTFS-Realtime rules of propagation. `carried` is
 * the delay with which the vehicle comes in, where the update ignores it.
 */
export function updateRun(
  timetable: Timetable,
  { trip, day }: Run,
  update: TripUpdate,
  carried?: number
): RunUpdate {
  const { callFlags, times, tripTimes } = timetable.columns;
  const count = callCountOf(timetable, trip);
  const planned = times.subarray(tripTimes[trip], tripTimes[trip]! + count * 2);
  const start = timetable.startOf(trip, day);
  const stops = updatesByCall(timetable, trip, update);
  const delays: number[] = [];
  const skipped: boolean[] = [];
  const isGiven: boolean[] = [];
  let delay = plausible(update.delay) ?? carried ?? NaN;
  for (let call = 0; call < count; call++) {
    const stop = stops.get(call);
    const [arr, dep] = [planned[call * 2]!, planned[call * 2 + 1]!];
    const isSkipped = stop?.relationship === STOP_SKIPPED;
    if (stop?.relationship === STOP_NO_DATA) delay = NaN;
    const events = isSkipped || stop?.relationship === STOP_NO_DATA ? {} : stop;
    const given = delayOf(events?.arrival, start + arr);
    const arrival = given ?? delay;
    const leaves = delayOf(events?.departure, start + dep);
    delay = leaves ?? arrival;
    isGiven.push(given !== undefined, leaves !== undefined);
    // A delay carried from earlier stops cannot make it arrive after it leaves.
    delays.push(given ?? Math.min(arrival, delay + dep - arr), delay);
    skipped.push(isSkipped);
  }
  if (carried !== undefined) {
    const isContradicted = delays[1]! < carried;
    delays.forEach((own, slot) => {
      if (slot < 2 || (isContradicted && own < carried)) delays[slot] = carried;
    });
    isGiven[1] = true;
  }

  // A train that skips its first or last stops starts later or ends earlier.
  const flags = callFlags.subarray(firstCallOf(timetable, trip));
  const isMissed = (call: number): boolean =>
    skipped[call] === true || isPassingPoint(flags[call]!);
  let firstCall = 0;
  let lastCall = count - 1;
  if (skipped[lastCall]) while (lastCall > 0 && isMissed(lastCall)) lastCall--;
  if (skipped[0])
    while (firstCall < lastCall && isMissed(firstCall)) firstCall++;

  const deleted = update.relationship === TRIP_DELETED;
  const cancelled =
    deleted || update.relationship === TRIP_CANCELED || firstCall >= lastCall;
  if (cancelled) delays.fill(NaN);
  const expected = expectedTimes(planned, delays, isGiven);
  for (let slot = 0; slot < delays.length; slot++) {
    if (!Number.isNaN(delays[slot]))
      delays[slot] = expected[slot]! - planned[slot]!;
  }
  return {
    trip,
    day,
    cancelled,
    deleted,
    delays,
    skipped,
    platforms: movedPlatforms(timetable, trip, stops),
    firstCall: cancelled ? 0 : firstCall,
    lastCall: cancelled ? count - 1 : lastCall,
    times: expected,
  };
}
