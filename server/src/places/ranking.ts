import type {Place} from '@jobsite/core/protocol';
import {type Point, distanceM} from '@jobsite/core/rules';

import {plainWords, shorten} from './words';

export interface Candidate extends Place {
  /** All that a query may say of it. */
  text: string;
  /** Breaks ties between equal matches, in the same units as the logarithm of the distance. */
  weight: number;
}

/** One more matching word outweighs any distance or size. */
const WORD_WORTH = 100;
const DISTANCE_WORTH = 1.5;

/** Best first: by how many typed words match, then by weight and nearness. */
export function rank(candidates: Candidate[], typed: string[], near?: Point): Place[] {
  const scored = candidates.map(({text, weight, label, lat, lng}) => {
    const words = plainWords(text);
    const short = new Set(words.map(shorten));
    let matches = 0;
    for (const word of typed) {
      if (short.has(shorten(word))) matches += 1;
      else if (word === typed.at(-1) && words.some(whole => whole.startsWith(word)))
        matches += 0.99;
    }
    const remoteness = near ? Math.log10(1 + distanceM(near, {lat, lng}) / 1000) : 0;
    return {
      place: {label, lat, lng},
      score: matches * WORD_WORTH + weight - remoteness * DISTANCE_WORTH,
    };
  });
  const best = new Map<string, Place>();
  for (const {place} of scored.sort((a, b) => b.score - a.score)) {
    if (!best.has(place.label)) best.set(place.label, place);
  }
  return [...best.values()];
}
