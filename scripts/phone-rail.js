// Puts the surveyed rail lines into a phone's bundle. Metro's config calls it.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { ROOT } = require('./checkout');

const BUILDS = ['run:ios', 'run:android', 'export:embed', 'export'];

/** What Expo's arguments ask for: a phone 'build', 'development' or neither. */
function phoneWorkOf([command, ...args]) {
  if (command === 'start') return 'development';
  if (!BUILDS.includes(command)) return null;
  const platforms = [
    ...args.join(' ').matchAll(/(?:^| )(?:-p|--platform)[ =](\S+)/g),
  ];
  const isWeb =
    platforms.length > 0 && platforms.every(([, name]) => name === 'web');
  return isWeb ? null : 'build';
}

/** The regions that have surveyed lines. A failure leaves the bundled ones. */
function keptLines(work) {
  const { status, stdout } = spawnSync(
    process.execPath,
    [path.join(ROOT, 'bin', 'train-timetable-map.js'), 'rail', '--json'],
    {
      // The development server takes what is there, and starts at once.
      env: {
        ...process.env,
        ...(work !== 'build' && { NO_RAIL_DOWNLOAD: '1' }),
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    }
  );
  return status === 0 ? JSON.parse(stdout) : [];
}

/**
 * Copies the lines to where Metro sees them, and writes the module that lists
 * them. Gives its path, or null if this is no phone bundle or there are none.
 */
function writeSurveyedAssets(args, folder = path.join(ROOT, 'surveyed-rail')) {
  const work = phoneWorkOf(args);
  const kept = work ? keptLines(work) : [];
  if (kept.length === 0) return null;
  fs.mkdirSync(folder, { recursive: true });
  // Builds for both platforms may run at once, and must see only whole files.
  const write = (name, content) => {
    const file = path.join(folder, name);
    fs.writeFileSync(`${file}.${process.pid}`, content);
    fs.renameSync(`${file}.${process.pid}`, file);
    return file;
  };
  const entries = kept.map(({ region, path: file, id, source }) => {
    write(`${region}.bin`, fs.readFileSync(file));
    const lines = JSON.stringify({ id, source });
    return `'${region}': { ...${lines}, asset: () => require('./${region}.bin') },`;
  });
  return write(
    'index.js',
    `export const SURVEYED_ASSETS = {\n${entries.join('\n')}\n};\n`
  );
}

module.exports = { phoneWorkOf, writeSurveyedAssets };
