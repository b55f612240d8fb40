import {chromium} from '@playwright/test';
import {execFile} from 'node:child_process';
import {cpSync, existsSync, readdirSync, writeFileSync} from 'node:fs';
import {isBuiltin} from 'node:module';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {expect, onTestFinished, test} from 'vitest';

import {LAUNCH_OPTIONS} from '../e2e/support/browser';
import manifest from '../package.json' with {type: 'json'};
import {scratchFolder, serverProcess, succeeds} from '../server/src/cli/testing/commands';
import {only} from '../server/src/testing/phone';
import {buildServer} from './buildServer';
import {ROOT} from './root.js';

/** A git install also installs the app's tools, and builds the web app. */
const INSTALL_MS = 30 * 60_000;

async function shell(cwd: string, program: string, ...args: string[]) {
  // Vitest's own NODE_ENV is not what a user's shell has.
  const {NODE_ENV, ...env} = process.env;
  const {stdout} = await promisify(execFile)(program, args, {cwd, env, maxBuffer: Infinity});
  return stdout;
}

async function tarball() {
  const folder = scratchFolder();
  await shell(ROOT, 'npm', 'pack', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]!);
}

/** A repository of the work tree as it stands, committed or not. */
async function gitUrl() {
  const folder = scratchFolder();
  const listed = await shell(ROOT, 'git', 'ls-files', '-z', '-co', '--exclude-standard');
  for (const path of listed.split('\0').filter(path => path && existsSync(join(ROOT, path)))) {
    cpSync(join(ROOT, path), join(folder, path));
  }
  const author = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
  await shell(folder, 'git', 'init');
  await shell(folder, 'git', 'add', '.');
  await shell(folder, 'git', ...author, 'commit', '--no-gpg-sign', '--no-verify', '-m', 'Test');
  return `git+${pathToFileURL(folder)}`;
}

async function expectSignInPage(url: string) {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  const faults: string[] = [];
  page.on('pageerror', error => faults.push(error.message));
  page.on('response', reply => reply.status() >= 400 && faults.push(reply.url()));
  await page.goto(url);
  await page.getByRole('button', {name: 'Try the demo site'}).waitFor({timeout: 60_000});
  expect(faults).toEqual([]);
}

test('depends on just its runtime and the libraries that the server imports', async () => {
  const imported = (await buildServer())
    .filter(path => !isBuiltin(path) && !/^(bun:|server\/dist\/)/.test(path))
    .map(path => /^(@[^/]+\/)?[^/]+/.exec(path)![0]);
  expect(new Set(Object.keys(manifest.dependencies))).toEqual(new Set([...imported, 'bun']));
});

test.for([
  {from: 'npm pack', source: tarball},
  {from: 'a git URL', source: gitUrl},
])('installs from $from and runs the main job', {timeout: INSTALL_MS}, async ({source}) => {
  const project = scratchFolder();
  writeFileSync(join(project, 'package.json'), '{"allowScripts": {"bun": true}}');
  await shell(project, 'npm', 'install', '--prefer-offline', await source());
  const command = [join(project, 'node_modules/.bin/jobsite-ptt')];
  expect(await succeeds(['--version'], {}, command)).toBe(`${manifest.version}\n`);
  expect(existsSync(join(project, 'node_modules/react'))).toBe(false);

  const {url, jobsite} = await serverProcess(['local', '--data', scratchFolder()], {}, command);
  await expectSignInPage(url);
  const {foreman, site, workers} = await jobsite.open({crew: 2});
  const said = await foreman.phone.say(site, only(workers[0]!));
  expect(await workers[0]!.heard()).toEqual(said);
  expect(await workers[1]!.heard()).toEqual([]);
  const {items} = await foreman.api('searchPlaces', {query: {q: 'Wichita'}});
  expect(items[0]!.label).toContain('Wichita');
});
