import type {Group} from '@jobsite/core/protocol';

import type {GroupRow} from '../db/tables';
import {iso} from '../http/paging';
import type {State} from '../live/state';
import type {Access} from '../sites/access';

export function groupView({mapId: _mapId, updatedAt, ...group}: GroupRow): Group {
  return {...group, trade: null, excludedIds: [], updatedAt: iso(updatedAt)};
}

/** Whether the user may see the group, and so talk to it. */
export function mayUseGroup(group: GroupRow, userId: string, access: Access): boolean {
  return access === 'foreman' || (access !== 'outsider' && group.memberIds.includes(userId));
}

export function groupsFor(state: State, mapId: string, userId: string, access: Access): Group[] {
  return state.groupsOnMap
    .get(mapId)
    .filter(group => mayUseGroup(group, userId, access))
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(groupView);
}
