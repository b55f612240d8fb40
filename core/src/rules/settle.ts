import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../protocol';
import {
  chooseActiveSite,
  heldSite,
  isProvenInside,
  mayJoin,
  sitesNamed,
  usablePick,
} from './activeSite';
import {
  OFF_CHANNEL,
  type Outcome,
  type Person,
  type Presence,
  type SiteFacts,
  type World,
  exited,
  isOnShift,
  isOpen,
  withPresence,
  withSeat,
} from './person';
import {mapIdOf} from './recipients';
import {isCurrent, siteDay} from './siteDay';

export const EXIT_CONFIRM_MS = 60 * SECOND_MS;
export const SHIFT_LIMIT_MS = 16 * HOUR_MS;
export const SILENCE_EXIT_MS = 16 * HOUR_MS;
/** A phone silent for this long may be anywhere, so it is sent no positions. */
export const SILENCE_BLIND_MS = 30 * MINUTE_MS;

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

/** Applies what time, and edits to the sites, have already decided. */
export function lapse(before: Person, world: World): Person {
  const {now} = world;
  let person = before;
  if (shiftEndsAt(person.presence) <= now) person = offShift(person);

  for (const siteId in person.presence.fences) {
    const archived = (world.site(siteId)?.status ?? 'archived') === 'archived';
    if (archived || exitsAt(person.presence, siteId) <= now) person = exited(person, siteId);
  }
  for (const [siteId, {state, rejectedDay}] of Object.entries(person.seats)) {
    if (state !== 'rejected' && state !== 'pending') continue;
    const site = world.site(siteId)!;
    if (state === 'rejected' && !isCurrent(rejectedDay, site, now)) {
      person = withSeat(person, siteId, {state: 'left'});
    } else if (state === 'pending' && !site.approvalRequired) {
      person = withSeat(person, siteId, {state: 'approved', approvedDay: siteDay(site, now)});
    }
  }
  return person;
}

export function offShift(person: Person): Person {
  const {activeSiteId} = person.presence;
  const off = withPresence(person, {shiftStartedAt: null, pickedSiteId: null, position: null});
  return leaveChannel(off, activeSiteId);
}

export function leaveChannel(person: Person, siteId: string | null): Person {
  return siteId && person.seats[siteId] ? withSeat(person, siteId, OFF_CHANNEL) : person;
}

function joinFences(before: Person, world: World): Person {
  const {now} = world;
  const {presence} = before;
  // Anyone can draw a fence, so one drawn over a working crew must not learn who they are.
  const employerId = (heldSite(before, world) ?? usablePick(before, world))?.ownerId;
  let person = before;
  for (const site of sitesNamed(Object.keys(presence.fences), world)) {
    if (!mayJoin(person, site, now) || (employerId && employerId !== site.ownerId)) continue;
    const seat = person.seats[site.id];
    const hidden = presence.inBackground && !isOnShift(presence) && !seat?.lastWorkedAt;
    person = withSeat(person, site.id, {
      joinedAt: now,
      hidden,
      everShown: seat?.everShown || !hidden,
      ...(site.approvalRequired
        ? {state: 'pending'}
        : {state: 'approved', approvedDay: siteDay(site, now)}),
    });
  }
  return person;
}

function activate(person: Person, site: SiteFacts | undefined, world: World): Person {
  const {activeSiteId, position} = person.presence;
  if (activeSiteId === (site?.id ?? null)) return person;
  const [previous] = sitesNamed([activeSiteId], world);
  const sameMap = site && previous && mapIdOf(site) === mapIdOf(previous);
  return withPresence(leaveChannel(person, activeSiteId), {
    activeSiteId: site?.id ?? null,
    position: sameMap ? position : null,
  });
}

/** Shows a site its hidden member once they open the app, or start a shift, in its fence. */
function reveal(before: Person, world: World): Person {
  const {presence} = before;
  let person = before;
  for (const site of sitesNamed(Object.keys(presence.fences), world)) {
    const seat = person.seats[site.id];
    if (!seat?.hidden || !isOpen(seat) || !isProvenInside(person, site, world.now)) continue;
    const working = isOnShift(presence) && presence.activeSiteId === site.id;
    if (working || !presence.inBackground) {
      person = withSeat(person, site.id, {hidden: false, everShown: true});
    }
  }
  return person;
}

function admit(person: Person, site: SiteFacts, now: number): Outcome {
  const seat = person.seats[site.id]!;
  const free = (after: Person): Outcome => ({person: after, charge: null});
  if (seat.state !== 'approved' || !isOnShift(person.presence)) {
    return free(leaveChannel(person, site.id));
  }
  // A stay that is never broken needs no second pass after midnight.
  if (seat.onChannel) return free(person);

  const on = {onChannel: true, waitingSince: null, lastWorkedAt: now};
  if (seat.role === 'foreman') return free(withSeat(person, site.id, on));
  if (!isProvenInside(person, site, now)) return free(person);
  if (isCurrent(seat.passDay, site, now)) return free(withSeat(person, site.id, on));
  if (site.tokenBalance < 1) {
    return free(withSeat(person, site.id, {waitingSince: seat.waitingSince ?? now}));
  }
  const day = siteDay(site, now);
  return {person: withSeat(person, site.id, {...on, passDay: day}), charge: {siteId: site.id, day}};
}

/**
 * Brings a person in line with the clock and the sites: exits, joins, the active site and the
 * channel. Every event ends here, so the pass is charged by whichever one comes last.
 */
export function settle(before: Person, world: World): Outcome {
  const joined = joinFences(lapse(before, world), world);
  const site = chooseActiveSite(joined, world);
  const person = reveal(activate(joined, site, world), world);
  return site ? admit(person, site, world.now) : {person, charge: null};
}
