import { cell, type RowSplitter } from './csv';
import type { Header } from './header';

/** Says by a required column which rows a table's reader has any use for. */
export interface RowFilter {
  readonly column: string;
  readonly keeps: (id: string) => boolean;
}

/**
 * Gives the function that takes the unwanted ones out of whole lines. It leaves
 * everything from the first line that may not be one plain row.
 */
function lineFilter(
  delimiter: string,
  column: number,
  keeps: RowFilter['keeps']
): (lines: string) => string {
  const inQuotes = '"[^"\\n]*"';
  const anyCell = `(?:${inQuotes}|[^"\\n${delimiter}]*)`;
  const before = `(?:${anyCell}${delimiter}){${column}}`;
  const rest = `(?:${delimiter}[^"\\n]*(?:${inQuotes}[^"\\n]*)*)?\\n`;
  const linesOfOneId = new RegExp(
    `${before}(${anyCell})${rest}(?:${before}\\1${rest})*`,
    'y'
  );
  return (lines) => {
    let kept = '';
    let end = 0;
    for (let match; (match = linesOfOneId.exec(lines));) {
      end = linesOfOneId.lastIndex;
      const id = match[1]!;
      if (keeps((id[0] === '"' ? id.slice(1, -1) : id).trim()))
        kept += match[0];
    }
    return kept + lines.slice(end);
  };
}

/**
 * Drops unwanted lines before they are split, as nearly all of a national feed
 * may be buses. It goes on only while it finds some, and starts again at a text
 * that ends with one, so that the rows of trains seldom pay for it.
 */
export function filtered(
  splitter: RowSplitter,
  { columnOf, delimiter }: Header,
  { column: name, keeps }: RowFilter
): Pick<RowSplitter, 'push'> {
  const column = columnOf(name);
  const wantedOf = lineFilter(delimiter, column, keeps);
  let isOn = false;
  const filter = (lines: string): string => {
    const kept = isOn ? wantedOf(lines) : lines;
    isOn = kept.length < lines.length;
    return kept;
  };
  return {
    push(more, isLast) {
      const rows = splitter.push(more, isLast, filter);
      isOn ||= rows.length > 0 && !keeps(cell(rows[rows.length - 1]!, column));
      return rows;
    },
  };
}
