import { addTo } from '../common/collections';
import type { LatLon } from '../common/geo';
import { stepwise } from '../common/stepwise';
import { type TownList, UNITS_PER_DEGREE } from '../places/gazetteer-format';
import { finderOf } from './match';
import { namesOfPlace, splitState } from './place-names';
import { firstFound } from './readings';
import { type Respelled, Vocabulary, withFewestSlips } from './spelling';
import { phraseOf, spellingsOf, type Words } from './words';

export interface Town extends LatLon {
  readonly name: string;
  readonly isCity: boolean;
}

/** A town's number is its place in the list, so the lower is the larger. */
export interface TownIndex {
  readonly list: TownList;
  readonly names: readonly string[];
  readonly byKey: ReadonlyMap<string, number[]>;
  readonly keysByStart: ReadonlyMap<string, string[]>;
  readonly vocabulary: Vocabulary;
}

/** Fewer letters find a town only if they are its whole name. */
const START_LENGTH = 3;
const MOST_TOWNS = 3;
const LONG_NAME = 9;
const MOST_STATE_WORDS = 3;

const townKey = (words: Words): string => phraseOf(words).split(' ').join('');

export const townIndexOf = stepwise<TownList, TownIndex>(function* (list) {
  const names = list.names.split('|');
  const byKey = new Map<string, number[]>();
  const keysByStart = new Map<string, string[]>();
  const vocabulary = new Vocabulary();
  for (let town = 0; town < names.length; town++) {
    // "Biel/Bienne" has two names.
    const spellings = splitState(names[town]!)[0]
      .split('/')
      .flatMap(spellingsOf);
    const keys = spellings.flatMap((words) => [townKey(words), words.join('')]);
    for (const key of new Set(keys)) {
      if (!byKey.has(key)) addTo(keysByStart, key.slice(0, START_LENGTH), key);
      addTo(byKey, key, town);
      vocabulary.add(key);
    }
    yield;
  }
  return { list, names, byKey, keysByStart, vocabulary };
});

/** The largest towns that have one of the keys, in the state if one is typed. */
function townsWith(
  { list, names, byKey }: TownIndex,
  keys: Words,
  state: Words = []
): Town[] {
  const isState = finderOf(state);
  return Array.from(new Set(keys.flatMap((key) => byKey.get(key) ?? [])))
    .filter((town) => isState(` ${splitState(names[town]!)[1].join(' ')}`))
    .sort((a, b) => a - b)
    .slice(0, MOST_TOWNS)
    .map((town) => ({
      name: names[town]!,
      lat: list.lats[town]! / UNITS_PER_DEGREE,
      lon: list.lons[town]! / UNITS_PER_DEGREE,
      isCity: town < list.cityCount,
    }));
}

/** Each way to read the words as a name and then a state, or none. */
const splitsOf = (words: Words): [name: Words, state: Words][] =>
  words
    .slice(0, MOST_STATE_WORDS + 1)
    .map((_, n) => [
      words.slice(0, words.length - n),
      words.slice(words.length - n),
    ]);

export const townsNamed = (
  towns: TownIndex,
  readings: readonly Words[]
): Town[] =>
  firstFound(readings.flatMap(splitsOf), ([name, state]) =>
    townsWith(towns, [name, ...namesOfPlace(name)].map(townKey), state)
  );

export function townsBegunBy(towns: TownIndex, words: Words): Town[] {
  const start = townKey(words.slice(0, -1)) + words[words.length - 1];
  const keys = towns.keysByStart.get(start.slice(0, START_LENGTH)) ?? [];
  return townsWith(
    towns,
    keys.filter((key) => key.startsWith(start)).slice(0, MOST_TOWNS)
  );
}

export function townsMistyped(towns: TownIndex, words: Words): Respelled<Town> {
  const respellings = splitsOf(words).flatMap(([name, state]) =>
    towns.vocabulary
      .near(townKey(name))
      .map((near) => ({ ...near, words: near.words.concat(state) }))
  );
  const { found, slips } = withFewestSlips(respellings, ([key, ...state]) =>
    townsWith(towns, [key!], state)
  );
  found.sort((a, b) => Number(b.isCity) - Number(a.isCity));
  // Almost any word is two slips from some village.
  const likely = found.filter(
    ({ isCity }) => isCity || slips === 1 || townKey(words).length >= LONG_NAME
  );
  return { found: likely.slice(0, MOST_TOWNS), slips };
}
