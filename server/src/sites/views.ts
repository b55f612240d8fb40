import type {Member, Site} from '@jobsite/core/protocol';
import {isCurrent, isOpen} from '@jobsite/core/rules';

import {photoUrlOf} from '../accounts/userView';
import type {MembershipRow, SiteRow} from '../db/tables';
import {iso} from '../http/paging';
import {type State, isPresent} from '../live/state';
import {type Access, seesPositions} from './access';

/** What a view is drawn from. */
export interface Scene {
  state: State;
  now: number;
  isConnected(userId: string): boolean;
}

/** A site learns that someone is on shift only while it is their active one. */
function isWorking(state: State, row: MembershipRow): boolean {
  const presence = state.presences.get(row.userId);
  return presence?.activeSiteId === row.siteId && presence.shiftStartedAt !== null;
}

export function siteView(state: State, site: SiteRow, access: Access): Site {
  const {id, ownerId, type, parentSiteId, name, lat, lng, radiusM} = site;
  const {approvalRequired, offTargets, status, timeZone} = site;
  const insider = access !== 'outsider';
  const present = insider ? state.presentOnSite.get(id) : [];
  const pending = access === 'foreman' ? present.filter(row => row.state === 'pending') : [];
  return {
    ...{id, ownerId, type, parentSiteId, name, lat, lng, radiusM},
    ...{approvalRequired, offTargets, status, timeZone},
    rememberApprovals: false,
    usedToday: 0,
    createdAt: iso(site.createdAt),
    role: access === 'foreman' ? 'foreman' : 'worker',
    tokenBalance: insider ? site.tokenBalance : 0,
    outOfTokens: insider && site.shortSince !== null,
    onShiftCount: present.filter(row => row.state === 'approved' && isWorking(state, row)).length,
    pendingCount: pending.length,
  };
}

export const isReachable = (scene: Scene, row: MembershipRow): boolean =>
  row.onChannel && scene.isConnected(row.userId);

/** A membership as someone with this access sees it. An outsider is only ever shown their own. */
export function memberView(scene: Scene, row: MembershipRow, access: Access): Member {
  const {state, now} = scene;
  const user = state.users.get(row.userId)!;
  const site = state.sites.get(row.siteId)!;
  const own = access === 'outsider';
  const present = own ? isOpen(row) : isPresent(row);
  const knowsRejection = row.state === 'rejected' && (own || access === 'foreman');
  const onShift = present && isWorking(state, row);
  const position =
    onShift && (own || seesPositions(access)) ? state.presences.get(row.userId)!.position : null;
  return {
    userId: row.userId,
    siteId: row.siteId,
    slot: row.slot,
    displayName: user.displayName,
    photoUrl: photoUrlOf(user),
    trade: user.trade,
    role: row.role,
    state: present || knowsRejection ? row.state : 'left',
    onShift,
    onChannel: row.onChannel,
    hasDayPass: row.role === 'worker' && (row.onChannel || isCurrent(row.passDay, site, now)),
    mutedByForeman: row.mutedByForeman,
    reachable: isReachable(scene, row),
    // Neither may betray a join that the site has not been shown.
    approvedToday: !row.hidden && isCurrent(row.approvedDay, site, now),
    approvedBefore: false,
    leftAt: null,
    joinedAt: iso(present ? row.joinedAt : 0),
    position: position && {...position, at: iso(position.at)},
  };
}

/** The memberships among `rows` that the viewer is listed. */
export function membersFor(
  scene: Scene,
  rows: MembershipRow[],
  viewerId: string,
  access: Access,
): Member[] {
  const isListed = (row: MembershipRow): boolean => {
    if (access === 'outsider') return row.userId === viewerId;
    return access === 'foreman' ? row.everShown : isPresent(row);
  };
  return rows.filter(isListed).map(row => memberView(scene, row, access));
}
