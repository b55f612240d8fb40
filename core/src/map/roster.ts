import type {Group, Member, ServerEvent, Site, SiteMap, Standing} from '../protocol';
import {isOpen, mapIdOf} from '../rules';

/** One person on a map, as their leading membership, however many of its fences they are in. */
export interface Person extends Member {
  memberships: Member[];
}

/** A map that names its sites, whose details are kept elsewhere. */
export type Roster = Omit<SiteMap, 'sites'> & {sites: Pick<Site, 'id'>[]};

export const firstName = (name: string): string => name.split(' ')[0]!;

function upsert(items: Group[], item: Group): Group[] {
  return items.some(({id}) => id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items, item];
}

/** The map with these members as they now are. Those who have gone are dropped. */
export function withMembers(map: Roster, changed: Member[], removedIds: string[] = []): Roster {
  const removed = new Set(removedIds);
  const bySlot = new Map(map.members.map(member => [member.slot, member]));
  for (const member of changed) bySlot.set(member.slot, member);
  return {
    ...map,
    members: [...bySlot.values()].filter(each => isOpen(each) && !removed.has(each.userId)),
  };
}

/** The map after an event. An event about anything else returns the same object. */
export function applyEvent(map: Roster, event: ServerEvent): Roster {
  switch (event.type) {
    case 'member_update': {
      if (event.siteId !== map.mapId && !map.sites.some(({id}) => id === event.siteId)) return map;
      return withMembers(map, event.members, event.removedIds);
    }
    case 'reach': {
      if (event.mapId !== map.mapId) return map;
      const [gained, lost] = [new Set(event.reachableSlots), new Set(event.unreachableSlots)];
      const members = map.members.map(member =>
        (member.reachable ? lost : gained).has(member.slot)
          ? {...member, reachable: !member.reachable}
          : member,
      );
      return {...map, members};
    }
    case 'site_update': {
      const {id} = event.site;
      const isNew = mapIdOf(event.site) === map.mapId && !map.sites.some(site => site.id === id);
      return isNew ? {...map, sites: [...map.sites, {id}]} : map;
    }
    case 'layout_update':
      return event.mapId === map.mapId ? {...map, layout: event.layout} : map;
    case 'group_update':
      return event.mapId === map.mapId ? {...map, groups: upsert(map.groups, event.group)} : map;
    case 'group_removed':
      return event.mapId === map.mapId
        ? {...map, groups: map.groups.filter(({id}) => id !== event.groupId)}
        : map;
    default:
      return map;
  }
}

/** Whether this user may see the crew of the map that a site is on. */
export const isInsider = (site: Site, {sites}: Standing): boolean =>
  site.role === 'foreman' ||
  sites.some(({mapId, state}) => mapId === mapIdOf(site) && state === 'approved');

/** The membership that they are working under leads, and then one that waits for the foreman. */
const rankOf = (member: Member): number =>
  (member.onShift ? 2 : 0) + (member.state === 'pending' ? 1 : 0);

export function peopleOf(members: readonly Member[]): Map<string, Person> {
  const people = new Map<string, Person>();
  for (const member of members) {
    const known = people.get(member.userId);
    const leading = known && rankOf(known) >= rankOf(member) ? known : member;
    const memberships = [...(known?.memberships ?? []), member];
    // A spread would give each person a shape of their own, which slows every read of them.
    people.set(member.userId, Object.assign({}, leading, {memberships}));
  }
  return people;
}
