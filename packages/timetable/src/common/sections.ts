/** Stores named typed arrays in one buffer, so that opening parses nothing. */

type Column =
  | Uint8Array
  | Int16Array
  | Uint16Array
  | Int32Array
  | Uint32Array
  | Float32Array
  | Float64Array;

interface ColumnType {
  new (buffer: ArrayBuffer, offset: number, length: number): Column;
  readonly prototype: Column;
  readonly BYTES_PER_ELEMENT: number;
}

/** The type of each section, in stored order. */
export type Layout = Readonly<Record<string, ColumnType>>;

export type Sections<L extends Layout> = {
  readonly [Name in keyof L]: L[Name]['prototype'];
};

export interface Format<L extends Layout> {
  readonly magic: number;
  readonly version: number;
  readonly layout: L;
}

/** Magic and version; each section's element count follows them. */
const HEADER_WORDS = 2;

const aligned = (bytes: number): number => Math.ceil(bytes / 8) * 8;

/** Where each section starts, and last the size of the whole. */
function offsetsOf(layout: Layout, lengths: ArrayLike<number>): number[] {
  let offset = aligned((HEADER_WORDS + lengths.length) * 4);
  const ends = Object.values(layout).map(
    (type, i) => (offset += aligned(lengths[i]! * type.BYTES_PER_ELEMENT))
  );
  return [aligned((HEADER_WORDS + lengths.length) * 4), ...ends];
}

export function writeSections<L extends Layout>(
  { magic, version, layout }: Format<L>,
  values: Readonly<Record<keyof L, ArrayLike<number>>>
): Uint8Array<ArrayBuffer> {
  const columns = Object.keys(layout).map((name) => values[name]!);
  const lengths = columns.map((column) => column.length);
  const offsets = offsetsOf(layout, lengths);
  const buffer = new ArrayBuffer(offsets[columns.length]!);
  new Uint32Array(buffer).set([magic, version, ...lengths]);
  Object.values(layout).forEach((Type, i) =>
    new Type(buffer, offsets[i]!, lengths[i]!).set(columns[i]!)
  );
  return new Uint8Array(buffer);
}

/** Views into `bytes`; null if they are of another format, version or size. */
export function readSections<L extends Layout>(
  { magic, version, layout }: Format<L>,
  bytes: Uint8Array
): Sections<L> | null {
  const entries = Object.entries(layout);
  const words = HEADER_WORDS + entries.length;
  if (bytes.length < words * 4) return null;
  const whole = bytes.byteOffset % 8 === 0 ? bytes : new Uint8Array(bytes);
  const buffer = whole.buffer as ArrayBuffer;
  const header = new Uint32Array(buffer, whole.byteOffset, words);
  if (header[0] !== magic || header[1] !== version) return null;
  const lengths = header.subarray(HEADER_WORDS);
  const offsets = offsetsOf(layout, lengths);
  if (offsets[entries.length] !== whole.length) return null;
  return Object.fromEntries(
    entries.map(([name, Type], i) => [
      name,
      new Type(buffer, whole.byteOffset + offsets[i]!, lengths[i]!),
    ])
  ) as Sections<L>;
}
