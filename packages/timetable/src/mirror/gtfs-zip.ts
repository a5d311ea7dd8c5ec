import { strToU8, Zip, ZipDeflate, type ZipPassThrough } from 'fflate';
import Papa from 'papaparse';

import { escapeCell } from '../gtfs/files/escape-cell';

export type Row = readonly (string | number)[];

/** The header, then the rows. */
export type Table = Iterable<Row>;

const ROWS_AT_ONCE = 10_000;

/** Fixed, so that an unchanged timetable gives an unchanged file. */
const MODIFIED = new Date(2000, 0, 1, 12);

function* csvPieces(table: Table): Generator<Uint8Array> {
  let rows: Row[] = [];
  const piece = (): Uint8Array =>
    strToU8(`${Papa.unparse(rows as Row[number][][])}\r\n`);
  for (const row of table) {
    if (rows.length === ROWS_AT_ONCE) {
      yield piece();
      rows = [];
    }
    rows.push(
      row.map((cell) => (typeof cell === 'string' ? escapeCell(cell) : cell))
    );
  }
  yield piece();
}

/** A zip of the files, in pieces, so that no table is ever whole in memory. */
export function* zipPieces(
  files: Readonly<Record<string, Table | Uint8Array>>,
  Member: new (name: string) => ZipDeflate | ZipPassThrough = ZipDeflate
): Generator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    ready.push(piece);
  });
  for (const [name, content] of Object.entries(files)) {
    const member = new Member(name);
    member.mtime = MODIFIED;
    zip.add(member);
    const isBinary = ArrayBuffer.isView(content);
    for (const piece of isBinary ? [content] : csvPieces(content)) {
      member.push(piece);
      yield* ready.splice(0);
    }
    member.push(new Uint8Array(0), true);
  }
  zip.end();
  yield* ready;
}
