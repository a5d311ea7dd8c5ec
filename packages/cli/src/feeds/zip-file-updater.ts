import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import {
  type Edition,
  isFresh,
  type ZipUpdater,
} from '@train-timetable-map/feeds';
import {
  type Clock,
  HOUR,
  loadImporter,
  type MarketCode,
} from '@train-timetable-map/timetable';
import * as z from 'zod';

import { importZips } from './import-zips';
import { replaceFile } from './replace-file';

/** Under a day, so that the app's daily refresh always finds news. */
const FRESH_SEC = 12 * HOUR;

const NOTE_VERSION = 1;

/** Kept beside each downloaded zip. */
const noteSchema = z.object({
  version: z.literal(NOTE_VERSION),
  checkedAt: z.number(),
  edition: z.object({
    url: z.string(),
    etag: z.string().nullable(),
    modified: z.string().nullable(),
  }),
});
type Note = z.infer<typeof noteSchema>;

/** A note that cannot be read only costs a download. */
const readNote = (zipPath: string): Promise<Note | null> =>
  readFile(`${zipPath}.json`, 'utf8')
    .then((text) => noteSchema.parse(JSON.parse(text)))
    .catch(() => null);

/** Stores each of a market's feeds as a plain zip that can be served as it is. */
export function zipFileUpdater(
  market: MarketCode,
  pathOf: (id: string) => string,
  clock: Clock
): ZipUpdater {
  /** By feed, the edition that the import refused, so that it is fetched once. */
  const refused = new Map<string, { edition: Edition; error: unknown }>();
  return async (id, download) => {
    const path = pathOf(id);
    const note = existsSync(path) ? await readNote(path) : null;
    if (note && isFresh(note.checkedAt, FRESH_SEC, clock())) return;
    const edition = await replaceFile(path, async (file, tempPath) => {
      const invalid = refused.get(id);
      const fetched = await download((invalid ?? note)?.edition ?? null, {
        begin: () => file.truncate(0),
        write: (piece) => file.appendFile(piece),
      });
      if (!fetched && invalid) throw invalid.error;
      refused.delete(id);
      // Only a download that would replace another is worth the wait.
      if (fetched && existsSync(path)) {
        const { readSchedule } = await loadImporter();
        const zips = [{ id, path: tempPath }];
        await importZips(readSchedule, zips, { market }).catch((error) => {
          refused.set(id, { edition: fetched, error });
          throw error;
        });
      }
      return fetched;
    });
    const next: Note = {
      version: NOTE_VERSION,
      checkedAt: clock(),
      edition: edition ?? note!.edition,
    };
    await replaceFile(`${path}.json`, (file) =>
      file.appendFile(JSON.stringify(next))
    );
  };
}
