import * as z from 'zod';

import { addTo, remember } from '../../common/collections';
import { compareText, eachPaced, mapPaced } from '../../common/paced';
import type { Pacer } from '../../common/pacer';
import type { Profile } from '../../profiles/profile';
import type { DraftStation } from '../../schedule/draft';
import type { StationStop } from '../../schedule/schedule';
import { knownZone } from '../../time/zone-database';
import type { FeedTables } from '../files/feed-tables';
import { badValue, type RowFault } from '../row-faults';
import { readJoinedStops } from './joined-stops';
import { readTwins, unknownId } from './rewritten-ids';
import { readTranslations } from './translations';
import {
  displayText,
  EXPECTED,
  parseCount,
  parseDecimal,
  plainLabel,
} from './values';

const stopSchema = z.object({
  stop_id: z.string().min(1),
  stop_code: z.string(),
  stop_name: displayText,
  stop_lat: z.string(),
  stop_lon: z.string(),
  stop_timezone: z.string(),
  stop_url: z.string(),
  parent_station: z.string(),
  platform_code: displayText.transform(plainLabel),
  source_stop_id: z.string(),
});

type StopRow = z.output<typeof stopSchema>;
type StopRows = ReadonlyMap<string, StopRow>;

export interface Stop extends StationStop {
  readonly station: DraftStation;
}

/** What a stop_id stands for in transfers.txt. */
interface Place {
  readonly station: DraftStation;
  /** It and the stops within it; one empty id if that is the whole station. */
  readonly stopIds: readonly string[];
}

export interface Stops {
  readonly places: ReadonlyMap<string, Place>;
  /** For each stop id its stop; undefined if it is unknown or has no place. */
  readonly stops: (Stop | undefined)[];
  /** By the index of each id that the table lacks, the fault of a call there. */
  readonly unknown: ReadonlyMap<number, RowFault>;
}

function degrees(text: string, most: number): number {
  const value = parseDecimal(text);
  return Math.abs(value) <= most ? value : NaN;
}
const latOf = (row: StopRow): number => degrees(row.stop_lat, 90);
const lonOf = (row: StopRow): number => degrees(row.stop_lon, 180);

function badPosition(row: StopRow): RowFault {
  const column = latOf(row) ? 'stop_lon' : 'stop_lat';
  return badValue(column, row[column], EXPECTED.degrees, 'bad position');
}

const stopOf = (row: StopRow): StationStop => ({
  id: row.source_stop_id || row.stop_id,
  platform: row.platform_code,
});

/** No other kind of address is safe to open. */
const isWebPage = (url: string): boolean => /^https?:\/\/[^\s/]\S*$/i.test(url);

const byStopId = (a: StopRow, b: StopRow): number =>
  compareText(a.stop_id, b.stop_id);

/** A boarding area lies in a platform, and that in a station. */
const LEVELS = 3;

/**
 * The stops called at, their parents and those parents' other platforms, in a
 * pass for each level.
 */
async function readRows(
  tables: FeedTables,
  stopIds: readonly string[]
): Promise<StopRows> {
  const rows = new Map<string, StopRow>();
  let wanted = new Set(stopIds);
  for (let level = 0; level < LEVELS && wanted.size > 0; level++) {
    const found = await tables.records('stops.txt', {
      id: 'stop_id',
      required: ['stop_id', 'stop_lat', 'stop_lon'],
      schema: stopSchema,
      isWanted: (field) =>
        wanted.has(field('stop_id')) ||
        (wanted.has(field('parent_station')) &&
          parseCount(field('location_type') || '0') === 0 &&
          !rows.has(field('stop_id'))),
    });
    for (const [id, row] of found) rows.set(id, row);
    wanted = new Set();
    for (const { parent_station: parent } of found.values()) {
      if (parent && !rows.has(parent)) wanted.add(parent);
    }
  }
  return rows;
}

function outermost(row: StopRow, rows: StopRows): StopRow {
  let top = row;
  for (let level = 1; level < LEVELS; level++) {
    top = rows.get(top.parent_station) ?? top;
  }
  return top;
}

/** Gives the function that finds the row of a stop's station. */
function stationFinder(
  rows: StopRows,
  { codeNamesStation }: Profile
): (row: StopRow) => StopRow {
  if (!codeNamesStation) return (row) => outermost(row, rows);
  const byCode = new Map<string, StopRow>();
  for (const row of [...rows.values()].sort(byStopId)) {
    const top = outermost(row, rows);
    if (top.stop_code) remember(byCode, top.stop_code, () => top);
  }
  return (row) => {
    const top = outermost(row, rows);
    return byCode.get(top.stop_code) ?? top;
  };
}

async function placesOf(
  rows: StopRows,
  pacer: Pacer,
  stationOf: (row: StopRow) => DraftStation | undefined
): Promise<Stops['places']> {
  const within = new Map<StopRow, string[]>();
  await eachPaced(rows.values(), pacer, (row) => {
    let outer: StopRow | undefined = row;
    for (let level = 0; outer && level < LEVELS; level++) {
      addTo(within, outer, stopOf(row).id);
      outer = rows.get(outer.parent_station);
    }
  });
  const places = new Map<string, Place>();
  await eachPaced(within, pacer, ([row, ids]) => {
    const station = stationOf(row);
    if (!station) return;
    const stopIds = ids.length < station.stops.length ? ids : [''];
    places.set(row.stop_id, { station, stopIds });
  });
  return places;
}

