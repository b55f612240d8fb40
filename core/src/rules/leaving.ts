import {
  type Person,
  type SiteKey,
  activeSiteOf,
  isInJob,
  isOnShift,
  isOpen,
  mainSiteOf,
  noted,
  placeIn,
  siteIdsIn,
  withMembership,
  withPlace,
  withPresence,
  withTrack,
} from './person';
import type {World} from './world';

export function leaveChannel(before: Person, {now}: World): Person {
  const site = activeSiteOf(before);
  if (!site) return before;
  const {onChannel, waitingSince} = before.memberships[site.id]!;
  const person = withMembership(before, site, {onChannel: false, waitingSince: null});
  if (onChannel) return noted(withPlace(person, site.jobId, {ownAt: now}), 'ChannelLeft', site);
  return waitingSince === null ? person : noted(person, 'TokenWaitEnded', site);
}

export function endShift(before: Person, world: World): Person {
  const site = activeSiteOf(before);
  const person = withPresence(leaveChannel(before, world), {
    shiftStartedAt: null,
    pickedSiteId: null,
    position: null,
  });
  return site && isOnShift(before.presence) ? noted(person, 'ShiftEnded', site) : person;
}

/** An owner stays a member of their own sites, archived ones too. */
function leaveSite(before: Person, site: SiteKey, world: World): Person {
  const {hidden, isOwner} = placeIn(before, site.jobId);
  if (isOwner || !isOpen(before.memberships[site.id])) return before;
  let person = before.presence.activeSiteId === site.id ? leaveChannel(before, world) : before;
  person = withMembership(person, site, {state: 'left', ...(!hidden && {leftAt: world.now})});
  person = noted(person, 'MemberLeft', site);
  return isInJob(person, site.jobId) ? person : withPlace(person, site.jobId, {hidden: false});
}

/** Takes a person out of a fence, whether or not they had joined its site. */
export function exitFence(before: Person, siteId: string, world: World): Person {
  const jobId = (world.fence(siteId) ?? before.memberships[siteId])?.jobId ?? siteId;
  const site = {id: siteId, jobId};
  const outside = noted(withTrack(before, siteId, null), 'FenceCrossed', site, true);
  const person = leaveSite(outside, site, world);
  const stays = world.fencesOf(jobId).some(({id}) => id in person.presence.fences);
  return stays ? person : withPlace(person, jobId, {approvedForStay: false});
}

export function leaveJob(before: Person, jobId: string, world: World): Person {
  let person = withPlace(before, jobId, {approvedForStay: false});
  for (const id of siteIdsIn(person, jobId)) person = leaveSite(person, {id, jobId}, world);
  return person;
}

/** The job forgets their name, unless they are one of its foremen. */
export function leaveLists(before: Person, jobId: string, world: World): Person {
  const person = leaveJob(before, jobId, world);
  const {listed, role} = placeIn(person, jobId);
  if (!listed || role === 'foreman') return person;
  const unlisted = withPlace(person, jobId, {listed: false, approvedDay: null});
  return noted(unlisted, 'MemberUnlisted', mainSiteOf(jobId));
}
