import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** A path from the root of the checkout, or of the installed package. */
export function inPackage(...path: string[]): string {
  let root = __dirname;
  while (!existsSync(join(root, 'assets'))) {
    if (root === dirname(root)) {
      throw new Error(
        `No folder above ${__dirname} has assets/. Install the package again.`
      );
    }
    root = dirname(root);
  }
  return join(root, ...path);
}
