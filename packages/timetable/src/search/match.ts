import { addTo, remember } from '../common/collections';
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
  private readonly byStart = new Map<string, number[]>();
  /** The lists of `byStart` that a word belongs in. */
  private readonly listsOfWord = new Map<string, number[][]>();

  /** Takes a `findableText`, and a code or number as `keyOf` gives it. */
  add(text: string, key: string): void {
    const entry = this.texts.push(text) - 1;
    if (key) addTo(this.byKey, key, entry);
    const words = text.split(' ');
    for (let w = 0; w < words.length; w++) {
      const lists = this.listsOfWord.get(words[w]!) ?? this.learn(words[w]!);
      for (let i = 0; i < lists.length; i++) {
        const list = lists[i]!;
        if (list.length === 0 || list[list.length - 1] !== entry)
          list.push(entry);
      }
    }
  }

  private learn(word: string): number[][] {
    const lists: number[][] = [];
    for (let n = Math.min(START_LENGTH, word.length); n > 0; n--) {
      lists.push(remember(this.byStart, word.slice(0, n), () => []));
    }
    this.vocabulary.add(word);
    this.listsOfWord.set(word, lists);
    return lists;
  }

  withKey(key: string): readonly number[] {
    return this.byKey.get(key) ?? [];
  }

  /** The entries in which each typed word starts a word. */
  find(words: Words, limit = Infinity): number[] {
    const [candidates = []] = words
      .map((word) => this.byStart.get(word.slice(0, START_LENGTH)) ?? [])
      .sort((a, b) => a.length - b.length);
    const finds = finderOf(words);
    const found: number[] = [];
    for (let i = 0; i < candidates.length && found.length < limit; i++) {
      if (finds(this.texts[candidates[i]!]!)) found.push(candidates[i]!);
    }
    return found;
  }
}
