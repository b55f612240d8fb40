import {SECOND_MS, type Standing} from '@jobsite/core/protocol';
import {distanceM, judgeFix} from '@jobsite/core/rules';
import type {Fix} from 'src/redux/locationSlice';

/** The least time between two reports. Even the slowest is far inside a pin's five minutes. */
export const GAP_MS = {
  /** Over a fence, or a long way. */
  leap: SECOND_MS,
  /** The server is waiting for a fix to settle an exit, or to open the channel. */
  wanted: 3 * SECOND_MS,
  moving: 5 * SECOND_MS,
  /** Outside every site, where a foreman may be drawing one around this spot. */
  waiting: 10 * SECOND_MS,
  still: 30 * SECOND_MS,
} as const;

const STEP_M = 4;
const LEAP_M = 40;

export type Situation = Pick<Standing, 'status' | 'exitPending' | 'sites'> | null;

/** How long after the `reported` fix the next is due, given the `latest` one seen since. */
export function gapMs(reported: Fix, latest: Fix | null, situation: Situation): number {
  const movedM = latest ? distanceM(reported, latest) : 0;
  // A phone lying still wanders about inside its own error.
  const noiseM = latest ? Math.min(reported.accuracyM, latest.accuracyM) / 2 : 0;

  if (movedM > Math.max(LEAP_M, noiseM)) return GAP_MS.leap;
  if (latest && crossesFence(reported, latest, situation)) return GAP_MS.leap;
  if (situation?.exitPending || situation?.status === 'needs_fix') return GAP_MS.wanted;
  if (movedM > Math.max(STEP_M, noiseM)) return GAP_MS.moving;
  return situation?.sites.length ? GAP_MS.still : GAP_MS.waiting;
}

function crossesFence(reported: Fix, latest: Fix, situation: Situation): boolean {
  return (situation?.sites ?? []).some(fence => {
    const verdict = judgeFix(latest, fence);
    return verdict !== 'neither' && verdict !== judgeFix(reported, fence);
  });
}
