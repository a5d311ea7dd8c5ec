import { DAY, HOUR } from '../common/clock';
import { remember, sameItems } from '../common/collections';
import { ListPool } from '../common/pools';
import type { TripCalls } from '../schedule/draft';
import { ESTIMATED_TIME } from '../schedule/schedule';
import {
  CALL_WIDTH,
  type CallList,
  FLAGS,
  HEADSIGN,
  PLATFORM,
  SEQUENCE,
  STOP,
} from './tables/call-lists';
import type { Stop } from './tables/stops';
import { BLANK } from './tables/values';

/** Why a row of stop_times.txt is left out. */
export type CallFault =
  | 'repeated stop_sequence'
  | 'unknown stop_id'
  | 'no time at the end of a trip'
  | 'time goes backwards';

/** Each is the index of a call in its list. */
type Rows = number[];

/** The longest gap that is read as a clock starting again at midnight. */
const LONGEST_WRAP = 4 * HOUR;

const NO_CORRECTIONS = [] as const;
const NO_FAULTS = [] as const;

/** In sequence. Of rows with one sequence, one is kept if they all agree. */
function inSequence({ pattern, times }: CallList, faults: CallFault[]): Rows {
  const sequenceOf = (row: number): number =>
    pattern[row * CALL_WIDTH + SEQUENCE]!;
  const rows: Rows = [];
  let isSorted = true;
  for (let row = 0; row * 2 < times.length; row++) {
    if (row > 0 && sequenceOf(row) <= sequenceOf(row - 1)) isSorted = false;
    rows.push(row);
  }
  if (isSorted) return rows;
  rows.sort((a, b) => sequenceOf(a) - sequenceOf(b));
  const valuesAt = (row: number): number[] =>
    pattern
      .slice(row * CALL_WIDTH, (row + 1) * CALL_WIDTH)
      .concat(times[row * 2]!, times[row * 2 + 1]!);
  const kept: Rows = [];
  for (let first = 0, next = 1; first < rows.length; first = next++) {
    const row = rows[first]!;
    let agree = true;
    for (
      ;
      next < rows.length && sequenceOf(rows[next]!) === sequenceOf(row);
      next++
    ) {
      agree &&= sameItems(valuesAt(row), valuesAt(rows[next]!));
      faults.push('repeated stop_sequence');
    }
    if (agree) kept.push(row);
    else faults.push('repeated stop_sequence');
  }
  return kept;
}

/** Reads 23:50 then 00:10 as 23:50 then 24:10. */
function unwrapMidnight(times: number[], rows: Rows): void {
  let latest = 0;
  for (const row of rows) {
    for (let at = row * 2; at <= row * 2 + 1; at++) {
      if (times[at] === BLANK) continue;
      const gap = times[at]! + DAY - latest;
      if (gap >= 0 && gap <= LONGEST_WRAP) times[at]! += DAY;
      latest = times[at]!;
    }
  }
}

/**
 * The timed rows whose times rise. Of two that contradict each other, the one
 * that also fails to fit its other neighbours goes, or both if either could be
 * the wrong one. Where dropping neither helps, no time can be trusted.
 */
