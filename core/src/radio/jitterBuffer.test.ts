import {describe, expect, test} from 'vitest';

import {PACKET_MS} from '../protocol';
import {SHORTEST_CUSHION_MS} from './cushion';
import {numbers} from './testing';
import {callScript, onlineRig} from './testing/rig';

type Rig = ReturnType<typeof onlineRig>;

/** Plays a live call over a link that delays each packet but keeps their order, as TCP does. */
async function receive(
  rig: Rig,
  number: number,
  count: number,
  lateMs: (index: number) => number,
  speaker = 1,
) {
  const {clock, sockets, audio} = rig;
  const call = callScript(number);
  const startMs = clock.elapsedMs;
  sockets.latest.replay({...call.start, speaker: callScript(speaker).start.speaker});
  const dueMs = (index: number) => startMs + index * PACKET_MS + lateMs(index);
  for (let index = 0, length; index < count; index += length) {
    // Packets that are due together share a message.
    for (length = 1; index + length < count && dueMs(index + length) === dueMs(index);) length++;
    await clock.advance(Math.max(0, dueMs(index) - clock.elapsedMs));
    sockets.latest.replay(call.audio(index, length));
  }
  sockets.latest.replay(call.end);
  await clock.advance(30_000);
  const {heard} = audio.playbacks.at(-1)!;
  return {
    played: heard.map(({number}) => number - heard[0]!.number),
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
    const jitter = (index: number) => (index % 25 === 24 ? 190 : 0);
    expect((await receive(rig, 1, 100, jitter)).gapCount).toBe(1);
    expect((await receive(rig, 2, 100, () => 0)).delays[0]).toBeGreaterThan(
      2 * SHORTEST_CUSHION_MS,
    );
    const {delays} = await receive(rig, 3, 1800, () => 0);
    expect(delays.at(-1)).toBeLessThanOrEqual(SHORTEST_CUSHION_MS + PACKET_MS);
  });

  test('sheds a rough start within two seconds, and does not carry it into the next call', async () => {
    const rig = onlineRig();
    const {delays} = await receive(rig, 1, 100, index => (index === 2 ? 100 : 0));
    expect(delays.at(-1)).toBe(SHORTEST_CUSHION_MS);
    expect((await receive(rig, 2, 10, () => 0)).delays[0]).toBe(SHORTEST_CUSHION_MS);
  });

  test('hurries less than it would take to run dry on steady jitter', async () => {
    const {gapCount} = await receive(onlineRig(), 1, 900, index => (index % 25 === 24 ? 190 : 0));
    expect(gapCount).toBe(1);
  });

  test('holds one retransmission for light loss, and three for heavy', async () => {
    const losing = (every: number) => (index: number) =>
      60 - (index % 4) * PACKET_MS + (index % every === 20 ? 230 : 0);
    const light = await receive(onlineRig(), 1, 900, losing(200));
    expect(light.gapCount).toBe(1);
    expect(light.delays.at(-1)).toBeLessThan(400);

    const rig = onlineRig();
    await receive(rig, 1, 500, losing(40));
    const heavy = await receive(rig, 2, 500, index => (index === 300 ? 700 : losing(40)(index)));
    expect(heavy.gapCount).toBe(0);
  });

  test('cushions small lateness that recurs, and not a single hiccup', async () => {
    const rig = onlineRig();
    const steady = (index: number) => (index % 50 === 49 ? 60 : 0);
    await receive(rig, 1, 100, index => (index === 50 ? 60 : 0));
    expect((await receive(rig, 2, 300, steady)).delays[0]).toBe(SHORTEST_CUSHION_MS);
    expect((await receive(rig, 3, 900, steady)).gapCount).toBe(0);
  });

  test('pauses a few times, and not at every word, behind a queue that grows', async () => {
    const {gapCount} = await receive(onlineRig(), 1, 200, index => Math.min(index, 40) * 10);
    expect(gapCount).toBeLessThanOrEqual(4);
  });

  test("keeps one speaker's weak link to themselves, but expects loss that two have shared", async () => {
    const rig = onlineRig();
    const lossy = (index: number) => (index % 100 === 50 ? 200 : 0);
    await receive(rig, 1, 300, lossy, 1);
    expect((await receive(rig, 2, 300, lossy, 2)).delays[0]).toBe(SHORTEST_CUSHION_MS);
    expect((await receive(rig, 3, 300, lossy, 3)).gapCount).toBe(0);
  });

  test('forgets the loss of a quarter of an hour ago', async () => {
    const rig = onlineRig();
    await receive(rig, 1, 100, index => (index === 50 ? 200 : 0));
    rig.clock.startedAt += 900_000;
    expect((await receive(rig, 2, 10, () => 0)).delays[0]).toBe(SHORTEST_CUSHION_MS);
  });

  test('plays a replay at its own pace, however fast it arrives', async () => {
    const {sockets, clock, audio} = onlineRig();
    const call = callScript(1);
    sockets.latest.replay({...call.missed, replayed: true});
    for (const index of [0, 50, 100, 150]) {
      await clock.advance(50);
      sockets.latest.replay(call.audio(index, 50));
    }
    await clock.advance(5000);
    expect(audio.playbacks[0]!.heard.map(({from, to}) => to - from)).toEqual(
      Array(200).fill(PACKET_MS),
    );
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
