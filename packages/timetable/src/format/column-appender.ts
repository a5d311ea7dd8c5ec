import { remember } from '../common/collections';
import { extendTrainId } from '../schedule/train-id';
import { type Columns, TIMETABLE_FORMAT } from './format';
import type { Timetable } from './timetable';

type Name = keyof Columns;
type Pairs<Key> = (readonly [Key, number])[];
type Link = readonly [owner: number, trip: number, dayShift: number];
type Writable<T> = { -readonly [Key in keyof T]: T[Key] };

/** A copy with each value put before its place. The places must not decrease. */
function insert(column: Uint32Array, values: Pairs<number>): Uint32Array {
  const result = new Uint32Array(column.length + values.length);
  result.set(column.subarray(0, values[0]?.[0]));
  values.forEach(([at, value], i) => {
    result[at + i] = value;
    result.set(column.subarray(at, values[i + 1]?.[0]), at + i + 1);
  });
  return result;
}

/** A range and its items, with each added item after those of its owner. */
function addToRange(
  range: Uint32Array,
  items: Uint32Array,
  added: Pairs<number>
): [Uint32Array, Uint32Array] {
  added.sort((a, b) => a[0] - b[0]);
  const shifted = range.slice();
  added.forEach(([owner], i) => {
    const last = added[i + 1]?.[0] ?? range.length - 1;
    for (let next = owner + 1; next <= last; next++) shifted[next]! += i + 1;
  });
  const placed: Pairs<number> = added.map(([at, item]) => [
    range[at + 1]!,
    item,
  ]);
  return [shifted, insert(items, placed)];
}

function addToLinks(
  range: Uint32Array,
  trips: Uint32Array,
  shifts: Int32Array,
  links: readonly Link[]
): [Uint32Array, Uint32Array, Int32Array] {
  const [, grown] = addToRange(
    range,
    new Uint32Array(shifts),
    links.map(([owner, , shift]) => [owner, shift])
  );
  return [
    ...addToRange(
      range,
      trips,
      links.map(([owner, trip]) => [owner, trip])
    ),
    new Int32Array(grown),
  ];
}

/** Collects rows to add to a timetable, and copies only the columns that grow. */
export class ColumnAppender {
  readonly header: Int32Array;
  readonly callsByStation: Pairs<number> = [];
  readonly tripsByTrainId: Pairs<string> = [];
  readonly tripsByTripId: Pairs<string> = [];
  /** By replaced trip, the added ones that take over its links at that end. */
  readonly sameStart = new Map<number, number[]>();
  readonly sameEnd = new Map<number, number[]>();

  private readonly added = new Map<Name, number[]>();
  private readonly texts = new Map([['', 0]]);
  private readonly calendars = new Map<number, number[]>();

  constructor(readonly base: Timetable) {
    this.header = base.columns.header.slice();
  }

  lengthOf(name: Name): number {
    return this.base.columns[name].length + (this.added.get(name)?.length ?? 0);
  }

  append(values: Partial<Record<Name, number | number[]>>): void {
    for (const [name, value] of Object.entries(values)) {
      remember(this.added, name as Name, (): number[] => []).push(
        ...[value].flat()
      );
    }
  }

  text(text: string): number {
    return remember(this.texts, text, () => {
      this.append({ textBytes: [...new TextEncoder().encode(text), 0] });
      this.append({ textRange: this.lengthOf('textBytes') });
      return this.lengthOf('textRange') - 2;
    });
  }

  /** Queries compare train numbers by index, so a known one keeps its text. */
  number(number: string): number {
    const { base } = this;
    const { trainId, trainTrip, trainTrips, tripNumber } = base.columns;
    for (const id of [extendTrainId(null, number), extendTrainId(number, '')]) {
      const text = tripNumber[trainTrip[trainTrips[base.seek(trainId, id)]!]!];
      if (text && base.text(text) === number) return text;
    }
    return this.text(number);
  }

