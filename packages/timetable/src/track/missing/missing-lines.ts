import { remember } from '../../common/collections';
import { eachPaced, sortPaced } from '../../common/paced';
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

/** Consecutive stations, the one with the lower id first. */
interface StationPair {
  readonly from: TrackStation;
  readonly to: TrackStation;
  readonly straight: number;
  /** The first that a pattern has between them, or else the guess. */
  path: HopPath | undefined;
  /** The station that the path starts at. */
  start: TrackStation;
  isGuess: boolean;
}

const keyOf = (a: TrackStation, b: TrackStation): number =>
  a.id < b.id ? pairKey(a, b) : pairKey(b, a);

async function pairsOf(
  patterns: readonly TrackPattern[],
  pacer: Pacer
): Promise<Map<number, StationPair>> {
  const pairs = new Map<number, StationPair>();
  await eachPaced(patterns, pacer, ({ stations, paths }) => {
    for (let hop = 0; hop < paths.length; hop++) {
      const start = stations[hop]!;
      const end = stations[hop + 1]!;
      const path = paths[hop];
      const pair = pairs.get(keyOf(start, end));
      if (pair?.path || (pair && !path) || path?.isGap) continue;
      const from = start.id < end.id ? start : end;
      const to = from === start ? end : start;
      const straight = metresApart(from.coord, to.coord);
      if (straight < 2) continue;
      pairs.set(keyOf(from, to), {
        from,
        to,
        straight,
        path,
        start,
        isGuess: false,
      });
    }
  });
  return pairs;
}

const nearestFirst = (a: StationPair, b: StationPair): number =>
  a.straight - b.straight || a.from.id - b.from.id || a.to.id - b.to.id;

/** A guess also replaces a routed path, but never one from a shape. */
async function givePaths(
  patterns: readonly TrackPattern[],
  pairs: ReadonlyMap<number, StationPair>,
  pacer: Pacer
): Promise<void> {
  const opposites = new Map<HopPath, HopPath>();
  await eachPaced(patterns, pacer, ({ stations, paths }) => {
    for (let hop = 0; hop < paths.length; hop++) {
      const laid = paths[hop];
      if (laid && laid.sourceRank < RAIL_LINES) continue;
      const pair = pairs.get(keyOf(stations[hop]!, stations[hop + 1]!));
      if (!pair || (laid && !pair.isGuess)) continue;
      paths[hop] =
        stations[hop] === pair.start
          ? pair.path
          : remember(opposites, pair.path!, reversedPath);
    }
  });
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
  const pairs = await pairsOf(patterns, pacer);
  for (const pair of await sortPaced(
    [...pairs.values()],
    pacer,
    nearestFirst
  )) {
    if (pacer.isDue()) await pacer.rest();
    const { from, to, path } = pair;
    const guess = path
      ? shortcut(pair, path, chains)
      : bestGuess(pair, chains, routePart);
    if (guess) {
      pair.path = guess;
      pair.start = from;
      pair.isGuess = true;
    }
    chains.add(pair.start, pair.start === from ? to : from, pair.path!);
  }
  await givePaths(patterns, pairs, pacer);
}
