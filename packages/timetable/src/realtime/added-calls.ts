/** The calls of a run that live data adds or reroutes. */
import { DAY } from '../common/clock';
import type { AddedCall } from '../format/add-runs';
import {
  callCountOf,
  firstCallOf,
  plannedAt,
  type Run,
  stationAt,
} from '../format/run';
import type { Timetable } from '../format/timetable';
import { NO_DROP_OFF, NO_PICKUP, NOT_AVAILABLE } from '../schedule/schedule';
import { matchCall } from './match-call';
import type { StopEvent, StopUpdate } from './trip-updates';

/** A time further than this from its message is a publisher's mistake. */
const FARTHEST_TIME = 60 * DAY;

/** A planned call's stop_id, unless another feed's stop has taken that id. */
function stopIdAt(timetable: Timetable, trip: number, call: number): string {
  const { labelStop, tripLabels } = timetable.columns;
  const id = timetable.text(labelStop[tripLabels[trip]! + call]!);
  const station = stationAt(timetable, trip, call);
  return timetable.findStation(id) === station ? id : station.id;
}

/** A trip's calls, with the first departure at the instant `start`. */
export function copyCalls(
  timetable: Timetable,
  trip: number,
  start: number
): AddedCall[] {
  const { callFlags, labelSequence, times, tripLabels, tripTimes } =
    timetable.columns;
  return Array.from({ length: callCountOf(timetable, trip) }, (_, call) => ({
    stopId: stopIdAt(timetable, trip, call),
    sequence: labelSequence[tripLabels[trip]! + call]!,
    arr: start + times[tripTimes[trip]! + call * 2]!,
    dep: start + times[tripTimes[trip]! + call * 2 + 1]!,
    flags: callFlags[firstCallOf(timetable, trip) + call]!,
  }));
}

/** The calls of legs that follow each other, with one call where two meet. */
function planOf(
  timetable: Timetable,
  legs: readonly Run[]
): { plan: AddedCall[]; findCall: (stopId: string, from: number) => number } {
  const plan: AddedCall[] = [];
  const offsets = legs.map((leg) => {
    const [first, ...rest] = copyCalls(
      timetable,
      leg.trip,
      plannedAt(timetable, leg, 1)
    );
    const arrival = plan.pop();
    const offset = plan.length;
    plan.push(
      arrival ? { ...first!, arr: arrival.arr, flags: 0 } : first!,
      ...rest
    );
    return offset;
  });
  function findCall(stopId: string, from: number): number {
    for (const [leg, offset] of offsets.entries()) {
      const start = Math.max(0, from - offset);
      const call = matchCall(timetable, legs[leg]!.trip, { stopId }, start);
      if (call >= start) return offset + call;
    }
    return -1;
  }
  return { plan, findCall };
}

/** The time that an event's delay counts from. */
function plannedTime(
  event: StopEvent | undefined,
  inTimetable: number | undefined
): number | undefined {
  const implied = event?.time ? event.time - (event.delay ?? 0) : undefined;
  return event?.scheduledTime || (inTimetable ?? implied);
}

function flagsOf({ properties }: StopUpdate, planned: number): number {
  const set = (flags: number, bit: number, type: number | undefined): number =>
    type === undefined
      ? flags
      : type === NOT_AVAILABLE
        ? flags | bit
        : flags & ~bit;
  return set(
    set(planned, NO_PICKUP, properties?.pickupType),
    NO_DROP_OFF,
    properties?.dropOffType
  );
}

/**
 * A call for each listed stop that has a station and a time, and those stops
 * numbered as the calls are. Stops of the `replaced` legs keep their planned times.
 */
export function readCalls(
  timetable: Timetable,
  listed: readonly StopUpdate[],
  timestamp: number,
  replaced: readonly Run[] = []
): { calls: AddedCall[]; stops: StopUpdate[] } {
  const calls: { -readonly [Key in keyof AddedCall]: AddedCall[Key] }[] = [];
  const stops: StopUpdate[] = [];
  const { plan, findCall } = planOf(timetable, replaced);
  let from = 0;
  for (const stop of listed) {
    const stopId = stop.stopId?.trim() ?? '';
    const station = timetable.findStation(stopId);
    if (!station) continue;
    const call = findCall(stopId, from);
    const old = plan[call];
    if (old) from = call + 1;
    const dep = plannedTime(stop.departure, old?.dep);
    const arr = plannedTime(stop.arrival, old?.arr) ?? dep ?? NaN;
    const times = { arr, dep: dep ?? arr };
    if (
      !Object.values(times).every(
        (time) => Math.abs(time - timestamp) < FARTHEST_TIME
      )
    )
      continue;
    // What held at the plan's ends need not hold once the train runs beyond them.
    const isBetween = old && call > 0 && call < plan.length - 1;
    const sequence = calls.length;
    stops.push({ ...stop, sequence });
    calls.push({
      stopId:
        old && timetable.findStation(old.stopId) !== station
          ? old.stopId
          : stopId,
      sequence,
      ...times,
      flags: flagsOf(stop, isBetween ? old.flags : 0),
    });
  }
  // A late train's new stop can be expected after the next one was planned.
  let latest = Infinity;
  for (const call of [...calls].reverse()) {
    call.dep = Math.min(call.dep, latest);
    latest = call.arr = Math.min(call.arr, call.dep);
  }
  return { calls, stops };
}
