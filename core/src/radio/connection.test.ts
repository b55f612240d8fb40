import {describe, expect, test} from 'vitest';

import {CLOSE, encodePartFrame, encodePositionFrame} from '../protocol';
import {retryDelayMs} from './connection';
import {numberedPacket, numbers} from './testing';
import {ME, SITE, createRig, idOf, onlineRig, standingEvent} from './testing/rig';

describe('the connection', () => {
  test('is online only once the server has said hello', () => {
    const {radio, sockets, start} = createRig();
    start();
    start();
    expect(sockets.all.map(({path}) => path)).toEqual(['/socket']);
    expect(radio.state.link).toBe('connecting');
    sockets.latest.greet(ME);
    expect(radio.state.link).toBe('online');
  });

  test('backs off with jitter up to 10 s', () => {
    expect([0, 1, 2, 6, 5000].map(failures => retryDelayMs(failures, 1))).toEqual([
      250, 500, 1000, 10_000, 10_000,
    ]);
    expect(retryDelayMs(6, 0)).toBe(5000);
  });

  test('never gives up', async () => {
    const {radio, sockets, clock, reconnect} = onlineRig();
    for (let failures = 0; failures < 300; failures++) {
      sockets.latest.drop();
      await clock.advance(retryDelayMs(failures, 1));
      expect(sockets.all).toHaveLength(failures + 2);
    }
    expect(radio.state.link).toBe('reconnecting');
    await reconnect();
    expect(radio.state.link).toBe('online');
  });

  test('keeps backing off from a server that greets and then drops it', async () => {
    const {sockets, clock, reconnect} = onlineRig();
    for (let round = 0; round < 8; round++) {
      sockets.latest.drop(CLOSE.tooManySockets);
      await reconnect();
    }
    expect(clock.elapsedMs).toBeGreaterThan(30_000);
  });

  test.each([0, 1500, 2999, 60_000])('notices within 10 s a link that dies at %i ms', async at => {
    const {radio, sockets, clock} = onlineRig();
    await clock.advance(at);
    const socket = sockets.latest;
    expect([radio.state.link, sockets.all.length]).toEqual(['online', 1]);
    socket.answersHeartbeats = false;
    await clock.advance(5900);
    expect(radio.state.link).toBe('online');
    await clock.advance(4000);
    expect([radio.state.link, socket.closed]).toEqual(['reconnecting', true]);
  });

  test('abandons a handshake that hangs, and ignores it afterwards', async () => {
    const {radio, sockets, clock, start} = createRig();
    start();
    await clock.advance(10_000);
    expect(sockets.all).toHaveLength(2);
    sockets.all[0]!.greet(ME);
    expect(radio.state.link).toBe('reconnecting');
  });

  test('retries at once when the network returns', () => {
    const {radio, sockets} = onlineRig();
    sockets.latest.drop();
    radio.checkLink();
    radio.checkLink();
    expect(sockets.all).toHaveLength(2);
  });

  test('tests an open link when the network changes, and keeps one that answers', async () => {
    const {radio, sockets, clock} = onlineRig();
    radio.checkLink();
    await clock.advance(20_000);
    expect(sockets.all).toHaveLength(1);

    sockets.latest.answersHeartbeats = false;
    radio.checkLink();
    await clock.advance(3000);
    expect(radio.state.link).toBe('reconnecting');
  });

  test('after a change of network, keeps a socket that answers and soon replaces one that does not', async () => {
    const {radio, sockets, clock} = onlineRig();
    radio.onNetworkChange();
    await clock.advance(1000);
    sockets.latest.answersHeartbeats = false;
    radio.onNetworkChange();
    radio.checkLink();
    await clock.advance(600);
    expect(sockets.all.map(({closed}) => closed)).toEqual([true, false]);
  });

  test('groups speech as the server advises, and sends the rest before letting go', async () => {
    const {radio, sockets, clock, audio} = onlineRig();
    radio.press(SITE, {targetKind: 'all'});
    const speak = (count: number) =>
      numbers(0, count).map(numberedPacket).forEach(audio.capture.speak);
    speak(2);
    sockets.latest.replay({type: 'signal', quality: 'fair', packetsPerMessage: 4});
    speak(7);
    radio.release();
    await clock.advance(500);
    const {sentAudio, sent} = sockets.latest;
    expect(sentAudio.map(({index, packets}) => `${index}+${packets.length}`).join(' ')).toBe(
      '0+1 1+1 2+4 6+3',
    );
    expect(sent.at(-1)!.type).toBe('key_down');
  });

  test('joins a message that comes in parts, with others between them', () => {
    const {radio, sockets} = onlineRig();
    const seen: unknown[] = [];
    radio.onEvent(event => seen.push(event));
    const long = {type: 'error', code: 'invalid', message: '屋根'};
    const bytes = new TextEncoder().encode(JSON.stringify(long));
    sockets.latest.replay(
      encodePartFrame('more', bytes.subarray(0, -3)),
      standingEvent('outside'),
      encodePartFrame('endsText', bytes.subarray(-3)),
    );
    expect(seen).toEqual([standingEvent('outside'), long]);
  });

  test('replaces the socket at once after a long sleep', () => {
    const {radio, sockets, clock} = onlineRig();
    clock.startedAt += 60_000;
    radio.checkLink();
    expect(sockets.all.map(({closed}) => closed)).toEqual([true, false]);
  });

  test("follows the server's clock, also when the device's is changed", async () => {
    const {radio, sockets, clock, start} = createRig();
    const trueStart = clock.startedAt;
    clock.startedAt -= 3_600_000;
    start();
    sockets.latest.greet(ME);
    expect(radio.serverNow()).toBe(trueStart);
    clock.startedAt += 7_200_000;
    await clock.advance(3000);
    expect(radio.serverNow()).toBe(trueStart + 3000);
  });

  test('says again which map it watches on each connection', async () => {
    const {radio, sockets, reconnect} = onlineRig();
    radio.watch(SITE);
    expect(sockets.latest.sentOf('watch').map(({siteId}) => siteId)).toEqual([null, SITE]);
    sockets.latest.drop();
    await reconnect();
    expect(sockets.latest.sentOf('watch')).toEqual([{type: 'watch', siteId: SITE}]);
  });

  test('stops for good when the server signs it out', async () => {
    const {radio, sockets, clock} = onlineRig();
    sockets.latest.drop(CLOSE.signedOut);
    radio.checkLink();
    await clock.advance(0);
    expect([radio.state.link, sockets.all.length, clock.pendingTimers]).toEqual([
      'signed_out',
      1,
      0,
    ]);
  });

  test.each([
    [401, 'signed_out'],
    [503, 'reconnecting'],
    [null, 'reconnecting'],
  ])('after a refused handshake, HTTP %s leaves it %s', async (status, link) => {
    const {radio, sockets, clock, http, start} = createRig();
    http.status = status;
    start();
    sockets.latest.drop();
    await clock.advance(0);
    expect(radio.state.link).toBe(link);
  });

  test('passes on events and moves, and skips what it cannot read', () => {
    const {radio, sockets, clock} = onlineRig();
    const seen: unknown[] = [];
    const unsubscribe = radio.onEvent(event => seen.push(event.type));
    radio.onMoves(moves => seen.push(moves.map(({slot}) => slot)));
    for (const text of ['{', 'null', '{"type":"later"}', '{"type":"talker"}']) {
      sockets.latest.deliver(text);
    }
    const moves = encodePositionFrame([{slot: 7, lat: 1, lng: 2, at: clock.now()}], clock.now());
    sockets.latest.replay(new Uint8Array(), Uint8Array.of(2), moves, standingEvent('outside'));
    unsubscribe();
    sockets.latest.replay(standingEvent('outside'));
    expect(seen).toEqual([[7], 'standing']);
  });

  test('sounds joining and losing a channel, but not the first standing or a repeat', () => {
    const {sockets, audio} = onlineRig();
    sockets.latest.replay(standingEvent('on_channel'), standingEvent('on_channel'));
    expect(audio.cues).toEqual([]);
    sockets.latest.replay(
      standingEvent('outside'),
      standingEvent('pending'),
      standingEvent('on_channel'),
      standingEvent('on_channel', idOf(2002)),
    );
    expect(audio.cues).toEqual(['lost', 'joined', 'joined']);
  });
});
