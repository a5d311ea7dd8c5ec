import {
  DAY,
  type Day,
  localDay,
  parseDay,
  type Run,
  type RunName,
  runsOnDay,
  stationAt,
  type Timetable,
  tripsOfTrains,
  weekdayOf,
} from '@train-timetable-map/timetable';

import type { Locale } from '@/core/i18n/locale';

/** How many service dates the running days are read from. */
const SAMPLE_DAYS = 28;

const tripsLike = (timetable: Timetable, { trip }: Run): Uint32Array =>
  tripsOfTrains(timetable, timetable.columns.tripTrain[trip]!);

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
  const train = timetable.lookUp(timetable.columns.trainId, trainId);
  if (train < 0) return undefined;
  const trips = tripsOfTrains(timetable, train);
  const from = Math.max(
    parseDay(serviceDate) ?? 0,
    localDay(stationAt(timetable, trips[0]!, 0), now)
  );
  return (
    firstRun(timetable, trips, from, 1) ?? firstRun(timetable, trips, from, -1)
  );
}

/** "Mon–Fri", or "Wed, Fri and Sun". Weekdays count from Monday. */
function wordWeekdays({ t, format }: Locale, days: readonly number[]): string {
  const firstMonday = 4;
  const names = days.map((day) =>
    format.weekdayShort((firstMonday + day) * DAY)
  );
  const isRange = days.length > 2 && days.at(-1)! - days[0]! < days.length;
  return isRange
    ? t('train.days.range', { first: names[0]!, last: names.at(-1)! })
    : format.list(names);
}

/**
 * The weekdays on which the train leaves, over the four weeks from this run.
 * Null if the timetable is too short to tell.
 */
export function formatRunningDays(
  locale: Locale,
  timetable: Timetable,
  run: Run
): string | null {
  const { t } = locale;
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
  if (usual.length === 0) return t('train.days.irregular');
  if (usual.length === 7) {
    return t(isExact ? 'train.days.daily' : 'train.days.mostDays');
  }
  return t(isExact ? 'train.days.weekly' : 'train.days.mostWeeks', {
    days: wordWeekdays(locale, usual),
  });
}
