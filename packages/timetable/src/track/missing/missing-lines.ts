import { sortPaced } from '../../common/paced';
import type { Pacer } from '../../common/pacer';
import { metresApart } from '../geometry/polyline';
import {
  type HopPath,
  longestPath,
  OFFSET_WEIGHT,
  pairKey,
  RAIL_LINES,
  STRAIGHT,
  type TrackPattern,
  type TrackStation,
} from '../hops/hop-path';
import { metresOf, reversedPath } from '../hops/stretches';
import { costOf, StationChains } from './station-chains';

/** A routed path this much longer than the straight line may avoid a missing line. */
const SUSPECT_DETOUR = 1.3;
/** It gives way if it is this much longer than other trains' way. */
const SHORTCUT_GAIN = 1.2;

type PartialRouter = (
  from: TrackStation,
  to: TrackStation
) => HopPath | undefined;

/** A hop of one pattern. */
interface Use {
  readonly paths: TrackPattern['paths'];
  readonly hop: number;
  readonly backwards: boolean;
}

interface StationPair {
  readonly from: TrackStation;
  readonly to: TrackStation;
  readonly straight: number;
  readonly uses: Use[];
}

/** The pairs of consecutive stations, the nearest first. */
async function pairsOf(
  patterns: readonly TrackPattern[],
  pacer: Pacer
): Promise<StationPair[]> {
  const pairs = new Map<number, StationPair>();
  for (const { stations, paths } of patterns) {
    if (pacer.isDue()) await pacer.rest();
    for (let hop = 0; hop < paths.length; hop++) {
      const backwards = stations[hop]!.id > stations[hop + 1]!.id;
      const from = stations[backwards ? hop + 1 : hop]!;
      const to = stations[backwards ? hop : hop + 1]!;
      if (from === to || paths[hop]?.isGap) continue;
      let pair = pairs.get(pairKey(from, to));
      if (!pair) {
        pair = {
          from,
          to,
          straight: metresApart(from.coord, to.coord),
          uses: [],
        };
        pairs.set(pairKey(from, to), pair);
      }
      pair.uses.push({ paths, hop, backwards });
    }
  }
  return sortPaced(
    [...pairs.values()].filter(({ straight }) => straight >= 2),
    pacer,
    (a, b) =>
      a.straight - b.straight || a.from.id - b.from.id || a.to.id - b.to.id
  );
}

/** The cheapest of a chain of other hops, a partial route and a straight line. */
function bestGuess(
  { from, to, straight }: StationPair,
  chains: StationChains,
  routePart: PartialRouter
): HopPath {
  const best = chains.find(from, to, longestPath(straight)) ?? {
    path: {
      sourceRank: STRAIGHT,
      coords: Int32Array.of(...from.coord, ...to.coord),
    },
    cost: straight * OFFSET_WEIGHT,
  };
  const partial = routePart(from, to);
  return partial && costOf(partial, OFFSET_WEIGHT) < best.cost
    ? partial
    : best.path;
}

/** Other trains' way over a missing line, where a routed path goes far round it. */
function shortcut(
  { from, to, straight }: StationPair,
  routed: HopPath,
  chains: StationChains
): HopPath | undefined {
  if (routed.sourceRank !== RAIL_LINES) return undefined;
  const metres = metresOf(routed);
  if (metres < straight * SUSPECT_DETOUR) return undefined;
  return chains.find(from, to, metres / SHORTCUT_GAIN)?.path;
}

/**
 * Gives a path to the hops that the lines do not join. Short hops come first,
 * so that an express can follow the stopping trains from station to station.
 */
export async function fillMissingLines(
  patterns: readonly TrackPattern[],
  routePart: PartialRouter,
  pacer: Pacer
): Promise<void> {
  const chains = new StationChains();
  for (const pair of await pairsOf(patterns, pacer)) {
    if (pacer.isDue()) await pacer.rest();
    const { from, to, uses } = pair;
    const known = uses.find(({ paths, hop }) => paths[hop]);
    const laid = known?.paths[known.hop];
    const guess = laid
      ? shortcut(pair, laid, chains)
      : bestGuess(pair, chains, routePart);
    const path = guess ?? laid!;
    const isBackwards = !guess && known!.backwards;
    chains.add(isBackwards ? to : from, isBackwards ? from : to, path);
    let opposite: HopPath | undefined;
    for (const { paths, hop, backwards } of uses) {
      if (paths[hop] && !(guess && paths[hop]!.sourceRank >= RAIL_LINES))
        continue;
      paths[hop] =
        backwards === isBackwards ? path : (opposite ??= reversedPath(path));
    }
  }
}
