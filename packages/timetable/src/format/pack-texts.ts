import type { Pacer } from '../common/pacer';
import type { TextPool } from '../common/pools';
import { joinArrays } from '../common/typed-arrays';
import type { Part } from './format';

const TEXTS_AT_ONCE = 256;

export async function packTexts(
  { texts }: TextPool,
  pacer: Pacer
): Promise<Part<`text${string}`>> {
  const encoder = new TextEncoder();
  const batches: Uint8Array[] = [];
  const textRange = new Uint32Array(texts.length + 1);
  for (let first = 0; first < texts.length; first += TEXTS_AT_ONCE) {
    if (pacer.isDue()) await pacer.rest();
    const batch = texts
      .slice(first, first + TEXTS_AT_ONCE)
      .map((text) => (text.includes('\0') ? text.replaceAll('\0', ' ') : text));
    const bytes = encoder.encode(`${batch.join('\0')}\0`);
    for (let i = 1, end = 0; i <= batch.length; i++) {
      end = bytes.indexOf(0, end) + 1;
      textRange[first + i] = textRange[first]! + end;
    }
    batches.push(bytes);
  }
  return { textBytes: joinArrays(Uint8Array, batches), textRange };
}
