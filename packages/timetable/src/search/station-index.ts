import { stepwise } from '../common/stepwise';
import type { Station, Timetable } from '../format/timetable';
import { finderOf, keyOf, WordIndex } from './match';
import { firstFound, withJoined } from './readings';
import { type Respelled, withFewestSlips } from './spelling';
import { type StationEntry, stationEntry } from './station-entry';
import { busiestFirst, mainFirst } from './station-order';
import { phraseOf, type Words } from './words';

export const stationIndexOf = stepwise(function* (timetable: Timetable) {
  const byStation = new Map<number, StationEntry>();
  for (const station of yield* busiestFirst(timetable)) {
    byStation.set(station.index, stationEntry(timetable, station));
    yield;
  }
  const entries = yield* mainFirst(Array.from(byStation.values()));
  const index = new WordIndex();
  for (const { text, station } of entries) {
    index.add([text], keyOf(station.code));
    yield;
  }
  return { entries, byStation, index };
});

/** How well a query fits a station, the best first. */
export const FIT = {
  code: 0,
  /** "wien" for Wien Hbf. */
  place: 1,
  /** "wien" for Wien Meidling. */
  firstWords: 2,
  /** "meidling". */
  wholeWords: 3,
  /** "wie". */
  firstLetters: 4,
  /** "meid". */
  letters: 5,
  /** A state alone, or part of a translation. */
  indirect: 6,
} as const;

export interface StationMatch {
  readonly station: Station;
  readonly fit: number;
  /** Its place among equal fits. */
  readonly order: number;
}

/** The stations that have all the words, the best first. */
export function matchWords(timetable: Timetable, words: Words): StationMatch[] {
  const { entries, index } = stationIndexOf(timetable.planned);
  const coded = index.withKey(words.join(' '));
  const phrase = phraseOf(words);
  const firstWord = phraseOf(words.slice(0, 1));
  const hasWhole = finderOf(words.map((word) => `${word} `));
  const hasStarts = finderOf(words);
  const leads = (start: string, { phrases }: StationEntry): boolean =>
    phrases.some((name) => name === start || name.startsWith(`${start} `));

  function fitOf(entry: StationEntry): number {
    if (hasWhole(entry.text)) {
      if (entry.places.includes(phrase)) return FIT.place;
      if (leads(phrase, entry)) return FIT.firstWords;
      if (hasWhole(entry.ownText) || leads(firstWord, entry))
        return FIT.wholeWords;
    }
    if (entry.ownText.startsWith(` ${words[0]}`)) return FIT.firstLetters;
    if (!hasStarts(entry.ownText)) return FIT.indirect;
    return entry.phrases.some((name) => name.startsWith(words[0]!))
      ? FIT.firstLetters
      : FIT.letters;
  }

  const byFit: StationMatch[][] = Object.values(FIT).map(() => []);
  for (const order of index.find(words)) {
    const entry = entries[order]!;
    const fit = coded.includes(order) ? FIT.code : fitOf(entry);
    byFit[fit]!.push({ station: entry.station, fit, order });
  }
  return byFit.flat();
}

/** By the first reading that finds any. */
export const matchReadings = (
  timetable: Timetable,
  readings: readonly Words[]
): StationMatch[] =>
  firstFound(withJoined(readings), (words) => matchWords(timetable, words));

export function matchMistyped(
  timetable: Timetable,
  readings: readonly Words[]
): Respelled<StationMatch> {
  const { vocabulary } = stationIndexOf(timetable.planned).index;
  const matches = withFewestSlips(
    readings.flatMap((words) => vocabulary.respell(words)),
    (words) => matchWords(timetable, words)
  );
  // Which word was meant is a guess, so the busier of two cities leads.
  const fitOf = ({ fit }: StationMatch): number =>
    Math.max(fit, FIT.firstWords);
  matches.found.sort((a, b) => fitOf(a) - fitOf(b) || a.order - b.order);
  return matches;
}

/** The stations that the text names, without those that only have its words. */
export function bestOf(matches: readonly StationMatch[]): Station[] {
  const worst = Math.max(FIT.firstWords, matches[0]?.fit ?? 0);
  return matches
    .filter(({ fit }) => fit <= worst)
    .map(({ station }) => station);
}
