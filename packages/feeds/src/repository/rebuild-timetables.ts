import type { Timetable } from '@train-timetable-map/timetable';

import {
  type CachedTimetables,
  type Entries,
  type LoadedEntry,
  timetablesOf,
  withUnreached,
} from './cached-timetables';
import type { UpdateJob } from './repository-deps';

/** A timetable that has the runs which the entry kept from the one before. */
async function withEarlierRuns(
  { build }: Entries,
  { entry: { earlierRuns, downloadedAt }, timetable }: LoadedEntry,
  job: UpdateJob
): Promise<Timetable | null> {
  if (!earlierRuns) return null;
  return (
    timetable ??
    build({ zips: [earlierRuns], downloadedAt }, job).then(
      (built) => built.timetable,
      () => null
    )
  );
}

export async function rebuildTimetables(
  entries: Entries,
  job: UpdateJob
): Promise<CachedTimetables> {
  const [checkedAt, all] = await entries.load();
  for (const [i, loaded] of all.entries()) {
    if (entries.isUpToDate(loaded)) continue;
    try {
      const own = await withEarlierRuns(entries, loaded, job);
      const replaces = own ? [own] : timetablesOf(all.slice(0, i));
      const input = { ...loaded.entry, replaces };
      const { writeError, ...rebuilt } = await entries.build(input, job);
      // Shown even if a full disk keeps it from being saved.
      all[i] = withUnreached(rebuilt, loaded.entry.unreached);
      if (writeError) throw writeError;
      await entries.commit(checkedAt, all);
    } catch (error) {
      if (job.signal.aborted) throw error;
      // The disk is as it was. What is still unreadable, `update` replaces.
      break;
    }
  }
  return entries.summarize(checkedAt, all);
}
