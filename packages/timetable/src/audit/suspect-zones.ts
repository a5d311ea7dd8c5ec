import { addTo } from '../common/collections';
import { metresBetween } from '../common/geo';
import type { Station, Timetable } from '../format/timetable';
import { seasonalOffsets } from '../time/zone';

interface SuspectZone {
  readonly station: Station;
  /** The zone of the stations around it. */
  readonly neighbourTz: string;
}

/** Stations that hops join and whose clocks agree. */
interface Area {
  /** Equal for zones that differ in name only. */
  readonly clock: string;
  readonly stations: Station[];
  readonly borders: Set<Area>;
}

/** The station indexes of each pattern. */
function linesOf({ columns }: Timetable): Uint32Array[] {
  const { patternCalls, callStation } = columns;
  return Array.from(patternCalls.subarray(1), (end, pattern) =>
    callStation.subarray(patternCalls[pattern], end)
  );
}

/** The area of each station. */
function areasOf(timetable: Timetable, lines: readonly Uint32Array[]): Area[] {
  const areas = Array.from(
    { length: timetable.stationCount },
    (_, index): Area => {
      const station = timetable.station(index);
      return {
        clock: seasonalOffsets(station, timetable.startsAt).join(),
        stations: [station],
        borders: new Set(),
      };
    }
  );
  const eachHop = (visit: (a: Area, b: Area) => void): void => {
    for (const line of lines) {
      for (let call = 1; call < line.length; call++) {
        const [a, b] = [areas[line[call - 1]!]!, areas[line[call]!]!];
        if (a !== b) visit(a, b);
      }
    }
  };
  eachHop((a, b) => {
    if (a.clock !== b.clock) return;
    const [small, large] =
      a.stations.length < b.stations.length ? [a, b] : [b, a];
    for (const station of small.stations) {
      large.stations.push(station);
      areas[station.index] = large;
    }
  });
  eachHop((a, b) => {
    a.borders.add(b);
    b.borders.add(a);
  });
  return areas;
}

/** The areas that a train enters from one clock and leaves to the same. */
function enclosedAreas(
  lines: readonly Uint32Array[],
  areas: readonly Area[]
): Area[] {
  return lines.flatMap((line) =>
    Array.from(line, (station) => areas[station]!)
      .filter((area, i, all) => area !== all[i - 1])
      .filter((_, i, all) => i > 0 && all[i - 1]!.clock === all[i + 1]?.clock)
  );
}

/** Whether the nearest station outside the area, on any line, ever has its clock. */
function adjoinsItsZone(
  area: Area,
  areas: readonly Area[],
  timetable: Timetable
): boolean {
  return area.stations.some((station) => {
    let [nearest, least] = [area, Infinity];
    areas.forEach((other, index) => {
      if (other === area) return;
      const metres = metresBetween(station, timetable.station(index));
      if (metres < least) [nearest, least] = [other, metres];
    });
    return nearest.clock === area.clock;
  });
}

/**
 * Stations amid one other zone: enclosed by it, alone at the end of a line, or
 * cut off from the rest of their own. A line that crosses a border is in order.
 */
export function suspectZones(timetable: Timetable): SuspectZone[] {
  const lines = linesOf(timetable);
  const areas = areasOf(timetable, lines);
  // An entry for each station.
  const byClock = new Map<string, Area[]>();
  for (const area of areas) addTo(byClock, area.clock, area);
  const neighbourOf = ({ borders }: Area): Area => [...borders][0]!;
  const isAmidOneZone = ({ borders }: Area): boolean =>
    new Set([...borders].map(({ clock }) => clock)).size === 1;
  const isRarer = (area: Area): boolean =>
    byClock.get(area.clock)!.length <
    byClock.get(neighbourOf(area).clock)!.length;
  const isCutOff = ({ clock, stations }: Area): boolean =>
    byClock
      .get(clock)!
      .some((other) => other.stations.length > stations.length);

  const enclosed = new Set(
    [...new Set(enclosedAreas(lines, areas))].filter(
      (area) => isAmidOneZone(area) && isRarer(area)
    )
  );
  const isOutlying = (area: Area): boolean =>
    isAmidOneZone(area) &&
    [...area.borders].some((other) => !enclosed.has(other)) &&
    (isCutOff(area) || (area.stations.length === 1 && isRarer(area)));
  return [...new Set(areas)]
    .filter((area) => enclosed.has(area) || isOutlying(area))
    .filter((area) => !adjoinsItsZone(area, areas, timetable))
    .flatMap((area) => {
      const neighbourTz = neighbourOf(area).stations[0]!.tz;
      return area.stations.map((station) => ({ station, neighbourTz }));
    })
    .sort((a, b) => a.station.index - b.station.index);
}
