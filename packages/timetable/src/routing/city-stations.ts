import {
  METRES_PER_DEGREE,
  metresBetween,
  RADIANS_PER_DEGREE,
} from '../common/geo';
import { memoize } from '../common/memoize';
import type { Station, Timetable } from '../format/timetable';

/** Feeds name no cities: stations share one if this close, or if named alike. */
const WALKING_METRES = 3000;
const SAME_NAME_METRES = 8000;

/** More than a real city has. It bounds the work where all stops share a spot. */
const MOST_NEIGHBOURS = 30;

/** A name's first word, or two where the first is as common as "Bad" or "Saint". */
const TOWN = /^(?:(?:\S{1,3}|saint|sainte|sankt|santa|sint)[\s-]+)?[^\s,/-]+/i;

const townOf = ({ name }: Station): string =>
  (TOWN.exec(name)?.[0] ?? name).toLowerCase();

export function shareCity(a: Station, b: Station): boolean {
  const metres = metresBetween(a, b);
  return (
    metres <= WALKING_METRES ||
    (metres <= SAME_NAME_METRES && townOf(a) === townOf(b))
  );
}

/** By station, the other stations of its city. */
export const cityStations = memoize((timetable: Timetable) => {
  const stations = timetable.servedStations().sort((a, b) => a.lat - b.lat);
  const neighbours = new Array<number[] | undefined>(
    timetable.stationCount
  ).fill(undefined);
  const north = SAME_NAME_METRES / METRES_PER_DEGREE;
  stations.forEach((station, index) => {
    const east = north / Math.cos(station.lat * RADIANS_PER_DEGREE);
    let found = 0;
    for (let i = index + 1; i < stations.length; i++) {
      const other = stations[i]!;
      if (other.lat - station.lat > north || found === MOST_NEIGHBOURS) break;
      if (Math.abs(other.lon - station.lon) > east) continue;
      if (!shareCity(station, other)) continue;
      (neighbours[station.index] ??= []).push(other.index);
      (neighbours[other.index] ??= []).push(station.index);
      found++;
    }
  });
  return neighbours;
});
