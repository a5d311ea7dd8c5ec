import {
  FROM_WORDS,
  MAIN_WORDS,
  STATION_WORDS,
  TO_WORDS,
  TRAIN_WORDS,
} from './tables/spare-words';
import { spellingsOf, type Words } from './words';

/** The last word may be half typed. */
function without(words: Words, spare: Words): Words {
  const isSpare = (word: string, i: number): boolean =>
    spare.includes(word) ||
    (i > 0 &&
      i === words.length - 1 &&
      word.length > 2 &&
      spare.some((one) => one.startsWith(word)));
  return words.filter((word, i) => !isSpare(word, i));
}

/** The words as typed, then without each list of spare words in turn. */
function readingsOf(text: string, spareLists: readonly Words[]): Words[] {
  let latest = spellingsOf(text);
  const all = [...latest];
  for (const spare of spareLists) {
    latest = latest.map((words) => without(words, spare));
    all.push(...latest);
  }
  const distinct = new Map(all.map((words) => [words.join(' '), words]));
  distinct.delete('');
  return Array.from(distinct.values());
}

export const stationReadings = (text: string): Words[] =>
  readingsOf(text, [STATION_WORDS, MAIN_WORDS]);

export const trainReadings = (text: string): Words[] =>
  readingsOf(text, [TRAIN_WORDS, [...FROM_WORDS, ...TO_WORDS]]);

/** "de land" is also tried as one word. */
export const withJoined = (readings: readonly Words[]): Words[] =>
  readings.flatMap((words) =>
    words.length === 2 && !/\d/.test(words.join(''))
      ? [words, [words.join('')]]
      : [words]
  );

/** What the first of the attempts to find anything finds. */
export function firstFound<Attempt, Found>(
  attempts: readonly Attempt[],
  find: (attempt: Attempt) => Found[]
): Found[] {
  for (const attempt of attempts) {
    const found = find(attempt);
    if (found.length > 0) return found;
  }
  return [];
}
