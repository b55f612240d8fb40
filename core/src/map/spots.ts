import type {Spot} from '../protocol';
import {type Point, distanceM} from '../rules';
import {type Camera, type XY, toScreen} from './camera';
import type {Pin} from './pins';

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

/** A sign's size in pixels, near enough. */
const SIGN = {letter: 7, margins: 14, height: 24};

/** The spots whose names can be read at this zoom. Of two that would overlap, the older shows. */
export function spotPins(spots: readonly Spot[], camera: Camera): Pin[] {
  const shown: (XY & {width: number})[] = [];
  const legible = spots.filter(spot => {
    const {x, y} = toScreen(spot, {...camera, width: 0, height: 0});
    const width = spot.name.length * SIGN.letter + SIGN.margins;
    const isClear = shown.every(
      other =>
        Math.abs(other.x - x) >= (other.width + width) / 2 || Math.abs(other.y - y) >= SIGN.height,
    );
    if (isClear) shown.push({x, y, width});
    return isClear;
  });
  return legible.map(({id, name, lat, lng}) => ({key: id, lat, lng, look: {kind: 'spot', name}}));
}
