import {isDeepStrictEqual} from 'node:util';

import type {Db} from '../db/storage';
import type {GroupRow, JobRow, SiteRow} from '../db/tables';
import type {JobEvent} from './events';
import {type CrewMember, crewMemberOf, isInCrew, readAccounts} from './readAccounts';
import type {Room} from './room';

export interface StoredJob extends JobRow {
  sites: SiteRow[];
  groups: GroupRow[];
  /** Those who are there, the foremen, and whoever else its room holds. */
  crew: Map<string, CrewMember | null>;
}

/** A revision is read before the rows, so they are no older. Events applied twice change nothing. */
export async function readJobs(db: Db, rooms: Room[]): Promise<StoredJob[]> {
  const ids = rooms.map(({jobId}) => jobId);
  const jobs = await db.selectFrom('jobs').selectAll().where('id', 'in', ids).execute();
  const people = await db
    .selectFrom('memberships')
    .select(['jobId', 'userId'])
    .where('jobId', 'in', ids)
    .where('state', 'in', ['pending', 'approved'])
    .union(
      db
        .selectFrom('crewPlaces')
        .select(['jobId', 'userId'])
        .where('jobId', 'in', ids)
        .where('role', '=', 'foreman'),
    )
    .execute();
  for (const {jobId, crew} of rooms) for (const userId of crew.keys()) people.push({jobId, userId});
  const accounts = await readAccounts(
    db,
    people.map(({userId}) => userId),
  );
  const sites = await db
    .selectFrom('sites')
    .selectAll()
    .where('jobId', 'in', ids)
    .orderBy('createdAt')
    .execute();
  const groups = await db.selectFrom('groups').selectAll().where('jobId', 'in', ids).execute();

  const stored = new Map<string, StoredJob>(
    jobs.map(job => [job.id, {...job, sites: [], groups: [], crew: new Map()}]),
  );
  for (const site of sites) stored.get(site.jobId)!.sites.push(site);
  for (const group of groups) stored.get(group.jobId)!.groups.push(group);
  for (const {jobId, userId} of people) {
    const account = accounts.get(userId);
    stored.get(jobId)!.crew.set(userId, account ? crewMemberOf(account, jobId) : null);
  }
  return ids.map(jobId => stored.get(jobId)!);
}

const firstSlotOf = (member: CrewMember | null): number => member?.memberships[0]?.slot ?? 0;

/** The events that make a room hold what is stored, so that phones are sent only what they lack. */
export function eventsToMatch(room: Room, {sites, groups, layout, crew}: StoredJob): JobEvent[] {
  const events: JobEvent[] = [];
  const unless = (held: unknown, stored: unknown, event: JobEvent): unknown =>
    isDeepStrictEqual(held, stored) || events.push(event);

  for (const site of sites) {
    // Handing out a slot is no news.
    unless({...room.sites.get(site.id), nextSlot: site.nextSlot}, site, {type: 'SiteEdited', site});
  }
  for (const [userId, member] of [...crew].sort(
    ([, a], [, b]) => firstSlotOf(a) - firstSlotOf(b),
  )) {
    const held = room.crew.get(userId);
    if (!held && !isInCrew(member)) continue;
    // Moves arrive by a channel of their own.
    const stored =
      member?.position && held?.position ? {...member, position: held.position} : member;
    unless(held ?? null, stored, {type: 'MemberChanged', userId, member, events: []});
  }
  for (const group of groups) unless(room.groups.get(group.id), group, {type: 'GroupSaved', group});
  for (const groupId of room.groups.keys()) {
    if (!groups.some(({id}) => id === groupId)) events.push({type: 'GroupDeleted', groupId});
  }
  unless(room.layout, layout, {type: 'LayoutChanged', layout});
  return events;
}
