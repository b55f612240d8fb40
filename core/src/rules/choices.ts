import {usablePick} from './activeSite';
import {
  OFF_CHANNEL,
  type Outcome,
  type Person,
  type SiteFacts,
  type World,
  exited,
  isOpen,
  withPresence,
  withSeat,
} from './person';
import {lapse, leaveChannel, offShift, settle} from './settle';
import {siteDay} from './siteDay';

export function chooseShift(
  before: Person,
  {onShift, siteId}: {onShift: boolean; siteId?: string | null},
  world: World,
): Outcome {
  let person = lapse(before, world);
  person = onShift
    ? withPresence(person, {shiftStartedAt: person.presence.shiftStartedAt ?? world.now})
    : offShift(person);
  if (siteId) {
    person = withPresence(person, {pickedSiteId: siteId});
    const {activeSiteId} = person.presence;
    if (siteId !== activeSiteId && usablePick(person, world)) {
      person = leaveChannel(person, activeSiteId);
    }
  }
  return settle(person, world);
}

export function chooseBlock(
  person: Person,
  siteId: string,
  blocked: boolean,
  world: World,
): Outcome {
  return settle(withSeat(blocked ? exited(person, siteId) : person, siteId, {blocked}), world);
}

export type Decision = 'approve' | 'reject' | 'mute' | 'unmute';

function decided(person: Person, site: SiteFacts, decision: Decision, now: number): Person {
  const seat = person.seats[site.id];
  if (seat?.role !== 'worker' || !seat.everShown || seat.blocked) return person;
  const present = isOpen(seat) && !seat.hidden;
  const day = siteDay(site, now);

  switch (decision) {
    case 'mute':
    case 'unmute':
      return withSeat(person, site.id, {mutedByForeman: decision === 'mute'});
    case 'reject':
      // Someone who stepped out a moment ago is rejected too, or they would walk back in.
      return withSeat(person, site.id, {
        state: 'rejected',
        rejectedDay: day,
        approvedDay: null,
        ...OFF_CHANNEL,
      });
    case 'approve': {
      if (!present && seat.state !== 'rejected') return person;
      const inside = site.id in person.presence.fences;
      return withSeat(person, site.id, {
        state: inside ? 'approved' : 'left',
        approvedDay: day,
        rejectedDay: null,
      });
    }
  }
}

/** A foreman's decision on one worker. Approving someone rejected takes the rejection back. */
export function applyDecision(
  person: Person,
  site: SiteFacts,
  decision: Decision,
  world: World,
): Outcome {
  return settle(decided(lapse(person, world), site, decision, world.now), world);
}
