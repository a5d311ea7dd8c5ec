import type { Asset } from 'expo-asset';
import { type Directory, File } from 'expo-file-system';
import { unzipSync } from 'fflate';
import { ResultAsync } from 'neverthrow';

import {
  createCacheFolder,
  openCacheFolder,
} from '@/core/storage/cache-folder';

import { type BasemapFiles, GLYPH_PATH } from './basemap-files';
import { glyphsAsset, reliefAsset, tilesAsset } from './bundled-assets';

const TILES_FILE = 'basemap.pmtiles';

type Fill = (source: File, folder: Directory) => Promise<void>;

const copyTiles: Fill = (source, folder) =>
  source.copy(new File(folder, TILES_FILE));

const unpackGlyphs: Fill = async (source, folder) => {
  for (const [path, bytes] of Object.entries(unzipSync(await source.bytes()))) {
    const file = new File(folder, path);
    file.create({ intermediates: true });
    file.write(bytes);
  }
};

/**
 * Fills a folder once for each version of the asset, and gives its address.
 * Android keeps an asset's own copy in the cache, which it empties at any time.
 */
async function install(
  name: string,
  asset: Asset,
  fill: Fill
): Promise<string> {
  const folder = openCacheFolder(name);
  const done = new File(folder, `${asset.hash}.done`);
  if (!done.exists) {
    const { localUri } = await asset.downloadAsync();
    if (folder.exists) folder.delete();
    createCacheFolder(folder);
    await fill(new File(localUri!), folder);
    done.create();
  }
  return folder.uri.replace(/\/$/, '');
}

/** `pmtiles://asset://` crashes on Android. */
const installTiles = async (name: string, asset: Asset): Promise<string> =>
  `pmtiles://${await install(name, asset, copyTiles)}/${TILES_FILE}`;

async function locate(): Promise<BasemapFiles> {
  const tilesUrl = await installTiles('map-tiles', tilesAsset());
  const reliefUrl = await installTiles('map-relief', reliefAsset());
  const glyphs = await install('map-glyphs', glyphsAsset(), unpackGlyphs);
  return { tilesUrl, reliefUrl, glyphsUrl: `${glyphs}/${GLYPH_PATH}` };
}

/** Shared, or a second map would delete what the first is writing. */
let locating: Promise<BasemapFiles> | null = null;

/** Makes the bundled tiles and glyphs readable by MapLibre. */
export function openBasemap(): ResultAsync<BasemapFiles, unknown> {
  locating ??= locate().finally(() => (locating = null));
  return ResultAsync.fromPromise(locating, (cause) => cause);
}
