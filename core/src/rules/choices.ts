import {isCandidate} from './activeSite';
import {isRejected, joinFences} from './joining';
import {endShift, exitFence, leaveLists} from './leaving';
import {areRivals, withOwnJob} from './neighbours';
import {
  type Person,
  type SiteKey,
  activeSiteOf,
  isInJob,
  isOnShift,
  mainSiteOf,
  noted,
  placeIn,
  withMembership,
  withPlace,
  withPresence,
} from './person';
import {activate, lapse, settle} from './settle';
import type {Fence, World} from './world';

// What a person decides for themselves.

function disown(before: Person, jobId: string, world: World): Person {
  return withPlace(leaveLists(before, jobId, world), jobId, {ownAt: null});
}

function pick(before: Person, fence: Fence, world: World): Person {
  let person = withPresence(before, {pickedSiteId: fence.id});
  for (const jobId in before.places) {
    if (areRivals(jobId, fence.jobId, world)) person = disown(person, jobId, world);
  }
  // A foreman can take a rejection back only from a list that names them.
  const listed = placeIn(person, fence.jobId).listed || isRejected(person, fence.jobId, world);
  person = withOwnJob(withPlace(person, fence.jobId, {listed}), fence.jobId, world);
  person = noted(person, 'JobPicked', fence, true);
  person = joinFences(person, [fence], world);
  const isUsable = fence.status === 'live' && isCandidate(person, fence);
  return isUsable ? activate(person, fence, world) : person;
}

function startShift(before: Person, {now}: World): Person {
  if (isOnShift(before.presence)) return before;
  const site = activeSiteOf(before);
  const person = withPresence(before, {shiftStartedAt: now});
  return site ? noted(person, 'ShiftStarted', site) : person;
}

export function chooseShift(
  before: Person,
  {onShift, siteId}: {onShift: boolean; siteId?: string | null},
  world: World,
): Person {
  const person = (onShift ? startShift : endShift)(lapse(before, world), world);
  const fence = siteId && world.fence(siteId);
  const isPickable = fence && !placeIn(person, fence.jobId).blocked;
  return settle(isPickable ? pick(person, fence, world) : person, world);
}

function resign(person: Person, jobId: string): Person {
  if (placeIn(person, jobId).role !== 'foreman') return person;
  return noted(withPlace(person, jobId, {role: 'worker'}), 'MemberDemoted', mainSiteOf(jobId));
}

export function blockJob(before: Person, jobId: string, world: World): Person {
  const person = disown(withPlace(resign(before, jobId), jobId, {blocked: true}), jobId, world);
  return settle(noted(person, 'JobBlocked', mainSiteOf(jobId), true), world);
}

export function unblockJob(before: Person, jobId: string, world: World): Person {
  const person = withPlace(before, jobId, {blocked: false});
  return settle(noted(person, 'JobUnblocked', mainSiteOf(jobId), true), world);
}

/** After a last sign-out, no phone is left to report an exit or to end the shift. */
export function leaveEverySite(before: Person, world: World): Person {
  let person = endShift(before, world);
  for (const siteId in before.presence.fences) person = exitFence(person, siteId, world);
  return settle(person, world);
}

export function ownNewSite(before: Person, site: SiteKey, world: World): Person {
  const owner = withPlace(before, site.jobId, {role: 'foreman', isOwner: true, listed: true});
  const member = withMembership(owner, site, {state: 'approved', joinedAt: world.now});
  return settle(noted(member, 'MemberJoined', site), world);
}

/** For an account that is being deleted. */
export function leaveEveryList(before: Person, world: World): Person {
  let person = leaveEverySite(before, world);
  for (const jobId in before.places) person = leaveLists(resign(person, jobId), jobId, world);
  return person;
}

/** Tells the jobs that have the person on screen. */
export function changeProfile(before: Person, hasNewTrade: boolean, world: World): Person {
  let person = before;
  for (const [jobId, {role, hidden}] of Object.entries(before.places)) {
    // Any other job hears of the trade at their next approval, as it does of a newcomer's.
    if (hasNewTrade && (hidden || !isInJob(person, jobId, 'approved'))) {
      person = withPlace(person, jobId, {approvedDay: null});
    }
    if (!world.fence(jobId) || (role !== 'foreman' && !isInJob(person, jobId))) continue;
    person = noted(person, hasNewTrade ? 'TradeChanged' : 'ProfileChanged', mainSiteOf(jobId));
  }
  return settle(person, world);
}
