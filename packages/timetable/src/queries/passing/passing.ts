import type { Run } from '../../format/run';
import { delayAt, type Snapshot, updateOf } from '../../realtime/live-data';
import { isPassingPoint } from '../../schedule/schedule';
import { compareNumbers, type RunCall } from '../coupling';
import { adjoiningLeg } from '../legs';
import type { Passage, Spot } from './spot';

/** One run coming past a spot. `call` is its call there, or the one before. */
export interface Passing extends RunCall, Omit<Passage, 'at'> {
  /**
   * When the position formula puts it there, with any delay. At a call, its
   * departure; or its arrival if it `ends`.
   */
  readonly time: number;
  /** How much of `time` is delay; null unless realtime says. */
  readonly delaySec: number | null;
  readonly stops: boolean;
  readonly ends: boolean;
}

const timeAt = (
  times: ArrayLike<number>,
  slot: number,
  share: number
): number =>
  share === 0
    ? times[slot]!
    : Math.round(times[slot]! + share * (times[slot + 1]! - times[slot]!));

/** Whether the train leaves the end of this leg as its next one. */
function goesOn(snapshot: Snapshot, run: Run): boolean {
  const next = adjoiningLeg(snapshot.timetable, run, 'onward');
  if (!next) return false;
  const update = updateOf(snapshot, next.trip, next.day);
  return !update || (!update.cancelled && update.firstCall === 0);
}

/** Null if the run does not get there today, or leaves it to its next leg. */
function passingOf(
  snapshot: Snapshot,
  run: Run,
  { at, share, heading }: Passage
): Passing | null {
  const { timetable } = snapshot;
  const { callFlags, callPattern, patternCalls, times, tripTimes } =
    timetable.columns;
  const first = patternCalls[callPattern[at]!]!;
  const last = patternCalls[callPattern[at]! + 1]! - first - 1;
  const call = at - first;
  const update = updateOf(snapshot, run.trip, run.day);
  const lastMade = update ? update.lastCall : last;
  if (update && (update.cancelled || call < update.firstCall)) return null;
  if (call + share > lastMade) return null;
  if (call === last && goesOn(snapshot, run)) return null;
  const ends = call === lastMade;
  const slot = call * 2 + (ends ? 0 : 1);
  const planned = timeAt(times, tripTimes[run.trip]! + slot, share);
  const expected = update ? timeAt(update.times, slot, share) : planned;
  const isLive =
    update && (expected !== planned || delayAt(update, slot) !== null);
  return {
    run,
    call,
    time: timetable.startOf(run.trip, run.day) + expected,
    delaySec: isLive ? expected - planned : null,
    heading,
    share,
    stops:
      share === 0 && !isPassingPoint(callFlags[at]!) && !update?.skipped[call],
    ends,
  };
}

/** The runs expected past a spot in [from, until), by time, then number. */
export function passingAt(
  snapshot: Snapshot,
  { passages }: Pick<Spot, 'passages'>,
  from: number,
  until: number
): Passing[] {
  const { timetable, live } = snapshot;
  const { columns } = timetable;
  const { callPattern, dayBits, patternTrips, tripDays } = columns;
  const { tripDuration, tripStart, tripZone, zoneName } = columns;
  const earliest = from - (live?.mostDelay ?? 0);
  const latest = until - (live?.leastDelay ?? 0);
  const [firstDay, lastDay] = timetable.serviceDays(earliest, latest);
  const found: Passing[] = [];
  for (let day = firstDay; day <= lastDay; day++) {
    const dayStarts = Array.from(zoneName, (_, zone) =>
      timetable.dayStart(zone, day)
    );
    // `runsOn`, without a call for each of a main line's thousands of trips.
    const byte = (day - timetable.firstDay) >> 3;
    const bit = 1 << ((day - timetable.firstDay) & 7);
    for (let i = 0; i < passages.length; i++) {
      const pattern = callPattern[passages[i]!.at]!;
      const end = patternTrips[pattern + 1]!;
      for (let trip = patternTrips[pattern]!; trip < end; trip++) {
        if (!(dayBits[tripDays[trip]! + byte]! & bit)) continue;
        const start = dayStarts[tripZone[trip]!]! + tripStart[trip]!;
        if (start >= latest || start + tripDuration[trip]! < earliest) continue;
        const passing = passingOf(snapshot, { trip, day }, passages[i]!);
        if (passing && passing.time >= from && passing.time < until) {
          found.push(passing);
        }
      }
    }
  }
  return found.sort(
    (a, b) => a.time - b.time || compareNumbers(timetable, a.run, b.run)
  );
}
