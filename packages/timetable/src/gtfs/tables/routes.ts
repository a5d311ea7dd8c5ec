import * as z from 'zod';

import { FeedError } from '../../common/feed-failure';
import type { Profile, PublishedRoute } from '../../profiles/profile';
import { isRailType } from '../../schedule/route-type';
import type { RouteIds } from '../../schedule/schedule';
import { knownZone } from '../../time/zone-database';
import type { FeedTables } from '../files/feed-tables';
import { badValue } from '../row-faults';
import { twinFinder, unknownId } from './rewritten-ids';
import { displayText, EXPECTED, parseCount } from './values';

const agencySchema = z.object({
  agency_name: displayText,
  agency_timezone: z.string(),
});

const routeSchema = z.object({
  route_id: z.string().min(1),
  agency_id: z.string(),
  source_route_id: z.string(),
  source_agency_id: z.string(),
  route_short_name: displayText,
  route_long_name: displayText,
  route_type: z.string(),
  route_color: z
    .string()
    .transform((colour) => colour.replace('#', '').toUpperCase())
    // White is what the format assumes where a feed gives no colour.
    .pipe(z.string().regex(/^(?!FFFFFF)[0-9A-F]{6}$/))
    .catch(''),
});

export interface TrainRoute extends PublishedRoute {
  readonly zone: string;
  readonly colour: string;
  /** In a mirror, the publisher's ids. */
  readonly source: RouteIds;
}

/** Every route by id: null if it is not a train's. */
export async function readRoutes(
  tables: FeedTables,
  profile: Profile
): Promise<Map<string, TrainRoute | null>> {
  const { faults } = tables;
  const agencies = await tables.records('agency.txt', {
    id: 'agency_id',
    required: ['agency_timezone'],
    schema: agencySchema,
  });
  // A feed's agencies share one zone, so any of them can give it.
  const [feedZone] = [...agencies.values()]
    .flatMap((agency) => knownZone(agency.agency_timezone) ?? [])
    .sort();
  if (!feedZone) {
    throw new FeedError(
      'badTable',
      'agency.txt names no known time zone in agency_timezone'
    );
  }
  const [soleAgency] = agencies.size === 1 ? agencies.values() : [];
  const [soleAgencyId = ''] = agencies.size === 1 ? agencies.keys() : [];

  const rows = await tables.records('routes.txt', {
    id: 'route_id',
    required: ['route_id', 'route_type'],
    schema: routeSchema,
  });
  const routes = new Map<string, TrainRoute | null>();
  const trainRoutes: TrainRoute[] = [];
  const agencyTwinOf = twinFinder(() => agencies.keys());
  for (const [id, row] of rows) {
    routes.set(id, null);
    const type = parseCount(row.route_type);
    if (type >= 0 && !isRailType(type) && type !== profile.extraRailType)
      continue;
    faults.countRows('routes.txt', 1);
    if (type < 0) {
      faults.add(
        'routes.txt',
        badValue('route_type', row.route_type, EXPECTED.count)
      );
      routes.delete(id);
      continue;
    }
    const agency = agencies.get(row.agency_id) ?? soleAgency;
    const twin = !agency && agencyTwinOf(row.agency_id);
    if (twin) {
      faults.add(
        'routes.txt',
        unknownId('agency_id', row.agency_id, 'agency.txt', twin)
      );
    }
    const { route_short_name, route_long_name } = row;
    faults.checkTexts('routes.txt', { route_short_name, route_long_name });
    const route: TrainRoute = {
      id,
      agencyId: row.agency_id || soleAgencyId,
      agency: agency?.agency_name ?? '',
      shortName: row.route_short_name,
      longName: row.route_long_name,
      zone: knownZone(agency?.agency_timezone ?? '') ?? feedZone,
      colour: row.route_color,
      source: { id: row.source_route_id, agencyId: row.source_agency_id },
    };
    if (profile.isTrainRoute?.(route) ?? true) trainRoutes.push(route);
  }
  for (const name of new Set(trainRoutes.map((route) => route.agency))) {
    faults.countRows('agency.txt', 1);
    faults.checkTexts('agency.txt', { agency_name: name });
  }
  const coloursDiffer =
    profile.keepsColours || new Set(trainRoutes.map((r) => r.colour)).size > 1;
  for (const route of trainRoutes) {
    routes.set(route.id, coloursDiffer ? route : { ...route, colour: '' });
  }
  return routes;
}
