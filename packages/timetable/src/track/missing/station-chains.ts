import FlatQueue from 'flatqueue';

import { remember } from '../../common/collections';
import { metresApart } from '../geometry/polyline';
import { type HopPath, type TrackStation } from '../hops/hop-path';
import { HopPathJoiner } from '../hops/join-hop-paths';
import {
  inventedMetres,
  metresOf,
  pathAlong,
  reversedPath,
  stretchesOf,
} from '../hops/stretches';

/** Stations lie between two others if the way by them is at most so much longer. */
const WIDEST_DETOUR = 1.35;
/** What a metre weighs that is invented, but that other trains run on too. */
const SHARED_WEIGHT = 1.5;
/** These bound the search where a feed has many stations at one position. */
const MAX_EXITS = 32;
const MAX_STATIONS = 256;

interface Exit {
  readonly path: HopPath;
  readonly backwards: boolean;
  metres?: number;
  cost?: number;
}

interface Step {
  readonly station: TrackStation;
  readonly cost: number;
  readonly metres: number;
  /** The straight distances from station to station so far. */
  readonly straight: number;
  readonly exit?: Exit;
  readonly before?: Step;
}

export interface WeighedPath {
  readonly path: HopPath;
  readonly cost: number;
}

/** A path's length, with each invented metre weighing so many. */
export const costOf = (path: HopPath, weight: number): number =>
  metresOf(path) + inventedMetres(stretchesOf(path)) * (weight - 1);

function pathTo(last: Step): HopPath {
  const stations = [last.station];
  const paths: HopPath[] = [];
  for (let { exit, before } = last; exit && before; { exit, before } = before) {
    stations.unshift(before.station);
    paths.unshift(exit.backwards ? reversedPath(exit.path) : exit.path);
  }
  return pathAlong(
    new HopPathJoiner().join({ stations, paths }).flatMap(stretchesOf)
  );
}

/** Finds a hop's way along the shorter hops of other trains. */
export class StationChains {
  private readonly exits = new Map<TrackStation, Map<TrackStation, Exit>>();

  /** Hops are added shortest first. */
  add(from: TrackStation, to: TrackStation, path: HopPath): void {
    for (const backwards of [false, true]) {
      const exits = remember(
        this.exits,
        backwards ? to : from,
        () => new Map()
      );
      if (exits.size < MAX_EXITS)
        exits.set(backwards ? from : to, { path, backwards });
    }
  }

  /** A* over the stations. */
  find(
    from: TrackStation,
    to: TrackStation,
    longest: number
  ): WeighedPath | undefined {
    const direct = metresApart(from.coord, to.coord);
    const done = new Set<TrackStation>();
    const queue = new FlatQueue<Step>();
    queue.push({ station: from, cost: 0, metres: 0, straight: 0 }, 0);
    for (
      let at = queue.pop();
      at && done.size < MAX_STATIONS;
      at = queue.pop()
    ) {
      if (at.station === to) return { path: pathTo(at), cost: at.cost };
      if (done.has(at.station)) continue;
      done.add(at.station);
      for (const [station, exit] of this.exits.get(at.station) ?? []) {
        const left = metresApart(station.coord, to.coord);
        const straight =
          at.straight + metresApart(at.station.coord, station.coord);
        if (straight + left > direct * WIDEST_DETOUR) continue;
        const metres = at.metres + (exit.metres ??= metresOf(exit.path));
        if (metres + left > longest) continue;
        const cost = at.cost + (exit.cost ??= costOf(exit.path, SHARED_WEIGHT));
        queue.push(
          { station, cost, metres, straight, exit, before: at },
          cost + left
        );
      }
    }
    return undefined;
  }
}
