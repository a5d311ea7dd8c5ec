import { type Run, stationAt } from '../format/run';
import type { Timetable } from '../format/timetable';
import { type Day, parseDay, weekdayOf } from '../time/days';
import { localDay } from '../time/zone';
import { type RunName, runsOnDay, trainOf } from './trains';

/** How many service dates the running days are read from. */
const SAMPLE_DAYS = 28;

const tripsLike = (timetable: Timetable, { trip }: Run): Uint32Array =>
  timetable.tripsOfTrain(trainOf(timetable, trip).id);

/** The date on which the run leaves, on its first station's clock. */
export function leavingDay(timetable: Timetable, { trip, day }: Run): Day {
  return localDay(stationAt(timetable, trip, 0), timetable.startOf(trip, day));
}

function firstRun(
  timetable: Timetable,
  trips: Uint32Array,
  from: Day,
  step: 1 | -1
): Run | undefined {
  const { firstDay, lastDay } = timetable;
  let day = step > 0 ? Math.max(from, firstDay) : Math.min(from, lastDay);
  for (; day >= firstDay && day <= lastDay; day += step) {
    const [run] = runsOnDay(timetable, trips, day);
    if (run) return run;
  }
  return undefined;
}

/** The same train's run after this one, or before it. */
export function adjacentRun(
  timetable: Timetable,
  run: Run,
  step: 1 | -1
): Run | undefined {
  return firstRun(timetable, tripsLike(timetable, run), run.day + step, step);
}

/** For a name that finds no run: its train's next run, or else its last. */
export function substituteRun(
  timetable: Timetable,
  { trainId, serviceDate }: RunName,
  now: number
): Run | undefined {
  const trips = timetable.tripsOfTrain(trainId);
  if (trips.length === 0) return undefined;
  const from = Math.max(
    parseDay(serviceDate) ?? 0,
    localDay(stationAt(timetable, trips[0]!, 0), now)
  );
  return (
    firstRun(timetable, trips, from, 1) ?? firstRun(timetable, trips, from, -1)
  );
}

interface RunningDays {
  /** Those of most weeks, counted from Monday. */
  readonly usual: readonly number[];
  /** No week differs. */
  readonly isExact: boolean;
}

/**
 * The weekdays on which the train leaves, over the four weeks from this run.
 * Null if the timetable is too short to tell.
 */
export function runningDays(
  timetable: Timetable,
  run: Run
): RunningDays | null {
  const last = Math.min(run.day + SAMPLE_DAYS - 1, timetable.lastDay);
  const first = Math.max(last - SAMPLE_DAYS + 1, timetable.firstFullDay);
  const weeks = Math.floor((last - first + 1) / 7);
  if (weeks === 0) return null;

  const trips = tripsLike(timetable, run);
  const counts = [0, 0, 0, 0, 0, 0, 0];
  for (let day = first; day < first + weeks * 7; day++) {
    const [other] = runsOnDay(timetable, trips, day);
    if (other) counts[weekdayOf(leavingDay(timetable, other))]!++;
  }
  const usual = counts.flatMap((count, day) => (count * 2 > weeks ? day : []));
  const isExact = counts.every((count) => count === 0 || count === weeks);
  return { usual, isExact };
}
