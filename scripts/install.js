// Plain JavaScript, since it runs before anything that could compile TypeScript is installed.
import {createHash} from 'node:crypto';
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {ROOT} from './root.js';
import {run} from './run.js';

const STAMP = join(ROOT, 'node_modules/.installed-for');

const wanted = () =>
  createHash('sha256')
    .update(readFileSync(join(ROOT, 'package-lock.json')))
    .digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== wanted()) {
  console.log('Installing, then building. The first time takes a few minutes.');
  const command = existsSync(join(ROOT, 'node_modules')) ? 'install' : 'ci';
  await run('npm', [command, '--include=dev']);
  writeFileSync(STAMP, wanted());
}
