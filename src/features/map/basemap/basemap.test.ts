import { readdirSync, readFileSync, statSync } from 'node:fs';

import {
  createExpression,
  featureFilter,
  validateStyleMin,
} from '@maplibre/maplibre-gl-style-spec';
import { unzipSync } from 'fflate';
import { PNG } from 'pngjs';

import {
  basemapTiles,
  featuresAround,
  isWater,
  reliefTiles,
  tileAt,
} from '../../../../test/bundled-tiles';
import { MAP_FONTS } from './basemap-files';
import { basemapStyle } from './basemap-style';
import { FIRST_LABEL_LAYER } from './label-layers';
import { LAST_TILE_ZOOM, RELIEF_ZOOMS } from './tile-schema';

const files = {
  tilesUrl: 'pmtiles://file:///basemap.pmtiles',
  reliefUrl: 'pmtiles://file:///relief.pmtiles',
  glyphsUrl: 'file:///glyphs/{fontstack}/{range}.pbf',
};

/** The towns that a layer offers in the tile over a place, the first to be placed first. */
async function names(id, market, lat, lon, zoom) {
  const { filter, layout } = basemapStyle('light', files, market).layers.find(
    (layer) => layer.id === `basemap-${id}`
  );
  const shown = featureFilter(filter, 'filter');
  const sortKey = createExpression(layout['symbol-sort-key'], 'key').value;
  const order = (town) => sortKey.evaluate({ zoom }, town);
  return (
    await featuresAround('towns', lat, lon, Math.min(zoom, LAST_TILE_ZOOM))
  )
    .filter((town) => shown.filter({ zoom }, town))
    .sort((a, b) => order(a) - order(b))
    .map(({ properties }) => properties.name);
}

test.each(['light', 'dark'] as const)(
  'the %s style is valid and local',
  (scheme) => {
    const style = basemapStyle(scheme, files, 'US');
    expect(validateStyleMin(style)).toEqual([]);
    expect(JSON.stringify(style)).not.toMatch(/https?:/);
    expect(style.layers.find(({ type }) => type === 'symbol')!.id).toBe(
      FIRST_LABEL_LAYER
    );
  }
);

test('the tiles hold exactly the layers that the style draws', async () => {
  const { vector_layers } = await basemapTiles.getMetadata();
  const drawn = basemapStyle('light', files, 'US').layers.flatMap(
    (layer) => layer['source-layer'] ?? []
  );
  expect(vector_layers.map(({ id }) => id).sort()).toEqual(
    [...new Set(drawn)].sort()
  );
  expect((await basemapTiles.getHeader()).maxZoom).toBe(LAST_TILE_ZOOM);
});

