import * as z from 'zod';

import { FeedError } from '../../common/feed-failure';
import { NOT_UTF8 } from '../row-faults';
import { refuseLongRow, RowSplitter } from './csv';

/** A column's position, or -1. */
export type ColumnOf = (name: string) => number;

export interface Header {
  readonly columnOf: ColumnOf;
  readonly delimiter: string;
  readonly width: number;
  /** The text after it, as far as it has arrived. */
  readonly rest: string;
}

const DELIMITERS = [',', ';', '\t'];
const MOST_TITLE_LINES = 20;

/** Any of these marks the header of a table that requires no column. */
const OPTIONAL_COLUMNS = [
  'feed_id',
  'mirror_format',
  'organization_name',
  'transfer_type',
  'translation',
  'trip_id',
];

const columnName = (text: string): string =>
  text.trim().toLowerCase().replace(/\s+/g, '_').replace(/"/g, '');

/** Finds a table's header and delimiter, below any title or `sep=` line. */
export class HeaderFinder {
  private readonly schema: z.ZodObject;
  private unfinished = '';
  private titleLines = 0;
  /** What the line that came closest lacks. */
  private missing: readonly unknown[];
  private hasNuls = false;

  constructor(
    private readonly table: string,
    private readonly required: readonly string[]
  ) {
    this.missing = required;
    this.schema = z.object(
      Object.fromEntries(required.map((name) => [name, z.number()]))
    );
  }

  /** The header, once `more` completes it. */
  push(more: string, isLast: boolean): Header | undefined {
    if (this.titleLines > MOST_TITLE_LINES) return undefined;
    const lines = (this.unfinished + more).split('\n');
    const complete = isLast ? lines.length : lines.length - 1;
    for (let i = 0; i < complete && this.titleLines <= MOST_TITLE_LINES; i++) {
      const line = lines[i]!;
      if (!/[^\s,;"]/.test(line)) continue;
      const header = this.read(line);
      if (header) return { ...header, rest: lines.slice(i + 1).join('\n') };
      this.hasNuls ||= line.includes('\0');
      this.titleLines++;
    }
    this.unfinished = lines[complete] ?? '';
    refuseLongRow(this.table, this.unfinished.length);
    if (this.titleLines > (isLast ? 0 : MOST_TITLE_LINES)) this.giveUp();
    return undefined;
  }

  private read(line: string): Omit<Header, 'rest'> | undefined {
    for (const delimiter of DELIMITERS) {
      const splitter = new RowSplitter(this.table, delimiter);
      const [cells = []] = splitter.push(line, true);
      const positions = new Map(cells.map((name, i) => [columnName(name), i]));
      if (!this.isHeader(positions)) continue;
      const columnOf: ColumnOf = (name) => positions.get(name) ?? -1;
      return { columnOf, delimiter, width: cells.length };
    }
    return undefined;
  }

  private isHeader(positions: ReadonlyMap<string, number>): boolean {
    if (this.required.length === 0) {
      return OPTIONAL_COLUMNS.some((name) => positions.has(name));
    }
    const { error } = this.schema.safeParse(Object.fromEntries(positions));
    if (error && error.issues.length < this.missing.length) {
      this.missing = error.issues.map((issue) => issue.path[0]);
    }
    return !error;
  }

  /** A table that requires no column is left without rows. */
  private giveUp(): void {
    const { table, missing } = this;
    if (this.hasNuls) throw new FeedError('badTable', `${table} ${NOT_UTF8}`);
    if (missing.length === 0) return;
    throw new FeedError(
      'badTable',
      `${table} has no column ${missing.join(', ')}`
    );
  }
}
