import type {SiteMap, Target} from '../protocol';
import {type MapSite, audienceOf} from '../rules';
import {firstName} from './roster';

/** A group or an Off Site. Its name is kept, to be shown even after it is deleted. */
export interface Chosen {
  kind: 'group' | 'site';
  id: string;
  name: string;
}

/** Whom the user has picked. Only the user changes it, so it never widens by itself. */
export interface Aim {
  /** Names by user id, kept for those who then leave. */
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

export interface Audience {
  target: Target;
  /** "Everyone", a group's or an Off Site's name, or the selected people's. */
  name: string;
  count: number;
  mutedCount: number;
  /** Selected, but gone or off the channel. */
  absentCount: number;
  /** The chosen group or Off Site is deleted, or belongs to another map. */
  lost: boolean;
}

/** Past this, two names say less than the count does. */
const MOST_NAMED = 9;

function listOfNames(names: string[]): string {
  if (names.length === 1) return names[0]!;
  if (names.length > MOST_NAMED) return 'Selection';
  const [first, second] = names.slice(0, 2).map(firstName);
  return names.length === 2 ? `${first} and ${second}` : `${first}, ${second} +${names.length - 2}`;
}

/** Who would hear a press now, by the same rule that the server applies. */
export function audienceFor(aim: Aim, map: SiteMap, speakerId: string, from: MapSite): Audience {
  const {selection, chosen} = aim;
  const target = targetOf(aim);
  const group = map.groups.find(({id}) => id === target.groupId);
  const {recipients, mutedCount} = audienceOf({speakerId, from, target, group}, map.members);
  const audience = {target, count: recipients.length, mutedCount, absentCount: 0, lost: false};

  const selected = Object.values(selection);
  if (selected.length > 0) {
    const names = recipients.length > 0 ? recipients.map(each => each.displayName) : selected;
    const absentCount = selected.length - recipients.length - mutedCount;
    return {...audience, name: listOfNames(names), absentCount};
  }
  if (!chosen) return {...audience, name: 'Everyone'};
  const current =
    group ?? map.sites.find(({id, status}) => id === chosen.id && status !== 'archived');
  return {...audience, name: (current ?? chosen).name, lost: !current};
}
