import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import {isBuiltin} from 'node:module';
import {join} from 'node:path';
import ts from 'typescript';
import {expect, test} from 'vitest';

import root from '../package.json' with {type: 'json'};
import {ROOT} from './root.js';

/** Relative paths, the server's own imports, the app's absolute ones, and Bun's modules. */
const NOT_A_PACKAGE = /^(\.|#|src\/|assets\/|bun(:|$))/;

const read = (...path: string[]) => readFileSync(join(ROOT, ...path), 'utf8');

function packagesImportedIn(folder: string) {
  const args = ['ls-files', '--cached', '--others', '--exclude-standard', folder];
  const names = execFileSync('git', args, {cwd: ROOT, encoding: 'utf8'})
    .split('\n')
    .filter(path => /\.(tsx?|m?js)$/.test(path) && existsSync(join(ROOT, path)))
    .flatMap(path => ts.preProcessFile(read(path), true, true).importedFiles)
    .map(({fileName}) => fileName)
    .filter(name => !isBuiltin(name) && !NOT_A_PACKAGE.test(name))
    .map(name => /^(@[^/]+\/)?[^/]+/.exec(name)![0]);
  return [...new Set(names)].sort();
}

// npm hoists every workspace's libraries to the root, so an undeclared one works until it moves.
test.for([...root.workspaces.map(name => [name, name]), ['scripts', '.']])(
  '%s imports only what its package.json declares',
  ([folder, workspace]) => {
    const {dependencies, devDependencies} = JSON.parse(read(workspace, 'package.json'));
    const declared = {...dependencies, ...devDependencies};
    expect(packagesImportedIn(folder).filter(name => !(name in declared))).toEqual([]);
  },
);
