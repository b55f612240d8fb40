import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from 'vitest';

import {VARIABLES, VERSION} from '../server/src/settings';
import {describeApi} from './describeApi';
import {ROOT} from './root.js';

const read = (path: string) => readFileSync(join(ROOT, path), 'utf8');

test('docs/openapi.json is what `npm run openapi` writes', () => {
  expect(JSON.parse(read('docs/openapi.json'))).toEqual(JSON.parse(describeApi()));
});

test('the deployment page lists every setting', () => {
  const page = read('docs/deployment.md');
  expect(VARIABLES.filter(name => !page.includes(`\`${name}\``))).toEqual([]);
});

test('the changelog has this version', () => {
  expect(read('CHANGELOG.md')).toContain(`\n## ${VERSION}`);
});
