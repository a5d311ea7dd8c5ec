import {
  gatherDots,
  isSameRun,
  legsOf,
  plannedAt,
  type Position,
  positionsAt,
  type Run,
  type Snapshot,
  stationAt,
  type Timetable,
  trainOf,
  wallClock,
} from '@train-timetable-map/timetable';

import { routeColor, sectionsNumber } from '@/features/train-ui/domain';

import { collection, pointFeature } from './geojson-text';

/** One train as it is seen: a run, or several sections coupled together. */
export type Dot = readonly Position[];

export const dotsAt = (snapshot: Snapshot, now: number): Dot[] =>
  gatherDots(snapshot, positionsAt(snapshot, now, { betweenLegs: true }));

/** The wall clock at which a train leaves its first station. */
export function firstDepartureClock(timetable: Timetable, run: Run): number {
  const first = legsOf(timetable, run)[0]!;
  const origin = stationAt(timetable, first.trip, 0);
  return wallClock(origin, plannedAt(timetable, first, 1));
}

/** The dots that share a number with a run of another service date. */
export function dotsSharingNumber(
  timetable: Timetable,
  dots: readonly Dot[]
): Set<Dot> {
  const { tripNumber } = timetable.columns;
  const namesakes = new Set<Dot>();
  const firstWith = new Map<number, Dot>();
  const dayWith = new Map<number, number>();
  for (let i = 0; i < dots.length; i++) {
    const dot = dots[i]!;
    for (let section = 0; section < dot.length; section++) {
      const { trip, day } = dot[section]!.run;
      const number = tripNumber[trip]!;
      const known = dayWith.get(number);
      if (known === undefined) {
        dayWith.set(number, day);
        firstWith.set(number, dot);
      } else if (known !== day && timetable.text(number) !== '') {
        namesakes.add(dot).add(firstWith.get(number)!);
      }
    }
  }
  return namesakes;
}

export const dotWith = (dots: readonly Dot[], run: Run): Dot | undefined =>
  dots.find((dot) => dot.some((section) => isSameRun(section.run, run)));

/** A dot's `rank` property, which sets its size and what it is drawn over. */
export const RANK = { faded: 0, plain: 1, chosen: 2 } as const;

/**
 * Gives the dots as GeoJSON text, with the chosen one standing out. With null,
 * the chosen train is not under way, and all of them fade.
 */
export type DotSerializer = (
  dots: readonly Dot[],
  chosen?: Dot | null
) => string;

/**
 * Runs at each tick, so it keeps the properties that do not change as text.
 * `weekday` names a wall-clock day, to tell namesakes apart.
 */
export function createDotSerializer(
  timetable: Timetable,
  weekday: (wall: number) => string
): DotSerializer {
  const heads = new Map<number | string, string>();

  function headOf(dot: Dot, hasNamesake: boolean): string {
    const { run } = dot[0]!;
    let key: number | string = run.trip;
    for (let i = 1; i < dot.length; i++) key = `${key},${dot[i]!.run.trip}`;
    if (hasNamesake) key = `${key}@${run.day}`;
    let head = heads.get(key);
    if (head === undefined) {
      const trains = dot.map((section) => trainOf(timetable, section.run.trip));
      const train = trains[0]!;
      const numbers = sectionsNumber(trains) || train.routeName;
      const label = hasNamesake
        ? `${numbers} · ${weekday(firstDepartureClock(timetable, run))}`
        : numbers;
      head = `{"label":${JSON.stringify(label)},"colour":"${routeColor(train)}","trip":${run.trip}`;
      heads.set(key, head);
    }
    return head;
  }

  return (dots, chosen) => {
    const namesakes = dotsSharingNumber(timetable, dots);
    const others = chosen === undefined ? RANK.plain : RANK.faded;
    const features = new Array<string>(dots.length);
    for (let i = 0; i < dots.length; i++) {
      const dot = dots[i]!;
      const { lon, lat, heading } = dot[0]!;
      features[i] = pointFeature(
        lon,
        lat,
        `${headOf(dot, namesakes.has(dot))},"heading":${Math.round(heading)},"rank":${dot === chosen ? RANK.chosen : others}}`
      );
    }
    return collection(features);
  };
}
