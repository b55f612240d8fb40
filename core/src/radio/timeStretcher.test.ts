import {expect, test} from 'vitest';

import {PACKET_SAMPLES, SAMPLE_RATE} from './ports';
import {numbers} from './testing';
import {HURRIED_PACKET_MS, TimeStretcher} from './timeStretcher';

const packetOf = (hertz: number, index: number) =>
  Float32Array.from(numbers(index * PACKET_SAMPLES, PACKET_SAMPLES), at =>
    Math.sin((2 * Math.PI * hertz * at) / SAMPLE_RATE),
  );

test('a packet that is not hurried is left alone', () => {
  const packet = packetOf(200, 0);
  expect(new TimeStretcher().apply(packet, false)).toBe(packet);
});

test.each([85, 120, 210, 333])(
  'a hurried %i Hz voice is shorter, at its pitch, with no click',
  hertz => {
    const stretcher = new TimeStretcher();
    const played = numbers(0, 100).flatMap(index => [
      ...stretcher.apply(packetOf(hertz, index), true),
    ]);
    const seconds = played.length / SAMPLE_RATE;
    expect(Math.abs(seconds * 1000 - 100 * HURRIED_PACKET_MS)).toBeLessThan(10);

    const pairs = played.slice(1).map((sample, at) => [played[at]!, sample] as const);
    const cycles = pairs.filter(([before, after]) => before < 0 && after >= 0).length;
    expect(cycles / seconds / hertz).toBeCloseTo(1, 1);
    const steepest = (2 * Math.PI * hertz) / SAMPLE_RATE;
    expect(pairs.filter(([before, after]) => Math.abs(after - before) > steepest * 1.1)).toEqual(
      [],
    );
  },
);
