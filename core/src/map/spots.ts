import type {Spot} from '../protocol';
import {type Point, distanceM} from '../rules';

/** Within sight and a shout, and well above a phone's GPS error. */
const NEAR_M = 40;

/** The nearest named spot, if one is close enough to say that this point is near it. */
export function spotNear(point: Point, spots: readonly Spot[]): Spot | undefined {
  let nearest: Spot | undefined;
  let least = NEAR_M;
  for (const spot of spots) {
    const distance = distanceM(point, spot);
    if (distance > least) continue;
    nearest = spot;
    least = distance;
  }
  return nearest;
}
