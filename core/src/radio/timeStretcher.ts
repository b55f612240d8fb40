import {PACKET_MS} from '../protocol';
import {PACKET_SAMPLES} from './ports';

/** How long a hurried packet lasts, on average. Speech stays easy to follow at this pace. */
export const HURRIED_PACKET_MS = 15;

/** Every voice repeats itself somewhere from 5 to 12.5 ms on, and a 5 ms cut keeps the pace. */
const SHORTEST_PERIOD = 240;
const LONGEST_PERIOD = 600;
const FADE = PACKET_SAMPLES - LONGEST_PERIOD;
/** Searching every fourth sample is close enough for speech, and cheap enough for Hermes. */
const STRIDE = 4;

/** Speeds up one call without changing its pitch, by cutting out whole periods of the voice. */
export class TimeStretcher {
  private owedSamples = 0;

  /** Takes one decoded packet at 48 kHz, and returns the samples to play. */
  apply(samples: Float32Array<ArrayBuffer>, hurried: boolean): Float32Array<ArrayBuffer> {
    if (!hurried) return samples;
    this.owedSamples += samples.length * (1 - HURRIED_PACKET_MS / PACKET_MS);
    if (this.owedSamples < FADE || samples.length < PACKET_SAMPLES) return samples;

    const period = periodOf(samples);
    this.owedSamples -= period;
    const shortened = samples.slice(period);
    for (let at = 0; at < FADE; at++) {
      shortened[at] = samples[at]! + (shortened[at]! - samples[at]!) * (at / FADE);
    }
    return shortened;
  }
}

/** The shift at which the packet's opening best matches itself. */
function periodOf(samples: Float32Array): number {
  let best = LONGEST_PERIOD;
  let leastError = Infinity;
  for (let period = LONGEST_PERIOD; period >= SHORTEST_PERIOD; period -= STRIDE) {
    let error = 0;
    for (let at = 0; at < FADE; at += STRIDE) {
      const difference = samples[at]! - samples[at + period]!;
      error += difference * difference;
    }
    if (error < leastError) [best, leastError] = [period, error];
  }
  return best;
}
