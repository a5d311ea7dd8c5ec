import { randomBytes } from 'node:crypto';

import {
  createFeedRepository,
  createHttpGet,
  createLocalLock,
  failedFeedsOf,
} from '@train-timetable-map/feeds';
import { MARKETS, SAMPLE_FEED_ID } from '@train-timetable-map/timetable';
import { unzipSync, zipSync } from 'fflate';
import { transit_realtime as realtime } from 'gtfs-realtime-bindings';

import { packLines } from '../packages/timetable/src/track/rail/rail-lines';
import { buildFeed } from './feed-builder';

export const epoch = (iso: string) => Date.parse(iso) / 1000;
export const NOW = epoch('2026-06-10T12:00:00Z');

/** A feed that tests tell from others by the name of its station A. */
export const feedNamed = (
  name: string,
  from = '2026-01-01',
  to = '2026-12-31'
) =>
  buildFeed({
    zone: 'Etc/UTC',
    agency: 'Amtrak',
    stops: { A: { name } },
    services: { s: { from, to } },
    trips: [{ calls: 'A 11:00, B 13:00', service: 's' }],
  });

export const SAMPLE = buildFeed({
  stops: { A: { name: 'Sample' } },
  trips: [{ calls: 'A 11:00, B 13:00' }],
  tables: { 'feed_info.txt': [{ feed_id: SAMPLE_FEED_ID }] },
});

export const nameOf = (timetable) => timetable?.findStation('A')?.name ?? null;

/** The same feed, with a member of noise that makes it `size` bytes larger. */
export const padded = (zip: Uint8Array, size: number) =>
  zipSync(
    { 'noise.bin': new Uint8Array(randomBytes(size)), ...unzipSync(zip) },
    { level: 0 }
  );

/** Live data in which the train of `feedNamed` is late. */
export const lateBy = (delay: number, timestamp: number, tripId = 't1') =>
  realtime.FeedMessage.encode({
    header: { gtfsRealtimeVersion: '2.0', timestamp },
    entity: [{ id: '1', tripUpdate: { trip: { tripId }, delay } }],
  }).finish();

/**
 * Files in a map. From change number `failAt` on, the process is dead (a write
 * is left half done) or the disk is full (removing still works).
 */
export function memoryFiles(
  disk = new Map<string, Uint8Array>(),
  { failAt = Infinity, fault = 'kill' } = {}
) {
  let changes = 0;
  return {
    disk,
    hasFailed: () => changes > failAt,
    withLock: createLocalLock(),
    list: async () => [...disk.keys()],
    read: async (name: string) => disk.get(name)?.slice() ?? null,
    sizeOf: async (name: string) => disk.get(name)?.length ?? 0,
    async write(name: string, bytes: Uint8Array) {
      const step = changes++;
      if (step < failAt) return void disk.set(name, bytes.slice());
      if (step === failAt || fault === 'full') {
        disk.set(name, bytes.slice(0, (bytes.length >> 3) * 4));
      }
      throw new Error(fault);
    },
    async remove(name: string) {
      if (fault === 'kill' && changes++ >= failAt) throw new Error(fault);
      disk.delete(name);
    },
  };
}

/** The real library, as after a launch, on the given disk and server. */
export const launchRepository = (deps) =>
  createFeedRepository({
    markets: MARKETS,
    get: createHttpGet(),
    clock: () => NOW,
    loadRail: async () => packLines([]),
    yieldThread: async () => undefined,
    revision: '1',
    ...deps,
  });

export const quietJob = (job = {}) => ({
  signal: new AbortController().signal,
  onProgress: () => undefined,
  confirm: async () => true,
  ...job,
});

export const UNREADABLE = buildFeed({
  trips: [{ calls: 'A 11:00, B 13:00' }],
  tables: { 'stops.txt': null },
});

/** A feed far from that of `feedNamed`, known by the name of its station X. */
export const secondFeed = (name: string) =>
  buildFeed({
    stops: { X: { km: 500, name }, Y: { km: 510 } },
    trips: [{ number: '9', calls: 'X 10:00, Y 10:10' }],
  });

/** Portugal, with its two feeds at `<url>/cp` and `<url>/fertagus`. */
export const marketAt = (url: string) => ({
  ...MARKETS.PT,
  feeds: MARKETS.PT.feeds.map((feed) => ({
    ...feed,
    urls: [`${url}/${feed.id}`],
  })),
});

/** Of an update of that market: its stations A and X and failed feeds, or why it failed. */
export const outcomeOf = (result) =>
  result.match(
    ({ readable }) => ({
      stations: Object.fromEntries(
        readable
          .at(-1)
          .timetable.servedStations()
          .filter(({ id }) => /[AX]$/.test(id))
          .map(({ id, name }) => [id, name])
      ),
      ...failedFeedsOf(MARKETS.PT, readable.at(-1).entry),
    }),
    ({ code }) => code
  );
