import {Database} from 'bun:sqlite';
import {expect, test} from 'vitest';

import {scratchFolder} from '../cli/testing/commands';
import {testServer} from '../testing/testServer';
import {openStorage, sqliteFile} from './storage';
import {
  FIXTURE_TIME,
  FORMAT_2_TIME,
  expectFixtureData,
  expectFormat2Data,
  fixtureStore,
} from './testing/storedData';

async function migratedSchema(dataDir: string) {
  await (await openStorage({dataDir, databaseUrl: null})).close();
  const db = new Database(sqliteFile(dataDir));
  const schema = db.query('select name, sql from sqlite_master order by name').all();
  db.close();
  return schema;
}

test("the first release's store opens with all of its data", async () => {
  const {url, clock} = await testServer({dataDir: fixtureStore(), databaseUrl: null}, FIXTURE_TIME);
  await expectFixtureData(url, () => clock.now());
});

test('a store of format 2 opens whole, with its decisions covering the job', async () => {
  const {url, clock} = await testServer(
    {dataDir: fixtureStore(2), databaseUrl: null},
    FORMAT_2_TIME,
  );
  await expectFormat2Data(url, () => clock.now());
});

test.each([1, 2])('the migrations up to format %d have not been edited', async format => {
  expect(await migratedSchema(fixtureStore(format))).toEqual(await migratedSchema(scratchFolder()));
});
