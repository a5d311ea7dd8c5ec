import { MINUTE } from '../common/clock';
import { callCountOf, plannedAt, type Run } from '../format/run';
import type { Timetable } from '../format/timetable';

/**
 * Unrelated trains share a hop by chance, and several where they cross a city
 * side by side. Sections share at least this much, in one stretch.
 */
const SHARED_HOPS = 2;
const SHARED_TIME = 15 * MINUTE;

/** A run, and one of its calls. */
export interface RunCall {
  readonly run: Run;
  readonly call: number;
}

function sharesHop(
  timetable: Timetable,
  a: RunCall,
  b: RunCall,
  offset: number
): boolean {
  const { columns } = timetable;
  const hopA = a.call + offset;
  const hopB = b.call + offset;
  if (hopA < 0 || hopB < 0) return false;
  const { callStation, labelPlatform, patternCalls, tripLabels, tripPattern } =
    columns;
  const atA = patternCalls[tripPattern[a.run.trip]!]! + hopA;
  const atB = patternCalls[tripPattern[b.run.trip]!]! + hopB;
  if (
    callStation[atA + 1] !== callStation[atB + 1] ||
    callStation[atA] !== callStation[atB] ||
    plannedAt(timetable, a.run, hopA * 2 + 1) !==
      plannedAt(timetable, b.run, hopB * 2 + 1) ||
    plannedAt(timetable, a.run, hopA * 2 + 2) !==
      plannedAt(timetable, b.run, hopB * 2 + 2) ||
    hopA + 1 >= callCountOf(timetable, a.run.trip) ||
    hopB + 1 >= callCountOf(timetable, b.run.trip)
  ) {
    return false;
  }
  const platformA = labelPlatform[tripLabels[a.run.trip]! + hopA];
  const platformB = labelPlatform[tripLabels[b.run.trip]! + hopB];
  // An unknown platform is no sign against; two different ones are.
  return platformA === platformB || !platformA || !platformB;
}

/**
 * Whether two runs are sections of one train on a hop: the one that leaves the
 * given calls (offset 0), or the one that arrives there (offset -1).
 */
export function areCoupled(
  timetable: Timetable,
  a: RunCall,
  b: RunCall,
  offset: 0 | -1
): boolean {
  if (!sharesHop(timetable, a, b, offset)) return false;
  // Some feeds list one train twice, whole and in part.
  const { tripNumber } = timetable.columns;
  const number = tripNumber[a.run.trip];
  if (number && number === tripNumber[b.run.trip]) return true;
  let [first, last]: [number, number] = [offset, offset];
  const isEnough = (): boolean =>
    last - first + 1 >= SHARED_HOPS &&
    plannedAt(timetable, a.run, (a.call + last) * 2 + 2) -
      plannedAt(timetable, a.run, (a.call + first) * 2 + 1) >=
      SHARED_TIME;
  while (!isEnough() && sharesHop(timetable, a, b, first - 1)) first--;
  while (!isEnough() && sharesHop(timetable, a, b, last + 1)) last++;
  return isEnough();
}

/**
 * Gathers items into groups, keeping their order. Only items with the same key
 * are compared.
 */
export function gather<T>(
  items: readonly T[],
  keyOf: (item: T) => number,
  belongTogether: (a: T, b: T) => boolean
): T[][] {
  function joins(group: readonly T[], item: T): boolean {
    for (let i = 0; i < group.length; i++) {
      if (belongTogether(group[i]!, item)) return true;
    }
    return false;
  }

  const groups: T[][] = [];
  const firstWith = new Map<number, number>();
  /** Per group: the next one with its key, or -1. */
  const next: number[] = [];
  for (let i = 0; i < items.length; i++) {
    const item = items[i]!;
    const key = keyOf(item);
    let last = -1;
    let at = firstWith.get(key) ?? -1;
    while (at >= 0 && !joins(groups[at]!, item)) at = next[(last = at)]!;
    if (at >= 0) {
      groups[at]!.push(item);
      continue;
    }
    if (last < 0) firstWith.set(key, groups.length);
    else next[last] = groups.length;
    next.push(-1);
    groups.push([item]);
  }
  return groups;
}

/** Train numbers in counting order: 7, 27, 421. */
export function compareNumbers(timetable: Timetable, a: Run, b: Run): number {
  const { tripNumber } = timetable.columns;
  const first = timetable.text(tripNumber[a.trip]!);
  const second = timetable.text(tripNumber[b.trip]!);
  if (first === second) return a.day - b.day || a.trip - b.trip;
  return first.length - second.length || (first < second ? -1 : 1);
}
