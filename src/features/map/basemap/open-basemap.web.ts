import type { Asset } from 'expo-asset';
import { unzipSync } from 'fflate';
import { addProtocol } from 'maplibre-gl';
import { okAsync, type ResultAsync } from 'neverthrow';
import { Protocol } from 'pmtiles';

import { type BasemapFiles, GLYPH_PATH } from './basemap-files';
import { glyphsAsset, reliefAsset, tilesAsset } from './bundled-assets';

const GLYPH_SCHEME = 'glyphs';

async function fetchGlyphArchive(): Promise<Uint8Array> {
  const response = await fetch(glyphsAsset().uri);
  if (!response.ok) throw new Error(`Glyphs: HTTP ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

function serveGlyphs(): void {
  let archive: Promise<Uint8Array> | undefined;
  addProtocol(GLYPH_SCHEME, async ({ url }) => {
    archive ??= fetchGlyphArchive().catch((cause: unknown) => {
      archive = undefined;
      throw cause;
    });
    const path = url.slice(`${GLYPH_SCHEME}://`.length);
    const members = unzipSync(await archive, {
      filter: ({ name }) => name === path,
    });
    return { data: members[path]?.buffer ?? new ArrayBuffer(0) };
  });
}

const archiveUrl = ({ uri }: Asset): string =>
  `pmtiles://${new URL(uri, location.href).href}`;

/** Makes the bundled tiles and glyphs readable by MapLibre. */
export function openBasemap(): ResultAsync<BasemapFiles, unknown> {
  addProtocol('pmtiles', new Protocol().tile);
  serveGlyphs();
  return okAsync({
    tilesUrl: archiveUrl(tilesAsset()),
    reliefUrl: archiveUrl(reliefAsset()),
    glyphsUrl: `${GLYPH_SCHEME}://${GLYPH_PATH}`,
  });
}
