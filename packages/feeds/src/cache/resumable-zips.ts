import type { Pacer } from '@train-timetable-map/timetable';

import type { HeldBytes, RangedFile } from '../download/download-feed';
import type { ZipUpdater } from '../download/download-market';
import {
  type CachedZip,
  createPartSink,
  PART_BYTES,
  type PartSink,
} from './cached-zip';
import {
  readChecksummed,
  readChecksummedJson,
  writeChecksummedJson,
} from './checksummed-file';
import type { FileStore } from './file-store';
import { type MarketCache, RESUME_SUFFIX } from './market-cache';

const NOTE_VERSION = 1;

/** Says which file the parts of its stem are from. A stem never gets a second. */
interface ResumeNote extends RangedFile {
  readonly version: number;
  readonly id: string;
}

/** A market's downloads, whose parts outlast a break, a kill or a restart. */
export interface ResumableZips {
  /** Writes each new edition under a new stem, and enters it in `zips` by id. */
  readonly updater: (
    zips: Map<string, CachedZip>,
    pacer: Pacer,
    onResume: () => void
  ) => ZipUpdater;
  /** Leaves the downloads of these feeds to the next clean-up. */
  readonly giveUp: (matches: (id: string) => boolean) => Promise<void>;
}

export function openResumableZips(
  files: FileStore,
  cache: MarketCache
): ResumableZips {
  /** By stem; null for one that cannot be read. */
  async function readNotes(): Promise<[string, ResumeNote | null][]> {
    const names = (await cache.list()).filter((name) =>
      name.endsWith(RESUME_SUFFIX)
    );
    return Promise.all(
      names.map(async (name) => {
        const note = await readChecksummedJson<ResumeNote>(files, name);
        const stem = name.slice(0, -RESUME_SUFFIX.length);
        return [stem, note?.version === NOTE_VERSION ? note : null];
      })
    );
  }

  const giveUp: ResumableZips['giveUp'] = async (matches) => {
    for (const [stem, note] of await readNotes()) {
      if (!note || matches(note.id)) await files.remove(stem + RESUME_SUFFIX);
    }
  };

  /** Leaves out the file's end, so that the server confirms even a whole one. */
  async function sizeHeld(stem: string, total: number): Promise<number> {
    const names = new Set(await cache.list());
    const most = Math.floor(total / PART_BYTES) - 1;
    let parts = 0;
    while (parts < most && names.has(`${stem}.${parts}`)) parts++;
    // A kill may have cut the last one short.
    if (parts > 0 && !(await readChecksummed(files, `${stem}.${parts - 1}`)))
      parts--;
    return parts * PART_BYTES;
  }

  return {
    giveUp,
    updater: (zips, pacer, onResume) => async (id, download) => {
      let parts: PartSink;
      const edition = await download(zips.get(id)?.edition ?? null, {
        async begin(file) {
          await giveUp((other) => other === id);
          await cache.removeUnused([...zips.values()]);
          const stem = await cache.newName('zip');
          parts = createPartSink(files, stem, pacer);
          if (!file) return;
          const note: ResumeNote = { version: NOTE_VERSION, id, ...file };
          await writeChecksummedJson(files, stem + RESUME_SUFFIX, note);
        },
        async held(): Promise<HeldBytes | null> {
          const [stem, note] =
            (await readNotes()).find(([, each]) => each?.id === id) ?? [];
          if (!stem || !note) return null;
          const size = await sizeHeld(stem, note.total);
          const resume = (): void => {
            parts = createPartSink(files, stem, pacer, size);
            onResume();
          };
          return size > 0 ? { ...note, size, resume } : null;
        },
        write: (piece) => parts.write(piece),
      });
      if (edition) zips.set(id, { id, edition, ...(await parts!.end()) });
    },
  };
}
