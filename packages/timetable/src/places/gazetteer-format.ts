/** Coordinates are whole numbers of this fraction of a degree (about 1 km). */
export const UNITS_PER_DEGREE = 100;

/** Towns and states of the United States and southern Canada. */
export interface Gazetteer {
  readonly outlines: readonly {
    readonly state: string;
    /** West, south, east and north. */
    readonly box: readonly number[];
    /** Longitude and latitude by turns; the last point repeats the first. */
    readonly ring: readonly number[];
  }[];
  /** Columns, from south to north: the larger towns, and all near a border. */
  readonly towns: {
    readonly names: readonly string[];
    /** Two letters for each town. */
    readonly states: string;
    readonly lons: readonly number[];
    readonly lats: readonly number[];
  };
}

/** One country's towns for search, as columns, largest first. */
export interface TownList {
  /** Joined by "|". In the United States with the state: "Phoenix, AZ". */
  readonly names: string;
  readonly lons: readonly number[];
  readonly lats: readonly number[];
  /** How many of the first have 50,000 people or more. */
  readonly cityCount: number;
}
