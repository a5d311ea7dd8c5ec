import type { LatLon } from '@train-timetable-map/timetable';
import type { ResultAsync } from 'neverthrow';

/** `blocked` can be lifted only in the system's or the browser's settings. */
export type LocationAccess = 'askable' | 'granted' | 'blocked';

export interface Locator {
  /** Never shows a prompt. `last` is what was known before. */
  readonly checkAccess: (
    last: LocationAccess | null
  ) => Promise<LocationAccess>;
  readonly askAccess: () => Promise<LocationAccess>;
  readonly findPlace: () => ResultAsync<LatLon, unknown>;
  /** Null where an app cannot open those settings. */
  readonly openSettings: (() => void) | null;
}
