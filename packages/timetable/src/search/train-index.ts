import { addTo, remember } from '../common/collections';
import { memoize } from '../common/memoize';
import { type Stepwise, stepwise } from '../common/stepwise';
import { callCountOf, stationAt } from '../format/run';
import type { Timetable } from '../format/timetable';
import { categoryOf, readsFullName } from '../profiles/categories';
import { trainsAmong } from './group-trains';
import { WordIndex } from './match';
import { stationIndexOf } from './station-index';
import { categoryNames } from './tables/category-names';
import { findableText } from './words';

/** The trips that share a number, or a name where they have no number. */
interface Entry {
  readonly trips: number[];
  trains?: readonly (readonly number[])[];
}

const TRIPS_PER_STEP = 256;
const ENTRIES_PER_STEP = 16;

/** The entries in counting order, and each trip's place among them. */
export const trainListOf = stepwise(function* (timetable: Timetable) {
  const { tripFullName, tripNumber } = timetable.columns;
  const byText = new Map<number, number[]>();
  for (let trip = 0; trip < timetable.tripCount; trip++) {
    addTo(byText, tripNumber[trip] || tripFullName[trip]!, trip);
    if (trip % TRIPS_PER_STEP === 0) yield;
  }
  // Padded, so that the engine's own string sort counts: 7, 27, 421. Each
  // hundred is sorted apart, as one sort of all would be too long a step.
  const byLabel = new Map<string, number[]>();
  const hundreds = new Map<string, string[]>();
  for (const [text, trips] of byText) {
    const label = timetable.text(text).padStart(32);
    byLabel.set(label, trips);
    addTo(hundreds, label.slice(0, -2), label);
    yield;
  }
  const entries: Entry[] = [];
  const entryOfTrip = new Uint32Array(timetable.tripCount);
  for (const hundred of Array.from(hundreds.keys()).sort()) {
    for (const label of hundreds.get(hundred)!.sort()) {
      const trips = byLabel.get(label)!;
      for (const trip of trips) entryOfTrip[trip] = entries.length;
      entries.push({ trips });
    }
    yield;
  }
  return { entries, entryOfTrip };
});

/** The trips of each train that has the entry's number. */
export function trainsOfEntry(
  timetable: Timetable,
  index: number
): readonly (readonly number[])[] {
  const entry = trainListOf(timetable).entries[index]!;
  return (entry.trains ??= trainsAmong(timetable, entry.trips));
}

/** The words that one property of a trip gives it. */
interface Facet {
  (trip: number): string;
  readonly column: Uint32Array;
}

/** Asks `wordsOf` once for all the trips with one value in the column. */
function facet(column: Uint32Array, wordsOf: (trip: number) => string): Facet {
  const known = new Map<number, string>();
  function ofTrip(trip: number): string {
    let words = known.get(column[trip]!);
    if (words === undefined) known.set(column[trip]!, (words = wordsOf(trip)));
    return words;
  }
  return Object.assign(ofTrip, { column });
}

/** Digits without a leading zero, which are a findable word as they stand. */
const isPlainNumber = (text: string): boolean =>
  text === String(Number(text) >>> 0);

const facetsOf = memoize((timetable: Timetable) => {
  const { tripFullName, tripNumber, tripPattern, tripRouteName } =
    timetable.columns;
  const { market } = timetable.report;
  const ofCall = (callOf: (trip: number) => number): Facet =>
    facet(tripPattern, (trip) => {
      const { index } = stationAt(timetable, trip, callOf(trip));
      return stationIndexOf(timetable).byStation.get(index)?.text ?? '';
    });
  const categoryTexts = new Map<string, string>();
  const nameTexts = new Map<string, string>();
  return {
    number: facet(tripNumber, (trip) => {
      const number = timetable.text(tripNumber[trip]!);
      return isPlainNumber(number) ? ` ${number}` : findableText(number);
    }),
    // Without its number, a name is shared by thousands of trains.
    name: facet(tripFullName, (trip) => {
      const number = timetable.text(tripNumber[trip]!);
      const name = timetable.text(tripFullName[trip]!);
      const hasNumber = isPlainNumber(number) && name.endsWith(` ${number}`);
      const rest = hasNumber ? name.slice(0, -number.length) : name;
      return remember(nameTexts, rest, findableText);
    }),
    route: facet(tripRouteName, (trip) =>
      findableText(timetable.text(tripRouteName[trip]!))
    ),
    category: facet(
      readsFullName(market) ? tripFullName : tripRouteName,
      (trip) => {
        const name = {
          number: timetable.text(tripNumber[trip]!),
          routeName: timetable.text(tripRouteName[trip]!),
          fullName: timetable.text(tripFullName[trip]!),
        };
        const { kind } = categoryOf(name, market);
        return remember(categoryTexts, kind, () =>
          findableText(`${kind} ${categoryNames(kind, market)}`)
        );
      }
    ),
    origin: ofCall(() => 0),
    destination: ofCall((trip) => callCountOf(timetable, trip) - 1),
  };
});

function textsOf(facets: readonly Facet[], trips: readonly number[]): string[] {
  const texts: string[] = [];
  for (let f = 0; f < facets.length; f++) {
    const { column } = facets[f]!;
    const seen: number[] = [];
    for (let i = 0, last = -1; i < trips.length; i++) {
      const value = column[trips[i]!]!;
      if (value === last || (i > 0 && seen.includes(value))) continue;
      seen.push((last = value));
      texts.push(facets[f]!(trips[i]!));
    }
  }
  return texts;
}

export interface TrainIndex {
  readonly index: WordIndex;
  readonly facets: readonly Facet[];
}

/** An entry's key is from its first facet, or else its second. */
const indexBy = (
  ...names: (keyof ReturnType<typeof facetsOf>)[]
): Stepwise<Timetable, TrainIndex> =>
  stepwise(function* (timetable: Timetable) {
    const facets = names.map((name) => facetsOf(timetable)[name]);
    const index = new WordIndex();
    const { entries } = trainListOf(timetable);
    for (let i = 0; i < entries.length; i++) {
      const { trips } = entries[i]!;
      const key = facets[0]!(trips[0]!) || facets[1]?.(trips[0]!) || '';
      index.add(textsOf(facets, trips), key.trim());
      if (i % ENTRIES_PER_STEP === 0) yield;
    }
    return { index, facets };
  });

export const byNumber = indexBy('number', 'name');
export const byRoute = indexBy('route');
export const byCategory = indexBy('number', 'name', 'category');
export const byEnds = indexBy('route', 'name', 'origin', 'destination');
