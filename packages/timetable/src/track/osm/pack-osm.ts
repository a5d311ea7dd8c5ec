import { packLines } from '../rail/rail-lines';
import { mergeTracks } from './merge-tracks';
import { type OsmReader, readRailWays } from './osm-ways';
import { OSM_TOLERANCE, throughTracksOf } from './through-tracks';

/** Packs an OpenStreetMap extract's railways. Throws if it has none. */
export async function packOsmLines(read: OsmReader): Promise<Uint8Array> {
  // Chained, so that each stage's memory is free once the next has its result.
  const lines = await readRailWays(read)
    .then(throughTracksOf)
    .then(mergeTracks);
  if (lines.length === 0)
    throw new Error('No way is one that passenger trains run on.');
  return packLines(lines, OSM_TOLERANCE);
}
