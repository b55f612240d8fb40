import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import type {Target} from '../protocol';
import {RELEASE_TAIL_MS} from './talk';
import {numberOf, numberedPacket} from './testing';
import {SITE, idOf, onlineRig} from './testing/rig';

const EVERYONE: Target = {targetKind: 'all'};
const only = (number: number): Target => ({targetKind: 'user', recipientIds: [idOf(number)]});
const granted = (pressId = 1) =>
  ({type: 'floor_granted', pressId, transmissionId: idOf(1), recipientCount: 3}) as const;
const ended = (reachedCount: number, pressId = 1) =>
  ({type: 'floor_ended', pressId, reason: 'released', reachedCount}) as const;

function talkingRig() {
  const rig = onlineRig();
  rig.radio.press(SITE, EVERYONE);
  rig.audio.capture.speak(numberedPacket(0));
  rig.sockets.latest.replay(granted());
  return {...rig, socket: rig.sockets.latest};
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

  test('sends the last syllable, then says how many were reached', async () => {
    const {radio, socket, audio, clock} = talkingRig();
    radio.release();
    await clock.advance(RELEASE_TAIL_MS - 1);
    audio.capture.speak(numberedPacket(1));
    expect([socket.sentAudio.length, socket.sentOf('key_down')]).toEqual([2, []]);
    await clock.advance(1);
    expect([audio.microphoneIsOpen, socket.sentOf('key_down').length]).toEqual([false, 1]);
    socket.replay(ended(2));
    expect(radio.state.talk).toMatchObject({outcome: {kind: 'sent', reachedCount: 2}});
    expect(audio.cues.at(-1)).toBe('end');
    await clock.advance(5000);
    expect(radio.state.talk).toEqual({phase: 'idle', outcome: null});
  });

  test.each([
    ['flushes a last packet', 100, 1],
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
    await clock.advance(1000);
    expect(sockets.latest.sentAudio).toHaveLength(packetCount);
    expect(sockets.latest.sentOf('key_down')).toHaveLength(1);
  });

  test.each([
    [
      {type: 'floor_busy', pressId: 1, speakerName: 'Ana'} as const,
      {kind: 'busy', speakerName: 'Ana'},
    ],
    [
      {type: 'floor_denied', pressId: 1, reason: 'no_recipients'} as const,
      {kind: 'denied', reason: 'no_recipients'},
    ],
    [ended(0), {kind: 'sent', reason: 'released', reachedCount: 0}],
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

  test('frees the floor on a denied microphone, and keeps saying so until dismissed', async () => {
    const {radio, sockets, audio, clock} = onlineRig();
    radio.press(SITE, EVERYONE);
    audio.capture.fail('denied');
    sockets.latest.replay(granted(), ended(0));
    await clock.advance(60_000);
    expect(sockets.latest.sentOf('key_down')).toHaveLength(1);
    expect(radio.state.talk).toMatchObject({outcome: {kind: 'microphone', fault: 'denied'}});
    radio.dismissOutcome();
    expect(radio.state.talk).toEqual({phase: 'idle', outcome: null});
  });

  test('ends with the link, is refused offline, and never resumes by itself', async () => {
    const {radio, sockets, audio, reconnect} = talkingRig();
    sockets.latest.drop();
    expect(radio.state.talk).toMatchObject({outcome: {kind: 'dropped'}});
    radio.press(SITE, EVERYONE);
    expect(radio.state.talk).toMatchObject({outcome: {kind: 'offline'}});
    await reconnect();
    expect([audio.microphoneIsOpen, sockets.latest.sentOf('key_up')]).toEqual([false, []]);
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
        if (action === 'busy') socket.replay({type: 'floor_busy', pressId, speakerName: 'Ana'});
        if (action === 'end') socket.replay(ended(1, pressId));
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
