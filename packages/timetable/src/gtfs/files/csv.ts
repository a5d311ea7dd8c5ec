import Papa from 'papaparse';

import { IS_HERMES } from '../../common/hermes';
import { detach } from '../../common/pools';
import { LIMITS, refuseOver } from '../limits';

export type Cells = readonly string[];

type Parsed = Papa.ParseResult<string[]>;

/**
 * Papa Parse's fast mode leans on `split`. That is three times as fast as its
 * own loop in Hermes, and a third slower where there is a JIT.
 */
const FAST_MODE = IS_HERMES ? undefined : false;

/** CRLF needs no rewriting, since its CR is trimmed off the last cell. */
export function withLineFeeds(text: string): string {
  const first = text.indexOf('\r');
  const endsLinesWithCr = first >= 0 && text[first + 1] !== '\n';
  return endsLinesWithCr ? text.replace(/\r\n?/g, '\n') : text;
}

export function refuseLongRow(table: string, length: number): void {
  refuseOver(LIMITS.rowLength, length, `characters in a row of ${table}`);
}

function countOf(character: string, text: string): number {
  let count = 0;
  for (let at = -1; (at = text.indexOf(character, at + 1)) >= 0;) count++;
  return count;
}

const hasOddQuotes = (line: string): boolean => countOf('"', line) % 2 === 1;

/**
 * Splits text into rows as it arrives. Cells keep their padding, and a stray
 * quote affects no row but its own.
 */
export class RowSplitter {
  private readonly parser: Papa.Parser;
  /** Papa Parse sees a quote only at the very start of a cell. */
  private readonly paddedQuote: RegExp;
  /** A delimiter, then a well-quoted cell's text or else any other cell. */
  private readonly nextCell: RegExp;
  private unfinished = '';

  /** `width` is the number of columns in the header. */
  constructor(
    private readonly table: string,
    private readonly delimiter: string,
    private readonly width = Infinity
  ) {
    this.parser = new Papa.Parser({
      delimiter,
      newline: '\n',
      fastMode: FAST_MODE,
    });
    const padding = delimiter === '\t' ? ' *' : '[ \\t]*';
    const inner = '[^"]*(?:""[^"]*)*';
    this.paddedQuote = new RegExp(
      `(^|${delimiter})${padding}("${inner}")`,
      'gm'
    );
    this.nextCell = new RegExp(
      `${delimiter}(?:"(${inner})"[ \\r]*(?=${delimiter}|$)|([^${delimiter}]*))`,
      'g'
    );
  }

  /** The rows that `more` completes, of the lines that `filter` leaves. */
  push(
    more: string,
    isLast: boolean,
    filter?: (lines: string) => string
  ): Cells[] {
    const text = this.unfinished + more + (isLast ? '\n' : '');
    const end = text.lastIndexOf('\n') + 1;
    this.unfinished = text.slice(end);
    refuseLongRow(this.table, this.unfinished.length);
    let lines = text.slice(0, end);
    const hasQuotes = lines.includes('"');
    if (hasQuotes && (lines.includes(' "') || lines.includes('\t"'))) {
      lines = lines.replace(this.paddedQuote, '$1$2');
    }
    if (filter) lines = filter(lines);
    const { data, errors }: Parsed = this.parser.parse(lines, 0, true);
    const isRowPerLine =
      !hasQuotes ||
      (errors.length === 0 && data.length === countOf('\n', lines));
    return isRowPerLine
      ? data
      : this.splitLines(lines.slice(0, -1).split('\n'), isLast);
  }

  /** Tells quoted line breaks from stray quotes. */
  private splitLines(lines: readonly string[], isLast: boolean): Cells[] {
    const rows: Cells[] = [];
    for (let first = 0; first < lines.length; first++) {
      const line = lines[first]!;
      let row = this.parseRow(line);
      if (!row && hasOddQuotes(line)) {
        let last = first + 1;
        while (last < lines.length && !hasOddQuotes(lines[last]!)) last++;
        const spanned = lines.slice(first, last + 1);
        const text = spanned.join('\n');
        if (text.length <= LIMITS.rowLength) {
          if (last === lines.length && !isLast) {
            this.unfinished = `${text}\n${this.unfinished}`;
            break;
          }
          if (!this.areRows(spanned)) row = this.parseRow(text);
          if (row) first = last;
        }
      }
      rows.push(row ?? this.withoutStrayQuotes(line));
    }
    return rows;
  }

  private parseRow(text: string): Cells | undefined {
    const { data, errors }: Parsed = this.parser.parse(`${text}\n`, 0, true);
    return errors.length === 0 && data.length === 1 ? data[0] : undefined;
  }

  /**
   * Whether lines between two quotes are rows of their own. The lines of one
   * row share its cells, so most have fewer than the header.
   */
  private areRows(lines: readonly string[]): boolean {
    const widths = lines
      .filter((line) => line.trim())
      .map((line) => this.withoutStrayQuotes(line).length);
    const ragged = Math.max(widths[0]!, this.width / 2 + 1.5);
    const full = widths.filter((n) => n >= Math.min(this.width, ragged));
    return full.length > widths.length / 2;
  }

  /** Cells beyond the header's are taken to be parts of the unclosed one. */
  private withoutStrayQuotes(line: string): Cells {
    const found = [...(this.delimiter + line).matchAll(this.nextCell)];
    const cells = found.map(
      ([, inner, other]) =>
        inner?.replace(/""/g, '"') ?? other!.replace(/"/g, '')
    );
    const unclosed = found.findIndex(([, , other]) => other?.startsWith('"'));
    const excess = cells.length - this.width;
    if (unclosed >= 0 && excess > 0) {
      const parts = cells.splice(unclosed + 1, excess);
      cells[unclosed] = [cells[unclosed], ...parts].join(this.delimiter);
    }
    return cells;
  }
}

/** A cell without its padding; empty for column -1 or a short row. */
export const cell = (cells: Cells, column: number): string =>
  column >= 0 && column < cells.length ? cells[column]!.trim() : '';

/** More than the seconds of a day, and than the stops of any country's trains. */
const MOST_REMEMBERED_CELLS = 100_000;

/** Reads a large table's column, parsing each distinct cell once. */
export function columnReader<T>(
  column: number,
  parse: (text: string) => T
): (cells: Cells) => T {
  if (column < 0) {
    const absent = parse('');
    return () => absent;
  }
  const parsed = new Map<string, T>();
  let above: string | undefined;
  let value: T | undefined;
  return (cells) => {
    const text = cells[column] ?? '';
    if (text === above) return value as T;
    value = parsed.get((above = text));
    if (value === undefined) {
      value = parse(text.trim());
      if (parsed.size < MOST_REMEMBERED_CELLS) parsed.set(detach(text), value);
    }
    return value;
  };
}
