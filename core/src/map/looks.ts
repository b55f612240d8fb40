import type {Member} from '../protocol';
import {tradeKey} from '../rules';
import type {Person} from './roster';

/** Why someone would not hear a call, if they would not. */
export type Hindrance = 'pending' | 'muted' | 'off_channel' | 'unreachable';

export interface PersonLook extends Pick<Person, 'displayName' | 'photoUrl' | 'trade'> {
  kind: 'person';
  shortName: string;
  foreman: boolean;
  hindrance: Hindrance | null;
  stale: boolean;
  selected: boolean;
  /** In the chosen group or Off Site. */
  included: boolean;
  talking: boolean;
}

export interface ClusterLook {
  kind: 'cluster';
  count: number;
  /** The commonest first. Null stands for those with no trade. */
  trades: {trade: string | null; count: number}[];
  hindered: Record<Hindrance, number>;
  /** Selected, or in the chosen group or Off Site. */
  targetedCount: number;
}

/** A site out of view, with those of its people who have no pin of their own. */
export interface SiteLook extends Omit<ClusterLook, 'kind'> {
  kind: 'site';
  name: string;
}

export type ContactLook = PersonLook | ClusterLook | SiteLook;

/** All that decides a pin's picture, as plain data, so equal looks can share one. */
export type PinLook =
  ContactLook | {kind: 'own' | 'dropped'} | {kind: 'fence' | 'spot'; name: string};

export interface Highlights {
  selection: Readonly<Record<string, string>>;
  includedIds: ReadonlySet<string>;
  talkerId: string | null;
  shortNames: ReadonlyMap<string, string>;
}

export function hindranceOf(person: Member): Hindrance | null {
  if (person.state === 'pending') return 'pending';
  if (person.mutedByForeman) return 'muted';
  if (!person.onChannel) return 'off_channel';
  return person.reachable ? null : 'unreachable';
}

export function lookOf(person: Person, highlights: Highlights, stale = false): PersonLook {
  const {userId, displayName, photoUrl, trade} = person;
  return {
    kind: 'person',
    displayName,
    shortName: highlights.shortNames.get(userId) ?? displayName,
    photoUrl,
    trade,
    foreman: person.role === 'foreman',
    hindrance: hindranceOf(person),
    stale,
    selected: userId in highlights.selection,
    included: highlights.includedIds.has(userId),
    talking: userId === highlights.talkerId,
  };
}

export function clusterLook(
  people: readonly Person[],
  {selection, includedIds}: Highlights,
): ClusterLook {
  const hindered = {pending: 0, muted: 0, off_channel: 0, unreachable: 0};
  const spellings = new Map<string | null, number>();
  let targetedCount = 0;
  for (const person of people) {
    const hindrance = hindranceOf(person);
    if (hindrance) hindered[hindrance] += 1;
    if (person.userId in selection || includedIds.has(person.userId)) targetedCount += 1;
    spellings.set(person.trade, (spellings.get(person.trade) ?? 0) + 1);
  }

  const byKey = new Map<string, ClusterLook['trades'][number]>();
  for (const [trade, count] of spellings) {
    const key = trade ? tradeKey(trade) : '';
    byKey.set(key, {trade: trade || null, count: count + (byKey.get(key)?.count ?? 0)});
  }
  const trades = [...byKey.values()].sort((a, b) => b.count - a.count);
  return {kind: 'cluster', count: people.length, trades, hindered, targetedCount};
}

export const lookKey = (look: PinLook): string => JSON.stringify(look);
