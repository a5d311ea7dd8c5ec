import { addTo, remember } from '../common/collections';
import { type LatLon, metresBetween } from '../common/geo';
import { compareText, eachPaced, sortPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import type { DraftStation, DraftTrip } from '../schedule/draft';

/** How far apart two feeds place one station, with a shared id or name. */
const SAME_NAME_METRES = 500;

/** The same, where they spell it differently: "Berlin Hbf", "S+U Berlin Hbf". */
const SAME_PLACE_METRES = 200;

/** A grid whose cells are more than `SAME_NAME_METRES` across, up to latitude 80°. */
const ROW_DEGREES = 0.005;
const COLUMN_DEGREES = 0.03;
const COLUMNS = 12_000;

/** From a cell to itself and the eight around it. */
const NEIGHBOURS = [-COLUMNS, 0, COLUMNS].flatMap((at) => [at - 1, at, at + 1]);

/** Far more than a real cell's stations. It bounds the search for a twin. */
const MOST_IN_CELL = 200;

interface FeedTrips {
  /** Put before the ids of its stations: "cercanias:", or nothing. */
  readonly prefix: string;
  readonly trips: readonly DraftTrip[];
}

const nameKey = ({ name }: DraftStation): string =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s.,'’()/-]/g, '');

/** The stations that the trips call at, each given its agency's zone if need be. */
async function stationsOf(
  trips: readonly DraftTrip[],
  pacer: Pacer
): Promise<DraftStation[]> {
  const zones = new Map<DraftStation, string>();
  const seen = new Set<readonly DraftStation[]>();
  await eachPaced(trips, pacer, ({ calls, source }) => {
    if (seen.has(calls.stations)) return;
    seen.add(calls.stations);
    for (const station of calls.stations) {
      const zone = zones.get(station);
      if (!zone || source.zone < zone) zones.set(station, source.zone);
    }
  });
  for (const [station, zone] of zones) station.tz ||= zone;
  return sortPaced([...zones.keys()], pacer, (a, b) => compareText(a.id, b.id));
}

/** A station of an earlier feed, as that feed gave it. */
interface Known {
  readonly id: string;
  readonly name: string;
  readonly place: LatLon;
  readonly station: DraftStation;
}

const cellOf = ({ lat, lon }: LatLon): number =>
  Math.floor(lat / ROW_DEGREES) * COLUMNS + Math.floor(lon / COLUMN_DEGREES);

/** The nearest of the same name or id, else the nearest station at the same place. */
function twinOf(
  { id, name, place }: Known,
  cells: ReadonlyMap<number, Known[]>
): DraftStation | undefined {
  let twin: DraftStation | undefined;
  let best = Infinity;
  for (const step of NEIGHBOURS) {
    for (const other of cells.get(cellOf(place) + step) ?? []) {
      const metres = metresBetween(place, other.place);
      const isSameName = other.id === id || other.name === name;
      if (metres > (isSameName ? SAME_NAME_METRES : SAME_PLACE_METRES))
        continue;
      const rank = isSameName ? metres : SAME_NAME_METRES + metres;
      if (rank < best) [twin, best] = [other.station, rank];
    }
  }
  return twin;
}

/** Gives each twin the codes, stops and names of the stations that it replaces. */
function completeTwins(twins: ReadonlyMap<DraftStation, DraftStation>): void {
  const replaced = new Map<DraftStation, DraftStation[]>();
  twins.forEach((twin, station) => addTo(replaced, twin, station));
  replaced.forEach((stations, twin) => {
    twin.code ||= stations.find(({ code }) => code)?.code ?? '';
    twin.url ??= stations.find(({ url }) => url)?.url;
    twin.stops = twin.stops.concat(stations.flatMap(({ stops }) => stops));
    twin.transferRules = [twin, ...stations].flatMap(
      ({ transferRules = [] }) => transferRules
    );
    twin.aliases = twin.aliases.concat(
      stations.flatMap(({ name, aliases }) => [name, ...aliases])
    );
  });
}

/**
 * Gives the stations their final ids, and makes one station of those that
 * different feeds both have.
 */
export async function joinStations(
  feeds: readonly FeedTrips[],
  pacer: Pacer
): Promise<void> {
  const earlier = new Map<number, Known[]>();
  const takenIds = new Set<string>();
  for (const { prefix, trips } of feeds) {
    const stations = await stationsOf(trips, pacer);
    if (feeds.length === 1 && prefix === '') return;
    const twins = new Map<DraftStation, DraftStation>();
    const added: Known[] = [];
    await eachPaced(stations, pacer, (station) => {
      const { id } = station;
      const known = { id, name: nameKey(station), place: station, station };
      const twin = twinOf(known, earlier);
      if (twin) {
        twins.set(station, twin);
        // The id that it has while the twin's feed is missing finds it too.
        if (prefix)
          station.stops = [...station.stops, { id: prefix + id, platform: '' }];
      } else {
        station.id = prefix + id;
        while (takenIds.has(station.id)) station.id += '+';
        takenIds.add(station.id);
      }
      added.push({ ...known, station: twin ?? station });
    });
    for (const known of added) {
      const cell = remember(earlier, cellOf(known.place), () => []);
      if (cell.length < MOST_IN_CELL) cell.push(known);
    }
    if (twins.size === 0) continue;
    completeTwins(twins);
    await eachPaced(trips, pacer, ({ calls: { stations: calledAt } }) => {
      for (let i = 0; i < calledAt.length; i++) {
        calledAt[i] = twins.get(calledAt[i]!) ?? calledAt[i]!;
      }
    });
  }
}
