import {
  Z_BUF_ERROR,
  Z_NO_FLUSH,
  Z_OK,
  Z_STREAM_END,
  zlibInflate,
  zlibInflateInit2,
  ZStream,
} from 'pako';

import type { Inflate } from './unpacker';

/** zlib's way to ask for a stream without a header. */
const RAW_WINDOW_BITS = -15;
/** These bound the time of a step, however well or badly the bytes pack. */
const INPUT_BYTES = 32 * 1024;
const OUTPUT_BYTES = 64 * 1024;

export const inflate: Inflate = async (next, take) => {
  const stream = new ZStream();
  stream.output = new Uint8Array(OUTPUT_BYTES);
  zlibInflateInit2(stream, RAW_WINDOW_BITS);
  for (let block = await next(); block; block = await next()) {
    stream.input = block;
    stream.next_in = 0;
    do {
      stream.avail_in = Math.min(INPUT_BYTES, block.length - stream.next_in);
      stream.next_out = 0;
      stream.avail_out = OUTPUT_BYTES;
      const status = zlibInflate(stream, Z_NO_FLUSH);
      await take(stream.output.subarray(0, stream.next_out));
      if (status === Z_STREAM_END) return;
      // The second only says that it needs more input.
      if (status !== Z_OK && status !== Z_BUF_ERROR)
        throw new Error(stream.msg);
    } while (stream.next_in < block.length || stream.avail_out === 0);
  }
};
