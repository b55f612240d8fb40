import {isRejected} from './joining';
import {
  type CrewPlace,
  type MemberEventType,
  type Person,
  isInJob,
  noted,
  placeIn,
  withPlace,
} from './person';
import {lapse, settle} from './settle';
import {siteDay} from './siteDay';
import type {Fence, World} from './world';

export const DECISION_EVENTS = {
  approve: 'MemberApproved',
  reject: 'MemberRejected',
  mute: 'MemberMuted',
  unmute: 'MemberUnmuted',
  promote: 'MemberPromoted',
  demote: 'MemberDemoted',
} as const satisfies Record<string, MemberEventType>;
export type Decision = keyof typeof DECISION_EVENTS;

/** What the decision changes, or false where it does not apply. */
function effectOf(
  person: Person,
  decision: Decision,
  main: Fence,
  world: World,
): Partial<CrewPlace> | false {
  const {role, hidden} = placeIn(person, main.id);
  const isInside = world.fencesOf(main.id).some(({id}) => id in person.presence.fences);
  const approval = {approvedBefore: true, approvedForStay: isInside};
  if (role === 'foreman') return decision === 'demote' && {role: 'worker', ...approval};

  switch (decision) {
    case 'mute':
    case 'unmute':
      return {mutedByForeman: decision === 'mute'};
    case 'reject':
      // Someone who stepped out a moment ago is rejected too, or they would walk back in.
      return {
        rejectedDay: siteDay(main, world.now),
        approvedDay: null,
        approvedBefore: false,
        approvedForStay: false,
      };
    case 'approve': {
      const isPresent = !hidden && isInJob(person, main.id);
      return (isPresent || isRejected(person, main.id, world)) && {rejectedDay: null, ...approval};
    }
    case 'promote': {
      const isApproved = !hidden && isInJob(person, main.id, 'approved');
      return isApproved && {role: 'foreman', mutedByForeman: false};
    }
    case 'demote':
      return false;
  }
}

/** A decision is about a person, and covers the job. Approving takes a rejection back. */
export function applyDecision(
  before: Person,
  jobId: string,
  decision: Decision,
  world: World,
): Person {
  const person = lapse(before, world);
  const main = world.fence(jobId);
  const {listed, isOwner} = placeIn(person, jobId);
  if (!main || !listed || isOwner) return settle(person, world);
  const decided = withPlace(person, jobId, effectOf(person, decision, main, world) || {});
  return settle(
    decided === person ? person : noted(decided, DECISION_EVENTS[decision], main, false),
    world,
  );
}
