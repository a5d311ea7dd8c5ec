import { createReadStream } from 'node:fs';
import type { FileHandle } from 'node:fs/promises';

import { Zip, ZipPassThrough } from 'fflate';

/** Writes the files into an uncompressed zip, a piece at a time. */
export async function writeStoredZip(
  file: FileHandle,
  members: readonly { readonly name: string; readonly path: string }[]
): Promise<void> {
  const pending: Uint8Array[] = [];
  const flush = async (): Promise<void> => {
    for (const piece of pending.splice(0)) await file.appendFile(piece);
  };
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pending.push(piece);
  });
  for (const { name, path } of members) {
    const member = new ZipPassThrough(name);
    zip.add(member);
    for await (const piece of createReadStream(path)) {
      member.push(piece);
      await flush();
    }
    member.push(new Uint8Array(0), true);
  }
  zip.end();
  await flush();
}
