import {
  compareText,
  eachPaced,
  rangesPaced,
  sortPaced,
} from '../common/paced';
import type { Pacer } from '../common/pacer';
import type { TextPool } from '../common/pools';

/** Owner `i` has `items[range[i]…range[i + 1]]`. */
interface Groups {
  readonly range: Uint32Array;
  readonly items: Uint32Array;
}

/** Groups the indexes into `owners` by the owner that each names, in order. */
export async function groupByOwner(
  owners: ArrayLike<number>,
  ownerCount: number,
  pacer: Pacer
): Promise<Groups> {
  const range = new Uint32Array(ownerCount + 1);
  await rangesPaced(owners.length, pacer, (first, end) => {
    for (let i = first; i < end; i++) range[owners[i]! + 1]!++;
  });
  await rangesPaced(ownerCount, pacer, (first, end) => {
    for (let i = first; i < end; i++) range[i + 1]! += range[i]!;
  });
  const next = range.slice();
  const items = new Uint32Array(owners.length);
  await rangesPaced(owners.length, pacer, (first, end) => {
    for (let i = first; i < end; i++) items[next[owners[i]!]!++] = i;
  });
  return { range, items };
}

/** Pairs of a key and an item, to be looked up by key. */
export class KeyedItems {
  private readonly keys: string[] = [];
  private readonly items: number[] = [];

  add(key: string, item: number): void {
    this.keys.push(key);
    this.items.push(item);
  }

  /** The distinct keys as texts in sorted order, each with its items. */
  async pack(
    texts: TextPool,
    pacer: Pacer
  ): Promise<Groups & { readonly keys: Uint32Array }> {
    const given = this.keys;
    const pairs = await countUpTo(given.length, pacer);
    const order = await sortPaced(pairs, pacer, (a, b) =>
      compareText(given[a]!, given[b]!)
    );
    const keys = new Uint32Array(order.length);
    const range = new Uint32Array(order.length + 1);
    const items = new Uint32Array(order.length);
    let count = 0;
    await eachPaced(order, pacer, (pair, at) => {
      if (at === 0 || given[pair] !== given[order[at - 1]!]) {
        keys[count++] = texts.add(given[pair]!);
      }
      items[at] = this.items[pair]!;
      range[count] = at + 1;
    });
    return {
      keys: keys.subarray(0, count),
      range: range.subarray(0, count + 1),
      items,
    };
  }
}

export async function countUpTo(
  count: number,
  pacer: Pacer
): Promise<number[]> {
  const numbers: number[] = [];
  await rangesPaced(count, pacer, (first, end) => {
    for (let i = first; i < end; i++) numbers[i] = i;
  });
  return numbers;
}
