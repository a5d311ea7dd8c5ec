import { ZipPassThrough } from 'fflate';

import { remember } from '../common/collections';
import { ListPool } from '../common/pools';
import { SAMPLE_FEED_ID } from '../gtfs/import-request';
import { MIRROR_FORMAT, ORIGINS_TABLE } from '../gtfs/mirror-format';
import type { Market } from '../markets/market';
import { noteFiles } from '../schedule/feed-notes';
import {
  ESTIMATED_TIME,
  NO_DROP_OFF,
  NO_PICKUP,
  REQUEST_DROP_OFF,
  REQUEST_PICKUP,
  type Schedule,
  type ScheduleTrip,
} from '../schedule/schedule';
import { formatGtfsTime } from '../time/gtfs-time';
import { calendarTables } from './calendar-tables';
import { type Row, type Table, zipPieces } from './gtfs-zip';
import { inOneZone } from './one-zone';
import { type StopTables, stopTables, uniqueIds } from './stop-tables';
import { trackFiles } from './track-tables';
import { transferRows } from './transfer-table';

const RAIL = 2;
const ON_REQUEST = 3;

function* callRows(
  { trips, patterns }: Schedule,
  tripIds: readonly string[],
  { stopIds }: StopTables
): Table {
  yield [
    'trip_id',
    'arrival_time',
    'departure_time',
    'stop_id',
    'stop_sequence',
    'pickup_type',
    'drop_off_type',
    'platform_code',
    'stop_headsign',
  ];
  for (const [index, { pattern, labels, times }] of trips.entries()) {
    const { stations, flags } = patterns[pattern]!;
    for (let call = 0; call < stations.length; call++) {
      const has = (flag: number): boolean => (flags[call]! & flag) !== 0;
      const boarding = (barred: number, request: number): number =>
        has(request) && !has(barred) ? ON_REQUEST : Number(has(barred));
      const timeAt = (at: number): string =>
        has(ESTIMATED_TIME) ? '' : formatGtfsTime(times[at]!);
      yield [
        tripIds[index]!,
        timeAt(call * 2),
        timeAt(call * 2 + 1),
        stopIds[stations[call]!]!.get(labels.stopIds[call]!)!,
        labels.sequences[call]!,
        boarding(NO_PICKUP, REQUEST_PICKUP),
        boarding(NO_DROP_OFF, REQUEST_DROP_OFF),
        labels.platforms[call]!,
        labels.headsigns?.[call] ?? '',
      ];
    }
  }
}

/** The tables about trips, and the services and shapes that they number. */
function tripFiles(
  schedule: Schedule,
  tripIds: readonly string[],
  { stopIds }: StopTables
): Record<string, Table | Uint8Array> {
  const services = new ListPool();
  const shapes = new ListPool();
  const routes = new Map<string, Row>();
  const trips: Row[] = [
    [
      'route_id',
      'service_id',
      'trip_id',
      'trip_short_name',
      'trip_long_name',
      'shape_id',
    ],
  ];
  const origins: Row[] = [['trip_id', 'source_trip_id', 'corrections']];
  const routeIds: string[] = [];
  schedule.trips.forEach((trip, index) => {
    const id = tripIds[index]!;
    const route = [
      trip.zone,
      trip.routeName,
      RAIL,
      trip.colour,
      trip.route?.id ?? '',
      trip.route?.agencyId ?? '',
    ];
    const [routeId] = remember(routes, route.join('\0'), () => [
      routes.size,
      ...route,
    ]);
    trips.push([
      routeId!,
      services.add(Array.from(trip.days)),
      id,
      trip.number,
      trip.fullName,
      shapes.add(Array.from(schedule.patterns[trip.pattern]!.hops)),
    ]);
    for (const sourceId of trip.sourceIds) {
      origins.push([id, sourceId, trip.corrections.join(' ')]);
    }
    routeIds.push(String(routeId));
  });
  return {
    'routes.txt': [
      [
        'route_id',
        'agency_id',
        'route_long_name',
        'route_type',
        'route_color',
        'source_route_id',
        'source_agency_id',
      ],
      ...routes.values(),
    ],
    'trips.txt': trips,
    'transfers.txt': transferRows(schedule, { tripIds, routeIds, stopIds }),
    [ORIGINS_TABLE]: origins,
    ...calendarTables(
      services.lists.map((days) => Uint8Array.from(days)),
      schedule.firstDay
    ),
    ...trackFiles(shapes.lists, schedule),
  };
}

function creditTables(
  { trips, report }: Schedule,
  { name, feeds }: Market
): Record<string, Table> {
  const { homepage } = feeds[0]!;
  const credits = feeds.map(({ credit, licence }) =>
    licence ? `${credit} (${licence})` : credit
  );
  const zones = new Set(trips.map((trip) => trip.zone));
  return {
    'feed_info.txt': [
      [
        'feed_publisher_name',
        'feed_publisher_url',
        'feed_lang',
        'feed_id',
        'mirror_format',
      ],
      [
        [...new Set(credits)].join('; '),
        homepage,
        'mul',
        report.isSample ? SAMPLE_FEED_ID : '',
        MIRROR_FORMAT,
      ],
    ],
    'agency.txt': [
      ['agency_id', 'agency_name', 'agency_url', 'agency_timezone'],
      ...[...zones].map((zone) => [zone, `Trains: ${name}`, homepage, zone]),
    ],
    'attributions.txt': [
      ['organization_name', 'is_producer'],
      ...report.attributions.map((organisation) => [organisation, 1]),
    ],
  };
}

/** GTFS has no negative time: such a trip stays as published, for the import to correct. */
function writable(trip: ScheduleTrip): ScheduleTrip {
  const { times, corrections } =
    (trip.times[0]! < 0 && trip.uncorrected) || trip;
  return { ...trip, times, corrections };
}

export function mirrorFiles(
  published: Schedule,
  market: Market
): Record<string, Table | Uint8Array> {
  const schedule = inOneZone({
    ...published,
    trips: published.trips.map(writable),
  });
  const unique = uniqueIds();
  const tripIds = schedule.trips.map((trip) => unique(trip.sourceIds[0]!));
  const stops = stopTables(schedule);
  return {
    ...creditTables(schedule, market),
    ...noteFiles(schedule.report),
    ...stops.tables,
    ...tripFiles(schedule, tripIds, stops),
    'stop_times.txt': callRows(schedule, tripIds, stops),
  };
}

/** The pieces of a GTFS zip from which the import reads the same schedule. */
export const writeMirror = (
  schedule: Schedule,
  market: Market
): Iterable<Uint8Array> => zipPieces(mirrorFiles(schedule, market));

/** For the import alone, which needs neither shapes.txt nor compression. */
export function writeQuickMirror(
  schedule: Schedule,
  market: Market
): Iterable<Uint8Array> {
  const files = mirrorFiles(schedule, market);
  delete files['shapes.txt'];
  return zipPieces(files, ZipPassThrough);
}
