import { addTo, remember } from '../common/collections';
import { eachPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import { movedBy } from './geometry/offset';
import {
  type HopPath,
  needsPath,
  type TrackPattern,
  type TrackStation,
} from './hops/hop-path';
import { reversedPath } from './hops/stretches';
import { fillMissingLines } from './missing/missing-lines';
import { PartialRoutes } from './missing/partial-routes';
import { NearbyLines } from './rail/nearby-lines';
import { readRailGraph } from './rail/rail-format';
import { RailRouter, type Route } from './rail/rail-router';
import { type RailPath, RailSearch, type StopOnEdge } from './rail/rail-search';
import { BentLines } from './rough/bent-lines';
import { regionalShift } from './rough/regional-shift';
import { MICRODEGREES } from './track';
import {
  type RailLoader,
  type RailRegion,
  railRegionAt,
} from './track-request';

/** Lines cover a feed if they pass this share of its stations. */
const COVERED = 0.9;

const regionOf = ({ coord }: TrackStation): RailRegion =>
  railRegionAt(coord[1] / MICRODEGREES);

async function stationsOf(
  patterns: readonly TrackPattern[],
  pacer: Pacer
): Promise<TrackStation[]> {
  const found = new Set<TrackStation>();
  for (const { stations } of patterns) {
    if (pacer.isDue()) await pacer.rest();
    for (let i = 0; i < stations.length; i++) found.add(stations[i]!);
  }
  return [...found];
}

async function shareCovered(
  stations: readonly TrackStation[],
  lines: NearbyLines,
  pacer: Pacer
): Promise<number> {
  let covered = 0;
  for (const { coord } of stations) {
    if (pacer.isDue()) await pacer.rest();
    if (lines.around(coord).length > 0) covered++;
  }
  return covered / stations.length;
}

/** The places on the lines where trains call, and the station of each. */
async function stopsOf(
  routes: readonly Route[],
  pacer: Pacer
): Promise<Map<StopOnEdge, TrackStation>> {
  const stops = new Map<StopOnEdge, TrackStation>();
  await eachPaced(routes, pacer, ({ from, to, path, backwards }) => {
    stops.set(backwards ? path.end : path.start, from);
    stops.set(backwards ? path.start : path.end, to);
  });
  return stops;
}

async function traceRoutes(
  routes: readonly Route[],
  bent: BentLines,
  pacer: Pacer
): Promise<void> {
  const there = new Map<RailPath, HopPath>();
  const back = new Map<HopPath, HopPath>();
  for (const route of routes) {
    const { path, backwards } = route;
    if (!bent.reaches(path.start) || !bent.reaches(path.end)) continue;
    if (pacer.isDue()) await pacer.rest();
    const traced = remember(there, path, () => ({
      routedMetres: path.metres,
      ...bent.trace(path),
    }));
    route.traced = backwards ? remember(back, traced, reversedPath) : traced;
  }
}

/**
 * Routes the hops that one region's lines join, and gives a router for the rest.
 * Lines that cover only part of the feed leave the rest to the next set.
 */
async function routeRegion(
  patterns: readonly TrackPattern[],
  [bytes, ...others]: readonly Uint8Array[],
  pacer: Pacer
): Promise<PartialRoutes> {
  const graph = await readRailGraph(bytes!, pacer);
  if (!graph) {
    throw new Error('The rail lines are damaged or of another version.');
  }
  const lines = new NearbyLines(graph);
  const search = new RailSearch(graph);
  const stations = await stationsOf(patterns, pacer);
  const shiftAt = await regionalShift(
    stations.map(({ coord }) => coord),
    lines,
    pacer
  );
  const router = new RailRouter(search, ({ coord }) => {
    const { north, east } = shiftAt(coord);
    return lines.around(movedBy(coord, -north, -east));
  });
  const routed: (Route | undefined)[][] = [];
  for (const pattern of patterns) {
    if (pacer.isDue()) await pacer.rest();
    routed.push(await router.route(pattern, pacer));
  }
  const { routes } = router;
  const stops = await stopsOf(routes, pacer);
  const bent = new BentLines(lines, shiftAt);
  await bent.bend(
    routes.map(({ path }) => path),
    stops,
    pacer
  );
  await traceRoutes(routes, bent, pacer);
  await eachPaced(patterns, pacer, ({ paths }, i) => {
    for (let hop = 0; hop < paths.length; hop++)
      paths[hop] ??= routed[i]![hop]?.traced;
  });
  if (
    others.length > 0 &&
    (await shareCovered(stations, lines, pacer)) < COVERED
  ) {
    return routeRegion(patterns, others, pacer);
  }
  return new PartialRoutes(lines, search, bent, stops);
}

/**
 * Gives every hop without a path one over the rail lines, as far as they go.
 * Rejects if lines are needed and cannot be loaded or read.
 */
export async function routeOverRail(
  patterns: readonly TrackPattern[],
  loadRail: RailLoader,
  pacer: Pacer
): Promise<void> {
  const byRegion = new Map<RailRegion, TrackPattern[]>();
  await eachPaced(patterns, pacer, (pattern) => {
    const first = pattern.paths.findIndex((_, hop) => needsPath(pattern, hop));
    if (first >= 0)
      addTo(byRegion, regionOf(pattern.stations[first]!), pattern);
  });
  if (byRegion.size === 0) return;
  const partials = new Map<RailRegion, PartialRoutes>();
  for (const [region, some] of byRegion) {
    partials.set(
      region,
      await routeRegion(some, [await loadRail(region)].flat(), pacer)
    );
  }
  await fillMissingLines(
    patterns,
    (from, to) => partials.get(regionOf(from))?.find(from, to),
    pacer
  );
}
