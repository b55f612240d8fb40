import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import type {EndReason, Target} from '../protocol';
import {RECEIPT_WAIT_MS} from './deliveries';
import {CONTEXT_PACKETS} from './outgoing';
import {RELEASE_TAIL_MS} from './talk';
import {type ScriptedSocket, numberOf, numberedPacket, numbers} from './testing';
import {SITE, idOf, onlineRig} from './testing/rig';

const EVERYONE: Target = {targetKind: 'all'};
const only = (number: number): Target => ({targetKind: 'user', recipientIds: [idOf(number)]});
const granted = (pressId = 1, recipientCount = 3) =>
  ({type: 'floor_granted', pressId, transmissionId: idOf(pressId), recipientCount}) as const;
const ended = (
  reachedCount: number,
  pressId = 1,
  reason: EndReason = 'released',
  packetCount = 1,
) =>
  ({
    type: 'floor_ended',
    pressId,
    transmissionId: idOf(pressId),
    reason,
    packetCount,
    reachedCount,
  }) as const;
const busy = (pressId = 1) =>
  ({type: 'floor_busy', pressId, speakerName: 'Ana', transmissionId: idOf(9)}) as const;
const heardBy = (heardCount: number, recipientCount = 3, pressId = 1) =>
  ({type: 'delivery', transmissionId: idOf(pressId), heardCount, recipientCount}) as const;

function talkingRig(recipientCount = 3) {
  const rig = onlineRig();
  rig.radio.press(SITE, EVERYONE);
  rig.audio.capture.speak(numberedPacket(0));
  rig.sockets.latest.replay(granted(1, recipientCount));
  let spoken = 1;
  return {
    ...rig,
    socket: rig.sockets.latest,
    async speak(count: number) {
      for (const number of numbers(spoken, count)) {
        rig.audio.capture.speak(numberedPacket(number));
        await rig.clock.advance(20);
      }
      spoken += count;
    },
    async letGo() {
      rig.radio.release();
      await rig.clock.advance(RELEASE_TAIL_MS);
    },
  };
}

