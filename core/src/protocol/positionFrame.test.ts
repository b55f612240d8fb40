import fc from 'fast-check';
import {expect, test} from 'vitest';

import {distanceM} from '../rules';
import {FIX_FRESH_MS, HOUR_MS} from './limits';
import {POSITION_FRAME, decodePositionFrame, encodePositionFrame} from './positionFrame';

const NOW = Date.UTC(2026, 5, 1, 15, 0, 0, 700);

const degrees = (limit: number) =>
  fc.oneof(
    fc.double({min: -limit, max: limit, noNaN: true}),
    fc.integer({min: -limit * 1e6, max: limit * 1e6}).map(millionths => millionths / 1e6),
    fc.constantFrom(-limit, limit, 0.1, -0.1, 0.09999999, -1e-9),
  );
const moves = fc.uniqueArray(
  fc.record({
    slot: fc.oneof(fc.nat(300), fc.nat(2 ** 28 - 1)),
    lat: degrees(90),
    lng: degrees(180),
    at: fc.integer({min: NOW - FIX_FRESH_MS, max: NOW}),
  }),
  {selector: ({slot}) => slot, maxLength: 40},
);

test('moves anywhere on Earth come back within 20 cm and 2 s', () => {
  const property = fc.property(moves, sent => {
    const received = decodePositionFrame(encodePositionFrame(sent, NOW))!;
    expect(received).toHaveLength(sent.length);
    for (const move of sent) {
      const twin = received.find(({slot}) => slot === move.slot)!;
      expect(distanceM(move, twin)).toBeLessThan(0.2);
      expect(Math.abs(move.at - twin.at)).toBeLessThanOrEqual(2000);
    }
  });
  fc.assert(property, {seed: 3, numRuns: 300});
});

test('an old fix stays stale, and one from the future counts as made now', () => {
  const sent = [NOW - HOUR_MS, NOW + HOUR_MS].map((at, slot) => ({slot, lat: 1, lng: 1, at}));
  const [old, early] = decodePositionFrame(encodePositionFrame(sent, NOW))!;
  expect(NOW - old!.at).toBeGreaterThan(FIX_FRESH_MS);
  expect(early!.at).toBe(NOW - 700);
});

test('a move on one site costs 6 bytes', () => {
  const sent = Array.from({length: 400}, (_, n) => ({
    slot: n * 5,
    lat: 39.75,
    lng: -104.95,
    at: NOW,
  }));
  expect(encodePositionFrame(sent, NOW)).toHaveLength(11 + 400 * 6);
});

test('a frame cut short yields no move that was not sent', () => {
  const property = fc.property(moves, fc.nat(), (sent, cut) => {
    const bytes = encodePositionFrame(sent, NOW);
    const part = decodePositionFrame(bytes.subarray(0, cut % bytes.length)) ?? [];
    expect(part).toEqual(decodePositionFrame(bytes)!.slice(0, part.length));
  });
  fc.assert(property, {seed: 4, numRuns: 500});
});

test('noise never throws, and never yields more moves than it has room for', () => {
  const bytes = fc.array(fc.oneof(fc.nat(2), fc.nat(255)), {maxLength: 60, size: 'max'});
  const property = fc.property(bytes, rest => {
    const decoded = decodePositionFrame(Uint8Array.of(POSITION_FRAME, ...rest)) ?? [];
    return decoded.length <= rest.length / 6;
  });
  fc.assert(property, {seed: 5, numRuns: 3000});
});
