import { spelledOut, wordsOf } from './words';

const SHORTEST_QUERY = 2;

/** Spaces count, so that "1 " finds train 1. */
export const isSearchable = (text: string): boolean =>
  text.length >= SHORTEST_QUERY && text.trim() !== '';

/** Entries in the order in which they are offered. */
export interface WordIndex {
  /** Each entry's `findableText`. */
  readonly texts: readonly string[];
  /** Each entry's code or number, as `keyOf` gives it. */
  readonly keys: readonly string[];
}

export const keyOf = (text: string): string => wordsOf(text).join(' ');

export interface MatchQuery {
  readonly text: string;
  readonly limit: number;
  /** A key counts as exact even among other words: "48" in "lake 48". */
  readonly keyInText?: boolean;
}

function matchWords(
  { texts, keys }: WordIndex,
  words: readonly string[],
  { limit, keyInText }: MatchQuery
): number[] {
  if (words.length === 0) return [];
  const starts = words.map((word) => ` ${word}`);
  const found = new Set<number>();
  function offer(entry: number): void {
    for (let i = 0; i < starts.length; i++) {
      if (!texts[entry]!.includes(starts[i]!)) return;
    }
    if (found.size < limit) found.add(entry);
  }

  for (const key of new Set([words.join(' '), ...(keyInText ? words : [])])) {
    for (let at = -1; (at = keys.indexOf(key, at + 1)) >= 0;) offer(at);
  }
  const rarest = starts.reduce((a, b) => (b.length > a.length ? b : a));
  for (let entry = 0; entry < texts.length; entry++) {
    if (!texts[entry]!.includes(rarest)) continue;
    offer(entry);
    if (found.size >= limit) break;
  }
  return Array.from(found);
}

/** The entries in which each typed word starts a word; exact keys first. */
export function match(index: WordIndex, query: MatchQuery): number[] {
  const found = matchWords(index, wordsOf(query.text), query);
  const spelled = spelledOut(query.text);
  return found.length > 0 || spelled === query.text.toLowerCase()
    ? found
    : matchWords(index, wordsOf(spelled), query);
}
