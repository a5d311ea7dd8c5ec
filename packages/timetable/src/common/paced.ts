import type { Pacer } from './pacer';

const ITEMS_PER_STEP = 32;
const NUMBERS_PER_STEP = 4096;
/** Few, since some orders take Hermes' own sort far longer than others. */
const SORTED_AT_ONCE = 128;

export async function eachPaced<T>(
  items: Iterable<T>,
  pacer: Pacer,
  visit: (item: T, index: number) => void
): Promise<void> {
  let count = 0;
  for (const item of items) {
    visit(item, count);
    if (++count % ITEMS_PER_STEP === 0 && pacer.isDue()) await pacer.rest();
  }
}

export async function mapPaced<T, U>(
  items: Iterable<T>,
  pacer: Pacer,
  convert: (item: T, index: number) => U
): Promise<U[]> {
  const converted: U[] = [];
  await eachPaced(items, pacer, (item, i) => converted.push(convert(item, i)));
  return converted;
}

/** For loops too tight for a call per item: `visit` gets each stretch's ends. */
export async function rangesPaced(
  count: number,
  pacer: Pacer,
  visit: (first: number, end: number) => void
): Promise<void> {
  for (let first = 0; first < count; first += NUMBERS_PER_STEP) {
    if (pacer.isDue()) await pacer.rest();
    visit(first, Math.min(count, first + NUMBERS_PER_STEP));
  }
}

/** By code unit, which unlike a locale's order is the same on every engine. */
export const compareText = (a: string, b: string): number =>
  a === b ? 0 : a < b ? -1 : 1;

type Compare<T> = (a: T, b: T) => number;

function isSorted<T>(items: readonly T[], compare: Compare<T>): boolean {
  for (let i = 1; i < items.length; i++) {
    if (compare(items[i - 1]!, items[i]!) > 0) return false;
  }
  return true;
}

/** A stable merge sort that rests between steps, and is quick on sorted items. */
export async function sortPaced<T>(
  items: readonly T[],
  pacer: Pacer,
  compare: Compare<T>
): Promise<T[]> {
  if (pacer.isDue()) await pacer.rest();
  if (items.length <= SORTED_AT_ONCE) {
    const copy = items.slice();
    return isSorted(copy, compare) ? copy : copy.sort(compare);
  }
  const half = items.length >> 1;
  const left = await sortPaced(items.slice(0, half), pacer, compare);
  const right = await sortPaced(items.slice(half), pacer, compare);
  if (compare(left[half - 1]!, right[0]!) <= 0) return left.concat(right);
  const merged: T[] = [];
  let l = 0;
  let r = 0;
  await rangesPaced(items.length, pacer, (first, end) => {
    for (let i = first; i < end && l < half && r < right.length; i++) {
      merged.push(compare(left[l]!, right[r]!) <= 0 ? left[l++]! : right[r++]!);
    }
  });
  return merged.concat(left.slice(l), right.slice(r));
}
