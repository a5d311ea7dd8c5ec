import { execFileSync } from 'node:child_process';
import { existsSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

const CHANNEL = ['--override-channels', '--channel', 'conda-forge'];

/** The folder of a conda-forge package, which is installed on first use. */
export function condaPackage(
  name: string,
  version: string,
  { dependencies = false } = {}
): string {
  const folder = path.join(__dirname, '../.cache', name);
  if (existsSync(folder)) return folder;
  const partial = `${folder}.partial`;
  rmSync(partial, { recursive: true, force: true });
  const options = [...CHANNEL, ...(dependencies ? [] : ['--no-deps'])];
  try {
    execFileSync(
      'micromamba',
      [
        'create',
        '--yes',
        '--prefix',
        partial,
        ...options,
        `${name}=${version}`,
      ],
      { stdio: 'inherit' }
    );
  } catch (cause) {
    throw new Error(`Could not run micromamba to install ${name}`, { cause });
  }
  renameSync(partial, folder);
  return folder;
}
