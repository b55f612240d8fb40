import {type Cue, SAMPLE_RATE} from './ports';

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
  free: [
    [990, 70],
    [0, 50],
    [990, 70],
    [1480, 120],
  ],
  stalled: [
    [620, 60],
    [520, 60],
    [620, 60],
    [520, 60],
    [620, 60],
    [520, 60],
  ],
  end: [[900, 60]],
  cut_off: [
    [1100, 90],
    [370, 380],
  ],
  unheard: [
    [780, 150],
    [520, 220],
    [0, 90],
    [780, 150],
    [520, 220],
  ],
  missed: [
    [1050, 90],
    [1400, 90],
    [0, 80],
    [1050, 90],
    [1400, 90],
  ],
  reply_ended: [
    [880, 70],
    [660, 110],
  ],
  leaving: [
    [1320, 110],
    [880, 110],
    [0, 90],
    [1320, 110],
    [880, 110],
  ],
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
