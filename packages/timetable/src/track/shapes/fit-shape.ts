import { metresApart } from '../geometry/polyline';
import { shortestPath, type TrackPattern } from '../hops/hop-path';
import { type HopCosts, viterbi } from '../hops/viterbi';
import type { FeedShape, StopOnShape } from './feed-shape';

/** Costs are metres between stop and shape; length only settles near ties. */
const LENGTH_WEIGHT = 0.01;
const SKIP_COST = 1e6;
/** A shape is taken as drawn backwards only if it clearly fits better so. */
const BACKWARDS_COST = 200;

/** The publisher's word counts for more than a guess: wyes and loops stay. */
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
        // Two calls at one spot keep the train's place on the shape.
        costs.push(metres === 0 && straight < 1 ? SKIP_COST / 2 : Infinity);
      }
    }
  }
  return { rows: from.length, columns: to.length, costs };
}

/** Lays the hops that fit the trip's own shape, all of its stops together. */
export function fitShape(
  { places, legs }: TrackPattern,
  shape: FeedShape
): void {
  const passes = places.map((place) => shape.passesOf(place));
  const straights = legs.map((_, hop) =>
    metresApart(places[hop]!.spot, places[hop + 1]!.spot)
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
    if (start.metres !== end.metres) legs[hop] = shape.legBetween(start, end);
  });
}
