import { MINUTE } from '../common/clock';
import { callCountOf, firstCallOf, plannedAt, type Run } from '../format/run';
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
  const { callStation, labelPlatform, tripLabels } = timetable.columns;
  const describe = ({ run, call }: RunCall): number[] | null => {
    const hop = call + offset;
    if (hop < 0 || hop + 1 >= callCountOf(timetable, run.trip)) return null;
    const first = firstCallOf(timetable, run.trip);
    return [
      labelPlatform[tripLabels[run.trip]! + hop]!,
      callStation[first + hop]!,
      callStation[first + hop + 1]!,
      plannedAt(timetable, run, hop * 2 + 1),
      plannedAt(timetable, run, hop * 2 + 2),
    ];
  };
  const [mine, theirs] = [describe(a), describe(b)];
  if (!mine || !theirs) return false;
  // An unknown platform is no sign against; two different ones are.
  return mine.every(
    (value, i) => value === theirs[i] || (i === 0 && !(value && theirs[0]))
  );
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
  const groups: T[][] = [];
  const byKey = new Map<number, T[][]>();
  for (const item of items) {
    const key = keyOf(item);
    const candidates = byKey.get(key);
    const match = candidates?.find((group) =>
      group.some((member) => belongTogether(member, item))
    );
    if (match) {
      match.push(item);
      continue;
    }
    const group = [item];
    groups.push(group);
    if (candidates) candidates.push(group);
    else byKey.set(key, [group]);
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
