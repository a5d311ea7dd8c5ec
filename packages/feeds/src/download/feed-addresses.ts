import type {
  FeedSource,
  LiveSource,
  Market,
  MarketCode,
} from '@train-timetable-map/timetable';

export type ZipSource = Pick<
  FeedSource,
  'id' | 'urls' | 'quotaFreeUrl' | 'headers'
>;

// A base takes the publishers' place, and gets none of the headers that are
// meant for them, since those may hold keys.

export function zipSourcesOf(
  { code, feeds }: Market,
  base: string | null
): readonly ZipSource[] {
  return base === null
    ? feeds
    : [{ id: code, urls: [at(base, `${code}.zip`)] }];
}

/** A market's trip updates, and its service alerts. */
export const LIVE_KINDS = ['realtime', 'alerts'] as const;
export type LiveKind = (typeof LIVE_KINDS)[number];

/** Its file's name without ".pb", at a base and in a cache. */
export const liveNameOf = (code: MarketCode, kind: LiveKind): string =>
  kind === 'alerts' ? `${code}.alerts` : code;

export function liveSourceOf(
  market: Market,
  base: string | null,
  kind: LiveKind = 'realtime'
): LiveSource | null {
  const source = market[kind] ?? null;
  if (!source || base === null) return source;
  const url = at(base, `${liveNameOf(market.code, kind)}.pb`);
  return { urls: [url], intervalSec: source.intervalSec };
}

const at = (base: string, name: string): string =>
  `${base.replace(/\/+$/, '')}/${name}`;
