import {belongsTo, usersOf} from '@jobsite/core/rules';

import type {GroupRow} from '../../db/tables';
import {eventFrame} from '../../socket/frames';
import type {MemberChange} from '../room';
import {groupView} from '../views';
import {type Feed, phonesIn} from './feed';

/** Tells each insider of the groups that they own or are in, and an owner of whom a trade adds. */
export function feedGroups(feed: Feed): void {
  const {room} = feed;
  const mapId = room.jobId;

  function tell(groupId: string, before: GroupRow | undefined, change?: MemberChange): void {
    const group = room.groups.get(groupId);
    const [uses, used] = [group && usersOf(group), before && usersOf(before)];
    const update = group && eventFrame({type: 'group_update', mapId, group: groupView(group)});
    const removal = eventFrame({type: 'group_removed', mapId, groupId});
    for (const {connection, access, user} of phonesIn(feed, change && [change.userId])) {
      if (access === 'outsider') continue;
      const {id: userId, account} = user;
      if (uses?.({userId, ...account.profile})) connection.queue(update!);
      else if (used?.({userId, ...(change?.before ?? account).profile})) connection.queue(removal);
    }
  }

  function tellOwner(group: GroupRow, {userId, member}: MemberChange): void {
    if (!member?.memberships.some(({state}) => state === 'approved')) return;
    const {displayName, trade} = member.profile;
    if (group.memberIds.includes(userId) || !belongsTo(group)({userId, trade})) return;
    for (const {connection} of phonesIn(feed, [group.ownerId])) {
      const {id: groupId, name: groupName} = group;
      connection.queue(
        eventFrame({type: 'group_joined', mapId, groupId, groupName, userId, displayName}),
      );
    }
  }

  room.on('group', tell).on('member', change => {
    const types = change.events.map(({type}) => type);
    const hasNewTrade = types.includes('TradeChanged');
    if (!hasNewTrade && !types.includes('NewcomerApproved')) return;
    for (const group of room.groups.values()) {
      if (group.trade && hasNewTrade) tell(group.id, group, change);
      if (group.trade) tellOwner(group, change);
    }
  });
}
