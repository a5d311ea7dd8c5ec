import { randomUUID } from 'node:crypto';
import { constants, rmSync, writeFileSync } from 'node:fs';
import type { FileHandle } from 'node:fs/promises';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import { onExit } from 'signal-exit';

/** A temporary file not written to for this long lost its process. */
const ORPHANED_MS = 3_600_000;

async function removeOrphans(path: string): Promise<void> {
  for (const name of await readdir(dirname(path))) {
    const isTemporary = /^\.[\da-f-]{36}\.part$/.test(
      name.slice(basename(path).length)
    );
    if (!isTemporary || !name.startsWith(basename(path))) continue;
    const tempPath = join(dirname(path), name);
    const stats = await stat(tempPath).catch(() => null);
    if (stats && Date.now() - stats.mtimeMs > ORPHANED_MS) {
      await rm(tempPath, { force: true });
    }
  }
}

/**
 * Puts what `fill` writes at `path` in one step, so that no reader sees half a
 * file. If `fill` throws or resolves to null, or the process is told to stop,
 * the old file stays and the temporary one goes.
 */
export async function replaceFile<T>(
  path: string,
  fill: (file: FileHandle, tempPath: string) => Promise<T>
): Promise<T> {
  await mkdir(dirname(path), { recursive: true });
  await removeOrphans(path);
  const tempPath = `${path}.${randomUUID()}.part`;
  const removeExitHandler = onExit(() => rmSync(tempPath, { force: true }));
  try {
    // Made on this thread, or it could appear after a signal has removed it.
    writeFileSync(tempPath, '', { flag: 'wx' });
    const file = await open(tempPath, constants.O_WRONLY | constants.O_APPEND);
    const result = await fill(file, tempPath).finally(() => file.close());
    if (result !== null) await rename(tempPath, path);
    return result;
  } finally {
    await rm(tempPath, { force: true });
    removeExitHandler();
  }
}
