import { randomUUID } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

/**
 * Puts what `fill` writes at `path` in one step, so that no reader sees half a
 * file. If `fill` throws or resolves to null, the old file stays.
 */
export async function replaceFile<T>(
  path: string,
  fill: (file: FileHandle) => Promise<T>
): Promise<T> {
  await mkdir(dirname(path), { recursive: true });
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
