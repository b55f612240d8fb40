import {Database} from 'bun:sqlite';
import {sql} from 'kysely';
import {test} from 'vitest';

import {scratchStore, testServer} from '../testing/testServer';
import {initial} from './migrations/001-initial';
import {byPerson} from './migrations/002-by-person';
import {openPostgres} from './postgres';
import {sqliteFile} from './storage';
import {FORMAT_2_TIME, expectFormat2Data, fixtureStore} from './testing/storedData';

test('a PostgreSQL store of format 2 opens whole', async () => {
  const {databaseUrl} = await scratchStore();
  const {writer, reader, close} = openPostgres(databaseUrl);
  await initial(writer, 'postgres');
  await byPerson(writer);
  await sql`create table migrations (version integer primary key); delete from head`.execute(
    writer,
  );
  const released = new Database(sqliteFile(fixtureStore(2)));
  for (const [table] of released
    .query("select name from sqlite_master where type = 'table'")
    .values()) {
    const rows = released.query(`select * from "${table}"`).all();
    if (rows.length > 0) await writer.insertInto(table).values(rows).execute();
  }
  await Promise.all([writer.destroy(), reader.destroy(), close(), released.close()]);

  const {url, clock} = await testServer({databaseUrl}, FORMAT_2_TIME);
  await expectFormat2Data(url, () => clock.now());
});
