import { distance } from 'fastest-levenshtein';

import type { Words } from './words';

export interface Respelling {
  readonly words: Words;
  /** Letters that were wrong, missing, spare or swapped. */
  readonly slips: number;
}

const MOST_SLIPS = 2;
const MOST_WORDS = 6;
const MOST_RESPELLINGS = 16;
/** Puts a word that is only begun after a whole one with as many slips. */
const UNFINISHED = 0.5;

/** A word is all digits or all letters, and digits sort first. */
const isNumber = (word: string): boolean => word < 'a';

const slipsAllowed = ({ length }: string): number =>
  length < 4 ? 0 : length < 5 ? 1 : MOST_SLIPS;

/** Two slips turn a short word into too many others, unless its start is right. */
const SHORT_WORD = 5;
const isPlausible = (typed: string, word: string, slips: number): boolean =>
  slips === 1 ||
  typed.length > SHORT_WORD ||
  word.startsWith(typed.slice(0, 2));

/** A bit for each letter that the word has. */
function lettersOf(word: string): number {
  let bits = 0;
  for (let i = 0; i < word.length; i++) bits |= 1 << (word.charCodeAt(i) % 30);
  return bits;
}

/** Levenshtein's distance, but two neighbours swapped are one slip. */
function slipsBetween(typed: string, word: string): number {
  const plain = distance(typed, word);
  if (plain < 2 || plain > 2 * MOST_SLIPS) return plain;
  let i = 0;
  while (typed[i] === word[i]) i++;
  return typed[i] === word[i + 1] && typed[i + 1] === word[i]
    ? Math.min(plain, 1 + slipsBetween(typed.slice(i + 2), word.slice(i + 2)))
    : plain;
}

const fewestFirst = (all: Respelling[]): Respelling[] =>
  all.sort((a, b) => a.slips - b.slips).slice(0, MOST_RESPELLINGS);

/** The words that a mistyped one may stand for. */
export class Vocabulary {
  private readonly known = new Set<string>();
  private readonly byLength: { words: string[]; letters: number[] }[] = [];

  add(word: string): void {
    if (isNumber(word) || this.known.has(word)) return;
    this.known.add(word);
    const group = (this.byLength[word.length] ??= { words: [], letters: [] });
    group.words.push(word);
    group.letters.push(lettersOf(word));
  }

  /** Rules most words out by their letters, far faster than by their distance. */
  private candidates(typed: string, length: number, slips: number): string[] {
    const { words = [], letters = [] } = this.byLength[length] ?? {};
    const own = lettersOf(typed);
    const found: string[] = [];
    for (let i = 0; i < letters.length; i++) {
      let lacking = own & ~letters[i]!;
      for (let n = 0; n < slips; n++) lacking &= lacking - 1;
      if (lacking === 0) found.push(words[i]!);
    }
    return found;
  }

  /** Other words within the slips that its length allows. Never for a number. */
  near(typed: string): Respelling[] {
    const most = isNumber(typed) ? 0 : slipsAllowed(typed);
    const found: Respelling[] = [];
    for (let more = -most; most > 0 && more <= most; more++) {
      const wrong = most - Math.max(0, more);
      for (const word of this.candidates(typed, typed.length + more, wrong)) {
        const slips = slipsBetween(typed, word);
        if (slips > 0 && slips <= most && isPlausible(typed, word, slips))
          found.push({ words: [word], slips });
      }
    }
    return fewestFirst(found);
  }

  private begunBy(typed: string): Respelling[] {
    if (typed.length <= SHORT_WORD) return [];
    const begins = (word: string): boolean =>
      word[0] === typed[0] &&
      [0, 1].some(
        (more) => slipsBetween(typed, word.slice(0, typed.length + more)) === 1
      );
    return this.byLength
      .flatMap((_, length) =>
        length > typed.length ? this.candidates(typed, length, 1) : []
      )
      .filter(begins)
      .map((word) => ({ words: [word], slips: 1 + UNFINISHED }));
  }

  /** "lakeshore" lacks a space. */
  private parted(typed: string): Respelling[] {
    return Array.from(typed, (_, i) => [typed.slice(0, i), typed.slice(i)])
      .filter((words) =>
        words.every((word) => word.length > 1 && this.known.has(word))
      )
      .map((words) => ({ words, slips: 1 }));
  }

  /** What may have been meant, the likeliest first. */
  respell(typed: Words): Respelling[] {
    if (typed.length > MOST_WORDS) return [];
    let all: Respelling[] = [{ words: [], slips: 0 }];
    typed.forEach((word, i) => {
      const isLast = i === typed.length - 1;
      const options = [
        ...this.parted(word),
        ...this.near(word),
        ...(isLast ? this.begunBy(word) : []),
      ];
      if (isLast || options.length === 0 || this.known.has(word)) {
        options.unshift({ words: [word], slips: 0 });
      }
      all = fewestFirst(
        all.flatMap(({ words, slips }) =>
          options.map((next) => ({
            words: words.concat(next.words),
            slips: slips + next.slips,
          }))
        )
      );
    });
    return all.filter(({ slips }) => slips > 0);
  }
}

export interface Respelled<Found> {
  readonly found: Found[];
  /** Infinite if nothing was found. */
  readonly slips: number;
}

/** All that is found with the fewest slips that find anything. */
export function withFewestSlips<Found>(
  respellings: readonly Respelling[],
  find: (words: Words) => Found[]
): Respelled<Found> {
  let found: Found[] = [];
  let fewest = Infinity;
  for (const { words, slips } of respellings) {
    if (slips > fewest) break;
    found = found.concat(find(words));
    if (found.length > 0) fewest = slips;
  }
  return { found, slips: fewest };
}
