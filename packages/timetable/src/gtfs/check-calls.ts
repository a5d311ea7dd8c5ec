import { DAY, HOUR } from '../common/clock';
import { ListPool, remember, sameItems } from '../common/collections';
import type { TripCalls } from '../schedule/draft';
import { ESTIMATED_TIME } from '../schedule/schedule';
import {
  ARRIVAL,
  CALL_WIDTH,
  DEPARTURE,
  FLAGS,
  HEADSIGN,
  PLATFORM,
  SEQUENCE,
  STOP,
} from './tables/stop-times';
import type { Stop } from './tables/stops';
import { BLANK } from './tables/values';

/** Why a row of stop_times.txt is left out. */
export type CallFault =
  | 'repeated stop_sequence'
  | 'unknown stop_id'
  | 'no time at the end of a trip'
  | 'time goes backwards';

/** Each is the offset of a call in its list. */
type Rows = number[];

/** The longest gap that is read as a clock starting again at midnight. */
const LONGEST_WRAP = 4 * HOUR;

const NO_CORRECTIONS = [] as const;

/** In sequence. Of rows with one sequence, one is kept if they all agree. */
function inSequence(calls: readonly number[], faults: CallFault[]): Rows {
  const rows: Rows = [];
  let isSorted = true;
  for (let row = 0; row < calls.length; row += CALL_WIDTH) {
    if (row > 0 && calls[row]! <= calls[row - CALL_WIDTH]!) isSorted = false;
    rows.push(row);
  }
  if (isSorted) return rows;
  rows.sort((a, b) => calls[a + SEQUENCE]! - calls[b + SEQUENCE]!);
  const valuesAt = (row: number): number[] =>
    calls.slice(row, row + CALL_WIDTH);
  const kept: Rows = [];
  for (let first = 0, next = 1; first < rows.length; first = next++) {
    const row = rows[first]!;
    let agree = true;
    for (; next < rows.length && calls[rows[next]!] === calls[row]; next++) {
      agree &&= sameItems(valuesAt(row), valuesAt(rows[next]!));
      faults.push('repeated stop_sequence');
    }
    if (agree) kept.push(row);
    else faults.push('repeated stop_sequence');
  }
  return kept;
}

/** Reads 23:50 then 00:10 as 23:50 then 24:10. */
function unwrapMidnight(calls: number[], rows: Rows): void {
  let latest = 0;
  for (const row of rows) {
    for (let at = row + ARRIVAL; at <= row + DEPARTURE; at++) {
      if (calls[at] === BLANK) continue;
      const gap = calls[at]! + DAY - latest;
      if (gap >= 0 && gap <= LONGEST_WRAP) calls[at]! += DAY;
      latest = calls[at]!;
    }
  }
}

/**
 * The timed rows whose times rise. Of two that contradict each other, the one
 * that also fails to fit its other neighbours goes, or both if either could be
 * the wrong one. Where dropping neither helps, no time can be trusted.
 */
function risingRows(calls: readonly number[], timed: Rows): Rows {
  const fits = (a: number | undefined, b: number | undefined): boolean =>
    a === undefined ||
    b === undefined ||
    calls[a + DEPARTURE]! <= calls[b + ARRIVAL]!;
  const rows = timed.filter(
    (row) => calls[row + ARRIVAL]! <= calls[row + DEPARTURE]!
  );
  const kept: Rows = [];
  for (let i = 0; i < rows.length; i++) {
    const last = kept[kept.length - 1];
    if (fits(last, rows[i])) {
      kept.push(rows[i]!);
      continue;
    }
    const lastMayBeWrong = fits(kept[kept.length - 2], rows[i]);
    const thisMayBeWrong = fits(last, rows[i + 1]);
    if (!lastMayBeWrong && !thisMayBeWrong) return [];
    if (lastMayBeWrong) kept.pop();
    if (!thisMayBeWrong) kept.push(rows[i]!);
  }
  return kept;
}

function isRising(calls: readonly number[], rows: Rows): boolean {
  let latest = 0;
  for (let i = 0; i < rows.length; i++) {
    const arrival = calls[rows[i]! + ARRIVAL]!;
    if (arrival === BLANK && i > 0 && i < rows.length - 1) continue;
    if (arrival < latest) return false;
    latest = calls[rows[i]! + DEPARTURE]!;
    if (latest < arrival) return false;
  }
  return true;
}

