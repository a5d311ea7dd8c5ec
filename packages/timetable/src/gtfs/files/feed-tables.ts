import type * as z from 'zod';

import { detach } from '../../common/pools';
import type { ImportContext } from '../import-context';
import { RowFaults } from '../row-faults';
import { cell, type Cells, RowSplitter, withLineFeeds } from './csv';
import { mayHoldEscapes, unescapeCell } from './escape-cell';
import { type ColumnOf, type Header, HeaderFinder } from './header';
import { pieceDecoder } from './piece-decoder';
import { filtered, type RowFilter } from './row-filter';
import type { ZipMember } from './zip-directory';
import { streamMember, unpackMember } from './zip-member';

type TextReader = (text: string, isLast: boolean) => void;

/** A row's value in a column, or empty. */
export type Field = (column: string) => string;

export type RowReaderOf = (columnOf: ColumnOf) => (cells: Cells) => void;

const SPACE = 32;
const NOT_ASCII = 0x80;

const isBlank = (cells: Cells): boolean => {
  const first = cells.length > 0 ? cells[0]!.charCodeAt(0) : 0;
  if (first > SPACE && first < NOT_ASCII) return false;
  for (let i = 0; i < cells.length; i++) if (cells[i]!.trim()) return false;
  return true;
};

/** The tables of one GTFS feed. A table that is absent has no rows. */
export class FeedTables {
  readonly faults: RowFaults;
  private isEscaped = false;

  constructor(
    private readonly members: ReadonlyMap<string, ZipMember>,
    readonly reading: ImportContext
  ) {
    this.faults = new RowFaults(reading.skip);
  }

  /** From now on, reads cells as a mirror writes them. */
  unescapeCells(): void {
    this.isEscaped = true;
  }

  async bytesOf(file: string): Promise<Uint8Array | undefined> {
    const member = this.members.get(file);
    return member && unpackMember(member, this.reading);
  }

  sizeOf(table: string): number {
    return this.members.get(table)?.unpackedSize ?? 0;
  }

  /**
   * For large tables: `start` gets the header and returns the row reader. A
   * `filter` spares it most of the unwanted rows, though not all.
   */
  async scan(
    table: string,
    required: readonly string[],
    start: RowReaderOf,
    filter?: RowFilter
  ): Promise<void> {
    const member = this.members.get(table);
    if (!member) return;
    const decode = pieceDecoder();
    const finder = new HeaderFinder(table, required);
    let readText: TextReader = (text, isLast) => {
      const header = finder.push(text, isLast);
      if (!header) return;
      readText = this.bodyReader(table, header, start(header.columnOf), filter);
      readText(header.rest, isLast);
    };
    await streamMember(member, this.reading, (piece) =>
      readText(withLineFeeds(decode(piece)), false)
    );
    readText(decode(new Uint8Array(0)), true);
  }

  private bodyReader(
    table: string,
    header: Header,
    readRow: (cells: Cells) => void,
    filter?: RowFilter
  ): TextReader {
    const all = new RowSplitter(table, header.delimiter, header.width);
    const splitter =
      filter && !this.isEscaped ? filtered(all, header, filter) : all;
    let hasEscapes = false;
    return (text, isLast) => {
      hasEscapes ||= this.isEscaped && mayHoldEscapes(text);
      let rows = splitter.push(text, isLast);
      if (hasEscapes) rows = rows.map((cells) => cells.map(unescapeCell));
      for (let i = 0; i < rows.length; i++) {
        if (!isBlank(rows[i]!)) readRow(rows[i]!);
      }
    };
  }

  /** Visits each row, with its values by column name. */
  each(
    table: string,
    required: readonly string[],
    visit: (field: Field) => void,
    filter?: RowFilter
  ): Promise<void> {
    const start: RowReaderOf = (columnOf) => {
      let current: Cells = [];
      const field: Field = (column) => cell(current, columnOf(column));
      return (cells) => {
        current = cells;
        visit(field);
      };
    };
    return this.scan(table, required, start, filter);
  }

  /**
   * For small tables: the wanted rows that fit the schema, by id. Of rows with
   * one id the same is kept, whatever their order.
   */
  async records<Schema extends z.ZodObject>(
    table: string,
    { id, required, schema, isWanted }: RecordsQuery<Schema>
  ): Promise<Map<string, z.output<Schema>>> {
    const records = new Map<string, z.output<Schema>>();
    const columns = Object.keys(schema.shape);
    await this.each(table, required, (field) => {
      if (isWanted && !isWanted(field)) return;
      const row: Record<string, string> = {};
      for (const column of columns) row[column] = detach(field(column));
      const { data, error } = schema.safeParse(row);
      if (error) {
        const column = String(error.issues[0]?.path[0]);
        return this.reading.skip(`${table}: bad ${column}`);
      }
      const twin = records.get(field(id));
      if (twin) this.faults.addRepeated(table, id, field(id));
      if (!twin || JSON.stringify(data) < JSON.stringify(twin)) {
        records.set(detach(field(id)), data);
      }
    });
    return records;
  }
}

interface RecordsQuery<Schema> {
  readonly id: string;
  readonly required: readonly string[];
  readonly schema: Schema;
  readonly isWanted?: (field: Field) => boolean;
}
