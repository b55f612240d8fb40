import {once} from 'node:events';
import {request} from 'node:http';
import {expect, test} from 'vitest';

import {LIMITS} from '@jobsite/core/protocol';

import {testServer} from '../testing/testServer';

const ping = {lat: 38, lng: -99, accuracyM: 5, at: '2026-06-01T15:00:00Z'};

test.each([
  ['broken JSON', '/pings', '{"pings":', 400, /JSON/],
  ['a poisoned prototype', '/pings', '{"__proto__":{"pings":[]}}', 400, /^pings: .*undefined/],
  ['deep nesting', '/pings', '['.repeat(100_000) + ']'.repeat(100_000), 400, /expected object/],
  [
    'a body past the limit',
    '/pings',
    JSON.stringify({pad: 'x'.repeat(LIMITS.bodyBytes)}),
    413,
    /too large/,
  ],
  ['501 pings', '/pings', JSON.stringify({pings: Array(501).fill(ping)}), 400, /^pings: .*500/],
  [
    'a date that is no date',
    '/pings',
    JSON.stringify({pings: [{...ping, at: 'today'}]}),
    400,
    /^pings.0.at: Not an ISO/,
  ],
  ['an id that is no id', '/sites/1%27/groups', '{}', 404, /No such/],
  ['an unknown route', '/nothing', '{}', 404, /No such route/],
])('%s gets a clear refusal', async (_, path, body, status, message) => {
  const {url, jobsite} = await testServer();
  const {token} = await jobsite.person();
  const headers = {authorization: `Bearer ${token}`, 'content-type': 'application/json'};
  const reply = await fetch(url + path, {method: 'POST', headers, body});
  expect([reply.status, await reply.json()]).toEqual([
    status,
    {code: expect.any(String), message: expect.stringMatching(message)},
  ]);
});

test('a body that a stranger’s page could post without asking is refused', async () => {
  const {url} = await testServer();
  const headers = {'content-type': 'text/plain'};
  const body = '{"contact":"ana@example.com"}';
  expect((await fetch(`${url}/auth/code`, {method: 'POST', headers, body})).status).toBe(415);
});

test('a body with no stated length is refused once it passes the limit', async () => {
  const {url} = await testServer();
  const headers = {'content-type': 'application/json', 'transfer-encoding': 'chunked'};
  const posting = request(`${url}/auth/code`, {method: 'POST', headers});
  posting.on('error', () => undefined).write(' '.repeat(LIMITS.bodyBytes + 1));
  expect((await once(posting, 'response'))[0].statusCode).toBe(413);
  posting.destroy();
});

test('the real service limits requests per user, and not per address', async () => {
  const {jobsite, services} = await testServer();
  const [eager, other] = [await jobsite.person(), await jobsite.person()];
  services.settings.mode = 'serve';
  const replies = await Promise.allSettled(Array.from({length: 610}, () => eager.standing()));
  expect(replies.filter(({reason}) => reason?.code === 'rate_limited')).toHaveLength(10);
  expect((await other.standing()).status).toBe('outside');
});

test('no cache may keep a reply, whether a route writes it or leaves that to the API', async () => {
  const {url, jobsite} = await testServer();
  const {foreman, site} = await jobsite.open({crew: 1});
  const headers = {authorization: `Bearer ${foreman.token}`};
  for (const path of [`/sites/${site.id}`, `/sites/${site.id}/map`]) {
    const reply = await fetch(url + path, {headers});
    expect([reply.status, reply.headers.get('cache-control')]).toEqual([200, 'no-store']);
  }
});
