import { type Run, stationAt } from '../format/run';
import type { Timetable } from '../format/timetable';
import { type Day, parseDay, weekdayOf } from '../time/days';
import { localDay } from '../time/zone';
import { type RunName, runsOnDay, trainOf } from './trains';

/** How many service dates the running days are read from. */
const SAMPLE_DAYS = 42;
const WEEK = 7;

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

/** The calendar's days, less each break of a week or more in the service. */
function daysInService(timetable: Timetable, trips: Uint32Array): Day[] {
  const days: Day[] = [];
  let idle = 0;
  for (let day = timetable.firstFullDay; day <= timetable.lastDay; day++) {
    idle = trips.some((trip) => timetable.runsOn(trip, day)) ? 0 : idle + 1;
    if (idle < WEEK) days.push(day);
    else if (idle === WEEK) days.length -= WEEK - 1;
  }
  return days;
}

/**
 * The weekdays on which the train leaves, over its next six weeks of service
 * from this run, or its last six. Null if the timetable is too short to tell.
 */
export function runningDays(
  timetable: Timetable,
  run: Run
): RunningDays | null {
  if (timetable.lastDay - timetable.firstFullDay + 1 < WEEK) return null;
  const trips = tripsLike(timetable, run);
  const days = daysInService(timetable, trips);
  if (days.length < WEEK) return { usual: [], isExact: false };
  const past = days.filter((day) => day < run.day).length;
  const sample = days.slice(0, past + SAMPLE_DAYS).slice(-SAMPLE_DAYS);

  const shift = leavingDay(timetable, run) - run.day;
  const leaving = new Set(
    sample
      .flatMap((day) => runsOnDay(timetable, trips, day))
      .map((other) => leavingDay(timetable, other))
  );
  const weekdays = Array.from({ length: WEEK }, () => ({ runs: 0, idle: 0 }));
  for (const day of sample) {
    weekdays[weekdayOf(day + shift)]![
      leaving.has(day + shift) ? 'runs' : 'idle'
    ]++;
  }
  // Holidays explain a tie: they stop a weekday train, and add to a Sunday one.
  const winsTies = weekdays.filter(({ runs, idle }) => runs > idle).length > 2;
  const usual = weekdays.flatMap(({ runs, idle }, weekday) =>
    runs > idle || (winsTies && runs > 0 && runs === idle) ? weekday : []
  );
  const isUnbroken = sample.at(-1)! - sample[0]! < sample.length;
  return {
    usual,
    isExact: isUnbroken && weekdays.every(({ runs, idle }) => !runs || !idle),
  };
}
