import {
  type Clock,
  loadImporter,
  type Market,
  openTimetable,
  type RailLoader,
  type Timetable,
} from '@train-timetable-map/timetable';

import { version } from '../version';
import { type FeedCache, notesOn } from './feed-cache';
import { importZips } from './import-zips';
import { replaceFile } from './replace-file';

export interface MirrorJob {
  readonly feedCache: FeedCache;
  readonly loadRail: RailLoader;
  /** The name of the file that those lines are from, unless they are the bundled ones. */
  readonly surveyedLines?: string;
  readonly clock: Clock;
  readonly show: (stage: string, share: number) => void;
}

export interface Mirrored {
  readonly bytes: number;
  /** For each feed that failed: its id, the cause, and what the file has of it. */
  readonly failedFeeds: readonly string[];
}

/** Undefined if there is no file yet, or it cannot be read. */
async function readMirrored(
  { code }: Market,
  path: string
): Promise<Timetable | undefined> {
  const { importTimetable } = await loadImporter();
  return importZips(importTimetable, [{ id: code, path }], {
    market: code,
    release: version,
  }).then(
    (bytes) => openTimetable(bytes)!,
    () => undefined
  );
}

/** Replaces the file only once the new one is whole, and has all its feeds. */
export async function mirrorMarket(
  market: Market,
  path: string,
  { feedCache, loadRail, surveyedLines, clock, show }: MirrorJob
): Promise<Mirrored> {
  const { readSchedule, writePackedMirror } = await loadImporter();
  const fetched = await feedCache.fetchZips(market, {
    onProgress: (received, total) =>
      show('download', total ? received / total : 0),
  });
  if (fetched.isErr()) throw new Error(fetched.error.detail);
  const { zips, failures } = fetched.value;
  const { missingFeeds: absent, outdatedFeeds } = notesOn(fetched.value);
  const causes = new Map([...failures].map(([id, { detail }]) => [id, detail]));
  const previous = await readMirrored(market, path);
  const schedule = await importZips(readSchedule, zips, {
    market: market.code,
    loadRail,
    onProgress: show,
    fallback: { absent, onFeedError: (id, cause) => causes.set(id, cause) },
    replaces: { now: clock(), timetableAt: () => previous },
  });

  const { missingFeeds = [] } = schedule.report;
  const failureOf = (id: string): string =>
    `feed ${id}: ${causes.get(id) ?? 'the source lacks it'}`;
  const lost = missingFeeds.find(
    (id) => !previous?.report.missingFeeds?.includes(id)
  );
  if (lost && previous && clock() < previous.endsAt) {
    throw new Error(`${failureOf(lost)} (kept the last file, which has it)`);
  }

  show('writing', 1);
  const isRouted = schedule.report.hops.routed > 0;
  const report = {
    outdatedFeeds,
    ...(isRouted && { surveyedLines }),
    ...schedule.report,
  };
  const bytes = await replaceFile(path, async (file) => {
    const pieces = await writePackedMirror(
      { ...schedule, report },
      market,
      version
    );
    for (const piece of pieces) await file.appendFile(piece);
    return (await file.stat()).size;
  });
  const failedFeeds = [...causes.keys()].map((id) => {
    const instead = missingFeeds.includes(id)
      ? 'without it'
      : 'with its last good copy';
    return `${failureOf(id)} (written ${instead})`;
  });
  return { bytes, failedFeeds };
}
