import { remember } from '../common/collections';
import { relinkParts } from '../schedule/relink-parts';
import type { Schedule, ScheduleTrip } from '../schedule/schedule';
import { addDay, hasDay } from '../time/day-sets';
import { dayStartIn } from '../time/zone-database';

const dayStartsIn = (
  zone: string,
  { firstDay, dayCount }: Schedule
): number[] =>
  Array.from({ length: dayCount }, (_, day) =>
    dayStartIn(zone, firstDay + day)
  );

/** The trip once for each lead that `zone` has over its own on its days. */
function recounted(
  trip: ScheduleTrip,
  zone: string,
  leads: readonly number[]
): ScheduleTrip[] {
  const byLead = new Map<number, Uint8Array>();
  leads.forEach((lead, day) => {
    if (!hasDay(trip.days, day)) return;
    const days = remember(byLead, lead, () => new Uint8Array(trip.days.length));
    addDay(days, day);
  });
  return [...byLead].map(([lead, days]) => ({
    ...trip,
    zone,
    days,
    times: Array.from(trip.times, (time) => time + lead),
  }));
}

/**
 * The same runs at the same instants, all counted in one zone, as GTFS demands
 * of a feed's agencies. That is a zone whose day never starts after another's,
 * so that no time turns negative; without such a zone nothing changes.
 */
export function inOneZone(schedule: Schedule): Schedule {
  const zones = [...new Set(schedule.trips.map((trip) => trip.zone))].sort();
  if (zones.length === 1) return schedule;
  const starts = zones.map((zone) => dayStartsIn(zone, schedule));
  const earliest = starts.findIndex((own) =>
    starts.every((other) => own.every((start, day) => start <= other[day]!))
  );
  if (earliest < 0) return schedule;
  const leads = starts.map((own) =>
    own.map((start, day) => start - starts[earliest]![day]!)
  );

  const parts = schedule.trips.map((trip) =>
    recounted(trip, zones[earliest]!, leads[zones.indexOf(trip.zone)]!)
  );
  return { ...schedule, trips: relinkParts(parts) };
}
