/** How the packer stores repeated values once, and indexes them. */
import { ListPool, type TextPool } from '../common/collections';
import {
  compareText,
  eachPaced,
  rangesPaced,
  sortPaced,
} from '../common/paced';
import type { Pacer } from '../common/pacer';
import { joinArrays } from '../common/typed-arrays';
import type { Part } from './format';

const TEXTS_AT_ONCE = 256;

export async function packTexts(
  { texts }: TextPool,
  pacer: Pacer
): Promise<Part<`text${string}`>> {
  const encoder = new TextEncoder();
  const batches: Uint8Array[] = [];
  const textRange = new Uint32Array(texts.length + 1);
  for (let first = 0; first < texts.length; first += TEXTS_AT_ONCE) {
    if (pacer.isDue()) await pacer.rest();
    const batch = texts
      .slice(first, first + TEXTS_AT_ONCE)
      .map((text) => (text.includes('\0') ? text.replaceAll('\0', ' ') : text));
    const bytes = encoder.encode(`${batch.join('\0')}\0`);
    for (let i = 1, end = 0; i <= batch.length; i++) {
      end = bytes.indexOf(0, end) + 1;
      textRange[first + i] = textRange[first]! + end;
    }
    batches.push(bytes);
  }
  return { textBytes: joinArrays(Uint8Array, batches), textRange };
}

/** Integer sequences laid end to end, each distinct one once. */
export class SequencePool {
  private readonly pool = new ListPool();
  private readonly starts = [0];
  /** Reused, since Hermes overwrites an item faster than it adds one. */
  private readonly list: number[] = [];

  /** Stores `sequence` less `base`, and says where it begins. */
  add(sequence: ArrayLike<number>, base = 0): number {
    const { starts, list } = this;
    const length = (list.length = sequence.length);
    for (let i = 0; i < length; i++) list[i] = sequence[i]! - base;
    const index = this.pool.add(list);
    starts[index + 1] ??= starts[index]! + list.length;
    return starts[index]!;
  }

  async values<Column extends Int32Array | Uint8Array>(
    Type: new (length: number) => Column,
    pacer: Pacer
  ): Promise<Column> {
    const { starts } = this;
    const values = new Type(starts[starts.length - 1]!);
    await eachPaced(this.pool.lists, pacer, (list, i) =>
      values.set(list, starts[i])
    );
    return values;
  }
}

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
