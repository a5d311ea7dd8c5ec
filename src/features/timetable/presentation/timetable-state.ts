import type { UpdateStage } from '@train-timetable-map/feeds';
import type {
  FeedFailure,
  Market,
  Snapshot,
} from '@train-timetable-map/timetable';

/** Where the work of getting a timetable stands. */
export type Transfer =
  | {
      readonly status: 'loading';
      readonly stage: UpdateStage;
      /** From 0 to 1 within the stage, or null if unknown. */
      readonly share: number | null;
      /** Whether the user has been asked about this download, and agreed. */
      readonly agreed?: boolean;
    }
  | { readonly status: 'asking'; readonly bytes: number }
  | { readonly status: 'failed'; readonly failure: FeedFailure };

export interface Ready {
  readonly status: 'ready';
  readonly snapshot: Snapshot;
  readonly downloadedAt: number;
  /** The refresh behind the timetable on show; null if all is well. */
  readonly refresh: Transfer | null;
  /** Whether the last refresh failed; true also while it is tried again. */
  readonly isBehind: boolean;
  /** Whether the device or the last refresh found no connection. */
  readonly isOffline: boolean;
  /** Ids of the feeds that the last refresh missed while it got others. */
  readonly unreached?: readonly string[];
  /** True until the first look for live data has ended. */
  readonly awaitsLive: boolean;
}

export type TimetableState = { readonly market: Market } & (Transfer | Ready);
