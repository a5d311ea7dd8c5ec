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

/**
 * For `npm install -g GIT-URL`, npm means to install the dependencies of its
 * temporary clone, but inherits `-g`: it sets the package's folder aside and
 * links to the clone, which it later deletes. This puts the folder back.
 */
function undoGlobalLink() {
  const name = process.env.npm_package_name;
  const modules = path.join(
    process.env.npm_config_global_prefix,
    process.platform === 'win32' ? '' : 'lib',
    'node_modules'
  );
  const folder = path.join(modules, name);
  const aside = fs
    .readdirSync(modules)
    .find((it) => it.startsWith(`.${name}-`));
  if (!aside || !fs.lstatSync(folder).isSymbolicLink()) return;
  fs.unlinkSync(folder);
  fs.renameSync(path.join(modules, aside), folder);
}

const isGitClone = Boolean(process.env._PACOTE_NO_PREPARE_);
if (isOwnInstall && isGitClone && process.env.npm_config_global === 'true') {
  undoGlobalLink();
} else if (!isOwnInstall) {
  run(process.execPath, [require.resolve('./install')]);
  run(process.execPath, [require.resolve('./build-web')]);
  const bundle = path.join(ROOT, 'dist', 'cli');
  fs.rmSync(bundle, { recursive: true, force: true });
  require('./bundle-cli').bundleInto(bundle);
}
