import { derived } from '@/core/derived';
import {
  callCountOf,
  stationAt,
  type Timetable,
} from '@/features/timetable/domain';

import { isSearchable, keyOf, match, type WordIndex } from './match';
import { trainsAmong } from './namesakes';
import { textOfStation } from './stations';
import { findableText } from './words';

/** The trips of one train. `currentOrNextRun` picks the run to open. */
export type TrainHit = readonly number[];

export interface TrainQuery {
  readonly by: 'number' | 'route';
  readonly text: string;
  readonly limit?: number;
}

/** The trips that share a number, or a name where they have no number. */
interface Entry {
  readonly label: string;
  readonly trips: number[];
  trains?: readonly TrainHit[];
}

/** In counting order. */
const entriesOf = derived((timetable: Timetable): Entry[] => {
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
    const made = { label: timetable.text(text), trips: [trip] };
    byText.set(text, made);
    // Padded, so that the engine's own string sort counts: 7, 27, 421.
    byLabel.set(made.label.padStart(32), made);
  }
  return Array.from(byLabel.keys())
    .sort()
    .map((label) => byLabel.get(label)!);
});

/** Each entry's words: those of every distinct value among its trips. */
function textsOf(
  timetable: Timetable,
  valueOf: (trip: number) => number,
  wordsOfValue: (value: number) => string
): string[] {
  const known = new Map<number, string>();
  return entriesOf(timetable).map(({ trips }) => {
    let text = '';
    for (let i = 0, previous = -1; i < trips.length; i++) {
      const value = valueOf(trips[i]!);
      if (value === previous) continue;
      previous = value;
      let words = known.get(value);
      if (words === undefined) known.set(value, (words = wordsOfValue(value)));
      if (!text.includes(words)) text += words;
    }
    return text;
  });
}

const textsOfColumn = (timetable: Timetable, column: Uint32Array): string[] =>
  textsOf(
    timetable,
    (trip) => column[trip]!,
    (text) => findableText(timetable.text(text))
  );

const numberIndexOf = derived((timetable: Timetable): WordIndex => {
  const keys = entriesOf(timetable).map(({ label }) => keyOf(label));
  const names = textsOfColumn(timetable, timetable.columns.tripFullName);
  return { keys, texts: names.map((name, i) => `${name} ${keys[i]}`) };
});

const routeIndexOf = derived((timetable: Timetable): WordIndex => {
  const texts = textsOfColumn(timetable, timetable.columns.tripRouteName);
  return { texts, keys: texts.map((text) => text.slice(1)) };
});

/** Routes by their trains' full names and the stations at their two ends. */
const endsIndexOf = derived((timetable: Timetable): WordIndex => {
  const textsOfEnd = (callOf: (trip: number) => number): string[] =>
    textsOf(
      timetable,
      (trip) => stationAt(timetable, trip, callOf(trip)).index,
      (station) => textOfStation(timetable, timetable.station(station))
    );
  const origins = textsOfEnd(() => 0);
  const ends = textsOfEnd((trip) => callCountOf(timetable, trip) - 1);
  const routes = routeIndexOf(timetable).texts;
  const { texts, keys } = numberIndexOf(timetable);
  return {
    keys,
    texts: texts.map((name, i) => name + routes[i] + origins[i] + ends[i]),
  };
});

/**
 * By number: the exact number first, then in counting order. By route: the
 * trains of the routes so named, or failing that, those between such places.
 */
export function searchTrains(
  timetable: Timetable,
  { by, text, limit = Infinity }: TrainQuery
): TrainHit[] {
  if (!isSearchable(text)) return [];
  const query = { text, limit, keyInText: true };
  let found =
    by === 'number'
      ? match(numberIndexOf(timetable), query)
      : match(routeIndexOf(timetable), { text, limit });
  if (by === 'route' && found.length === 0) {
    found = match(endsIndexOf(timetable), query);
  }
  const entries = entriesOf(timetable);
  const hits: TrainHit[] = [];
  for (let i = 0; i < found.length && hits.length < limit; i++) {
    const entry = entries[found[i]!]!;
    hits.push(...(entry.trains ??= trainsAmong(timetable, entry.trips)));
  }
  return hits.slice(0, limit);
}
