/**
 * Keeps a feed's text from acting as a formula in a spreadsheet or as a command
 * in a terminal. Any other text stays as it is, for other GTFS readers.
 */

/** Such a cell gets an apostrophe in front; one that has some gets one more. */
const FORMULA = /^'*(?!-\d+(\.\d+)?$)[=+\-@]/;

/**
 * Written as `\uXXXX`: controls, bidi controls, a semicolon before a formula
 * (where a spreadsheet may start a cell), and what would read as an escape.
 */
const UNSAFE =
  /[\0-\x1f\x7f-\x9f\u061c\u200e\u200f\u2028-\u202e\u2066-\u2069]|;(?=[ "]*[=+\-@])|\\(?=u[\da-f]{4})/g;

const ESCAPE = /\\u([\da-f]{4})/g;

export const unicodeEscape = (character: string): string =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

export function escapeCell(text: string): string {
  const safe = text.replace(UNSAFE, unicodeEscape);
  return FORMULA.test(safe) ? `'${safe}` : safe;
}

/** A quick test for a stretch of a table, since most have no escapes. */
export const mayHoldEscapes = (text: string): boolean =>
  text.includes("'") || text.includes('\\');

export function unescapeCell(cell: string): string {
  if (!mayHoldEscapes(cell)) return cell;
  const text = cell.trim();
  const isMarked = text[0] === "'" && FORMULA.test(text);
  return text
    .slice(isMarked ? 1 : 0)
    .replace(ESCAPE, (_, hex: string) =>
      String.fromCharCode(parseInt(hex, 16))
    );
}
