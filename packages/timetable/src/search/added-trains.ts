import type { Timetable } from '../format/timetable';
import { finderOf, keyOf } from './match';
import { trainReadings } from './readings';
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
  const readings = trainReadings(text);
  const finders = readings.map(finderOf);
  const names = by === 'number' ? tripFullName : tripRouteName;
  const added = [...rest].filter((trip) => {
    const name = findableText(timetable.text(names[trip]!));
    return finders.some((finds) => finds(name));
  });
  const keys = readings.map((words) => words.join(' '));
  const hasNumber = (trip: number): boolean =>
    keys.includes(keyOf(timetable.text(tripNumber[trip]!)));
  const found = (isExact: boolean): Hit[] =>
    added.filter((trip) => hasNumber(trip) === isExact).map((trip) => [trip]);
  return [...found(true), ...withDiverted, ...found(false)];
}
