import { DAY } from '../common/clock';
import type { LatLon } from '../common/geo';
import { readSections } from '../common/sections';
import type { FeedReport } from '../schedule/schedule';
import { extendTrainId } from '../schedule/train-id';
import type { Day } from '../time/days';
import { serviceDayStart, type Zone } from '../time/zone';
import { type Columns, HEADER, TIMETABLE_FORMAT } from './format';

export interface Station extends LatLon {
  /** Its place in this timetable's columns; `id` is what outlives an update. */
  readonly index: number;
  readonly id: string;
  readonly name: string;
  /** The code that travellers know ("NYP"), or empty. */
  readonly code: string;
  readonly tz: string;
  readonly zone: Zone;
  /** Calls a day on average; zero where trains only pass. */
  readonly traffic: number;
}

/** Covers any zone's offset, and the hour that a clock change moves a day by. */
const ZONE_SLACK = 15 * 3600;

/** A packed timetable, whose texts and objects are made when first asked for. */
export class Timetable {
  /** Laid out in `format.ts`. Also the `Track`. For the engine alone. */
  readonly columns: Columns;
  /** Without the runs that live data adds: the same object from poll to poll. */
  readonly planned: Timetable;
  readonly firstDay: Day;
  readonly lastDay: Day;
  readonly stationCount: number;
  readonly tripCount: number;
  readonly trainCount: number;

  private readonly decoder = new TextDecoder();
  private readonly texts: Map<number, string>;
  private readonly stations: (Station | undefined)[];
  private readonly zones: readonly Zone[];
  private readonly dayStarts: Float64Array;
  private parsedReport: FeedReport | undefined;

  /** Columns that extend those of `base` share its `Station` objects. */
  constructor(columns: Columns, base?: Timetable) {
    const { header, zonePeriods: range } = columns;
    this.columns = columns;
    this.planned = base?.planned ?? this;
    this.firstDay = header[HEADER.firstDay]!;
    this.lastDay = this.firstDay + header[HEADER.dayCount]! - 1;
    this.stationCount = columns.stationId.length;
    this.tripCount = columns.tripPattern.length;
    this.trainCount = columns.trainId.length;
    this.texts = new Map(base?.texts);
    this.stations = base?.stations ?? new Array(this.stationCount);
    this.zones = Array.from(columns.zoneName, (name, i) => ({
      name: this.text(name),
      untils: columns.periodUntil.subarray(range[i], range[i + 1]),
      offsets: columns.periodOffset.subarray(range[i], range[i + 1]),
    }));
    this.dayStarts = new Float64Array(
      this.zones.length * header[HEADER.dayCount]!
    );
  }

  get report(): FeedReport {
    return (this.parsedReport ??= JSON.parse(
      this.text(this.columns.header[HEADER.report]!)
    ) as FeedReport);
  }

  text(index: number): string {
    let text = this.texts.get(index);
    if (text === undefined) {
      const { textBytes, textRange } = this.columns;
      text = this.decoder.decode(
        textBytes.subarray(textRange[index], textRange[index + 1]! - 1)
      );
      this.texts.set(index, text);
    }
    return text;
  }

