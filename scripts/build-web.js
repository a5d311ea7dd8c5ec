// Builds the web app into dist/web, unless that is up to date.
const fs = require('node:fs');
const path = require('node:path');

const { fingerprint, ROOT, runExpo } = require('./checkout');
const { addImportWorker, addServiceWorker } = require('./web-workers');

const INPUTS = [
  'src',
  'packages',
  'assets',
  'public',
  'scripts/build-web.js',
  'scripts/web-workers.js',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
  'package.json',
];
const WORKER = 'maplibre-gl-worker.mjs';
/** Named by public/manifest.json and public/index.html. */
const ICONS = ['badge.png', 'icon.png'];

const output = path.join(ROOT, 'dist', 'web');
const stamp = path.join(ROOT, 'dist', 'web.built');
const read = (file) =>
  fs.existsSync(file) ? fs.readFileSync(file, 'utf8') : '';

// Metro cannot bundle MapLibre's worker, so it is served as a plain file.
const worker = path.join(ROOT, 'public', WORKER);
const original = read(path.join(ROOT, 'node_modules/maplibre-gl/dist', WORKER));
if (read(worker) !== original) {
  fs.mkdirSync(path.dirname(worker), { recursive: true });
  fs.writeFileSync(worker, original);
}

const settings = fingerprint(
  ['.env', '.env.local'],
  JSON.stringify(
    Object.entries(process.env)
      .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
      .sort()
  )
);
const wanted = `${settings} ${fingerprint(INPUTS)}`;
const built = read(stamp);

if (built !== wanted || !fs.existsSync(output)) {
  // Built aside, so that a failed build leaves the last good one in place.
  const draft = `${output}.${process.pid}`;
  const args = ['export', '--platform', 'web', '--output-dir', draft];
  // Metro's cache would keep the old settings inlined.
  if (built && !built.startsWith(settings)) args.push('--clear');
  console.error('Building the web app. The first time takes a minute or two.');
  runExpo(...args);
  for (const icon of ICONS) {
    fs.cpSync(path.join(ROOT, 'assets/icons', icon), path.join(draft, icon));
  }
  addImportWorker(draft);
  addServiceWorker(draft);
  fs.rmSync(output, { recursive: true, force: true });
  fs.renameSync(draft, output);
  fs.writeFileSync(stamp, wanted);
}
