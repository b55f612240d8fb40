import {randomUUID} from 'node:crypto';

import {type Group, type GroupInput, LIMITS} from '@jobsite/core/protocol';
import {mapIdOf} from '@jobsite/core/rules';

import type {GroupRow} from '../db/tables';
import {ApiError, notFound} from '../http/apiError';
import type {Handlers} from '../http/handlers';
import {wholeList} from '../http/paging';
import type {Draft} from '../live/draft';
import type {Services} from '../services';
import {accessTo, foremanOnly, knownSite, ownedSite} from '../sites/access';
import {groupView, groupsFor, mayUseGroup} from './groups';

function ownedGroup({state, now}: Draft, userId: string, groupId: string): GroupRow {
  const group = state.groups.get(groupId);
  if (!group || !mayUseGroup(group, userId, accessTo(state, group.mapId, userId, now))) {
    throw notFound('group');
  }
  if (group.ownerId !== userId) throw foremanOnly();
  return group;
}

/** Keeps the ids of people who have been on the group's map, and ignores any other. */
function save(
  draft: Draft,
  identity: Pick<GroupRow, 'id' | 'ownerId' | 'siteId' | 'mapId'>,
  {trade: _trade, excludedIds: _excluded, ...input}: GroupInput,
): Group {
  const memberIds = [...new Set(input.memberIds)].filter(userId =>
    draft.state.membershipsOfUser
      .get(userId)
      .some(row => row.mapId === identity.mapId && row.everShown),
  );
  return groupView(draft.put('groups', {...identity, ...input, memberIds, updatedAt: draft.now}));
}

export function groupRoutes({
  live,
  clock,
}: Services): Handlers<'listGroups' | 'createGroup' | 'updateGroup' | 'deleteGroup'> {
  return {
    listGroups({userId, id}) {
      const {site, access} = knownSite(live.state, userId, id, clock.now());
      return wholeList(groupsFor(live.state, mapIdOf(site), userId, access));
    },

    createGroup: ({userId, id, body: {newId = randomUUID(), ...body}}) =>
      live.change(draft => {
        const mapId = mapIdOf(ownedSite(draft.state, userId, id));
        if (draft.state.groups.get(newId))
          return save(draft, ownedGroup(draft, userId, newId), body);
        if (draft.state.groupsOnMap.get(mapId).length >= LIMITS.groupsPerSite) {
          const message = `A site can have ${LIMITS.groupsPerSite} groups. Delete one first.`;
          throw new ApiError(409, 'too_many_groups', message);
        }
        return save(draft, {id: newId, ownerId: userId, siteId: id, mapId}, body);
      }),

    updateGroup: ({userId, id, body}) =>
      live.change(draft => save(draft, ownedGroup(draft, userId, id), body)),

    deleteGroup: ({userId, id}) =>
      live.change(draft => draft.remove('groups', ownedGroup(draft, userId, id).id)),
  };
}
