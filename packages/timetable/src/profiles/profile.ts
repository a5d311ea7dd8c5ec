import type { LatLon } from '../common/geo';

export interface Route {
  readonly id: string;
  readonly agencyId: string;
  readonly agency: string;
  readonly shortName: string;
  readonly longName: string;
}

/** See the same fields of `ScheduleTrip`. */
export interface TrainName {
  readonly number: string;
  readonly routeName: string;
  readonly fullName: string;
}

export interface PublishedStation extends LatLon {
  readonly id: string;
  readonly name: string;
  /** Its stop_code. */
  readonly code: string;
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
  readonly isTrainRoute?: (route: Route) => boolean;
  /** `trip` gives a column of trips.txt. Null if the trip is no train. */
  readonly nameTrain: (
    trip: (column: string) => string,
    route: Route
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
  readonly hasAmtrakFaults?: boolean;
  /** No train averages more between two stops; for a market without high speed. */
  readonly topKmh?: number;
  /** Even if every route has the same. */
  readonly keepsColours?: boolean;
  /** Zips within the publisher's zip that hold no trains. */
  readonly ignoredZips?: RegExp;
}
