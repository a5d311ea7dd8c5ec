import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';
import { ResultAsync } from 'neverthrow';

import { type BasemapFiles, GLYPH_PATH } from './basemap-files';
import { glyphsAsset, tilesAsset } from './bundled-assets';

/**
 * Unpacks the glyphs once for each version of the archive. Not into the cache,
 * which Android empties file by file: one missing range hides the basemap.
 */
async function layOutGlyphs(): Promise<Directory> {
  const asset = glyphsAsset();
  const root = new Directory(Paths.document, 'map-glyphs');
  const done = new File(root, `${asset.hash}.done`);
  if (done.exists) return root;

  const { localUri } = await asset.downloadAsync();
  const members = unzipSync(await new File(localUri!).bytes());
  if (root.exists) root.delete();
  for (const [path, bytes] of Object.entries(members)) {
    const file = new File(root, path);
    file.create({ intermediates: true });
    file.write(bytes);
  }
  done.create();
  return root;
}

async function locate(): Promise<BasemapFiles> {
  const [tiles, glyphs] = await Promise.all([
    tilesAsset().downloadAsync(),
    layOutGlyphs(),
  ]);
  return {
    // `pmtiles://asset://` crashes on Android, so this reads the local copy.
    tilesUrl: `pmtiles://${tiles.localUri}`,
    glyphsUrl: glyphs.uri.replace(/\/?$/, `/${GLYPH_PATH}`),
  };
}

/** Makes the bundled tiles and glyphs readable by MapLibre. */
export function openBasemap(): ResultAsync<BasemapFiles, unknown> {
  return ResultAsync.fromPromise(locate(), (cause) => cause);
}
