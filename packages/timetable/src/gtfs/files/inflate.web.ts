import type { Inflate } from './unpacker';

/** The browser inflates all that it is given at once, on this thread. */
const INPUT_BYTES = 16 * 1024;

export const inflate: Inflate = async (next, take) => {
  const reader = new ReadableStream({
    async pull(input) {
      const block = await next();
      if (!block?.length) return input.close();
      for (let at = 0; at < block.length; at += INPUT_BYTES) {
        input.enqueue(block.subarray(at, at + INPUT_BYTES));
      }
    },
  })
    .pipeThrough(new DecompressionStream('deflate-raw'))
    .getReader();
  try {
    for (
      let part = await reader.read();
      !part.done;
      part = await reader.read()
    ) {
      await take(part.value);
    }
  } finally {
    await reader.cancel();
  }
};
