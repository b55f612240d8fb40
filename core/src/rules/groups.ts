import type {Group, Member} from '../protocol';
import {tradeKey} from './trades';

export type GroupRule = Pick<Group, 'memberIds' | 'trade' | 'excludedIds'>;
type MemberTest = (member: Pick<Member, 'userId' | 'trade'>) => boolean;

/** The test of whether an approved member is in the group, by name or by trade. */
export function belongsTo(group: GroupRule): MemberTest {
  const [named, excluded] = [new Set(group.memberIds), new Set(group.excludedIds)];
  const wanted = group.trade && tradeKey(group.trade);
  return ({userId, trade}) =>
    named.has(userId) ||
    (!!wanted && !!trade && !excluded.has(userId) && tradeKey(trade) === wanted);
}

/** The test of whether an approved member may see the group, and so talk to it. */
export function usersOf(group: GroupRule & Pick<Group, 'ownerId'>): MemberTest {
  const belongs = belongsTo(group);
  return member => member.userId === group.ownerId || belongs(member);
}
