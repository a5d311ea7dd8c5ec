/** Connections by trying everything, to compare the real search with. */
import {
  type Connection,
  DAY,
  linkedRuns,
  MINUTE,
  type Run,
  type Snapshot,
  type Station,
  stopsOf,
  type StopTime,
} from '@train-timetable-map/timetable';

import { callCountOf } from '../packages/timetable/src/format/run';
import { updateOf } from '../packages/timetable/src/realtime/live-data';

interface Ride {
  on: StopTime;
  off: StopTime;
  from: Station;
  to: Station;
  dep: number;
  arr: number;
}

export const outline = ({ dep, arr, changes }: Connection) => ({
  dep,
  arr,
  changes,
});
type Option = ReturnType<typeof outline>;

const beats = (a: Option, b: Option) =>
  a.dep >= b.dep && a.arr <= b.arr && a.changes <= b.changes;
const byRank = (a: Option, b: Option) =>
  a.arr - b.arr || a.changes - b.changes || a.arr - a.dep - (b.arr - b.dep);

function groupBy<T>(items: T[], keyOf: (item: T) => Station) {
  const groups = new Map<Station, T[]>();
  for (const item of items) {
    if (!groups.has(keyOf(item))) groups.set(keyOf(item), []);
    groups.get(keyOf(item))!.push(item);
  }
  return groups;
}

