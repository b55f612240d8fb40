import {Database} from 'bun:sqlite';
import {existsSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from 'vitest';

import {CLOSE} from '@jobsite/core/protocol';

import {sqliteFile} from '../db/storage';
import {VERSION} from '../settings';
import {until} from '../testing/phone';
import {freePort} from '../testing/processes';
import {auditStore} from './testing/books';
import {
  follow,
  localArgs,
  localProcess,
  refusal,
  scratchFolder,
  succeeds,
} from './testing/commands';

test('has --help and --version, and refuses what it does not know', async () => {
  expect(await succeeds(['--version'])).toBe(`${VERSION}\n`);
  expect(await succeeds(['--help'])).toMatch(/local[^]*serve[^]*backup[^]*restore/);
  expect(await refusal(['locl'])).toContain('Did you mean local?');
  expect(await refusal(['tokens', 'grant', 'a@example.com', '1', '000'])).toContain('too many');
});

test('grants tokens, imports addresses and revokes sessions beside a running server', async () => {
  const dataDir = scratchFolder();
  const data = ['--data', dataDir];
  const foreman = await (await localProcess(dataDir)).jobsite.person();

  await succeeds(['tokens', 'grant', foreman.contact.toUpperCase(), '25', ...data]);
  await until(async () => (await foreman.api('getWallet')).pool === 25);
  expect((await foreman.api('listLedger')).items).toMatchObject([{kind: 'grant', delta: 25}]);
  expect(await refusal(['tokens', 'grant', foreman.contact, '2.5', ...data])).toContain('amount');
  expect(await refusal(['tokens', 'grant', 'x@example.com', '5', ...data])).toMatch(/account/);
  expect((await foreman.buy('tokens_10')).pool).toBe(35);

  const file = join(scratchFolder(), 'addresses.csv');
  writeFileSync(
    file,
    'LON,LAT,NUMBER,STREET,CITY\n-98.5,38.5,12,Quarry Rd,Ellinwood\n,,9,Elm St,\n',
  );
  expect(await succeeds(['places', 'import', file, ...data])).toMatch(/line 3[^]*Added 1,/);
  const {items} = await foreman.api('searchPlaces', {query: {q: '12 quarry rd'}});
  expect(items[0]).toMatchObject({lat: 38.5, lng: -98.5});

  await succeeds(['sessions', 'revoke', foreman.contact, ...data]);
  expect(await until(() => foreman.phone.closeCode)).toBe(CLOSE.signedOut);
  await expect(foreman.api('getMe')).rejects.toMatchObject({status: 401});
});

test('a mistyped folder does not become a new store', async () => {
  const dataDir = join(scratchFolder(), 'typo');
  for (const command of ['tokens grant a@example.com 5', `backup ${dataDir}.sqlite`]) {
    expect(await refusal([...command.split(' '), '--data', dataDir])).toContain('no store');
  }
  expect(existsSync(dataDir)).toBe(false);
});

test('a backup taken during writes restores to a working server', async () => {
  const [dataDir, restored] = [scratchFolder(), join(scratchFolder(), 'restored')];
  const file = join(scratchFolder(), "Monday's backup.sqlite");
  const {foreman, site, workers} = await (await localProcess(dataDir)).jobsite.open({crew: 1});
  const worker = workers[0]!;

  let backedUp = false;
  const backup = succeeds(['backup', file, '--data', dataDir]).finally(() => (backedUp = true));
  while (!backedUp) await foreman.buy('tokens_10');
  await backup;
  expect(statSync(file).mode & 0o077).toBe(0);
  await succeeds(['restore', file, '--data', restored]);

  follow(await localProcess(restored), foreman, worker);
  expect(auditStore(restored).passHolders).toEqual([worker.id]);
  expect(await foreman.balance(site)).toBe(19);
  await Promise.all([foreman.connect(), worker.connect()]);
  const said = await foreman.phone.say(site);
  expect(await worker.heard()).toEqual(said);
});

test('backup and restore never replace a file, and a damaged backup is refused', async () => {
  const [dataDir, empty] = [scratchFolder(), scratchFolder()];
  const file = join(scratchFolder(), 'backup.sqlite');
  await (await localProcess(dataDir)).stop('SIGTERM');
  await succeeds(['backup', file, '--data', dataDir]);

  expect(await refusal(['backup', file, '--data', dataDir])).toContain('exists already');
  expect(await refusal(['restore', file, '--data', dataDir])).toContain('holds a store');
  const whole = readFileSync(file);
  for (const damaged of [whole.subarray(0, whole.length / 2), 'name,trade\n', '']) {
    writeFileSync(file, damaged);
    expect(await refusal(['restore', file, '--data', empty])).toContain('not a whole backup');
  }
  expect(existsSync(sqliteFile(empty))).toBe(false);
});

test('names a store that it cannot open', async () => {
  const dataDir = scratchFolder();
  writeFileSync(sqliteFile(dataDir), 'not a database\n'.repeat(100));
  expect(await refusal(localArgs(dataDir), {PORT: '0'})).toContain(sqliteFile(dataDir));
  const DATABASE_URL = `postgres://127.0.0.1:${await freePort()}/ptt`;
  expect(await refusal(['sessions', 'revoke', 'a@example.com'], {DATABASE_URL})).toContain(
    'DATABASE_URL',
  );
});

test('refuses a second server on one store, and a store from a newer version', async () => {
  const dataDir = scratchFolder();
  const start = [...localArgs(dataDir), '--port', '0'];
  const first = await localProcess(dataDir);
  expect(await refusal(start)).toContain('Another jobsite-ptt');
  const samePort = [...localArgs(scratchFolder()), '--port', new URL(first.url).port];
  expect(await refusal(samePort)).toContain('--port');
  const METRICS_PORT = new URL(first.url).port;
  const withMetrics = await refusal(localArgs(scratchFolder()), {PORT: '0', METRICS_PORT});
  expect(withMetrics).toContain(METRICS_PORT);
  await first.stop('SIGTERM');

  const db = new Database(sqliteFile(dataDir));
  db.run('insert into migrations values (9999)');
  db.close();
  const before = readFileSync(sqliteFile(dataDir));
  expect(await refusal(start)).toContain('newer version');
  expect(readFileSync(sqliteFile(dataDir)).equals(before)).toBe(true);
});
