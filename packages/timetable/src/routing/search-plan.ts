/** Which rides a journey is made of, and which calls can serve for each. */
import { HOUR } from '../common/clock';
import type { Timetable } from '../format/timetable';
import { SHORTEST_CHANGE } from '../schedule/transfer-rule';
import type { Day } from '../time/days';
import { cityStations } from './city-stations';
import { LONGEST_CHANGE } from './connection';
import { Feeders } from './feeders';
import { createReachFinder, entriesToward } from './reachable-stations';
import type { SearchDirection } from './search-direction';

/** The time to get from one station of a city to another. */
const ACROSS_TOWN = HOUR;

export interface PlannedRide {
  /** Where it can be entered, as indexes of `callStation`. */
  readonly entries: readonly number[];
  /** 1 for each station where it can be left. */
  readonly targets: Uint8Array;
  /** The changes that lead to it; none for the first ride. */
  readonly after: readonly Feeders[];
  /** The changes that it leads to; none for the last ride. */
  readonly before: readonly Feeders[];
}

export interface SearchPlan {
  /** In order from the near station. */
  readonly rides: readonly PlannedRide[];
  /** Entered at the far station, and traced toward the near one. */
  readonly last: PlannedRide;
}

export interface PlanRequest {
  readonly timetable: Timetable;
  readonly near: number;
  readonly far: number;
  readonly nearDirection: SearchDirection;
  readonly farDirection: SearchDirection;
  readonly days: readonly [Day, Day];
}

const CHANGE = {
  shortest: SHORTEST_CHANGE,
  longest: LONGEST_CHANGE,
  effort: 2,
  startsPart: false,
};
const BETWEEN_PARTS = { ...CHANGE, longest: Infinity, startsPart: true };

/** The stations in both sets, but for the journey's own ends. */
function between(
  { near, far }: PlanRequest,
  a: Uint8Array,
  b: Uint8Array = a
): Uint8Array {
  const both = new Uint8Array(a.length);
  for (let i = 0; i < a.length; i++) both[i] = a[i]! & b[i]!;
  both[near] = both[far] = 0;
  return both;
}

function including(stations: Uint8Array, station: number): Uint8Array {
  const all = stations.slice();
  all[station] = 1;
  return all;
}

function listOf(stations: Uint8Array): number[] {
  const list: number[] = [];
  for (let i = 0; i < stations.length; i++) if (stations[i]) list.push(i);
  return list;
}

/** A direct train, or one change. */
export function planConnection(request: PlanRequest): SearchPlan {
  const { timetable, near, far, nearDirection, farDirection } = request;
  const reach = createReachFinder(timetable, request.days);
  const fromNear = reach([near], nearDirection);
  const fromFar = reach([far], farDirection);
  const stations = between(request, fromNear.stations, fromFar.stations);
  const change = [
    new Feeders(timetable, nearDirection.step, { ...CHANGE, stations }),
  ];
  const first = entriesToward(timetable, fromNear, including(stations, far));
  const last = entriesToward(timetable, fromFar, including(stations, near));
  return {
    rides: [{ ...first, after: [], before: change }],
    last: { ...last, after: change, before: [] },
  };
}

/** Two parts, each a direct train or one change. */
export function planParts(request: PlanRequest): SearchPlan {
  const { timetable, near, far, nearDirection, farDirection } = request;
  const sign = nearDirection.step;
  const neighbours = cityStations(timetable.planned);
  const reach = createReachFinder(timetable, request.days);
  const [nearSide, farSide] = [near, far].map((station) => {
    const direction = station === near ? nearDirection : farDirection;
    const oneRide = reach([station], direction);
    const changes = between(request, oneRide.stations);
    const twoRides = reach(listOf(changes), direction);
    const ends = changes.map((is, i) => is | twoRides.stations[i]!);
    const inTown = ends.map(
      (is, i) => is || Number(!!neighbours[i]?.some((other) => ends[other]))
    );
    const change = new Feeders(timetable, sign, {
      ...CHANGE,
      stations: changes,
    });
    return { oneRide, twoRides, changes, ends, inTown, change };
  });
  const [first, second] = [nearSide!, farSide!];
  const firstEnds = between(request, first.ends, second.inTown);
  const stations = between(request, second.ends, first.inTown);
  const meeting = [
    new Feeders(timetable, sign, { ...BETWEEN_PARTS, stations }),
    new Feeders(timetable, sign, {
      ...BETWEEN_PARTS,
      stations,
      neighbours,
      shortest: ACROSS_TOWN,
      // Worse than two changes within a station.
      effort: 2 * CHANGE.effort + 1,
    }),
  ];
  const fromMeeting = reach(listOf(stations), nearDirection);
  return {
    rides: [
      {
        ...entriesToward(timetable, first.oneRide, first.changes),
        after: [],
        before: [first.change, ...meeting],
      },
      {
        ...entriesToward(timetable, first.twoRides, firstEnds),
        after: [first.change],
        before: meeting,
      },
      {
        ...entriesToward(timetable, fromMeeting, second.changes),
        after: meeting,
        before: [second.change],
      },
    ],
    last: {
      entries: stations.includes(1) ? second.oneRide.entries : [],
      targets: second.changes,
      after: [second.change, ...meeting],
      before: [],
    },
  };
}
