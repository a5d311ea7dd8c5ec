import {
  identifyStation,
  searchStations,
  type Station,
  type Timetable,
} from '@train-timetable-map/timetable';

import { nameAndId } from '../formats';

const STATIONS_NAMED = 8;

/** By its id, its code in any case, or a name that only it has. */
export function requireStation(timetable: Timetable, text: string): Station {
  const meant = identifyStation(timetable, text);
  if (meant.length === 1) return meant[0]!;
  const likely = (meant.length > 0 ? meant : searchStations(timetable, text))
    .slice(0, STATIONS_NAMED)
    .map(nameAndId);
  const fault =
    meant.length > 0
      ? `"${text}" fits ${meant.length} stations.`
      : `No train calls at a station with the id, code or name "${text}".`;
  const hint =
    likely.length > 0
      ? `Did you mean ${likely.join('; ')}?`
      : 'Find ids with "search --by station".';
  throw new Error(`${fault} ${hint}`);
}
