import {
  LAST_TILE_ZOOM,
  type TownProperties,
} from '@/features/map/basemap/tile-schema';

import { boundsOf, isDetailed, worldPixel } from './coverage';
import { type MapFeature, mapFeature, type SourceLayer } from './layer';
import { rankTowns, type Town } from './rank-towns';

/** From each zoom: the least weight of a named town. */
const SMALLEST_TOWN: readonly (readonly [number, number])[] = [
  [1, 700_000],
  [2, 550_000],
  [3, 120_000],
  [4, 70_000],
  [5, 40_000],
  [6, 20_000],
  [7, 5_000],
  [8, 1_000],
  [9, 0],
  [10, 0],
  [11, 0],
  [12, 0],
];
const SIZE_STEPS = [20_000, 100_000, 1_000_000];
const SMALLEST_OUTLINE_TOWN = 150_000;
const FIRST_DISTRICT_ZOOM = 10;
/** How many of a country's cities are named whatever lies on them. */
const MAIN_CITIES = 16;
/** Seen from another country, only so large a city is named before zoom 4. */
const WORLD_CITY = 6_000_000;
const USUAL_NAMES: Record<string, string> = {
  'New York City': 'New York',
  'Washington, D.C.': 'Washington',
  Luimneach: 'Limerick',
  Gaillimh: 'Galway',
};

/** The room kept between two names, in pixels across and down. */
type Room = readonly [number, number];
/** Zoom 1 is mostly seen near its end, where a continent fills a phone. */
const cityRoom = (zoom: number): Room => (zoom === 1 ? [46, 18] : [66, 26]);
const townRoom = (zoom: number): Room => (zoom <= 4 ? [66, 26] : [92, 44]);
/** Enough for a name that can step to the far side of its place. */
const leastRoom = (): Room => [16, 12];

/**
 * Gives each town the first zoom at which its name has room, largest first.
 * With `reserve`, a town that must wait keeps lesser ones out of its place.
 */
function firstZooms(
  towns: readonly Town[],
  roomAt: (zoom: number) => Room,
  { reserve = false } = {}
): Map<Town, number> {
  const zooms = new Map<Town, number>();
  for (const [zoom, fewest] of SMALLEST_TOWN) {
    const [across, down] = roomAt(zoom);
    const taken = new Map<string, [number, number][]>();
    const spot = (town: Town): [number, number] => {
      const [x, y] = worldPixel(town.loc.coordinates);
      return [(x * 2 ** zoom) / across, (y * 2 ** zoom) / down];
    };
    const cell = (x: number, y: number): string =>
      `${Math.floor(x)},${Math.floor(y)}`;
    const take = ([x, y]: [number, number]): void => {
      taken.set(cell(x, y), [...(taken.get(cell(x, y)) ?? []), [x, y]]);
    };
    const isFree = ([x, y]: [number, number]): boolean =>
      [-1, 0, 1]
        .flatMap((dx) =>
          [-1, 0, 1].flatMap((dy) => taken.get(cell(x + dx, y + dy)) ?? [])
        )
        .every((other) => Math.hypot(other[0] - x, other[1] - y) >= 1);

    for (const town of zooms.keys()) take(spot(town));
    for (const town of towns) {
      if (zooms.has(town) || town.weight < fewest) continue;
      if (town.isDistrict && zoom < FIRST_DISTRICT_ZOOM) continue;
      if (isFree(spot(town))) zooms.set(town, zoom);
      if (reserve || zooms.has(town)) take(spot(town));
    }
  }
  return zooms;
}

/** Countries are spaced apart, so that Vancouver never displaces Seattle. */
function countryFeatures(towns: readonly Town[]): MapFeature[] {
  const main = towns.filter(({ isSuburb }) => !isSuburb).slice(0, MAIN_CITIES);
  const mainZooms = firstZooms(main, cityRoom);
  const earlyZooms = firstZooms(main, leastRoom);
  return [...firstZooms(towns, townRoom)].map(([town, spacedZoom]) => {
    const { name, country, weight } = town;
    const mainZoom = mainZooms.get(town);
    const zoom = Math.min(
      spacedZoom,
      earlyZooms.get(town) ?? Infinity,
      mainZoom ?? Infinity
    );
    const properties: TownProperties = {
      name: USUAL_NAMES[name] ?? name,
      country,
      zoom,
      abroadZoom: Math.max(
        spacedZoom < LAST_TILE_ZOOM ? spacedZoom + 1 : spacedZoom,
        weight >= WORLD_CITY ? 3 : 4
      ),
      ...(mainZoom !== undefined && { mainZoom }),
      size: town.isDistrict
        ? 0
        : SIZE_STEPS.filter((step) => weight >= step).length,
      importance: Math.round(10 * Math.log10(weight + 1)),
    };
    return mapFeature(town.loc, Math.min(zoom, LAST_TILE_ZOOM), {
      ...properties,
    });
  });
}

export function townLayer(): SourceLayer {
  const towns = rankTowns().filter(
    ({ weight, loc }) =>
      weight >= SMALLEST_OUTLINE_TOWN || isDetailed(boundsOf(loc))
  );
  const features = [...new Set(towns.map(({ country }) => country))].flatMap(
    (code) => countryFeatures(towns.filter(({ country }) => country === code))
  );
  return { name: 'towns', detail: features, outline: features, tolerance: 0 };
}
