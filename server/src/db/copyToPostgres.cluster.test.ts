import {expect, test} from 'vitest';

import {localProcess, refusal, succeeds} from '../cli/testing/commands';
import type {Settings} from '../settings';
import {scratchStore, testServer} from '../testing/testServer';
import {openStorage} from './storage';
import {FIXTURE_TIME, expectFixtureData, fixtureStore} from './testing/storedData';

/** Every row of every table, in an order that both engines share. */
async function contentsOf(store: Pick<Settings, 'dataDir' | 'databaseUrl'>) {
  const {reader, close} = await openStorage(store);
  const contents: Record<string, string[]> = {};
  for (const {name} of await reader.introspection.getTables()) {
    const rows = await reader
      .selectFrom(name as 'photos')
      .selectAll()
      .execute();
    contents[name] = rows
      .map(row => JSON.stringify({...row, jpeg: row.jpeg && Buffer.from(row.jpeg)}))
      .sort();
  }
  await close();
  return contents;
}

test('copies an embedded store whole, and only once', async () => {
  const dataDir = fixtureStore();
  const {databaseUrl} = await scratchStore();
  const embedded = await openStorage({dataDir, databaseUrl: null});
  const fix = {userId: 'walker', lat: 38.1234567891, lng: -99, accuracyM: 4.5};
  const manyPings = Array.from({length: 450}, (_, index) => ({...fix, at: FIXTURE_TIME - index}));
  await embedded.writer.insertInto('pings').values(manyPings).execute();
  await embedded.close();
  const before = await contentsOf({dataDir, databaseUrl: null});
  const copy = [['copy-to-postgres', '--data', dataDir], {DATABASE_URL: databaseUrl!}] as const;

  expect(await succeeds(...copy)).toContain('pings: 453');
  expect(await refusal(...copy)).toContain('has been used');

  expect(await contentsOf({dataDir, databaseUrl})).toEqual(before);
  expect(await contentsOf({dataDir, databaseUrl: null})).toEqual(before);
  const {url, clock} = await testServer({databaseUrl}, FIXTURE_TIME);
  await expectFixtureData(url, () => clock.now());
});

test('refuses to copy while the server could still change the store', async () => {
  const {dataDir, databaseUrl} = await scratchStore();
  await localProcess(dataDir);
  expect(
    await refusal(['copy-to-postgres', '--data', dataDir], {DATABASE_URL: databaseUrl!}),
  ).toContain('Stop it first');
});