test('the map’s files fit in 30 MB', () => {
  const sizes = readdirSync('assets/map').map(
    (name) => statSync(`assets/map/${name}`).size
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(30e6);
});

test.each([
  ['Hell’s Kitchen', 40.7638, -73.9918],
  ['Hudson Yards', 40.754, -74.002],
  ['Roosevelt Island', 40.7617, -73.9502],
  ['Chicago Union Station', 41.8786, -87.6394],
  ['Seattle King Street', 47.5984, -122.3299],
  ['Venezia Santa Lucia', 45.4415, 12.3205],
  ['Amsterdam Centraal', 52.3785, 4.9],
  ['Yonkers station', 40.9356, -73.9023],
  ['Rhinecliff station', 41.9213, -73.9513],
  ['Berlin-Wannsee', 52.4213, 13.1793],
])('%s is dry', async (_, lat, lon) => {
  expect(await isWater(lat, lon)).toBe(false);
});

test.each([
  ['the Hudson', 40.768, -74.007],
  ['the Hudson at Yonkers', 40.937, -73.912],
  ['the Hudson at Rhinecliff', 41.921, -73.958],
  ['the East River', 40.745, -73.965],
  ['the Harlem River', 40.828, -73.9332],
  ['Lake Michigan', 41.88, -87.58],
  ['Lake Zurich', 47.3, 8.58],
  ['the open ocean', -30, -150],
])('%s is water', async (_, lat, lon) => {
  expect(await isWater(lat, lon)).toBe(true);
});

test.each([
  ['the Rhine at Cologne', 50.9414, 6.9657],
  ['the Seine at Paris', 48.8634, 2.3136],
  ['the Meuse at Liège', 50.6407, 5.5785],
])('%s is drawn close up, within two pixels', async (_, lat, lon) => {
  const [{ lines }] = await featuresAround('confirmed-rivers', lat, lon);
  const distances = lines.flat().map(([x, y]) => Math.hypot(x, y));
  expect(Math.min(...distances)).toBeLessThan(2);
});

test('mountains are shaded, and plains and the sea are not', async () => {
  async function opacity(lat, lon) {
    const { bytes, x, y } = await tileAt(
      reliefTiles,
      lat,
      lon,
      RELIEF_ZOOMS.last
    );
    const { data, width } = PNG.sync.read(bytes);
    const first = Math.floor(y * width) * width + Math.floor(x * width);
    return Math.max(
      ...Array.from({ length: 12 }, (_, i) => data[4 * (first + i) + 3] / 255)
    );
  }
  expect(await opacity(39.2, -106.9)).toBeGreaterThan(0.3);
  expect(await opacity(46.3, 7.7)).toBeGreaterThan(0.3);
  expect(await opacity(40.1, -88.6)).toBeLessThan(0.1);
  expect(await opacity(35, -70)).toBe(0);
});

test.each([
  ['US', 'New York', 40.7, -74, 1],
  ['US', 'Los Angeles', 34, -118.2, 1],
  ['US', 'Seattle', 47.6, -122.3, 1],
  ['US', 'Chicago', 41.9, -87.6, 2],
  ['CA', 'Vancouver', 49.3, -123.1, 1],
  ['CA', 'Toronto', 43.7, -79.4, 1],
  ['BE', 'Brussels', 50.85, 4.35, 5],
  ['BE', 'Antwerpen', 51.2, 4.4, 6],
  ['DE', 'Hamburg', 53.55, 10, 4],
  ['CH', 'Zürich', 47.4, 8.5, 5],
  ['AU', 'Sydney', -33.9, 151.2, 3],
])('%s always names %s as it opens', async (market, name, lat, lon, zoom) => {
  expect(await names('main-cities', market, lat, lon, zoom)).toContain(name);
  expect(await names('towns', market, lat, lon, zoom)).not.toContain(name);
});

test('a neighbour’s cities come after the market’s own', async () => {
  for (const zoom of [2, 3]) {
    expect((await names('towns', 'US', 20, -100, zoom)).join()).not.toMatch(
      /Juárez|Guatemala/
    );
  }
  const pair = async (market) =>
    (await names('towns', market, 50.7, 3.2, 7)).filter((name) =>
      ['Lille', 'Mouscron'].includes(name)
    );
  expect(await pair('BE')).toEqual(['Mouscron', 'Lille']);
  expect(await pair('NL')).toEqual(['Lille']);
});

test('close up, cities give way to stations and districts are named', async () => {
  expect(await names('main-cities', 'US', 40.76, -74, 12)).toEqual([]);
  expect(await names('towns', 'US', 40.76, -74, 12)).toEqual(
    expect.arrayContaining(['New York', "Hell's Kitchen"])
  );
});

test('each font has a glyph file for every range', () => {
  const glyphs = unzipSync(readFileSync('assets/map/glyphs.zip'));
  for (const [font] of Object.values(MAP_FONTS)) {
    for (let start = 0; start < 0x10000; start += 256) {
      expect(glyphs[`${font}/${start}-${start + 255}.pbf`]).toBeDefined();
    }
    expect(glyphs[`${font}/256-511.pbf`].length).toBeGreaterThan(50_000);
  }
});
