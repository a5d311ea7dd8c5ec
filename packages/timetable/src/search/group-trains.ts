import { callCountOf, firstCallOf } from '../format/run';
import type { Timetable } from '../format/timetable';

/** Joins the items that have a mark in common, directly or through others. */
function joinByMarks(
  items: readonly number[],
  marksOf: (item: number) => readonly (string | number)[]
): number[][] {
  const leaders = items.map((_, i) => i);
  function leaderOf(i: number): number {
    while (leaders[i] !== i) i = leaders[i] = leaders[leaders[i]!]!;
    return i;
  }
  const holders = new Map<string | number, number>();
  items.forEach((item, i) => {
    for (const mark of marksOf(item)) {
      const holder = holders.get(mark);
      if (holder === undefined) holders.set(mark, i);
      else leaders[leaderOf(i)] = leaderOf(holder);
    }
  });
  const groups = new Map<number, number[]>();
  items.forEach((item, i) => {
    const group = groups.get(leaderOf(i));
    if (group) group.push(item);
    else groups.set(leaderOf(i), [item]);
  });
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
  return joinByMarks(trips, (trip) => {
    const first = firstCallOf(timetable, trip);
    const last = first + callCountOf(timetable, trip) - 1;
    if (!tripNumber[trip])
      return [`${callStation[first]} ${callStation[last]}`];
    const marks: (string | number)[] = [`train ${tripTrain[trip]}`];
    for (let link = tripOnward[trip]!; link < tripOnward[trip + 1]!; link++) {
      const next = onwardTrip[link]!;
      if (tripNumber[next] !== tripNumber[trip]) continue;
      marks.push(`train ${tripTrain[next]}`);
    }
    const route = tripRouteName[trip]! * timetable.stationCount;
    for (let at = first; at <= last; at++) marks.push(route + callStation[at]!);
    return marks;
  }).sort((a, b) => b.length - a.length);
}
