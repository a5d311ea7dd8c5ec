import { metresBetween } from '../common/geo';
import { callCountOf, stationAt } from '../format/run';
import type { Station, Timetable } from '../format/timetable';
import { isPossibleHop } from '../schedule/speed-limit';

interface ImpossibleHop {
  readonly from: Station;
  readonly to: Station;
  /** As the crow flies. */
  readonly metres: number;
  /** The shortest time that any trip takes, and that trip. */
  readonly seconds: number;
  readonly trip: number;
}

/** Each pair of stations that some trip covers too fast, the longest first. */
export function impossibleHops(
  timetable: Timetable,
  topKmh?: number
): ImpossibleHop[] {
  const { times, tripTimes } = timetable.columns;
  const found = new Map<string, ImpossibleHop>();
  for (let trip = 0; trip < timetable.tripCount; trip++) {
    for (let call = 1; call < callCountOf(timetable, trip); call++) {
      const from = stationAt(timetable, trip, call - 1);
      const to = stationAt(timetable, trip, call);
      const arrival = tripTimes[trip]! + call * 2;
      const seconds = times[arrival]! - times[arrival - 1]!;
      const metres = metresBetween(from, to);
      if (isPossibleHop(metres, seconds, topKmh)) continue;
      const key = `${from.index} ${to.index}`;
      if (seconds < (found.get(key)?.seconds ?? Infinity)) {
        found.set(key, { from, to, metres, seconds, trip });
      }
    }
  }
  return [...found.values()].sort((a, b) => b.metres - a.metres);
}
