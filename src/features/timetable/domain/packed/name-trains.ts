import { MINUTE } from '@/core/clock';
import type { Pacer } from '@/core/pacer';

import type { Schedule, ScheduleTrip } from '../schedule';
import { extendTrainId } from '../train-id';
import { addTo } from './pools';

/** A train without a number is always named down to its minute. */
const PARTS_WITHOUT_NUMBER = 4;

function shareADay(trips: readonly ScheduleTrip[]): boolean {
  if (trips.length === 1) return false;
  const taken: number[] = [];
  for (const { days } of trips) {
    for (let i = 0; i < days.length; i++) {
      if (taken[i]! & days[i]!) return true;
      taken[i]! |= days[i]!;
    }
  }
  return false;
}

/** Each `Train.id` with its trips, of which no two run on the same day. */
export async function nameTrains(
  { stations, patterns, trips }: Schedule,
  pacer: Pacer
): Promise<Map<string, number[]>> {
  const partOf = (trip: ScheduleTrip, depth: number, rank: number): string => {
    const calls = patterns[trip.pattern]!.stations;
    if (depth === 0) return trip.number || trip.fullName;
    if (depth === 1) return stations[calls[0]!]!.id;
    if (depth === 2) return stations[calls[calls.length - 1]!]!.id;
    return String(depth === 3 ? Math.floor(trip.times[1]! / MINUTE) : rank);
  };

  const named = new Map<string, number[]>();
  let open = new Map<string | null, number[]>([[null, trips.map((_, i) => i)]]);
  for (let depth = 0; open.size > 0; depth++) {
    const groups = new Map<string, number[]>();
    for (const [id, members] of open) {
      for (let rank = 0; rank < members.length; rank++) {
        const part = partOf(trips[members[rank]!]!, depth, rank);
        addTo(groups, extendTrainId(id, part), members[rank]!);
        if (pacer.isDue()) await pacer.rest();
      }
    }
    open = new Map();
    for (const [id, members] of groups) {
      const group = members.map((index) => trips[index]!);
      const isVague = !group[0]!.number && depth + 1 < PARTS_WITHOUT_NUMBER;
      (isVague || shareADay(group) ? open : named).set(id, members);
      if (pacer.isDue()) await pacer.rest();
    }
  }
  return named;
}
