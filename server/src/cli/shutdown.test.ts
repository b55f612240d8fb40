import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {Agent, type IncomingMessage, request} from 'node:http';
import {expect, test} from 'vitest';

import {sqliteFile} from '../db/storage';
import type {Person} from '../testing/jobsite';
import {speech, until} from '../testing/phone';
import {follow, localProcess, scratchFolder} from './testing/commands';

const GOING_AWAY = 1001;

/** A request that the server has begun on, with its body still to come. */
async function beginRenaming({url, token}: Person) {
  const renaming = request(`${url}/me`, {
    method: 'PATCH',
    agent: new Agent({keepAlive: true}),
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(renaming, 'continue');
  return renaming;
}

test('SIGTERM, even twice, finishes the request in hand and logs the call on the air', async () => {
  const dataDir = scratchFolder();
  const server = await localProcess(dataDir);
  const {foreman, site, workers} = await server.jobsite.open({crew: 1});
  const {phone} = workers[0]!;
  foreman.phone.audio(await foreman.phone.takeFloor(site), speech(10));
  await until(() => phone.heard.length === 10);
  const renaming = await beginRenaming(foreman);

  void server.stop('SIGTERM');
  expect(await until(() => phone.closeCode)).toBe(GOING_AWAY);
  // npm passes on a signal that its whole process group has had already.
  void server.stop('SIGTERM');
  const [reply] = await once(renaming.end('{"displayName":"Renamed"}'), 'response');

  expect((reply as IncomingMessage).resume().statusCode).toBe(200);
  expect(await server.exited).toBe(0);
  expect(existsSync(`${sqliteFile(dataDir)}-wal`)).toBe(false);
  follow(await localProcess(dataDir), foreman);
  expect(await foreman.log(site)).toMatchObject([{speakerName: 'Renamed', recipientCount: 1}]);
});

test('a client that never finishes its request cannot hold up the shutdown', async () => {
  const server = await localProcess(scratchFolder());
  const cutOff = once(await beginRenaming(await server.jobsite.person()), 'error');

  expect(await server.stop('SIGTERM')).toBe(0);
  expect(await cutOff).toMatchObject([{code: 'ECONNRESET'}]);
});