describe('a press', () => {
  test('sends audio before the grant, and goes ahead once it has the floor', () => {
    const {radio, sockets, audio} = onlineRig();
    radio.press(SITE, EVERYONE);
    audio.capture.speak(numberedPacket(0));
    expect(sockets.latest.sentOf('key_up')).toEqual([
      {type: 'key_up', pressId: 1, siteId: SITE, targetKind: 'all'},
    ]);
    expect(sockets.latest.sentAudio).toMatchObject([{stream: 1, index: 0}]);
    expect([radio.state.talk.phase, audio.cues]).toEqual(['requesting', []]);
    sockets.latest.replay(granted());
    expect(radio.state.talk).toMatchObject({phase: 'talking', recipientCount: 3});
    expect(audio.cues).toEqual(['go_ahead']);
  });

  test('does not go ahead until the microphone is live', () => {
    const {radio, sockets, audio} = onlineRig();
    radio.press(SITE, EVERYONE);
    sockets.latest.replay(granted());
    expect(audio.cues).toEqual([]);
    audio.capture.speak(numberedPacket(0));
    expect(audio.cues).toEqual(['go_ahead']);
  });

  test('sends the last syllable, and claims nothing until a receipt comes', async () => {
    const {radio, socket, audio, clock} = talkingRig();
    radio.release();
    await clock.advance(RELEASE_TAIL_MS - 1);
    audio.capture.speak(numberedPacket(1));
    expect([socket.sentAudio.length, socket.sentOf('key_down')]).toEqual([2, []]);
    await clock.advance(1);
    expect([audio.microphoneIsOpen, socket.sentOf('key_down').length]).toEqual([false, 1]);
    socket.replay(ended(2));
    expect(radio.state.deliveries).toMatchObject([{heardCount: 0, settled: false}]);
    expect(audio.cues.at(-1)).toBe('end');
  });

  test.each([
    ['is slow to flush its last packet', 2000, 1],
    ['never finishes closing', 1e9, 0],
  ])('gives up the floor after a microphone that %s', async (_name, closeMs, packetCount) => {
    const {radio, sockets, audio, clock} = onlineRig();
    audio.microphone = {
      open: onPacket => ({
        stop: () =>
          new Promise(done => clock.after(closeMs, () => done(onPacket(numberedPacket(0))))),
      }),
    };
    radio.press(SITE, EVERYONE);
    radio.release();
    await clock.advance(4000);
    expect(sockets.latest.sentAudio).toHaveLength(packetCount);
    expect(sockets.latest.sentOf('key_down')).toHaveLength(1);
  });

  test.each([
    [busy(), {kind: 'busy', speakerName: 'Ana', transmissionId: idOf(9)}],
    [
      {type: 'floor_denied', pressId: 1, reason: 'no_recipients'} as const,
      {kind: 'denied', reason: 'no_recipients'},
    ],
    [ended(0, 1, 'idle', 0), {kind: 'empty'}],
  ])('closes the microphone and warns on %j', (event, outcome) => {
    const {radio, sockets, audio} = onlineRig();
    radio.press(SITE, EVERYONE);
    sockets.latest.replay(event);
    expect(radio.state.talk).toEqual({phase: 'idle', outcome});
    expect([audio.microphoneIsOpen, audio.cues]).toEqual([false, ['busy']]);
  });

  test('counts down to the cap, and stops there even if the server says nothing', async () => {
    const {radio, audio, clock} = talkingRig();
    await clock.advance(49_999);
    expect(radio.state.talk).toMatchObject({secondsLeft: null});
    await clock.advance(1);
    expect(radio.state.talk).toMatchObject({secondsLeft: 10});
    await clock.advance(9000);
    expect(radio.state.talk).toMatchObject({secondsLeft: 1});
    expect(audio.cues).toEqual(['go_ahead', 'countdown', 'countdown', 'countdown']);
    await clock.advance(2500);
    expect(audio.microphoneIsOpen).toBe(false);
  });

  test('frees the floor when the microphone fails, and reports no transmission', () => {
    const {radio, sockets, audio} = onlineRig();
    radio.press(SITE, EVERYONE);
    audio.capture.fail('denied');
    sockets.latest.replay(granted(), ended(0, 1, 'released', 0));
    expect(sockets.latest.sentOf('key_down')).toHaveLength(1);
    expect(radio.state.talk).toMatchObject({outcome: {kind: 'microphone', fault: 'denied'}});
    expect([radio.state.deliveries, audio.cues]).toEqual([[], ['busy']]);
  });

  test('never takes the floor with a blocked microphone, or with no link', () => {
    const {radio, sockets, audio} = onlineRig();
    radio.setMicrophoneBlocked(true);
    radio.press(SITE, EVERYONE);
    expect(radio.state.talk).toMatchObject({outcome: {fault: 'denied'}});
    radio.setMicrophoneBlocked(false);
    sockets.latest.drop();
    radio.press(SITE, EVERYONE);
    expect(radio.state.talk).toMatchObject({outcome: {kind: 'offline'}});
    expect([sockets.latest.sentOf('key_up'), audio.captures]).toEqual([[], []]);
  });

  test('that is refused says so while the floor is held, and then that it is free', async () => {
    const {radio, sockets, audio, clock} = onlineRig();
    radio.press(SITE, EVERYONE);
    sockets.latest.replay(busy(), {type: 'floor_free', transmissionId: idOf(8)});
    await clock.advance(30_000);
    expect(radio.state.talk).toMatchObject({outcome: {kind: 'busy'}});
    sockets.latest.replay({type: 'floor_free', transmissionId: idOf(9)});
    expect(radio.state.talk).toMatchObject({outcome: {kind: 'free'}});
    expect([audio.cues, audio.microphoneIsOpen]).toEqual([['busy', 'free'], false]);
  });

  test('made straight after another waits for it, and ignores its result', async () => {
    const {radio, socket, clock} = talkingRig();
    radio.release();
    radio.press(SITE, only(7));
    await clock.advance(0);
    socket.replay(ended(3));
    expect(socket.sent.slice(-2)).toMatchObject([
      {type: 'key_down', pressId: 1},
      {type: 'key_up', pressId: 2, ...only(7)},
    ]);
    expect(radio.state.talk).toMatchObject({phase: 'requesting', target: only(7)});
  });

  test('in any order of events, reaches only its own target and leaves no microphone open', async () => {
    const step = fc.tuple(
      fc.constantFrom(
        'press',
        'press',
        'speak',
        'speak',
        'release',
        'wait',
        'grant',
        'busy',
        'end',
        'idle',
        'fault',
        'drop',
        'restart',
      ),
      fc.nat(3),
    );
    const property = fc.asyncProperty(fc.array(step, {maxLength: 60, size: 'max'}), async steps => {
      const {radio, sockets, audio, clock, start, reconnect} = onlineRig();
      const open = audio.microphone.open;
      /** For each capture, the person that the screen named when it opened. */
      const meantFor: number[] = [];
      audio.microphone.open = (...handlers) => {
        const {talk} = radio.state;
        meantFor.push(talk.phase === 'idle' ? -1 : Number(talk.target.recipientIds![0]!.slice(-4)));
        return open(...handlers);
      };

      for (const [place, [action, back]] of steps.entries()) {
        const socket = sockets.latest;
        const pressId = Math.max(0, (socket.sentOf('key_up').at(-1)?.pressId ?? 0) - (back >> 1));
        const captureIndex = audio.captures.length - 1 - (back >> 1);
        const capture = audio.captures[captureIndex];
        if (action === 'press') radio.press(SITE, only(place));
        if (action === 'speak') capture?.speak(numberedPacket(meantFor[captureIndex]!));
        if (action === 'release') radio.release();
        if (action === 'wait') await clock.advance(back * 100);
        if (action === 'grant') socket.replay(granted(pressId));
        if (action === 'busy') socket.replay(busy(pressId));
        if (action === 'end') socket.replay(ended(1, pressId));
        if (action === 'idle') socket.replay(ended(1, pressId, 'idle', 0));
        if (action === 'fault') capture?.fail('interrupted');
        if (action === 'drop') socket.drop();
        if (action === 'restart') {
          radio.stop();
          start();
        }
        if (action === 'drop' || action === 'restart') await reconnect();
        const openCount = audio.captures.filter(({open}) => open).length;
        expect(openCount).toBeLessThanOrEqual(radio.state.talk.phase === 'idle' ? 0 : 1);
      }
      radio.release();
      await clock.advance(1000);
      expect([audio.microphoneIsOpen, radio.state.talk.phase]).toEqual([false, 'idle']);

      for (const socket of sockets.all) {
        for (const {stream, packets} of socket.sentAudio) {
          const keyUp = socket.sentOf('key_up').find(({pressId}) => pressId === stream);
          expect(keyUp?.recipientIds).toEqual([idOf(numberOf(packets[0]!))]);
        }
      }
    });
    await fc.assert(property, {seed: 11, numRuns: 300});
  });
});

