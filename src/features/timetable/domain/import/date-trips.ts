import type { Pacer } from '@/core/pacer';

import type { Day } from '../days';
import type { Calendar } from './calendar';
import { buildCalendar } from './calendar';
import { remember } from './collections';
import { isWithin, overlap, within, without } from './day-sets';
import type { Course, DaySet, DraftTrip, FeedTrip } from './draft';
import { eachPaced } from './paced';
import type { Feed } from './read-feed';

interface Part {
  days: DaySet;
  /** By call; null where the overrides contradict each other. */
  readonly platforms: (string | null | undefined)[];
}

const NO_LINKS = [] as const;

/** Divides a trip's days into parts that each have one platform at each call. */
function partsOf(
  { course, overrides = [] }: FeedTrip,
  days: DaySet,
  feed: Feed,
  calendar: Calendar
): Part[] {
  const parts: Part[] = [{ days, platforms: [] }];
  const sequences = course.labels.sequences as readonly number[];
  for (let row = 0; row < overrides.length; row += 3) {
    const call = sequences.indexOf(overrides[row]!);
    const service = feed.services[overrides[row + 1]!];
    const stop = feed.stops[overrides[row + 2]!];
    const applies = service && calendar.days.get(service);
    if (!applies || !stop || stop.station !== course.stations[call]) continue;
    for (let i = parts.length - 1; i >= 0; i--) {
      const part = parts[i]!;
      if (!overlap(part.days, applies)) continue;
      if (!isWithin(part.days, applies)) {
        const rest = without(part.days, applies);
        parts.push({ days: rest, platforms: part.platforms.slice() });
        part.days = within(part.days, applies);
      }
      const known = part.platforms[call];
      part.platforms[call] =
        known === undefined || known === stop.platform ? stop.platform : null;
    }
  }
  return parts;
}

async function dateFeed(
  feed: Feed,
  calendar: Calendar,
  pacer: Pacer
): Promise<DraftTrip[]> {
  const trips: DraftTrip[] = [];
  const variants = new Map<Course, Map<string, Course>>();
  const withPlatforms = (course: Course, part: Part): Course => {
    const { labels } = course;
    const platforms = labels.platforms.map(
      (own, i) => part.platforms[i] || own
    );
    return remember(
      remember(variants, course, () => new Map()),
      platforms.join('\0'),
      () => ({ ...course, labels: { ...labels, platforms } })
    );
  };
  await eachPaced(feed.trips, pacer, (source) => {
    const { ids, course } = source;
    const days = calendar.days.get(source.service);
    if (!days) return;
    const whole: DraftTrip = { source, ids, course, days, links: NO_LINKS };
    if (!source.overrides) return void trips.push(whole);
    for (const part of partsOf(source, days, feed, calendar)) {
      const own = withPlatforms(course, part);
      trips.push({
        source,
        ids,
        course: own,
        days: part.days,
        links: NO_LINKS,
      });
    }
  });
  return trips;
}

export interface DatedTrips {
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
