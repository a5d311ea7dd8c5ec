import type { StyleSpecification } from 'maplibre-gl';

import type { BasemapFiles } from './basemap-files';
import { BASEMAP_PALETTES, type MapScheme } from './palette';

/** The lowest label layer. Lines inserted before it run under the names. */
export const FIRST_LABEL_LAYER = 'basemap-towns';

/** The one style of the phone's map and the browser's. */
export function basemapStyle(
  scheme: MapScheme,
  files: BasemapFiles
): StyleSpecification {
  const { land } = BASEMAP_PALETTES[scheme];
  return {
    version: 8,
    glyphs: files.glyphsUrl,
    sources: {},
    layers: [
      {
        id: 'basemap-land',
        type: 'background',
        paint: { 'background-color': land },
      },
      {
        id: FIRST_LABEL_LAYER,
        type: 'background',
        layout: { visibility: 'none' },
      },
    ],
  };
}
