import { BASEMAP_CREDITS } from '@/features/map/basemap/credits';

import { cutTiles } from './cut-tiles';
import { pmtilesArchive } from './pmtiles-archive';
import { regionLayers } from './region-layers';
import { terrainLayers } from './terrain-layers';
import { townLayer } from './town-layer';

export async function buildBasemap(): Promise<Uint8Array> {
  const layers = [
    ...(await terrainLayers()),
    ...(await regionLayers()),
    townLayer(),
  ];
  return pmtilesArchive(cutTiles(layers), {
    attribution: BASEMAP_CREDITS.map(({ name }) => name).join(', '),
    vector_layers: layers.map(({ name }) => ({ id: name, fields: {} })),
  });
}
