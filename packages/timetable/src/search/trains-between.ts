import type { Station, Timetable } from '../format/timetable';
import { NO_DROP_OFF, NO_PICKUP } from '../schedule/schedule';
import { trainListOf, trainsOfEntry } from './train-index';

/** Each pattern's earliest or latest call at any of the stations, or -1. No station means any. */
function callsAt(
  { columns }: Timetable,
  stations: readonly Station[],
  side: 'from' | 'to'
): Int32Array {
  const { callFlags, callPattern, patternCalls, stationCall, stationCalls } =
    columns;
  if (stations.length === 0) {
    const starts = new Int32Array(patternCalls);
    return side === 'from'
      ? starts.slice(0, -1)
      : starts.slice(1).map((call) => call - 1);
  }
  const barred = side === 'from' ? NO_PICKUP : NO_DROP_OFF;
  const calls = new Int32Array(patternCalls.length - 1).fill(-1);
  for (const { index } of stations) {
    for (
      let i = stationCalls[index]!, end = stationCalls[index + 1]!;
      i < end;
      i++
    ) {
      const call = stationCall[i]!;
      if (callFlags[call]! & barred) continue;
      const pattern = callPattern[call]!;
      const known = calls[pattern]!;
      if (known < 0 || call < known === (side === 'from'))
        calls[pattern] = call;
    }
  }
  return calls;
}

/** More legs than any cut train has; it also ends a ring of links. */
const MOST_LEGS = 8;
/** A trip scores 1 for the ride, and 1 for each end of it that is its own. */
const BEST_SCORE = 3;

/** The trains that go from one place to the other; first those that start and end there. */
export function trainsBetween(
  timetable: Timetable,
  from: readonly Station[],
  to: readonly Station[],
  limit: number
): number[][] {
  const { onwardTrip, patternCalls, patternTrips } = timetable.columns;
  const { tripNumber, tripOnward, tripPattern } = timetable.columns;
  const boardings = callsAt(timetable, from, 'from');
  const alightings = callsAt(timetable, to, 'to');

  function scoreAfter(trip: number, call: number, legs: number): number {
    const pattern = tripPattern[trip]!;
    const alighting = alightings[pattern]!;
    if (alighting > call)
      return alighting === patternCalls[pattern + 1]! - 1 ? 2 : 1;
    for (let link = tripOnward[trip]!; link < tripOnward[trip + 1]!; link++) {
      const next = onwardTrip[link]!;
      if (
        legs === MOST_LEGS ||
        !tripNumber[trip] ||
        tripNumber[next] !== tripNumber[trip]
      )
        continue;
      const score = scoreAfter(
        next,
        patternCalls[tripPattern[next]!]!,
        legs + 1
      );
      // A row shows only the first leg, which does not end there.
      if (score > 0) return 1;
    }
    return 0;
  }

  const { entries, entryOfTrip } = trainListOf(timetable);
  const tripScores = new Uint8Array(timetable.tripCount);
  const entryScores = new Uint8Array(entries.length);
  for (let pattern = 0; pattern < boardings.length; pattern++) {
    const call = boardings[pattern]!;
    if (call < 0) continue;
    const first = patternTrips[pattern]!;
    const end = patternTrips[pattern + 1]!;
    if (alightings[pattern]! <= call && tripOnward[first] === tripOnward[end])
      continue;
    for (let trip = first; trip < end; trip++) {
      let score = scoreAfter(trip, call, 1);
      if (score > 0 && call === patternCalls[pattern]) score++;
      tripScores[trip] = score;
      const entry = entryOfTrip[trip]!;
      if (score > 0)
        entryScores[entry] = Math.min(entryScores[entry] || score, score);
    }
  }

  const hits: number[][] = [];
  for (let score = BEST_SCORE; score > 0; score--) {
    let entry = -1;
    while (
      hits.length < limit &&
      (entry = entryScores.indexOf(score, entry + 1)) >= 0
    ) {
      for (const trips of trainsOfEntry(timetable, entry)) {
        const own = trips.filter((trip) => tripScores[trip]! > 0);
        if (own.length > 0) hits.push(own);
      }
    }
  }
  return hits;
}
