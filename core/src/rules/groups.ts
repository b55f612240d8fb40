import type {Group, Member} from '../protocol';
import {tradeKey} from './trades';

export type GroupRule = Pick<Group, 'memberIds' | 'trade' | 'excludedIds'>;

/** The test of whether an approved member is in the group, by name or by trade. */
export function belongsTo(group: GroupRule): (member: Pick<Member, 'userId' | 'trade'>) => boolean {
  const [named, excluded] = [new Set(group.memberIds), new Set(group.excludedIds)];
  const wanted = group.trade && tradeKey(group.trade);
  return ({userId, trade}) =>
    named.has(userId) ||
    (!!wanted && !!trade && !excluded.has(userId) && tradeKey(trade) === wanted);
}
