import type { LatLon } from '../common/geo';
import type { Pacer } from '../common/pacer';
import type { DraftTrip } from '../schedule/draft';
import type { Schedule, ScheduleTrip, TrainName } from '../schedule/schedule';
import type { Day } from '../time/days';

export interface PublishedRoute {
  readonly id: string;
  readonly agencyId: string;
  readonly agency: string;
  readonly shortName: string;
  readonly longName: string;
}

export interface Translation {
  readonly language: string;
  readonly text: string;
}

export interface PublishedStation extends LatLon {
  readonly id: string;
  readonly name: string;
  /** Its stop_code. */
  readonly code: string;
  readonly translations: readonly Translation[];
  /** The names of its platforms. */
  readonly stopNames: readonly string[];
}

export interface StationNames {
  readonly name: string;
  readonly code: string;
  readonly aliases: readonly string[];
}

/** How a market's publishers spell their feeds. */
export interface Profile {
  /** A route_type under which it lists trains, though that is no rail type. */
  readonly extraRailType?: number;
  /** Narrows the routes of a rail type. */
  readonly isTrainRoute?: (route: PublishedRoute) => boolean;
  /** `trip` gives a column of trips.txt. Null if the trip is no train. */
  readonly nameTrain: (
    trip: (column: string) => string,
    route: PublishedRoute
  ) => TrainName | null;
  /** For what only the first call's stop_id tells. Null if it is no train. */
  readonly rename?: (name: TrainName, stopId: string) => TrainName | null;
  readonly labelStation: (station: PublishedStation) => StationNames;
  /** Stops with one stop_code are one station, even without a parent. */
  readonly codeNamesStation?: boolean;
  /** Stations with one name get their codes added to it. */
  readonly codeTellsApart?: boolean;
  /** One train may be several trips with the same number. */
  readonly cutsTrains?: boolean;
  /** Corrects the publisher's known faults in place, before trips are merged. */
  readonly correctTrips?: (
    trips: readonly DraftTrip[],
    firstDay: Day,
    pacer: Pacer
  ) => Promise<void>;
  /** For faults of single runs, once all times are known. Gives the new trips. */
  readonly correctRuns?: (
    schedule: Omit<Schedule, 'report'>,
    pacer: Pacer
  ) => Promise<ScheduleTrip[]>;
  /** No train averages more between two stops; for a market without high speed. */
  readonly topKmh?: number;
  /** Even if every route has the same. */
  readonly keepsColours?: boolean;
  /** Zips within the publisher's zip that hold no trains. */
  readonly ignoredZips?: RegExp;
}
