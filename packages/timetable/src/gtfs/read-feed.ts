import { eachPaced } from '../common/paced';
import { TextPool } from '../common/pools';
import type { Profile } from '../profiles/profile';
import { PLAIN_PROFILE } from '../profiles/profiles';
import {
  departureOf,
  type DraftShape,
  type FeedTrip,
  type Service,
  shifted,
} from '../schedule/draft';
import { callChecker } from './check-calls';
import type { FeedTables } from './files/feed-tables';
import {
  MIRROR_PROFILE,
  type MirrorExtras,
  readMirrorExtras,
} from './read-mirror';
import { type About, readAbout } from './tables/about';
import { NO_CALLS } from './tables/call-lists';
import { readFrequencies } from './tables/frequencies';
import {
  checkOverrideIds,
  readPlatformOverrides,
} from './tables/platform-overrides';
import { readRoutes } from './tables/routes';
import { readServices } from './tables/services';
import { readShapes } from './tables/shapes';
import { readStopTimes } from './tables/stop-times';
import { readStops, type Stop } from './tables/stops';
import { readTransfers } from './tables/transfers';
import { readTrips, type TripRow } from './tables/trips';
import { reportCalls, serviceReporter } from './trip-faults';

export interface Feed extends About {
  /** The profile that it was read by. */
  readonly profile: Profile;
  readonly trips: readonly FeedTrip[];
  /** What a trip's `overrides` index. */
  readonly services: readonly (Service | undefined)[];
  readonly stops: readonly (Stop | undefined)[];
  readonly mirror?: MirrorExtras;
}

async function shapesOf(
  tables: FeedTables,
  trips: Iterable<TripRow>,
  feedName: string
): Promise<Map<string, DraftShape>> {
  const ids = new Set<string>();
  await eachPaced(trips, tables.reading.pacer, (trip) => ids.add(trip.shapeId));
  ids.delete('');
  const shapes = new Map<string, DraftShape>();
  for (const [id, coords] of await readShapes(tables, ids)) {
    shapes.set(id, { key: `${feedName}\0${id}`, coords });
  }
  return shapes;
}

/** Reads a feed's rows that belong to trains. `name` is unique in an import. */
export async function readFeed(
  tables: FeedTables,
  name: string,
  marketProfile: Profile
): Promise<Feed> {
  const { faults, reading } = tables;
  const about = await readAbout(tables);
  const ownProfile = about.isSample ? PLAIN_PROFILE : marketProfile;
  const profile = about.isMirror ? MIRROR_PROFILE : ownProfile;
  const mirror = about.isMirror ? await readMirrorExtras(tables) : undefined;

  const serviceIds = new TextPool();
  const stopIds = new TextPool();
  const routes = await readRoutes(tables, profile);
  const rows = await readTrips(tables, routes, serviceIds, profile);
  if (rows.size === 0) {
    faults.refuseIfUnreadable();
    return { ...about, profile, trips: [], services: [], stops: [] };
  }
  const overrides = await readPlatformOverrides(
    tables,
    rows,
    serviceIds,
    stopIds
  );
  const services = await readServices(tables, serviceIds);
  const stopTimes = await readStopTimes(tables, rows, stopIds);
  const stopTable = await readStops(tables, stopIds.texts, profile);
  const { stops } = stopTable;
  checkOverrideIds(tables, overrides, 'service_id', serviceIds.texts, services);
  checkOverrideIds(tables, overrides, 'stop_id', stopIds.texts, stops);
  const frequencies = await readFrequencies(tables, rows, stopTimes);
  const transfers = await readTransfers(tables, {
    trips: rows,
    routes,
    places: stopTable.places,
    mirror,
  });
  const shapes =
    mirror?.shapes ?? (await shapesOf(tables, rows.values(), name));

  const check = callChecker(stopTimes.texts, stops);
  const reportService = serviceReporter(tables, serviceIds.texts, services);
  const trips: FeedTrip[] = [];
  await eachPaced(rows.values(), reading.pacer, (row) => {
    const service = services[row.service];
    if (!service) return reportService(row.service);
    const published = stopTimes.calls.get(row) ?? NO_CALLS;
    const checked = check(published);
    reportCalls(tables, row.id, published, checked, stopTable);
    const { calls } = checked;
    if (!calls) return;
    const trainName = profile.rename
      ? profile.rename(row.name, calls.labels.stopIds[0]!)
      : row.name;
    if (!trainName) return;
    const origin = mirror?.origins.get(row.id);
    const runs = frequencies
      .get(row)
      ?.map((start) => shifted(calls, start - departureOf(calls)));
    for (const run of runs ?? [calls]) {
      const trip: FeedTrip = {
        ids: origin?.ids ?? [row.id],
        name: trainName,
        colour: row.route.colour,
        route: mirror ? row.route.source : row.route,
        zone: row.route.zone,
        calls: origin ? { ...run, corrections: origin.corrections } : run,
        shape: shapes.get(row.shapeId),
        service,
        block: row.blockId && `${name}\0${row.blockId}`,
        overrides: overrides.get(row),
        transfers: transfers.get(row),
      };
      trips.push(trip);
    }
  });
  faults.refuseIfUnreadable();
  return { ...about, profile, trips, services, stops, mirror };
}
