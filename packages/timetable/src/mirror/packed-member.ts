/**
 * The packed timetable that a mirror carries, so that the release which wrote it
 * need not read the tables. A stamp ties it to that release and to those tables.
 */
import { strToU8 } from 'fflate';

import { sameItems } from '../common/collections';
import { FeedError } from '../common/feed-failure';
import { compareText } from '../common/paced';
import { unpaced } from '../common/pacer';
import { isSound } from '../format/is-sound';
import { packSchedule } from '../format/pack';
import { openTimetable } from '../format/timetable';
import { portableUnpacker } from '../gtfs/files/unpacker';
import { listZip } from '../gtfs/files/zip-directory';
import { unpackMember } from '../gtfs/files/zip-member';
import type { ByteSource, ImportRequest } from '../gtfs/import-request';
import type { Market } from '../markets/market';
import type { Schedule } from '../schedule/schedule';
import { type MemberSummary, zipPieces } from './gtfs-zip';
import { mirrorFiles } from './write-mirror';

export const PACKED_FILE = 'timetable.bin';
export const STAMP_FILE = 'timetable.json';
const STAMP_VERSION = 1;

/** Names every other member by its size and checksum, in whatever order they lie. */
export function stampOf(
  release: string,
  members: readonly MemberSummary[]
): Uint8Array {
  const files = members
    .filter(({ path }) => path !== STAMP_FILE)
    .sort((a, b) => compareText(a.path, b.path))
    .map(({ path, unpackedSize, crc }) => [path, unpackedSize, crc]);
  return strToU8(JSON.stringify({ version: STAMP_VERSION, release, files }));
}

/** As `writeMirror`, with the packed timetable beside the tables. */
export async function writePackedMirror(
  schedule: Schedule,
  market: Market,
  release: string
): Promise<Iterable<Uint8Array>> {
  // The tables no longer have the publisher's faults, so their report has none.
  const report = { ...schedule.report, skipped: {}, misplacedStops: undefined };
  return zipPieces({
    ...mirrorFiles(schedule, market),
    [PACKED_FILE]: await packSchedule({ ...schedule, report }, unpaced),
    [STAMP_FILE]: (members) => stampOf(release, members),
  });
}

async function readIfStamped({
  files,
  market,
  release,
  pacer,
  onProgress,
  unpacker = portableUnpacker,
}: ImportRequest): Promise<Uint8Array | null> {
  if (!release || !market || files.length !== 1) return null;
  const members = await listZip(files[0]!.bytes);
  const stamp = members.find(({ path }) => path === STAMP_FILE);
  const packed = members.find(({ path }) => path === PACKED_FILE);
  if (!stamp || !packed) return null;

  const reading = { pacer, unpacker, skip() {}, advance() {} };
  const expected = stampOf(release, members);
  const isStamped =
    stamp.unpackedSize === expected.length &&
    sameItems(await unpackMember(stamp, reading), expected);
  if (!isStamped) return null;

  const { size, read } = packed.packed;
  const watched: ByteSource = {
    size,
    read(offset, length) {
      onProgress?.('reading', offset / size);
      return read(offset, length);
    },
  };
  const bytes = await unpackMember({ ...packed, packed: watched }, reading);
  const timetable = openTimetable(bytes);
  if (!timetable || !(await isSound(timetable, pacer))) return null;
  return timetable.report.market === market ? bytes : null;
}

/** Null, and so a case for the tables, unless it is whole and belongs to them. */
export const readPackedMember = (
  request: ImportRequest
): Promise<Uint8Array | null> =>
  readIfStamped(request).catch((error: unknown) => {
    if (error instanceof FeedError && error.failure.code === 'cancelled')
      throw error;
    return null;
  });
