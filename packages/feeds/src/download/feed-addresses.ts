import type {
  FeedSource,
  LiveSource,
  Market,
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

export function liveSourceOf(
  { code, realtime }: Market,
  base: string | null
): LiveSource | null {
  if (!realtime || base === null) return realtime;
  return { urls: [at(base, `${code}.pb`)], intervalSec: realtime.intervalSec };
}

const at = (base: string, name: string): string =>
  `${base.replace(/\/+$/, '')}/${name}`;
