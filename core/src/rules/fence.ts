import type {Circle} from '../protocol';
import {type Point, distanceM} from './geo';

/** A fix blurrier than this moves no pin, and admits only if its whole circle is in the fence. */
export const BELIEVABLE_ACCURACY_M = 100;
const SHARP_ACCURACY_M = 20;

export interface Estimate extends Point {
  accuracyM: number;
}

export type Verdict = 'inside' | 'outside' | 'neither';

/** A sharp fix follows the fence to the letter. A blurry one counts only when it can be believed. */
export function judgeFix(fix: Estimate, fence: Circle): Verdict {
  const distance = distanceM(fix, fence);
  const {accuracyM} = fix;
  const {radiusM} = fence;
  if (distance <= radiusM) {
    const believed = accuracyM <= BELIEVABLE_ACCURACY_M || distance + accuracyM <= radiusM;
    return believed ? 'inside' : 'neither';
  }
  const sharp = accuracyM <= Math.min(SHARP_ACCURACY_M, radiusM / 4);
  // A phone is outside its stated accuracy one time in three, so the margin is twice that.
  return sharp || distance - 2 * accuracyM > radiusM ? 'outside' : 'neither';
}
