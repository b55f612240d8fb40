import {readFileSync} from 'node:fs';

import {LEVEL_MS, type Trace} from './audioTap';
import {SPEECH_WAV} from './browser';
import {percentile} from './percentile';

/** The file is one sentence from espeak-ng, as 16-bit mono. */
const WAV_HEADER_BYTES = 44;
const WAV_RATE_AT = 24;

const PIECE = 600 / LEVEL_MS;
/** A call that is catching up is played up to a quarter shorter. */
const PACES = [1, 0.92, 0.83, 0.75];
const QUIET = 0.004;
const RECOGNISABLE = 0.7;
/** The sentence scores about 0.98 against a call of it, and 0.85 when played backwards. */
export const SAME_SPEECH = 0.92;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const range = (length: number) => Array.from({length: Math.max(0, length)}, (_, at) => at);

export function wavLevels(): number[] {
  const wav = readFileSync(SPEECH_WAV);
  const step = (wav.readUInt32LE(WAV_RATE_AT) * LEVEL_MS) / 1000;
  const sample = (at: number) => wav.readInt16LE(WAV_HEADER_BYTES + at * 2) / 0x8000;
  return range(Math.floor((wav.length - WAV_HEADER_BYTES) / 2 / step)).map(level =>
    Math.sqrt(sum(range(step).map(at => sample(level * step + at) ** 2)) / step),
  );
}

export const soundMs = (levels: number[]) =>
  levels.filter(level => level > QUIET).length * LEVEL_MS;

/** Evens out the ripple of the voice's pitch, which leaves the shape of its syllables. */
const smooth = (levels: number[]) => levels.map((_, at) => sum(levels.slice(at, at + 4)));

/** Where in `whole` the piece fits best, by Pearson's correlation. */
function bestFit(piece: number[], whole: number[], from = 0, to = whole.length) {
  const mean = sum(piece) / piece.length;
  const centred = piece.map(level => level - mean);
  const spread = sum(centred.map(level => level * level));
  let best = {at: from, correlation: 0};
  for (let at = from; at <= Math.min(to, whole.length - piece.length); at++) {
    let [product, total, squares] = [0, 0, 0];
    for (const [offset, level] of centred.entries()) {
      const other = whole[at + offset]!;
      product += level * other;
      total += other;
      squares += other * other;
    }
    const correlation = product / Math.sqrt(spread * (squares - (total * total) / piece.length));
    if (correlation > best.correlation && Number.isFinite(correlation)) best = {at, correlation};
  }
  return best;
}

/** The pieces of a sound that are mostly speech, one starting every `step` levels. */
function spokenPieces(levels: number[], step: number) {
  const smoothed = smooth(levels);
  return range(Math.floor((levels.length - PIECE) / step) + 1)
    .map(count => count * step)
    .filter(at => soundMs(levels.slice(at, at + PIECE)) > (PIECE * LEVEL_MS) / 2)
    .map(at => ({at, piece: smoothed.slice(at, at + PIECE)}));
}

function bestFitAtAnyPace(piece: number[], whole: number[], from?: number, to?: number) {
  return PACES.map(pace => range(PIECE * pace).map(at => piece[Math.floor(at / pace)]!))
    .map(paced => bestFit(paced, whole, from, to))
    .reduce((best, fit) => (fit.correlation > best.correlation ? fit : best));
}

/**
 * How well the syllables of `said` correlate with `heard`, from 0 to 1. Pieces are matched one by
 * one and the median taken, since a busy machine or a bad link leaves pauses in what is heard.
 */
export function likeness(said: number[], heard: number[]): number {
  const whole = smooth(heard);
  const fits = spokenPieces(said, PIECE / 2).map(({piece}) => bestFitAtAnyPace(piece, whole));
  return percentile(
    fits.map(fit => fit.correlation),
    0.5,
  );
}

/** For each piece of speech, how long after it was said it was heard, up to `limitMs`. */
export function delaysMs(mouth: Trace, ear: Trace, limitMs = 1000): number[] {
  const whole = smooth(ear.levels);
  // A piece that runs from the end of one call into the next was never said.
  const inOneCall = ({at}: {at: number}) =>
    mouth.times[at + PIECE - 1]! - mouth.times[at]! < (PIECE + 10) * LEVEL_MS;
  return spokenPieces(mouth.levels, PIECE / 4)
    .filter(inOneCall)
    .map(({at, piece}) => {
      const saidAt = mouth.times[at]!;
      const from = ear.times.findIndex(time => time >= saidAt);
      if (from < 0) return limitMs;
      const fit = bestFitAtAnyPace(piece, whole, from, from + limitMs / LEVEL_MS);
      return fit.correlation > RECOGNISABLE ? ear.times[fit.at]! - saidAt : limitMs;
    });
}
