import {describe, expect, test} from 'vitest';

import {MAX_QUEUED_PINGS, PING_STORAGE_KEY} from './pingQueue';
import {numbers} from './testing';
import {ME, createRig, idOf, onlineRig} from './testing/rig';

type Rig = ReturnType<typeof createRig>;

/** The accuracy doubles as the fix's number. */
const fix = (number: number) => ({
  lat: 40,
  lng: -105,
  accuracyM: number,
  at: '2026-06-01T15:00:00Z',
});
const uploaded = ({http}: Rig) => http.batches.map(({pings}) => pings.map(ping => ping.accuracyM));

async function offlineRigWith(count: number) {
  const rig = createRig();
  rig.start();
  await Promise.all(numbers(0, count).map(number => rig.radio.sendPing(fix(number))));
  return rig;
}

async function comeOnline(rig: Rig, userId = ME) {
  rig.http.status = 200;
  rig.start(userId);
  rig.sockets.latest.greet(userId);
  for (let turn = 0; turn < 5; turn++) await rig.clock.advance(0);
  return rig;
}

describe('pings', () => {
  test('go by the socket when it is up, and touch no storage', async () => {
    const {radio, sockets, writes} = onlineRig();
    await radio.sendPing(fix(1));
    expect(sockets.latest.sentOf('ping')).toEqual([{type: 'ping', ...fix(1), background: false}]);
    expect(writes).toEqual([]);
  });

  test('go over HTTP when a background wake has no socket', async () => {
    const {radio, http, disk, start} = createRig();
    http.status = 200;
    start();
    await radio.sendPing(fix(1), {background: true});
    expect([http.batches, disk.size]).toEqual([[{pings: [fix(1)], background: true}], 0]);
  });

  test('survive a restart, and upload in order ahead of new ones', async () => {
    const rig = createRig((await offlineRigWith(3)).disk);
    rig.start();
    const sending = rig.radio.sendPing(fix(3));
    await comeOnline(rig);
    await sending;
    expect([uploaded(rig).flat(), rig.disk.size]).toEqual([[0, 1, 2, 3], 0]);
  });

  test('are bounded, losing the oldest, and upload in batches that the server takes', async () => {
    const rig = await comeOnline(await offlineRigWith(MAX_QUEUED_PINGS + 10));
    expect(uploaded(rig)).toEqual([numbers(10, 500), numbers(510, 500), numbers(1010, 500)]);
  });

  test('keep their own background flag', async () => {
    const rig = await offlineRigWith(2);
    await rig.radio.sendPing(fix(2), {background: true});
    await comeOnline(rig);
    expect(rig.http.batches.map(({pings, background}) => [pings.length, background])).toEqual([
      [2, false],
      [1, true],
    ]);
  });

  test('sent into a link that had died are sent again', async () => {
    const rig = onlineRig();
    await rig.radio.sendPing(fix(1));
    await rig.clock.advance(30_000);
    rig.sockets.latest.answersHeartbeats = false;
    await rig.radio.sendPing(fix(2));
    await rig.clock.advance(10_000);
    expect(uploaded(await comeOnline(rig))).toEqual([[2]]);
  });

  test('taken off shift are uploaded but never written to storage', async () => {
    const rig = await offlineRigWith(1);
    await rig.radio.sendPing({...fix(777), offShift: true});
    await rig.radio.sendPing(fix(2));
    expect(uploaded(await comeOnline(rig))).toEqual([[0, 777, 2]]);
    expect(rig.writes.join()).not.toContain('777');
  });

  test('die with sign-out, even one that was being stored', async () => {
    const rig = await offlineRigWith(2);
    await Promise.all([
      rig.radio.sendPing(fix(2)),
      rig.radio.signOut(),
      rig.radio.sendPing(fix(3)),
    ]);
    expect(rig.disk.size).toBe(0);
    expect(uploaded(await comeOnline(rig))).toEqual([]);
  });

  test("are never uploaded as another user's", async () => {
    const rig = await comeOnline(createRig((await offlineRigWith(2)).disk), idOf(1002));
    expect([uploaded(rig), rig.disk.size]).toEqual([[], 0]);
  });

  test.each([
    [503, [[0, 1]]],
    [429, [[0, 1]]],
    [400, []],
    [401, []],
  ])('refused with %i leave %j to upload later', async (status, later) => {
    const rig = await offlineRigWith(2);
    rig.http.status = status;
    rig.sockets.latest.greet(ME);
    await rig.clock.advance(0);
    rig.http.status = 200;
    await rig.clock.advance(5000);
    expect([uploaded(rig), rig.disk.size]).toEqual([later, 0]);
  });

  test('are not blocked by damaged storage or by one bad fix', async () => {
    const rig = createRig(new Map([[PING_STORAGE_KEY, '{"userId":']]));
    rig.start();
    await expect(rig.radio.sendPing({...fix(0), lat: NaN})).rejects.toThrow();
    await rig.radio.sendPing(fix(1));
    expect(uploaded(await comeOnline(rig))).toEqual([[1]]);
  });
});
