import { IS_HERMES } from '../../common/hermes';
import { parseDecimal } from './values';

const MINUS = 45;
const POINT = 46;
const ZERO = 48;
/** A whole number of this many digits is exact. */
const MOST_DIGITS = 15;

/** The last place for the point of "-122.5"; a later one sets off thousands. */
const LAST_POINT = 4;

/** `parseFloat` is much faster, but stops at a comma or a second point. */
function byParseFloat(text: string): number {
  const value = parseFloat(text);
  const isWhole = value === Math.floor(value);
  return isWhole || text.includes('.', LAST_POINT + 1)
    ? parseDecimal(text)
    : value;
}

function byDigits(text: string): number {
  if (text.length > MOST_DIGITS) return byParseFloat(text);
  const isNegative = text.charCodeAt(0) === MINUS;
  let value = 0;
  let scale = 0;
  for (let at = isNegative ? 1 : 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code >= ZERO && code <= ZERO + 9) {
      value = value * 10 + (code - ZERO);
      scale *= 10;
    } else if (code === POINT && scale === 0) scale = 1;
    else return byParseFloat(text);
  }
  return scale > 1 ? (isNegative ? -value : value) / scale : byParseFloat(text);
}

/** A coordinate of one of a shape's many points; else NaN. */
export const parseDegrees = IS_HERMES ? byParseFloat : byDigits;
