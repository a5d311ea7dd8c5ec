import { resolve } from 'node:path';

import { defineConfig } from '@playwright/test';

import { launchOptions } from './e2e/support/chromium';

const port = Number(process.env.E2E_PORT ?? 8090);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKERS ?? 1),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL,
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    // Each test would store the whole app. offline.spec.ts allows it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npm run -s build:web && npm run -s cli -- serve --port ${port}`,
    url: baseURL,
    timeout: 600_000,
    env: {
      // Given any folder, even one without feeds, the server contacts no publisher.
      FEEDS_DIR: process.env.FEEDS_DIR ?? 'e2e/support',
      XDG_CACHE_HOME: resolve('dist/e2e-cache'),
    },
  },
});
