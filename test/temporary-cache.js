const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

/** Keeps the tests, and the commands they start, out of the user's cache folder. */
module.exports = () => {
  const folder = mkdtempSync(join(tmpdir(), 'test-cache-'));
  process.env.XDG_CACHE_HOME = folder;
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
};
