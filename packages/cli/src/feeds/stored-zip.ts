import { createReadStream } from 'node:fs';
import type { FileHandle } from 'node:fs/promises';

import { Zip, ZipPassThrough } from 'fflate';

/** A file on disk, or bytes, and its name in the zip. */
type Member = { readonly name: string } & (
  { readonly path: string } | { readonly bytes: Uint8Array }
);

/** Writes the members into an uncompressed zip, a piece at a time. */
export async function writeStoredZip(
  file: FileHandle,
  members: readonly Member[]
): Promise<void> {
  const pending: Uint8Array[] = [];
  const flush = async (): Promise<void> => {
    for (const piece of pending.splice(0)) await file.appendFile(piece);
  };
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pending.push(piece);
  });
  for (const source of members) {
    const member = new ZipPassThrough(source.name);
    const pieces =
      'path' in source ? createReadStream(source.path) : [source.bytes];
    zip.add(member);
    for await (const piece of pieces) {
      member.push(piece);
      await flush();
    }
    member.push(new Uint8Array(0), true);
  }
  zip.end();
  await flush();
}
