import {
  type Dot,
  dotKey,
  dotsSharingNumber,
  firstDepartureClock,
  type Timetable,
  trainOf,
} from '@train-timetable-map/timetable';

import { routeColor, sectionsNumber } from '@/features/train-ui/domain';

import { collection, pointFeature } from './geojson-text';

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
  const cache = new Map<number | string, string>();

  function fixedProperties(dot: Dot, hasNamesake: boolean): string {
    const { run } = dot[0]!;
    const trains = dot.map((section) => trainOf(timetable, section.run.trip));
    const train = trains[0]!;
    const numbers = sectionsNumber(trains) || train.routeName;
    const label = hasNamesake
      ? `${numbers} · ${weekday(firstDepartureClock(timetable, run))}`
      : numbers;
    return `{"label":${JSON.stringify(label)},"colour":"${routeColor(train)}","trip":${run.trip}`;
  }

  return (dots, chosen) => {
    const namesakes = dotsSharingNumber(timetable, dots);
    const others = chosen === undefined ? RANK.plain : RANK.faded;
    const features = new Array<string>(dots.length);
    for (let i = 0; i < dots.length; i++) {
      const dot = dots[i]!;
      const { lon, lat, heading } = dot[0]!;
      const hasNamesake = namesakes.has(dot);
      const key = dotKey(dot, hasNamesake);
      let fixed = cache.get(key);
      if (!fixed) cache.set(key, (fixed = fixedProperties(dot, hasNamesake)));
      features[i] = pointFeature(
        lon,
        lat,
        `${fixed},"heading":${Math.round(heading)},"rank":${dot === chosen ? RANK.chosen : others}}`
      );
    }
    return collection(features);
  };
}
