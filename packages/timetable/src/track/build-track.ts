import type { LatLon } from '../common/geo';
import { eachPaced, sortPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import { withoutKinks, withoutStubs } from './geometry/kinks';
import { compareLists, type Coords } from './geometry/polyline';
import { drawnLines } from './hops/drawn-lines';
import {
  needsPath,
  type TrackPattern,
  type TrackStation,
} from './hops/hop-path';
import { HopStore } from './hops/hop-store';
import { HopPathJoiner } from './hops/join-hop-paths';
import { trackOf } from './hops/stored-line';
import { routeOverRail } from './route-over-rail';
import { FeedShape, HopPathPool } from './shapes/feed-shape';
import { fitShape } from './shapes/fit-shape';
import { OtherShapes } from './shapes/other-shapes';
import { fillShapeGaps } from './shapes/shape-gaps';
import { type HopRef, MICRODEGREES } from './track';
import type { BuiltTrack, TrackRequest } from './track-request';

interface RequestedPattern extends TrackPattern {
  readonly itinerary: number;
  /** Index into the distinct shapes, or -1. */
  readonly shape: number;
  readonly stationIds: readonly number[];
}

/** Numbers the stations by position, and gives them in the request's order. */
async function numberStations(
  positions: readonly LatLon[],
  pacer: Pacer
): Promise<TrackStation[]> {
  const places = positions.map(({ lat, lon }, index) => ({
    index,
    lat: Math.round(lat * MICRODEGREES),
    lon: Math.round(lon * MICRODEGREES),
  }));
  const sorted = await sortPaced(
    places,
    pacer,
    (a, b) => a.lat - b.lat || a.lon - b.lon || a.index - b.index
  );
  const stations = new Array<TrackStation>(places.length);
  await eachPaced(sorted, pacer, ({ index, lat, lon }, id) => {
    stations[index] = { id, coord: [lat, lon] };
  });
  return stations;
}

/** The distinct shapes, and which of them each given line is (or -1). */
async function shapesOf(
  lines: readonly Coords[],
  pacer: Pacer
): Promise<{ shapes: FeedShape[]; indexes: number[] }> {
  const shapes: FeedShape[] = [];
  const indexes = lines.map(() => -1);
  const order = [...lines.keys()]
    .filter((line) => lines[line]!.length >= 4)
    .sort((a, b) => compareLists(lines[a]!, lines[b]!));
  const pool = new HopPathPool();
  let last: Coords | undefined;
  for (const line of order) {
    if (pacer.isDue()) await pacer.rest();
    if (!last || compareLists(last, lines[line]!) !== 0) {
      last = lines[line]!;
      shapes.push(new FeedShape(withoutStubs(withoutKinks(last)), pool));
    }
    indexes[line] = shapes.length - 1;
  }
  return { shapes, indexes };
}

async function fitShapes(
  patterns: readonly RequestedPattern[],
  shapes: readonly FeedShape[],
  stations: readonly TrackStation[],
  pacer: Pacer
): Promise<void> {
  const otherShapes = new OtherShapes(
    shapes,
    [...stations].sort((a, b) => a.id - b.id)
  );
  for (const pattern of patterns) {
    if (pattern.shape < 0) continue;
    if (pacer.isDue()) await pacer.rest();
    fitShape(pattern, shapes[pattern.shape]!);
    otherShapes.addFitted(pattern);
  }
  for (const pattern of patterns) {
    const { stations, paths } = pattern;
    for (let hop = 0; hop < paths.length; hop++) {
      if (!needsPath(pattern, hop) && !paths[hop]?.isGap) continue;
      if (pacer.isDue()) await pacer.rest();
      paths[hop] = otherShapes.pathBetween(stations[hop]!, stations[hop + 1]!);
    }
  }
}

/**
 * Finds the track of every hop: from the trip's shape, else the feed's other
 * shapes, else the rail lines, else by invention. Stations, shapes and
 * itineraries are sorted by content first, so their order changes nothing.
 * Rejects if rail lines are needed and cannot be loaded or read.
 */
export async function buildTrack(
  request: TrackRequest,
  pacer: Pacer
): Promise<BuiltTrack> {
  const stations = await numberStations(request.stations, pacer);
  const { shapes, indexes } = await shapesOf(request.shapes, pacer);
  const requested: RequestedPattern[] = [];
  await eachPaced(request.itineraries, pacer, (itinerary, index) => {
    const calls = itinerary.stations.map((i) => stations[i]!);
    requested.push({
      itinerary: index,
      shape: indexes[itinerary.shape] ?? -1,
      stations: calls,
      fastHops: itinerary.fastHops,
      stationIds: calls.map((station) => station.id),
      paths: new Array<undefined>(calls.length - 1).fill(undefined),
    });
  });
  const patterns = await sortPaced(
    requested,
    pacer,
    (a, b) => b.shape - a.shape || compareLists(a.stationIds, b.stationIds)
  );

  if (shapes.length > 0) {
    await fitShapes(patterns, shapes, stations, pacer);
    await fillShapeGaps(patterns, pacer, (gaps) =>
      routeOverRail([...patterns, ...gaps], request.loadRail, pacer)
    );
  } else {
    await routeOverRail(patterns, request.loadRail, pacer);
  }

  const joiner = new HopPathJoiner();
  const store = new HopStore();
  const hops = patterns.map((): HopRef[] => []);
  for (const pattern of patterns) {
    const paths = joiner.join(pattern);
    for (let hop = 0; hop < paths.length; hop++) {
      if (pacer.isDue()) await pacer.rest();
      hops[pattern.itinerary]!.push(
        store.add(
          pattern.stations[hop]!,
          pattern.stations[hop + 1]!,
          paths[hop]!
        )
      );
    }
  }
  const drawn = await drawnLines(store.hops, pacer);
  const track = await trackOf(store.hops, drawn, pacer);
  return { track, hops, counts: store.counts() };
}
