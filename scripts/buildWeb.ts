import {createHash} from 'node:crypto';
import {existsSync, readFileSync, readdirSync, renameSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';

import {ROOT} from './root.js';
import {run} from './run.js';

const OUTPUT = join(ROOT, 'app/dist');
const DRAFT = join(ROOT, 'app/.expo/web-export');
const STAMP = join(OUTPUT, '.inputs');
const SOURCES = ['app', 'core'];
const NOT_INPUT = /^(node_modules|dist|\.expo|ios|android)$|\.test\.tsx?$|\.tsbuildinfo$/;

function filesUnder(folder: string): string[] {
  return readdirSync(join(ROOT, folder), {withFileTypes: true})
    .filter(({name}) => !NOT_INPUT.test(name))
    .flatMap(entry => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path) : [path];
    });
}

/** Expo writes `EXPO_PUBLIC_` variables into the bundle, so they are inputs too. */
const publicVariables = (): string =>
  JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')));

function hashOfInputs(): string {
  const hash = createHash('sha256').update(publicVariables());
  for (const path of ['package-lock.json', ...SOURCES.flatMap(filesUnder)].sort()) {
    hash.update(path).update(readFileSync(join(ROOT, path)));
  }
  return hash.digest('hex');
}

/** Done once here, so that serving the app costs the radio no CPU. */
function precompress(folder: string): void {
  for (const name of readdirSync(folder, {recursive: true, encoding: 'utf8'})) {
    const path = join(folder, name);
    if (/\.(js|css|ttf)$/.test(name))
      writeFileSync(`${path}.gz`, gzipSync(readFileSync(path), {level: 9}));
  }
}

/** Exports the web app to app/dist, unless nothing has changed since the last export. */
export async function buildWeb(): Promise<void> {
  const inputs = hashOfInputs();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === inputs) return;

  console.log('Building the web app. This takes about a minute, and only after a change.');
  await run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', DRAFT], {
    cwd: join(ROOT, 'app'),
    env: {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production'},
  });
  precompress(DRAFT);
  rmSync(OUTPUT, {recursive: true, force: true});
  renameSync(DRAFT, OUTPUT);
  writeFileSync(STAMP, inputs);
}
