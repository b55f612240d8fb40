import {randomUUID} from 'node:crypto';
import {expect, onTestFinished, test} from 'vitest';

import {several} from '../testing/phone';
import {testServer} from '../testing/testServer';
import {postSigned} from './signedHook';
import {listen} from './testing/listen';

const secret = 'sixteen-characters';
const register = (person, platform, pttToken) =>
  person.api('registerDevice', {body: {id: randomUUID(), platform, pttToken}});

test("the wake hook is told of the recipients' iPhones, and the call does not wait", async () => {
  const hook = await listen(() => new Promise(() => {}));
  onTestFinished(hook.close);
  const {jobsite} = await testServer({wakeHook: {url: hook.url, secret}});
  const {foreman, site, workers} = await jobsite.open({crew: 4, name: 'Dock "B"'});
  const [called, android, lender, borrower] = workers;
  await register(foreman, 'ios', 'speaker');
  await register(called, 'ios', 'called');
  await register(android, 'android', 'android');
  await register(lender, 'ios', 'changed hands');
  await register(borrower, 'ios', 'changed hands');

  await foreman.phone.say(site, several(called, android, lender));
  expect(await called.heard()).toHaveLength(10);
  await expect.poll(() => hook.received).toHaveLength(1);
  expect(JSON.parse(hook.received[0].body)).toEqual({
    type: 'call',
    transmissionId: (await foreman.log(site))[0].id,
    siteId: site.id,
    siteName: 'Dock "B"',
    speakerName: 'Foreman',
    pttTokens: ['called'],
  });
});

test('a redirect is a failure, and is not followed', async () => {
  const hook = await listen(() => ({status: 307, headers: {location: '/elsewhere'}}));
  onTestFinished(hook.close);
  await expect(postSigned({url: hook.url, secret}, {})).rejects.toThrow('answered 307');
  expect(hook.received).toHaveLength(1);
});
