import type { LatLon } from '@/core/geo';

export interface AmtrakStop extends LatLon {
  readonly id: string;
  readonly name: string;
}

export interface StationLabel {
  readonly name: string;
  /** Other words that should find the station in a search. */
  readonly aliases: readonly string[];
}

export function labelAmtrakStation(stop: AmtrakStop): StationLabel {
  return { name: stop.name.replace(/ Amtrak( Station)?$/, ''), aliases: [] };
}
