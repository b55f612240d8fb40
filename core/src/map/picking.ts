import type {Point} from '../rules';
import {type Viewport, type XY, toScreen} from './camera';

/** A gloved thumb lands a little wide. */
const TOUCH_REACH_PX = 36;

/** The marker that a touch at this point meant, if any. */
export function markerAt<Marker extends Point>(
  markers: readonly Marker[],
  touch: Point,
  viewport: Viewport,
): Marker | undefined {
  const {x, y} = toScreen(touch, viewport);
  let nearest: Marker | undefined;
  let least = TOUCH_REACH_PX;
  for (const marker of markers) {
    const at = toScreen(marker, viewport);
    const gap = Math.hypot(at.x - x, at.y - y);
    if (gap > least) continue;
    nearest = marker;
    least = gap;
  }
  return nearest;
}

/** By winding number, so that a loop which overshoots its start still holds all that it went round. */
function encloses(loop: readonly XY[], {x, y}: XY): boolean {
  let winding = 0;
  loop.forEach((to, index) => {
    const from = loop.at(index - 1)!;
    if (from.y <= y === to.y <= y) return;
    const crossing = from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x);
    if (crossing > x) winding += to.y > from.y ? 1 : -1;
  });
  return winding !== 0;
}

/** The markers inside a loop drawn on screen. A cluster counts whole, as it is shown. */
export function markersWithin<Marker extends Point>(
  markers: readonly Marker[],
  loop: readonly XY[],
  viewport: Viewport,
): Marker[] {
  return markers.filter(marker => encloses(loop, toScreen(marker, viewport)));
}
