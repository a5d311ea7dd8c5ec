import type { Station, Timetable } from '../format/timetable';
import { keyOf, LONGEST_QUERY } from './match';
import { stationReadings } from './readings';
import { FIT, matchReadings, matchWords } from './station-index';
import { type StationQuery, stationsOfPlace } from './stations';
import { FROM_WORDS, TO_WORDS, TRAIN_WORDS } from './tables/spare-words';
import { wordsOf } from './words';

/** An end without stations is left open. */
export type RouteEnds = readonly [from: Station[], to: Station[]];
type Split = readonly [from: string, to: string];

/** Without spaces a hyphen may be part of a name. */
const ARROW = /\s-+\s|-*>|[–—→]/g;
const MOST_SPLITS = 4;
const SHORTEST_END = 3;

/** The words with their accents, without the first of "trains from Boston". */
function partsOf(text: string): string[] {
  const parts = text
    .normalize()
    .toLowerCase()
    .replace(ARROW, ' > ')
    .trim()
    .split(/\s+/);
  return parts.length > 2 && TRAIN_WORDS.includes(keyOf(parts[0]!))
    ? parts.slice(1)
    : parts;
}

/** Each way to read the text as "A to B", in any of the app's languages. */
function splitsAtJoints(text: string): Split[] {
  const parts = partsOf(text);
  // "De Panne naar Gent" starts with a name, and "De Gand à Liège" does not.
  const starts = FROM_WORDS.includes(parts[0]!) ? [1, 0] : [0];
  const placesOf = (joints: readonly string[]): number[] =>
    parts.flatMap((part, i) =>
      joints.includes(part) && i > 0 && i < parts.length - 1 ? i : []
    );
  return [
    ...placesOf(TO_WORDS),
    ...placesOf(parts[0] === 'between' ? ['and'] : ['>']),
  ]
    .slice(0, MOST_SPLITS)
    .flatMap((at) =>
      starts.map((start): Split => [
        parts.slice(start, at).join(' '),
        parts.slice(at + 1).join(' '),
      ])
    );
}

const splitsBetween = (parts: readonly string[]): Split[] =>
  parts
    .slice(1, MOST_SPLITS)
    .map((_, i): Split => [
      parts.slice(0, i + 1).join(' '),
      parts.slice(i + 1).join(' '),
    ])
    .filter((split) => split.every((end) => end.length >= SHORTEST_END));

function endsOf(
  timetable: Timetable,
  { towns }: StationQuery,
  splits: readonly Split[],
  allowsGuesses = false
): RouteEnds | undefined {
  const stationsOf = (text: string): Station[] =>
    stationsOfPlace(timetable, { text, towns }, allowsGuesses);
  for (const [first, second] of splits) {
    const from = stationsOf(first);
    const to = from.length > 0 ? stationsOf(second) : [];
    if (to.length > 0) return [from, to];
  }
  return undefined;
}

/** "to Chicago" and "from Chicago". */
function oneEnd(
  timetable: Timetable,
  { text, towns }: StationQuery
): RouteEnds | undefined {
  const [first = '', ...rest] = partsOf(text);
  const isFrom = FROM_WORDS.includes(first);
  if (!isFrom && !TO_WORDS.includes(first)) return undefined;
  const place = stationsOfPlace(
    timetable,
    { text: rest.join(' '), towns },
    false
  );
  if (place.length === 0) return undefined;
  return isFrom ? [place, []] : [[], place];
}

/** The two places of "Chicago to New York" or "Paris-Lyon". */
export function routeEnds(
  timetable: Timetable,
  query: StationQuery
): RouteEnds | undefined {
  // "De Panne" and "Viana do Castelo" are one place each.
  const words = wordsOf(query.text);
  const hasJoint = words.some(
    (word) => TO_WORDS.includes(word) || FROM_WORDS.includes(word)
  );
  const [whole] = hasJoint ? matchWords(timetable, words) : [];
  if (whole && whole.fit <= FIT.firstLetters) return undefined;
  const splits = splitsAtJoints(query.text);
  if (splits.length > 0) {
    return (
      endsOf(timetable, query, splits) ?? endsOf(timetable, query, splits, true)
    );
  }
  const hyphened = splitsBetween(query.text.split('-'));
  const isOneName =
    hyphened.length === 0 ||
    matchReadings(timetable, stationReadings(query.text)).length > 0;
  return isOneName
    ? oneEnd(timetable, query)
    : endsOf(timetable, query, hyphened);
}

/** The two places of "Denver Reno". */
export const unjoinedEnds = (
  timetable: Timetable,
  query: StationQuery
): RouteEnds | undefined =>
  endsOf(timetable, query, splitsBetween(query.text.trim().split(/\s+/)));

/** Whether the text has the form "A to B", and is no place's name. */
export const isRoute = (timetable: Timetable, query: StationQuery): boolean =>
  query.text.length <= LONGEST_QUERY &&
  splitsAtJoints(query.text).length > 0 &&
  stationsOfPlace(timetable, query, false).length === 0;
