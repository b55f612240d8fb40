import type {Member} from '@jobsite/core/protocol';

export const isHere = ({state}: Member): boolean => state === 'pending' || state === 'approved';

export interface RosterNews {
  members?: Member[];
  /** Users whom the job may no longer name. */
  removedIds?: string[];
}

/** A job's ended memberships, after some news. */
export function endedAfter(ended: Member[], {members = [], removedIds}: RosterNews): Member[] {
  const removed = new Set(removedIds);
  const latest = new Map(
    [...ended, ...members].map(each => [`${each.siteId} ${each.userId}`, each]),
  );
  return [...latest.values()].filter(each => !isHere(each) && !removed.has(each.userId));
}

const leftAtMs = ({leftAt}: Member): number => (leftAt ? Date.parse(leftAt) : 0);

/** Those who are in none of the job's fences, once each: the rejected, then the latest to leave. */
export function absentOf(ended: readonly Member[], here: {has(userId: string): boolean}): Member[] {
  const absent = new Map<string, Member>();
  const gone = ended
    .filter(({userId}) => !here.has(userId))
    .sort(
      (a, b) =>
        Number(b.state === 'rejected') - Number(a.state === 'rejected') ||
        leftAtMs(b) - leftAtMs(a),
    );
  for (const member of gone) if (!absent.has(member.userId)) absent.set(member.userId, member);
  return [...absent.values()];
}
