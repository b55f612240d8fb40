import type {Member} from '@jobsite/core/protocol';

export interface Candidate extends Pick<Member, 'userId' | 'displayName' | 'photoUrl' | 'trade'> {
  onSite: boolean;
}

export interface TradeCrew {
  trade: string;
  userIds: string[];
}

const MOST_TRADES = 30;
const collator = new Intl.Collator(undefined, {sensitivity: 'base'});

/**
 * Who can be put in a group, once each and by name. People who have gone home are included, since
 * groups are set up once. Someone rejected is listed only to be taken out.
 */
export function candidatesOf(members: Member[], groupedIds: ReadonlySet<string>): Candidate[] {
  const byId = new Map<string, Candidate>();
  for (const {userId, displayName, photoUrl, trade, state} of members) {
    if (state === 'rejected' && !groupedIds.has(userId)) continue;
    const onSite = state === 'approved' || state === 'pending' || byId.get(userId)?.onSite === true;
    byId.set(userId, {userId, displayName, photoUrl, trade, onSite});
  }
  return [...byId.values()].sort((a, b) => collator.compare(a.displayName, b.displayName));
}

/** The commonest trades first, however each was capitalised. */
export function crewsByTrade(people: Candidate[]): TradeCrew[] {
  const crews = new Map<string, TradeCrew>();
  for (const {trade, userId} of people) {
    if (!trade) continue;
    const crew = crews.get(trade.toLowerCase()) ?? {trade, userIds: []};
    crew.userIds.push(userId);
    crews.set(trade.toLowerCase(), crew);
  }
  return [...crews.values()]
    .sort((a, b) => b.userIds.length - a.userIds.length)
    .slice(0, MOST_TRADES);
}
