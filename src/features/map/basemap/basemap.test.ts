import { readFileSync } from 'node:fs';

import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { unzipSync } from 'fflate';
import { PMTiles } from 'pmtiles';

import { MAP_FONTS } from './basemap-files';
import { basemapStyle } from './basemap-style';
import { FIRST_LABEL_LAYER } from './label-layers';
import { LAST_TILE_ZOOM } from './tile-schema';

const files = {
  tilesUrl: 'pmtiles://file:///basemap.pmtiles',
  glyphsUrl: 'file:///glyphs/{fontstack}/{range}.pbf',
};
const bytes = readFileSync('assets/map/basemap.pmtiles');
const tiles = new PMTiles({
  getKey: () => 'bundled',
  getBytes: async (offset, length) => ({
    data: new Uint8Array(bytes.subarray(offset, offset + length)).buffer,
  }),
});

async function tileTextAt(lon: number, lat: number) {
  const count = 2 ** LAST_TILE_ZOOM;
  const x = (lon / 360 + 0.5) * count;
  const y =
    (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * count;
  const tile = await tiles.getZxy(LAST_TILE_ZOOM, Math.floor(x), Math.floor(y));
  return Buffer.from(tile!.data).toString();
}

test.each(['light', 'dark'] as const)(
  'the %s style is valid and local',
  (scheme) => {
    const style = basemapStyle(scheme, files);
    expect(validateStyleMin(style)).toEqual([]);
    expect(JSON.stringify(style)).not.toMatch(/https?:/);
    expect(style.layers.find(({ type }) => type === 'symbol')!.id).toBe(
      FIRST_LABEL_LAYER
    );
  }
);

test('the tiles hold exactly the layers that the style draws', async () => {
  const { vector_layers } = await tiles.getMetadata();
  const drawn = basemapStyle('light', files).layers.flatMap(
    (layer) => layer['source-layer'] ?? []
  );
  expect(vector_layers.map(({ id }) => id).sort()).toEqual(drawn.sort());
  expect((await tiles.getHeader()).maxZoom).toBe(LAST_TILE_ZOOM);
  expect(bytes.length).toBeLessThan(15e6);
});

test.each([
  ['Chicago', -87.65, 41.85],
  ['Zürich', 8.55, 47.37],
  ['Narvik', 17.43, 68.44],
  ['Melbourne', 144.96, -37.81],
])('%s has its name and water', async (name, lon, lat) => {
  const text = await tileTextAt(lon, lat);
  expect(text).toContain('water');
  expect(text).toContain(name);
});

test('the open ocean is water', async () => {
  expect(await tileTextAt(-150, -30)).toContain('water');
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
