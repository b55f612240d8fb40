import {expect, test} from 'vitest';

import {testServer} from '../testing/testServer';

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
