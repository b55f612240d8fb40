import {HOUR_MS, SECOND_MS} from '../protocol';
import {chooseActiveSite} from './activeSite';
import {isBarred, isProvenInside, joinFences, reveal} from './joining';
import {endShift, exitFence, leaveChannel, leaveJob} from './leaving';
import {leaveNeighbours, withOwnJob} from './neighbours';
import {
  type Person,
  type Presence,
  activeSiteOf,
  isOnShift,
  isOpen,
  noted,
  withMembership,
  withPresence,
} from './person';
import {isCurrent, siteDay} from './siteDay';
import {type Fence, type World, fencesNamed} from './world';

const EXIT_CONFIRM_MS = 60 * SECOND_MS;
export const SHIFT_LIMIT_MS = 16 * HOUR_MS;
const SILENCE_EXIT_MS = 16 * HOUR_MS;

const plus = (since: number | null, span: number): number => (since ?? Infinity) + span;

const shiftEndsAt = (presence: Presence): number => plus(presence.shiftStartedAt, SHIFT_LIMIT_MS);

const exitsAt = ({fences, lastFixAt}: Presence, siteId: string): number =>
  Math.min(plus(fences[siteId]!.outsideSince, EXIT_CONFIRM_MS), plus(lastFixAt, SILENCE_EXIT_MS));

/** When the clock alone next changes this person. */
export function nextDeadline(presence: Presence): number {
  let deadline = shiftEndsAt(presence);
  for (const siteId in presence.fences) deadline = Math.min(deadline, exitsAt(presence, siteId));
  return deadline;
}

export const trackedFences = ({presence}: Person, world: World): Fence[] =>
  fencesNamed(Object.keys(presence.fences), world);

/** Applies what time, and the archiving of sites, have already decided. */
export function lapse(before: Person, world: World): Person {
  const {now} = world;
  let person = shiftEndsAt(before.presence) <= now ? endShift(before, world) : before;
  for (const siteId in before.presence.fences) {
    if (!world.fence(siteId) || exitsAt(person.presence, siteId) <= now) {
      person = exitFence(person, siteId, world);
    }
  }
  return person;
}

export function activate(before: Person, fence: Fence | undefined, world: World): Person {
  if (before.presence.activeSiteId === (fence?.id ?? null)) return before;
  const previous = activeSiteOf(before);
  let person = withPresence(leaveChannel(before, world), {
    activeSiteId: fence?.id ?? null,
    position: fence?.jobId === previous?.jobId ? before.presence.position : null,
  });
  for (const site of [previous, fence]) if (site) person = noted(person, 'ActiveSiteChanged', site);
  return person;
}

function joinChannel(before: Person, fence: Fence, world: World): Person {
  const {now} = world;
  const on = withMembership(before, fence, {
    onChannel: true,
    waitingSince: null,
    lastWorkedAt: now,
  });
  const person = noted(withOwnJob(on, fence.jobId, world), 'ChannelJoined', fence);
  return leaveNeighbours(person, Object.keys(person.places), world);
}

function admit(person: Person, fence: Fence, world: World): Person {
  const {now} = world;
  const {state, onChannel, passDay, waitingSince} = person.memberships[fence.id]!;
  if (state !== 'approved' || fence.status !== 'live' || !isOnShift(person.presence)) {
    return leaveChannel(person, world);
  }
  // A stay that is never broken needs no second pass after midnight.
  if (onChannel) return person;
  if (fence.ownerId === person.id) return joinChannel(person, fence, world);
  if (!isProvenInside(person, fence, now)) return person;
  if (isCurrent(passDay, fence, now)) return joinChannel(person, fence, world);
  if (fence.isFunded) {
    const charged = withMembership(person, fence, {passDay: siteDay(fence, now)});
    return joinChannel(noted(charged, 'PassCharged', fence), fence, world);
  }
  if (waitingSince !== null) return person;
  return noted(withMembership(person, fence, {waitingSince: now}), 'TokenAwaited', fence);
}

/**
 * Brings a person in line with the clock and the sites: exits, joins, the active site and the
 * channel. Every rule ends here, so the pass is charged by whichever comes last.
 */
export function settle(before: Person, world: World): Person {
  let person = lapse(before, world);
  const tracked = trackedFences(person, world);
  for (const {id, jobId} of tracked) {
    if (!isOpen(person.memberships[id])) continue;
    person = isBarred(person, jobId, world)
      ? leaveJob(person, jobId, world)
      : leaveNeighbours(person, [jobId], world);
  }
  person = joinFences(person, tracked, world);
  const active = chooseActiveSite(person, tracked, world);
  person = reveal(activate(person, active, world), tracked, world);
  return active ? admit(person, active, world) : person;
}
