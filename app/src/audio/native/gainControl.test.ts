import {PACKET_SAMPLES, SAMPLE_RATE} from '@jobsite/core/radio';

import {GainControl, PEAK_LIMIT} from './gainControl';

/** Five seconds of speech, taken from 16 kHz to 48 kHz. */
const SPEECH = (() => {
  const wav = require('node:fs').readFileSync('../e2e/fixtures/speech.wav');
  const pcm = new Int16Array(Uint8Array.from(wav.subarray(44)).buffer);
  return Float32Array.from({length: (pcm.length - 1) * 3}, (_, at) => {
    const [before, after] = [pcm[Math.floor(at / 3)]!, pcm[Math.floor(at / 3) + 1]!];
    return (before + ((after - before) * (at % 3)) / 3) / 32768;
  });
})();

const factor = (decibels: number) => 10 ** (decibels / 20);
const levelOf = (sound: Float32Array) =>
  10 * Math.log10(sound.reduce((sum, sample) => sum + sample * sample, 0) / sound.length);
const peakOf = (sound: Float32Array) =>
  sound.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
const seconds = (sound: Float32Array, from: number, to: number) =>
  sound.subarray(from * SAMPLE_RATE, to * SAMPLE_RATE);

/** As a microphone gives it, clipped at full scale. */
function speechAt(decibels: number) {
  const gain = factor(decibels - levelOf(SPEECH));
  return SPEECH.map(sample => Math.max(-1, Math.min(1, sample * gain)));
}

function withNoise(sound: Float32Array, decibels: number) {
  const spread = factor(decibels) * Math.sqrt(12);
  let seed = 1;
  return sound.map(
    sample => sample + ((seed = (seed * 48271) % 2147483647) / 2147483647 - 0.5) * spread,
  );
}

function levelled(sound: Float32Array) {
  const output = sound.slice(0, sound.length - (sound.length % PACKET_SAMPLES));
  const control = new GainControl();
  for (let at = 0; at < output.length; at += PACKET_SAMPLES) {
    control.apply(output.subarray(at, at + PACKET_SAMPLES));
  }
  return output;
}

test('talkers from a murmur to a shout come out alike, and none clips', () => {
  const outputs = [-48, -36, -22, -8].map(decibels => levelled(withNoise(speechAt(decibels), -70)));
  for (const output of outputs) {
    expect(Math.abs(levelOf(output) + 19)).toBeLessThan(2.5);
    expect(peakOf(output)).toBeLessThanOrEqual(PEAK_LIMIT + 1e-6);
  }
});

test('a quiet talker’s first word is already loud', () => {
  const quiet = withNoise(speechAt(-42), -70);
  const start = quiet.findIndex(sample => sample > factor(-42)) / SAMPLE_RATE;
  const word = (sound: Float32Array) => levelOf(seconds(sound, start, start + 0.3));
  expect(word(levelled(quiet)) - word(quiet)).toBeGreaterThan(15);
});

test('a shout straight after a murmur does not clip', () => {
  const output = levelled(
    Float32Array.from([...seconds(speechAt(-48), 0, 2), ...seconds(speechAt(-8), 0, 2)]),
  );
  expect(peakOf(output)).toBeLessThanOrEqual(PEAK_LIMIT + 1e-6);
  expect(levelOf(seconds(output, 2, 4))).toBeLessThan(-15);
});

test('beside a machine, speech is raised and the pause after it does not swell', () => {
  const noisy = withNoise(
    Float32Array.from([...speechAt(-34), ...new Float32Array(3 * SAMPLE_RATE)]),
    -46,
  );
  const output = levelled(noisy);
  const gain = (from: number, to: number) =>
    levelOf(seconds(output, from, to)) - levelOf(seconds(noisy, from, to));
  expect(gain(1, 4)).toBeGreaterThan(9);
  expect(gain(6, 7.5)).toBeLessThan(gain(1, 4) + 1);
  expect(levelOf(seconds(output, 6, 7.5))).toBeLessThan(-33);
});

test('noise alone is not raised, even after the zeros of a microphone that is starting', () => {
  const noise = withNoise(new Float32Array(2 * SAMPLE_RATE), -50).fill(
    0,
    0,
    5 * PACKET_SAMPLES - 7,
  );
  expect(levelOf(levelled(noise))).toBeLessThan(-49);
});
