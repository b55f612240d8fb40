import {Database} from 'bun:sqlite';
import {expect, test} from 'vitest';

import {scratchFolder} from '../cli/testing/commands';
import {testServer} from '../testing/testServer';
import {openStorage, sqliteFile} from './storage';
import {FIXTURE_TIME, expectFixtureData, fixtureStore} from './testing/storedData';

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

test('a released migration has not been edited', async () => {
  expect(await migratedSchema(fixtureStore())).toEqual(await migratedSchema(scratchFolder()));
});
