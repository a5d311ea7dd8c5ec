import Papa from 'papaparse';

import { LIMITS, refuseOver } from '../limits';

export type Cells = readonly string[];

type Parsed = Papa.ParseResult<string[]>;

/** Papa Parse sees a quote only at the very start of a cell. */
const PADDED_QUOTE = /(^|,)[ \t]*("[^"]*(?:""[^"]*)*")/gm;

/**
 * Papa Parse's fast mode leans on `split`. That is three times as fast as its
 * own loop in Hermes, and a third slower where there is a JIT.
 */
const FAST_MODE = 'HermesInternal' in globalThis ? undefined : false;

/** CRLF needs no rewriting, since its CR is trimmed off the last cell. */
function endsLinesWithCr(text: string): boolean {
  const first = text.indexOf('\r');
  return first >= 0 && text[first + 1] !== '\n';
}

/** Splits text into rows as it arrives. Cells keep their padding. */
export class RowSplitter {
  private readonly parser = new Papa.Parser({
    delimiter: ',',
    newline: '\n',
    fastMode: FAST_MODE,
  });
  private unfinished = '';

  constructor(private readonly table: string) {}

  /** The rows that `more` completes. */
  push(more: string, isLast: boolean): Cells[] {
    const text =
      this.unfinished +
      (endsLinesWithCr(more) ? more.replace(/\r\n?/g, '\n') : more);
    const end = isLast ? text.length : text.lastIndexOf('\n') + 1;
    let lines = text.slice(0, end);
    if (lines.includes('"') && /[ \t]"/.test(lines)) {
      lines = lines.replace(PADDED_QUOTE, '$1$2');
    }
    const { data, errors, meta }: Parsed = this.parser.parse(lines, 0, !isLast);
    const hasStrayQuote = errors.length > 0;
    this.unfinished =
      (hasStrayQuote ? '' : lines.slice(meta.cursor)) + text.slice(end);
    refuseOver(
      LIMITS.rowLength,
      this.unfinished.length,
      `characters in a row of ${this.table}`
    );
    return hasStrayQuote
      ? lines.split('\n').map((line) => this.splitLine(line))
      : data;
  }

  /** Keeps a stray quote from swallowing the rows after its own. */
  private splitLine(line: string): Cells {
    const { data, errors }: Parsed = this.parser.parse(line, 0, false);
    return errors.length > 0
      ? line.replace(/"/g, '').split(',')
      : (data[0] ?? []);
  }
}

/** A cell without its padding; empty for column -1 or a short row. */
export const cell = (cells: Cells, column: number): string =>
  column >= 0 && column < cells.length ? cells[column]!.trim() : '';

/** Reads a large table's column, parsing a cell only if the one above differs. */
export function columnReader<T>(
  column: number,
  parse: (text: string) => T
): (cells: Cells) => T {
  let above: string | undefined = '';
  let value = parse('');
  if (column < 0) return () => value;
  return (cells) => {
    const text = cells[column];
    if (text !== above) {
      above = text;
      value = parse(text === undefined ? '' : text.trim());
    }
    return value;
  };
}
