// Exports the iOS and Android JavaScript, which catches imports that only the
// web accepts, and looks for what must not reach a phone.
const fs = require('node:fs');
const path = require('node:path');

const { ROOT, runExpo } = require('./checkout');

const FORBIDDEN = {
  THREE_CJS_DEPRECATED: "three's CommonJS build, which throws in Hermes",
  'maplibre-gl-worker': "the web's map library",
};

const output = path.join(ROOT, 'dist', 'phones');
const platforms = ['ios', 'android'];
runExpo(
  'export',
  ...platforms.flatMap((platform) => ['--platform', platform]),
  '--no-bytecode',
  '--no-minify',
  '--output-dir',
  output
);

for (const platform of platforms) {
  const folder = path.join(output, '_expo', 'static', 'js', platform);
  const code = fs
    .readdirSync(folder)
    .map((name) => fs.readFileSync(path.join(folder, name), 'utf8'))
    .join('');
  for (const [marker, what] of Object.entries(FORBIDDEN)) {
    if (!code.includes(marker)) continue;
    console.error(`The ${platform} bundle contains ${what}.`);
    process.exitCode = 1;
  }
}