describe('who heard', () => {
  test.each([
    [3, 3, ['end']],
    [2, 3, ['end', 'unheard']],
    [288, 300, ['end']],
    [0, 300, ['end', 'unheard']],
  ])('%i of %i sounds %j', async (heardCount, recipientCount, cues) => {
    const {radio, socket, audio, clock, letGo} = talkingRig(recipientCount);
    await letGo();
    socket.replay(ended(recipientCount), heardBy(heardCount, recipientCount));
    expect(radio.state.deliveries).toMatchObject([{heardCount, recipientCount}]);
    await clock.advance(2 * RECEIPT_WAIT_MS);
    expect(audio.cues.slice(1)).toEqual(cues);
    expect(radio.state.deliveries).toHaveLength(heardCount === recipientCount ? 0 : 1);
  });

  test('is not judged while a crowd is still spreading its receipts', async () => {
    const {socket, audio, clock, letGo} = talkingRig(10_000);
    await letGo();
    socket.replay(ended(10_000));
    await clock.advance(RECEIPT_WAIT_MS + 3000);
    expect(audio.cues.slice(1)).toEqual(['end']);
    await clock.advance(2000);
    expect(audio.cues.slice(1)).toEqual(['end', 'unheard']);
  });

  test('is nobody, at once, when no phone was connected, until one catches up', async () => {
    const {radio, socket, audio, letGo} = talkingRig(1);
    await letGo();
    socket.replay(ended(0));
    expect(audio.cues.slice(1)).toEqual(['unheard']);
    socket.replay(heardBy(1, 1));
    expect(radio.state.deliveries).toMatchObject([{heardCount: 1}]);
  });

  test('counts a receipt that overtakes the end, and one sent while the link was down', async () => {
    const {radio, socket, http, clock, letGo, reconnect} = talkingRig();
    await letGo();
    socket.replay(heardBy(1), ended(3));
    expect(radio.state.deliveries).toMatchObject([{heardCount: 1}]);
    socket.drop();
    http.status = 200;
    http.replies.getTransmission = {heardIds: [idOf(1), idOf(2)], recipientCount: 3};
    await reconnect();
    await clock.advance(0);
    expect(radio.state.deliveries).toMatchObject([{heardCount: 2}]);
  });

  test.each(['time_limit', 'ended_by_foreman', 'removed'] as const)('warns on %s', reason => {
    const {radio, socket, audio} = talkingRig();
    socket.replay(ended(3, 1, reason), heardBy(3));
    expect(radio.state.deliveries).toMatchObject([{cutOff: reason}]);
    expect([audio.cues.slice(1), audio.microphoneIsOpen]).toEqual([['cut_off'], false]);
  });

  test('warns when the microphone is taken, though the server sees a release', () => {
    const {radio, socket, audio} = talkingRig();
    audio.capture.fail('interrupted');
    socket.replay(ended(3), heardBy(3));
    expect(radio.state.deliveries).toMatchObject([{cutOff: 'microphone'}]);
    expect(audio.cues.slice(1)).toEqual(['cut_off']);
  });

  test('keeps a warning through the next transmission, and sounds it after', async () => {
    const {radio, socket, audio, speak, letGo} = talkingRig();
    await letGo();
    socket.replay(ended(3));
    radio.press(SITE, only(7));
    socket.replay(granted(2, 1));
    await speak(250);
    expect(audio.cues).not.toContain('unheard');
    await letGo();
    socket.replay(ended(1, 2));
    expect(audio.cues.at(-1)).toBe('unheard');
    expect(radio.state.deliveries).toMatchObject([{settled: true}, {settled: false}]);
  });
});

