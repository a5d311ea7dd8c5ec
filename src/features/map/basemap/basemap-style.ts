import type { StyleSpecification } from 'maplibre-gl';

import type { Scheme } from '@/core/theme';

import type { BasemapFiles } from './basemap-files';
import { groundLayers } from './ground-layers';
import { labelLayers } from './label-layers';
import { BASEMAP_PALETTES } from './palette';
import { RELIEF_SOURCE, TILE_SOURCE } from './style-parts';

/** The one style of the phone's map and the browser's. A market's own towns come first. */
export function basemapStyle(
  scheme: Scheme,
  files: BasemapFiles,
  marketCode: string
): StyleSpecification {
  const palette = BASEMAP_PALETTES[scheme];
  return {
    version: 8,
    glyphs: files.glyphsUrl,
    sources: {
      [TILE_SOURCE]: { type: 'vector', url: files.tilesUrl },
      [RELIEF_SOURCE]: { type: 'raster', url: files.reliefUrl },
    },
    layers: [...groundLayers(palette), ...labelLayers(palette, marketCode)],
  };
}
