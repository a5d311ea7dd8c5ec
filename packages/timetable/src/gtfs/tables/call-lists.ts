import { rememberPairs } from '../../common/collections';
import { ListPool } from '../../common/pools';

/** A pattern holds `CALL_WIDTH` numbers for each row, at these offsets. */
export const SEQUENCE = 0;
export const STOP = 1;
export const FLAGS = 2;
export const PLATFORM = 3;
export const HEADSIGN = 4;
export const CALL_WIDTH = 5;

/** A trip's rows of stop_times.txt, in the file's order. */
export interface CallList {
  /** All but the times, which is the same for most trips of a line. */
  readonly pattern: readonly number[];
  /** Arrival and departure of each row in turn. */
  readonly times: readonly number[];
}

export const NO_CALLS: CallList = { pattern: [], times: [] };

/** Collects a list. Hermes overwrites an item far faster than it pushes one. */
export class CallListWriter {
  /** Set it to 0 to write another list over the last. */
  count: number;
  private readonly pattern: number[];
  private readonly times: number[];

  constructor({ pattern, times }: CallList = NO_CALLS) {
    this.count = times.length / 2;
    this.pattern = pattern.slice();
    this.times = times.slice();
  }

  add(
    sequence: number,
    stop: number,
    arrival: number,
    departure: number,
    flags: number,
    platform: number,
    headsign: number
  ): void {
    const { pattern, times } = this;
    const row = this.count++;
    const at = row * CALL_WIDTH;
    pattern[at + SEQUENCE] = sequence;
    pattern[at + STOP] = stop;
    pattern[at + FLAGS] = flags;
    pattern[at + PLATFORM] = platform;
    pattern[at + HEADSIGN] = headsign;
    times[row * 2] = arrival;
    times[row * 2 + 1] = departure;
  }

  /** Valid until the next row is added. */
  list(): CallList {
    const { pattern, times, count } = this;
    pattern.length = count * CALL_WIDTH;
    times.length = count * 2;
    return { pattern, times };
  }
}

/** Gives the function that keeps one copy of equal lists, and of equal parts. */
export function callListPool(): (calls: CallList) => CallList {
  const parts = new ListPool();
  const listOf = rememberPairs((pattern: number, times: number): CallList => ({
    pattern: parts.lists[pattern]!,
    times: parts.lists[times]!,
  }));
  return ({ pattern, times }) => listOf(parts.add(pattern), parts.add(times));
}
