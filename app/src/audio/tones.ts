import {type Cue, SAMPLE_RATE} from '@jobsite/core/radio';

/** A pitch of 0 is a rest. */
type Note = [hertz: number, ms: number];

/** Rising means yes and falling means no, so they can be told apart over a saw. */
const TONES: Record<Cue, Note[]> = {
  go_ahead: [
    [1200, 35],
    [1800, 45],
  ],
  busy: [
    [480, 130],
    [0, 60],
    [480, 130],
    [0, 60],
    [400, 200],
  ],
  end: [[900, 60]],
  countdown: [[1500, 40]],
  joined: [
    [660, 110],
    [880, 110],
    [1320, 180],
  ],
  lost: [
    [1320, 110],
    [880, 110],
    [550, 260],
  ],
};

const VOLUME = 0.25;
/** A note that starts or stops at full volume clicks. */
const FADE_SAMPLES = SAMPLE_RATE * 0.005;

function noteSamples([hertz, ms]: Note): number[] {
  const length = (SAMPLE_RATE * ms) / 1000;
  return Array.from({length}, (_, at) => {
    const fade = Math.min(1, at / FADE_SAMPLES, (length - 1 - at) / FADE_SAMPLES);
    return VOLUME * fade * Math.sin((2 * Math.PI * hertz * at) / SAMPLE_RATE);
  });
}

const rendered: Partial<Record<Cue, Float32Array<ArrayBuffer>>> = {};

/** A cue's sound, as mono samples at `SAMPLE_RATE`. */
export function toneSamples(cue: Cue): Float32Array<ArrayBuffer> {
  return (rendered[cue] ??= Float32Array.from(TONES[cue].flatMap(noteSamples)));
}
