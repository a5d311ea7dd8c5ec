import type { Pacer } from '@/core/pacer';

const ITEMS_PER_STEP = 32;
const SORTED_AT_ONCE = 1024;

export async function eachPaced<T>(
  items: Iterable<T>,
  pacer: Pacer,
  visit: (item: T) => void
): Promise<void> {
  let count = 0;
  for (const item of items) {
    visit(item);
    if (++count % ITEMS_PER_STEP === 0 && pacer.isDue()) await pacer.rest();
  }
}

/** By code unit, which unlike a locale's order is the same on every engine. */
export const compareText = (a: string, b: string): number =>
  a < b ? -1 : a > b ? 1 : 0;

/** A stable merge sort that rests between steps. */
export async function sortPaced<T>(
  items: readonly T[],
  pacer: Pacer,
  compare: (a: T, b: T) => number
): Promise<T[]> {
  if (pacer.isDue()) await pacer.rest();
  if (items.length <= SORTED_AT_ONCE) return items.slice().sort(compare);
  const half = items.length >> 1;
  const left = await sortPaced(items.slice(0, half), pacer, compare);
  const right = await sortPaced(items.slice(half), pacer, compare);
  const merged: T[] = [];
  let l = 0;
  let r = 0;
  while (l < left.length && r < right.length) {
    merged.push(compare(left[l]!, right[r]!) <= 0 ? left[l++]! : right[r++]!);
    if (merged.length % SORTED_AT_ONCE === 0 && pacer.isDue()) {
      await pacer.rest();
    }
  }
  return merged.concat(left.slice(l), right.slice(r));
}
