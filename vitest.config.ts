import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vitest/config';

const CLUSTER_TESTS = 'server/**/*.cluster.test.ts';
const PACKAGE_TESTS = 'scripts/*.package.test.ts';
// These start the command on embedded stores of their own, so PostgreSQL changes nothing in them.
const EMBEDDED_ONLY = process.env.TEST_DATABASE_URL ? ['server/src/cli/**'] : [];
const globalSetup = 'scripts/testing/buildForTests.ts';

export default defineConfig({
  // Bun would swap in its own client, and the server's sockets should meet an independent one.
  resolve: {alias: {ws: fileURLToPath(new URL('node_modules/ws', import.meta.url))}},
  test: {
    testTimeout: 180_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 20_000}},
    projects: [
      {extends: true, test: {name: 'core', include: ['core/**/*.test.ts']}},
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/**/*.test.ts'],
          exclude: [CLUSTER_TESTS, ...EMBEDDED_ONLY, '**/node_modules/**'],
          globalSetup,
        },
      },
      {
        extends: true,
        test: {name: 'docs', include: ['scripts/*.test.ts'], exclude: [PACKAGE_TESTS]},
      },
      {extends: true, test: {name: 'cluster', include: [CLUSTER_TESTS], globalSetup}},
      {extends: true, test: {name: 'package', include: [PACKAGE_TESTS]}},
    ],
  },
});
