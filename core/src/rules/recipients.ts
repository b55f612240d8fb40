import type {OffTargets, Target} from '../protocol';

export interface MapSite {
  id: string;
  parentSiteId: string | null;
  offTargets: OffTargets | null;
}

export interface Listener {
  userId: string;
  siteId: string;
  onChannel: boolean;
  mutedByForeman: boolean;
}

/** A Main Site and its Off Sites share one map, named by the Main Site's id. */
export const mapIdOf = (site: Omit<MapSite, 'offTargets'>): string => site.parentSiteId ?? site.id;

/** Whether "Everyone" said on `from` reaches `siteId`, another site on the same map or itself. */
export function broadcastReaches(from: MapSite, siteId: string): boolean {
  if (from.parentSiteId === null || siteId === from.id) return true;
  return from.offTargets !== (siteId === from.parentSiteId ? 'offs' : 'main');
}

export interface Press {
  speakerId: string;
  from: MapSite;
  target: Target;
  /** The members of the group that the target names, if the speaker may use it. */
  groupMemberIds?: readonly string[];
}

/** The test of whether a member is in the target, whether or not they can hear now. */
function aimedAt({from, target, groupMemberIds}: Press): (member: Listener) => boolean {
  const {targetKind, targetSiteId, recipientIds} = target;
  if (targetKind === 'all') return ({siteId}) => broadcastReaches(from, siteId);
  if (targetKind === 'selection' && targetSiteId) return ({siteId}) => siteId === targetSiteId;
  const named = new Set(targetKind === 'group' ? groupMemberIds : recipientIds);
  return ({userId}) => named.has(userId);
}

/** Who hears a press, among one map's members. The server and the talk button both ask this. */
export function audienceOf<Member extends Listener>(
  press: Press,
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