/** Reads every run from `from` to `until`, which must hold any whole journey. */
export function bruteForce(
  snapshot: Snapshot,
  from: number,
  until: number,
  leastChange: (off: StopTime, on: StopTime) => number = () => 10 * MINUTE
) {
  const { timetable } = snapshot;
  const runs = new Map<string, StopTime[]>();
  const [firstDay, lastDay] = timetable.serviceDays(from, until);
  for (let day = firstDay; day <= lastDay; day++) {
    for (let trip = 0; trip < timetable.tripCount; trip++) {
      if (!timetable.runsOn(trip, day)) continue;
      runs.set(`${trip} ${day}`, stopsOf(snapshot, { trip, day }));
    }
  }
  const stopsOfRun = ({ trip, day }: Run) => runs.get(`${trip} ${day}`) ?? [];
  const stopsAt = groupBy([...runs.values()].flat(), (stop) => stop.station);

  function timeOf({ run, call, ...stop }: StopTime, side: 'arr' | 'dep') {
    const update = updateOf(snapshot, run.trip, run.day);
    const offset = update?.times[call * 2 + (side === 'dep' ? 1 : 0)];
    return offset === undefined
      ? stop[side]!
      : timetable.startOf(run.trip, run.day) + offset;
  }

  function misses({ trip, day }: Run, end: 'onward' | 'inward') {
    const update = updateOf(snapshot, trip, day);
    const call = end === 'onward' ? callCountOf(timetable, trip) - 1 : 0;
    return update?.cancelled || update?.skipped[call];
  }

  /** The stops of the runs that one stays aboard into, or came aboard in. */
  function linkedStops(run: Run, way: 'onward' | 'inward'): StopTime[] {
    if (misses(run, way)) return [];
    return linkedRuns(timetable, run, way)
      .filter((next) => !misses(next, way === 'onward' ? 'inward' : 'onward'))
      .flatMap((next) => [...stopsOfRun(next), ...linkedStops(next, way)]);
  }

  const rideOf = (on: StopTime, off: StopTime): Ride[] => {
    if (!on.canBoard || !off.canAlight || on.skipped || off.skipped) return [];
    const [dep, arr] = [timeOf(on, 'dep'), timeOf(off, 'arr')];
    return dep <= arr
      ? [{ on, off, from: on.station, to: off.station, dep, arr }]
      : [];
  };
  const ridesFrom = (station: Station) =>
    (stopsAt.get(station) ?? []).flatMap((on) =>
      [
        ...stopsOfRun(on.run).filter(({ call }) => call > on.call),
        ...linkedStops(on.run, 'onward'),
      ].flatMap((off) => rideOf(on, off))
    );
  const ridesTo = (station: Station) =>
    (stopsAt.get(station) ?? []).flatMap((off) =>
      [
        ...stopsOfRun(off.run).filter(({ call }) => call < off.call),
        ...linkedStops(off.run, 'inward'),
      ].flatMap((on) => rideOf(on, off))
    );

  const canChange = (first: Ride, second: Ride, longest = DAY) => {
    const wait = second.dep - first.arr;
    return (
      wait >= 10 * MINUTE &&
      wait <= longest &&
      wait >= leastChange(first.off, second.on)
    );
  };

  /** The earliest arrival in two parts, or with `arriveBy` the latest departure. */
  function bestInParts(
    { from, to, at, arriveBy }: Parameters<typeof search>[0],
    shareCity: (a: Station, b: Station) => boolean
  ) {
    const [near, far, sign] = arriveBy ? [to, from, -1] : [from, to, 1];
    const ridesAt = arriveBy ? ridesTo : ridesFrom;
    const exitOf = (ride: Ride) => (arriveBy ? ride.on : ride.off);
    const all = timetable
      .servedStations()
      .flatMap((station) =>
        station === near || station === far ? [] : ridesAt(station)
      );
    const next = (rides: Ride[], fits: (a: Ride, b: Ride) => boolean) => {
      const exits = [
        ...new Map(rides.map((ride) => [exitOf(ride), ride])).values(),
      ].filter((ride) => ![near, far].includes(exitOf(ride).station));
      return all.filter((b) =>
        exits.some((a) => (arriveBy ? fits(b, a) : fits(a, b)))
      );
    };
    const withChange = (rides: Ride[]) =>
      rides.concat(next(rides, (a, b) => a.to === b.from && canChange(a, b)));
    const starts = ridesAt(near).filter(({ dep, arr }) => {
      const lead = arriveBy ? at - arr : dep - at;
      return lead >= 0 && lead < 7 * DAY;
    });
    const seconds = next(withChange(starts), (a, b) =>
      a.to === b.from
        ? canChange(a, b, Infinity)
        : b.dep - a.arr >= 60 * MINUTE && shareCity(a.to, b.from)
    );
    const ends = withChange(seconds)
      .filter((ride) => exitOf(ride).station === far)
      .map(({ dep, arr }) => (arriveBy ? -dep : arr));
    return ends.length > 0 ? sign * Math.min(...ends) : undefined;
  }

  return Object.assign(search, { bestInParts });

  function search(query: {
    from: Station;
    to: Station;
    at: number;
    arriveBy: boolean;
  }): Option[] {
    const { at, arriveBy } = query;
    const fits = (dep: number, arr: number) =>
      arriveBy
        ? arr <= at && arr > at - 7 * DAY
        : dep >= at && dep < at + 7 * DAY;
    // Of the options that share a departure, only the first to arrive counts.
    const options = new Map<number, Option>();
    function offer(dep: number, arr: number) {
      const known = options.get(dep);
      if (fits(dep, arr) && !(known && known.arr <= arr)) {
        options.set(dep, { dep, arr, changes: 1 });
      }
    }
    const lastRides = groupBy(ridesTo(query.to), (ride) => ride.from);
    const firstRides = ridesFrom(query.from);
    const directRides = firstRides.filter(({ to }) => to === query.to);
    const direct = new Map<string, Option>();
    for (const { on, off, dep, arr } of directRides) {
      const goesRound = directRides.some(
        (x) => (x.on === on && x.arr < arr) || (x.off === off && x.dep > dep)
      );
      if (!goesRound && fits(dep, arr))
        direct.set(`${dep} ${arr}`, { dep, arr, changes: 0 });
    }
    for (const first of firstRides) {
      if (first.to === query.to || first.to === query.from) continue;
      for (const second of lastRides.get(first.to) ?? []) {
        if (canChange(first, second)) offer(first.dep, second.arr);
      }
    }
    const all = [...direct.values(), ...options.values()];
    const unbeaten = all
      .filter(
        (option) =>
          option.changes === 0 ||
          !all.some((x) => x !== option && beats(x, option))
      )
      .sort(byRank);
    if (arriveBy) unbeaten.sort((a, b) => b.dep - a.dep);
    return unbeaten.slice(0, 8).sort(byRank);
  }
}

/** Each leg is a ride that the timetable allows, and leads into the next. */
export function expectRideable(
  snapshot: Snapshot,
  { legs }: Connection,
  ends: { from: Station; to: Station }
) {
  expect([legs[0]!.from, legs.at(-1)!.to]).toEqual([ends.from, ends.to]);
  legs.forEach((leg, i) => {
    const stops = stopsOf(snapshot, leg.run);
    const at = (call: number) => stops.find((stop) => stop.call === call);
    expect(leg.fromCall).toBeLessThan(leg.toCall);
    if (!legs[i + 1]?.staysAboard) {
      expect(at(leg.toCall)).toMatchObject({ canAlight: true, skipped: false });
    }
    const before = legs[i - 1];
    if (leg.staysAboard) {
      const onward = linkedRuns(snapshot.timetable, before!.run, 'onward');
      expect(onward).toContainEqual(leg.run);
      return;
    }
    expect(at(leg.fromCall)).toMatchObject({ canBoard: true, skipped: false });
    if (!before) return;
    expect(leg.from).toBe(before.to);
    expect(leg.dep - before.arr).toBeGreaterThanOrEqual(10 * MINUTE);
    expect(leg.dep - before.arr).toBeLessThanOrEqual(DAY);
  });
}
