const fs = require('node:fs');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

function removeDuplicates(mod) {
  const file = path.join(mod.modRequest.projectRoot, 'package.json');
  const manifest = JSON.parse(fs.readFileSync(file, 'utf8'));
  for (const name of Object.keys(manifest.devDependencies)) {
    delete manifest.dependencies[name];
  }
  fs.writeFileSync(file, `${JSON.stringify(manifest, null, 2)}\n`);
  return mod;
}

/**
 * Prebuild adds expo, react and react-native to `dependencies`, from where every
 * install of the command line would fetch them. They are in `devDependencies`.
 */
module.exports = (config) =>
  ['android', 'ios'].reduce(
    (it, platform) => withDangerousMod(it, [platform, removeDuplicates]),
    config
  );
