import { memoize } from '../common/memoize';
import { callCountOf, stationAt } from '../format/run';
import type { Timetable } from '../format/timetable';
import type { WordIndex } from './match';
import { textOfStation } from './stations';
import { findableText } from './words';

/** The trips that share a number, or a name where they have no number. */
interface Entry {
  readonly trips: number[];
  trains?: readonly (readonly number[])[];
}

/** In counting order. */
export const entriesOf = memoize((timetable: Timetable): Entry[] => {
  const { tripFullName, tripNumber } = timetable.columns;
  const byText = new Map<number, Entry>();
  const byLabel = new Map<string, Entry>();
  for (let trip = 0; trip < timetable.tripCount; trip++) {
    const text = tripNumber[trip] || tripFullName[trip]!;
    const entry = byText.get(text);
    if (entry) {
      entry.trips.push(trip);
      continue;
    }
    const made = { trips: [trip] };
    byText.set(text, made);
    // Padded, so that the engine's own string sort counts: 7, 27, 421.
    byLabel.set(timetable.text(text).padStart(32), made);
  }
  return Array.from(byLabel.keys())
    .sort()
    .map((label) => byLabel.get(label)!);
});

/** The words that one property of a trip gives it. */
type Facet = (trip: number) => string;

function facet(
  valueOf: (trip: number) => number,
  wordsOf: (value: number) => string
): Facet {
  const known = new Map<number, string>();
  return (trip) => {
    const value = valueOf(trip);
    let words = known.get(value);
    if (words === undefined) known.set(value, (words = wordsOf(value)));
    return words;
  };
}

const facetsOf = memoize((timetable: Timetable) => {
  const { tripFullName, tripNumber, tripRouteName } = timetable.columns;
  const ofColumn = (column: Uint32Array): Facet =>
    facet(
      (trip) => column[trip]!,
      (text) => findableText(timetable.text(text))
    );
  const ofCall = (callOf: (trip: number) => number): Facet =>
    facet(
      (trip) => stationAt(timetable, trip, callOf(trip)).index,
      (station) => textOfStation(timetable, timetable.station(station))
    );
  return {
    number: ofColumn(tripNumber),
    name: ofColumn(tripFullName),
    route: ofColumn(tripRouteName),
    origin: ofCall(() => 0),
    destination: ofCall((trip) => callCountOf(timetable, trip) - 1),
  };
});

export function textOf(
  facets: readonly Facet[],
  trips: readonly number[]
): string {
  let text = '';
  for (let f = 0; f < facets.length; f++) {
    for (let i = 0, previous = ''; i < trips.length; i++) {
      const words = facets[f]!(trips[i]!);
      if (words !== previous && !text.includes(words)) text += words;
      previous = words;
    }
  }
  return text;
}

export interface TrainIndex extends WordIndex {
  readonly facets: readonly Facet[];
}

/** An entry's key is from the first of the facets that it has. */
const indexBy = (
  ...names: (keyof ReturnType<typeof facetsOf>)[]
): ((timetable: Timetable) => TrainIndex) =>
  memoize((timetable: Timetable) => {
    const entries = entriesOf(timetable);
    const facets = names.map((name) => facetsOf(timetable)[name]);
    return {
      facets,
      texts: entries.map(({ trips }) => textOf(facets, trips)),
      keys: entries.map(({ trips }) =>
        facets.reduce((key, of) => key || of(trips[0]!).trim(), '')
      ),
    };
  });

export const byNumber = indexBy('number', 'name');
export const byRoute = indexBy('route');
export const byEnds = indexBy('route', 'name', 'origin', 'destination');
