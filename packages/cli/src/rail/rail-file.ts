import { gunzipSync } from 'node:zlib';

import {
  loadImporter,
  MEGABYTE,
  type RailLoader,
} from '@train-timetable-map/timetable';

import { openByteSource, readUpTo } from '../feeds/read-file';

/** About the longest text that Node can parse. */
const MAX_GEOJSON_BYTES = 536 * MEGABYTE;

type OnProgress = (share: number) => void;

async function packOsmFile(
  path: string,
  onProgress?: OnProgress
): Promise<Uint8Array> {
  const { packOsmLines } = await loadImporter();
  const { readOsmPbf } = await import('./osm-pbf');
  const source = await openByteSource(path);
  let read = 0;
  // The file is read twice.
  const onBytes = (count: number): void =>
    onProgress?.((read += count) / 2 / source.size);
  return explained(path, () =>
    packOsmLines(() => readOsmPbf(source, onBytes))
  ).finally(source.close);
}

async function packGeoJsonFile(path: string): Promise<Uint8Array> {
  const { packRailLines } = await loadImporter();
  const bytes = await readUpTo(MAX_GEOJSON_BYTES, path);
  return explained(path, async () => {
    const plain = path.endsWith('.gz')
      ? gunzipSync(bytes, { maxOutputLength: MAX_GEOJSON_BYTES })
      : bytes;
    return packRailLines(JSON.parse(new TextDecoder().decode(plain)));
  });
}

const explained = (
  path: string,
  pack: () => Promise<Uint8Array>
): Promise<Uint8Array> =>
  pack().catch((cause: Error) => {
    throw new Error(`${path} holds no rail lines: ${cause.message}`, { cause });
  });

/** Packs an .osm.pbf, .geojson or .geojson.gz file, as `name` says it is. */
export function packRailFile(
  path: string,
  name = path,
  onProgress?: OnProgress
): Promise<Uint8Array> {
  return /\.pbf$/i.test(name)
    ? packOsmFile(path, onProgress)
    : packGeoJsonFile(path);
}

/** The lines of such a file, in place of the bundled ones. */
export async function readRailFile(path: string): Promise<RailLoader> {
  const lines = await packRailFile(path);
  return () => Promise.resolve(lines);
}
