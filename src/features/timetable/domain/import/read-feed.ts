import type { Profile } from '../markets/profile';
import { PLAIN_PROFILE } from '../markets/profiles';
import { addTo } from './collections';
import { callChecker } from './courses';
import type { DraftShape, FeedTrip } from './draft';
import { departureOf, shifted } from './draft';
import type { FeedTables } from './files/feed-tables';
import { SAMPLE_FEED_ID } from './import-request';
import { eachPaced } from './paced';
import { readAbout } from './tables/about';
import { readFrequencies } from './tables/frequencies';
import { readRoutes } from './tables/routes';
import { readServices } from './tables/services';
import { readShapes } from './tables/shapes';
import { readStopTimes } from './tables/stop-times';
import { readStops } from './tables/stops';
import type { Transfer } from './tables/transfers';
import { readTransfers } from './tables/transfers';
import type { TripRow } from './tables/trips';
import { readTrips } from './tables/trips';

export interface Feed {
  /** Unique among the feeds of one import. */
  readonly name: string;
  /** The profile that it was read by. */
  readonly profile: Profile;
  readonly trips: readonly FeedTrip[];
  readonly attributions: readonly string[];
  readonly isSample: boolean;
}

function noteTransfers(
  transfers: readonly Transfer[],
  runs: ReadonlyMap<TripRow, FeedTrip[]>
): void {
  for (const { from, to, staysAboard } of transfers) {
    for (const trip of runs.get(from) ?? []) {
      const rules = (trip.transfers ??= new Map());
      for (const next of runs.get(to) ?? []) {
        rules.set(next, staysAboard && rules.get(next) !== false);
      }
    }
  }
}

/** Reads the rows of one feed that belong to trains. */
export async function readFeed(
  tables: FeedTables,
  name: string,
  marketProfile: Profile
): Promise<Feed> {
  const { skip, pacer } = tables.reading;
  const { feedId, attributions } = await readAbout(tables);
  const isSample = feedId === SAMPLE_FEED_ID;
  const profile = isSample ? PLAIN_PROFILE : marketProfile;
  const feed = { name, profile, attributions, isSample };

  const rows = await readTrips(
    tables,
    await readRoutes(tables, profile),
    profile
  );
  if (rows.size === 0) return { ...feed, trips: [] };
  const serviceIds = new Set<string>();
  const shapeIds = new Set<string>();
  await eachPaced(rows.values(), pacer, (row) => {
    serviceIds.add(row.serviceId);
    if (row.shapeId) shapeIds.add(row.shapeId);
  });
  const services = await readServices(tables, serviceIds);
  const stopTimes = await readStopTimes(tables, rows);
  const stops = await readStops(tables, stopTimes.stopIds, profile);
  const frequencies = await readFrequencies(tables, rows);
  const transfers = await readTransfers(tables, rows);
  const shapes = new Map<string, DraftShape>();
  for (const [id, coords] of await readShapes(tables, shapeIds)) {
    shapes.set(id, { key: `${name}\0${id}`, coords });
  }

  const check = callChecker(stopTimes, stops);
  const trips: FeedTrip[] = [];
  const runs = new Map<TripRow, FeedTrip[]>();
  await eachPaced(rows.values(), pacer, (row) => {
    const service = services.get(row.serviceId);
    if (!service) return skip('trips.txt: unknown service_id');
    const calls = stopTimes.calls.get(row);
    const { course, faults } = calls ? check(calls) : { faults: [] };
    for (const fault of faults) skip(fault);
    if (!course) return skip('trips.txt: fewer than two calls');
    const trainName = profile.rename
      ? profile.rename(row.name, course.labels.stopIds[0]!)
      : row.name;
    if (!trainName) return;
    const courses = frequencies
      .get(row)
      ?.map((start) => shifted(course, start - departureOf(course)));
    for (const run of courses ?? [course]) {
      const trip: FeedTrip = {
        ids: [row.id],
        name: trainName,
        colour: row.route.colour,
        zone: row.route.zone,
        course: run,
        shape: shapes.get(row.shapeId),
        service,
        block: row.blockId && `${name}\0${row.blockId}`,
        transfers: undefined,
      };
      trips.push(trip);
      if (transfers.length > 0) addTo(runs, row, trip);
    }
  });
  noteTransfers(transfers, runs);
  return { ...feed, trips };
}
