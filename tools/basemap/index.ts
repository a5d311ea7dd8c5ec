import { TileType } from 'pmtiles';

import { BASEMAP_CREDITS } from '@/features/map/basemap/credits';

import { readGshhgRivers } from '../sources/gshhg';
import { readOsmWater } from '../sources/osm-water';
import { builtUpLayers } from './built-up-layers';
import { boundsOf, isDetailed } from './coverage';
import { cutTiles } from './cut-tiles';
import { pmtilesArchive } from './pmtiles-archive';
import { regionLayers } from './region-layers';
import { riverLayers } from './river-layers';
import { townLayer } from './town-layer';
import { waterLayer } from './water-layer';

/** How far the close tiles that touch a market reach beyond it. */
const TILE_MARGIN_DEGREES = 3;

export async function buildBasemap(): Promise<Uint8Array> {
  const water = readOsmWater();
  const rivers = readGshhgRivers().filter((river) =>
    isDetailed(boundsOf(river), TILE_MARGIN_DEGREES)
  );
  const layers = [
    await waterLayer(water, rivers),
    ...(await riverLayers(rivers, water.rivers)),
    ...(await builtUpLayers()),
    ...(await regionLayers()),
    townLayer(),
  ];
  return pmtilesArchive(cutTiles(layers), TileType.Mvt, {
    attribution: BASEMAP_CREDITS.map(({ name }) => name).join(', '),
    vector_layers: layers.map(({ name }) => ({ id: name, fields: {} })),
  });
}
