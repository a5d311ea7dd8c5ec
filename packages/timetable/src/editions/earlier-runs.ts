/**
 * Publishers start a new edition's calendar on the day it appears, which leaves
 * out the trains that are under way then. These come from the older timetable.
 */
import { DAY, HOUR } from '../common/clock';
import { eachPaced, rangesPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import { linkedRuns } from '../format/linked-runs';
import { endOf, type Run } from '../format/run';
import type { Timetable } from '../format/timetable';
import type { ImportRequest } from '../gtfs/import-request';
import { MARKETS } from '../markets/markets';
import { writeQuickMirror } from '../mirror/write-mirror';
import { COMPLETE_SHARE } from '../queries/incomplete-days';
import { legsOf } from '../queries/legs';
import type { DraftTrip } from '../schedule/draft';
import type { Schedule } from '../schedule/schedule';
import { firstDayIn, hasDay } from '../time/day-sets';
import type { Day } from '../time/days';
import { dayStartIn } from '../time/zone-database';
import { appendRuns, emptied } from './append-runs';
import { findTwins } from './match-editions';

/** A run that was due this long before the new calendar may still be running. */
const LONGEST_DELAY = 3 * HOUR;

/** A followed train stays on Home this long after it has arrived. */
const KEPT_AFTER_ARRIVAL = DAY;

/** By a train's full name, the first day of the feed that lists it. */
type FeedStarts = ReadonlyMap<string, Day>;

/** What tells which runs a schedule, or a packed timetable, leaves out. */
interface NewEdition extends Pick<Schedule, 'firstDay' | 'report'> {
  readonly zone: string;
  readonly tripCount: number;
  /** `day` counts from `firstDay`. */
  readonly runsOn: (trip: number, day: number) => boolean;
  readonly numberOf: (trip: number) => string;
}

/** Empty for a single feed, whose first day is the schedule's. */
export async function feedStartsOf(
  byFeed: readonly (readonly DraftTrip[])[],
  calendarStart: Day,
  pacer: Pacer
): Promise<FeedStarts> {
  const starts = new Map<string, Day>();
  for (const trips of byFeed.length > 1 ? byFeed : []) {
    let first = Infinity;
    await eachPaced(trips, pacer, ({ days }) => {
      first = Math.min(first, calendarStart + firstDayIn(days));
    });
    await eachPaced(trips, pacer, ({ source: { name } }) => {
      const known = starts.get(name.fullName) ?? Infinity;
      starts.set(name.fullName, Math.min(known, first));
    });
  }
  return starts;
}

/**
 * The numbers of the first day's trains, if it has far fewer than a week later.
 * A publisher may start some services a day after the others.
 */
async function trainsOfIncompleteFirstDay(
  { tripCount, runsOn, numberOf }: NewEdition,
  pacer: Pacer
): Promise<Set<string> | null> {
  const first: number[] = [];
  let weekLater = 0;
  await rangesPaced(tripCount, pacer, (from, end) => {
    for (let trip = from; trip < end; trip++) {
      if (runsOn(trip, 0)) first.push(trip);
      if (runsOn(trip, 7)) weekLater++;
    }
  });
  return first.length < weekLater * COMPLETE_SHARE
    ? new Set(first.map(numberOf))
    : null;
}

/** The older runs that reach into the edition, of days that their new feed lacks. */
async function runsLeftOut(
  edition: NewEdition,
  feedStarts: FeedStarts,
  { replaces, pacer }: ImportRequest
): Promise<{ readonly older: Timetable; readonly runs: Run[] } | null> {
  const { firstDay, report, zone } = edition;
  if (!replaces || report.isSample) return null;
  const { now } = replaces;
  const startsAt = dayStartIn(zone, firstDay + (report.earlierDays ?? 0));
  const older = replaces.timetableAt(Math.max(now, startsAt - LONGEST_DELAY));
  if (!older || older.report.isSample) return null;

  const since = Math.max(startsAt - LONGEST_DELAY, now - KEPT_AFTER_ARRIVAL);
  const listed = await trainsOfIncompleteFirstDay(edition, pacer);
  const runs: Run[] = [];
  const [first] = older.serviceDays(since - DAY, since);
  await eachPaced(older.columns.tripFullName, pacer, (name, trip) => {
    const number = older.text(older.columns.tripNumber[trip]!);
    const isLacking = listed && number && !listed.has(number);
    const start =
      feedStarts.get(older.text(name)) ?? (isLacking ? firstDay + 1 : firstDay);
    for (let day = first; day < start && day <= older.lastDay; day++) {
      if (!older.runsOn(trip, day)) continue;
      const run = { trip, day };
      if (endOf(older, legsOf(older, run).at(-1)!) >= since) runs.push(run);
    }
  });
  return runs.length > 0 ? { older, runs } : null;
}

/** Whether `keepEarlierRuns` might add to this timetable of a single feed. */
export async function lacksEarlierRuns(
  timetable: Timetable,
  request: ImportRequest
): Promise<boolean> {
  const { firstDay, report, columns } = timetable;
  const edition: NewEdition = {
    firstDay,
    report,
    zone: timetable.text(columns.zoneName[columns.tripZone[0]!]!),
    tripCount: timetable.tripCount,
    runsOn: (trip, day) => timetable.runsOn(trip, firstDay + day),
    numberOf: (trip) => timetable.text(columns.tripNumber[trip]!),
  };
  return (await runsLeftOut(edition, new Map(), request)) !== null;
}

/** The schedule, with the older timetable's runs that reach into it. */
export async function keepEarlierRuns(
  schedule: Schedule,
  feedStarts: FeedStarts,
  request: ImportRequest
): Promise<Schedule> {
  const { replaces, market, pacer } = request;
  const { firstDay, report, trips } = schedule;
  const edition: NewEdition = {
    firstDay,
    report,
    zone: trips[0]!.zone,
    tripCount: trips.length,
    runsOn: (trip, day) => hasDay(trips[trip]!.days, day),
    numberOf: (trip) => trips[trip]!.number,
  };
  const found = await runsLeftOut(edition, feedStarts, request);
  if (!found) return schedule;
  const { older, runs: leftOut } = found;
  const onward = leftOut.flatMap((run) => linkedRuns(older, run, 'onward'));
  const twinOf = await findTwins(
    schedule,
    older,
    leftOut.concat(onward),
    pacer
  );
  const runs = leftOut.filter((run) => !twinOf(run));
  if (runs.length === 0) return schedule;

  if (replaces?.onKept && market) {
    const alone = await appendRuns(emptied(schedule), { older, runs }, pacer);
    replaces.onKept(writeQuickMirror(alone, MARKETS[market]));
  }
  return appendRuns(schedule, { older, runs, twinOf }, pacer);
}
