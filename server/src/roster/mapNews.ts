import type {ServerEvent} from '@jobsite/core/protocol';

import {chunksOf} from '../db/storage';
import type {GroupRow, MembershipRow} from '../db/tables';
import {getOrSet} from '../getOrSet';
import {groupView, mayUseGroup} from '../groups/groups';
import type {Access} from '../sites/access';
import {type Scene, isReachable, memberView, siteView} from '../sites/views';
import {type Frame, eventFrame} from '../socket/frames';

/** About one TLS record of JSON. */
const MEMBERS_PER_FRAME = 32;
const SLOTS_PER_FRAME = 2000;

/** What each of a crew's roster frames is about. A foreman's are all kept: they say who waits. */
const subjects = new WeakMap<Frame, {mapId: string; userIds: string[]}>();

/** Whether a phone that is about to fetch this map, or shows none, can do without the frame. */
export function isSuperseded(frame: Frame, userId: string, mapId: string | null): boolean {
  const subject = subjects.get(frame);
  return subject !== undefined && (subject.mapId === mapId || !subject.userIds.includes(userId));
}

const userIdsIn = (event: ServerEvent): string[] =>
  event.type === 'member_update'
    ? [...event.members.map(member => member.userId), ...event.removedIds]
    : [];

/** Narrowest first: news for the member alone, only their phone's link, or anything else. */
const MEMBER_CHANGES = ['private', 'reach', 'public'] as const;
export type MemberChange = (typeof MEMBER_CHANGES)[number];

/** What has changed on one map since its last bulletin. Each frame is built once per audience. */
export class MapNews {
  /** By site, the users whose membership changed, each with the widest of its changes. */
  private readonly members = new Map<string, Map<string, MemberChange>>();
  private readonly siteIds = new Set<string>();
  /** The sites whose name, fence or status changed, and not just a count. */
  private readonly editedIds = new Set<string>();
  /** By id, each changed group as it last was told. */
  private readonly groups = new Map<string, GroupRow | undefined>();
  private readonly frames = new Map<string, Frame[]>();

  constructor(readonly mapId: string) {}

  noteMember({siteId, userId}: MembershipRow, change: MemberChange): void {
    const users = getOrSet(this.members, siteId, () => new Map<string, MemberChange>());
    const known = users.get(userId) ?? change;
    users.set(
      userId,
      MEMBER_CHANGES.findLast(each => each === known || each === change)!,
    );
    if (change === 'public') this.siteIds.add(siteId);
  }

  noteSite(siteId: string, isEdited: boolean): void {
    this.siteIds.add(siteId);
    if (isEdited) this.editedIds.add(siteId);
  }

  noteGroup(groupId: string, before: GroupRow | undefined): void {
    if (!this.groups.has(groupId)) this.groups.set(groupId, before);
  }

  /** The users whose own membership changed. */
  subjectIds(): string[] {
    return [...this.members.values()].flatMap(users => [...users.keys()]);
  }

  /**
   * Everyone's changes, for someone who may see the roster. A watcher holds the whole map, so a
   * slot is enough to tell it who has dropped out or come back.
   */
  rosterFrames(scene: Scene, access: Access, isWatching: boolean): Frame[] {
    return getOrSet(this.frames, `roster ${access} ${isWatching}`, () => {
      const events = isWatching
        ? [...this.memberUpdates(scene, access, ['public']), ...this.reachEvents(scene)]
        : this.memberUpdates(scene, access, ['public', 'reach']);
      return events.map(event => {
        const frame = eventFrame(event);
        if (access !== 'foreman')
          subjects.set(frame, {mapId: this.mapId, userIds: userIdsIn(event)});
        return frame;
      });
    });
  }

  /** The user's own changes, for someone who is not sent the roster. */
  ownFrames(scene: Scene, userId: string): Frame[] {
    return [...this.members]
      .filter(([, users]) => users.has(userId))
      .map(([siteId]) => eventFrame(memberUpdate(scene, siteId, [userId], 'outsider')));
  }

  siteFrames({state}: Scene, userId: string, access: Access): Frame[] {
    const frames: Frame[] = [];
    for (const siteId of new Set([...this.siteIds, ...this.members.keys()])) {
      const isOwnNews = this.members.get(siteId)?.has(userId);
      // An outsider's view holds no counts, so other people's comings and goings are not news.
      const isNews = access === 'outsider' ? this.editedIds.has(siteId) : this.siteIds.has(siteId);
      if (!isOwnNews && !isNews) continue;
      if (access === 'outsider' && !state.membership(siteId, userId)) continue;
      frames.push(
        ...this.cached(`site ${siteId} ${access}`, () => [
          {type: 'site_update', site: siteView(state, state.sites.get(siteId)!, access)},
        ]),
      );
    }
    return frames;
  }

  groupFrames({state}: Scene, userId: string, access: Access): Frame[] {
    const {mapId} = this;
    return [...this.groups].flatMap(([groupId, before]) => {
      const group = state.groups.get(groupId);
      if (group && mayUseGroup(group, userId, access)) {
        return this.cached(`group ${groupId}`, () => [
          {type: 'group_update', mapId, group: groupView(group)},
        ]);
      }
      if (!before || !mayUseGroup(before, userId, access)) return [];
      return this.cached(`gone ${groupId}`, () => [{type: 'group_removed', mapId, groupId}]);
    });
  }

  private userIdsBySite(changes: MemberChange[]): [siteId: string, userIds: string[]][] {
    return [...this.members].map(([siteId, users]) => [
      siteId,
      [...users.keys()].filter(userId => changes.includes(users.get(userId)!)),
    ]);
  }

  private memberUpdates(scene: Scene, access: Access, changes: MemberChange[]): ServerEvent[] {
    return this.userIdsBySite(changes).flatMap(([siteId, userIds]) =>
      [...chunksOf(userIds, MEMBERS_PER_FRAME)].map(ids =>
        memberUpdate(scene, siteId, ids, access),
      ),
    );
  }

  private reachEvents(scene: Scene): ServerEvent[] {
    const rows = this.userIdsBySite(['reach']).flatMap(([siteId, userIds]) =>
      userIds.flatMap(userId => scene.state.membership(siteId, userId) ?? []),
    );
    return [...chunksOf(rows, SLOTS_PER_FRAME)].map(chunk => ({
      type: 'reach',
      mapId: this.mapId,
      reachableSlots: chunk.filter(row => isReachable(scene, row)).map(row => row.slot),
      unreachableSlots: chunk.filter(row => !isReachable(scene, row)).map(row => row.slot),
    }));
  }

  private cached(key: string, makeEvents: () => ServerEvent[]): Frame[] {
    return getOrSet(this.frames, key, () => makeEvents().map(eventFrame));
  }
}

function memberUpdate(
  scene: Scene,
  siteId: string,
  userIds: string[],
  access: Access,
): ServerEvent {
  const rows = userIds.map(userId => scene.state.membership(siteId, userId));
  return {
    type: 'member_update',
    siteId,
    members: rows.flatMap(row => (row ? memberView(scene, row, access) : [])),
    removedIds: userIds.filter((_, index) => !rows[index]),
  };
}
