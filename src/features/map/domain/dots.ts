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
  trainReader,
} from '@train-timetable-map/timetable';

import { routeColor, sectionsNumber } from '@/features/train-ui/domain';

import { AT_EVERY_ZOOM, type DotZooms } from './dot-zooms';
import {
  collection,
  coordinates,
  pointFeature,
  pointsFeature,
} from './geojson-text';
import { ZOOM } from './zooms';

/** A dot's `rank` property, which sets its size and what it is drawn over. */
export const RANK = { faded: 0, plain: 1, chosen: 2 } as const;

/** The delay that also raises an alert, in minutes. */
export const VERY_LATE = 5;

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

/**
 * Among so many dots, markers would cover each other. The local trains are then
 * specks, one feature for each colour. Two limits, so that playback does not flicker.
 */
const CROWD = { from: 2000, until: 1600 } as const;

const ALWAYS_SPECK = { dotZoom: ZOOM.most + 1, labelZoom: ZOOM.most + 1 };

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
  const read = trainReader(timetable);
  const cache = new Map<number | string, string>();
  /** This tick's coordinates, by colour. */
  const specks = new Map<string, string[]>();
  const specksByTrip = new Map<number, string[] | null>();
  let isCrowded = false;

  /** Null for a main-line train. */
  function specksOf(trip: number): string[] | null {
    let points = specksByTrip.get(trip);
    if (points === undefined) {
      const train = read(trip);
      const colour = routeColor(train);
      if (!specks.has(colour)) specks.set(colour, []);
      points = train.isMainLine ? null : specks.get(colour)!;
      specksByTrip.set(trip, points);
    }
    return points;
  }

  function fixedProperties(dot: Dot, hasNamesake: boolean): string {
    const { run } = dot[0]!;
    const trains = dot.map((section) => read(section.run.trip));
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
    isCrowded = dots.length > (isCrowded ? CROWD.until : CROWD.from);
    const features: string[] = [];
    for (let i = 0; i < dots.length; i++) {
      const dot = dots[i]!;
      const { run, lon, lat, heading } = dot[0]!;
      const delay = (snapshot && delayOfPosition(snapshot, dot[0]!)) ?? 0;
      const points =
        isCrowded &&
        dot !== chosen &&
        delay < VERY_LATE * MINUTE &&
        specksOf(run.trip);
      if (points) {
        points.push(coordinates(lon, lat));
        continue;
      }
      const hasNamesake = namesakes.has(dot);
      const key = dotKey(dot, hasNamesake);
      let fixed = cache.get(key);
      if (!fixed) cache.set(key, (fixed = fixedProperties(dot, hasNamesake)));
      const late =
        delay < MINUTE ? '' : `,"late":${Math.trunc(delay / MINUTE)}`;
      features.push(
        pointFeature(
          lon,
          lat,
          `${fixed}${late},"heading":${Math.round(heading)},"rank":${dot === chosen ? RANK.chosen : others}}`
        )
      );
    }
    for (const [colour, points] of specks) {
      if (points.length === 0) continue;
      features.push(
        pointsFeature(points, { colour, rank: others, ...ALWAYS_SPECK })
      );
      points.length = 0;
    }
    return collection(features);
  };
}
