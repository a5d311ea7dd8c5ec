import type { UpdateState } from '@train-timetable-map/feeds';
import type { Market, Snapshot } from '@train-timetable-map/timetable';

export interface ReadyState {
  readonly status: 'ready';
  readonly snapshot: Snapshot;
  readonly downloadedAt: number;
  /** The refresh behind the timetable on show; null if all is well. */
  readonly refresh: UpdateState | null;
  /** Whether the last refresh failed; true also while it is tried again. */
  readonly isBehind: boolean;
  /** Whether the device or the last refresh found no connection. */
  readonly isOffline: boolean;
  /** Ids of the feeds that the last refresh missed while it got others. */
  readonly unreached?: readonly string[];
  /** True until the first look for live data has ended. */
  readonly awaitsLive: boolean;
}

export type TimetableState = { readonly market: Market } & (
  UpdateState | ReadyState
);
