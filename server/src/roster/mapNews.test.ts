import {expect, test} from 'vitest';

import {testServer} from '../testing/testServer';
import {MapNews, isSuperseded} from './mapNews';

test('a phone that hides the map keeps its own news, and a foreman keeps all of it', async () => {
  const {jobsite, services, clock} = await testServer();
  const {foreman, site, workers} = await jobsite.open({crew: 2});
  const [subject, other] = workers;
  const {state} = services.live;
  const news = new MapNews(site.id);
  news.noteMember(state.membership(site.id, subject.id), 'public');
  const drops = (person, access, mapId) =>
    news
      .rosterFrames({state, now: clock.now(), isConnected: () => true}, access, false)
      .map(frame => isSuperseded(frame, person.id, mapId));

  expect(drops(other, 'crew', null)).toEqual([true]);
  expect(drops(subject, 'crew', null)).toEqual([false]);
  expect(drops(subject, 'crew', site.id)).toEqual([true]);
  for (const mapId of [null, site.id]) expect(drops(foreman, 'foreman', mapId)).toEqual([false]);
});
