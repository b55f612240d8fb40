import {defineConfig} from '@playwright/test';

import {LAUNCH_OPTIONS} from './support/browser';

export default defineConfig({
  testDir: '.',
  outputDir: process.env.E2E_OUTPUT_DIR ?? 'test-results',
  timeout: 180_000,
  expect: {timeout: 20_000},
  // Tests tagged @audio run one at a time. `npm test` gives the others more workers.
  workers: 1,
  fullyParallel: true,
  reporter: 'list',
  use: {launchOptions: LAUNCH_OPTIONS, actionTimeout: 30_000, screenshot: 'only-on-failure'},
});
