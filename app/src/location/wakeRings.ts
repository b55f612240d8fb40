import type {LocationRegion} from 'expo-location';

import {type Circle, HOUR_MS, MINUTE_MS, type NearbySite} from '@jobsite/core/protocol';
import {distanceM, judgeFix} from '@jobsite/core/rules';
import type {Fix, WakeRings} from 'src/redux/locationSlice';

/** Someone who lives or parks inside a ring must not run the GPS all day. */
export const APPROACH_LIMIT_MS = 10 * MINUTE_MS;
/** Sites are drawn every day, so the rings grow old without the phone moving. */
const RINGS_KEEP_MS = HOUR_MS;
/** iOS watches 20 regions, and expo-location never returns if given more. One is the area. */
const MAX_CIRCLES = 19;

const toRegion = ({lat, lng, radiusM}: Circle, identifier: string): LocationRegion => ({
  identifier,
  latitude: lat,
  longitude: lng,
  radius: radiusM,
  notifyOnEnter: identifier !== 'area',
  notifyOnExit: true,
});

export const regionsOf = ({circles, area}: WakeRings): LocationRegion[] => [
  ...circles.slice(0, MAX_CIRCLES).map((circle, place) => toRegion(circle, `ring-${place}`)),
  toRegion(area, 'area'),
];

export const needsNewRings = (rings: WakeRings | null, fix: Fix): boolean =>
  !rings ||
  distanceM(fix, rings.area) > rings.area.radiusM * 0.75 ||
  Math.abs(fix.takenAt - rings.fetchedAt) > RINGS_KEEP_MS;

/**
 * Whether a wake-up has done its work. The fix decides, not the event: iOS reports every region
 * at each launch, and a ring is wider than a small fence.
 */
export function approachIsOver(fix: Fix, rings: WakeRings | null, sites: NearbySite[]): boolean {
  if (!rings || needsNewRings(rings, fix)) return false;
  if (sites.some(site => judgeFix(fix, site) === 'inside')) return true;
  // The server takes a second fix to confirm an exit.
  if (sites.some(site => site.role === 'worker')) return false;
  return rings.circles.every(ring => distanceM(fix, ring) > ring.radiusM);
}
