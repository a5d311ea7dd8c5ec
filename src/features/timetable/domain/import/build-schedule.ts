import type { Pacer } from '@/core/pacer';

import type { Day } from '../days';
import { FeedRefusal } from '../feed-failure';
import { MARKETS } from '../markets/markets';
import { PLAIN_PROFILE, PROFILES } from '../markets/profiles';
import type { Schedule } from '../schedule';
import { CORRECTIONS } from '../schedule';
import { layTrack } from '../track/lay-track';
import { correctAmtrak } from './amtrak-corrections';
import { assemble } from './assemble';
import { buildCalendar } from './calendar';
import type { DraftTrip } from './draft';
import { dropDuplicateRuns } from './duplicates';
import { visitFeeds } from './files/find-feeds';
import type { ImportRequest } from './import-request';
import type { FeedTrips } from './join-stations';
import { joinStations } from './join-stations';
import { linkTrips } from './links';
import { mergeTrips } from './merge-trips';
import { compareText, eachPaced } from './paced';
import type { Feed } from './read-feed';
import { readFeed } from './read-feed';
import type { Reading } from './reading';
import type { Service } from './tables/services';

interface SourcedFeed extends Feed {
  readonly prefix: string;
}

/** Every feed in the files, with the market's first source first. */
async function readFeeds(
  { files, market }: ImportRequest,
  reading: Reading
): Promise<SourcedFeed[]> {
  const profile = market ? PROFILES[market] : PLAIN_PROFILE;
  const sourceIds = market ? MARKETS[market].feeds.map(({ id }) => id) : [];
  const feeds: (Feed & { source: string })[] = [];
  for (const file of files) {
    await visitFeeds(file.bytes, {
      reading,
      ignoredZips: profile.ignoredZips,
      visit: async (tables, trail) => {
        const path = [file.id, ...trail];
        const source =
          path.find((part) => sourceIds.includes(part)) ??
          (market ? file.id : (trail[0] ?? file.id));
        const feed = await readFeed(tables, path.join('/'), profile);
        feeds.push({ ...feed, source });
      },
    });
  }
  feeds.sort(
    (a, b) => sourceIds.indexOf(a.source) - sourceIds.indexOf(b.source)
  );
  return feeds.map((feed) => ({
    ...feed,
    prefix: feed.source === feeds[0]!.source ? '' : `${feed.source}:`,
  }));
}

/** Each feed's trips that run on some day. */
async function dateTrips(
  feeds: readonly SourcedFeed[],
  pacer: Pacer
): Promise<{ firstDay: Day; dated: FeedTrips[] }> {
  const services = new Set<Service>();
  for (const feed of feeds) {
    await eachPaced(feed.trips, pacer, (trip) => services.add(trip.service));
  }
  const calendar = await buildCalendar(services, pacer);
  const links = [] as const;
  const dated: FeedTrips[] = [];
  for (const feed of feeds) {
    const trips: DraftTrip[] = [];
    await eachPaced(feed.trips, pacer, (source) => {
      const { ids, course, service } = source;
      const days = calendar.days.get(service);
      if (days) trips.push({ source, ids, course, days, links });
    });
    dated.push({ prefix: feed.prefix, trips });
  }
  return { firstDay: calendar.firstDay, dated };
}

function noTrains(skipped: ReadonlyMap<string, number>): FeedRefusal {
  const [worst] = [...skipped].sort((a, b) => b[1] - a[1]);
  const hint = worst ? ` (${worst[1]} rows skipped for ${worst[0]})` : '';
  return new FeedRefusal('noTrains', `the feed has no trains${hint}`);
}

/** The steps of an import, in order. Throws a `FeedRefusal`. */
export async function buildSchedule(request: ImportRequest): Promise<Schedule> {
  const { pacer, loadRail, onProgress } = request;
  const skipped = new Map<string, number>();
  const totalBytes = request.files.reduce((n, file) => n + file.bytes.size, 0);
  let bytesRead = 0;
  const reading: Reading = {
    pacer,
    skip: (reason) => void skipped.set(reason, (skipped.get(reason) ?? 0) + 1),
    advance: (bytes) =>
      onProgress?.('reading', Math.min(1, (bytesRead += bytes) / totalBytes)),
  };

  const feeds = await readFeeds(request, reading);
  const { firstDay, dated } = await dateTrips(feeds, pacer);
  await joinStations(dated, pacer);
  const published = dated.flatMap((feed) => feed.trips);
  if (published.length === 0) throw noTrains(skipped);
  const { profile } = feeds[0]!;
  if (profile.hasAmtrakFaults) await correctAmtrak(published, firstDay, pacer);
  await linkTrips(published, profile.cutsTrains ?? false, pacer);
  const trips = await dropDuplicateRuns(
    await mergeTrips(published, pacer),
    reading
  );

  onProgress?.('track', 0);
  const { hops, ...schedule } = await assemble(
    trips,
    firstDay,
    (track) => layTrack({ ...track, loadRail }, pacer),
    pacer
  );
  onProgress?.('track', 1);
  return {
    ...schedule,
    report: {
      skipped: Object.fromEntries(
        [...skipped].sort((a, b) => compareText(a[0], b[0]))
      ),
      hops,
      corrections: CORRECTIONS.filter((correction) =>
        schedule.trips.some((trip) => trip.corrections.includes(correction))
      ),
      attributions: [...new Set(feeds.flatMap((f) => f.attributions))].sort(),
      isSample: feeds.some((feed) => feed.isSample),
    },
  };
}
