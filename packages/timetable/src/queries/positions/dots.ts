import { MINUTE } from '../../common/clock';
import type { Bounds } from '../../common/geo';
import { isSameRun, plannedAt, type Run, stationAt } from '../../format/run';
import type { Timetable } from '../../format/timetable';
import { type Snapshot, updateOf } from '../../realtime/live-data';
import { wallClock } from '../../time/zone';
import { areCoupled, compareNumbers, gather } from '../coupling';
import { legsOf } from '../legs';
import { type Position, positionsAt } from './positions';

/** One train as it is seen: a run, or several sections coupled together. */
export type Dot = readonly Position[];

/** Gathers the positions into dots: coupled sections share one. */
export function gatherDots(
  snapshot: Snapshot,
  positions: readonly Position[]
): Position[][] {
  const { timetable } = snapshot;
  const delayOf = ({ run, call }: Position): number =>
    updateOf(snapshot, run.trip, run.day)?.delays[call * 2 + 1] || 0;
  return gather(
    positions,
    (position) => position.couplingKey,
    (a, b) =>
      (areCoupled(timetable, a, b, 0) ||
        (a.isStanding && areCoupled(timetable, a, b, -1))) &&
      Math.abs(delayOf(a) - delayOf(b)) <= MINUTE
  );
}

/** All dots by train number; or in no order, those in and around `bounds`. */
export function dotsAt(
  snapshot: Snapshot,
  now: number,
  bounds?: Bounds
): Dot[] {
  const positions = positionsAt(snapshot, now, { betweenLegs: true, bounds });
  const dots = gatherDots(snapshot, positions);
  const byNumber = (a: Position, b: Position): number =>
    compareNumbers(snapshot.timetable, a.run, b.run);
  for (const dot of dots) if (dot.length > 1) dot.sort(byNumber);
  return dots;
}

/** The wall clock at which a train leaves its first station. */
export function firstDepartureClock(timetable: Timetable, run: Run): number {
  const first = legsOf(timetable, run)[0]!;
  const origin = stationAt(timetable, first.trip, 0);
  return wallClock(origin, plannedAt(timetable, first, 1));
}

/** The dots that share a number with a run of another service date. */
export function dotsSharingNumber(
  timetable: Timetable,
  dots: readonly Dot[]
): Set<Dot> {
  const { tripNumber } = timetable.columns;
  const namesakes = new Set<Dot>();
  // Two of one number differ in their day, so one of them is not of the last.
  let lastDay = -Infinity;
  for (const dot of dots) {
    if (dot[0]!.run.day > lastDay) lastDay = dot[0]!.run.day;
  }
  const suspects = new Set<number>();
  for (const dot of dots) {
    for (let section = 0; section < dot.length; section++) {
      const { trip, day } = dot[section]!.run;
      if (day !== lastDay) suspects.add(tripNumber[trip]!);
    }
  }
  if (suspects.size === 0) return namesakes;
  const firstWith = new Map<number, Dot>();
  const dayWith = new Map<number, number>();
  for (let i = 0; i < dots.length; i++) {
    const dot = dots[i]!;
    for (let section = 0; section < dot.length; section++) {
      const { trip, day } = dot[section]!.run;
      const number = tripNumber[trip]!;
      if (!suspects.has(number)) continue;
      const known = dayWith.get(number);
      if (known === undefined) {
        dayWith.set(number, day);
        firstWith.set(number, dot);
      } else if (known !== day && timetable.text(number) !== '') {
        namesakes.add(dot).add(firstWith.get(number)!);
      }
    }
  }
  return namesakes;
}

export const dotWith = (dots: readonly Dot[], run: Run): Dot | undefined =>
  dots.find((dot) => dot.some((section) => isSameRun(section.run, run)));

/** The same for a dot at every tick, and without `withDay` on every day. */
export function dotKey(dot: Dot, withDay: boolean): number | string {
  const { run } = dot[0]!;
  let key: number | string = run.trip;
  for (let i = 1; i < dot.length; i++) key = `${key},${dot[i]!.run.trip}`;
  return withDay ? `${key}@${run.day}` : key;
}
