import { FeedError } from '../common/feed-failure';
import { MARKETS } from '../markets/markets';
import { PLAIN_PROFILE, PROFILES } from '../profiles/profiles';
import type { FeedNotes } from '../schedule/feed-notes';
import { type Bundle, openBundle, type SourceZip } from './bundle';
import { visitFeeds } from './files/find-feeds';
import type { ImportContext } from './import-context';
import type { FeedFile, ImportRequest } from './import-request';
import { type Feed, readFeed } from './read-feed';

interface SourcedFeed extends Feed {
  readonly source: string;
}

interface MarketFeeds {
  /** In the order of the market's sources. */
  readonly feeds: readonly (Feed & { readonly prefix: string })[];
  readonly notes: FeedNotes;
}

export function noTrains(skipped: ReadonlyMap<string, number>): FeedError {
  const [worst] = [...skipped].sort((a, b) => b[1] - a[1]);
  const hint = worst ? ` (${worst[1]} rows skipped for ${worst[0]})` : '';
  return new FeedError('noTrains', `the feed has no trains${hint}`);
}

const sourceIdsOf = ({ market }: ImportRequest): string[] =>
  market ? MARKETS[market].feeds.map(({ id }) => id) : [];

async function readSource(
  zip: SourceZip,
  request: ImportRequest,
  reading: ImportContext
): Promise<SourcedFeed[]> {
  const { market } = request;
  const profile = market ? PROFILES[market] : PLAIN_PROFILE;
  const feeds: SourcedFeed[] = [];
  await visitFeeds(
    await zip.open(),
    {
      reading,
      ignoredZips: profile.ignoredZips,
      visit: async (tables, zipPath) => {
        const path = [zip.file.id, ...zipPath];
        const source =
          path.find((part) => sourceIdsOf(request).includes(part)) ??
          (market ? zip.id : (zipPath[0] ?? zip.id));
        const feed = await readFeed(tables, path.join('/'), profile);
        feeds.push({ ...feed, source });
      },
    },
    zip.id === zip.file.id ? [] : [zip.id]
  );
  return feeds;
}

const hasCode = (error: unknown, ...codes: string[]): boolean =>
  error instanceof FeedError && codes.includes(error.failure.code);

/**
 * Every feed in the files. With `request.fallback`, one that is refused gives
 * way to its last good copy or is left out, as long as another can be read.
 */
export async function readMarket(
  request: ImportRequest,
  reading: ImportContext
): Promise<MarketFeeds> {
  const { fallback } = request;
  const sourceIds = sourceIdsOf(request);
  const open = (files: readonly FeedFile[]): Promise<Bundle[]> =>
    Promise.all(files.map((file) => openBundle(file, sourceIds, reading)));
  const bundles = await open(request.files);
  const zips = bundles.flatMap((bundle) => bundle.zips);
  const given = bundles[0]?.notes ?? {};
  const outdated = new Set(given.outdatedFeeds);
  const missing = new Set(given.missingFeeds);
  for (const id of fallback?.absent ?? []) missing.add(id);
  const isOneOfSeveral = fallback && zips.length + missing.size > 1;

  const feeds: SourcedFeed[] = [];
  async function take(zip: SourceZip): Promise<void> {
    const found = await readSource(zip, request, reading);
    if (isOneOfSeveral && found.every(({ trips }) => trips.length === 0)) {
      throw noTrains(new Map());
    }
    feeds.push(...found);
  }

  const errors: unknown[] = [];
  for (const zip of zips) {
    await take(zip).catch((error: Error) => {
      if (!fallback || hasCode(error, 'cancelled', 'storage')) throw error;
      errors.push(error);
      missing.add(zip.id);
      fallback.onFeedError?.(zip.id, error.message);
    });
  }
  if (feeds.length === 0) throw errors[0];

  for (const copy of missing.size > 0
    ? await open(fallback?.files ?? [])
    : []) {
    for (const zip of copy.zips.filter(({ id }) => missing.has(id))) {
      try {
        await take(zip);
        missing.delete(zip.id);
        outdated.add(zip.id);
        fallback?.onUse?.(zip.file);
      } catch (error) {
        if (hasCode(error, 'cancelled')) throw error;
      }
    }
  }
  for (const id of missing) outdated.delete(id);

  feeds.sort(
    (a, b) => sourceIds.indexOf(a.source) - sourceIds.indexOf(b.source)
  );
  // A feed keeps its prefix while the first is missing, for saved routes' sake.
  const { source } = feeds[0]!;
  const first = sourceIds.includes(source) ? sourceIds[0] : source;
  return {
    feeds: feeds.map((feed) => ({
      ...feed,
      prefix: feed.source === first ? '' : `${feed.source}:`,
    })),
    notes: {
      ...(missing.size > 0 && { missingFeeds: [...missing] }),
      ...(outdated.size > 0 && { outdatedFeeds: [...outdated] }),
      ...(given.earlierDays ? { earlierDays: given.earlierDays } : {}),
      ...(given.surveyedLines ? { surveyedLines: given.surveyedLines } : {}),
    },
  };
}
