import { MINUTE } from '../common/clock';
import { addTo } from '../common/collections';
import { eachPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import type { TextPool } from '../common/pools';
import type { Schedule, ScheduleTrip } from '../schedule/schedule';
import { extendTrainId } from '../schedule/train-id';
import { addDays, overlap } from '../time/day-sets';
import type { Part } from './format';
import { countUpTo, KeyedItems } from './groups';

/** A train without a number is always named down to its minute. */
const PARTS_WITHOUT_NUMBER = 4;

/** Trips whose ids agree in their first `depth` parts. */
interface Namesakes {
  readonly id: string | null;
  readonly depth: number;
  readonly members: readonly number[];
}

function shareADay(
  trips: readonly ScheduleTrip[],
  members: readonly number[]
): boolean {
  if (members.length === 1) return false;
  const taken = trips[members[0]!]!.days.slice();
  for (let i = 1; i < members.length; i++) {
    const { days } = trips[members[i]!]!;
    if (overlap(taken, days)) return true;
    if (i + 1 < members.length) addDays(taken, days);
  }
  return false;
}

/** Gives each trip its `Train.id`. No two trips of one id run on the same day. */
export async function nameTrains(
  { stations, patterns, trips }: Schedule,
  texts: TextPool,
  pacer: Pacer
): Promise<Part<'tripTrain' | `train${string}`>> {
  const partOf = (trip: ScheduleTrip, depth: number, rank: number): string => {
    if (depth === 0) return trip.number || trip.fullName;
    const calls = patterns[trip.pattern]!.stations;
    if (depth === 1) return stations[calls[0]!]!.id;
    if (depth === 2) return stations[calls[calls.length - 1]!]!.id;
    return String(depth === 3 ? Math.floor(trip.times[1]! / MINUTE) : rank);
  };

  const named = new KeyedItems();
  const open: Namesakes[] = [
    { id: null, depth: 0, members: await countUpTo(trips.length, pacer) },
  ];
  for (let next = open.pop(); next; next = open.pop()) {
    const { id: shorter, depth } = next;
    const groups = new Map<string, number[]>();
    await eachPaced(next.members, pacer, (trip, rank) => {
      const part = partOf(trips[trip]!, depth, rank);
      addTo(groups, extendTrainId(shorter, part), trip);
    });
    for (const [id, members] of groups) {
      if (pacer.isDue()) await pacer.rest();
      const needsMoreParts =
        !trips[members[0]!]!.number && depth + 1 < PARTS_WITHOUT_NUMBER;
      if (needsMoreParts || shareADay(trips, members)) {
        open.push({ id, depth: depth + 1, members });
      } else for (const trip of members) named.add(id, trip);
    }
  }

  const { keys, range, items } = await named.pack(texts, pacer);
  const tripTrain = new Uint32Array(trips.length);
  let train = 0;
  await eachPaced(items, pacer, (trip, at) => {
    if (at === range[train + 1]) train++;
    tripTrain[trip] = train;
  });
  return { tripTrain, trainId: keys, trainTrips: range, trainTrip: items };
}