/** The rows with a sound time, and the blank ones between those. */
function correctTimes(calls: number[], rows: Rows, faults: CallFault[]): Rows {
  unwrapMidnight(calls, rows);
  const isBlank = (row: number): boolean => calls[row + ARRIVAL] === BLANK;
  const sound = risingRows(
    calls,
    rows.filter((row) => !isBlank(row))
  );
  const isSound = new Set(sound);
  const first = rows.indexOf(sound[0]!);
  const last = rows.indexOf(sound[sound.length - 1]!);
  return rows.filter((row, i) => {
    const keep = isBlank(row) ? i > first && i < last : isSound.has(row);
    if (!keep) {
      faults.push(
        isBlank(row) ? 'no time at the end of a trip' : 'time goes backwards'
      );
    }
    return keep;
  });
}

/** What trips that call at the same stops share, whatever their times. */
type StopList = Pick<TripCalls, 'stations' | 'labels'>;

export interface CheckedCalls {
  /** Null if fewer than two calls are sound. */
  readonly calls: TripCalls | null;
  /** The reason for each row that was left out. */
  readonly faults: readonly CallFault[];
}

/** Gives the function that checks a feed's call lists, each of them once. */
export function callChecker(
  texts: readonly string[],
  stops: readonly (Stop | undefined)[]
): (calls: readonly number[]) => CheckedCalls {
  const checked = new Map<readonly number[], CheckedCalls>();
  const stopListKeys = new ListPool();
  const stopLists: StopList[] = [];
  const flagLists = new ListPool();

  const stopListOf = (calls: readonly number[], rows: Rows): StopList => {
    const stopOf = (row: number): Stop => stops[calls[row + STOP]!]!;
    const headsigns = rows.map((row) => texts[calls[row + HEADSIGN]!]!);
    return {
      stations: rows.map((row) => stopOf(row).station),
      labels: {
        stopIds: rows.map((row) => stopOf(row).id),
        sequences: rows.map((row) => calls[row + SEQUENCE]!),
        platforms: rows.map(
          (row) => texts[calls[row + PLATFORM]!] || stopOf(row).platform
        ),
        ...(headsigns.some(Boolean) && { headsigns }),
      },
    };
  };

  const tripCallsOf = (calls: readonly number[], rows: Rows): TripCalls => {
    const times = new Array<number>(rows.length * 2);
    const flags: number[] = [];
    const key: number[] = [];
    for (let call = 0; call < rows.length; call++) {
      const row = rows[call]!;
      const arrival = (times[call * 2] = calls[row + ARRIVAL]!);
      times[call * 2 + 1] = calls[row + DEPARTURE]!;
      flags[call] =
        calls[row + FLAGS]! | (arrival === BLANK ? ESTIMATED_TIME : 0);
      key[call * 4] = calls[row + SEQUENCE]!;
      key[call * 4 + 1] = calls[row + STOP]!;
      key[call * 4 + 2] = calls[row + PLATFORM]!;
      key[call * 4 + 3] = calls[row + HEADSIGN]!;
    }
    const { stations, labels } = (stopLists[stopListKeys.add(key)] ??=
      stopListOf(calls, rows));
    return {
      stations,
      flags: flagLists.lists[flagLists.add(flags)]!,
      times,
      labels,
      corrections: NO_CORRECTIONS,
    };
  };

  const check = (published: readonly number[]): CheckedCalls => {
    const faults: CallFault[] = [];
    let calls = published;
    let rows = inSequence(calls, faults).filter((row) => {
      const isKnown = stops[published[row + STOP]!] !== undefined;
      if (!isKnown) faults.push('unknown stop_id');
      return isKnown;
    });
    if (!isRising(calls, rows)) {
      const mended = published.slice();
      rows = correctTimes(mended, rows, faults);
      calls = mended;
    }
    return { calls: rows.length < 2 ? null : tripCallsOf(calls, rows), faults };
  };

  return (calls) => remember(checked, calls, check);
}
