import { remember, rememberPairs } from '../common/collections';
import { compareText, eachPaced, mapPaced, sortPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import { ListPool } from '../common/pools';
import { BLANK } from '../gtfs/tables/values';
import {
  type DraftShape,
  type DraftStation,
  type DraftTrip,
  NO_LINKS,
  type TrackBuilder,
} from '../schedule/draft';
import type {
  Schedule,
  SchedulePattern,
  ScheduleStation,
  ScheduleTrip,
  TripLink,
} from '../schedule/schedule';
import { type DaySet, firstDayIn, lastDayIn, slide } from '../time/day-sets';
import type { Day } from '../time/days';
import { type HopCounts, hopLength, type Track } from '../track/track';
import { fastHopsOf } from './fast-hops';

type Assembled = Omit<Schedule, 'report'> & { readonly hops: HopCounts };

interface Places {
  readonly stations: readonly DraftStation[];
  readonly shapes: readonly DraftShape[];
}

async function placesOf(
  trips: readonly DraftTrip[],
  pacer: Pacer
): Promise<Places> {
  const stations = new Set<DraftStation>();
  const shapes = new Set<DraftShape>();
  const seen = new Set<readonly DraftStation[]>();
  await eachPaced(trips, pacer, ({ calls, source }) => {
    if (!seen.has(calls.stations)) {
      seen.add(calls.stations);
      for (const station of calls.stations) stations.add(station);
    }
    if (source.shape) shapes.add(source.shape);
  });
  return {
    stations: await sortPaced([...stations], pacer, (a, b) =>
      compareText(a.id, b.id)
    ),
    shapes: await sortPaced([...shapes], pacer, (a, b) =>
      compareText(a.key, b.key)
    ),
  };
}

const indexesOf = <T>(items: readonly T[]): Map<T | undefined, number> => {
  const indexes = new Map<T | undefined, number>();
  for (let i = 0; i < items.length; i++) indexes.set(items[i], i);
  return indexes;
};

/** Spreads the time between two timed calls over the distance between them. */
function fillBlankTimes(
  blanked: readonly number[],
  hops: ArrayLike<number>,
  track: Track
): readonly number[] {
  if (!blanked.includes(BLANK)) return blanked;
  const times = blanked.slice();
  const metres = [0];
  let from = 0;
  for (let to = 1; to <= hops.length; to++) {
    metres.push(metres[to - 1]! + hopLength(track, hops[to - 1]!));
    if (times[to * 2]! < 0) continue;
    const start = times[from * 2 + 1]!;
    const length = metres[to]! - metres[from]!;
    for (let call = from + 1; call < to; call++) {
      const share = length > 0 ? (metres[call]! - metres[from]!) / length : 0;
      const time = start + Math.round(share * (times[to * 2]! - start));
      times[call * 2] = times[call * 2 + 1] = time;
    }
    from = to;
  }
  return times;
}

function finishLinks(
  { links }: DraftTrip,
  tripIndexes: ReadonlyMap<DraftTrip, number>
): readonly TripLink[] {
  if (links.length === 0) return NO_LINKS;
  const distinct = new Map<string, TripLink>();
  for (const { trip: next, dayShift } of links) {
    const trip = tripIndexes.get(next)!;
    distinct.set(`${trip} ${dayShift}`, { trip, dayShift });
  }
  return [...distinct.values()].sort(
    (a, b) => a.trip - b.trip || a.dayShift - b.dayShift
  );
}

const finishStation = (station: DraftStation): ScheduleStation => ({
  ...station,
  aliases: [...new Set(station.aliases)]
    .filter((alias) => alias !== '' && alias !== station.name)
    .sort(),
});

/** Numbers everything, builds the track, and trims the calendar to the trips. */
export async function assemble(
  drafts: readonly DraftTrip[],
  calendarStart: Day,
  buildTrack: TrackBuilder,
  pacer: Pacer
): Promise<Assembled> {
  const { stations, shapes } = await placesOf(drafts, pacer);
  const stationIndexes = indexesOf(stations);
  const shapeIndexes = indexesOf(shapes);
  // Each is the shape, then the stations.
  const callKeys = new ListPool();
  // Each is the fast hops, then an index into `callKeys`.
  const itineraryKeys = new ListPool();
  const itineraryOf: number[] = [];
  let first = Infinity;
  let last = 0;
  const callKeyOf = rememberPairs(
    (calledAt: readonly DraftStation[], shape: DraftShape | undefined) => {
      const key = [shapeIndexes.get(shape) ?? -1];
      for (const station of calledAt) key.push(stationIndexes.get(station)!);
      return callKeys.add(key);
    }
  );
  await eachPaced(drafts, pacer, ({ calls, source, days }) => {
    const key = fastHopsOf(calls);
    key.push(callKeyOf(calls.stations, source.shape));
    itineraryOf.push(itineraryKeys.add(key));
    first = Math.min(first, firstDayIn(days));
    last = Math.max(last, lastDayIn(days));
  });
  const itineraries = await mapPaced(itineraryKeys.lists, pacer, (key) => {
    const calls = callKeys.lists[key[key.length - 1]!]!;
    return {
      shape: calls[0]!,
      stations: calls.slice(1),
      fastHops: key.slice(0, -1),
    };
  });
  const built = await buildTrack(stations, itineraries, shapes);

  const linked = new Set<DraftTrip>();
  await eachPaced(drafts, pacer, ({ links }) => {
    for (const { trip } of links) linked.add(trip);
  });
  const tripIndexes = new Map<DraftTrip, number>();
  await eachPaced(drafts, pacer, (draft, index) => {
    if (linked.has(draft)) tripIndexes.set(draft, index);
  });
  const trimmed = new Map<DaySet, DaySet>();
  const trim = (days: DaySet): DaySet =>
    slide(days, first, ((last - first) >> 3) + 1);
  const patternKeys = new ListPool();
  const patterns: SchedulePattern[] = [];
  const patternOf = rememberPairs(
    (itinerary: number, flags: readonly number[]) => {
      const calledAt = itineraries[itinerary]!.stations;
      const hops = built.hops[itinerary]!;
      const pattern = patternKeys.add(calledAt.concat(flags, hops));
      patterns[pattern] ??= { stations: calledAt, flags, hops };
      return pattern;
    }
  );
  const trips = await mapPaced(drafts, pacer, (draft, index): ScheduleTrip => {
    const { calls, source } = draft;
    const pattern = patternOf(itineraryOf[index]!, calls.flags);
    const { hops } = patterns[pattern]!;
    return {
      pattern,
      labels: calls.labels,
      zone: source.zone,
      days: remember(trimmed, draft.days, trim),
      times: fillBlankTimes(calls.times, hops, built.track),
      sourceIds: draft.ids,
      number: source.name.number,
      routeName: source.name.routeName,
      fullName: source.name.fullName,
      colour: source.colour,
      route: source.route,
      corrections: calls.corrections,
      links: finishLinks(draft, tripIndexes),
    };
  });
  return {
    firstDay: calendarStart + first,
    dayCount: last - first + 1,
    stations: await mapPaced(stations, pacer, finishStation),
    patterns,
    trips,
    track: built.track,
    hops: built.counts,
  };
}
