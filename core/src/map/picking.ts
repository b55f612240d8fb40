import type {Point} from '../rules';
import {type Viewport, type XY, gapBetween, toScreen} from './camera';

const FACE_PX = 24;
/** The middle of a face and its name together is this far below the face's centre. */
const NAME_DROP_PX = 8;
/** A gloved thumb lands a little wide. */
const TOUCH_REACH_PX = 40;

/** The marker that a touch at this point meant: the face under it, else the nearest name. */
export function markerAt<Marker extends Point>(
  markers: readonly Marker[],
  touch: Point,
  viewport: Viewport,
): Marker | undefined {
  const nearest = (to: XY, withinPx: number): Marker | undefined =>
    markers
      .map(marker => ({marker, gap: gapBetween(toScreen(marker, viewport), to)}))
      .filter(({gap}) => gap <= withinPx)
      .sort((a, b) => a.gap - b.gap)[0]?.marker;
  const {x, y} = toScreen(touch, viewport);
  return nearest({x, y}, FACE_PX) ?? nearest({x, y: y - NAME_DROP_PX}, TOUCH_REACH_PX);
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
