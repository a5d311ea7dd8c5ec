import type { Timetable } from '../format/timetable';
import { keyOf, match } from './match';
import { findableText } from './words';

type Hit = readonly number[];

/**
 * Joins the few trips that live data adds to the hits among the planned ones,
 * so that no poll costs a new index.
 */
export function withAddedTrains(
  timetable: Timetable,
  hits: Hit[],
  by: 'number' | 'route',
  text: string
): Hit[] {
  const { planned, tripCount } = timetable;
  if (planned === timetable) return hits;
  const { tripFullName, tripNumber, tripRouteName, tripTrain } =
    timetable.columns;
  const rest = new Set<number>();
  for (let trip = planned.tripCount; trip < tripCount; trip++) rest.add(trip);
  const withDiverted = hits.map((hit) => {
    const trains = new Set(hit.map((trip) => tripTrain[trip]));
    const own = [...rest].filter((trip) => trains.has(tripTrain[trip]));
    own.forEach((trip) => rest.delete(trip));
    return [...hit, ...own];
  });
  const added = [...rest];
  const textsOf = (column: Uint32Array): string[] =>
    added.map((trip) => timetable.text(column[trip]!));
  const index = {
    texts: textsOf(by === 'number' ? tripFullName : tripRouteName).map((name) =>
      findableText(name)
    ),
    keys: textsOf(tripNumber).map(keyOf),
  };
  const { entries } = match(index, { text, limit: Infinity });
  const found = (isExact: boolean): Hit[] =>
    entries
      .filter((i) => (index.keys[i] === keyOf(text)) === isExact)
      .map((i) => [added[i]!]);
  return [...found(true), ...withDiverted, ...found(false)];
}
