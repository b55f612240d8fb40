import type {OffTargets, Target} from '../protocol';
import {type GroupRule, belongsTo} from './groups';

export interface MapSite {
  id: string;
  parentSiteId: string | null;
  offTargets: OffTargets | null;
}

export interface Listener {
  userId: string;
  siteId: string;
  trade: string | null;
  onChannel: boolean;
  mutedByForeman: boolean;
}

/** A Main Site and its Off Sites share one map, named by the Main Site's id. */
export const mapIdOf = (site: Omit<MapSite, 'offTargets'>): string => site.parentSiteId ?? site.id;

/** Whether "Everyone" said on `from` reaches `siteId`, another site on the same map or itself. */
function broadcastReaches(from: MapSite, siteId: string): boolean {
  if (from.parentSiteId === null || siteId === from.id) return true;
  return from.offTargets !== (siteId === from.parentSiteId ? 'offs' : 'main');
}

export interface Addressing {
  speakerId: string;
  from: MapSite;
  target: Target;
  /** The group that the target names, if the speaker may use it. */
  group?: GroupRule;
}

/** The test of whether a member is in the target, whether or not they can hear now. */
function aimedAt({from, target, group}: Addressing): (member: Listener) => boolean {
  const {targetKind, targetSiteId, recipientIds} = target;
  if (targetKind === 'all') return ({siteId}) => broadcastReaches(from, siteId);
  if (targetKind === 'selection' && targetSiteId) return ({siteId}) => siteId === targetSiteId;
  if (targetKind === 'group') return group ? belongsTo(group) : () => false;
  const named = new Set(recipientIds);
  return ({userId}) => named.has(userId);
}

/** Who hears a press, among one map's members. The server and the talk button both ask this. */
export function audienceOf<Member extends Listener>(
  press: Addressing,
  members: Iterable<Member>,
): {recipients: Member[]; mutedCount: number} {
  const isAimedAt = aimedAt(press);
  const recipients: Member[] = [];
  let mutedCount = 0;
  for (const member of members) {
    if (!member.onChannel || member.userId === press.speakerId || !isAimedAt(member)) continue;
    if (member.mutedByForeman) mutedCount += 1;
    else recipients.push(member);
  }
  return {recipients, mutedCount};
}
