import { remember } from '../common/collections';
import type { LatLon } from '../common/geo';
import type { Pacer } from '../common/pacer';
import { withoutKinks, withoutStubs } from './geometry/kinks';
import { compareLists, type Coords, type Spot } from './geometry/polyline';
import { drawnHops } from './hops/drawn-hops';
import type { TrackPattern, TrackStation } from './hops/hop-path';
import { HopStore } from './hops/hop-store';
import { HopPathJoiner } from './hops/join-hop-paths';
import { RailRouter } from './rail/rail-router';
import { FeedShape, HopPathPool } from './shapes/feed-shape';
import { fitShape } from './shapes/fit-shape';
import { OtherShapes } from './shapes/other-shapes';
import { fillShapeGaps } from './shapes/shape-gaps';
import { type HopRef, MICRODEGREES } from './track';
import {
  type BuiltTrack,
  type RailLoader,
  type RailRegion,
  railRegionAt,
  type TrackRequest,
} from './track-request';

interface PlannedCourse extends TrackPattern {
  readonly itinerary: number;
  /** Index into the distinct shapes, or -1. */
  readonly shape: number;
  readonly placeIds: readonly number[];
}

/** The place of each station, in the stations' order. */
function placesOf(stations: readonly LatLon[]): TrackStation[] {
  const spots = stations.map(({ lat, lon }): Spot => [
    Math.round(lat * MICRODEGREES),
    Math.round(lon * MICRODEGREES),
  ]);
  const places = new Array<TrackStation>(spots.length);
  [...spots.keys()]
    .sort((a, b) => compareLists(spots[a]!, spots[b]!) || a - b)
    .forEach(
      (station, id) => (places[station] = { id, spot: spots[station]! })
    );
  return places;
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

/** Whether the hop has no track yet and leads somewhere. */
const isOpen = ({ places, legs }: TrackPattern, hop: number): boolean =>
  !legs[hop] && places[hop] !== places[hop + 1];

async function layOnShapes(
  courses: readonly PlannedCourse[],
  shapes: readonly FeedShape[],
  stations: readonly TrackStation[],
  pacer: Pacer
): Promise<void> {
  const otherShapes = new OtherShapes(
    shapes,
    [...stations].sort((a, b) => a.id - b.id)
  );
  for (const course of courses) {
    if (course.shape < 0) continue;
    if (pacer.isDue()) await pacer.rest();
    fitShape(course, shapes[course.shape]!);
    otherShapes.learn(course);
  }
  for (const course of courses) {
    const { places, legs } = course;
    for (let hop = 0; hop < legs.length; hop++) {
      if (!isOpen(course, hop) && !legs[hop]?.isLeap) continue;
      if (pacer.isDue()) await pacer.rest();
      legs[hop] = otherShapes.lend(places[hop]!, places[hop + 1]!);
    }
  }
}

async function routeOverRail(
  courses: readonly TrackPattern[],
  loadRail: RailLoader,
  pacer: Pacer,
  reach?: number
): Promise<void> {
  const routers = new Map<RailRegion, RailRouter>();
  for (const course of courses) {
    const open = course.legs.findIndex((_, hop) => isOpen(course, hop));
    if (open < 0) continue;
    if (pacer.isDue()) await pacer.rest();
    const region = railRegionAt(course.places[open]!.spot[1] / MICRODEGREES);
    if (!routers.has(region)) {
      routers.set(region, new RailRouter(await loadRail(region), reach));
    }
    await routers.get(region)!.route(course, pacer);
  }
}

/**
 * Finds the track of every hop: from the trip's shape, else the feed's other
 * shapes, else the rail lines, else a straight line. Stations, shapes and
 * itineraries are sorted by content first, so their order changes nothing.
 * Rejects if rail lines are needed and cannot be loaded or read.
 */
export async function buildTrack(
  request: TrackRequest,
  pacer: Pacer
): Promise<BuiltTrack> {
  const places = placesOf(request.stations);
  const { shapes, indexes } = await shapesOf(request.shapes, pacer);
  const courses: PlannedCourse[] = [];
  for (const { stations, shape } of request.itineraries) {
    if (pacer.isDue()) await pacer.rest();
    const calls = Array.from(stations, (station) => places[station]!);
    courses.push({
      itinerary: courses.length,
      shape: indexes[shape] ?? -1,
      places: calls,
      placeIds: calls.map((place) => place.id),
      legs: new Array<undefined>(calls.length - 1).fill(undefined),
    });
  }
  courses.sort(
    (a, b) => b.shape - a.shape || compareLists(a.placeIds, b.placeIds)
  );

  if (shapes.length > 0) await layOnShapes(courses, shapes, places, pacer);
  const lines = new Map<RailRegion, Promise<Uint8Array>>();
  const loadRail: RailLoader = (region) =>
    remember(lines, region, request.loadRail);
  await fillShapeGaps(courses, (trials, reach) =>
    routeOverRail(trials, loadRail, pacer, reach)
  );
  await routeOverRail(courses, loadRail, pacer);

  const joiner = new HopPathJoiner();
  const store = new HopStore();
  const hops = courses.map((): HopRef[] => []);
  for (const course of courses) {
    const legs = joiner.join(course);
    for (let hop = 0; hop < legs.length; hop++) {
      if (pacer.isDue()) await pacer.rest();
      hops[course.itinerary]!.push(
        store.add(course.places[hop]!, course.places[hop + 1]!, legs[hop]!)
      );
    }
  }
  const track = store.toTrack(await drawnHops(store.hops, pacer));
  return { track, hops, counts: store.counts() };
}
