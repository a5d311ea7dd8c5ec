import { Inflate as Inflater } from 'fflate';

import type { Inflate } from './unpacker';

/** Deflate expands at most 1032 times, so this bounds the time of a step. */
const STEP_BYTES = 1024;

export const inflate: Inflate = async (next, take) => {
  let output = new Uint8Array(0);
  const inflater = new Inflater((bytes) => (output = bytes));
  for (let block = await next(); block; block = await next()) {
    for (let at = 0; at < block.length; at += STEP_BYTES) {
      inflater.push(block.subarray(at, at + STEP_BYTES));
      await take(output);
    }
  }
};
