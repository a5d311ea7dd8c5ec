import { rememberPairs } from '../common/collections';
import type { Bounds } from '../common/geo';
import type { Train } from '../format/run';
import type { Station, Timetable } from '../format/timetable';
import { readsFullName } from '../profiles/categories';
import { isPassingPoint } from '../schedule/schedule';
import { MICRODEGREES } from '../track/track';
import { type Shape, shapesAlong } from './shape';
import { trainOf } from './trains';

/** Where the trains of one route name and colour go, branches included. */
export interface RouteTrack {
  /** One of them. */
  readonly train: Train;
  readonly hops: ReadonlySet<number>;
  /** Without their names, which are slow to read for a whole country. */
  readonly stops: readonly Pick<Station, 'index' | 'lat' | 'lon'>[];
}

/** The routes of one kind or name, on the service days that touch a span of time. */
export function routeTracks(
  timetable: Timetable,
  { kind, routeName }: Partial<Pick<Train, 'kind' | 'routeName'>>,
  from: number,
  to: number
): RouteTrack[] {
  const { tripColour, tripFullName, tripPattern, tripRouteName } =
    timetable.columns;
  const [firstDay, lastDay] = timetable.serviceDays(from, to);
  // Reading a train is slow, so one is read for all that are named alike.
  const names =
    kind !== undefined && readsFullName(timetable.report.market)
      ? tripFullName
      : tripRouteName;
  const routes: { train: Train; patterns: Set<number> }[] = [];
  let trip = 0;
  const isWanted = rememberPairs(() => {
    const train = trainOf(timetable, trip);
    return (
      (kind ?? train.kind) === train.kind &&
      (routeName ?? train.routeName) === train.routeName
    );
  });
  const patternsOf = rememberPairs(() => {
    const patterns = new Set<number>();
    routes.push({ train: trainOf(timetable, trip), patterns });
    return patterns;
  });
  for (; trip < timetable.tripCount; trip++) {
    if (!isWanted(tripRouteName[trip], names[trip])) continue;
    let day = firstDay;
    while (day <= lastDay && !timetable.runsOn(trip, day)) day++;
    if (day > lastDay) continue;
    patternsOf(tripRouteName[trip], tripColour[trip]).add(tripPattern[trip]!);
  }
  return routes.map(({ train, patterns }) => ({
    train,
    ...trackOfPatterns(timetable, patterns),
  }));
}

function trackOfPatterns(
  timetable: Timetable,
  patterns: Iterable<number>
): Omit<RouteTrack, 'train'> {
  const { callFlags, callHop, callStation, patternCalls, stationCoords } =
    timetable.columns;
  const hops = new Set<number>();
  const stops = new Set<number>();
  for (const pattern of patterns) {
    const last = patternCalls[pattern + 1]! - 1;
    for (let at = patternCalls[pattern]!; at <= last; at++) {
      if (at < last) hops.add(callHop[at]! >> 1);
      if (!isPassingPoint(callFlags[at]!)) stops.add(callStation[at]!);
    }
  }
  return {
    hops,
    stops: Array.from(stops, (index) => ({
      index,
      lat: stationCoords[index * 2]!,
      lon: stationCoords[index * 2 + 1]!,
    })),
  };
}

/** The stretches of each hop, true to so many metres as `toleranceIn` its bounds. */
export function routeLines(
  timetable: Timetable,
  { hops }: RouteTrack,
  toleranceIn: (bounds: Bounds) => number
): Omit<Shape, 'cumDist'>[] {
  return [...hops].flatMap((hop) => {
    const side = (at: number): number =>
      timetable.columns.hopBoxes[hop * 4 + at]! / MICRODEGREES;
    return shapesAlong(
      timetable,
      [{ ref: hop * 2, start: 0 }],
      toleranceIn([side(0), side(1), side(2), side(3)])
    );
  });
}
