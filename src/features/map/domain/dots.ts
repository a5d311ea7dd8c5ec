import {
  delayOfPosition,
  type Dot,
  dotKey,
  dotsSharingNumber,
  firstDepartureClock,
  type LiveData,
  MINUTE,
  type Timetable,
  type Train,
  trainOf,
} from '@train-timetable-map/timetable';

import { routeColor, sectionsNumber } from '@/features/train-ui/domain';

import { AT_EVERY_ZOOM, type DotZooms } from './dot-zooms';
import { collection, pointFeature } from './geojson-text';

/** A dot's `rank` property, which sets its size and what it is drawn over. */
export const RANK = { faded: 0, plain: 1, chosen: 2 } as const;

/**
 * Gives the dots as GeoJSON text, with the chosen one standing out. With null,
 * the chosen train is not under way, and all of them fade. With live data, a
 * late train has its minutes as `late`.
 */
export type DotSerializer = (
  dots: readonly Dot[],
  chosen?: Dot | null,
  live?: LiveData | null
) => string;

/** "IC 2417" or "7/27"; the route where trains have no numbers. */
function labelOf(trains: readonly Train[]): string {
  const { category, routeName } = trains[0]!;
  const numbers = sectionsNumber(trains);
  if (!numbers) return routeName;
  return numbers.startsWith(category) ? numbers : `${category} ${numbers}`;
}

/**
 * Runs at each tick, so it keeps the properties that do not change as text.
 * `weekday` names a wall-clock day, to tell namesakes apart.
 */
export function createDotSerializer(
  timetable: Timetable,
  weekday: (wall: number) => string,
  zooms: DotZooms = AT_EVERY_ZOOM
): DotSerializer {
  const cache = new Map<number | string, string>();

  function fixedProperties(dot: Dot, hasNamesake: boolean): string {
    const { run } = dot[0]!;
    const trains = dot.map((section) => trainOf(timetable, section.run.trip));
    const train = trains[0]!;
    const name = labelOf(trains);
    const label = hasNamesake
      ? `${name} · ${weekday(firstDepartureClock(timetable, run))}`
      : name;
    const dotZoom = train.isMainLine ? 0 : zooms.localDots;
    const labelZoom = train.isMainLine ? zooms.mainLabels : zooms.localLabels;
    return `{"label":${JSON.stringify(label)},"colour":"${routeColor(train)}","trip":${run.trip},"dotZoom":${dotZoom},"labelZoom":${labelZoom}`;
  }

  return (dots, chosen, live) => {
    const snapshot = live && { timetable, live };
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
      const delay = (snapshot && delayOfPosition(snapshot, dot[0]!)) ?? 0;
      const late =
        delay < MINUTE ? '' : `,"late":${Math.trunc(delay / MINUTE)}`;
      features[i] = pointFeature(
        lon,
        lat,
        `${fixed}${late},"heading":${Math.round(heading)},"rank":${dot === chosen ? RANK.chosen : others}}`
      );
    }
    return collection(features);
  };
}
