import { createReadStream, existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';

import { Zip, ZipPassThrough } from 'fflate';

import { noteFiles } from '@/features/timetable/domain/feed-notes';

import { type MarketZips, notesOn } from './feed-shelf';
import { replaceFile } from './replace-file';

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

  await replaceFile(path, async (file) => {
    const pending: Uint8Array[] = [];
    const flush = async (): Promise<void> => {
      for (const piece of pending.splice(0)) await file.appendFile(piece);
    };
    const bundle = new Zip((error, piece) => {
      if (error) throw error;
      pending.push(piece);
    });
    for (const zip of zips) {
      const member = new ZipPassThrough(`${zip.id}.zip`);
      bundle.add(member);
      for await (const piece of createReadStream(zip.path)) {
        member.push(piece);
        await flush();
      }
      member.push(new Uint8Array(0), true);
    }
    for (const [name, bytes] of Object.entries(noteFiles(notes))) {
      const member = new ZipPassThrough(name);
      bundle.add(member);
      member.push(bytes, true);
    }
    bundle.end();
    await flush();
  });
  await replaceFile(`${path}.json`, (file) => file.appendFile(contents));
}
