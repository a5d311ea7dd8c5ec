// Bundles the web app's workers into an export.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const { ROOT } = require('./checkout');

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

function bundle(entry, outfile, define) {
  require('esbuild').buildSync({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outfile,
    define,
    bundle: true,
    minify: true,
    target: 'es2022',
    logLevel: 'error',
  });
}

/** With `integrity`, a release that is only half uploaded is not installed. */
function listFiles(folder) {
  return fs
    .readdirSync(folder, { recursive: true })
    .filter((name) => fs.statSync(path.join(folder, name)).isFile())
    .sort()
    .map((name) => {
      const hash = createHash('sha256')
        .update(fs.readFileSync(path.join(folder, name)))
        .digest('base64');
      return {
        url: `/${name.replaceAll(path.sep, '/')}`,
        revision: NAMED_BY_CONTENT.test(name) ? null : hash,
        integrity: `sha256-${hash}`,
      };
    });
}

const addImportWorker = (folder) =>
  bundle(
    'src/features/timetable/data/import-worker.ts',
    path.join(folder, 'import-worker.js'),
    // The settings are for downloads, which the page makes.
    { 'process.env': '{}' }
  );

/** It keeps the files that the folder has now, so it is added last. */
const addServiceWorker = (folder) =>
  bundle(
    'src/core/offline/service-worker.ts',
    path.join(folder, 'service-worker.js'),
    { RELEASE_FILES: JSON.stringify(listFiles(folder)) }
  );

module.exports = { addImportWorker, addServiceWorker };