/** Adds its code to each name that several stations have. */
function tellApart(stations: Iterable<DraftStation>): void {
  const byName = new Map<string, DraftStation[]>();
  for (const station of stations) addTo(byName, station.name, station);
  for (const sameName of byName.values()) {
    if (sameName.length === 1) continue;
    for (const station of sameName) station.name += ` (${station.code})`;
  }
}

/** Feeds write 0, 0 for an unknown place; only a feed near there means it. */
function placeTest(rows: StopRows): (row: StopRow) => boolean {
  const offOrigin = (row: StopRow): number =>
    Math.abs(latOf(row)) + Math.abs(lonOf(row));
  const isNearOrigin = [...rows.values()].some(
    (row) => offOrigin(row) > 0 && offOrigin(row) < 30
  );
  return (row) => offOrigin(row) > 0 || (offOrigin(row) === 0 && isNearOrigin);
}

/** Reports the rows' texts and parents, and gives `Stops.unknown`. */
async function checkRows(
  tables: FeedTables,
  rows: StopRows,
  stopIds: readonly string[]
): Promise<Stops['unknown']> {
  const { faults } = tables;
  const parents = [...rows.values()].map((row) => row.parent_station);
  const twinOf = await readTwins(
    tables,
    ['stops.txt', 'stop_id'],
    [...stopIds, ...parents].filter((id) => id && !rows.has(id))
  );
  faults.countRows('stops.txt', rows.size);
  await eachPaced(rows.values(), tables.reading.pacer, (row) => {
    const { stop_name, stop_code, platform_code, parent_station: parent } = row;
    faults.checkTexts('stops.txt', { stop_name, stop_code, platform_code });
    const twin = parent && !rows.has(parent) && twinOf(parent);
    if (!twin) return;
    faults.add(
      'stops.txt',
      unknownId('parent_station', parent, 'stop_id', twin)
    );
  });
  const unknown = new Map<number, RowFault>();
  stopIds.forEach((id, index) => {
    if (rows.has(id)) return;
    unknown.set(index, unknownId('stop_id', id, 'stops.txt', twinOf(id)));
  });
  return unknown;
}

export async function readStops(
  tables: FeedTables,
  stopIds: readonly string[],
  profile: Profile
): Promise<Stops> {
  const { skip, pacer } = tables.reading;
  const rows = await readRows(tables, stopIds);
  const unknown = await checkRows(tables, rows, stopIds);
  const { byId, byName } = await readTranslations(tables, rows);
  const hasPlace = placeTest(rows);
  const publishedRowOf = stationFinder(rows, profile);
  const joinedRowOf = await readJoinedStops(
    tables,
    (id) => rows.get(id) && publishedRowOf(rows.get(id)!),
    (row) => ({ lat: hasPlace(row) ? latOf(row) : NaN, lon: lonOf(row) })
  );
  const stationRowOf = (row: StopRow): StopRow =>
    joinedRowOf(publishedRowOf(row));

  const children = new Map<StopRow, StopRow[]>();
  await eachPaced(rows.values(), pacer, (row) =>
    addTo(children, stationRowOf(row), row)
  );
  const stations = new Map<StopRow, DraftStation>();
  const zones = new Map<string, string | null>();
  await eachPaced(children, pacer, ([top, below]) => {
    const family = [top, ...below.sort(byStopId)];
    // At 0, 0 it keeps its calls, and is moved to its line later.
    const place =
      family.find(hasPlace) ??
      family.find((row) => latOf(row) === 0 && lonOf(row) === 0);
    if (!place) {
      return tables.faults.add('stops.txt', badPosition(top), below.length);
    }
    const tz = remember(zones, top.stop_timezone, knownZone);
    if (top.stop_timezone && !tz) skip('stops.txt: bad stop_timezone');
    const published = {
      id: top.stop_id,
      name: family.find((row) => row.stop_name)?.stop_name ?? top.stop_id,
      code: family.find((row) => row.stop_code)?.stop_code ?? '',
      lat: latOf(place),
      lon: lonOf(place),
    };
    const translations = [
      ...family.flatMap((row) => byId.get(row.stop_id) ?? []),
      ...(byName.get(published.name) ?? []),
    ];
    const { name, code, aliases } = profile.labelStation({
      translations,
      stopNames: below.flatMap((row) => (row === top ? [] : row.stop_name)),
      ...published,
    });
    // No leading spread: V8 would give each station a hidden class of its own.
    stations.set(top, {
      id: published.id,
      name,
      code,
      lat: published.lat,
      lon: published.lon,
      tz: tz ?? '',
      stops: below.map(stopOf),
      url: family.map((row) => row.stop_url).find(isWebPage),
      aliases: [...aliases, ...translations.map(({ text }) => text)],
    });
  });

  if (profile.codeTellsApart) tellApart(stations.values());

  const stops = await mapPaced(stopIds, pacer, (id) => {
    const row = rows.get(id);
    const station = row && stations.get(stationRowOf(row));
    return station && { station, ...stopOf(row) };
  });
  const places = await placesOf(rows, pacer, (row) =>
    stations.get(stationRowOf(row))
  );
  return { stops, unknown, places };
}