function risingRows(times: readonly number[], timed: Rows): Rows {
  const fits = (a: number | undefined, b: number | undefined): boolean =>
    a === undefined || b === undefined || times[a * 2 + 1]! <= times[b * 2]!;
  const rows = timed.filter((row) => times[row * 2]! <= times[row * 2 + 1]!);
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

/** Whether none is blank, and none is before the one before it. */
function isRising(times: readonly number[]): boolean {
  for (let i = 0, latest = 0; i < times.length; latest = times[i++]!) {
    if (times[i]! < latest) return false;
  }
  return true;
}

function timesAt(times: readonly number[], rows: Rows): readonly number[] {
  const picked = new Array<number>(rows.length * 2);
  for (let call = 0; call < rows.length; call++) {
    picked[call * 2] = times[rows[call]! * 2]!;
    picked[call * 2 + 1] = times[rows[call]! * 2 + 1]!;
  }
  return picked;
}

/** The rows with a sound time, and the blank ones between those. */
function correctTimes(times: number[], rows: Rows, faults: CallFault[]): Rows {
  unwrapMidnight(times, rows);
  const isBlank = (row: number): boolean => times[row * 2] === BLANK;
  const sound = risingRows(
    times,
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

/** What a pattern gives with any times that rise, if none of its rows is left out. */
interface SoundPattern {
  /** Absent if the file has them in sequence. */
  readonly rows: Rows | undefined;
  readonly calls: TripCalls;
}

/** Gives the function that checks a feed's call lists, each of them once. */
export function callChecker(
  texts: readonly string[],
  stops: readonly (Stop | undefined)[]
): (calls: CallList) => CheckedCalls {
  const checked = new Map<CallList, CheckedCalls>();
  const soundPatterns = new Map<readonly number[], SoundPattern>();
  const stopListKeys = new ListPool();
  const stopLists: StopList[] = [];
  const flagLists = new ListPool();

  const stopListOf = (pattern: readonly number[], rows: Rows): StopList => {
    const starts = rows.map((row) => row * CALL_WIDTH);
    const stopOf = (at: number): Stop => stops[pattern[at + STOP]!]!;
    const headsigns = starts.map((at) => texts[pattern[at + HEADSIGN]!]!);
    return {
      stations: starts.map((at) => stopOf(at).station),
      labels: {
        stopIds: starts.map((at) => stopOf(at).id),
        sequences: starts.map((at) => pattern[at + SEQUENCE]!),
        platforms: starts.map(
          (at) => texts[pattern[at + PLATFORM]!] || stopOf(at).platform
        ),
        ...(headsigns.some(Boolean) && { headsigns }),
      },
    };
  };

  const tripCallsOf = (
    pattern: readonly number[],
    rows: Rows,
    times: readonly number[]
  ): TripCalls => {
    const flags: number[] = [];
    const key: number[] = [];
    for (let call = 0; call < rows.length; call++) {
      const at = rows[call]! * CALL_WIDTH;
      flags[call] =
        pattern[at + FLAGS]! | (times[call * 2] === BLANK ? ESTIMATED_TIME : 0);
      key[call * 4] = pattern[at + SEQUENCE]!;
      key[call * 4 + 1] = pattern[at + STOP]!;
      key[call * 4 + 2] = pattern[at + PLATFORM]!;
      key[call * 4 + 3] = pattern[at + HEADSIGN]!;
    }
    const { stations, labels } = (stopLists[stopListKeys.add(key)] ??=
      stopListOf(pattern, rows));
    return {
      stations,
      flags: flagLists.lists[flagLists.add(flags)]!,
      times,
      labels,
      corrections: NO_CORRECTIONS,
    };
  };

  const checkRows = (published: CallList): CheckedCalls => {
    const { pattern } = published;
    const faults: CallFault[] = [];
    let rows = inSequence(published, faults).filter((row) => {
      const isKnown = stops[pattern[row * CALL_WIDTH + STOP]!] !== undefined;
      if (!isKnown) faults.push('unknown stop_id');
      return isKnown;
    });
    let times = timesAt(published.times, rows);
    const rises = isRising(times);
    if (!rises) {
      const mended = published.times.slice();
      rows = correctTimes(mended, rows, faults);
      times = timesAt(mended, rows);
    }
    const calls = rows.length < 2 ? null : tripCallsOf(pattern, rows, times);
    if (calls && rises && faults.length === 0) {
      const isInSequence = rows.every((row, call) => row === call);
      soundPatterns.set(pattern, {
        rows: isInSequence ? undefined : rows,
        calls,
      });
    }
    return { calls, faults };
  };

  const check = (published: CallList): CheckedCalls => {
    const sound = soundPatterns.get(published.pattern);
    if (!sound) return checkRows(published);
    const times = sound.rows
      ? timesAt(published.times, sound.rows)
      : published.times;
    if (!isRising(times)) return checkRows(published);
    const { stations, flags, labels, corrections } = sound.calls;
    const calls = { stations, flags, times, labels, corrections };
    return { calls, faults: NO_FAULTS };
  };

  return (calls) => remember(checked, calls, check);
}
