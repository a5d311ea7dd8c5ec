import { DAY } from '../common/clock';
import { addTo, remember, sameItems } from '../common/collections';
import { eachPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import { ListPool, TextPool } from '../common/pools';
import type { ImportContext } from '../gtfs/import-context';
import {
  departureOf,
  type DraftLink,
  type DraftTrip,
  type TripCalls,
} from '../schedule/draft';
import { isPassingPoint, NO_DROP_OFF, NO_PICKUP } from '../schedule/schedule';
import {
  firstDayIn,
  isWithin,
  overlap,
  slide,
  within,
  without,
} from '../time/day-sets';

/** Whole days from the service date to the first departure. */
const daysLate = ({ calls }: DraftTrip): number =>
  Math.floor(departureOf(calls) / DAY);

/** Whether passengers see the call: it is no passing point on the way. */
const isSeen = (flags: readonly number[], call: number): boolean =>
  !isPassingPoint(flags[call]!) || call === 0 || call === flags.length - 1;

/** The number, stops and times of day that a passenger sees. */
function runKey(trip: DraftTrip, texts: TextPool): number[] {
  const { stations, flags, times } = trip.calls;
  const midnight = daysLate(trip) * DAY;
  const last = stations.length - 1;
  const key = [texts.add(trip.source.name.number), texts.add(trip.source.zone)];
  for (let i = 0; i <= last; i++) {
    if (!isSeen(flags, i)) continue;
    key.push(texts.add(stations[i]!.id));
    if (times[i * 2]! < 0) continue;
    if (i > 0) key.push(times[i * 2]! - midnight);
    if (i < last) key.push(times[i * 2 + 1]! - midnight);
  }
  return key;
}

/** The few trips that share their number and their start with another. */
async function possibleDuplicates(
  trips: readonly DraftTrip[],
  pacer: Pacer
): Promise<Set<DraftTrip>> {
  const byTime = new Map<number, DraftTrip[]>();
  await eachPaced(trips, pacer, (trip) =>
    addTo(byTime, departureOf(trip.calls) - daysLate(trip) * DAY, trip)
  );
  const possible = new Set<DraftTrip>();
  for (const leaving of byTime.values()) {
    const firsts = new Map<string, DraftTrip>();
    await eachPaced(leaving, pacer, (trip) => {
      const start = `${trip.source.name.number} ${trip.calls.stations[0]!.id}`;
      const first = firsts.get(start);
      if (first) possible.add(first).add(trip);
      else firsts.set(start, trip);
    });
    if (pacer.isDue()) await pacer.rest();
  }
  return possible;
}

/**
 * The calls with what their duplicate adds: boarding or alighting that only the
 * other allows, and platforms that only the other knows. Itself if nothing.
 */
function completed(calls: TripCalls, other: TripCalls): TripCalls {
  const flags = calls.flags.slice();
  const platforms = calls.labels.platforms.slice();
  const last = flags.length - 1;
  for (let call = 0, twin = 0; call <= last; call++) {
    if (!isSeen(calls.flags, call)) continue;
    while (!isSeen(other.flags, twin)) twin++;
    // Nobody alights at a first stop or boards at a last, whatever it says.
    const rules = (call > 0 ? NO_DROP_OFF : 0) | (call < last ? NO_PICKUP : 0);
    flags[call]! &= other.flags[twin]! | ~rules;
    platforms[call] ||= other.labels.platforms[twin]!;
    twin++;
  }
  return sameItems(flags, calls.flags) &&
    sameItems(platforms, calls.labels.platforms)
    ? calls
    : { ...calls, flags, labels: { ...calls.labels, platforms } };
}

/**
 * Leaves each run to the first trip that gives it. That trip takes over the
 * other's links, and its ids too if they share their service dates.
 */
export async function dropDuplicateRuns(
  trips: readonly DraftTrip[],
  { pacer, skip }: ImportContext
): Promise<DraftTrip[]> {
  const texts = new TextPool();
  const keys = new ListPool();
  const alike = new Map<number, DraftTrip[]>();
  const replacements = new Map<DraftTrip, DraftLink[]>();
  const ids = new Map<DraftTrip, Set<string>>();
  const idsOf = (trip: DraftTrip): Set<string> =>
    remember(ids, trip, () => new Set(trip.ids));
  const kept: DraftTrip[] = [];
  const possible = await possibleDuplicates(trips, pacer);
  await eachPaced(trips, pacer, (trip) => {
    if (!possible.has(trip)) return void kept.push(trip);
    const key = keys.add(runKey(trip, texts));
    for (const first of alike.get(key) ?? []) {
      const dayShift = daysLate(trip) - daysLate(first);
      const taken = slide(first.days, dayShift);
      if (!overlap(trip.days, taken)) continue;
      const calls = completed(first.calls, trip.calls);
      const shared = slide(trip.days, -dayShift);
      if (calls !== first.calls && !isWithin(first.days, shared)) {
        // On its other days it stays as published.
        const rest = { ...first, days: without(first.days, shared) };
        first.days = within(first.days, shared);
        ids.set(rest, new Set(idsOf(first)));
        addTo(replacements, first, { trip: rest, dayShift: 0 });
        addTo(alike, key, rest);
        kept.push(rest);
      }
      first.calls = calls;
      trip.days = without(trip.days, taken);
      addTo(replacements, trip, { trip: first, dayShift });
      first.links = first.links.concat(
        trip.links.map((link) => ({
          ...link,
          dayShift: link.dayShift - dayShift,
        }))
      );
      if (dayShift === 0) {
        for (const id of trip.ids) idsOf(first).add(id);
      }
    }
    if (firstDayIn(trip.days) < 0) return skip('trips.txt: duplicate run');
    addTo(alike, key, trip);
    kept.push(trip);
  });
  await eachPaced(ids, pacer, ([trip, all]) => (trip.ids = [...all]));
  if (replacements.size === 0) return kept;

  const withReplacements = (link: DraftLink): DraftLink[] => [
    link,
    ...(replacements.get(link.trip) ?? []).flatMap((replacement) =>
      withReplacements({
        trip: replacement.trip,
        dayShift: link.dayShift + replacement.dayShift,
      })
    ),
  ];
  await eachPaced(kept, pacer, (trip) => {
    if (trip.links.length === 0) return;
    trip.links = trip.links
      .flatMap(withReplacements)
      .filter((link) =>
        overlap(trip.days, slide(link.trip.days, link.dayShift))
      );
  });
  return kept;
}
