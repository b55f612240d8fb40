import {FIX_FRESH_MS} from '../protocol';
import {isNeighbour} from './neighbours';
import {
  type Person,
  isInJob,
  isOnShift,
  isOpen,
  noted,
  placeIn,
  siteIdsIn,
  withMembership,
  withPlace,
} from './person';
import {isCurrent, siteDay} from './siteDay';
import type {Fence, World} from './world';

/** Whether a fresh inside fix, of the fence as it now stands, has nothing against it. */
export function isProvenInside({presence}: Person, fence: Fence, now: number): boolean {
  const track = presence.fences[fence.id];
  return (
    track?.outsideSince === null &&
    track.fenceRevision === fence.fenceRevision &&
    now - track.insideAt <= FIX_FRESH_MS
  );
}

/** A job's day is its Main Site's. */
export function isRejected(person: Person, jobId: string, world: World): boolean {
  const {rejectedDay} = placeIn(person, jobId);
  const main = rejectedDay && world.fence(jobId);
  return !!main && isCurrent(rejectedDay, main, world.now);
}

export const isBarred = (person: Person, jobId: string, world: World): boolean =>
  placeIn(person, jobId).blocked || isRejected(person, jobId, world);

/** Whether the person may join or rejoin the site now. */
function mayJoin(person: Person, fence: Fence, world: World): boolean {
  return (
    !isOpen(person.memberships[fence.id]) &&
    fence.status === 'live' &&
    isProvenInside(person, fence, world.now) &&
    !isBarred(person, fence.jobId, world) &&
    !isNeighbour(person, fence.jobId, world)
  );
}

function needsApproval(person: Person, fence: Fence, world: World): boolean {
  const {role, approvedForStay, approvedBefore} = placeIn(person, fence.jobId);
  const isRemembered = approvedBefore && world.fence(fence.jobId)?.rememberApprovals;
  return fence.approvalRequired && role !== 'foreman' && !approvedForStay && !isRemembered;
}

function join(before: Person, fence: Fence, now: number): Person {
  const {presence, memberships} = before;
  const {jobId} = fence;
  const place = placeIn(before, jobId);
  const isKnown =
    place.role === 'foreman' ||
    (!place.hidden && isInJob(before, jobId)) ||
    siteIdsIn(before, jobId).some(siteId => memberships[siteId]!.lastWorkedAt !== null);
  const hidden = place.hidden || (presence.inBackground && !isOnShift(presence) && !isKnown);
  const person = withPlace(before, jobId, {hidden, listed: place.listed || !hidden});
  const joined = withMembership(person, fence, {state: 'pending', joinedAt: now});
  return noted(joined, 'MemberJoined', fence);
}

/** The day is kept only once the job sees them, or it would betray a hidden visit. */
function showApproval(person: Person, fence: Fence, world: World): Person {
  const {hidden, approvedDay} = placeIn(person, fence.jobId);
  if (hidden) return person;
  const today = siteDay(world.fence(fence.jobId) ?? fence, world.now);
  const shown = withPlace(person, fence.jobId, {approvedDay: today});
  return approvedDay === null ? noted(shown, 'NewcomerApproved', fence) : shown;
}

/** Joins each fence that will have them, and approves them wherever no foreman need be asked. */
export function joinFences(before: Person, fences: Fence[], world: World): Person {
  let person = before;
  for (const fence of fences) {
    if (mayJoin(person, fence, world)) person = join(person, fence, world.now);
    if (person.memberships[fence.id]?.state === 'pending' && !needsApproval(person, fence, world)) {
      const approved = withMembership(person, fence, {state: 'approved'});
      person = showApproval(noted(approved, 'MemberApproved', fence), fence, world);
    }
  }
  return person;
}

/** Shows a job its hidden member once they open the app, or start a shift, in its fence. */
export function reveal(before: Person, fences: Fence[], world: World): Person {
  const {presence} = before;
  let person = before;
  for (const fence of fences) {
    const {jobId} = fence;
    if (!placeIn(person, jobId).hidden || !isProvenInside(person, fence, world.now)) continue;
    const working = isOnShift(presence) && presence.activeSiteId === fence.id;
    if (presence.inBackground && !working) continue;
    person = noted(withPlace(person, jobId, {hidden: false, listed: true}), 'MemberJoined', fence);
    if (isInJob(person, jobId, 'approved')) person = showApproval(person, fence, world);
  }
  return person;
}
