/**
 * Lists a zip from its central directory, so members are read in any order.
 * zip.js and unzipit first load all that it claims: 200 MB of a damaged 200 MB.
 */
import { sameItems } from '../../common/collections';
import { FeedError } from '../../common/feed-failure';
import type { ByteSource } from '../import-request';
import { LIMITS, refuseOver } from '../limits';

export interface ZipMember {
  readonly path: string;
  /** 0 if stored, 8 if deflated. */
  readonly method: number;
  readonly isEncrypted: boolean;
  readonly crc: number;
  readonly unpackedSize: number;
  readonly packed: ByteSource;
}

const LOCAL_HEADER = 0x04034b50;
const DIRECTORY_ENTRY = 0x02014b50;
const DIRECTORY_END = 0x06054b50;
const ZIP64_LOCATOR = 0x07064b50;
const ZIP64_FIELD = 1;
const SEE_ZIP64 = 0xffffffff;
const END_LENGTH = 22;
const LONGEST_COMMENT = 0xffff;
const LONGEST_ENTRY = 1024;

const damaged = (): FeedError =>
  new FeedError('damaged', "the zip's directory is damaged");

class Fields {
  constructor(readonly bytes: Uint8Array) {}

  static async read(
    source: ByteSource,
    offset: number,
    length: number
  ): Promise<Fields> {
    if (offset + length > source.size) throw damaged();
    return new Fields(await source.read(offset, length));
  }

  /** A little-endian unsigned number. */
  at(offset: number, width: 2 | 4 | 8): number {
    if (offset + width > this.bytes.length) throw damaged();
    let value = 0;
    for (let i = width - 1; i >= 0; i--) {
      value = value * 256 + this.bytes[offset + i]!;
    }
    return value;
  }
}

interface Directory {
  readonly count: number;
  readonly length: number;
  readonly offset: number;
}

async function findDirectory(zip: ByteSource): Promise<Directory> {
  const length = Math.min(zip.size, END_LENGTH + LONGEST_COMMENT);
  const tail = await Fields.read(zip, zip.size - length, length);
  let end = length - END_LENGTH;
  while (end >= 0 && tail.at(end, 4) !== DIRECTORY_END) end--;
  if (end < 0) throw await whyNoDirectory(zip);
  if (end >= 20 && tail.at(end - 20, 4) === ZIP64_LOCATOR) {
    const record = await Fields.read(zip, tail.at(end - 12, 8), 56);
    return {
      count: record.at(32, 8),
      length: record.at(40, 8),
      offset: record.at(48, 8),
    };
  }
  return {
    count: tail.at(end + 10, 2),
    length: tail.at(end + 12, 4),
    offset: tail.at(end + 16, 4),
  };
}

async function whyNoDirectory(zip: ByteSource): Promise<FeedError> {
  if (zip.size === 0) return new FeedError('notZip', 'the file is empty');
  const start = await zip.read(0, Math.min(zip.size, 256));
  const text = new TextDecoder().decode(start).trimStart();
  if (text.startsWith('PK')) {
    return new FeedError('cutOff', 'the zip is cut off before its end');
  }
  return new FeedError(
    'notZip',
    text.startsWith('<')
      ? 'the file is an HTML page, not a zip'
      : 'the file is not a zip'
  );
}

/** An entry's unpacked size, packed size and offset, widened by zip64. */
function extentOf(entry: Fields): [number, number, number] {
  const values = [entry.at(24, 4), entry.at(20, 4), entry.at(42, 4)];
  let field = 46 + entry.at(28, 2);
  if (values.includes(SEE_ZIP64)) {
    while (entry.at(field, 2) !== ZIP64_FIELD) {
      field += 4 + entry.at(field + 2, 2);
    }
  }
  let wide = field - 4;
  return values.map((value) =>
    value === SEE_ZIP64 ? entry.at((wide += 8), 8) : value
  ) as [number, number, number];
}

async function memberOf(zip: ByteSource, entry: Fields): Promise<ZipMember> {
  const name = entry.bytes.subarray(46, 46 + entry.at(28, 2));
  const [unpackedSize, size, offset] = extentOf(entry);
  const header = await Fields.read(zip, offset, 30 + name.length);
  const start = offset + 30 + header.at(26, 2) + header.at(28, 2);
  // No checksum covers a name, and a damaged one would hide a whole table.
  if (
    header.at(0, 4) !== LOCAL_HEADER ||
    !sameItems(header.bytes.subarray(30), name) ||
    start + size > zip.size
  ) {
    throw damaged();
  }
  return {
    path: new TextDecoder().decode(name).replace(/\\/g, '/'),
    method: entry.at(10, 2),
    isEncrypted: (entry.at(8, 2) & 1) === 1,
    crc: entry.at(16, 4),
    unpackedSize,
    packed: { size, read: (at, length) => zip.read(start + at, length) },
  };
}

export async function listZip(zip: ByteSource): Promise<ZipMember[]> {
  const { count, length, offset } = await findDirectory(zip);
  refuseOver(LIMITS.zipMembers, count, 'files in a zip');
  if (length > count * LONGEST_ENTRY) throw damaged();
  let rest = await Fields.read(zip, offset, length);
  const members: ZipMember[] = [];
  while (rest.bytes.length > 0) {
    if (rest.at(0, 4) !== DIRECTORY_ENTRY) throw damaged();
    members.push(await memberOf(zip, rest));
    const next = 46 + rest.at(28, 2) + rest.at(30, 2) + rest.at(32, 2);
    rest = new Fields(rest.bytes.subarray(next));
  }
  if (members.length !== count) throw damaged();
  return members;
}
