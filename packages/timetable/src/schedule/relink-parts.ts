import { overlap, slide } from '../time/day-sets';
import type { ScheduleTrip } from './schedule';

/**
 * One list of trips, from the parts into which each trip's days were divided.
 * A link leads on to every part that it holds for.
 */
export function relinkParts(
  parts: readonly (readonly ScheduleTrip[])[]
): ScheduleTrip[] {
  const indexes = new Map(parts.flat().map((part, index) => [part, index]));
  return parts.flat().map((part) => ({
    ...part,
    links: part.links.flatMap(({ trip, dayShift }) =>
      parts[trip]!.filter((next) =>
        overlap(part.days, slide(next.days, dayShift))
      ).map((next) => ({ trip: indexes.get(next)!, dayShift }))
    ),
  }));
}
