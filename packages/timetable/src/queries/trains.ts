import { DAY, MINUTE } from '../common/clock';
import { memoize } from '../common/memoize';
import {
  callCountOf,
  endOf,
  type Run,
  stationAt,
  type Train,
} from '../format/run';
import type { Timetable } from '../format/timetable';
import { categoryOf, displayNameOf } from '../profiles/categories';
import { type Snapshot, updateOf } from '../realtime/live-data';
import { isStationPart, splitTrainId } from '../schedule/train-id';
import { type Day, formatDay, parseDay } from '../time/days';

/** A run as links, follows and notifications name it. */
export interface RunName {
  readonly trainId: string;
  /** "2026-02-11". */
  readonly serviceDate: string;
}

function trainIdOf(timetable: Timetable, trip: number): string {
  const { trainId, tripTrain } = timetable.columns;
  return timetable.text(trainId[tripTrain[trip]!]!);
}

export function trainOf(timetable: Timetable, trip: number): Train {
  const { columns } = timetable;
  const number = timetable.text(columns.tripNumber[trip]!);
  const fullName = timetable.text(columns.tripFullName[trip]!);
  const routeName = timetable.text(columns.tripRouteName[trip]!);
  const name = { number, fullName, routeName };
  const { market } = timetable.report;
  const { category, kind, isMainLine } = categoryOf(name, market);
  return {
    id: trainIdOf(timetable, trip),
    number,
    fullName: displayNameOf(name, market),
    routeName,
    colour: timetable.text(columns.tripColour[trip]!),
    category,
    kind,
    isMainLine,
  };
}

/** `trainOf` for what asks again and again. */
export const trainReader = memoize((timetable: Timetable) => {
  const trains = new Map<number, Train>();
  return (trip: number): Train => {
    let train = trains.get(trip);
    if (!train) trains.set(trip, (train = trainOf(timetable, trip)));
    return train;
  };
});

export function nameOfRun(timetable: Timetable, { trip, day }: Run): RunName {
  return { trainId: trainIdOf(timetable, trip), serviceDate: formatDay(day) };
}

/** The runs of these trips on one service date, earliest first. */
export function runsOnDay(
  timetable: Timetable,
  trips: ArrayLike<number>,
  day: Day
): Run[] {
  const runs: Run[] = [];
  for (let i = 0; i < trips.length; i++) {
    if (timetable.runsOn(trips[i]!, day)) runs.push({ trip: trips[i]!, day });
  }
  return runs.sort(
    (a, b) => timetable.startOf(a.trip, day) - timetable.startOf(b.trip, day)
  );
}

/** A train that is known by its time alone may move this far and stay itself. */
const LARGEST_MOVE = 10 * MINUTE;

/** Lower is more alike; Infinity is another train. */
function mismatch(timetable: Timetable, trip: number, id: string): number {
  const { origin, destination, minute } = splitTrainId(id);
  const { tripDuration, tripStart } = timetable.columns;
  const stops = Array.from(
    { length: callCountOf(timetable, trip) },
    (_, call) => stationAt(timetable, trip, call).id
  );
  for (const part of [origin, destination]) {
    if (part && !stops.some((stop) => isStationPart(part, stop))) {
      return Infinity;
    }
  }
  if (minute === undefined) return -tripDuration[trip]!;
  const move = Math.abs(tripStart[trip]! - minute * MINUTE);
  return move <= LARGEST_MOVE ? move : Infinity;
}

/**
 * The named run. A feed update can add or drop a namesake, and so lengthen or
 * shorten the id; then it is the run of that number that fits the old id best.
 */
export function findRun(
  timetable: Timetable,
  { trainId, serviceDate }: RunName
): Run | undefined {
  const day = parseDay(serviceDate);
  if (day === null) return undefined;
  const exact = timetable.tripsOfTrain(trainId);
  if (exact.length > 0) return runsOnDay(timetable, exact, day)[0];

  const { name } = splitTrainId(trainId);
  let best: Run | undefined;
  let least = Infinity;
  for (const run of [
    ...runsOnDay(timetable, timetable.tripsOfTrain(name), day),
    ...runsOnDay(timetable, timetable.tripsOfLongerIds(name), day),
  ]) {
    const score = mismatch(timetable, run.trip, trainId);
    if (score < least) [best, least] = [run, score];
  }
  return best;
}

/**
 * Of these trips' runs, the one under way that left last, else the next to
 * leave, else the last that ran.
 */
export function currentOrNextRun(
  snapshot: Snapshot,
  trips: ArrayLike<number>,
  now: number
): Run | undefined {
  const { timetable } = snapshot;
  const [firstDay] = timetable.serviceDays(now - DAY, now);
  let current: Run | undefined;
  for (let day = firstDay; day <= timetable.lastDay; day++) {
    for (const run of runsOnDay(timetable, trips, day)) {
      const start = timetable.startOf(run.trip, day);
      if (start > now) return current ?? run;
      const update = updateOf(snapshot, run.trip, day);
      const end = update
        ? start + update.times[update.lastCall * 2]!
        : endOf(timetable, run);
      if (end > now) current = run;
    }
  }
  for (let day = timetable.lastDay; day >= timetable.firstDay; day--) {
    current ??= runsOnDay(timetable, trips, day).at(-1);
  }
  return current;
}
