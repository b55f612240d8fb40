import {isCandidate} from './activeSite';
import {isRejected, joinFences} from './joining';
import {endShift, exitFence, leaveLists} from './leaving';
import {areRivals} from './neighbours';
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
  person = noted(
    withPlace(person, fence.jobId, {ownAt: world.now, listed}),
    'JobPicked',
    fence,
    true,
  );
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

export function blockJob(before: Person, jobId: string, world: World): Person {
  const main = mainSiteOf(jobId);
  const wasForeman = placeIn(before, jobId).role === 'foreman';
  let person = withPlace(before, jobId, {blocked: true, role: 'worker'});
  if (wasForeman) person = noted(person, 'MemberDemoted', main);
  return settle(noted(disown(person, jobId, world), 'JobBlocked', main, true), world);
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
  for (const jobId in before.places) {
    person = leaveLists(withPlace(person, jobId, {role: 'worker'}), jobId, world);
  }
  return person;
}

/** Tells the jobs that have the person on screen. */
export function changeProfile(before: Person, hasNewTrade: boolean, world: World): Person {
  let person = before;
  for (const [jobId, {role}] of Object.entries(before.places)) {
    if (!world.fence(jobId) || (role !== 'foreman' && !isInJob(person, jobId))) continue;
    person = noted(person, hasNewTrade ? 'TradeChanged' : 'ProfileChanged', mainSiteOf(jobId));
  }
  return settle(person, world);
}
