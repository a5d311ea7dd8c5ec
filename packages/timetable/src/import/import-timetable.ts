import { ResultAsync } from 'neverthrow';

import {
  FeedError,
  type FeedFailure,
  type FeedFailureCode,
} from '../common/feed-failure';
import { lacksEarlierRuns } from '../editions/earlier-runs';
import { packSchedule } from '../format/pack';
import { openTimetable } from '../format/timetable';
import type { ImportRequest } from '../gtfs/import-request';
import { readPackedMember } from '../mirror/packed-member';
import type { Schedule } from '../schedule/schedule';
import { buildSchedule } from './build-schedule';

function feedErrorOf(error: unknown, code: FeedFailureCode): FeedError {
  if (error instanceof FeedError) return error;
  return new FeedError(code, (error as Error | null)?.message ?? code);
}

const rethrowAs =
  (code: FeedFailureCode) =>
  (error: unknown): never => {
    throw feedErrorOf(error, code);
  };

/** Runs `work`, telling the failures of the caller's parts from the feed's. */
function attempt<T>(
  { files, pacer, loadRail, ...rest }: ImportRequest,
  work: (request: ImportRequest) => Promise<T>
): ResultAsync<T, FeedFailure> {
  const request: ImportRequest = {
    ...rest,
    files: files.map(({ id, bytes }) => ({
      id,
      bytes: {
        size: bytes.size,
        read: (at, length) =>
          bytes.read(at, length).catch(rethrowAs('storage')),
      },
    })),
    loadRail: (region) => loadRail(region).catch(rethrowAs('storage')),
    pacer: { ...pacer, rest: () => pacer.rest().catch(rethrowAs('cancelled')) },
  };
  return ResultAsync.fromPromise(
    work(request),
    (error) => feedErrorOf(error, 'damaged').failure
  );
}

/** The trains in a market's GTFS zips, checked, corrected and on their track. */
export function readSchedule(
  request: ImportRequest
): ResultAsync<Schedule, FeedFailure> {
  return attempt(request, buildSchedule);
}

/** The same, packed as the cache holds it. */
export function importTimetable(
  request: ImportRequest
): ResultAsync<Uint8Array, FeedFailure> {
  return attempt(request, async (guarded) => {
    const mirrored = await readPackedMember(guarded);
    if (
      mirrored &&
      !(await lacksEarlierRuns(openTimetable(mirrored)!, guarded))
    ) {
      return mirrored;
    }
    const schedule = await buildSchedule(guarded);
    guarded.onProgress?.('packing', 0);
    const bytes = await packSchedule(schedule, guarded.pacer);
    guarded.onProgress?.('packing', 1);
    return bytes;
  });
}
