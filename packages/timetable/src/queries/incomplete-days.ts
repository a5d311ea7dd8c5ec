import type { Timetable } from '../format/timetable';

const WEEK = 7;
const WEEKEND = 2;
/** A day is incomplete with less than this share of its weekday's usual runs. */
export const COMPLETE_SHARE = 0.75;
/** In a small timetable, a few runs more or less mean nothing. */
const LEAST_MISSING = 10;

/** Goes through each distinct calendar once, eight days at a time. */
function runsPerDay({ columns, firstDay, lastDay }: Timetable): number[] {
  const { dayBits, tripDays } = columns;
  const tripCounts = new Uint32Array(dayBits.length);
  const calendars: number[] = [];
  for (let trip = 0; trip < tripDays.length; trip++) {
    if (tripCounts[tripDays[trip]!]!++ === 0) calendars.push(tripDays[trip]!);
  }
  const runs = new Uint32Array(lastDay - firstDay + 1);
  const tripsByBits = new Uint32Array(256);
  for (let byte = 0; byte * 8 < runs.length; byte++) {
    tripsByBits.fill(0);
    for (let i = 0; i < calendars.length; i++) {
      const calendar = calendars[i]!;
      tripsByBits[dayBits[calendar + byte]!]! += tripCounts[calendar]!;
    }
    for (let bits = 1; bits < 256; bits++) {
      const trips = tripsByBits[bits]!;
      for (let bit = 0; trips > 0 && bit < 8; bit++) {
        if (bits & (1 << bit)) runs[byte * 8 + bit]! += trips;
      }
    }
  }
  return Array.from(runs);
}

const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

/** The median weighted by runs, which a long incomplete end hardly lowers. */
function usualRuns(runs: number[]): number {
  let rest = sum(runs) / 2;
  return runs.sort((a, b) => a - b).find((count) => (rest -= count) <= 0) ?? 0;
}

interface DayCount {
  readonly runs: number;
  readonly usual: number;
}

const isIncomplete = ({ runs, usual }: DayCount): boolean =>
  runs < usual * COMPLETE_SHARE;

/** The incomplete days at the start, unless holidays explain them. */
function leadingIncompleteDays(
  days: readonly DayCount[],
  quietest: number
): number {
  let length = 0;
  // Where only the weekday trains are missing, weekends look as usual.
  for (let i = 0; i < days.length && i - length <= WEEKEND; i++) {
    if (isIncomplete(days[i]!)) length = i + 1;
  }
  const incomplete = days.slice(0, length).filter(isIncomplete);
  const missing = sum(incomplete.map(({ runs, usual }) => usual - runs));
  const mayBeHolidays =
    incomplete.length < WEEK && days[0]!.runs >= quietest * COMPLETE_SHARE;
  const isWhole = missing < LEAST_MISSING || mayBeHolidays;
  return isWhole || length === days.length ? 0 : length;
}

/**
 * How many days at the calendar's start, and at its end, have far fewer runs
 * than usual: there, only some of the publisher's services are valid.
 */
export function countIncompleteDays(
  timetable: Timetable
): readonly [number, number] {
  const { firstDay, firstFullDay } = timetable;
  const counts = runsPerDay(timetable).slice(firstFullDay - firstDay);
  const usual = Array.from({ length: WEEK }, (_, weekday) =>
    usualRuns(counts.filter((_, day) => day % WEEK === weekday))
  );
  const quietest = Math.min(...usual.filter((runs) => runs > 0));
  const days = counts.map((runs, day) => ({ runs, usual: usual[day % WEEK]! }));
  const first = leadingIncompleteDays(days, quietest);
  return [first, leadingIncompleteDays(days.slice(first).reverse(), quietest)];
}
