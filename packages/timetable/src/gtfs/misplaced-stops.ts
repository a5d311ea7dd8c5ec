/** Finds stations that no train could reach where the feed puts them. */
import moment from 'moment-timezone';

import { remember } from '../common/collections';
import { type LatLon, metresBetween } from '../common/geo';
import { compareText, eachPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import { correctCalls, noting } from '../profiles/amtrak/correct-calls';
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
  course: TripCalls,
  call: number,
  place: LatLon,
  other: number
): boolean {
  const there = course.stations[other]!;
  const metres = metresBetween(place, there);
  if (metres > FAR_METRES && (isUnknown(place) || isUnknown(there)))
    return false;
  return isPossibleHop(metres, secondsBetween(course, call, other));
}

const hasImpossibleHop = (course: TripCalls): boolean =>
  course.stations.some(
    (station, call) =>
      call > 0 &&
      !fits(course, call, station, call - 1) &&
      metresBetween(station, course.stations[call - 1]!) > NEAR_METRES
  );

async function groupStations(
  courses: Iterable<TripCalls>,
  pacer: Pacer
): Promise<Groups> {
  const groups = new Map<DraftStation, DraftStation[]>();
  const groupOf = (station: DraftStation): DraftStation[] =>
    remember(groups, station, () => [station]);
  await eachPaced(courses, pacer, (course) =>
    course.stations.forEach((station, call) => {
      const earliest = Math.max(0, call - 1 - LARGEST_MISPLACED_GROUP);
      for (let other = call - 1; other >= earliest; other--) {
        const [a, b] = [groupOf(station), groupOf(course.stations[other]!)];
        if (a === b) return;
        if (!fits(course, call, station, other)) continue;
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
  course: TripCalls,
  call: number,
  beside: readonly number[]
): LatLon | undefined {
  const station = course.stations[call]!;
  const [first, last] = [beside[0]!, beside[beside.length - 1]!];
  const [from, to] = [course.stations[first]!, course.stations[last]!];
  const off = Math.min(
    metresBetween(station, from),
    metresBetween(station, to)
  );
  if (off < NEAR_METRES) return undefined;
  const intended = intendedPlaces(station).find((place) =>
    beside.every((other) => fits(course, call, place, other))
  );
  if (intended) return intended;
  const isDetour = from !== to && off > 2 * metresBetween(from, to);
  if (!isDetour && off < FAR_METRES) return undefined;
  const before = secondsBetween(course, first, call);
  const share = before / (before + secondsBetween(course, call, last) || 1);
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

/** The course's stations outside its largest group, each with a better place. */
function movesIn(course: TripCalls, groups: Groups): [DraftStation, LatLon][] {
  const support = supportOf(course, groups);
  const most = Math.max(...support);
  const sound = groups.get(course.stations[support.indexOf(most)]!);
  return course.stations.flatMap((station, call) => {
    const own = support[call]!;
    if (own === most || Math.floor(own) > LARGEST_MISPLACED_GROUP) return [];
    if (groups.get(station) === sound) return [];
    const beside = [
      support.lastIndexOf(most, call),
      support.indexOf(most, call),
    ];
    const place = betterPlace(
      course,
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
  // A wrong place shows at any time of day: one course for each list of stops.
  const courses = new Map<readonly DraftStation[], TripCalls>();
  const suspects: TripCalls[] = [];
  await eachPaced(trips, pacer, ({ course }) => {
    if (courses.has(course.stations)) return;
    courses.set(course.stations, course);
    if (hasImpossibleHop(course)) suspects.push(course);
  });
  if (suspects.length === 0) return [];

  const groups = await groupStations(courses.values(), pacer);
  const moves = new Map<DraftStation, LatLon>();
  await eachPaced(suspects, pacer, (course) => {
    for (const [station, place] of movesIn(course, groups)) {
      // A trip that passes through tells more than one that ends there.
      const isOnTheWay = course.stations.slice(1, -1).includes(station);
      if (isOnTheWay || !moves.has(station)) moves.set(station, place);
    }
  });
  if (moves.size === 0) return [];

  await correctCalls(trips, pacer, (course) =>
    course.stations.some((station) => moves.has(station))
      ? noting(course, 'stopPosition')
      : course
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
