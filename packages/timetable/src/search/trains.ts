import { remember } from '../common/collections';
import type { Timetable } from '../format/timetable';
import { withAddedTrains } from './added-trains';
import { isSearchable, LONGEST_QUERY } from './match';
import { firstFound, trainReadings, withJoined } from './readings';
import { routeEnds, unjoinedEnds } from './route-ends';
import type { StationQuery } from './stations';
import {
  byCategory,
  byEnds,
  byNumber,
  byRoute,
  type TrainIndex,
  trainsOfEntry,
} from './train-index';
import { trainsBetween } from './trains-between';
import { findableText, type Words, wordsOf } from './words';

/** The trips of one train. `currentOrNextRun` picks the run to open. */
export type TrainHit = readonly number[];

export interface TrainQuery extends StationQuery {
  readonly by: 'number' | 'route';
}

/** Fewer letters are more likely the start of a place than of a category. */
const SHORTEST_CATEGORY = 4;

function hitsIn(
  timetable: Timetable,
  { index, facets }: TrainIndex,
  words: Words,
  { by, limit = Infinity }: TrainQuery
): TrainHit[] {
  // A number counts as exact even among other words: "48" in "lake 48".
  const keys = [words.join(' '), ...(by === 'number' ? words : [])];
  const found = index.find(words, limit);
  if (found.length === 0) return [];
  const exact = keys.flatMap((key) => index.withKey(key).slice(0, limit));

  // A bit for each typed word. Many trips share a text, which is read once.
  const known = new Map<string, number>();
  const bitsOfText = (text: string): number =>
    words.reduce(
      (bits, word, i) => (text.includes(` ${word}`) ? bits | (1 << i) : bits),
      0
    );
  const bitsOfTrip = (trip: number): number =>
    facets.reduce(
      (bits, of) => bits | remember(known, of(trip), bitsOfText),
      0
    );
  const all = bitsOfText(` ${words.join(' ')}`);

  const hits: TrainHit[] = [];
  for (const entry of new Set(exact.concat(found))) {
    if (hits.length >= limit) break;
    // The words may belong to a namesake, or to this train on other days.
    for (const trips of trainsOfEntry(timetable, entry)) {
      const bits = trips.map(bitsOfTrip);
      const own = trips.filter((_, i) => bits[i] === all);
      if (own.length > 0) hits.push(own);
      else if (bits.reduce((a, b) => a | b) === all) hits.push(trips);
    }
  }
  return hits;
}

function indexesFor({ by }: TrainQuery, words: Words): (typeof byRoute)[] {
  if (by === 'number') return [byNumber, byCategory];
  const letters = words.join('');
  // "RE1" names a line, not a place that starts with "Re".
  if (/\d/.test(letters))
    return /[a-z]{4}/.test(letters) ? [byRoute, byCategory] : [byRoute];
  return letters.length < SHORTEST_CATEGORY
    ? [byRoute, byEnds, byCategory]
    : [byRoute, byCategory, byEnds];
}

function searchPlanned(timetable: Timetable, query: TrainQuery): TrainHit[] {
  const { by, text, limit = Infinity } = query;
  const ends = by === 'route' && routeEnds(timetable, query);
  if (ends) {
    const between = trainsBetween(timetable, ...ends, limit);
    // A route's name may join two places that none of its trains does.
    const isName = (): boolean =>
      byRoute(timetable).index.withKey(findableText(text).trim()).length > 0;
    if (between.length > 0 || !isName()) return between;
  }

  const attempts = withJoined(trainReadings(text)).flatMap((words) =>
    indexesFor(query, words).map((indexOf) => ({ words, indexOf }))
  );
  const hits = firstFound(attempts, ({ words, indexOf }) =>
    hitsIn(timetable, indexOf(timetable), words, query)
  );
  if (hits.length > 0) return hits;
  const unjoined = by === 'route' && unjoinedEnds(timetable, query);
  const between = unjoined ? trainsBetween(timetable, ...unjoined, limit) : [];
  if (between.length > 0) return between;
  const respelled = attempts
    .flatMap(({ words, indexOf }) =>
      indexOf(timetable)
        .index.vocabulary.respell(words)
        .map((respelling) => ({ ...respelling, indexOf }))
    )
    .sort((a, b) => a.slips - b.slips);
  // An unknown word beside a number does not hide the train.
  const number = by === 'number' ? text.match(/\d+/g)?.at(-1) : undefined;
  const alone = number ? [{ words: wordsOf(number), indexOf: byNumber }] : [];
  return firstFound([...respelled, ...alone], ({ words, indexOf }) =>
    hitsIn(timetable, indexOf(timetable), words, query)
  );
}

/**
 * By number: the exact number first, then in counting order. By route: the
 * trains from one place to another, or those of a route, a category or an end.
 */
export function searchTrains(
  timetable: Timetable,
  query: TrainQuery
): TrainHit[] {
  const { by, text, limit } = query;
  if (!isSearchable(text) || text.length > LONGEST_QUERY) return [];
  const hits = searchPlanned(timetable.planned, query);
  return withAddedTrains(timetable, hits, by, text).slice(0, limit);
}
