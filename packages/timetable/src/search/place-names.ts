import { memoize } from '../common/memoize';
import { PLACE_NAMES } from './tables/place-names';
import { STATES } from './tables/states';
import { phraseOf, spellingsOf, type Words, wordsOf } from './words';

const MOST_WORDS = 3;

const byPhrase = memoize((table: readonly string[]) => {
  const places = new Map<string, readonly Words[]>();
  for (const line of table) {
    const names = line.split('|').flatMap(spellingsOf);
    for (const name of names) {
      places.set(phraseOf(name), names);
    }
  }
  return places;
});

/** All the names of the place with just this name, if it has several. */
export const namesOfPlace = (name: Words): readonly Words[] =>
  byPhrase(PLACE_NAMES).get(phraseOf(name)) ?? [];

/** A name with the place that it starts with in its other names: "vienna hbf". */
export function translationsOf(name: Words): Words[] {
  // "Flughafen Wien".
  if (phraseOf(name.slice(0, 1)) === 'airport') {
    return translationsOf(name.slice(1)).map((rest) => [...rest, name[0]!]);
  }
  for (let count = Math.min(MOST_WORDS, name.length); count > 0; count--) {
    // La Crosse does not start with Los Angeles.
    if (count === 1 && name[0]!.length <= 2) break;
    const others = namesOfPlace(name.slice(0, count));
    if (others.length > 0)
      return others.map((other) => other.concat(name.slice(count)));
  }
  return [];
}

/** "Portland, ME" as "Portland", and the words "me" and "maine". */
export function splitState(label: string): [name: string, state: Words] {
  const code = label.slice(-2);
  const state = label.endsWith(`, ${code}`) && STATES[code];
  return state
    ? [label.slice(0, -4), wordsOf(`${code} ${state}`)]
    : [label, []];
}
