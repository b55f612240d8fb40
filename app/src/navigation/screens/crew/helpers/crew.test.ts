import {aMember} from '@jobsite/core/map/testing';
import type {Member, Role} from '@jobsite/core/protocol';

import 'src/i18n';

import {absentOf, endedAfter} from './absent';
import {type Decision, affectedBy} from './decisions';
import {questionBefore} from './questions';

const DECISIONS: Decision[] = ['approve', 'reject', 'mute', 'unmute', 'promote', 'demote'];
const owner = aMember(0, {role: 'foreman'});

const offers = (userId: string, role: Role, member: Member) =>
  DECISIONS.filter(
    decision =>
      affectedBy(decision, [member], {userId, site: {role, ownerId: owner.userId}}).length,
  ).join(' ');

test.each<[string, Partial<Member>, string, string]>([
  ['someone waiting', {state: 'pending'}, 'approve reject mute', 'approve reject mute'],
  ['a worker', {}, 'reject mute promote', 'reject mute'],
  ['a muted worker', {mutedByForeman: true}, 'reject unmute promote', 'reject unmute'],
  ['someone rejected', {state: 'rejected'}, 'approve', 'approve'],
  ['someone who left', {state: 'left'}, '', ''],
  ['a named foreman', {role: 'foreman'}, 'demote', ''],
  ['a named foreman who left', {role: 'foreman', state: 'left'}, 'demote', ''],
  ['the owner', owner, '', ''],
])(
  'what the owner, a named foreman and a worker may decide about %s',
  (_who, fields, byOwner, byForeman) => {
    const member = aMember(1, fields);
    expect(offers(owner.userId, 'foreman', member)).toBe(byOwner);
    expect(offers('named', 'foreman', member)).toBe(byForeman);
    expect(offers('worker', 'worker', member)).toBe('');
  },
);

test('muting 97 people is asked about, and muting 3 is not', () => {
  const crew = Array.from({length: 97}, (_, slot) => aMember(slot));
  expect(questionBefore('mute', crew)?.title).toBe('Mute 97 people?');
  expect(questionBefore('mute', crew.slice(0, 3))).toBeNull();
});

describe('those who have gone', () => {
  const gone = (slot: number, hour: number, fields?: Partial<Member>) =>
    aMember(slot, {state: 'left', leftAt: `2027-01-04T${hour}:00:00.000Z`, ...fields});

  test('are listed once, by their last exit, unless they are in another of the fences', () => {
    const [atGate, rejected, early] = [
      gone(1, 15, {siteId: 'gate'}),
      gone(2, 10, {state: 'rejected'}),
      gone(3, 12),
    ];
    const moved = gone(4, 16);
    const members = [gone(1, 11), early, atGate, rejected, moved];
    expect(absentOf(members, new Set([moved.userId]))).toEqual([rejected, atGate, early]);
  });

  test('leave the list of every fence when their name is withdrawn', () => {
    const members = [gone(1, 11), gone(1, 15, {siteId: 'gate'})];
    const news = {members: [gone(2, 16)], removedIds: [members[0]!.userId]};
    expect(endedAfter(members, news)).toEqual([gone(2, 16)]);
  });
});
