/**
 * Streams a zip's members. In Hermes zip.js would add 17% to the instructions of
 * Amtrak's import, and unzipit fails for lack of DecompressionStream.
 */
import { FeedError } from '../../common/feed-failure';
import type { ImportContext } from '../import-context';
import type { ByteSource } from '../import-request';
import { LIMITS, refuseOver } from '../limits';
import type { Inflate } from './unpacker';
import type { ZipMember } from './zip-directory';

const STORED = 0;
const DEFLATED = 8;
const READ_BYTES = 512 * 1024;
/** Bounds the time between two rests, on a table that zod checks too. */
const PIECE_BYTES = 8 * 1024;
const LINE_FEED = 10;

/** Only one byte repeated packs this well. */
const isBomb = ({ unpackedSize, packed }: ZipMember): boolean =>
  unpackedSize > 2 ** 25 && unpackedSize > packed.size * 900;

function checkReadable(member: ZipMember): void {
  const { path, method } = member;
  if (member.isEncrypted || (method !== STORED && method !== DEFLATED)) {
    throw new FeedError(
      'damaged',
      `${path} is encrypted, or packed by a method other than deflate`
    );
  }
  refuseOver(LIMITS.tableBytes, member.unpackedSize, `bytes in ${path}`);
  if (isBomb(member)) {
    throw new FeedError('tooLarge', `${path} unpacks to 900 times its size`);
  }
}

const copy: Inflate = async (next, take) => {
  for (let block = await next(); block; block = await next()) await take(block);
};

/** A plain view, since slicing and searching one of Node's Buffers is slow. */
const plain = ({ buffer, byteOffset, length }: Uint8Array): Uint8Array =>
  new Uint8Array(buffer, byteOffset, length);

/** Whole lines where it can be, as text that need not be joined parses faster. */
function pieceAt(bytes: Uint8Array, start: number): Uint8Array {
  const piece = bytes.subarray(start, start + PIECE_BYTES);
  const lines = piece.lastIndexOf(LINE_FEED) + 1;
  return lines > 0 ? piece.subarray(0, lines) : piece;
}

/**
 * Hands over a member's bytes in small pieces, each valid only during the
 * call. Rejects at the end if they do not match the zip's checksum.
 */
export async function streamMember(
  member: ZipMember,
  { pacer, advance, unpacker }: ImportContext,
  take: (piece: Uint8Array) => void
): Promise<void> {
  checkReadable(member);
  const { packed, unpackedSize } = member;
  const damaged = new FeedError('damaged', `${member.path} is damaged`);
  let offset = 0;
  let total = 0;
  let crc = 0;
  const next = async (): Promise<Uint8Array | null> => {
    const length = Math.min(READ_BYTES, packed.size - offset);
    if (length <= 0) return null;
    const block = await packed.read(offset, length);
    offset += length;
    advance(length);
    return plain(block);
  };
  const emitPieces = async (output: Uint8Array): Promise<void> => {
    if ((total += output.length) > unpackedSize) throw damaged;
    if (pacer.isDue()) await pacer.rest();
    const bytes = plain(output);
    for (let at = 0; at < bytes.length;) {
      const piece = pieceAt(bytes, at);
      at += piece.length;
      crc = unpacker.crc32(piece, crc);
      take(piece);
      if (pacer.isDue()) await pacer.rest();
    }
  };
  const isStored = member.method === STORED || packed.size === 0;
  await (isStored ? copy : unpacker.inflate)(next, emitPieces).catch(
    (error) => {
      throw error instanceof FeedError ? error : damaged;
    }
  );
  if (total !== unpackedSize || crc >>> 0 !== member.crc) throw damaged;
}

export async function unpackMember(
  member: ZipMember,
  context: ImportContext
): Promise<Uint8Array> {
  const { unpackedSize, path } = member;
  refuseOver(LIMITS.wholeMemberBytes, unpackedSize, `bytes in ${path}`);
  const bytes = new Uint8Array(unpackedSize);
  let filled = 0;
  await streamMember(member, { ...context, advance: () => {} }, (piece) => {
    bytes.set(piece, filled);
    filled += piece.length;
  });
  return bytes;
}

/** A member as a file of its own: in place if stored, else in memory. */
export async function openMember(
  member: ZipMember,
  context: ImportContext
): Promise<ByteSource> {
  if (member.method === STORED) return member.packed;
  const bytes = await unpackMember(member, context);
  return {
    size: bytes.length,
    read: (at, length) => Promise.resolve(bytes.subarray(at, at + length)),
  };
}
