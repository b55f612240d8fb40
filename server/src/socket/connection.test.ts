import fc from 'fast-check';
import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';

import {PART_FRAME, PartJoiner} from '@jobsite/core/protocol';

import {Connection} from './connection';
import {binaryFrame, eventFrame} from './frames';
import {Pacer} from './pacer';

vi.mock('node:perf_hooks', () => ({performance: {now: () => Date.now()}}));
const node = vi.hoisted(() => ({stalledMs: 0}));
vi.mock('./nodeStalls', () => ({nodeStalledMs: () => node.stalledMs}));
beforeEach(() => void vi.useFakeTimers({now: 0}));
afterEach(() => void vi.useRealTimers());

const [VOICE, MOVES] = [[{data: 'v', bytes: 1}], {data: 'm', bytes: 1}];
const HEADER_BYTES = 80;
const text = (message: string) => eventFrame({type: 'error', code: 'invalid', message});

/** A connection whose writes cross a link of this speed, and whose pings are answered. */
function phoneOn({kbits = Infinity, roundTripMs = 0, adapts = true} = {}, pacer = new Pacer()) {
  const link = {kbits, isDead: false, freeAt: 0, pings: 0, wasDropped: false};
  const writes: (string | Uint8Array)[][] = [];
  const voiceWaits: number[] = [];
  let isCorked = false;
  const carry = (bytes: number) => {
    link.freeAt = Math.max(link.freeAt, Date.now()) + (8 * bytes) / link.kbits;
    return link.freeAt - Date.now();
  };
  const socket = {
    readyState: WebSocket.OPEN,
    send(data: string | Uint8Array) {
      if (!isCorked) writes.push([]);
      writes.at(-1)!.push(data);
      const waitMs = carry(Buffer.byteLength(data) + (isCorked ? 0 : HEADER_BYTES));
      if (data[0] === 'v') voiceWaits.push(waitMs);
    },
    cork(sendAll: () => void) {
      writes.push([]);
      carry(HEADER_BYTES);
      isCorked = true;
      sendAll();
      isCorked = false;
      if (writes.at(-1)!.length === 0) writes.pop();
    },
    ping(payload: string) {
      link.pings++;
      if (link.isDead) return;
      setTimeout(() => connection.onPong(Buffer.from(payload)), carry(0) + roundTripMs);
    },
    terminate: () => (link.wasDropped = true),
  };
  const connection = new Connection({userId: 'u', sessionId: 's'}, socket as never, pacer);
  const beat = (fields = {}) => {
    connection.noteLife();
    connection.onHeartbeat({type: 'heartbeat', ...fields}, '');
  };
  beat({adapts});
  if (roundTripMs > 0) vi.advanceTimersByTime(1000);
  writes.length = 0;

  return {
    connection,
    link,
    writes,
    voiceWaits,
    beat,
    signals: () =>
      writes
        .flat()
        .filter(data => typeof data === 'string' && data.includes('"signal"'))
        .map(data => JSON.parse(data as string)),
    /** All but voice and signals, with parts joined. */
    bulk() {
      const parts = new PartJoiner();
      return writes
        .flat()
        .map(data => (data[0] === PART_FRAME ? parts.add(data as Uint8Array) : data))
        .filter(data => data !== null && data[0] !== 'v' && !`${data}`.includes('"signal"'));
    },
    /** Speech at 16 kbit/s, in the messages that the connection asks for. */
    listen(ms: number) {
      for (const endAt = Date.now() + ms; Date.now() < endAt;) {
        const packets = connection.packetsPerMessage;
        connection.writeVoice([{data: 'v'.repeat(42 * packets), bytes: 42 * packets}]);
        vi.advanceTimersByTime(20 * packets);
      }
    },
  };
}

function crewOf(size: number) {
  const pacer = new Pacer();
  return Array.from({length: size}, () => phoneOn({}, pacer));
}

