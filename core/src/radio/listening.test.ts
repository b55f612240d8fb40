import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {PACKET_MS} from '../protocol';
import {SHORTEST_CUSHION_MS} from './jitterBuffer';
import {numbers} from './testing';
import {ME, SITE, callScript, idOf, onlineRig, standingEvent} from './testing/rig';

type Rig = ReturnType<typeof onlineRig>;

/** Plays a live call over a link that delays each packet but keeps their order, as TCP does. */
async function receive(rig: Rig, number: number, count: number, lateMs: (index: number) => number) {
  const {clock, sockets, audio} = rig;
  const call = callScript(number);
  const startMs = clock.elapsedMs;
  sockets.latest.replay(call.start);
  for (let index = 0; index < count; index++) {
    await clock.advance(Math.max(0, startMs + index * PACKET_MS + lateMs(index) - clock.elapsedMs));
    sockets.latest.replay(call.audio(index));
  }
  sockets.latest.replay(call.end);
  await clock.advance(30_000);
  const {heard} = audio.playbacks.at(-1)!;
  return {
    played: heard.map(({number}) => number % 1000),
    delays: heard.map(({from}, index) => from - startMs - index * PACKET_MS),
    gapCount: heard.filter(({from}, index) => index > 0 && from > heard[index - 1]!.to).length,
  };
}

describe('the jitter buffer', () => {
  test('adds only its shortest cushion on a good link', async () => {
    const rig = onlineRig();
    const {delays} = await receive(rig, 1, 200, () => 0);
    expect(new Set(delays)).toEqual(new Set([SHORTEST_CUSHION_MS]));
    expect([rig.audio.playbacks[0]!.state, rig.audio.cues]).toEqual(['ended', ['end']]);
  });

  test('plays packets grouped in threes without a gap', async () => {
    const {gapCount, delays} = await receive(onlineRig(), 1, 300, index => 40 - (index % 3) * 20);
    expect([gapCount, Math.max(...delays)]).toEqual([0, 40 + SHORTEST_CUSHION_MS]);
  });

  test('keeps every packet through a 2 s stall, and wins the delay back', async () => {
    const {played, delays, gapCount} = await receive(onlineRig(), 1, 800, i =>
      i === 50 ? 2000 : 0,
    );
    expect(played).toEqual(numbers(0, 800));
    expect(gapCount).toBe(1);
    expect(delays.at(-1)).toBeLessThanOrEqual(SHORTEST_CUSHION_MS + PACKET_MS);
  });

  test('grows on a jittery link, and shrinks when it calms', async () => {
    const rig = onlineRig();
    const jitter = (index: number) => (index % 25 === 24 ? 130 : 0);
    expect((await receive(rig, 1, 100, jitter)).gapCount).toBe(1);
    expect((await receive(rig, 2, 100, () => 0)).delays[0]).toBeGreaterThan(
      2 * SHORTEST_CUSHION_MS,
    );
    const {delays} = await receive(rig, 3, 900, () => 0);
    expect(delays.at(-1)).toBeLessThanOrEqual(SHORTEST_CUSHION_MS + PACKET_MS);
  });

  test('sheds a rough start within two seconds, and does not carry it into the next call', async () => {
    const rig = onlineRig();
    const {delays} = await receive(rig, 1, 100, index => (index === 2 ? 100 : 0));
    expect(delays.at(-1)).toBe(SHORTEST_CUSHION_MS);
    expect((await receive(rig, 2, 10, () => 0)).delays[0]).toBe(SHORTEST_CUSHION_MS);
  });

  test('hurries less than it would take to run dry on steady jitter', async () => {
    const {gapCount} = await receive(onlineRig(), 1, 900, index => (index % 25 === 24 ? 130 : 0));
    expect(gapCount).toBe(1);
  });

  test('keeps the first words, and catches up, when the speaker is slow to open', async () => {
    const rig = onlineRig();
    const {open} = rig.audio.speaker;
    rig.audio.speaker.open = name =>
      new Promise(done => rig.clock.after(700, () => done(open(name))));
    const {played, delays} = await receive(rig, 1, 400, () => 0);
    expect(played).toEqual(numbers(0, 400));
    expect(delays.at(-1)).toBeLessThanOrEqual(SHORTEST_CUSHION_MS + PACKET_MS);
  });

  test('wins back delay that only the speaker knows of', async () => {
    const rig = onlineRig();
    const {open} = rig.audio.speaker;
    const heard = () => rig.audio.playbacks[0]!.heard;
    rig.audio.speaker.open = async name => ({
      ...(await open(name)),
      queuedMs: () => (heard().at(-1)?.to ?? 0) - rig.clock.elapsedMs,
    });
    rig.clock.after(500, () => (heard().at(-1)!.to += 120));
    const {delays} = await receive(rig, 1, 300, () => 0);
    expect(Math.max(...delays)).toBeGreaterThan(120);
    expect(delays.at(-1)).toBeLessThanOrEqual(SHORTEST_CUSHION_MS + PACKET_MS);
  });

  test("plays on when the device's clock is set back", async () => {
    const rig = onlineRig();
    rig.clock.after(500, () => (rig.clock.startedAt -= 3_600_000));
    expect((await receive(rig, 1, 100, () => 0)).played).toEqual(numbers(0, 100));
  });
});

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

  test('lets a live call cut in on a missed one, which then carries on', async () => {
    const {sockets, clock, audio} = onlineRig();
    sockets.latest.replay(first.missed, first.audio(0, 100), first.end);
    await clock.advance(510);
    sockets.latest.replay(second.start, second.audio(0, 10), second.end);
    await clock.advance(5000);
    expect(audio.heardNumbers).toEqual([
      ...numbers(1000, 25),
      ...numbers(2000, 10),
      ...numbers(1025, 75),
    ]);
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
    expect(radio.state.recentCalls.map(call => call.transmissionId)).toEqual(
      [7, 6, 5, 4, 3].map(idOf),
    );

    audio.speaker.open = open;
    for (const transmissionId of [undefined, idOf(4), idOf(1)]) {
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
    expect([radio.state.recentCalls, sockets.latest.path]).toEqual([[], '/socket']);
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

      const byCall = (a: number, b: number) => Math.floor(a / 1000) - Math.floor(b / 1000);
      expect(audio.heardNumbers.sort(byCall)).toEqual(sent);
      const heard = audio.playbacks.flatMap(({heard}) => heard);
      expect(heard.filter(({from}, at) => at > 0 && from < heard[at - 1]!.to)).toEqual([]);
      expect(audio.playbacks.filter(({state}) => state === 'open')).toEqual([]);
      expect(radio.state.talker).toBeNull();
    });
    await fc.assert(property, {seed: 12, numRuns: 300});
  });
});