  /** `days` is a bitset as in `dayBits`. */
  removeDays(trip: number, days: readonly number[]): void {
    const { dayBits, tripDays } = this.base.columns;
    const old = this.calendars.get(trip) ?? dayBits.subarray(tripDays[trip]);
    const rest = days.map((bits, i) => old[i]! & ~bits);
    this.calendars.set(trip, rest);
  }

  /** As `addToRange`, where the owners are a sorted column of ids. */
  private addToIds(
    ids: Uint32Array,
    range: Uint32Array,
    items: Uint32Array,
    added: Pairs<string>
  ): [Uint32Array, Uint32Array, Uint32Array] {
    const { base } = this;
    const newIds: Pairs<number> = [];
    const owners = new Map<string, number>();
    for (const id of Array.from(new Map(added).keys()).sort()) {
      const at = base.seek(ids, id);
      owners.set(id, at + newIds.length);
      if (base.lookUp(ids, id) < 0) newIds.push([at, this.text(id)]);
    }
    const empty: Pairs<number> = newIds.map(([at]) => [at, range[at]!]);
    const owned: Pairs<number> = added.map(([id, at]) => [owners.get(id)!, at]);
    return [
      insert(ids, newIds),
      ...addToRange(insert(range, empty), items, owned),
    ];
  }

  private addLinks(all: Writable<Columns>): void {
    const { tripOnward, onwardTrip, onwardShift, tripInward, inwardTrip } =
      this.base.columns;
    const sources = new Set(this.sameEnd.keys());
    for (const trip of this.sameStart.keys()) {
      inwardTrip
        .subarray(tripInward[trip], tripInward[trip + 1])
        .forEach((from) => sources.add(from));
    }
    const links: Link[] = [];
    for (const source of sources) {
      for (let at = tripOnward[source]!; at < tripOnward[source + 1]!; at++) {
        const target = onwardTrip[at]!;
        for (const from of [source, ...(this.sameEnd.get(source) ?? [])]) {
          for (const to of [target, ...(this.sameStart.get(target) ?? [])]) {
            if (from !== source || to !== target)
              links.push([from, to, onwardShift[at]!]);
          }
        }
      }
    }
    if (links.length === 0) return;
    [all.tripOnward, all.onwardTrip, all.onwardShift] = addToLinks(
      all.tripOnward,
      all.onwardTrip,
      all.onwardShift,
      links
    );
    [all.tripInward, all.inwardTrip, all.inwardShift] = addToLinks(
      all.tripInward,
      all.inwardTrip,
      all.inwardShift,
      links.map(([from, to, shift]) => [to, from, -shift])
    );
  }

  finish(): Columns {
    const all = { ...this.base.columns, header: this.header };
    [all.stationCalls, all.stationCall] = addToRange(
      all.stationCalls,
      all.stationCall,
      this.callsByStation
    );
    [all.trainId, all.trainTrips, all.trainTrip] = this.addToIds(
      all.trainId,
      all.trainTrips,
      all.trainTrip,
      this.tripsByTrainId
    );
    [all.sourceId, all.sourceTrips, all.sourceTrip] = this.addToIds(
      all.sourceId,
      all.sourceTrips,
      all.sourceTrip,
      this.tripsByTripId
    );
    const moved = Array.from(this.calendars, ([trip, dayBits]) => {
      this.append({ dayBits });
      return [trip, this.lengthOf('dayBits') - dayBits.length] as const;
    });
    this.added.forEach((values, name) => {
      const column = new TIMETABLE_FORMAT.layout[name](this.lengthOf(name));
      column.set(all[name]);
      column.set(values, all[name].length);
      Object.assign(all, { [name]: column });
    });
    for (const [trip, start] of moved) all.tripDays[trip] = start;
    this.addLinks(all);
    all.tripTrain = new Uint32Array(all.trainTrip.length);
    for (let at = 0, train = 0; at < all.trainTrip.length; at++) {
      if (at === all.trainTrips[train + 1]) train++;
      all.tripTrain[all.trainTrip[at]!] = train;
    }
    return all;
  }
}
