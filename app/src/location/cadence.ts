import {type Circle, SECOND_MS, type Standing} from '@jobsite/core/protocol';
import {type Estimate, distanceM, judgeFix} from '@jobsite/core/rules';

/** The least time between two reports. Even the slowest is far inside a pin's five minutes. */
export const GAP_MS = {
  /** Over a fence, or a long way. */
  leap: SECOND_MS,
  /** The server is waiting for a fix to settle an exit, or to open the channel. */
  wanted: 3 * SECOND_MS,
  moving: 5 * SECOND_MS,
  /** In the app outside every site, where a foreman may be drawing one around this spot. */
  waiting: 10 * SECOND_MS,
  /** Long enough for the modem to sleep. */
  still: 30 * SECOND_MS,
} as const;

const STEP_M = 4;
const LEAP_M = 40;

export interface Situation {
  standing: (Pick<Standing, 'status' | 'exitPending'> & {sites: Circle[]}) | null;
  isAppOpen: boolean;
  /** Somebody has this worker's map open. */
  isWatched: boolean;
  /** Rough circles around the sites nearby, or null while they are unknown. */
  wakeRings: Circle[] | null;
}

/** How long after the `reported` fix the next is due, given the `latest` one seen since. */
export function gapMs(reported: Estimate, latest: Estimate | null, situation: Situation): number {
  const {standing, isAppOpen} = situation;
  const fences = standing?.sites ?? [];
  const movedM =
    latest && movesMatter(latest, situation) ? sureMoveM(reported, latest, isAppOpen) : 0;

  if (movedM > LEAP_M || (latest && crossesFence(reported, latest, fences))) return GAP_MS.leap;
  if (standing?.exitPending) return GAP_MS.wanted;
  if (standing?.status === 'needs_fix') {
    // Indoors every fix may be too blurry to count, all day.
    const mayCount = !latest || fences.some(fence => judgeFix(latest, fence) !== 'neither');
    if (mayCount || isAppOpen) return GAP_MS.wanted;
  }
  if (movedM > STEP_M) return GAP_MS.moving;
  return isAppOpen && fences.length === 0 ? GAP_MS.waiting : GAP_MS.still;
}

/** The phone sees for itself when it leaves a fence. Only the server knows where the next begins. */
function movesMatter(fix: Estimate, situation: Situation): boolean {
  const {standing, isAppOpen, isWatched, wakeRings} = situation;
  if (isAppOpen || isWatched) return true;
  if (standing?.sites.some(fence => judgeFix(fix, fence) !== 'outside')) return false;
  return wakeRings?.some(ring => distanceM(fix, ring) <= ring.radiusM) ?? true;
}

/** A phone lying still wanders inside its own error. In a pocket a false move costs a wake. */
function sureMoveM(from: Estimate, to: Estimate, isAppOpen: boolean): number {
  const movedM = distanceM(from, to);
  const errorM = Math.min(from.accuracyM, to.accuracyM);
  return movedM > (isAppOpen ? errorM / 2 : 2 * errorM) ? movedM : 0;
}

function crossesFence(reported: Estimate, latest: Estimate, fences: Circle[]): boolean {
  return fences.some(fence => {
    const verdict = judgeFix(latest, fence);
    return verdict !== 'neither' && verdict !== judgeFix(reported, fence);
  });
}
