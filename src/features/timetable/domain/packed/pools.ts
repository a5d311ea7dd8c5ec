/** The builders that the packer stores repeated values with. */

export class TextPool {
  private readonly indexes = new Map<string, number>([['', 0]]);

  readonly add = (text: string): number => {
    let index = this.indexes.get(text);
    if (index === undefined) {
      index = this.indexes.size;
      this.indexes.set(text, index);
    }
    return index;
  };

  finish(): { textBytes: Uint8Array; textRange: Uint32Array } {
    let joined = '';
    this.indexes.forEach((_, text) => {
      joined += `${text.includes('\0') ? text.replaceAll('\0', ' ') : text}\0`;
    });
    const textBytes = new TextEncoder().encode(joined);
    const textRange = new Uint32Array(this.indexes.size + 1);
    for (let i = 1; i < textRange.length; i++) {
      textRange[i] = textBytes.indexOf(0, textRange[i - 1]) + 1;
    }
    return { textBytes, textRange };
  }
}

/** Integer sequences laid end to end, each distinct one once. */
export class SequencePool {
  readonly values: number[] = [];
  private readonly starts = new Map<number, number>();

  /** Stores `sequence` less `base`, and says where it begins. */
  add(sequence: ArrayLike<number>, base = 0): number {
    const { values, starts } = this;
    const { length } = sequence;
    let hash = length;
    for (let i = 0; i < length; i++) {
      hash = (hash * 31 + sequence[i]! - base) | 0;
    }
    const known = starts.get(hash);
    if (known !== undefined) {
      let i = 0;
      while (i < length && values[known + i] === sequence[i]! - base) i++;
      if (i === length) return known;
    }
    const start = values.length;
    starts.set(hash, start);
    for (let i = 0; i < length; i++) values.push(sequence[i]! - base);
    return start;
  }
}

/**
 * Groups items by owner: `items[range[owner]…range[owner + 1]]` are the indexes
 * into `owners` that name it, in their order.
 */
export function groupByOwner(
  owners: ArrayLike<number>,
  ownerCount: number
): { range: Uint32Array; items: Uint32Array } {
  const range = new Uint32Array(ownerCount + 1);
  for (let i = 0; i < owners.length; i++) range[owners[i]! + 1]!++;
  for (let i = 0; i < ownerCount; i++) range[i + 1]! += range[i]!;
  const next = range.slice();
  const items = new Uint32Array(owners.length);
  for (let i = 0; i < owners.length; i++) items[next[owners[i]!]!++] = i;
  return { range, items };
}

/** Lays out a map's keys in sorted order, each with a range of its values. */
export function sortedIndex(
  map: ReadonlyMap<string, readonly number[]>,
  texts: TextPool
): { keys: number[]; range: number[]; items: number[] } {
  const keys: number[] = [];
  const range = [0];
  const items: number[] = [];
  for (const key of Array.from(map.keys()).sort()) {
    keys.push(texts.add(key));
    for (const item of map.get(key)!) items.push(item);
    range.push(items.length);
  }
  return { keys, range, items };
}

export function addTo<K, V>(map: Map<K, V[]>, key: K, value: V): void {
  const list = map.get(key);
  if (list) list.push(value);
  else map.set(key, [value]);
}
