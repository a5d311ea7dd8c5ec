// Exports the iOS and Android JavaScript, which catches imports that only the
// web accepts, looks for what must not reach a phone, and compiles it.
const fs = require('node:fs');
const path = require('node:path');

const { ROOT, run, runExpo } = require('./checkout');

const FORBIDDEN = {
  THREE_CJS_DEPRECATED: "three's CommonJS build, which throws in Hermes",
  'maplibre-gl-worker': "the web's map library",
};

/** The folder of Hermes' compiler, for the machines that it is shipped for. */
const COMPILER = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
}[`${process.platform} ${process.arch}`];

function compile(file) {
  const home = path.dirname(require.resolve('hermes-compiler/package.json'));
  const hermesc = path.join(home, 'hermesc', COMPILER, 'hermesc');
  run(hermesc, ['-emit-binary', '-w', '-O0', '-out', `${file}.hbc`, file]);
}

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
  const files = fs.readdirSync(folder).map((name) => path.join(folder, name));
  const code = files.map((file) => fs.readFileSync(file, 'utf8')).join('');
  if (COMPILER) files.forEach(compile);
  for (const [marker, what] of Object.entries(FORBIDDEN)) {
    if (!code.includes(marker)) continue;
    console.error(`The ${platform} bundle contains ${what}.`);
    process.exitCode = 1;
  }
}
