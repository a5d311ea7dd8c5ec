import { createHash } from 'node:crypto';
import { type FileHandle, readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { createHttpGet, type SurveyedLines } from '@train-timetable-map/feeds';
import {
  isRailGraph,
  MEGABYTE,
  type RailRegion,
} from '@train-timetable-map/timetable';

import { cacheFolder, type Env } from '../feeds/cache-folder';
import { replaceFile } from '../feeds/replace-file';
import { packRailFile } from './rail-file';
import { downloadBan, type RailSource, railSourceOf } from './rail-sources';

/** Raise it when the same source should be packed differently. */
const PACKING_VERSION = 1;

const MAX_EXTRACT_BYTES = 4000 * MEGABYTE;

export interface KeptLines extends SurveyedLines {
  readonly path: string;
}

export interface PrepareOptions {
  /** Told of each tenth of the work, or of each 25 MB of an unknown size. */
  readonly onProgress: (text: string) => void;
  /** Gets the lines again. The old ones stay if that fails. */
  readonly refresh?: boolean;
}

/** The surveyed lines on this computer's disk, packed. */
export interface RailStore {
  readonly find: (region: RailRegion) => Promise<KeptLines | null>;
  /** Gets and packs the lines unless they are kept. Throws why it cannot. */
  readonly prepare: (
    region: RailRegion,
    options: PrepareOptions
  ) => Promise<void>;
}

const hashOf = (text: string): string =>
  createHash('sha256').update(text).digest('hex').slice(0, 12);

const tenths = (share: number): string =>
  `${Math.floor(Math.min(1, share) * 10) * 10}%`;

function download(
  url: string,
  file: FileHandle,
  onProgress: (text: string) => void
): Promise<void> {
  return createHttpGet()({ url }, async (reply) => {
    if (reply.status !== 200)
      throw new Error(`the server answered ${reply.status}`);
    const total = Number(reply.header('content-length'));
    let received = 0;
    for (let piece; (piece = await reply.next());) {
      received += piece.length;
      if (Math.max(total, received) > MAX_EXTRACT_BYTES) {
        throw new Error(
          `the extract is over ${MAX_EXTRACT_BYTES / MEGABYTE} MB`
        );
      }
      await file.appendFile(piece);
      const amount = total
        ? `${tenths(received / total)} of ${Math.ceil(total / MEGABYTE)} MB`
        : `${Math.floor(received / MEGABYTE / 25) * 25} MB`;
      onProgress(`downloading, ${amount}`);
    }
  });
}

export function openRailStore(env: Env = process.env): RailStore {
  const cacheDir = cacheFolder(env);
  const pathOf = (region: RailRegion, { key }: RailSource): string =>
    join(cacheDir, 'rail', `v${PACKING_VERSION}.${region}.${hashOf(key)}.bin`);

  return {
    async find(region) {
      const source = railSourceOf(region, env);
      if (!source) return null;
      const path = pathOf(region, source);
      const stats = await stat(path).catch(() => null);
      return (
        stats && {
          id: hashOf(`${path} ${stats.mtimeMs}`),
          source: source.name,
          path,
        }
      );
    },
    async prepare(region, { onProgress, refresh }) {
      const source = railSourceOf(region, env);
      if (!source) return;
      const path = pathOf(region, source);
      const kept = await readFile(path).catch(() => null);
      if (kept && !isRailGraph(kept)) await rm(path, { force: true });
      else if (kept && !refresh) return;
      const ban = 'url' in source && downloadBan(env);
      if (ban) throw new Error(`nothing is downloaded, since ${ban}`);

      let last = '';
      const tell = (text: string): void => {
        if (text !== last) onProgress((last = text));
      };
      // The temporary file holds the extract first, so that it never outlives this.
      await replaceFile(path, async (file, tempPath) => {
        if ('url' in source) await download(source.url, file, tell);
        const lines = await packRailFile(
          'url' in source ? tempPath : source.path,
          source.name,
          (share) => tell(share < 1 ? `reading, ${tenths(share)}` : 'packing')
        );
        await file.truncate(0);
        await file.appendFile(lines);
      });
    },
  };
}
