import type {Draft} from '../live/draft';
import {archiveSites} from '../sites/editing';

/**
 * Removes a user from the live tables, the ledger and the logs, and archives their sites. Logs
 * name people by membership, so deleting those is enough. Follow it with `eraseHistory`.
 */
export function erasePerson(draft: Draft, userId: string): void {
  const {state} = draft;
  draft.remove('presences', userId);
  for (const {id, mapId} of state.membershipsOfUser.get(userId)) {
    draft.remove('memberships', id);
    for (const group of state.groupsOnMap.get(mapId)) {
      if (group.ownerId === userId) draft.remove('groups', group.id);
      else if (group.memberIds.includes(userId)) {
        const memberIds = group.memberIds.filter(memberId => memberId !== userId);
        draft.put('groups', {...group, memberIds, updatedAt: draft.now});
      }
    }
  }
  archiveSites(draft, state.sitesOfOwner.get(userId));
  draft.remove('users', userId);

  draft.write(db => db.updateTable('ledger').set({ownerId: null}).where('ownerId', '=', userId));
  draft.write(db => db.updateTable('purchases').set({buyerId: null}).where('buyerId', '=', userId));
  draft.write(db => db.deleteFrom('dayPasses').where('userId', '=', userId));
}
