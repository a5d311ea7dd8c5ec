#!/usr/bin/env node
const { existsSync } = require('node:fs');
const path = require('node:path');
const { pathToFileURL } = require('node:url');

const root = path.dirname(require.resolve('../package.json'));

// An installed package has no source, only the bundle made when it was packed.
const bundle = existsSync(path.join(root, 'packages'))
  ? require('../scripts/bundle-cli').currentBundle()
  : path.join(root, 'dist', 'cli');

import(pathToFileURL(path.join(bundle, 'main.mjs')).href);
