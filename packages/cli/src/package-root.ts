import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** A path inside this package, whether it runs from source or bundled. */
export function inPackage(...path: string[]): string {
  let root = __dirname;
  while (!existsSync(join(root, 'package.json'))) root = dirname(root);
  return join(root, ...path);
}