describe('a blackout at the speaker', () => {
  const sentIn = (socket: ScriptedSocket, pressId: number) =>
    socket.sentAudio
      .filter(({stream}) => stream === pressId)
      .flatMap(({packets}) => packets.map(numberOf));

  test('is sounded at once, and what the server dropped is sent again with its context', async () => {
    const {radio, socket, audio, speak, letGo} = talkingRig();
    await speak(199);
    socket.answersHeartbeats = false;
    await speak(250);
    expect([radio.state.speechHeld, audio.cues.at(-1)]).toEqual([true, 'stalled']);
    socket.answersHeartbeats = true;
    socket.replay(ended(3, 1, 'idle', 200), granted(2));
    expect([radio.state.speechHeld, audio.cues.at(-1)]).toEqual([false, 'go_ahead']);
    await speak(50);
    await letGo();
    expect(sentIn(socket, 2)).toEqual(numbers(200 - CONTEXT_PACKETS, 300 + CONTEXT_PACKETS));
    socket.replay(ended(3, 2));
    expect(radio.state.deliveries.map(({cutOff}) => cutOff)).toEqual([null, null]);
  });

  test('that takes the socket loses no word, even after the button is let go', async () => {
    const {socket, sockets, clock, speak, letGo, reconnect} = talkingRig();
    await speak(49);
    socket.drop();
    await speak(10);
    await letGo();
    await reconnect();
    await clock.advance(0);
    expect(sentIn(sockets.latest, 2)).toEqual(numbers(0, 60));
    expect(sockets.latest.sentOf('key_down')).toEqual([{type: 'key_down', pressId: 2}]);
  });

  test('repeats nothing when only the answer was lost', async () => {
    const {radio, socket, sockets, http, clock, letGo, reconnect} = talkingRig();
    await letGo();
    socket.drop();
    http.status = 200;
    http.replies.getTransmission = {endReason: 'released', heardIds: [idOf(1)], recipientCount: 3};
    await reconnect();
    await clock.advance(0);
    expect(sockets.latest.sentOf('key_up')).toEqual([]);
    expect(radio.state.deliveries).toMatchObject([{cutOff: null, heardCount: 1}]);
  });

  test('is reported lost after 15 s, and is never sent after that', async () => {
    const {radio, socket, sockets, audio, clock, reconnect} = talkingRig();
    socket.drop();
    await clock.advance(15_000);
    expect(radio.state.deliveries).toMatchObject([{cutOff: 'disconnected'}]);
    expect([audio.cues.slice(1), audio.microphoneIsOpen]).toEqual([['stalled', 'cut_off'], false]);
    await reconnect();
    await clock.advance(1000);
    expect(sockets.latest.sentOf('key_up')).toEqual([]);
  });

  test('is reported lost when someone else has taken the floor meanwhile', async () => {
    const {radio, socket, sockets, clock, reconnect} = talkingRig();
    socket.drop();
    await reconnect();
    await clock.advance(0);
    sockets.latest.replay(busy(2));
    expect(radio.state.deliveries).toMatchObject([{cutOff: 'disconnected'}]);
  });
});
