import moment from 'moment-timezone';

import { remember } from '../common/collections';
import { relinkParts } from '../schedule/relink-parts';
import type { Schedule, ScheduleTrip } from '../schedule/schedule';
import { hasDay } from '../time/day-sets';
import { formatDay } from '../time/days';

/** Noon of each day of the calendar, from which GTFS counts back 12 h. */
const noonsIn = (zone: string, { firstDay, dayCount }: Schedule): number[] =>
  Array.from({ length: dayCount }, (_, day) =>
    moment.tz(`${formatDay(firstDay + day)}T12:00`, zone).unix()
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
    days[day >> 3]! |= 1 << (day & 7);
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
  const noons = zones.map((zone) => noonsIn(zone, schedule));
  const earliest = noons.findIndex((own) =>
    noons.every((other) => own.every((noon, day) => noon <= other[day]!))
  );
  if (earliest < 0) return schedule;
  const leads = noons.map((own) =>
    own.map((noon, day) => noon - noons[earliest]![day]!)
  );

  const parts = schedule.trips.map((trip) =>
    recounted(trip, zones[earliest]!, leads[zones.indexOf(trip.zone)]!)
  );
  return { ...schedule, trips: relinkParts(parts) };
}
