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

const LABEL = {width: 96, height: 28};

/** The spots whose names can be read at this zoom. Of two that would overlap, the older shows. */
export function spotPins(spots: readonly Spot[], camera: Camera): Pin[] {
  const shown: XY[] = [];
  const legible = spots.filter(spot => {
    const {x, y} = toScreen(spot, {...camera, width: 0, height: 0});
    const isClear = shown.every(
      other => Math.abs(other.x - x) >= LABEL.width || Math.abs(other.y - y) >= LABEL.height,
    );
    if (isClear) shown.push({x, y});
    return isClear;
  });
  return legible.map(({id, name, lat, lng}) => ({key: id, lat, lng, look: {kind: 'spot', name}}));
}
