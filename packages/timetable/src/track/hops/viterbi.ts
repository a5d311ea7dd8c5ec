/** The costs of one hop: row by row, from each option to each of the next. */
export interface HopCosts {
  readonly rows: number;
  readonly columns: number;
  /** Infinity where the hop cannot be made. */
  readonly costs: ArrayLike<number>;
}

interface ViterbiResult {
  readonly cost: number;
  /** Per hop: the index of the chosen cost, or -1 if the hop is left out. */
  readonly choices: readonly number[];
}

// Reused, since making them takes longer than the search itself.
const starts = [0];
const cheapest: number[] = [];
const sources: number[] = [];
const totals: number[] = [];

/**
 * Picks one option at each stop so that the hops cost least in all (Viterbi).
 * A hop may be left out for `skipCost`, which frees the stop after it.
 */
export function viterbi(
  hops: readonly HopCosts[],
  skipCost: number
): ViterbiResult {
  let least = 0;
  let leastAt = 0;
  for (let hop = 0; hop < hops.length; hop++) {
    const { rows, columns, costs } = hops[hop]!;
    const skipped = least + skipCost;
    const start = starts[hop]!;
    starts[hop + 1] = start + columns;
    const previous = hop > 0 ? starts[hop - 1]! : start;
    cheapest[hop] = leastAt;
    const before = least;
    least = skipped;
    leastAt = 0;
    for (let column = 0; column < columns; column++) {
      let best = skipped;
      let source = -1;
      for (let row = 0; row < rows; row++) {
        const soFar = previous + row < start ? totals[previous + row]! : before;
        const total = soFar + costs[row * columns + column]!;
        if (total < best) {
          best = total;
          source = row;
        }
      }
      totals[start + column] = best;
      sources[start + column] = source;
      if (best < least) {
        least = best;
        leastAt = column;
      }
    }
  }

  const choices = new Array<number>(hops.length);
  let option = leastAt;
  for (let hop = hops.length - 1; hop >= 0; hop--) {
    const { columns } = hops[hop]!;
    const source = option < columns ? sources[starts[hop]! + option]! : -1;
    choices[hop] = source < 0 ? -1 : source * columns + option;
    option = source < 0 ? cheapest[hop]! : source;
  }
  return { cost: least, choices };
}
