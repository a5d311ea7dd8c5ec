import { IS_HERMES } from '../../common/hermes';

const FIRST_NOT_ASCII = 0x80;
/** Anchored, which Hermes tests five times as fast as a search for the rest. */
const ASCII = /^[^\x80-\xff]*$/;

/**
 * Decodes UTF-8 that comes in pieces of a few kilobytes; an empty one ends it.
 * In Hermes TextDecoder is a loop in JavaScript, so ASCII is copied instead.
 */
export function pieceDecoder(
  copiesAscii = IS_HERMES
): (piece: Uint8Array) => string {
  const decoder = new TextDecoder();
  let stream = false;
  return (piece) => {
    if (copiesAscii && !stream) {
      const text: string = Reflect.apply(String.fromCharCode, null, piece);
      if (ASCII.test(text)) return text;
    }
    // Streaming is slower, and needed only where a character may be cut.
    stream = piece[piece.length - 1]! >= FIRST_NOT_ASCII;
    return decoder.decode(piece, { stream });
  };
}
