import {describe, expect, test, vi} from 'vitest';

import {ME, SITE, callScript, onlineRig} from './testing/rig';

const FIX = {lat: 40, lng: -105, accuracyM: 5, at: '2026-06-01T15:00:00Z'};

/** A radio in a pocket, and the seconds at which it has sent anything. */
function restingRig() {
  const rig = onlineRig();
  const socket = rig.sockets.latest;
  const send = socket.send.bind(socket);
  const sentAt = new Set<number>();
  rig.radio.setResting(true);
  vi.spyOn(socket, 'send').mockImplementation(data => {
    sentAt.add(rig.clock.elapsedMs / 1000);
    send(data);
  });
  return {...rig, socket, sentAt};
}

describe('with the screen off', () => {
  test('the heartbeat shares the wake of each fix', async () => {
    const {radio, clock, sentAt, sockets} = restingRig();
    for (let fix = 0; fix < 4; fix++) {
      await clock.advance(30_000);
      await radio.sendPing(FIX);
    }
    expect([[...sentAt], sockets.all.length]).toEqual([[30, 60, 90, 120], 1]);
  });

  test('without fixes it still beats within a minute, and then notices a dead link', async () => {
    const {radio, clock, sentAt, socket} = restingRig();
    await clock.advance(60_000);
    socket.answersHeartbeats = false;
    await clock.advance(50_000);
    expect([[...sentAt], radio.state.link]).toEqual([[50, 100], 'reconnecting']);
  });

  test('a fix that went into a dead link is sent again', async () => {
    const {radio, clock, socket, sockets, http} = restingRig();
    socket.answersHeartbeats = false;
    await clock.advance(30_000);
    await radio.sendPing(FIX);
    await clock.advance(9000);
    http.status = 200;
    sockets.latest.greet(ME);
    await clock.advance(0);
    expect(http.batches.flatMap(({pings}) => pings)).toEqual([FIX]);
  });

  test('a link that dies in a call is noticed in 9 s, and rest resumes after a call', async () => {
    const {radio, clock, socket, sentAt} = restingRig();
    const [first, second] = [callScript(1), callScript(2)];
    socket.replay(first.start, first.audio(0), first.end);
    await clock.advance(40_000);
    expect(Math.max(...sentAt)).toBe(3);
    socket.replay(second.start, second.audio(0));
    socket.answersHeartbeats = false;
    await clock.advance(9000);
    expect(radio.state.link).toBe('reconnecting');
  });

  test.each(['press', 'wake'])('a dead link is noticed within 4 s of a %s', async cause => {
    const {radio, clock, socket} = restingRig();
    socket.answersHeartbeats = false;
    await clock.advance(20_000);
    if (cause === 'press') radio.press(SITE, {targetKind: 'all'});
    else radio.setResting(false);
    await clock.advance(4000);
    expect(radio.state.link).toBe('reconnecting');
  });

  test('waking keeps a socket that has only been quiet', async () => {
    const {radio, clock, sockets} = restingRig();
    await clock.advance(45_000);
    radio.checkLink();
    await clock.advance(5000);
    expect(sockets.all).toHaveLength(1);
  });
});

test('a speaker learns of a stall in 1.2 s, and of its end at once', async () => {
  const {radio, clock, sockets} = onlineRig();
  radio.press(SITE, {targetKind: 'all'});
  await clock.advance(2400);
  expect(radio.state.signal).toBe('good');
  sockets.latest.answersHeartbeats = false;
  await clock.advance(1200);
  expect(radio.state.signal).toBe('stalled');
  await clock.advance(5000);
  sockets.latest.replay({type: 'signal', quality: 'weak', packetsPerMessage: 4});
  expect([radio.state.signal, sockets.all.length]).toEqual(['weak', 1]);
});
