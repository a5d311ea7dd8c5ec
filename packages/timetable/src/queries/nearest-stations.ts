import { type LatLon, METRES_PER_DEGREE, metresBetween } from '../common/geo';
import type { Station, Timetable } from '../format/timetable';

export interface NearStation {
  readonly station: Station;
  /** As the crow flies. */
  readonly metres: number;
}

/** The served stations nearest to a place, the nearest first. */
export function nearestStations(
  timetable: Timetable,
  place: LatLon,
  count = 6,
  radius = Infinity
): NearStation[] {
  const { stationCoords, stationTraffic } = timetable.columns;
  const nearest: NearStation[] = [];
  let reach = radius;
  for (let i = 0; i < stationTraffic.length; i++) {
    const north = (stationCoords[2 * i]! - place.lat) * METRES_PER_DEGREE;
    if (north > reach || north < -reach || stationTraffic[i] === 0) continue;
    const station = timetable.station(i);
    const metres = metresBetween(place, station);
    if (metres >= reach) continue;
    nearest.push({ station, metres });
    nearest.sort((a, b) => a.metres - b.metres).splice(count);
    reach = nearest[count - 1]?.metres ?? radius;
  }
  return nearest;
}
