import { sameItems } from './collections';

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
