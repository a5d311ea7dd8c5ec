import { eachPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import { TextPool } from '../common/pools';
import { writeSections } from '../common/sections';
import type { Schedule, ScheduleStation } from '../schedule/schedule';
import { HEADER, type Part, TIMETABLE_FORMAT } from './format';
import { nameTrains } from './name-trains';
import { packLabels } from './pack-labels';
import { packLinks } from './pack-links';
import { packPatterns } from './pack-patterns';
import { packTexts } from './pack-texts';
import { inStoredOrder, packTrips } from './pack-trips';
import { packZones } from './pack-zones';
import { packTransferRules } from './transfer-rules';

type StationColumns =
  Part<`station${'Id' | 'Name' | 'Code' | 'Url' | 'Aliases' | 'Coords' | 'Zone'}`>;

async function packStations(
  stations: readonly ScheduleStation[],
  zones: TextPool,
  texts: TextPool,
  pacer: Pacer
): Promise<StationColumns> {
  const count = stations.length;
  const columns = {
    stationId: new Uint32Array(count),
    stationName: new Uint32Array(count),
    stationCode: new Uint32Array(count),
    stationUrl: new Uint32Array(count),
    stationAliases: new Uint32Array(count),
    stationCoords: new Float64Array(count * 2),
    stationZone: new Uint16Array(count),
  };
  await eachPaced(stations, pacer, (station, i) => {
    columns.stationId[i] = texts.add(station.id);
    columns.stationName[i] = texts.add(station.name);
    columns.stationCode[i] = texts.add(station.code);
    columns.stationUrl[i] = texts.add(station.url ?? '');
    columns.stationAliases[i] = texts.add(station.aliases.join('\n'));
    columns.stationCoords.set([station.lat, station.lon], i * 2);
    columns.stationZone[i] = zones.add(station.tz);
  });
  return columns;
}

/** Writes a schedule as the one buffer that `openTimetable` reads. */
export async function packSchedule(
  unsorted: Schedule,
  pacer: Pacer
): Promise<Uint8Array<ArrayBuffer>> {
  const schedule = { ...unsorted, trips: await inStoredOrder(unsorted, pacer) };
  const zones = new TextPool();
  const texts = new TextPool();
  texts.add('');
  const trips = await packTrips(schedule, zones, texts, pacer);

  const header: number[] = [];
  header[HEADER.firstDay] = schedule.firstDay;
  header[HEADER.dayCount] = schedule.dayCount;
  header[HEADER.earliest] = trips.earliest;
  header[HEADER.latest] = trips.latest;
  header[HEADER.report] = texts.add(JSON.stringify(schedule.report));

  // Each part may add texts and zones, so those two come last.
  const columns = {
    header,
    ...trips.columns,
    ...schedule.track,
    ...(await packStations(schedule.stations, zones, texts, pacer)),
    ...(await packPatterns(schedule, trips.runsOfPattern, pacer)),
    ...(await packTransferRules(schedule.stations, texts, pacer)),
    ...(await packLinks(schedule.trips, pacer)),
    ...(await nameTrains(schedule, texts, pacer)),
    ...(await packLabels(schedule, texts, pacer)),
    ...packZones(zones.texts, schedule, texts),
    ...(await packTexts(texts, pacer)),
  };
  if (pacer.isDue()) await pacer.rest();
  return writeSections(TIMETABLE_FORMAT, columns);
}
