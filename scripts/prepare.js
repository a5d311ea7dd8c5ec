// Builds what an installed package needs: the web app and the command line.
// npm runs this for `npm pack` and for an install from a git URL, but also
// after every install in a checkout, where it has nothing to do.
const fs = require('node:fs');
const path = require('node:path');

const { ROOT, run } = require('./checkout');

const command = process.env.npm_command;
const project = process.env.npm_config_local_prefix;
const isOwnInstall =
  !['pack', 'publish', 'run', 'run-script'].includes(command) &&
  path.resolve(project ?? ROOT) === ROOT;

if (!isOwnInstall) {
  run(process.execPath, [require.resolve('./install')]);
  run(process.execPath, [require.resolve('./build-web')]);
  const bundle = path.join(ROOT, 'dist', 'cli');
  fs.rmSync(bundle, { recursive: true, force: true });
  require('./bundle-cli').bundleInto(bundle);
}
