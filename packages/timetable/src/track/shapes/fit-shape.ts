import { metresApart } from '../geometry/polyline';
import { shortestPath, type TrackPattern } from '../hops/hop-path';
import { type HopCosts, viterbi } from '../hops/viterbi';
import type { FeedShape, StopOnShape } from './feed-shape';

/** Costs are metres between stop and shape; length only settles near ties. */
const LENGTH_WEIGHT = 0.01;
const SKIP_COST = 1e6;
/** A shape is taken as drawn backwards only if it clearly fits better so. */
const BACKWARDS_COST = 200;

/** A trip's own shape may be longer than a guessed path: wyes and loops stay. */
const longestOwnPath = (straight: number): number =>
  Math.max(4 * straight, straight + 50_000);

function hopCosts(
  from: readonly StopOnShape[],
  to: readonly StopOnShape[],
  straight: number,
  direction: number
): HopCosts {
  const shortest = shortestPath(straight);
  const longest = longestOwnPath(straight);
  const costs: number[] = [];
  for (const start of from) {
    for (const end of to) {
      const metres = (end.metres - start.metres) * direction;
      if (metres >= shortest && metres <= longest) {
        costs.push(start.offset + end.offset + metres * LENGTH_WEIGHT);
      } else {
        // Two calls at one station keep the train's position on the shape.
        costs.push(metres === 0 && straight < 1 ? SKIP_COST / 2 : Infinity);
      }
    }
  }
  return { rows: from.length, columns: to.length, costs };
}

/** Cuts paths from the trip's own shape, fitting all of its stops together. */
export function fitShape(
  { stations, paths }: TrackPattern,
  shape: FeedShape
): void {
  const passes = stations.map((station) => shape.passesOf(station));
  const straights = paths.map((_, hop) =>
    metresApart(stations[hop]!.coord, stations[hop + 1]!.coord)
  );
  const fit = (direction: number): ReturnType<typeof viterbi> =>
    viterbi(
      straights.map((straight, hop) =>
        hopCosts(passes[hop]!, passes[hop + 1]!, straight, direction)
      ),
      SKIP_COST
    );
  const forwards = fit(1);
  const backwards = fit(-1);
  const { choices } =
    backwards.cost + BACKWARDS_COST < forwards.cost ? backwards : forwards;
  choices.forEach((choice, hop) => {
    if (choice < 0) return;
    const ends = passes[hop + 1]!;
    const start = passes[hop]![Math.floor(choice / ends.length)]!;
    const end = ends[choice % ends.length]!;
    if (start.metres !== end.metres) paths[hop] = shape.pathBetween(start, end);
  });
}
