import { addTo, remember } from '../common/collections';
import { compareText, eachPaced, sortPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import { ListPool } from '../common/pools';
import { departureOf, type DraftTrip, type TripCalls } from '../schedule/draft';
import { addDays, firstDayIn } from '../time/day-sets';

/** Numbers values by identity. */
function numbering(): (value: unknown) => number {
  const numbers = new Map<unknown, number>();
  return (value) => {
    let number = numbers.get(value);
    if (number === undefined) numbers.set(value, (number = numbers.size));
    return number;
  };
}

/** Groups the trips that differ only in days and id, and link to the like. */
async function groupEquals(
  trips: readonly DraftTrip[],
  pacer: Pacer
): Promise<Iterable<DraftTrip[]>> {
  const numberOf = numbering();
  const kinds = new ListPool();
  const kindOf = ({ calls, source }: DraftTrip): number =>
    kinds.add([
      numberOf(calls),
      numberOf(source.name),
      numberOf(source.shape),
      numberOf(source.zone),
      numberOf(source.colour),
      numberOf(source.route.id),
      numberOf(source.transfers?.hasRule ? source.transfers : null),
    ]);

  const ties = new Map<DraftTrip, string[]>();
  await eachPaced(trips, pacer, (trip) => {
    for (const { trip: next, dayShift } of trip.links) {
      addTo(ties, trip, `to ${kindOf(next)} ${dayShift}`);
      addTo(ties, next, `from ${kindOf(trip)} ${dayShift}`);
    }
  });
  const uses = new Map<TripCalls, number>();
  await eachPaced(trips, pacer, ({ calls }) =>
    uses.set(calls, (uses.get(calls) ?? 0) + 1)
  );
  const groups: DraftTrip[][] = [];
  const byKind = new Map<number | string, DraftTrip[]>();
  const newGroup = (): DraftTrip[] => (groups[groups.length] = []);
  await eachPaced(trips, pacer, (trip) => {
    if (uses.get(trip.calls) === 1) return void groups.push([trip]);
    const tied = ties.get(trip);
    const kind = kindOf(trip);
    const key = tied ? `${kind} ${[...new Set(tied)].sort()}` : kind;
    remember(byKind, key, newGroup).push(trip);
  });
  return groups;
}

const canonically = (a: DraftTrip, b: DraftTrip): number =>
  departureOf(a.calls) - departureOf(b.calls) ||
  compareText(a.ids[0]!, b.ids[0]!) ||
  compareText(a.calls.stations[0]!.id, b.calls.stations[0]!.id) ||
  firstDayIn(a.days) - firstDayIn(b.days);

/** One trip for each group of equals, in an order independent of the rows'. */
export async function mergeTrips(
  trips: readonly DraftTrip[],
  pacer: Pacer
): Promise<DraftTrip[]> {
  const merged: DraftTrip[] = [];
  const mergedInto = new Map<DraftTrip, DraftTrip>();
  await eachPaced(await groupEquals(trips, pacer), pacer, (group) => {
    const trip = group[0]!;
    merged.push(trip);
    if (group.length === 1) return;
    const days = trip.days.slice();
    for (const equal of group) {
      addDays(days, equal.days);
      mergedInto.set(equal, trip);
    }
    trip.days = days;
    trip.ids = [...new Set(group.flatMap((equal) => equal.ids))].sort();
    trip.links = group.flatMap((equal) => equal.links);
  });
  await eachPaced(merged, pacer, (trip) => {
    if (trip.links.length === 0) return;
    trip.links = trip.links.map((link) => ({
      ...link,
      trip: mergedInto.get(link.trip) ?? link.trip,
    }));
  });
  return sortPaced(merged, pacer, canonically);
}
