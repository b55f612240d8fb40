import type {Member, Site} from '@jobsite/core/protocol';
import {api} from 'src/apis';

import {isHere} from './absent';

export type Decision = 'approve' | 'reject' | 'mute' | 'unmute' | 'promote' | 'demote';

/** A user, and one of the job's sites as they see it. */
export interface Decider {
  userId: string | undefined;
  site: Pick<Site, 'role' | 'ownerId'>;
}

function allows({userId, site}: Decider, decision: Decision, member: Member): boolean {
  if (site.role !== 'foreman' || member.userId === site.ownerId) return false;
  const owner = userId === site.ownerId;
  if (member.role === 'foreman') return decision === 'demote' && owner;
  const {state, mutedByForeman} = member;
  const here = isHere(member);
  return {
    approve: state === 'pending' || state === 'rejected',
    reject: here,
    mute: here && !mutedByForeman,
    unmute: here && mutedByForeman,
    promote: state === 'approved' && owner,
    demote: false,
  }[decision];
}

/** Those of these people whom the decision would change, and about whom this user may make it. */
export const affectedBy = (
  decision: Decision,
  people: readonly Member[],
  decider: Decider,
): Member[] => people.filter(member => allows(decider, decision, member));

export const idsOf = (people: readonly Pick<Member, 'userId'>[]): string[] =>
  people.map(({userId}) => userId);

/** It covers the site's whole job. The roster changes by the socket. */
export async function decide(
  decision: Decision,
  siteId: string,
  people: readonly Member[],
): Promise<void> {
  await api(`${decision}Members`, {id: siteId, body: {userIds: idsOf(people)}});
}
