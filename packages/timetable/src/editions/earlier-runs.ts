/**
 * Publishers start a new edition's calendar on the day it appears, which leaves
 * out the trains that are under way then. These come from the older timetable.
 */
import { DAY, HOUR } from '../common/clock';
import { eachPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import { endOf, type Run } from '../format/run';
import type { Timetable } from '../format/timetable';
import type { ImportRequest } from '../gtfs/import-request';
import { MARKETS } from '../markets/markets';
import { writeQuickMirror } from '../mirror/write-mirror';
import { COMPLETE_SHARE } from '../queries/incomplete-days';
import { legsOf, linkedRuns } from '../queries/links';
import type { DraftTrip } from '../schedule/draft';
import type { Schedule, ScheduleTrip } from '../schedule/schedule';
import { firstDayIn, hasDay } from '../time/day-sets';
import type { Day } from '../time/days';
import { appendRuns, emptied } from './append-runs';
import { dayStartIn, findTwins } from './match-editions';

/** A run that was due this long before the new calendar may still be running. */
const LONGEST_DELAY = 3 * HOUR;

/** A followed train stays on Home this long after it has arrived. */
const KEPT_AFTER_ARRIVAL = DAY;

/** By a train's full name, the first day of the feed that lists it. */
type FeedStarts = ReadonlyMap<string, Day>;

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
function trainsOfIncompleteFirstDay({ trips }: Schedule): Set<string> | null {
  const on = (day: number): ScheduleTrip[] =>
    trips.filter(({ days }) => hasDay(days, day));
  const first = on(0);
  return first.length < on(7).length * COMPLETE_SHARE
    ? new Set(first.map(({ number }) => number))
    : null;
}

/** The runs that last until `since`, of days that their new feed lacks. */
async function runsLeftOut(
  older: Timetable,
  since: number,
  schedule: Schedule,
  feedStarts: FeedStarts,
  pacer: Pacer
): Promise<Run[]> {
  const { firstDay } = schedule;
  const listed = trainsOfIncompleteFirstDay(schedule);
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
  return runs;
}

/** The schedule, with the older timetable's runs that reach into it. */
export async function keepEarlierRuns(
  schedule: Schedule,
  feedStarts: FeedStarts,
  { replaces, market, pacer }: ImportRequest
): Promise<Schedule> {
  if (!replaces || schedule.report.isSample) return schedule;
  const { firstDay, trips, report } = schedule;
  const { now } = replaces;
  const firstFullDay = firstDay + (report.earlierDays ?? 0);
  const startsAt = dayStartIn(trips[0]!.zone, firstFullDay);
  const older = replaces.timetableAt(Math.max(now, startsAt - LONGEST_DELAY));
  if (!older || older.report.isSample) return schedule;

  const since = Math.max(startsAt - LONGEST_DELAY, now - KEPT_AFTER_ARRIVAL);
  const leftOut = await runsLeftOut(older, since, schedule, feedStarts, pacer);
  if (leftOut.length === 0) return schedule;
  const onward = leftOut.flatMap((run) => linkedRuns(older, run, 'onward'));
  const twinOf = await findTwins(
    schedule,
    older,
    leftOut.concat(onward),
    pacer
  );
  const runs = leftOut.filter((run) => !twinOf(run));
  if (runs.length === 0) return schedule;

  if (replaces.onKept && market) {
    const alone = await appendRuns(emptied(schedule), { older, runs }, pacer);
    replaces.onKept(writeQuickMirror(alone, MARKETS[market]));
  }
  return appendRuns(schedule, { older, runs, twinOf }, pacer);
}
