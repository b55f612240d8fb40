import {
  EMPTY_LAYOUT,
  type Group,
  type Member,
  type RosterEntry,
  type Site,
  type SiteCounts,
  type SiteMap,
} from '@jobsite/core/protocol';
import {type Access, isCurrent, isOpen, seesPositions, usersOf} from '@jobsite/core/rules';

import type {GroupRow, SiteRow} from '../db/tables';
import {iso} from '../http/paging';
import {headCountOf} from './headCounts';
import {
  type Account,
  type CrewMember,
  type Profile,
  type SiteMembership,
  ownRecordOf,
} from './readAccounts';
import type {Room} from './room';

/** A job as someone with this access sees it now. An outsider is only ever shown themselves. */
export interface Viewpoint {
  room: Room;
  access: Access;
  now: number;
}

export const photoUrlOf = ({photoId}: Pick<Profile, 'photoId'>): string | null =>
  photoId && `/photos/${photoId}`;

export function countsView({room, access, now}: Viewpoint, site: SiteRow): SiteCounts {
  if (access === 'outsider')
    return {tokenBalance: 0, usedToday: 0, onShiftCount: 0, pendingCount: 0};
  const {onShiftCount, pendingCount} = headCountOf(room, site.id);
  return {
    tokenBalance: site.tokenBalance,
    usedToday: isCurrent(site.usedDay, site, now) ? site.usedCount : 0,
    onShiftCount,
    pendingCount: access === 'foreman' ? pendingCount : 0,
  };
}

export function siteView(viewpoint: Viewpoint, site: SiteRow): Site {
  const {access} = viewpoint;
  const {id, ownerId, type, parentSiteId, name, lat, lng, radiusM} = site;
  const {approvalRequired, rememberApprovals, offTargets, status, timeZone} = site;
  return {
    ...{id, ownerId, type, parentSiteId, name, lat, lng, radiusM},
    ...{approvalRequired, rememberApprovals, offTargets, status, timeZone},
    ...countsView(viewpoint, site),
    createdAt: iso(site.createdAt),
    role: access === 'foreman' ? 'foreman' : 'worker',
    outOfTokens: access !== 'outsider' && site.shortSince !== null,
  };
}

const isToday = ({room, now}: Viewpoint, day: string | null | undefined): boolean =>
  isCurrent(day ?? null, room.sites.get(room.jobId)!, now);

/** Whether the site is on this person's own list of sites. */
export function isListedFor(viewpoint: Viewpoint, {person}: Account, site: SiteRow): boolean {
  const [place, membership] = [person.places[site.jobId], person.memberships[site.id]];
  if (place?.role === 'foreman') return place.isOwner || site.status !== 'archived';
  return isOpen(membership) || (!!membership && isToday(viewpoint, place?.rejectedDay));
}

export function rosterEntry(
  viewpoint: Viewpoint,
  {userId, profile, place, workingSiteId, position}: CrewMember,
  membership: SiteMembership,
): RosterEntry {
  const {room, access, now} = viewpoint;
  const {siteId, slot, state, onChannel, passDay, joinedAt, leftAt} = membership;
  const knowsWhy = !isOpen(membership) && (access === 'foreman' || access === 'outsider');
  const onShift = siteId === workingSiteId;
  const site = room.sites.get(siteId);
  return {
    userId,
    siteId,
    slot,
    displayName: profile.displayName,
    photoUrl: photoUrlOf(profile),
    trade: profile.trade,
    role: place.role,
    state: knowsWhy && isToday(viewpoint, place.rejectedDay) ? 'rejected' : state,
    onShift,
    onChannel,
    hasDayPass: !place.isOwner && (onChannel || (!!site && isCurrent(passDay, site, now))),
    mutedByForeman: place.mutedByForeman,
    reachable: onChannel && room.reach.has(userId),
    approvedToday: isToday(viewpoint, place.approvedDay),
    approvedBefore: place.approvedBefore,
    joinedAt: iso(isOpen(membership) ? joinedAt : 0),
    leftAt: knowsWhy && leftAt ? iso(leftAt) : null,
    hasPosition: onShift && position !== null,
  };
}

export function membersOf(viewpoint: Viewpoint, member: CrewMember): Member[] {
  const {room, access} = viewpoint;
  const mayLocate = access === 'outsider' || seesPositions(access);
  return member.memberships.map(membership => {
    const {hasPosition, ...entry} = rosterEntry(viewpoint, member, membership);
    const fix = hasPosition && mayLocate && room.positions.get(member.userId);
    if (!fix) return {...entry, position: null};
    const {lat, lng, accuracyM, at} = fix;
    return {...entry, position: {lat, lng, accuracyM, at: iso(at)}};
  });
}

export const ownMembersOf = ({room, now}: Viewpoint, account: Account): Member[] =>
  membersOf({room, now, access: 'outsider'}, ownRecordOf(account, room.jobId));

export function groupView({jobId: _jobId, updatedAt, ...group}: GroupRow): Group {
  return {...group, updatedAt: iso(updatedAt)};
}

export function groupsFor({room, access}: Viewpoint, {person, profile}: Account): Group[] {
  if (access === 'outsider') return [];
  return [...room.groups.values()]
    .filter(group => usersOf(group)({userId: person.id, trade: profile.trade}))
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(groupView);
}

/** All of a map but its members. An archived site is on it only when it is the one opened. */
export function mapView(
  viewpoint: Viewpoint,
  account: Account,
  siteId: string,
): Omit<SiteMap, 'members'> {
  const {room, access} = viewpoint;
  const isInsider = access !== 'outsider';
  return {
    mapId: room.jobId,
    sites: [...room.sites.values()]
      .filter(({id, status}) => id === siteId || (isInsider && status !== 'archived'))
      .map(site => siteView(viewpoint, site)),
    groups: groupsFor(viewpoint, account),
    layout: isInsider ? room.layout : EMPTY_LAYOUT,
  };
}
