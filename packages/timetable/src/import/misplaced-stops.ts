/** Finds stations that no train could reach where the feed puts them. */
import moment from 'moment-timezone';

import { remember } from '../common/collections';
import { type LatLon, metresBetween } from '../common/geo';
import { compareText, eachPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import { correctCalls, withCorrection } from '../schedule/correct-calls';
import type { DraftStation, DraftTrip, TripCalls } from '../schedule/draft';
import type { MisplacedStop } from '../schedule/schedule';
import { isPossibleHop } from '../schedule/speed-limit';

/** Nearer than this, the time is more likely to be wrong than the place. */
const NEAR_METRES = 20_000;

/** Farther than this, no wrong time explains the hop. */
const FAR_METRES = 1_000_000;

/** More stations than this that agree with each other are believed. */
const LARGEST_MISPLACED_GROUP = 3;

const MINUTES_PER_DEGREE = 4;

/** Stations that trains can travel between in the times given. */
type Groups = ReadonlyMap<DraftStation, readonly DraftStation[]>;

/** Feeds write 0, 0 for an unknown place. */
const isUnknown = ({ lat, lon }: LatLon): boolean => lat === 0 && lon === 0;

/** The most time that there can be between two calls, whose own may be blank. */
function secondsBetween({ times }: TripCalls, a: number, b: number): number {
  let departure = Math.min(a, b) * 2 + 1;
  let arrival = Math.max(a, b) * 2;
  while (times[departure]! < 0) departure -= 2;
  while (times[arrival]! < 0) arrival += 2;
  return times[arrival]! - times[departure]!;
}

/** Whether the train can make `call` at `place`, and also the `other` call. */
function fits(
  calls: TripCalls,
  call: number,
  place: LatLon,
  other: number
): boolean {
  const there = calls.stations[other]!;
  const metres = metresBetween(place, there);
  if (metres > FAR_METRES && (isUnknown(place) || isUnknown(there)))
    return false;
  return isPossibleHop(metres, secondsBetween(calls, call, other));
}

const hasImpossibleHop = (calls: TripCalls): boolean =>
  calls.stations.some(
    (station, call) =>
      call > 0 &&
      !fits(calls, call, station, call - 1) &&
      metresBetween(station, calls.stations[call - 1]!) > NEAR_METRES
  );

async function groupStations(
  callLists: Iterable<TripCalls>,
  pacer: Pacer
): Promise<Groups> {
  const groups = new Map<DraftStation, DraftStation[]>();
  const groupOf = (station: DraftStation): DraftStation[] =>
    remember(groups, station, () => [station]);
  await eachPaced(callLists, pacer, (calls) =>
    calls.stations.forEach((station, call) => {
      const earliest = Math.max(0, call - 1 - LARGEST_MISPLACED_GROUP);
      for (let other = call - 1; other >= earliest; other--) {
        const [a, b] = [groupOf(station), groupOf(calls.stations[other]!)];
        if (a === b) return;
        if (!fits(calls, call, station, other)) continue;
        const [small, large] = a.length < b.length ? [a, b] : [b, a];
        for (const member of small) {
          large.push(member);
          groups.set(member, large);
        }
        return;
      }
    })
  );
  return groups;
}

/** What a place was before its coordinates were swapped or lost a sign. */
const intendedPlaces = ({ lat, lon }: LatLon): LatLon[] =>
  [
    { lat, lon: -lon },
    { lat: -lat, lon },
    { lat: -lat, lon: -lon },
    { lat: lon, lon: lat },
  ].filter((place) => Math.abs(place.lat) <= 90);

/** Where a call belongs, given the sound calls beside it; undefined if in doubt. */
function betterPlace(
  calls: TripCalls,
  call: number,
  beside: readonly number[]
): LatLon | undefined {
  const station = calls.stations[call]!;
  const [first, last] = [beside[0]!, beside[beside.length - 1]!];
  const [from, to] = [calls.stations[first]!, calls.stations[last]!];
  const off = Math.min(
    metresBetween(station, from),
    metresBetween(station, to)
  );
  if (off < NEAR_METRES) return undefined;
  const intended = intendedPlaces(station).find((place) =>
    beside.every((other) => fits(calls, call, place, other))
  );
  if (intended) return intended;
  const isDetour = from !== to && off > 2 * metresBetween(from, to);
  if (!isDetour && off < FAR_METRES) return undefined;
  const before = secondsBetween(calls, first, call);
  const share = before / (before + secondsBetween(calls, call, last) || 1);
  return {
    lat: from.lat + share * (to.lat - from.lat),
    lon: from.lon + share * (to.lon - from.lon),
  };
}

/** Whether the sun there is within about three hours of the station's clock. */
function suitsItsZone({ lon, tz }: DraftStation): boolean {
  const { offsets } = moment.tz.zone(tz)!;
  const meridian = -offsets[offsets.length - 1]! / MINUTES_PER_DEGREE;
  return Math.abs(lon - meridian) < 45;
}

/** For each call, the size of its group; fractions decide between equal groups. */
function supportOf({ stations }: TripCalls, groups: Groups): number[] {
  const ends = [stations[0]!, stations[stations.length - 1]!];
  return stations.map((station) => {
    if (isUnknown(station)) return 0;
    const group = groups.get(station)!;
    const hasBothEnds = ends.every((end) => groups.get(end) === group);
    return (
      group.length +
      (suitsItsZone(group[0]!) ? 0.5 : 0) +
      (hasBothEnds ? 0.25 : 0)
    );
  });
}

/** A trip's stations outside its largest group, each with a better place. */
function movesIn(calls: TripCalls, groups: Groups): [DraftStation, LatLon][] {
  const support = supportOf(calls, groups);
  const most = Math.max(...support);
  const sound = groups.get(calls.stations[support.indexOf(most)]!);
  return calls.stations.flatMap((station, call) => {
    const own = support[call]!;
    if (own === most || Math.floor(own) > LARGEST_MISPLACED_GROUP) return [];
    if (groups.get(station) === sound) return [];
    const beside = [
      support.lastIndexOf(most, call),
      support.indexOf(most, call),
    ];
    const place = betterPlace(
      calls,
      call,
      beside.filter((other) => other >= 0)
    );
    return place ? [[station, place]] : [];
  });
}

/** Moves them to their lines, and gives them as they were published. */
export async function moveMisplacedStops(
  trips: readonly DraftTrip[],
  pacer: Pacer
): Promise<MisplacedStop[]> {
  // A wrong place shows at any time of day: one trip for each list of stops.
  const callLists = new Map<readonly DraftStation[], TripCalls>();
  const suspects: TripCalls[] = [];
  await eachPaced(trips, pacer, ({ calls }) => {
    if (callLists.has(calls.stations)) return;
    callLists.set(calls.stations, calls);
    if (hasImpossibleHop(calls)) suspects.push(calls);
  });
  if (suspects.length === 0) return [];

  const groups = await groupStations(callLists.values(), pacer);
  const moves = new Map<DraftStation, LatLon>();
  await eachPaced(suspects, pacer, (calls) => {
    for (const [station, place] of movesIn(calls, groups)) {
      // A trip that passes through tells more than one that ends there.
      const isOnTheWay = calls.stations.slice(1, -1).includes(station);
      if (isOnTheWay || !moves.has(station)) moves.set(station, place);
    }
  });
  if (moves.size === 0) return [];

  await correctCalls(trips, pacer, (calls) =>
    calls.stations.some((station) => moves.has(station))
      ? withCorrection(calls, 'stopPosition')
      : calls
  );
  const misplaced = [...moves.keys()].map(({ id, name, lat, lon }) => ({
    id,
    name,
    lat,
    lon,
  }));
  for (const [station, place] of moves) Object.assign(station, place);
  return misplaced.sort((a, b) => compareText(a.id, b.id));
}
