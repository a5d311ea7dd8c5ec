import type { Bounds } from '../common/geo';

export const MARKET_CODES = [
  'US',
  'PL',
  'BE',
  'DE',
  'NL',
  'FR',
  'ES',
  'FI',
  'CA',
  'GB',
  'CH',
  'NO',
  'AT',
  'IT',
  'HR',
  'IE',
  'PT',
  'SE',
  'AU',
] as const;
export type MarketCode = (typeof MARKET_CODES)[number];

type Headers = Readonly<Record<string, string>>;

/** One publisher's GTFS zip. */
export interface FeedSource {
  /** Unique in its market, and safe in a file name. */
  readonly id: string;
  /** Tells it from the market's other feeds, where the credit does not. */
  readonly name?: string;
  /** The address, then fallbacks to try in turn. */
  readonly urls: readonly string[];
  /** Where the address has a quota, the one that is asked at each launch. */
  readonly quotaFreeUrl?: string;
  readonly headers?: Headers;
  /** The credit line that the publisher asks for. */
  readonly credit: string;
  /** Null where the publisher grants none. */
  readonly licence: string | null;
  readonly homepage: string;
}

/** A GTFS-Realtime feed. */
export interface LiveSource {
  /** Fetched together, and read as one feed. */
  readonly urls: readonly string[];
  readonly headers?: Headers;
  /** The shortest time between polls that respects the publisher's quota. */
  readonly intervalSec: number;
}

export interface AlertSource extends LiveSource {
  /** Where its ids apply, if the market's other feeds may use the same ones. */
  readonly bounds?: Bounds;
}

export interface Market {
  readonly code: MarketCode;
  /** In English; screens show the translation. */
  readonly name: string;
  readonly defaultTz: string;
  /** Where the map starts. */
  readonly bounds: Bounds;
  readonly distanceTracking: boolean;
  /** Station ids of every feed but the first are prefixed with `<id>:`. */
  readonly feeds: readonly FeedSource[];
  /** Its trip updates. Null where the market has no realtime. */
  readonly realtime: LiveSource | null;
  /** No live data is used, even if someone supplies it. */
  readonly isTimetableOnly?: boolean;
  /** Where the publisher has a feed of service alerts. */
  readonly alerts?: AlertSource;
}
