import { inflateSync } from 'node:zlib';

import type { ByteSource, OsmElement } from '@train-timetable-map/timetable';
import { OSMTransform, parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';

/** The format's own limits. */
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

const NOT_PBF = 'It is not an OpenStreetMap PBF file, or is damaged.';

const readHeader = (bytes: Uint8Array): { type: string; size: number } =>
  new PbfReader(bytes).readFields(
    (field, header, pbf) => {
      if (field === 1) header.type = pbf.readString();
      if (field === 3) header.size = pbf.readVarint();
    },
    { type: '', size: 0 }
  );

function unpackBlob(bytes: Uint8Array): Buffer {
  let block: Buffer | undefined;
  new PbfReader(bytes).readFields((field, _, pbf) => {
    if (field === 1) block = Buffer.from(pbf.readBytes());
    if (field === 3)
      block = inflateSync(pbf.readBytes(), {
        maxOutputLength: MAX_BLOCK_BYTES,
      });
  }, null);
  if (!block)
    throw new Error('It is compressed with another method than zlib.');
  return block;
}

/**
 * The elements of an .osm.pbf file, a block at a time. The blocks are cut out
 * here because the library's stream throws past every handler on a damaged one.
 */
export async function* readOsmPbf(
  source: ByteSource,
  onBytes: (count: number) => void
): AsyncGenerator<OsmElement[]> {
  const options = new OSMTransform({
    withTags: { node: false, way: true, relation: false },
  });
  let offset = 0;
  const take = async (length: number, limit: number): Promise<Uint8Array> => {
    if (length === 0 || length > limit) throw new Error(NOT_PBF);
    if (offset + length > source.size) throw new Error('It is cut off.');
    offset += length;
    onBytes(length);
    return source.read(offset - length, length);
  };
  while (offset < source.size) {
    const length = Buffer.from(await take(4, 4)).readUInt32BE();
    const { type, size } = readHeader(await take(length, MAX_HEADER_BYTES));
    const blob = await take(size, MAX_BLOCK_BYTES);
    if (type === 'OSMData')
      yield parse(unpackBlob(blob), options) as OsmElement[];
  }
}
