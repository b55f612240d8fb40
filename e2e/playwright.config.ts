import {defineConfig} from '@playwright/test';

import {LAUNCH_OPTIONS} from './support/browser';

/** A test's page is gone before optimised code has repaid its compiling. */
const UNOPTIMISED = [
  ...LAUNCH_OPTIONS.args,
  '--js-flags=--no-turbofan,--no-maglev,--min-semi-space-size=32',
];

export default defineConfig({
  testDir: '.',
  outputDir: process.env.E2E_OUTPUT_DIR ?? 'test-results',
  timeout: 180_000,
  expect: {timeout: 20_000},
  // `npm test` gives the screens more workers.
  workers: 1,
  fullyParallel: true,
  reporter: 'list',
  use: {launchOptions: LAUNCH_OPTIONS, actionTimeout: 30_000, screenshot: 'only-on-failure'},
  projects: [
    {name: 'sound', grep: /@audio/},
    {
      name: 'screens',
      grepInvert: /@audio/,
      use: {launchOptions: {...LAUNCH_OPTIONS, args: UNOPTIMISED}},
    },
  ],
});
