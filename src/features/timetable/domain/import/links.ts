/** Finds the trips that a passenger can stay aboard between. */
import { DAY, HOUR } from '@/core/clock';
import { metresBetween } from '@/core/geo';
import type { Pacer } from '@/core/pacer';

import { addTo } from './collections';
import { addDays, overlap, slide, within } from './day-sets';
import {
  arrivalOf,
  type Course,
  type DaySet,
  departureOf,
  type DraftTrip,
  type FeedTrip,
  lastStationOf,
} from './draft';
import { compareText, eachPaced } from './paced';

/** A train that stands longer is put away, not waiting with its passengers. */
const LONGEST_STAND = 2 * HOUR;

/** A declared link may join two stops that the feed does not call one station. */
const NEAR_METRES = 1000;

/** How far ahead in its block a trip's successor is looked for. */
const BLOCK_LOOKAHEAD = 500;

/** The fewest days by which `next` must be moved to leave after `trip` arrives. */
const dayShiftOf = (trip: DraftTrip, next: DraftTrip): number =>
  Math.ceil((arrivalOf(trip.course) - departureOf(next.course)) / DAY) || 0;

function link(trip: DraftTrip, next: DraftTrip, dayShift: number): void {
  if (
    trip !== next &&
    trip.source.transfers?.get(next.source) !== false &&
    overlap(trip.days, slide(next.days, dayShift)) &&
    !trip.links.some((known) => known.trip === next)
  ) {
    trip.links = [...trip.links, { trip: next, dayShift }];
  }
}

function continues(from: Course, to: Course, dayShift: number): boolean {
  const stand = departureOf(to) + dayShift * DAY - arrivalOf(from);
  return (
    lastStationOf(from) === to.stations[0] &&
    stand >= 0 &&
    stand <= LONGEST_STAND
  );
}

/** Whether it leaves the way it came, to a station it has called at or passed. */
function turnsBack(from: Course, to: Course): boolean {
  const here = lastStationOf(from);
  const before = from.stations[from.stations.length - 2]!;
  const after = to.stations[1]!;
  if (before === after) return true;
  const isRetraced =
    to.stations.includes(before) ||
    from.stations.includes(after) ||
    lastStationOf(to) === from.stations[0];
  // A ring line calls at the same stations again, but goes straight on.
  const isAcute =
    metresBetween(before, after) ** 2 <
    metresBetween(before, here) ** 2 + metresBetween(here, after) ** 2;
  return isRetraced && isAcute;
}

async function linkDeclared(
  trips: readonly DraftTrip[],
  pacer: Pacer
): Promise<void> {
  if (!trips.some((trip) => trip.source.transfers)) return;
  const bySource = new Map<FeedTrip, DraftTrip[]>();
  await eachPaced(trips, pacer, (trip) => addTo(bySource, trip.source, trip));
  await eachPaced(trips, pacer, (trip) => {
    for (const [target, staysAboard] of trip.source.transfers ?? []) {
      const gap = metresBetween(
        lastStationOf(trip.course),
        target.course.stations[0]!
      );
      if (!staysAboard || gap > NEAR_METRES) continue;
      for (const next of bySource.get(target) ?? []) {
        link(trip, next, dayShiftOf(trip, next));
      }
    }
  });
}

/** Links each trip to those that follow it directly on every day they share. */
async function linkBlock(block: DraftTrip[], pacer: Pacer): Promise<void> {
  block.sort(
    (a, b) =>
      departureOf(a.course) - departureOf(b.course) ||
      arrivalOf(a.course) - arrivalOf(b.course) ||
      compareText(a.ids[0]!, b.ids[0]!)
  );
  for (let i = 0; i < block.length - 1; i++) {
    const trip = block[i]!;
    const latest = arrivalOf(trip.course) + LONGEST_STAND;
    const followed: DaySet = new Uint8Array(trip.days.length);
    for (const next of block.slice(i + 1, i + 1 + BLOCK_LOOKAHEAD)) {
      if (departureOf(next.course) > latest) break;
      if (departureOf(next.course) < arrivalOf(trip.course)) continue;
      if (!overlap(trip.days, next.days)) continue;
      const shared = within(trip.days, next.days);
      if (
        !overlap(shared, followed) &&
        continues(trip.course, next.course, 0) &&
        !turnsBack(trip.course, next.course)
      ) {
        link(trip, next, 0);
      }
      addDays(followed, shared);
    }
    if (pacer.isDue()) await pacer.rest();
  }
}

/** Links the legs of a train that its feed cuts into several trips. */
async function linkLegs(
  trips: readonly DraftTrip[],
  pacer: Pacer
): Promise<void> {
  const starts = new Map<string, DraftTrip[]>();
  await eachPaced(trips, pacer, (trip) => {
    const { number } = trip.source.name;
    if (number) addTo(starts, `${number} ${trip.course.stations[0]!.id}`, trip);
  });
  await eachPaced(trips, pacer, (trip) => {
    const key = `${trip.source.name.number} ${lastStationOf(trip.course).id}`;
    for (const next of starts.get(key) ?? []) {
      const dayShift = dayShiftOf(trip, next);
      if (
        continues(trip.course, next.course, dayShift) &&
        lastStationOf(next.course) !== trip.course.stations[0]
      ) {
        link(trip, next, dayShift);
      }
    }
  });
}

export async function linkTrips(
  trips: readonly DraftTrip[],
  cutsTrains: boolean,
  pacer: Pacer
): Promise<void> {
  await linkDeclared(trips, pacer);
  const blocks = new Map<string, DraftTrip[]>();
  await eachPaced(trips, pacer, (trip) => {
    if (trip.source.block) addTo(blocks, trip.source.block, trip);
  });
  for (const block of blocks.values()) {
    if (block.length > 1) await linkBlock(block, pacer);
  }
  if (cutsTrains) await linkLegs(trips, pacer);
}
