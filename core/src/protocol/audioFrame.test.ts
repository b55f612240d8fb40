import fc from 'fast-check';
import {expect, test} from 'vitest';

import {AUDIO_FRAME, decodeAudioFrame, encodeAudioFrame} from './audioFrame';
import {LIMITS} from './limits';

const frames = fc.record({
  stream: fc.nat(0xffff),
  index: fc.nat(0xffff),
  packets: fc.array(fc.uint8Array({minLength: 1, maxLength: 300, size: 'max'}), {minLength: 1}),
});

test('an audio frame has the documented bytes', () => {
  const packets = [Uint8Array.of(9), Uint8Array.of(7, 8)];
  expect([...encodeAudioFrame({stream: 0x0102, index: 0x0304, packets})]).toEqual([
    1, 1, 2, 3, 4, 0, 1, 9, 0, 2, 7, 8,
  ]);
});

test('an audio frame survives a round trip, also from the middle of a pooled buffer', () => {
  const property = fc.property(frames, fc.nat(9), (frame, offset) => {
    const pool = Uint8Array.from([...new Uint8Array(offset), ...encodeAudioFrame(frame), 0, 0]);
    expect(decodeAudioFrame(pool.subarray(offset, -2))).toEqual(frame);
  });
  fc.assert(property, {seed: 1});
});

test.each([
  [0, false],
  [LIMITS.opusPacketBytes, true],
  [LIMITS.opusPacketBytes + 1, false],
])('a packet of %i bytes is accepted: %s', (length, accepted) => {
  const bytes = encodeAudioFrame({stream: 0, index: 0, packets: [new Uint8Array(length)]});
  expect(decodeAudioFrame(bytes) !== null).toBe(accepted);
});

test('damaged bytes are refused, or are exactly the frame that they decode to', () => {
  const damaged = fc
    .tuple(frames, fc.nat(), fc.nat(12), fc.nat(255))
    .map(([frame, cut, at, byte]) => {
      const bytes = encodeAudioFrame(frame);
      bytes[at] = byte;
      return bytes.slice(0, cut % 2 ? undefined : cut % bytes.length);
    });
  const noise = fc
    .array(fc.nat(3), {maxLength: 20})
    .map(rest => Uint8Array.of(AUDIO_FRAME, ...rest));
  const property = fc.property(fc.oneof(damaged, noise), bytes => {
    const frame = decodeAudioFrame(bytes);
    return frame === null || encodeAudioFrame(frame).join() === bytes.join();
  });
  fc.assert(property, {seed: 2, numRuns: 2000});
});
