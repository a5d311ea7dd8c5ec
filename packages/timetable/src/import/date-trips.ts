import { addTo, remember, rememberPairs } from '../common/collections';
import { eachPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import type { Feed } from '../gtfs/read-feed';
import {
  type DraftTrip,
  type FeedTrip,
  NO_LINKS,
  type TripCalls,
} from '../schedule/draft';
import type { CallLabels } from '../schedule/schedule';
import {
  type DaySet,
  isWithin,
  overlap,
  within,
  without,
} from '../time/day-sets';
import type { Day } from '../time/days';
import { buildCalendar, type Calendar } from './calendar';

interface Part {
  days: DaySet;
  /** By call; null where the overrides contradict each other. */
  readonly platforms: (string | null | undefined)[];
}

interface Override {
  readonly call: number;
  readonly platform: string;
}

/** A trip's overrides, by the days on which they apply. */
function overridesOf(
  { calls, overrides = [] }: FeedTrip,
  { services, stops }: Feed,
  calendar: Calendar
): Map<DaySet, Override[]> {
  const byDays = new Map<DaySet, Override[]>();
  const sequences = calls.labels.sequences as readonly number[];
  for (let row = 0; row < overrides.length; row += 3) {
    const call = sequences.indexOf(overrides[row]!);
    const service = services[overrides[row + 1]!];
    const stop = stops[overrides[row + 2]!];
    const days = service && calendar.days.get(service);
    if (days && stop && stop.station === calls.stations[call]) {
      addTo(byDays, days, { call, platform: stop.platform });
    }
  }
  return byDays;
}

/** Divides a trip's days into parts that each have one platform at each call. */
function partsOf(
  days: DaySet,
  callCount: number,
  byDays: ReadonlyMap<DaySet, readonly Override[]>
): Part[] {
  const parts: Part[] = [
    { days, platforms: new Array(callCount).fill(undefined) },
  ];
  byDays.forEach((overrides, applies) => {
    for (let i = parts.length - 1; i >= 0; i--) {
      const part = parts[i]!;
      if (part.days !== applies) {
        if (!overlap(part.days, applies)) continue;
        if (!isWithin(part.days, applies)) {
          const rest = without(part.days, applies);
          parts.push({ days: rest, platforms: part.platforms.slice() });
          part.days = within(part.days, applies);
        }
      }
      for (const { call, platform } of overrides) {
        const known = part.platforms[call];
        part.platforms[call] =
          known === undefined || known === platform ? platform : null;
      }
    }
  });
  return parts;
}

/** Gives calls a part's platforms. Equal labels and calls stay one object. */
function platformSetter(): (calls: TripCalls, part: Part) => TripCalls {
  const variants = new Map<CallLabels, Map<string, CallLabels>>();
  const withLabels = rememberPairs((labels: CallLabels, calls: TripCalls) => ({
    ...calls,
    labels,
  }));
  return (calls, part) => {
    const own = calls.labels;
    const platforms = own.platforms.map(
      (usual, i) => part.platforms[i] || usual
    );
    const labels = remember(
      remember(variants, own, () => new Map()),
      platforms.join('\0'),
      () => ({ ...own, platforms })
    );
    return withLabels(labels, calls);
  };
}

async function dateFeed(
  feed: Feed,
  calendar: Calendar,
  pacer: Pacer
): Promise<DraftTrip[]> {
  const trips: DraftTrip[] = [];
  const withPlatforms = platformSetter();
  const add = (source: FeedTrip, calls: TripCalls, days: DaySet): void =>
    void trips.push({ source, ids: source.ids, calls, days, links: NO_LINKS });
  await eachPaced(feed.trips, pacer, (source) => {
    const { calls } = source;
    const days = calendar.days.get(source.service);
    if (!days) return;
    if (!source.overrides) return add(source, calls, days);
    const overrides = overridesOf(source, feed, calendar);
    for (const part of partsOf(days, calls.stations.length, overrides)) {
      add(source, withPlatforms(calls, part), part.days);
    }
  });
  return trips;
}

interface DatedTrips {
  /** The day that bit 0 of every set stands for. */
  readonly firstDay: Day;
  /** For each feed, its trips that run on some day. */
  readonly byFeed: readonly DraftTrip[][];
}

export async function dateTrips(
  feeds: readonly Feed[],
  pacer: Pacer
): Promise<DatedTrips> {
  const calendar = await buildCalendar(
    feeds.flatMap((feed) => feed.services),
    pacer
  );
  const byFeed: DraftTrip[][] = [];
  for (const feed of feeds) byFeed.push(await dateFeed(feed, calendar, pacer));
  return { firstDay: calendar.firstDay, byFeed };
}
