import {SECOND_MS} from '@jobsite/core/protocol';
import {mapIdOf} from '@jobsite/core/rules';

import type {MembershipRow, SiteRow} from '../db/tables';
import {getOrSet} from '../getOrSet';
import {type Changes, type RowChange, differs, rowOf} from '../live/changes';
import {isPresent} from '../live/state';
import type {Services} from '../services';
import {accessTo} from '../sites/access';
import type {Scene} from '../sites/views';
import type {ConnectionRegistry} from '../socket/connectionRegistry';
import {MapNews, type MemberChange} from './mapNews';
import type {Watchers} from './watchers';

/** A crew of 20 hears of a change within 10 ms. A crew of 2,000 gets one bulletin a second. */
const PAUSE_MS_PER_PERSON = 0.5;

export const isEdited = (change: RowChange<SiteRow>): boolean =>
  differs(change, 'name', 'status', 'fenceRevision', 'approvalRequired', 'offTargets');

/** Whether the site may learn of this change. The comings and goings of a hidden member are theirs. */
function isPublic({before, after}: RowChange<MembershipRow>): boolean {
  if (!before?.everShown && !after?.everShown) return false;
  const wasOrIsPresent = [before, after].some(row => row && isPresent(row));
  return wasOrIsPresent || differs({before, after}, 'id', 'mutedByForeman', 'rejectedDay');
}

/** Tells phones of changes to members, sites and groups: everything on a map but movement. */
export class RosterFeed {
  private readonly unsent = new Map<string, MapNews>();
  /** The maps with a bulletin due, or in the pause after one. */
  private readonly scheduled = new Set<string>();

  constructor(
    private readonly services: Services,
    private readonly registry: ConnectionRegistry,
    private readonly watchers: Watchers,
    private readonly scene: () => Scene,
  ) {
    services.live.on('changed', changes => this.note(changes));
    registry.on('reach', userId => this.notePresent(userId, row => row.onChannel, 'reach'));
  }

  private note({memberships, presences, users, sites, groups}: Changes): void {
    for (const change of memberships) {
      const row = rowOf(change);
      this.newsOf(row.mapId).noteMember(row, isPublic(change) ? 'public' : 'private');
    }
    for (const change of presences) {
      const {before, after} = change;
      const pinToggled = !before?.position !== !after?.position;
      if (!pinToggled && !differs(change, 'shiftStartedAt', 'activeSiteId')) continue;
      const siteIds = [before?.activeSiteId, after?.activeSiteId];
      this.notePresent(rowOf(change).id, row => siteIds.includes(row.siteId));
    }
    for (const change of users) {
      if (differs(change, 'displayName', 'trade', 'photoId')) this.notePresent(rowOf(change).id);
    }
    for (const change of sites) {
      const site = rowOf(change);
      if (isEdited(change) || differs(change, 'tokenBalance', 'shortSince')) {
        this.newsOf(mapIdOf(site)).noteSite(site.id, isEdited(change));
      }
    }
    for (const change of groups) {
      const {id, mapId} = rowOf(change);
      this.newsOf(mapId).noteGroup(id, change.before);
    }
  }

  private notePresent(
    userId: string,
    test: (row: MembershipRow) => boolean = () => true,
    change: MemberChange = 'public',
  ): void {
    for (const row of this.services.live.state.membershipsOfUser.get(userId)) {
      if (isPresent(row) && test(row)) this.newsOf(row.mapId).noteMember(row, change);
    }
  }

  private newsOf(mapId: string): MapNews {
    const news = getOrSet(this.unsent, mapId, () => new MapNews(mapId));
    if (!this.scheduled.has(mapId)) {
      this.scheduled.add(mapId);
      setImmediate(() => this.publish(mapId));
    }
    return news;
  }

  private publish(mapId: string): void {
    const news = this.unsent.get(mapId);
    if (!news) return void this.scheduled.delete(mapId);
    this.unsent.delete(mapId);

    const scene = this.scene();
    const {state, now} = scene;
    const userIds = new Set(news.subjectIds());
    for (const row of state.presentOnMap.get(mapId)) userIds.add(row.userId);
    for (const userId of userIds) {
      const connections = this.registry.connectionsOf(userId);
      if (connections.length === 0) continue;
      const access = accessTo(state, mapId, userId, now);
      for (const connection of connections) {
        const getsRoster =
          access === 'foreman' ||
          (access !== 'outsider' && this.watchers.wantsRoster(connection, mapId));
        const frames = [
          news.siteFrames(scene, userId, access),
          getsRoster
            ? news.rosterFrames(scene, access, this.watchers.isWatching(connection, mapId))
            : news.ownFrames(scene, userId),
          news.groupFrames(scene, userId, access),
        ];
        for (const frame of frames.flat()) connection.queue(frame);
      }
    }
    const pauseMs = Math.min(SECOND_MS, userIds.size * PAUSE_MS_PER_PERSON);
    setTimeout(() => this.publish(mapId), pauseMs).unref();
  }
}
