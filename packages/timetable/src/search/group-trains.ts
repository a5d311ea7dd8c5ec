import { addTo } from '../common/collections';
import { callCountOf, firstCallOf } from '../format/run';
import type { Timetable } from '../format/timetable';

/** Joins the items that have a key in common, directly or through others. */
function joinByKeys(
  items: readonly number[],
  keysOf: (item: number) => readonly (string | number)[]
): number[][] {
  const parents = items.map((_, i) => i);
  function rootOf(i: number): number {
    while (parents[i] !== i) i = parents[i] = parents[parents[i]!]!;
    return i;
  }
  const firstWithKey = new Map<string | number, number>();
  items.forEach((item, i) => {
    for (const key of keysOf(item)) {
      const other = firstWithKey.get(key);
      if (other === undefined) firstWithKey.set(key, i);
      else parents[rootOf(i)] = rootOf(other);
    }
  });
  const groups = new Map<number, number[]>();
  items.forEach((item, i) => addTo(groups, rootOf(i), item));
  return Array.from(groups.values());
}

/**
 * Sorts the trips of one number into the trains that a traveller would tell
 * apart: legs and seasonal variants belong together, and a namesake elsewhere
 * does not. Trips without a number are told apart by their two ends.
 */
export function trainsAmong(
  timetable: Timetable,
  trips: readonly number[]
): (readonly number[])[] {
  const { callStation, onwardTrip, tripNumber, tripOnward } = timetable.columns;
  const { tripRouteName, tripTrain } = timetable.columns;
  const train = tripTrain[trips[0]!];
  if (trips.every((trip) => tripTrain[trip] === train)) return [trips];
  return joinByKeys(trips, (trip) => {
    const first = firstCallOf(timetable, trip);
    const last = first + callCountOf(timetable, trip) - 1;
    if (!tripNumber[trip])
      return [`${callStation[first]} ${callStation[last]}`];
    const keys: (string | number)[] = [`train ${tripTrain[trip]}`];
    for (let link = tripOnward[trip]!; link < tripOnward[trip + 1]!; link++) {
      const next = onwardTrip[link]!;
      if (tripNumber[next] !== tripNumber[trip]) continue;
      keys.push(`train ${tripTrain[next]}`);
    }
    const route = tripRouteName[trip]! * timetable.stationCount;
    for (let at = first; at <= last; at++) keys.push(route + callStation[at]!);
    return keys;
  }).sort((a, b) => b.length - a.length);
}
