import {defineConfig} from '@playwright/test';

import {LAUNCH_OPTIONS} from './support/browser';

export default defineConfig({
  testDir: '.',
  outputDir: process.env.E2E_OUTPUT_DIR ?? 'test-results',
  timeout: 180_000,
  expect: {timeout: 20_000},
  // Real-time audio needs a core to itself.
  workers: 1,
  reporter: 'list',
  use: {launchOptions: LAUNCH_OPTIONS, actionTimeout: 30_000, screenshot: 'only-on-failure'},
});
