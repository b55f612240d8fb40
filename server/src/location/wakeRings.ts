import type {ReplyOf} from '@jobsite/core/protocol';
import {type Person, type Point, distanceM, placeIn} from '@jobsite/core/rules';

import type {Fences} from '../rooms/fences';

/** iOS watches 20 regions at most, and the phone needs one of them to know when to ask again. */
const MAX_RINGS = 19;
/** Neither OS reliably notices a smaller circle. */
const MIN_RING_M = 200;
const SEARCH_M = 50_000;
const MAX_REFRESH_M = 5000;
/** About 110 m. A ring only has to wake the phone, so it need not give away the exact pin. */
const GRID_DEGREES = 0.001;
const GRID_SLACK_M = 80;

const onGrid = (degrees: number): number =>
  Number((Math.round(degrees / GRID_DEGREES) * GRID_DEGREES).toFixed(3));

export function wakeRingsFor(fences: Fences, person: Person, here: Point): ReplyOf<'getWakeRings'> {
  const nearest = fences
    .near({...here, radiusM: SEARCH_M})
    .filter(({status, jobId}) => status === 'live' && !placeIn(person, jobId).blocked)
    .map(site => ({site, gapM: distanceM(here, site) - site.radiusM}))
    .sort((a, b) => a.gapM - b.gapM);
  const firstUnwatchedM = nearest[MAX_RINGS]?.gapM ?? Infinity;
  return {
    rings: nearest.slice(0, MAX_RINGS).map(({site}) => ({
      lat: onGrid(site.lat),
      lng: onGrid(site.lng),
      radiusM: Math.max(MIN_RING_M, site.radiusM + GRID_SLACK_M),
    })),
    refreshRadiusM: Math.round(Math.max(MIN_RING_M, Math.min(MAX_REFRESH_M, firstUnwatchedM))),
  };
}
