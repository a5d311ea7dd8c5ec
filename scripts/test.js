// Runs Jest, then the browser tests. Arguments go to Jest, which then runs alone.
const fs = require('node:fs');

const { chromium } = require('@playwright/test');
const tsx = require('tsx/cjs/api');

const { npm, run } = require('./checkout');

const args = process.argv.slice(2);
run(process.execPath, [require.resolve('jest/bin/jest'), ...args]);

if (args.length === 0) {
  const { launchOptions } = tsx.require(
    '../e2e/support/chromium.ts',
    require.resolve('./test')
  );
  if (
    fs.existsSync(launchOptions.executablePath ?? chromium.executablePath())
  ) {
    npm('run', 'test:e2e');
  } else {
    console.error(
      'No Chromium found, so the browser tests were skipped. ' +
        'Install it, or set CHROMIUM_PATH.'
    );
  }
}
