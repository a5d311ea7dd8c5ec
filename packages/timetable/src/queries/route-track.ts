import { remember } from '../common/collections';
import type { Bounds } from '../common/geo';
import type { Train } from '../format/run';
import type { Station, Timetable } from '../format/timetable';
import { PASSING_POINT } from '../schedule/schedule';
import { MICRODEGREES } from '../track/track';
import { type Shape, shapesAlong } from './shape';
import { trainOf } from './trains';

/** Where the trains of one route name and colour go, branches included. */
export interface RouteTrack {
  /** One of them. */
  readonly train: Train;
  readonly hops: ReadonlySet<number>;
  readonly stations: readonly Station[];
}

/** The routes of one kind or name, on the service days that touch a span of time. */
export function routeTracks(
  timetable: Timetable,
  { kind, routeName }: Partial<Pick<Train, 'kind' | 'routeName'>>,
  from: number,
  to: number
): RouteTrack[] {
  const { callFlags, callHop, callStation, patternCalls, tripPattern } =
    timetable.columns;
  const { tripColour, tripRouteName } = timetable.columns;
  /** Per pattern, the last trip taken. Its like add nothing, and reading a train is slow. */
  const taken = new Map<number, number>();
  const [firstDay, lastDay] = timetable.serviceDays(from, to);
  const routes = new Map<string, { train: Train; patterns: Set<number> }>();
  for (let trip = 0; trip < timetable.tripCount; trip++) {
    const name = tripRouteName[trip]!;
    if (routeName !== undefined && timetable.text(name) !== routeName) continue;
    const like = taken.get(tripPattern[trip]!);
    if (
      like !== undefined &&
      tripRouteName[like] === name &&
      tripColour[like] === tripColour[trip]
    )
      continue;
    let day = firstDay;
    while (day <= lastDay && !timetable.runsOn(trip, day)) day++;
    if (day > lastDay) continue;
    const train = trainOf(timetable, trip);
    if (kind !== undefined && train.kind !== kind) continue;
    taken.set(tripPattern[trip]!, trip);
    remember(routes, `${train.colour}/${train.routeName}`, () => ({
      train,
      patterns: new Set<number>(),
    })).patterns.add(tripPattern[trip]!);
  }
  return Array.from(routes.values(), ({ train, patterns }) => {
    const hops = new Set<number>();
    const stops = new Set<number>();
    for (const pattern of patterns) {
      const last = patternCalls[pattern + 1]! - 1;
      for (let at = patternCalls[pattern]!; at <= last; at++) {
        if (at < last) hops.add(callHop[at]! >> 1);
        if ((callFlags[at]! & PASSING_POINT) !== PASSING_POINT) {
          stops.add(callStation[at]!);
        }
      }
    }
    const stations = Array.from(stops, (stop) => timetable.station(stop));
    return { train, hops, stations };
  });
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
