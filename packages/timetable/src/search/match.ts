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

export interface Match {
  readonly entries: readonly number[];
  /** Whether the query finds this `findableText` too. */
  readonly finds: (text: string) => boolean;
}

function matchWords(
  { texts, keys }: WordIndex,
  words: readonly string[],
  { limit, keyInText }: MatchQuery
): Match {
  const starts = words.map((word) => ` ${word}`);
  const finds = (text: string): boolean =>
    starts.every((start) => text.includes(start));
  if (words.length === 0) return { entries: [], finds };

  const found = new Set<number>();
  for (const key of new Set([words.join(' '), ...(keyInText ? words : [])])) {
    for (let at = -1; (at = keys.indexOf(key, at + 1)) >= 0;) {
      if (found.size < limit && finds(texts[at]!)) found.add(at);
    }
  }
  const longest = starts.reduce((a, b) => (b.length > a.length ? b : a));
  let room = limit - found.size;
  for (let at = 0; room > 0 && at < texts.length; at++) {
    if (!texts[at]!.includes(longest) || !finds(texts[at]!)) continue;
    room = limit - found.add(at).size;
  }
  return { entries: Array.from(found), finds };
}

/** The entries in which each typed word starts a word; exact keys first. */
export function match(index: WordIndex, query: MatchQuery): Match {
  const found = matchWords(index, wordsOf(query.text), query);
  const spelled = spelledOut(query.text);
  return found.entries.length > 0 || spelled === query.text.toLowerCase()
    ? found
    : matchWords(index, wordsOf(spelled), query);
}
