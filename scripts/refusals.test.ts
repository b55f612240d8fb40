import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from 'vitest';

import {ROOT} from './root.js';

const read = (...path: string[]) => readFileSync(join(ROOT, ...path), 'utf8');

test("the app has its own words for each of the server's refusals", () => {
  const codes = readdirSync(join(ROOT, 'server/src'), {recursive: true, encoding: 'utf8'})
    .filter(path => /(?<!\.test)\.ts$/.test(path))
    .flatMap(path => [...read('server/src', path).matchAll(/ApiError\(\s*\d+,\s*'(\w+)'/g)])
    .map(([, code]) => code);
  const words = read('app/src/apis/refusals.ts');
  expect(codes).toContain('wrong_code');
  expect(codes.filter(code => !new RegExp(` ${code}: msg|=== '${code}'`).test(words))).toEqual([]);
});
