/**
 * Finds ids that no longer match because one table was saved with them as
 * numbers: 1.0 for 1, 1E+05 for 100000, 7 for 007. They are reported, and
 * never matched, since 7 and 007 may both be ids.
 */
import { remember } from '../../common/collections';
import { eachPaced } from '../../common/paced';
import { detach } from '../../common/pools';
import type { FeedTables } from '../files/feed-tables';
import type { RowFilter } from '../files/row-filter';
import {
  isGarbled,
  NOT_UTF8,
  quoted,
  type RowFault,
  SAVE_AS_TEXT,
} from '../row-faults';

export type Column = readonly [table: string, name: string];

const NUMBER = /^\d+([.,]\d+)?(E[-+]?\d+)?$/i;
const THOUSANDS = /^\d{1,3}([.,\s]\d{3})+$/;
const ROUNDED = /^\d(?:[.,](\d{1,20}))?E\+\d+$/i;
const EXACT = -1;

function numberOf(id: string): number {
  if (THOUSANDS.test(id)) return +id.replace(/\D/g, '');
  return NUMBER.test(id) ? +id.replace(',', '.') : NaN;
}

/** For an id, the one that is the same number in another spelling. */
type TwinOf = (id: string) => string | undefined;

/** Ids by their number, rounded to some decimals. */
type IdIndex = Map<number, string>;

function addId(index: IdIndex, id: string, decimals: number): void {
  const value = numberOf(id);
  if (!(value >= 0)) return;
  index.set(decimals === EXACT ? value : +value.toExponential(decimals), id);
}

/** `ids` is called only once a number is looked up that has no index yet. */
export function twinFinder(
  ids: () => Iterable<string>,
  byDecimals = new Map<number, IdIndex>()
): TwinOf {
  const indexOf = (decimals: number): IdIndex => {
    const index: IdIndex = new Map();
    for (const id of ids()) addId(index, id, decimals);
    return index;
  };
  return (id) => {
    const value = numberOf(id);
    if (!Number.isFinite(value)) return undefined;
    const rounded = ROUNDED.exec(id);
    const decimals = rounded ? (rounded[1]?.length ?? 0) : EXACT;
    return remember(byDecimals, decimals, indexOf).get(value);
  };
}

/** Reads the column only if one of the `unknown` ids is a number. */
export async function readTwins(
  tables: FeedTables,
  [table, column]: Column,
  unknown: readonly string[]
): Promise<TwinOf> {
  const ids: string[] = [];
  if (unknown.some((id) => numberOf(id) >= 0)) {
    await tables.each(table, [column], (field) => {
      if (numberOf(field(column)) >= 0) ids.push(detach(field(column)));
    });
  }
  return twinFinder(() => ids);
}

/** The fault of an id that `source` lacks, or has only as `twin`. */
export function unknownId(
  column: string,
  value: string,
  source: string,
  twin?: string
): RowFault {
  const fault = { reason: `unknown ${column}`, column, value };
  if (isGarbled(value)) return { ...fault, kind: 'ambiguous', cause: NOT_UTF8 };
  if (!twin) return { ...fault, kind: 'invalid', cause: `is not in ${source}` };
  const cause = `does not match ${quoted(twin)} in ${source}; ${SAVE_AS_TEXT}`;
  return { ...fault, kind: 'ambiguous', cause };
}

/** The same, where sound feeds too have some ids that `source` lacks. */
export const unmatchedId: typeof unknownId = (...parts) => {
  const fault = unknownId(...parts);
  return fault.kind === 'invalid' ? { ...fault, kind: 'unmatched' } : fault;
};

/**
 * For a table whose rows are passed over unless their id is a train's: tells
 * the rewritten ids among those from the ids of buses.
 */
export class PassedIds {
  private readonly twinOf: TwinOf;
  private readonly indexes = new Map<number, IdIndex>();
  private readonly suspects = new Map<string, { rows: number }>();
  private lastId = '';
  private lastSuspect: { rows: number } | undefined;

  constructor(
    private readonly tables: FeedTables,
    private readonly column: Column,
    private readonly trainIds: () => Iterable<string>
  ) {
    this.twinOf = twinFinder(trainIds, this.indexes);
  }

  /** For ids that are too many to index at the first bus, without a rest. */
  async indexAhead(): Promise<void> {
    const index: IdIndex = new Map();
    await eachPaced(this.trainIds(), this.tables.reading.pacer, (id) =>
      addId(index, id, EXACT)
    );
    this.indexes.set(EXACT, index);
  }

  /** Keeps the rows of trains, and those that `add` would count. */
  filter(isTrain: (id: string) => boolean): RowFilter {
    return {
      column: this.column[1],
      keeps: (id) => isTrain(id) || this.isSuspect(id),
    };
  }

  /** Notes the id cell of a row that is passed over. */
  add(text = ''): void {
    if (text !== this.lastId) {
      this.lastId = text;
      const id = text.trim();
      this.lastSuspect = this.isSuspect(id)
        ? remember(this.suspects, detach(id), () => ({ rows: 0 }))
        : undefined;
    }
    if (this.lastSuspect) this.lastSuspect.rows++;
  }

  /**
   * Adds a fault for each row whose id is in none of the `sources`, unless its
   * twin `isComplete` without it.
   */
  async report(
    sources: readonly [Column, ...Column[]],
    isComplete?: (twin: string) => boolean
  ): Promise<void> {
    const { tables, suspects } = this;
    for (const [source, name] of sources) {
      if (suspects.size === 0) return;
      await tables.each(source, [name], (field) =>
        suspects.delete(field(name))
      );
    }
    const [table, column] = this.column;
    const [[source]] = sources;
    for (const [id, { rows }] of suspects) {
      const twin = this.twinOf(id);
      if (twin && isComplete?.(twin)) continue;
      tables.faults.countRows(table, rows);
      tables.faults.add(table, unknownId(column, id, source, twin), rows);
    }
  }

  private isSuspect(id: string): boolean {
    return id.includes('"') || isGarbled(id) || Boolean(this.twinOf(id));
  }
}
