import * as z from 'zod';

import type { Profile } from '../../markets/profile';
import type { StationStop } from '../../schedule';
import { addTo, detach, remember } from '../collections';
import type { DraftStation } from '../draft';
import type { FeedTables } from '../files/feed-tables';
import { compareText, eachPaced } from '../paced';
import { displayText, knownZone, oneLine, withoutPoint } from './values';

const degrees = (most: number): z.ZodType<number, string> =>
  z
    .string()
    .min(1)
    .transform(Number)
    .pipe(z.number().min(-most).max(most))
    .catch(NaN);

const stopSchema = z.object({
  stop_id: z.string().min(1),
  stop_code: z.string(),
  stop_name: displayText,
  stop_lat: degrees(90),
  stop_lon: degrees(180),
  stop_timezone: z.string(),
  parent_station: z.string(),
  platform_code: displayText.transform(withoutPoint),
  source_stop_id: z.string(),
});

type StopRow = z.output<typeof stopSchema>;
type StopRows = ReadonlyMap<string, StopRow>;

export interface Stop extends StationStop {
  readonly station: DraftStation;
}

const stopOf = (row: StopRow): StationStop => ({
  id: row.source_stop_id || row.stop_id,
  platform: row.platform_code,
});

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
          +field('location_type') === 0 &&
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

/** Adds its code to each name that several stations have. */
function tellApart(stations: Iterable<DraftStation>): void {
  const byName = new Map<string, DraftStation[]>();
  for (const station of stations) addTo(byName, station.name, station);
  for (const namesakes of byName.values()) {
    if (namesakes.length === 1) continue;
    for (const station of namesakes) station.name += ` (${station.code})`;
  }
}

/** Feeds write 0, 0 for an unknown place; only a feed near there means it. */
function placeTest(rows: StopRows): (row: StopRow) => boolean {
  const offOrigin = (row: StopRow): number =>
    Math.abs(row.stop_lat) + Math.abs(row.stop_lon);
  const isNearOrigin = [...rows.values()].some(
    (row) => offOrigin(row) > 0 && offOrigin(row) < 30
  );
  return (row) => offOrigin(row) > 0 || (offOrigin(row) === 0 && isNearOrigin);
}

interface Translations {
  readonly byId: Map<string, string[]>;
  readonly byName: Map<string, string[]>;
}

/** Station names in other languages, from either form of the table. */
async function readTranslations(
  tables: FeedTables,
  rows: StopRows
): Promise<Translations> {
  const names = new Set([...rows.values()].map((row) => row.stop_name));
  const found: Translations = { byId: new Map(), byName: new Map() };
  await tables.each('translations.txt', [], (field) => {
    const oldKey = field('trans_id');
    if (!oldKey && field('field_name') !== 'stop_name') return;
    const text = detach(oneLine(field('translation')));
    const name = oneLine(oldKey || field('field_value'));
    const id = field('record_id');
    if (rows.has(id)) addTo(found.byId, detach(id), text);
    else if (names.has(name)) addTo(found.byName, detach(name), text);
  });
  return found;
}

/** For each stop id its stop; undefined if it is unknown or has no place. */
export async function readStops(
  tables: FeedTables,
  stopIds: readonly string[],
  profile: Profile
): Promise<(Stop | undefined)[]> {
  const { skip, pacer } = tables.reading;
  const rows = await readRows(tables, stopIds);
  const { byId, byName } = await readTranslations(tables, rows);
  const hasPlace = placeTest(rows);
  const stationRowOf = stationFinder(rows, profile);

  const children = new Map<StopRow, StopRow[]>();
  await eachPaced(rows.values(), pacer, (row) =>
    addTo(children, stationRowOf(row), row)
  );
  const stations = new Map<StopRow, DraftStation>();
  const zones = new Map<string, string | null>();
  await eachPaced(children, pacer, ([top, below]) => {
    const family = [top, ...below.sort(byStopId)];
    const place = family.find(hasPlace);
    if (!place) return skip('stops.txt: bad position');
    const tz = remember(zones, top.stop_timezone, knownZone);
    if (top.stop_timezone && !tz) skip('stops.txt: bad stop_timezone');
    const published = {
      id: top.stop_id,
      name: family.find((row) => row.stop_name)?.stop_name ?? top.stop_id,
      code: family.find((row) => row.stop_code)?.stop_code ?? '',
      lat: place.stop_lat,
      lon: place.stop_lon,
    };
    const { name, code, aliases } = profile.labelStation(published);
    stations.set(top, {
      ...published,
      name,
      code,
      tz: tz ?? '',
      stops: below.map(stopOf),
      aliases: [
        ...aliases,
        ...(byName.get(published.name) ?? []),
        ...family.flatMap((row) => byId.get(row.stop_id) ?? []),
      ],
    });
  });

  if (profile.codeTellsApart) tellApart(stations.values());

  return stopIds.map((id) => {
    const row = rows.get(id);
    const station = row && stations.get(stationRowOf(row));
    return station && { ...stopOf(row), station };
  });
}
