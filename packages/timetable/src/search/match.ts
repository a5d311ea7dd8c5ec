import { addTo } from '../common/collections';
import { Vocabulary } from './spelling';
import { type Words, wordsOf } from './words';

const SHORTEST_QUERY = 2;
/** Longer text finds nothing. */
export const LONGEST_QUERY = 200;

/** Spaces count, so that "1 " finds train 1. */
export const isSearchable = (text: string): boolean =>
  text.length >= SHORTEST_QUERY && text.trim() !== '';

export const keyOf = (text: string): string => wordsOf(text).join(' ');

/** Tests a `findableText`: each typed word must start one of its words. */
export function finderOf(words: Words): (text: string) => boolean {
  const starts = words.map((word) => ` ${word}`);
  return (text) => {
    for (let i = 0; i < starts.length; i++) {
      if (!text.includes(starts[i]!)) return false;
    }
    return true;
  };
}

/** Entries are listed under this many first letters of each word, and fewer. */
const START_LENGTH = 3;

/** Entries, numbered in the order in which they are added and offered. */
export class WordIndex {
  readonly vocabulary = new Vocabulary();
  private readonly texts: string[] = [];
  private readonly byKey = new Map<string, number[]>();
  /** The entries under these first letters, then those under fewer of them. */
  private readonly listsOfStart = new Map<string, number[][]>();
  private readonly listsOfText = new Map<string, number[][]>();

  /**
   * Takes `findableText`s, and a code or number as `keyOf` gives it. A text that
   * many entries share is read once.
   */
  add(texts: readonly string[], key: string): void {
    const entry = this.texts.push(texts.join('')) - 1;
    if (key) addTo(this.byKey, key, entry);
    for (let t = 0; t < texts.length; t++) {
      const lists = this.listsOfText.get(texts[t]!) ?? this.learn(texts[t]!);
      for (let i = 0; i < lists.length; i++) {
        const list = lists[i]!;
        const { length } = list;
        if (length === 0 || list[length - 1] !== entry) list[length] = entry;
      }
    }
  }

  private learn(text: string): number[][] {
    const words = text.split(' ');
    let lists: number[][] = [];
    for (let i = 1; i < words.length; i++) {
      this.vocabulary.add(words[i]!);
      const own = this.listsOf(words[i]!.slice(0, START_LENGTH));
      lists = i === 1 ? own : lists.concat(own);
    }
    this.listsOfText.set(text, lists);
    return lists;
  }

  private listsOf(start: string): number[][] {
    if (!start) return [];
    let lists = this.listsOfStart.get(start);
    if (!lists) {
      lists = [[], ...this.listsOf(start.slice(0, -1))];
      this.listsOfStart.set(start, lists);
    }
    return lists;
  }

  withKey(key: string): readonly number[] {
    return this.byKey.get(key) ?? [];
  }

  /** The entries in which each typed word starts a word. */
  find(words: Words, limit = Infinity): number[] {
    const [candidates = []] = words
      .map(
        (word) => this.listsOfStart.get(word.slice(0, START_LENGTH))?.[0] ?? []
      )
      .sort((a, b) => a.length - b.length);
    const finds = finderOf(words);
    const found: number[] = [];
    for (let i = 0; i < candidates.length && found.length < limit; i++) {
      if (finds(this.texts[candidates[i]!]!)) found.push(candidates[i]!);
    }
    return found;
  }
}
