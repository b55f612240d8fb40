import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';

import {scratchStore} from '../testing/testServer';
import {openStorage} from './storage';

test('a transaction and a read can both finish within one long turn of the loop', async () => {
  const storage = await openStorage({...(await scratchStore()), databaseUrl: null});
  onTestFinished(storage.close);
  await sql`select 1`.execute(storage.reader);
  let hasTurned = false;
  setImmediate(() => (hasTurned = true));

  let read;
  void storage.writer
    .transaction()
    .execute(tx => tx.updateTable('head').set({seq: 7}).execute())
    .then(async () => (read = await storage.reader.selectFrom('head').select('seq').execute()));
  for (const giveUpAt = Date.now() + 20_000; !read && Date.now() < giveUpAt; await null)
    storage.takeReplies();
  expect({read, hasTurned}).toEqual({read: [{seq: 7}], hasTurned: false});
});
