import { eachPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import type { ScheduleTrip } from '../schedule/schedule';
import type { Part } from './format';
import { groupByOwner } from './groups';

type LinkColumns = Part<
  'tripOnward' | 'tripInward' | `${'onward' | 'inward'}${string}`
>;

/** The staying-aboard links, readable from either end. */
export async function packLinks(
  trips: readonly ScheduleTrip[],
  pacer: Pacer
): Promise<LinkColumns> {
  const from: number[] = [];
  const onwardTrip: number[] = [];
  const onwardShift: number[] = [];
  const tripOnward = new Uint32Array(trips.length + 1);
  await eachPaced(trips, pacer, ({ links }, trip) => {
    for (const link of links) {
      from.push(trip);
      onwardTrip.push(link.trip);
      onwardShift.push(link.dayShift);
    }
    tripOnward[trip + 1] = from.length;
  });
  const inward = await groupByOwner(onwardTrip, trips.length, pacer);
  return {
    tripOnward,
    onwardTrip,
    onwardShift,
    tripInward: inward.range,
    inwardTrip: inward.items.map((link) => from[link]!),
    inwardShift: Int32Array.from(inward.items, (link) => -onwardShift[link]!),
  };
}
