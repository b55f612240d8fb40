import {Database} from 'bun:sqlite';
import {expect, test} from 'vitest';

import {nodeApi} from '../../nodeClient';
import {testServer} from '../../testing/testServer';
import {sqliteFile} from '../storage';
import {FORMAT_2_TIME, fixtureStore} from '../testing/storedData';

test("a site picked in format 2 is an own job, so another owner's fence is still only offered", async () => {
  const dataDir = fixtureStore(2);
  const db = new Database(sqliteFile(dataDir));
  db.run(`update presences set "pickedSiteId" = "activeSiteId"
      where id = (select id from users where "displayName" = 'Pending');
    update sites set lat = 38, "ownerId" = (select id from users where "displayName" = 'Departed')
      where name = 'Dry Lot'`);
  db.close();

  const {url, clock} = await testServer({dataDir, databaseUrl: null}, FORMAT_2_TIME);
  const body = {contact: 'pending@example.com', code: '000000'};
  const api = nodeApi(url, (await nodeApi(url)('verifyCode', {body})).token);
  const at = new Date(clock.now()).toISOString();
  await api('sendPings', {body: {pings: [{lat: 38, lng: -99, accuracyM: 5, at}]}});
  expect((await api('getStanding')).sites).toMatchObject([
    {name: 'Mill Road', state: 'pending'},
    {name: 'Dry Lot', state: 'offered'},
  ]);
});
