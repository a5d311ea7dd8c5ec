import { statSync } from 'node:fs';

function identityOf(path: string): string | undefined {
  const stats = statSync(path, { bigint: true, throwIfNoEntry: false });
  return stats && `${stats.dev} ${stats.ino}`;
}

/** The first of `paths` that is one of `others`, by whatever link or spelling. */
export function findSameFile(
  paths: readonly string[],
  others: readonly string[]
): string | undefined {
  const identities = new Set(others.map(identityOf));
  identities.delete(undefined);
  return paths.find((path) => identities.has(identityOf(path)));
}
