import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {ROOT} from './root.js';
import {run} from './run.js';

const CATALOGUE = 'app/src/i18n/es.json';
const read = (): string => readFileSync(join(ROOT, CATALOGUE), 'utf8');

const before = read();
await run('npx', ['lingui', 'extract', '--clean'], {cwd: join(ROOT, 'app')});
if (read() !== before) {
  console.error(`${CATALOGUE} did not match the app's messages. Translate those just added to it.`);
  process.exitCode = 1;
}
