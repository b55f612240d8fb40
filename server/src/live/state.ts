import {type World, isOpen, mapIdOf, nextDeadline} from '@jobsite/core/rules';

import type {
  GroupRow,
  LiveRows,
  MembershipRow,
  PresenceRow,
  SessionRow,
  SiteRow,
  UserRow,
} from '../db/tables';
import {FenceIndex} from './fenceIndex';
import {Index, Table, UniqueIndex} from './table';

export type LiveTable = keyof LiveRows;

export const LIVE_TABLES: LiveTable[] = [
  'users',
  'sessions',
  'sites',
  'memberships',
  'presences',
  'groups',
];

/** Pending or approved, and not hidden from the site. */
export const isPresent = (row: MembershipRow): boolean => isOpen(row) && !row.hidden;

/** The live tables in memory, with every lookup that a ping or a press needs. */
export class State {
  readonly userByContact = new UniqueIndex<UserRow>(user => user.contact);
  readonly sessionsOfUser = new Index<SessionRow>(session => session.userId);
  readonly sitesOfOwner = new Index<SiteRow>(site => site.ownerId);
  readonly sitesOnMap = new Index<SiteRow>(mapIdOf);
  readonly fences = new FenceIndex();
  readonly membershipsOfUser = new Index<MembershipRow>(row => row.userId);
  readonly membershipsOfSite = new Index<MembershipRow>(row => row.siteId);
  readonly presentOnMap = new Index<MembershipRow>(row => (isPresent(row) ? row.mapId : null));
  readonly presentOnSite = new Index<MembershipRow>(row => (isPresent(row) ? row.siteId : null));
  readonly groupsOnMap = new Index<GroupRow>(group => group.mapId);
  private readonly bySeat = new UniqueIndex<MembershipRow>(row => row.siteId + row.userId);
  private readonly bySlot = new UniqueIndex<MembershipRow>(row => row.mapId + row.slot);
  private readonly timed = new Index<PresenceRow>(row =>
    nextDeadline(row) < Infinity ? '' : null,
  );

  readonly users = new Table<UserRow>([this.userByContact]);
  readonly sessions = new Table<SessionRow>([this.sessionsOfUser]);
  readonly sites = new Table<SiteRow>([this.sitesOfOwner, this.sitesOnMap, this.fences]);
  readonly memberships = new Table<MembershipRow>([
    this.membershipsOfUser,
    this.membershipsOfSite,
    this.presentOnMap,
    this.presentOnSite,
    this.bySeat,
    this.bySlot,
  ]);
  readonly presences = new Table<PresenceRow>([this.timed]);
  readonly groups = new Table<GroupRow>([this.groupsOnMap]);

  table<Name extends LiveTable>(name: Name): Table<LiveRows[Name]> {
    return this[name] as Table<LiveRows[Name]>;
  }

  membership(siteId: string, userId: string): MembershipRow | undefined {
    return this.bySeat.get(siteId + userId);
  }

  membershipInSlot(mapId: string, slot: number): MembershipRow | undefined {
    return this.bySlot.get(mapId + slot);
  }

  /** The users whose shift, or stay in a fence, the clock has ended. */
  overdueUserIds(now: number): string[] {
    return this.timed.get('').flatMap(row => (nextDeadline(row) <= now ? row.id : []));
  }

  worldAt(now: number): World {
    return {
      now,
      site: id => this.sites.get(id),
      sitesAround: point => this.fences.siteIdsNear(point).map(id => this.sites.get(id)!),
    };
  }
}
