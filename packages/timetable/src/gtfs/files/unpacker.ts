import CRC32 from 'crc-32';

import { inflate } from './inflate';

/**
 * Inflates the raw deflate stream that `next` gives until null, and hands the
 * result to `take` in parts, each valid until it resolves. Rejects if the
 * stream is damaged.
 */
export type Inflate = (
  next: () => Promise<Uint8Array | null>,
  take: (bytes: Uint8Array) => Promise<void>
) => Promise<void>;

/** The byte work of reading a zip, which some platforms do natively. */
export interface Unpacker {
  readonly inflate: Inflate;
  readonly crc32: (bytes: Uint8Array, previous: number) => number;
}

export const portableUnpacker: Unpacker = { inflate, crc32: CRC32.buf };
