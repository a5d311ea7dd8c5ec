import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';

import { noteFiles } from '@train-timetable-map/timetable';

import { type MarketZips, notesOn } from './feed-cache';
import { replaceFile } from './replace-file';
import { writeStoredZip } from './stored-zip';

const CONTENTS_VERSION = 1;

/**
 * Keeps `path` a stored zip with one member `<id>.zip` for each feed, and notes
 * on those that failed.
 */
export async function bundleZips(
  fetched: MarketZips,
  path: string
): Promise<void> {
  const { zips } = fetched;
  const notes = notesOn(fetched);
  const members = await Promise.all(zips.map((zip) => stat(zip.path)));
  const contents = JSON.stringify({
    version: CONTENTS_VERSION,
    members: members.map(({ size, mtimeMs }, i) => [
      zips[i]!.id,
      size,
      mtimeMs,
    ]),
    notes,
  });
  const made = await readFile(`${path}.json`, 'utf8').catch(() => null);
  if (made === contents && existsSync(path)) return;

  await replaceFile(path, (file) =>
    writeStoredZip(file, [
      ...zips.map((zip) => ({ name: `${zip.id}.zip`, path: zip.path })),
      ...Object.entries(noteFiles(notes)).map(([name, bytes]) => ({
        name,
        bytes,
      })),
    ])
  );
  await replaceFile(`${path}.json`, (file) => file.appendFile(contents));
}
