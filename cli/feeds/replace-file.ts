import { randomUUID } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

/** A draft that has not been written to for this long lost its process. */
const ORPHANED_MS = 3_600_000;

async function removeOrphans(path: string): Promise<void> {
  for (const name of await readdir(dirname(path))) {
    const isDraft = /^\.[\da-f-]{36}\.part$/.test(
      name.slice(basename(path).length)
    );
    if (!isDraft || !name.startsWith(basename(path))) continue;
    const draft = join(dirname(path), name);
    const stats = await stat(draft).catch(() => null);
    if (stats && Date.now() - stats.mtimeMs > ORPHANED_MS) {
      await rm(draft, { force: true });
    }
  }
}

/**
 * Puts what `fill` writes at `path` in one step, so that no reader sees half a
 * file. If `fill` throws or resolves to null, the old file stays.
 */
export async function replaceFile<T>(
  path: string,
  fill: (file: FileHandle) => Promise<T>
): Promise<T> {
  await mkdir(dirname(path), { recursive: true });
  await removeOrphans(path);
  const draft = `${path}.${randomUUID()}.part`;
  try {
    const file = await open(draft, 'ax');
    const result = await fill(file).finally(() => file.close());
    if (result !== null) await rename(draft, path);
    return result;
  } finally {
    await rm(draft, { force: true });
  }
}
