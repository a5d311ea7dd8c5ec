import { remember } from '../common/collections';
import { FeedError } from '../common/feed-failure';
import { detach } from '../common/pools';
import type { ImportContext } from './import-context';

/**
 * - `ambiguous`: a program rewrote the value, and its meaning would be a guess.
 * - `invalid`: the value is wrong, perhaps by a typo.
 * - `unmatched`: the row lacks its counterpart in another table, which feeds
 *   that were cut from a larger one often do.
 */
type FaultKind = 'ambiguous' | 'invalid' | 'unmatched';

export interface RowFault {
  readonly kind: FaultKind;
  /** What the report counts it under: "bad date". */
  readonly reason: string;
  readonly column: string;
  readonly value: string;
  /** Follows the column and value: "is not a time". */
  readonly cause: string;
}

interface Tally {
  readonly example: RowFault;
  rows: number;
}

const TOLERATED_SHARE = 0.05;
/** So that a typo or two do not refuse a table of a few rows. */
const TOLERATED_SLIPS = 2;
const SHOWN_CHARACTERS = 40;

/** Digits in groups, as a locale writes dates, times and numbers. */
const LOCAL_FORMAT = /^[^"]*\d[-./,\s][^"]*\d[^"]*$/;
/** Degrees that are merely out of range, or 0.0 for an unknown place. */
const PLAIN_DEGREES = /^-?\d{1,3}\.\d+$/;

const isRewritten = (column: string, value: string): boolean =>
  LOCAL_FORMAT.test(value.slice(0, SHOWN_CHARACTERS)) &&
  !(/_(lat|lon)$/.test(column) && PLAIN_DEGREES.test(value));

export const NOT_UTF8 = 'is not UTF-8; save the table as UTF-8';
export const SAVE_AS_TEXT = 'save ids as text, not as numbers';

/** The decoder puts U+FFFD for each byte that it cannot read. */
export const isGarbled = (text: string): boolean => text.includes('\uFFFD');

export const quoted = (value: string): string =>
  JSON.stringify(value.slice(0, SHOWN_CHARACTERS));

/** A value that is not `expected`, such as "a time". */
export const badValue = (
  column: string,
  value: string,
  expected: string,
  reason = `bad ${column}`
): RowFault => ({
  kind: isRewritten(column, value) ? 'ambiguous' : 'invalid',
  reason,
  column,
  value,
  cause: `is not ${expected}`,
});

const isSystematic = ({ example: { kind }, rows }: Tally): boolean =>
  kind === 'ambiguous' || (kind === 'invalid' && rows > TOLERATED_SLIPS);

/** Counts one feed's faulty rows, and refuses it if they are too many. */
export class RowFaults {
  private readonly tallies = new Map<string, Map<string, Tally>>();
  private readonly railRows = new Map<string, number>();

  constructor(private readonly skip: ImportContext['skip']) {}

  /** Counts rows that belong to trains, or may, whether sound or not. */
  countRows(table: string, rows: number): void {
    this.railRows.set(table, this.rowsOf(table) + rows);
  }

  add(table: string, fault: RowFault, rows = 1): void {
    for (let i = 0; i < rows; i++) this.skip(`${table}: ${fault.reason}`);
    remember(
      remember(this.tallies, table, () => new Map<string, Tally>()),
      `${fault.kind} ${fault.reason}`,
      () => ({ example: { ...fault, value: detach(fault.value) }, rows: 0 })
    ).rows += rows;
  }

  /** A repeated id is harmless, unless rounding made distinct ids equal. */
  addRepeated(table: string, column: string, value: string): void {
    const reason = `repeated ${column}`;
    if (!/^[\d.,]+E\+\d+$/i.test(value))
      return this.skip(`${table}: ${reason}`);
    const cause = `is repeated, as it was rounded; ${SAVE_AS_TEXT}`;
    this.add(table, { kind: 'ambiguous', reason, column, value, cause });
  }

  /** Adds one fault if any of a row's texts, by column, was not UTF-8. */
  checkTexts(table: string, texts: Readonly<Record<string, string>>): void {
    for (const column in texts) {
      const value = texts[column]!;
      if (!isGarbled(value)) continue;
      return this.add(table, {
        kind: 'ambiguous',
        reason: 'text that is not UTF-8',
        column,
        value,
        cause: NOT_UTF8,
      });
    }
  }

  refuseIfUnreadable(): void {
    const tables = [...this.tallies].map(([table, tallies]) => ({
      table,
      worstFirst: [...tallies.values()].sort((a, b) => b.rows - a.rows),
    }));
    for (const { table, worstFirst } of tables) {
      this.refuseAbove(TOLERATED_SHARE, table, worstFirst.filter(isSystematic));
    }
    // Last, since unmatched rows often only follow from another table's fault.
    for (const { table, worstFirst } of tables) {
      this.refuseAbove(1 / 2, table, worstFirst.slice(0, 1));
    }
  }

  private rowsOf(table: string): number {
    return this.railRows.get(table) ?? 0;
  }

  private refuseAbove(share: number, table: string, tallies: Tally[]): void {
    const faulty = tallies.reduce((sum, { rows }) => sum + rows, 0);
    const all = Math.max(faulty, this.rowsOf(table));
    if (faulty <= all * share) return;
    const { column, value, cause } = tallies[0]!.example;
    throw new FeedError(
      'badTable',
      `${table} has ${faulty} of ${all} rail rows unreadable: ` +
        `${column} ${quoted(value)} ${cause}`
    );
  }
}
