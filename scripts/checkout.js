// What the scripts share. It runs before anything is installed: Node only.
const { spawnSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.dirname(require.resolve('../package.json'));

/** Changes when any file under `inputs`, tests aside, or `extra` does. */
function fingerprint(inputs, extra = '') {
  const hash = createHash('sha256').update(extra);
  const visit = (file) => {
    const stats = fs.statSync(file, { throwIfNoEntry: false });
    if (stats?.isDirectory()) {
      for (const name of fs.readdirSync(file)) visit(path.join(file, name));
    } else if (stats && !/\.test\.tsx?$/.test(file)) {
      hash.update(`${file} ${stats.size} ${stats.mtimeMs}\n`);
    }
  };
  for (const input of inputs) visit(path.join(ROOT, input));
  return hash.digest('hex').slice(0, 16);
}

/**
 * Runs a program in the checkout, and exits if it fails. All that it prints goes
 * to standard error, since `npm pack --json` shares our standard output.
 */
function run(program, args, env = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: ['inherit', process.stderr, process.stderr],
  });
  if (error) console.error(error.message);
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs the npm that started this script. */
const npm = (...args) =>
  run(process.execPath, [process.env.npm_execpath, ...args]);

const runExpo = (...args) =>
  run(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    NODE_ENV: 'production',
  });

module.exports = { fingerprint, npm, ROOT, run, runExpo };
