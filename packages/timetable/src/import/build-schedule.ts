import { compareText, eachPaced } from '../common/paced';
import { feedStartsOf, keepEarlierRuns } from '../editions/earlier-runs';
import { portableUnpacker } from '../gtfs/files/unpacker';
import type { ImportContext } from '../gtfs/import-context';
import type { ImportRequest } from '../gtfs/import-request';
import { noTrains, readMarket } from '../gtfs/read-market';
import { PLAIN_PROFILE, PROFILES } from '../profiles/profiles';
import type { TrackBuilder } from '../schedule/draft';
import {
  type Correction,
  CORRECTIONS,
  type Schedule,
} from '../schedule/schedule';
import { buildTrack } from '../track/build-track';
import { assemble } from './assemble';
import { dateTrips } from './date-trips';
import { dropDuplicateRuns } from './duplicates';
import { joinStations } from './join-stations';
import { linkTrips } from './links';
import { mergeTrips } from './merge-trips';
import { moveMisplacedStops } from './misplaced-stops';

/** The steps of an import, in order. Throws a `FeedError`. */
export async function buildSchedule(request: ImportRequest): Promise<Schedule> {
  const { pacer, loadRail, onProgress } = request;
  const skipped = new Map<string, number>();
  const totalBytes = request.files.reduce((n, file) => n + file.bytes.size, 0);
  let bytesRead = 0;
  const reading: ImportContext = {
    pacer,
    unpacker: request.unpacker ?? portableUnpacker,
    skip: (reason) => void skipped.set(reason, (skipped.get(reason) ?? 0) + 1),
    advance: (bytes) =>
      onProgress?.('reading', Math.min(1, (bytesRead += bytes) / totalBytes)),
  };

  const { feeds, notes } = await readMarket(request, reading);
  const { firstDay, byFeed } = await dateTrips(feeds, pacer);
  await joinStations(
    byFeed.map((trips, i) => ({ prefix: feeds[i]!.prefix, trips })),
    pacer
  );
  const feedStarts = await feedStartsOf(byFeed, firstDay, pacer);
  const published = byFeed.flat();
  if (published.length === 0) throw noTrains(skipped);
  const { profile, mirror, isSample } = feeds[0]!;
  const misplacedStops = await moveMisplacedStops(published, pacer);
  // By the market, since a mirror may be older than some of the corrections.
  const { correctTrips, correctRuns } =
    request.market && !isSample ? PROFILES[request.market] : PLAIN_PROFILE;
  await correctTrips?.(published, firstDay, pacer);
  await linkTrips(
    published,
    {
      cutsTrains: !!profile.cutsTrains,
      isMirror: feeds.every((feed) => feed.isMirror),
    },
    pacer
  );
  const trips = await dropDuplicateRuns(
    await mergeTrips(published, pacer),
    reading
  );

  onProgress?.('track', 0);
  const buildAnew: TrackBuilder = (stations, itineraries, shapes) =>
    buildTrack(
      { stations, itineraries, shapes: shapes.map((s) => s.coords), loadRail },
      pacer
    );
  const { hops, ...assembled } = await assemble(
    trips,
    firstDay,
    (feeds.length === 1 && mirror?.buildTrack) || buildAnew,
    pacer
  );
  const schedule = correctRuns
    ? { ...assembled, trips: await correctRuns(assembled, pacer) }
    : assembled;
  onProgress?.('track', 1);
  const made = new Set<Correction>();
  await eachPaced(schedule.trips, pacer, ({ corrections }) => {
    for (const correction of corrections) made.add(correction);
  });
  const own: Schedule = {
    ...schedule,
    report: {
      ...notes,
      ...(request.market && { market: request.market }),
      skipped: Object.fromEntries(
        [...skipped].sort((a, b) => compareText(a[0], b[0]))
      ),
      hops,
      corrections: CORRECTIONS.filter((correction) => made.has(correction)),
      ...(misplacedStops.length > 0 && { misplacedStops }),
      attributions: [...new Set(feeds.flatMap((f) => f.attributions))].sort(),
      isSample: feeds.some((feed) => feed.isSample),
    },
  };
  return keepEarlierRuns(own, feedStarts, request);
}
