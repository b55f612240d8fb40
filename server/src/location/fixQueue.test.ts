import {expect, onTestFinished, test, vi} from 'vitest';

import {offsetM} from '@jobsite/core/rules';

import {until} from '../testing/phone';
import {testServer} from '../testing/testServer';
import {FixQueue} from './fixQueue';

test("a backlog sheds each person's oldest fixes, and nobody else's", async () => {
  const taken = {};
  const queue = new FixQueue((sender, {fixes}) => (taken[sender] = fixes.map(({at}) => at)));
  queue.add('slow', {fixes: [{at: 1}]});
  for (let at = 1; at <= 100; at++) queue.add('quick', {fixes: [{at}]});
  await until(() => taken.quick);
  expect([taken.slow, taken.quick[0], taken.quick.at(-1)]).toEqual([[1], 85, 100]);
});

/** Works off a backlog on a fake clock, and returns how long the queue left the loop to others. */
function idleMsFor(senderCount: number, msEach: number) {
  vi.useFakeTimers({toFake: ['setTimeout', 'setImmediate']});
  onTestFinished(() => void vi.useRealTimers());
  let [idleMs, takenCount] = [0, 0];
  const now = vi.spyOn(performance, 'now').mockImplementation(() => idleMs + takenCount * msEach);
  onTestFinished(() => now.mockRestore());
  const queue = new FixQueue(() => takenCount++);
  for (let sender = 0; sender < senderCount; sender++) queue.add(sender, {fixes: [{at: 1}]});
  for (; takenCount < senderCount; idleMs++) vi.advanceTimersByTime(1);
  return idleMs;
}

test('a backlog is worked off in a fifth of the time, so that other work has the rest', () => {
  const workMs = 100;
  expect(workMs / (workMs + idleMsFor(400, workMs / 400))).toBeCloseTo(0.2, 1);
});

test('after the process froze over one fix, the next waits a tenth of a second', () => {
  expect(idleMsFor(2, 10_000) / 1000).toBeCloseTo(0.1, 2);
});

test('a fix that changes nothing takes no transaction, and outlasts a restart', async () => {
  const server = await testServer();
  const {
    foreman,
    site,
    workers: [worker],
  } = await server.jobsite.open({crew: 1});
  const revisions = () =>
    server.services.storage.reader
      .selectFrom(['users', 'jobs'])
      .select(['users.revision as ofUser', 'jobs.revision'])
      .orderBy('users.id')
      .execute();
  const before = await revisions();
  const {lat} = offsetM(site, 40);
  server.clock.skip(1000);
  worker.phone.ping({...site, lat}, server.clock.now());
  await until(async () => (await foreman.member(site, worker)).position.lat === lat);
  await server.restart();
  expect((await foreman.member(site, worker)).position.lat).toBe(lat);
  expect(await revisions()).toEqual(before);
});
