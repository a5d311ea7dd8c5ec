// Bundles the command line, so that it starts without compiling TypeScript.
const fs = require('node:fs');
const path = require('node:path');

const { dependencies } = require('../package.json');
const { fingerprint, ROOT } = require('./checkout');

const BUNDLES = path.join(ROOT, 'dist', 'cli-cache');
const INPUTS = ['packages', 'package.json', 'package-lock.json'];

/** A command that is still running may yet load a chunk of an older bundle. */
const KEEP_MS = 86_400_000;

const COMMON_JS = `
import { createRequire as __createRequire } from 'node:module';
import { fileURLToPath as __pathOf } from 'node:url';
const require = __createRequire(import.meta.url);
const __dirname = __pathOf(new URL('.', import.meta.url));`;

/** Each `import()` becomes a chunk, so a command loads only what it uses. */
function bundleInto(outdir) {
  require('esbuild').buildSync({
    absWorkingDir: ROOT,
    entryPoints: ['packages/cli/src/main.ts'],
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    minifyWhitespace: true,
    // Native code. All else is bundled, at the versions that were tested.
    external: Object.keys(dependencies),
    banner: { js: COMMON_JS },
    logLevel: 'error',
  });
}

/** The folder of the bundle for the source as it is now, built if need be. */
function currentBundle() {
  const folder = path.join(BUNDLES, fingerprint(INPUTS));
  if (fs.existsSync(folder)) return folder;
  const draft = `${folder}.${process.pid}`;
  bundleInto(draft);
  try {
    fs.renameSync(draft, folder);
  } catch (error) {
    // Fine if another command built the same bundle in the meantime.
    if (!fs.existsSync(folder)) throw error;
  }
  for (const name of fs.readdirSync(BUNDLES)) {
    const other = path.join(BUNDLES, name);
    const stats = fs.statSync(other, { throwIfNoEntry: false });
    if (other === draft || Date.now() - stats?.mtimeMs > KEEP_MS) {
      if (other !== folder) fs.rmSync(other, { recursive: true, force: true });
    }
  }
  return folder;
}

module.exports = { bundleInto, currentBundle };
