import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {numbers} from './testing';
import {ME, SITE, callScript, idOf, onlineRig, standingEvent} from './testing/rig';

describe('listening', () => {
  const [first, second] = [callScript(1), callScript(2)];

  test('names the talker until the last word has been played', async () => {
    const {radio, sockets, clock} = onlineRig();
    sockets.latest.replay(first.start, first.audio(0, 10), first.end);
    await clock.advance(190);
    expect(radio.state.talker).toMatchObject({speaker: {name: 'Speaker 1'}, source: 'live'});
    await clock.advance(20);
    expect(radio.state.talker).toBeNull();
  });

  test('shows a call to others without playing it, and never shows this user', async () => {
    const {radio, sockets, clock, audio} = onlineRig();
    sockets.latest.replay({...second.start, speaker: {id: ME, name: 'Me'}, stream: null});
    expect(radio.state.talker).toBeNull();
    sockets.latest.replay({...first.start, stream: null}, first.audio(0, 10));
    await clock.advance(1000);
    expect([radio.state.talker?.source, audio.playbacks]).toEqual(['others', []]);
    sockets.latest.replay(standingEvent('off_shift'));
    expect(radio.state.talker).toBeNull();
  });

  test('reconnects with the last packet received, or else with the cursor from hello', async () => {
    const {sockets, reconnect} = onlineRig();
    sockets.latest.replay(first.start, first.audio(0, 10));
    sockets.latest.drop();
    await reconnect(`${idOf(9)}:4`);
    sockets.latest.drop();
    await reconnect();
    expect(sockets.all.map(({path}) => path.split('=')[1])).toEqual([
      undefined,
      `${idOf(1)}:9`,
      `${idOf(9)}:4`,
    ]);
  });

  test('plays a catch-up before the live call that corrects it', async () => {
    const {sockets, clock, audio} = onlineRig();
    sockets.latest.replay(first.missed, first.audio(0, 100), first.end);
    await clock.advance(510);
    sockets.latest.replay(second.start, second.audio(0, 50), second.end);
    await clock.advance(5000);
    expect(audio.heardNumbers).toEqual([...numbers(1000, 100), ...numbers(2000, 50)]);
  });

  test('gives up a long catch-up for a live call, but not for a brushed button', async () => {
    const {radio, sockets, clock, audio} = onlineRig();
    const third = callScript(3);
    sockets.latest.replay(first.missed, first.audio(0, 900), first.end);
    sockets.latest.replay(second.start, second.audio(0, 4), second.end);
    await clock.advance(1000);
    expect(radio.state.talker?.transmissionId).toBe(idOf(1));
    sockets.latest.replay(third.start, third.audio(0, 50), third.end);
    await clock.advance(30_000);
    expect(audio.heardNumbers.slice(-50)).toEqual(numbers(3000, 50));
    expect(audio.heardNumbers).not.toContain(1100);
    expect(radio.state.missed).toMatchObject([{transmissionId: idOf(1)}]);
  });

  test('does not play what lay for minutes in the socket of a suspended phone', async () => {
    const {radio, sockets, clock, audio} = onlineRig();
    const startedAt = new Date(radio.serverNow()).toISOString();
    await clock.advance(120_000);
    sockets.latest.replay({...first.start, startedAt}, first.audio(0, 50), first.end);
    await clock.advance(2000);
    expect(audio.heardNumbers).toEqual([]);
    expect(radio.state.missed).toMatchObject([{startedAt: Date.parse(startedAt)}]);
  });

  test('says again the last words, not a brushed button, and knows that they were cut', async () => {
    const {radio, sockets, clock, audio} = onlineRig();
    sockets.latest.replay(first.start, first.audio(0, 50), {...first.end, endReason: 'idle'});
    await clock.advance(2000);
    expect(audio.cues).toEqual(['cut_off']);
    for (const brush of numbers(2, 30).map(callScript)) {
      sockets.latest.replay(brush.start, brush.audio(0, 4), brush.end);
    }
    await clock.advance(5000);
    expect(radio.state.recent).toMatchObject([{transmissionId: idOf(1), cutOff: true}]);
    expect(radio.state.lastCaller?.transmissionId).toBe(idOf(1));
  });

  test('keeps Reply with whoever called by name, through other talk', async () => {
    const {radio, sockets, clock} = onlineRig();
    const hear = async (number: number, fields: object) => {
      const call = callScript(number);
      sockets.latest.replay({...call.start, ...fields}, call.audio(0, 50), call.end);
      await clock.advance(20_000);
      return radio.state.lastCaller?.speaker.name;
    };
    expect(await hear(1, {targetKind: 'user'})).toBe('Speaker 1');
    expect(await hear(2, {targetKind: 'user', stream: null})).toBe('Speaker 1');
    expect(await hear(3, {targetKind: 'all'})).toBe('Speaker 1');
    await clock.advance(10_000);
    expect(await hear(4, {targetKind: 'all'})).toBe('Speaker 4');
  });

  test('sounds the first outside fix, and leaving, also to someone who was only waiting', () => {
    const {sockets, audio} = onlineRig();
    const outside = standingEvent('pending', SITE, {exitPending: true});
    sockets.latest.replay(
      standingEvent('pending'),
      outside,
      outside,
      standingEvent('outside', null),
    );
    expect(audio.cues).toEqual(['leaving', 'lost']);
  });

  test('holds a missed call while this user talks', async () => {
    const {radio, sockets, clock, audio} = onlineRig();
    radio.press(SITE, {targetKind: 'all'});
    sockets.latest.replay(first.missed, first.audio(0, 10), first.end);
    await clock.advance(1000);
    expect(audio.heardNumbers).toEqual([]);
    radio.release();
    await clock.advance(1000);
    expect(audio.heardNumbers).toEqual(numbers(1000, 10));
  });

  test('says again any of the last five calls, even one that the speaker refused', async () => {
    const {radio, sockets, clock, audio} = onlineRig();
    const {open} = audio.speaker;
    audio.speaker.open = () => Promise.reject(new Error('On a phone call'));
    for (const call of numbers(1, 7).map(callScript)) {
      sockets.latest.replay(call.start, call.audio(0, 2), call.end);
    }
    await clock.advance(1000);
    expect(radio.state.recent.map(call => call.transmissionId)).toEqual([7, 6, 5, 4, 3].map(idOf));

    audio.speaker.open = open;
    for (const transmissionId of [undefined, idOf(4), idOf(99)]) {
      radio.sayAgain(transmissionId);
      await clock.advance(1000);
    }
    expect(audio.heardNumbers).toEqual([7000, 7001, 4000, 4001]);
  });

  test('falls silent and forgets every call at sign-out', async () => {
    const {radio, sockets, clock, audio, start} = onlineRig();
    sockets.latest.replay(
      first.start,
      first.audio(0, 100),
      first.end,
      second.start,
      second.audio(0, 5),
    );
    await clock.advance(100);
    await radio.signOut();
    expect(clock.pendingTimers).toBe(0);
    start(idOf(1002));
    radio.sayAgain();
    await clock.advance(1000);
    expect(audio.playbacks.map(({state}) => state)).toEqual(['aborted']);
    expect([radio.state.recent, sockets.latest.path]).toEqual([[], '/socket']);
  });

  test('through any drops and repeats, plays each packet once, in order, one call at a time', async () => {
    const chunk = fc.record({
      count: fc.integer({min: 1, max: 30}),
      waitMs: fc.nat(400),
      repeat: fc.nat(5),
      drop: fc.constantFrom(null, null, 'start' as const, 'missed' as const),
    });
    const calls = fc.array(fc.array(chunk, {minLength: 1, maxLength: 6}), {
      minLength: 1,
      maxLength: 5,
    });
    const property = fc.asyncProperty(calls, async calls => {
      const {sockets, clock, audio, radio, reconnect} = onlineRig();
      const sent: number[] = [];
      for (const [place, chunks] of calls.entries()) {
        const call = callScript(place + 1);
        let index = 0;
        sockets.latest.replay(call.start);
        for (const {count, waitMs, repeat, drop} of chunks) {
          await clock.advance(waitMs);
          if (drop) {
            sockets.latest.drop();
            await reconnect();
            sockets.latest.replay(call[drop]);
          }
          const from = Math.max(0, index - repeat);
          index += count;
          sockets.latest.replay(call.audio(from, index - from));
        }
        sockets.latest.replay(call.end);
        sent.push(...numbers((place + 1) * 1000, index));
      }
      await clock.advance(30_000);

      expect(audio.heardNumbers).toEqual(sent);
      const heard = audio.playbacks.flatMap(({heard}) => heard);
      expect(heard.filter(({from}, at) => at > 0 && from < heard[at - 1]!.to)).toEqual([]);
      expect(audio.playbacks.filter(({state}) => state === 'open')).toEqual([]);
      expect(radio.state.talker).toBeNull();
    });
    await fc.assert(property, {seed: 12, numRuns: 300});
  });
});
