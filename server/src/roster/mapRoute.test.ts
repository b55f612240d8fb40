import {randomUUID} from 'node:crypto';
import {gunzipSync} from 'node:zlib';
import {expect, test} from 'vitest';

import {testServer} from '../testing/testServer';
import {SharedJson} from './sharedJson';

test('a shared body is whole JSON with each reader’s own fields, gzipped or not', async () => {
  const shared = {members: Array.from({length: 3000}, () => `Zoë ${randomUUID()}`)};
  const body = new SharedJson(shared);
  const gzipped = await body.gzipped();
  for (const own of [{groups: []}, {groups: ['屋根']}]) {
    for (const json of [await body.plain(own).text(), gunzipSync(await gzipped(own).bytes())]) {
      expect(JSON.parse(`${json}`)).toEqual({...shared, ...own});
    }
  }
});

test('people who ask for a map together each get what they would alone', async () => {
  const {jobsite} = await testServer();
  const {foreman, site, workers} = await jobsite.open({crew: 4, approvalRequired: true});
  await foreman.decide(site, 'approve', workers[0], workers[1]);
  const body = {name: 'Roofing', colour: '#336699', memberIds: [workers[0].id]};
  await foreman.api('createGroup', {id: site.id, body});

  const people = [foreman, ...workers];
  const mapOf = person => person.api('getMap', {id: site.id});
  const alone = [];
  for (const person of people) alone.push(await mapOf(person));
  expect(alone.map(({groups}) => groups.length)).toEqual([1, 1, 0, 0, 0]);
  expect(alone.map(({members}) => members.length)).toEqual([5, 5, 5, 1, 1]);

  const fourTimes = list => [list, list, list, list].flat();
  expect(await Promise.all(fourTimes(people).map(mapOf))).toEqual(fourTimes(alone));
});
