import { joinArrays } from '@train-timetable-map/timetable';

import type { HttpReply } from '../http/http';
import { feedErrorOf } from './to-failure';

/** The whole body of a 200 reply. `checkSize` may throw as it grows. */
export async function readBody(
  reply: HttpReply,
  checkSize?: (bytes: number) => void
): Promise<Uint8Array> {
  if (reply.status !== 200) throw feedErrorOf(reply);
  const pieces: Uint8Array[] = [];
  let size = 0;
  for (let piece; (piece = await reply.next());) {
    size += piece.length;
    checkSize?.(size);
    pieces.push(piece);
  }
  return joinArrays(Uint8Array, pieces);
}
