// Installs the dependencies, unless node_modules already matches the lock file.
const fs = require('node:fs');
const path = require('node:path');

const { npm, ROOT } = require('./checkout');

function packagesOf(file) {
  try {
    return JSON.parse(fs.readFileSync(path.join(ROOT, file), 'utf8')).packages;
  } catch {
    return {};
  }
}

const installed = packagesOf('node_modules/.package-lock.json');
const isMissing = ([folder, wanted]) =>
  folder !== '' &&
  !wanted.optional &&
  (!installed[folder] || installed[folder].version !== wanted.version);

if (Object.entries(packagesOf('package-lock.json')).some(isMissing)) {
  console.error('Installing the dependencies.');
  // `npm pack --dry-run` and `npm install -g` would pass their flags on.
  const inPlace = ['--dry-run=false', '--global=false', '--location=project'];
  npm('ci', ...inPlace, '--include=dev', '--no-audit', '--no-fund');
}
