import CRC32 from 'crc-32';
import { Inflate } from 'fflate';

import { FeedRefusal } from '../../feed-failure';
import type { ByteSource } from '../import-request';
import { LIMITS, refuseOver } from '../limits';
import type { Reading } from '../reading';
import type { ZipMember } from './zip-directory';

const STORED = 0;
const DEFLATED = 8;
const READ_BYTES = 512 * 1024;
/** Deflate expands at most 1032 times, so this bounds the time of a step. */
const INFLATE_BYTES = 384;
const PIECE_BYTES = 32 * 1024;

/** Only one byte repeated packs this well. */
const isBomb = ({ unpackedSize, packed }: ZipMember): boolean =>
  unpackedSize > 2 ** 25 && unpackedSize > packed.size * 900;

function checkReadable(member: ZipMember): void {
  const { path, method } = member;
  if (member.isEncrypted || (method !== STORED && method !== DEFLATED)) {
    throw new FeedRefusal(
      'damaged',
      `${path} is encrypted, or packed by a method other than deflate`
    );
  }
  refuseOver(LIMITS.tableBytes, member.unpackedSize, `bytes in ${path}`);
  if (isBomb(member)) {
    throw new FeedRefusal('tooLarge', `${path} unpacks to 900 times its size`);
  }
}

/**
 * Hands over a member's bytes in small pieces, each valid only during the
 * call. Rejects at the end if they do not match the zip's checksum.
 */
export async function streamMember(
  member: ZipMember,
  { pacer, advance }: Reading,
  take: (piece: Uint8Array) => void
): Promise<void> {
  checkReadable(member);
  const { packed, unpackedSize } = member;
  const damaged = new FeedRefusal('damaged', `${member.path} is damaged`);
  const piece = new Uint8Array(PIECE_BYTES);
  let filled = 0;
  let total = 0;
  let crc = 0;
  const handOver = (): void => {
    const bytes = piece.subarray(0, filled);
    crc = CRC32.buf(bytes, crc);
    filled = 0;
    take(bytes);
  };

  let output: Uint8Array = piece;
  const inflater = new Inflate((bytes) => (output = bytes));
  const step = member.method === STORED ? PIECE_BYTES : INFLATE_BYTES;
  for (let offset = 0; offset < packed.size; offset += READ_BYTES) {
    const length = Math.min(READ_BYTES, packed.size - offset);
    const read = await packed.read(offset, length);
    // A plain view, since slicing one of Node's Buffers is slow.
    const block = new Uint8Array(read.buffer, read.byteOffset, read.length);
    for (let at = 0; at < length; at += step) {
      const input = block.subarray(at, at + step);
      try {
        if (member.method === STORED) output = input;
        else inflater.push(input, offset + at + input.length === packed.size);
      } catch {
        throw damaged;
      }
      if ((total += output.length) > unpackedSize) throw damaged;
      while (filled + output.length >= PIECE_BYTES) {
        const room = PIECE_BYTES - filled;
        piece.set(output.subarray(0, room), filled);
        output = output.subarray(room);
        filled = PIECE_BYTES;
        if (pacer.isDue()) await pacer.rest();
        handOver();
        if (pacer.isDue()) await pacer.rest();
      }
      piece.set(output, filled);
      filled += output.length;
    }
    advance(length);
    if (pacer.isDue()) await pacer.rest();
  }
  handOver();
  if (total !== unpackedSize || crc >>> 0 !== member.crc) throw damaged;
}

export async function unpackMember(
  member: ZipMember,
  reading: Reading
): Promise<Uint8Array> {
  const { unpackedSize, path } = member;
  refuseOver(LIMITS.wholeMemberBytes, unpackedSize, `bytes in ${path}`);
  const bytes = new Uint8Array(unpackedSize);
  let filled = 0;
  await streamMember(member, { ...reading, advance: () => {} }, (piece) => {
    bytes.set(piece, filled);
    filled += piece.length;
  });
  return bytes;
}

/** A member as a file of its own: in place if stored, else in memory. */
export async function openMember(
  member: ZipMember,
  reading: Reading
): Promise<ByteSource> {
  if (member.method === STORED) return member.packed;
  const bytes = await unpackMember(member, reading);
  return {
    size: bytes.length,
    read: (at, length) => Promise.resolve(bytes.subarray(at, at + length)),
  };
}