  /** The first place in a sorted column of texts that is not before `key`. */
  seek(column: Uint32Array, key: string): number {
    let low = 0;
    let high = column.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.text(column[middle]!) < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** Where `key` stands in a sorted column of texts, or -1. */
  lookUp(column: Uint32Array, key: string): number {
    const at = this.seek(column, key);
    return at < column.length && this.text(column[at]!) === key ? at : -1;
  }

  station(index: number): Station {
    const known = this.stations[index];
    if (known) return known;
    const { columns } = this;
    const zone = this.zones[columns.stationZone[index]!]!;
    return (this.stations[index] = {
      index,
      id: this.text(columns.stationId[index]!),
      name: this.text(columns.stationName[index]!),
      code: this.text(columns.stationCode[index]!),
      lat: columns.stationCoords[index * 2]!,
      lon: columns.stationCoords[index * 2 + 1]!,
      tz: zone.name,
      zone,
      traffic:
        columns.stationTraffic[index]! / columns.header[HEADER.dayCount]!,
    });
  }

  /** By its own id or that of one of its platforms. */
  findStation(id: string): Station | undefined {
    const stop = this.lookUp(this.columns.stopId, id);
    return stop < 0 ? undefined : this.station(this.columns.stopStation[stop]!);
  }

  /** The stations at which passengers get on or off. */
  servedStations(): Station[] {
    const served: Station[] = [];
    this.columns.stationTraffic.forEach((traffic, index) => {
      if (traffic > 0) served.push(this.station(index));
    });
    return served;
  }

  /** The station's own web page, or empty. */
  urlOf(station: Station): string {
    return this.text(this.columns.stationUrl[station.index] ?? 0);
  }

  aliasesOf(station: Station): string[] {
    const lines = this.text(this.columns.stationAliases[station.index]!);
    return lines ? lines.split('\n') : [];
  }

  /** Empty if no train has that `Train.id`. */
  tripsOfTrain(id: string): Uint32Array {
    const { trainId, trainTrip, trainTrips } = this.columns;
    const train = this.lookUp(trainId, id);
    return train < 0
      ? new Uint32Array()
      : trainTrip.subarray(trainTrips[train], trainTrips[train + 1]);
  }

  /** Of the trains whose ids add parts to this one. */
  tripsOfLongerIds(id: string): Uint32Array {
    const { trainId, trainTrip, trainTrips } = this.columns;
    const prefix = extendTrainId(id, '');
    return trainTrip.subarray(
      trainTrips[this.seek(trainId, prefix)],
      trainTrips[this.seek(trainId, `${prefix}\uffff`)]
    );
  }

  runsOn(trip: number, day: Day): boolean {
    if (day < this.firstDay || day > this.lastDay) return false;
    const { dayBits, tripDays } = this.columns;
    const n = day - this.firstDay;
    return (dayBits[tripDays[trip]! + (n >> 3)]! & (1 << (n & 7))) !== 0;
  }

  /** The instant that times count from, on a day within the calendar. */
  dayStart(zone: number, day: Day): number {
    const slot = (day - this.firstDay) * this.zones.length + zone;
    return (this.dayStarts[slot] ||= serviceDayStart(
      { zone: this.zones[zone]! },
      day
    ));
  }

  /** The planned first departure of a trip on a day on which it runs. */
  startOf(trip: number, day: Day): number {
    const { tripZone, tripStart } = this.columns;
    return this.dayStart(tripZone[trip]!, day) + tripStart[trip]!;
  }

  /** The first and last service dates that can have a time in the span. */
  serviceDays(from: number, until: number): readonly [Day, Day] {
    const { header } = this.columns;
    const first = (from - header[HEADER.latest]! - ZONE_SLACK) / DAY;
    const last = (until - header[HEADER.earliest]! + ZONE_SLACK) / DAY;
    return [
      Math.max(this.firstDay, Math.ceil(first)),
      Math.min(this.lastDay, Math.floor(last)),
    ];
  }

  /** Days before this have only the runs kept from an older timetable. */
  get firstFullDay(): Day {
    return this.firstDay + (this.report.earlierDays ?? 0);
  }

  /** When the first full day begins. */
  get startsAt(): number {
    return this.dayStart(0, this.firstFullDay);
  }

  /** When the last service date ends; night trains may still be under way. */
  get endsAt(): number {
    return serviceDayStart({ zone: this.zones[0]! }, this.lastDay + 1);
  }
}

/** Null if the bytes are of another format version, or cut off. */
export function openTimetable(bytes: Uint8Array): Timetable | null {
  const columns = readSections(TIMETABLE_FORMAT, bytes);
  return columns && new Timetable(columns);
}
