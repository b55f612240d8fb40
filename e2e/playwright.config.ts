import {defineConfig} from '@playwright/test';

import {LAUNCH_OPTIONS, LIGHT_LAUNCH_OPTIONS} from './support/browser';

export default defineConfig({
  testDir: '.',
  outputDir: process.env.E2E_OUTPUT_DIR ?? 'test-results',
  timeout: 180_000,
  expect: {timeout: 20_000},
  // `npm test` gives the screens more workers.
  workers: 1,
  fullyParallel: true,
  reporter: 'list',
  use: {actionTimeout: 30_000, screenshot: 'only-on-failure'},
  projects: [
    {name: 'sound', grep: /@audio/, use: {launchOptions: LAUNCH_OPTIONS}},
    {
      name: 'screens',
      grepInvert: /@audio/,
      use: {launchOptions: LIGHT_LAUNCH_OPTIONS, contextOptions: {reducedMotion: 'reduce'}},
    },
  ],
});
