import {PACKET_MS, SECOND_MS} from '@jobsite/core/protocol';
import {SAMPLE_RATE} from '@jobsite/core/radio';

// Levels are in decibels below full scale, each over one packet.

/** Where the stressed syllables of every talker end up. */
const TARGET_DB = -14;
const MOST_GAIN_DB = 30;
const LEAST_GAIN_DB = -12;
/** The background is never raised past this, however quiet the talker. */
const NOISE_LIMIT_DB = -34;
/** Speech stands this far above the quietest recent packet. An engine or the wind does not. */
const SPEECH_MARGIN_DB = 8;
const QUIETEST_SPEECH_DB = -62;
/** A microphone starts with zeros and then fades in, which says nothing about the background. */
const NO_SIGNAL_DB = -100;
const FADE_IN_PACKETS = 2;
const NOISE_PACKETS = (1.5 * SECOND_MS) / PACKET_MS;
/** The share of the way that the talker's level moves to a louder packet, and to a softer one. */
const LOUDER_SHARE = 0.5;
const SOFTER_SHARE = 0.015;
/** Quick enough that the first word is already loud. */
const RISE_DB_PER_PACKET = 4;

export const PEAK_LIMIT = 0.89;
const LIMITER_RELEASE = Math.exp(-1 / (0.06 * SAMPLE_RATE));
/** Wind and diesel rumble lie below 120 Hz, and would be measured as loudness. */
const RUMBLE_POLE = Math.exp((-2 * Math.PI * 120) / SAMPLE_RATE);

const toFactor = (decibels: number): number => 10 ** (decibels / 20);

/**
 * Brings one press's speech to a steady level, with no added delay. A browser does this itself,
 * but the phones' recorder gives the microphone's signal as it is.
 */
export class GainControl {
  private packetCount = 0;
  private recentLevels: number[] = [];
  private talkerDb: number | null = null;
  private gainDb = 0;
  private peak = 0;
  private lastInput = 0;
  private lastFiltered = 0;

  /** Changes one packet's samples in place. */
  apply(samples: Float32Array): void {
    const from = toFactor(this.gainDb);
    this.adjust(this.removeRumble(samples));
    const step = (toFactor(this.gainDb) - from) / samples.length;
    let {peak} = this;
    for (let at = 0; at < samples.length; at++) {
      const sample = samples[at]! * (from + step * at);
      peak = Math.max(Math.abs(sample), peak * LIMITER_RELEASE);
      samples[at] = peak > PEAK_LIMIT ? (sample * PEAK_LIMIT) / peak : sample;
    }
    this.peak = peak;
  }

  /** Returns the level of what is left. */
  private removeRumble(samples: Float32Array): number {
    let {lastInput, lastFiltered} = this;
    let energy = 0;
    for (let at = 0; at < samples.length; at++) {
      const input = samples[at]!;
      samples[at] = lastFiltered = RUMBLE_POLE * (lastFiltered + input - lastInput);
      lastInput = input;
      energy += lastFiltered * lastFiltered;
    }
    this.lastInput = lastInput;
    this.lastFiltered = lastFiltered;
    return 10 * Math.log10(energy / samples.length);
  }

  /** The gain holds still through a pause, so the background does not swell between words. */
  private adjust(levelDb: number): void {
    if (levelDb < NO_SIGNAL_DB || ++this.packetCount <= FADE_IN_PACKETS) return;
    this.recentLevels = [...this.recentLevels.slice(1 - NOISE_PACKETS), levelDb];
    const noiseDb = Math.min(...this.recentLevels);
    if (levelDb > Math.max(noiseDb + SPEECH_MARGIN_DB, QUIETEST_SPEECH_DB)) {
      const before = this.talkerDb ?? levelDb;
      this.talkerDb =
        before + (levelDb - before) * (levelDb > before ? LOUDER_SHARE : SOFTER_SHARE);
    }
    if (this.talkerDb === null) return;
    const gainDb = Math.min(
      TARGET_DB - this.talkerDb,
      Math.max(NOISE_LIMIT_DB - noiseDb, 0),
      this.gainDb + RISE_DB_PER_PACKET,
      MOST_GAIN_DB,
    );
    this.gainDb = Math.max(gainDb, LEAST_GAIN_DB);
  }
}
