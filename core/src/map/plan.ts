import {type Circle, PLAN_LIMITS, type PlanPlacement, type SitePlan} from '../protocol';
import {type Point, offsetM} from '../rules';
import {
  type Viewport,
  type XY,
  bearingBetween,
  clamp,
  fromScreen,
  gapBetween,
  toScreen,
} from './camera';

/** A new plan starts upright, with its longer side across the fence. */
export const placementOver = ({lat, lng, radiusM}: Circle, aspect: number): PlanPlacement => ({
  lat,
  lng,
  widthM: allowedWidth((2 * radiusM) / Math.max(1, aspect)),
  bearing: 0,
});

/** The circle to frame, to see all of a plan. */
export const circleAround = ({
  placement,
  aspect,
}: Pick<SitePlan, 'placement' | 'aspect'>): Circle => ({
  lat: placement.lat,
  lng: placement.lng,
  radiusM: (placement.widthM * Math.max(1, aspect)) / 2,
});

export const allowedWidth = (widthM: number): number =>
  clamp(widthM, PLAN_LIMITS.minWidthM, PLAN_LIMITS.maxWidthM);

export const turnedBy = (bearing: number, degrees: number): number =>
  (bearing + degrees + 720) % 360;

/** The plan's north-east and south-west corners before it is turned, as both maps take them. */
export function planCorners(placement: PlanPlacement, aspect: number): [Point, Point] {
  const half = placement.widthM / 2;
  return [offsetM(placement, half * aspect, half), offsetM(placement, -half * aspect, -half)];
}

/**
 * The plan after fingers went from some points to others. One finger moves it. Two also scale and
 * turn it, so that what was under each finger stays under it.
 */
export function draggedPlacement(
  placement: PlanPlacement,
  [from, fromOther]: readonly XY[],
  [to, toOther]: readonly XY[],
  viewport: Viewport,
): PlanPlacement {
  if (!from || !to) return placement;
  const pinched = fromOther && toOther && gapBetween(from, fromOther) > 0;
  const degrees = pinched ? bearingBetween(to, toOther) - bearingBetween(from, fromOther) : 0;
  const stretch = pinched ? gapBetween(to, toOther) / gapBetween(from, fromOther) : 1;
  const widthM = allowedWidth(placement.widthM * stretch);

  const centre = toScreen(placement, viewport);
  const reach = (gapBetween(from, centre) * widthM) / placement.widthM;
  const angle = ((bearingBetween(from, centre) + degrees) * Math.PI) / 180;
  const moved = {x: to.x + reach * Math.sin(angle), y: to.y - reach * Math.cos(angle)};
  return {...fromScreen(moved, viewport), widthM, bearing: turnedBy(placement.bearing, degrees)};
}
