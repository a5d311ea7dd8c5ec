import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';

import { Zip, ZipPassThrough } from 'fflate';

import type { ShelvedZip } from './feed-shelf';
import { replaceFile } from './replace-file';

/** Keeps `path` a stored zip with one member `<id>.zip` for each feed. */
export async function bundleZips(
  zips: readonly ShelvedZip[],
  path: string
): Promise<void> {
  const members = await Promise.all(zips.map((zip) => stat(zip.path)));
  const made = await stat(path).catch(() => null);
  if (made && members.every(({ mtimeMs }) => mtimeMs <= made.mtimeMs)) return;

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
    bundle.end();
    await flush();
  });
}
