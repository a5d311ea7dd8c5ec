/** Numbers distinct lists of 32-bit integers, keeping one copy of each. */
export class ListPool {
  readonly lists: (readonly number[])[] = [];
  private readonly byHash = new Map<number, number>();

  /** The list's number. It is copied, so the caller may reuse it. */
  add(list: readonly number[]): number {
    const { length } = list;
    let hash = length;
    for (let i = 0; i < length; i++) {
      hash = ((hash << 5) + hash + (hash >>> 19) + list[i]!) | 0;
    }
    // 30 bits stay a small integer; a collision moves on to the next key.
    for (hash &= 0x3fffffff; ; hash++) {
      const index = this.byHash.get(hash);
      if (index === undefined) break;
      if (sameItems(this.lists[index]!, list)) return index;
    }
    this.byHash.set(hash, this.lists.length);
    return this.lists.push(list.slice()) - 1;
  }
}

/** Numbers distinct strings, keeping one copy of each. */
export class TextPool {
  readonly texts: string[] = [];
  private readonly indexes = new Map<string, number>();

  indexOf(text: string): number | undefined {
    return this.indexes.get(text);
  }

  add(text: string): number {
    let index = this.indexes.get(text);
    if (index === undefined) {
      index = this.texts.push(detach(text)) - 1;
      this.indexes.set(this.texts[index]!, index);
    }
    return index;
  }
}

/**
 * A copy of a cell, which as a slice would keep its whole chunk in memory and
 * be slow to compare. V8 slices from 13 characters on, and `join` copies.
 */
export const detach = (text: string): string =>
  text.length < 13 ? text : [text[0], text.slice(1)].join('');

export function sameItems<T>(a: ArrayLike<T>, b: ArrayLike<T>): boolean {
  if (a.length !== b.length) return false;
  for (let i = a.length - 1; i >= 0; i--) if (a[i] !== b[i]) return false;
  return true;
}

export function addTo<K, V>(groups: Map<K, V[]>, key: K, value: V): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** The map's value for the key, made and stored on first use. */
export function remember<K, V>(map: Map<K, V>, key: K, make: (key: K) => V): V {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = make(key)));
  return value;
}

/** `make`, run once for each pair of keys. */
export function rememberPairs<A, B, V>(
  make: (a: A, b: B) => V
): (a: A, b: B) => V {
  const made = new Map<A, Map<B, V>>();
  return (a, b) => {
    let values = made.get(a);
    if (!values) made.set(a, (values = new Map()));
    let value = values.get(b);
    if (value === undefined) values.set(b, (value = make(a, b)));
    return value;
  };
}