describe('bulk', () => {
  test('in a large call, moves ride on voice, spread over several messages', () => {
    const crew = crewOf(600);
    const speak = () => crew.forEach(({connection}) => connection.writeVoice(VOICE));
    speak();
    for (const {connection} of crew) connection.queue(MOVES);
    for (let message = 0; message < 5; message++) {
      vi.advanceTimersByTime(40);
      speak();
    }
    const rides = crew.map(({writes}) => writes.findIndex(write => write.join('') === 'vm'));
    expect(new Set(rides)).toEqual(new Set([1, 2, 3, 4, 5]));
    expect(new Set(crew.map(({writes}) => writes.length))).toEqual(new Set([6]));
  });

  test('moves that wait for a ride still arrive when the voice stops', () => {
    const crew = crewOf(50);
    for (const {connection} of crew) {
      connection.writeVoice(VOICE);
      connection.queue(MOVES);
    }
    vi.advanceTimersByTime(100);
    expect(new Set(crew.map(({writes}) => writes.join('|')))).toEqual(new Set(['v|m']));
  });

  test('a roster opened in mid-call uses only what speech leaves of a narrow link', () => {
    const phone = phoneOn({kbits: 64, roundTripMs: 150});
    const roster = new Uint8Array(15_000).fill(3);
    phone.listen(2000);
    phone.connection.queue(binaryFrame(roster));
    phone.listen(12_000);
    expect(phone.bulk()).toEqual([roster]);
    expect(Math.max(...phone.voiceWaits)).toBeLessThan(200);
  });

  test('a large roster crosses a wide link in a few round trips', () => {
    const phone = phoneOn({kbits: 20_000, roundTripMs: 100});
    phone.connection.queue(binaryFrame(new Uint8Array(100_000).fill(3)));
    vi.advanceTimersByTime(400);
    expect(phone.bulk()).toHaveLength(1);
  });

  test('frames arrive whole and in order, in any alphabet, and only stale ones are left out', () => {
    const frame = fc.oneof(
      fc.string({unit: 'grapheme', maxLength: 900, size: 'max'}).map(text),
      fc.nat(5000).map(length => binaryFrame(new Uint8Array(1 + length).fill(2))),
    );
    const steps = fc.array(fc.record({frame, isStale: fc.boolean(), waitMs: fc.nat(300)}));
    const property = fc.property(steps, fc.boolean(), (steps, adapts) => {
      const {connection, bulk, writes} = phoneOn({kbits: 64, roundTripMs: 150, adapts});
      for (const {frame, isStale, waitMs} of steps) {
        connection.queue(frame);
        vi.advanceTimersByTime(waitMs);
        if (isStale) connection.unqueue(queued => queued === frame);
      }
      vi.advanceTimersByTime(30_000);
      connection.onClosed();
      const arrived = bulk().map(String);
      for (const {frame, isStale} of steps) {
        if (!isStale || arrived[0] === `${frame.data}`)
          expect(arrived.shift()).toBe(`${frame.data}`);
      }
      expect(arrived).toEqual([]);
      if (!adapts) expect(writes.flat().filter(data => data[0] === PART_FRAME)).toEqual([]);
    });
    fc.assert(property, {seed: 7, numRuns: 40});
  });
});

