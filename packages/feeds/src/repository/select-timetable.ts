import { coverageAt, type Timetable } from '@train-timetable-map/timetable';

// A market's timetables are listed in the order of their download.

interface Dated {
  readonly timetable: Timetable;
}

/** The newest that covers `now`; else the next to start; else the newest. */
export function selectTimetable<T extends Dated>(
  all: readonly T[],
  now: number
): T | undefined {
  const covering = all.filter(
    ({ timetable }) => coverageAt(timetable, now) === 'current'
  );
  const coming = all.find(({ timetable }) => now < timetable.startsAt);
  return covering.at(-1) ?? coming ?? all.at(-1);
}

/** Drops those that will never be in force again; the newest always stays. */
export function stillNeeded<T extends Dated>(
  all: readonly T[],
  now: number
): T[] {
  const real = all.filter(({ timetable }) => !timetable.report.isSample);
  const rivals = real.length > 0 ? real : all.slice(-1);
  const shown = selectTimetable(rivals, now);
  return rivals.filter(({ timetable }, i) => {
    const newer = rivals.slice(i + 1);
    if (newer.length === 0) return true;
    return now < timetable.startsAt
      ? newer.every((other) => other.timetable.startsAt > timetable.startsAt)
      : rivals[i] === shown;
  });
}
