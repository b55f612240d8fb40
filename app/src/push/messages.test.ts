import type {ServerEvent} from '@jobsite/core/protocol';
import {aNearbySite, aSite, aStanding} from 'src/testing/records';

import {TOLD_NOTHING, messagesFor} from './messages';

function messagesOf(...events: ServerEvent[]) {
  let told = TOLD_NOTHING;
  return events.flatMap(event => {
    const result = messagesFor(event, told);
    told = result.told;
    return result.messages.map(({title, body}) => `${title}. ${body}`);
  });
}

const standing = (site: object): ServerEvent => ({
  type: 'standing',
  standing: aStanding({sites: [aNearbySite(site)]}),
});

test('a worker is told of each join once, and a foreman of none', () => {
  const pending = standing({state: 'pending'});
  expect(
    messagesOf(pending, pending, standing({}), standing({joinedAt: '2027-01-05T07:00:00Z'})),
  ).toEqual([
    'You joined Mill Road. Its foreman is Dana. You are waiting for approval.',
    'You joined Mill Road. Its foreman is Dana.',
  ]);
  expect(messagesOf(standing({role: 'foreman'}), standing({state: 'offered'}))).toEqual([]);
});

test('waiting workers are announced only as they grow', () => {
  const events = [1, 1, 3, 2, 0, 1].map((pendingCount): ServerEvent => ({
    type: 'site_update',
    site: aSite({pendingCount}),
  }));
  expect(messagesOf(...events).map(text => text.split(' waiting')[0])).toEqual([
    '1 worker',
    '3 workers',
    '1 worker',
  ]);
});

test('a shortage is told once, however often the link comes back', () => {
  const shortage = (since: string): ServerEvent => ({
    type: 'out_of_tokens',
    siteId: 'site-1',
    siteName: 'Mill Road',
    since,
  });
  expect(messagesOf(shortage('Monday'), shortage('Monday'), shortage('Friday'))).toEqual(
    Array(2).fill('Out of tokens. Workers at Mill Road are off the channel until you top it up.'),
  );
});
