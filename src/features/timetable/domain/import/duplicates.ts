import { DAY } from '@/core/clock';

import { PASSING_POINT } from '../schedule';
import { addTo, ListPool, TextPool } from './collections';
import { firstDayIn, overlap, slide, without } from './day-sets';
import type { DraftLink, DraftTrip } from './draft';
import { departureOf } from './draft';
import { eachPaced } from './paced';
import type { Reading } from './reading';

/** Whole days from the service date to the first departure. */
const daysLate = ({ course }: DraftTrip): number =>
  Math.floor(departureOf(course) / DAY);

/** The number, stops and times of day that a passenger sees. */
function runKey(trip: DraftTrip, texts: TextPool): number[] {
  const { stations, flags, times } = trip.course;
  const midnight = daysLate(trip) * DAY;
  const last = stations.length - 1;
  const key = [texts.add(trip.source.name.number), texts.add(trip.source.zone)];
  for (let i = 0; i <= last; i++) {
    const isPassed = (flags[i]! & PASSING_POINT) === PASSING_POINT;
    if (isPassed && i > 0 && i < last) continue;
    key.push(texts.add(stations[i]!.id));
    if (times[i * 2]! < 0) continue;
    if (i > 0) key.push(times[i * 2]! - midnight);
    if (i < last) key.push(times[i * 2 + 1]! - midnight);
  }
  return key;
}

/**
 * Leaves each run to the first trip that gives it. That trip takes over the
 * other's links, and its ids too if they share their service dates.
 */
export async function dropDuplicateRuns(
  trips: readonly DraftTrip[],
  { pacer, skip }: Reading
): Promise<DraftTrip[]> {
  const texts = new TextPool();
  const keys = new ListPool();
  const alike = new Map<number, DraftTrip[]>();
  const heirs = new Map<DraftTrip, DraftLink[]>();
  const kept: DraftTrip[] = [];
  await eachPaced(trips, pacer, (trip) => {
    const key = keys.add(runKey(trip, texts));
    for (const first of alike.get(key) ?? []) {
      const dayShift = daysLate(trip) - daysLate(first);
      const taken = slide(first.days, dayShift);
      if (!overlap(trip.days, taken)) continue;
      trip.days = without(trip.days, taken);
      addTo(heirs, trip, { trip: first, dayShift });
      first.links = first.links.concat(
        trip.links.map((link) => ({
          ...link,
          dayShift: link.dayShift - dayShift,
        }))
      );
      if (dayShift === 0) {
        first.ids = [...new Set([...first.ids, ...trip.ids])];
      }
    }
    if (firstDayIn(trip.days) < 0) return skip('trips.txt: duplicate run');
    addTo(alike, key, trip);
    kept.push(trip);
  });
  if (heirs.size === 0) return kept;

  await eachPaced(kept, pacer, (trip) => {
    if (trip.links.length === 0) return;
    trip.links = trip.links
      .flatMap((link) => [
        link,
        ...(heirs.get(link.trip) ?? []).map((heir) => ({
          trip: heir.trip,
          dayShift: link.dayShift + heir.dayShift,
        })),
      ])
      .filter((link) =>
        overlap(trip.days, slide(link.trip.days, link.dayShift))
      );
  });
  return kept;
}
