#!/usr/bin/env node
// npm starts the command on Node. It runs on Bun, where a TLS write costs about half as much.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createRequire} from 'node:module';
import {constants} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

const require = createRequire(import.meta.url);
const bunManifest = require.resolve('bun/package.json');
const bun = join(bunManifest, '..', require(bunManifest).bin.bun);
const bundled = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

const child = spawn(
  bun,
  [`--config=${bundled('../../bunfig.toml')}`, bundled('main.js'), ...process.argv.slice(2)],
  {stdio: 'inherit'},
);
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));

const [code, signal] = (await once(child, 'exit')) as [number | null, NodeJS.Signals];
process.exitCode = code ?? 128 + constants.signals[signal];
