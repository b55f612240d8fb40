import {build} from 'esbuild';
import {mkdir, readdir, rename, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';

import {ROOT} from './root.js';

const OUTPUT = join(ROOT, 'server/dist');
const ENTRY_POINTS = {
  cli: 'server/src/cli/launch.ts',
  main: 'server/src/cli/main.ts',
  sqliteWorker: 'server/src/db/sqliteWorker.ts',
  planConverter: 'server/src/plans/converter.ts',
};

/** A build leaves earlier chunks for any server still running, but a package must not hold them. */
export async function removeServerBundles(): Promise<void> {
  await mkdir(OUTPUT, {recursive: true});
  for (const name of await readdir(OUTPUT)) if (name.endsWith('.js')) await rm(join(OUTPUT, name));
}

/** Bundles the server with core, leaves libraries to npm, and returns the imports so left. */
export async function buildServer(): Promise<string[]> {
  const {outputFiles, metafile} = await build({
    absWorkingDir: ROOT,
    entryPoints: ENTRY_POINTS,
    outdir: OUTPUT,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // A library that a setting turns on is then loaded only when it is on.
    splitting: true,
    chunkNames: '[name]-[hash]',
    packages: 'external',
    external: ['#*'],
    alias: {'@jobsite/core': join(ROOT, 'core/src')},
    metafile: true,
    write: false,
    logLevel: 'silent',
  });
  for (const {path, contents} of outputFiles) {
    // A server or test that starts meanwhile must never load half a file.
    const draft = `${path}.${process.pid}`;
    await mkdir(dirname(path), {recursive: true});
    await writeFile(draft, contents, {mode: 0o755});
    await rename(draft, path);
  }
  return Object.values(metafile.outputs).flatMap(({imports}) => imports.map(({path}) => path));
}
