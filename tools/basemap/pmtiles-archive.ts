import { gzipSync } from 'fflate';
import { PbfWriter } from 'pbf';
import { Compression, type Entry, TileType, zxyToTileId } from 'pmtiles';

export interface Tile {
  readonly zoom: number;
  readonly x: number;
  readonly y: number;
  /** An uncompressed Mapbox vector tile, or an image. */
  readonly bytes: Uint8Array;
}

const HEADER_BYTES = 127;
const ENTRIES_PER_LEAF = 1024;
const WORLD = [-180, -85.05, 180, 85.05];

/** Without a time stamp, so that the same input gives the same file. */
const compress = (bytes: Uint8Array): Uint8Array =>
  gzipSync(bytes, { level: 9, mtime: 0 });

function encodeDirectory(entries: readonly Entry[]): Uint8Array {
  const out = new PbfWriter();
  out.writeVarint(entries.length);
  entries.forEach(({ tileId }, i) =>
    out.writeVarint(tileId - (entries[i - 1]?.tileId ?? 0))
  );
  for (const { runLength } of entries) out.writeVarint(runLength);
  for (const { length } of entries) out.writeVarint(length);
  for (const { offset } of entries) out.writeVarint(offset + 1);
  return compress(out.finish());
}

/** Stores equal tiles once, and a run of them as one entry. */
function storeTiles(
  tiles: readonly Tile[],
  gzipped: boolean
): {
  entries: Entry[];
  blobs: Uint8Array[];
} {
  const ordered = tiles
    .map(({ zoom, x, y, bytes }) => ({
      tileId: zxyToTileId(zoom, x, y),
      bytes,
    }))
    .sort((a, b) => a.tileId - b.tileId);
  const places = new Map<string, { offset: number; length: number }>();
  const entries: Entry[] = [];
  const blobs: Uint8Array[] = [];
  let end = 0;
  for (const { tileId, bytes } of ordered) {
    const key = Buffer.from(bytes).toString('base64');
    let place = places.get(key);
    if (!place) {
      const blob = gzipped ? compress(bytes) : bytes;
      place = { offset: end, length: blob.length };
      places.set(key, place);
      blobs.push(blob);
      end += blob.length;
    }
    const last = entries.at(-1);
    if (
      last?.offset === place.offset &&
      last.tileId + last.runLength === tileId
    ) {
      last.runLength += 1;
    } else {
      entries.push({ tileId, runLength: 1, ...place });
    }
  }
  return { entries, blobs };
}

/** A PMTiles version 3 file: header, root, metadata, leaves and tiles. */
export function pmtilesArchive(
  tiles: readonly Tile[],
  type: TileType,
  metadata: object
): Buffer {
  const gzipped = type === TileType.Mvt;
  const { entries, blobs } = storeTiles(tiles, gzipped);
  const root: Entry[] = [];
  const leaves: Uint8Array[] = [];
  for (
    let first = 0, offset = 0;
    first < entries.length;
    first += ENTRIES_PER_LEAF
  ) {
    const leaf = encodeDirectory(
      entries.slice(first, first + ENTRIES_PER_LEAF)
    );
    root.push({
      tileId: entries[first]!.tileId,
      runLength: 0,
      offset,
      length: leaf.length,
    });
    leaves.push(leaf);
    offset += leaf.length;
  }
  const sections = [
    encodeDirectory(root),
    compress(Buffer.from(JSON.stringify(metadata))),
    Buffer.concat(leaves),
    Buffer.concat(blobs),
  ];

  const header = Buffer.alloc(HEADER_BYTES);
  let at = header.write('PMTiles\x03', 'latin1');
  const write64 = (value: number): void => {
    at = header.writeBigUInt64LE(BigInt(value), at);
  };
  let offset = HEADER_BYTES;
  for (const { length } of sections) {
    [offset, length].forEach(write64);
    offset += length;
  }
  [tiles.length, entries.length, blobs.length].forEach(write64);
  const clustered = 1;
  const zooms = new Set(tiles.map(({ zoom }) => zoom));
  for (const byte of [
    clustered,
    Compression.Gzip,
    gzipped ? Compression.Gzip : Compression.None,
    type,
    Math.min(...zooms),
    Math.max(...zooms),
  ]) {
    at = header.writeUInt8(byte, at);
  }
  for (const degrees of WORLD)
    at = header.writeInt32LE(Math.round(degrees * 1e7), at);
  return Buffer.concat([header, ...sections]);
}
