import type {Member, SiteMap, Target} from '../protocol';
import {type MapSite, audienceOf} from '../rules';

/** A group or an Off Site. Its name is kept, to be shown even after it is deleted. */
export interface Chosen {
  kind: 'group' | 'site';
  id: string;
  name: string;
}

/** Whom the user has picked. Only the user changes it, so it never widens by itself. */
export interface Aim {
  /** Names by user id, kept for those who then leave. Empty once the job may not name them. */
  selection: Record<string, string>;
  chosen: Chosen | null;
}

export const EVERYONE: Aim = {selection: {}, chosen: null};

/** The selection, else the chosen group or Off Site, else everyone. */
export function targetOf({selection, chosen}: Aim): Target {
  const recipientIds = Object.keys(selection);
  if (recipientIds.length > 0) {
    return {targetKind: recipientIds.length === 1 ? 'user' : 'selection', recipientIds};
  }
  if (!chosen) return {targetKind: 'all'};
  if (chosen.kind === 'group') return {targetKind: 'group', groupId: chosen.id};
  // By site and not by name, since a locked phone's roster is out of date.
  return {targetKind: 'selection', targetSiteId: chosen.id};
}

export type Named = Pick<Member, 'userId' | 'displayName'>;

export interface Audience {
  target: Target;
  /** The group's or the Off Site's name, when the target is one. */
  chosenName: string | null;
  /** The selected people who can hear, and those who cannot. */
  selected: Named[];
  leftOut: Named[];
  count: number;
  mutedCount: number;
  /** The chosen group or Off Site is deleted. */
  lost: boolean;
}

/** Who would hear a press now, by the same rule that the server applies. */
export function audienceFor(aim: Aim, map: SiteMap, speakerId: string, from: MapSite): Audience {
  const {selection, chosen} = aim;
  const target = targetOf(aim);
  const group = map.groups.find(({id}) => id === target.groupId);
  const {recipients, mutedCount} = audienceOf({speakerId, from, target, group}, map.members);
  const count = recipients.length;
  const audience = {
    target,
    chosenName: null,
    selected: [],
    leftOut: [],
    count,
    mutedCount,
    lost: false,
  };

  if (target.recipientIds) {
    const hearingIds = new Set(recipients.map(({userId}) => userId));
    const leftOut = target.recipientIds
      .filter(userId => !hearingIds.has(userId))
      .map(userId => ({userId, displayName: selection[userId]!}));
    return {...audience, selected: recipients, leftOut};
  }
  if (!chosen) return audience;
  const current =
    group ?? map.sites.find(({id, status}) => id === chosen.id && status !== 'archived');
  return {...audience, chosenName: (current ?? chosen).name, lost: !current};
}
