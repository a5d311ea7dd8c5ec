import { randomUUID } from 'node:crypto';
import { constants, rmSync, writeFileSync } from 'node:fs';
import type { FileHandle } from 'node:fs/promises';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import { onExit } from 'signal-exit';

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
 * file. If `fill` throws or resolves to null, or the process is told to stop,
 * the old file stays and the draft goes.
 */
export async function replaceFile<T>(
  path: string,
  fill: (file: FileHandle, draft: string) => Promise<T>
): Promise<T> {
  await mkdir(dirname(path), { recursive: true });
  await removeOrphans(path);
  const draft = `${path}.${randomUUID()}.part`;
  const forgetDraft = onExit(() => rmSync(draft, { force: true }));
  try {
    // Made on this thread, or it could appear after a signal has removed it.
    writeFileSync(draft, '', { flag: 'wx' });
    const file = await open(draft, constants.O_WRONLY | constants.O_APPEND);
    const result = await fill(file, draft).finally(() => file.close());
    if (result !== null) await rename(draft, path);
    return result;
  } finally {
    await rm(draft, { force: true });
    forgetDraft();
  }
}
