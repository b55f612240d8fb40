import type {Place} from '@jobsite/core/protocol';
import {type Point, distanceM} from '@jobsite/core/rules';

import {evenSpelling} from './spellings';
import {plainWords} from './words';

export interface Candidate extends Place {
  /** All that a query may say of it. */
  text: string;
  /** What a query may say of the town that it is near, since a file may name no town or state. */
  surroundings?: string;
  /** Breaks ties between equal matches, in the same units as the logarithm of the distance. */
  weight: number;
}

/** One more matching word outweighs any distance or size. */
const WORD_WORTH = 100;
const DISTANCE_WORTH = 1.5;

/** How many typed words the candidate answers. Each of its own words answers only one. */
export function matchCount({text, surroundings = ''}: Candidate, typed: string[]): number {
  const words = plainWords(text);
  const own = evenSpelling(words);
  const around = evenSpelling(plainWords(surroundings));
  const take = (from: string[], word: string): boolean =>
    from.includes(word) && from.splice(from.indexOf(word), 1).length > 0;
  const isHalfTyped = words.some(
    whole => whole !== typed.at(-1) && whole.startsWith(typed.at(-1)!),
  );

  return evenSpelling(typed).reduce((count, word, at, all) => {
    if (take(own, word)) return count + 1;
    if (at === all.length - 1 && isHalfTyped) return count + 0.99;
    return take(around, word) ? count + 0.9 : count;
  }, 0);
}

/** Best first: by how many typed words match, then by weight and nearness. */
export function rank(candidates: Candidate[], typed: string[], near?: Point): Place[] {
  const scored = candidates.map(candidate => {
    const {label, lat, lng, rough, weight} = candidate;
    const remoteness = near ? Math.log10(1 + distanceM(near, candidate) / 1000) : 0;
    return {
      place: {label, lat, lng, rough},
      score: matchCount(candidate, typed) * WORD_WORTH + weight - remoteness * DISTANCE_WORTH,
    };
  });
  const best = new Map<string, Place>();
  for (const {place} of scored.sort((a, b) => b.score - a.score)) {
    if (!best.has(place.label)) best.set(place.label, place);
  }
  return [...best.values()];
}
