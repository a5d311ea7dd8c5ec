import { distinct } from '../common/collections';
import type { Station, Timetable } from '../format/timetable';
import { splitState, translationsOf } from './place-names';
import { MAIN_STATIONS } from './tables/main-stations';
import { MAIN_WORDS, STATION_WORDS } from './tables/spare-words';
import {
  phraseOf,
  spellingsOf,
  withOtherForms,
  type Words,
  wordsOf,
} from './words';

/** A station's names, in the forms that a query is held against. */
export interface StationEntry {
  readonly station: Station;
  /** The `phraseOf` each name, translations included; the shown one first. */
  readonly phrases: readonly string[];
  /** The same without endings such as "Union Station" and "Hbf". */
  readonly places: readonly string[];
  /** The words of the feed's own names, each between spaces. */
  readonly ownText: string;
  /** Every word that finds it, each between spaces. */
  readonly text: string;
  readonly isListedAsMain: boolean;
}

const ENDINGS = new Set([...STATION_WORDS, ...MAIN_WORDS]);
const LISTED = new Set(MAIN_STATIONS.map((name) => phraseOf(wordsOf(name))));

function placeOf(name: Words): string {
  let end = name.length;
  while (end > 1 && ENDINGS.has(name[end - 1]!)) end--;
  return phraseOf(name.slice(0, end));
}

export function stationEntry(
  timetable: Timetable,
  station: Station
): StationEntry {
  const [name, state] = splitState(station.name);
  // "Brussel-Zuid / Bruxelles-Midi" is two names.
  const own = distinct([
    name,
    ...name.split(' / '),
    ...timetable.aliasesOf(station),
  ]).flatMap(spellingsOf);
  const names = own.concat(own.flatMap(translationsOf));
  const code = spellingsOf(station.code).flat();
  const runTogether = own.map((words) => words.slice(0, 2).join(''));
  const words = distinct([...names.flat(), ...code, ...runTogether]);
  const phrases = distinct(names.map(phraseOf));
  const isListedAsMain = phrases.some((phrase) => LISTED.has(phrase));
  const cities = isListedAsMain ? names.map((one) => one.slice(0, 1)) : [];
  return {
    station,
    phrases,
    isListedAsMain,
    places: distinct(names.concat(cities).map(placeOf)),
    ownText: ` ${own.flat().join(' ')} `,
    text: [withOtherForms(words), ...state, ''].join(' '),
  };
}
