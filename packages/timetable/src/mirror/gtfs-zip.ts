import { strToU8, Zip, ZipDeflate, type ZipPassThrough } from 'fflate';
import Papa from 'papaparse';

import { escapeCell } from '../gtfs/files/escape-cell';
import type { ZipMember } from '../gtfs/files/zip-directory';

export type Row = readonly (string | number)[];

/** The header, then the rows. */
export type Table = Iterable<Row>;

export type MemberSummary = Pick<ZipMember, 'path' | 'unpackedSize' | 'crc'>;

/** A function makes its bytes from the members before it. */
type Content =
  Table | Uint8Array | ((before: readonly MemberSummary[]) => Uint8Array);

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
  files: Readonly<Record<string, Content>>,
  Member: new (name: string) => ZipDeflate | ZipPassThrough = ZipDeflate
): Generator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    ready.push(piece);
  });
  const written: MemberSummary[] = [];
  for (const [name, given] of Object.entries(files)) {
    const content = typeof given === 'function' ? given(written) : given;
    const member = new Member(name);
    member.mtime = MODIFIED;
    zip.add(member);
    const isBinary = ArrayBuffer.isView(content);
    for (const piece of isBinary ? [content] : csvPieces(content)) {
      member.push(piece);
      yield* ready.splice(0);
    }
    member.push(new Uint8Array(0), true);
    written.push({
      path: name,
      unpackedSize: member.size,
      crc: member.crc >>> 0,
    });
  }
  zip.end();
  yield* ready;
}