describe('speech', () => {
  test('a clean link keeps one packet a message, however far away', () => {
    const phone = phoneOn({roundTripMs: 600});
    phone.listen(20_000);
    expect([phone.voiceWaits.length, phone.signals()]).toEqual([1000, []]);
    expect(phone.link.pings).toBeLessThan(30);
  });

  test('a narrow link gets longer messages, and short ones again once it has long been wide', () => {
    const phone = phoneOn({kbits: 32, roundTripMs: 150});
    phone.listen(10_000);
    expect(Math.max(...phone.voiceWaits)).toBeLessThan(600);
    expect(phone.voiceWaits.at(-1)).toBeLessThan(80);
    expect(phone.signals().at(-1)).toMatchObject({quality: 'fair', packetsPerMessage: 4});
    phone.link.kbits = Infinity;
    phone.listen(120_000);
    expect(phone.signals().at(-1)).toMatchObject({quality: 'good', packetsPerMessage: 1});
  });

  test('one hiccup is forgiven, and repeated ones are a weak signal', () => {
    const phone = phoneOn({roundTripMs: 150});
    const hiccup = () => {
      phone.link.freeAt = Date.now() + 1500;
      phone.listen(2500);
    };
    hiccup();
    expect(phone.signals().at(-1)).toMatchObject({quality: 'good', packetsPerMessage: 1});
    for (let count = 0; count < 4; count++) hiccup();
    expect(phone.signals().at(-1)).toMatchObject({quality: 'weak', packetsPerMessage: 4});
  });

  test("the node's own stalls are not held against a link", () => {
    const phone = phoneOn({roundTripMs: 150});
    for (let count = 0; count < 4; count++) {
      phone.link.freeAt = Date.now() + 1500;
      const stall = setInterval(() => (node.stalledMs += 20), 20);
      phone.listen(1500);
      clearInterval(stall);
      phone.listen(1000);
    }
    expect(phone.signals()).toEqual([]);
  });

  test.each([
    [true, 4],
    [false, 0],
  ])('a speaker whose `adapts` is %s gets %i receipts a second', (adapts, count) => {
    const phone = phoneOn({adapts});
    for (let packet = 0; packet < 50; packet++) phone.connection.onVoice(1);
    expect(phone.signals()).toHaveLength(count);
  });
});

describe('silence', () => {
  function deadPhone(isResting: boolean) {
    const phone = phoneOn({roundTripMs: 100});
    for (let beat = 0; beat < 4; beat++) {
      vi.advanceTimersByTime(200);
      phone.beat({isResting});
    }
    Object.assign(phone.link, {isDead: true, pings: 0});
    return phone;
  }

  test('an open app is dropped after 9 s', () => {
    const {link} = deadPhone(false);
    vi.advanceTimersByTime(8900);
    expect(link.wasDropped).toBe(false);
    vi.advanceTimersByTime(200);
    expect(link.wasDropped).toBe(true);
  });

  test('a phone gets another chance when the node itself has stalled', () => {
    const {link} = deadPhone(false);
    vi.advanceTimersByTime(5000);
    node.stalledMs += 4000;
    vi.advanceTimersByTime(4100);
    expect(link.wasDropped).toBe(false);
    vi.advanceTimersByTime(4500);
    expect(link.wasDropped).toBe(true);
  });

  test('a resting phone is left alone until its heartbeat is overdue', () => {
    const {link} = deadPhone(true);
    vi.advanceTimersByTime(55_000);
    expect(link).toMatchObject({pings: 0, wasDropped: false});
    vi.advanceTimersByTime(9000);
    expect(link).toMatchObject({pings: 1, wasDropped: true});
  });

  test('a resting phone that does not answer during a call is dropped as quickly as any', () => {
    const phone = deadPhone(true);
    phone.listen(9100);
    expect(phone.link.wasDropped).toBe(true);
  });

  test('a modem that is slow to wake is not taken for a weak link', () => {
    const phone = phoneOn({roundTripMs: 100});
    for (let wake = 0; wake < 5; wake++) {
      phone.beat({isResting: true});
      vi.advanceTimersByTime(20_000);
      phone.link.freeAt = Date.now() + 1300;
      phone.connection.queue(MOVES);
      vi.advanceTimersByTime(10_000);
    }
    expect(phone.signals()).toEqual([]);
  });

  test('waking is announced once', () => {
    const {connection, beat} = deadPhone(true);
    connection.onWake = vi.fn();
    beat();
    beat();
    expect(connection.onWake).toHaveBeenCalledOnce();
  });
});
