import type {ServerEvent} from '@jobsite/core/protocol';

import {getOrSet} from '../getOrSet';
import {groupView, mayUseGroup} from '../groups/groups';
import type {Access} from '../sites/access';
import {type Scene, memberView, siteView} from '../sites/views';
import {type Frame, eventFrame} from '../socket/frames';
import {chunksOf} from '../storage/storage';
import type {GroupRow, MembershipRow} from '../storage/tables';

/** About one TLS record of JSON. */
const MEMBERS_PER_FRAME = 32;

const mapOfRoster = new WeakMap<Frame, string>();
export const isRosterOf = (frame: Frame, mapId: string): boolean =>
  mapOfRoster.get(frame) === mapId;

/** What has changed on one map since its last bulletin. Each frame is built once per audience. */
export class MapNews {
  /** By site, the users whose membership changed, and whether anyone but them may know. */
  private readonly members = new Map<string, Map<string, boolean>>();
  private readonly siteIds = new Set<string>();
  /** The sites whose name, fence or status changed, and not just a count. */
  private readonly editedIds = new Set<string>();
  /** By id, each changed group as it last was told. */
  private readonly groups = new Map<string, GroupRow | undefined>();
  private readonly frames = new Map<string, Frame[]>();

  constructor(readonly mapId: string) {}

  noteMember({siteId, userId}: MembershipRow, isPublic: boolean): void {
    const users = getOrSet(this.members, siteId, () => new Map<string, boolean>());
    users.set(userId, isPublic || Boolean(users.get(userId)));
    if (isPublic) this.siteIds.add(siteId);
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

  /** Everyone's changes, for someone who may see the roster. */
  rosterFrames(scene: Scene, access: Access): Frame[] {
    return getOrSet(this.frames, `roster ${access}`, () =>
      [...this.members].flatMap(([siteId, users]) => {
        const userIds = [...users.keys()].filter(userId => users.get(userId));
        return [...chunksOf(userIds, MEMBERS_PER_FRAME)].map(ids => {
          const frame = eventFrame(memberUpdate(scene, siteId, ids, access));
          mapOfRoster.set(frame, this.mapId);
          return frame;
        });
      }),
    );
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
