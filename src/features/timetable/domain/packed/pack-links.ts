import type { ScheduleTrip } from '../schedule';
import type { Part } from './format';
import { groupByOwner } from './pools';

type LinkColumns = Part<
  'tripOnward' | 'tripInward' | `${'onward' | 'inward'}${string}`
>;

/** The staying-aboard links, readable from either end. */
export function packLinks(trips: readonly ScheduleTrip[]): LinkColumns {
  const from: number[] = [];
  const onwardTrip: number[] = [];
  const onwardShift: number[] = [];
  trips.forEach(({ links }, trip) => {
    for (const link of links) {
      from.push(trip);
      onwardTrip.push(link.trip);
      onwardShift.push(link.dayShift);
    }
  });
  const inward = groupByOwner(onwardTrip, trips.length);
  return {
    tripOnward: groupByOwner(from, trips.length).range,
    onwardTrip,
    onwardShift,
    tripInward: inward.range,
    inwardTrip: inward.items.map((link) => from[link]!),
    inwardShift: Int32Array.from(inward.items, (link) => -onwardShift[link]!),
  };
}
