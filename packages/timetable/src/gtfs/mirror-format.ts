/** What a mirrored zip holds beyond ordinary GTFS; docs/shipping.md lists it. */
import { type Format, readSections, type Sections } from '../common/sections';
import { inventedWholeHops, TRACK_LAYOUT } from '../track/track';

/** The value of `mirror_format` in feed_info.txt. */
export const MIRROR_FORMAT = '2';

/** The format before it, which differs only in that no cell is escaped. */
export const UNESCAPED_MIRROR_FORMAT = '1';

export const ORIGINS_TABLE = 'source_trips.txt';

export const TRACK_FILE = 'track.bin';

const LAYOUT = {
  ...TRACK_LAYOUT,
  /** Per shape, whose id is its index, and one more: its first `shapeHop`. */
  shapeHops: Uint32Array,
  /** The `HopRef`s of each shape in turn. */
  shapeHop: Uint32Array,
  /** The `HopCounts`, in the order of `HOP_SOURCES`. */
  hopCounts: Uint32Array,
} as const;

/**
 * The built track. shapes.txt has the same lines, but cannot say which hops are
 * only approximate, and fitting it again would cost a phone most of its import.
 */
export const TRACK_FORMAT: Format<typeof LAYOUT> = {
  magic: 0x4b52544d,
  version: 2,
  layout: LAYOUT,
};

/** Reads either version; null if the bytes are damaged, or of a later one. */
export function readTrackFile(
  bytes: Uint8Array
): Sections<typeof LAYOUT> | null {
  const { pointInvented: _added, ...layout } = LAYOUT;
  const old = readSections({ ...TRACK_FORMAT, version: 1, layout }, bytes);
  return old
    ? { ...old, pointInvented: inventedWholeHops(old) }
    : readSections(TRACK_FORMAT, bytes);
}
