import {
  ABSENT,
  type CrewPlace,
  type Fix,
  type Membership,
  type Person,
  activeSiteOf,
  isOnShift,
  isOpen,
  placeIn,
  siteIdsIn,
  withLaterFixes,
} from '@jobsite/core/rules';

import {forIds} from '../db/bulk';
import type {Db} from '../db/storage';
import type {UserRow} from '../db/tables';

export type Profile = Pick<UserRow, 'displayName' | 'trade' | 'photoId'>;

/** All that is stored of one person's part in jobs. */
export interface Account {
  person: Person;
  profile: Profile;
  /** Each membership's slot, by site id. */
  slots: Record<string, number>;
}

export type SiteMembership = Membership & {siteId: string; slot: number};

/** A person as one job knows them. */
export interface CrewMember {
  userId: string;
  profile: Profile;
  place: CrewPlace;
  memberships: SiteMembership[];
  /** A job learns that someone is on shift only while one of its sites is their active one. */
  workingSiteId: string | null;
  position: Fix | null;
}

export const isPresent = (member: CrewMember | null | undefined): boolean =>
  member?.memberships.some(isOpen) ?? false;

/** A foreman is, wherever they are. */
export const isInCrew = (member: CrewMember | null): boolean =>
  isPresent(member) || member?.place.role === 'foreman';

/** Rows are read before those that they name, so even with no lock, none names a missing one. */
export async function readAccounts(
  db: Db,
  userIds: Iterable<string>,
): Promise<Map<string, Account>> {
  const users = await forIds(new Set(userIds), ids =>
    db
      .selectFrom('users')
      .leftJoin('presences', 'presences.id', 'users.id')
      .leftJoin('lastFixes', 'lastFixes.id', 'users.id')
      .selectAll('presences')
      .select(['users.id as userId', 'displayName', 'trade', 'photoId', 'presence as later'])
      .where('users.id', 'in', ids),
  );
  const accounts = new Map<string, Account>();
  for (const {userId, displayName, trade, photoId, later, id, deadline: _, ...stored} of users) {
    const presence = id ? (stored as Person['presence']) : ABSENT;
    const person = {id: userId, presence, places: {}, memberships: {}, events: []};
    const profile = {displayName, trade, photoId};
    accounts.set(userId, {person: withLaterFixes(person, later), profile, slots: {}});
  }

  const memberships = await forIds(accounts.keys(), ids =>
    db.selectFrom('memberships').selectAll().where('userId', 'in', ids),
  );
  for (const {userId, siteId, slot, id: _id, firstSeq: _seq, ...membership} of memberships) {
    const {person, slots} = accounts.get(userId)!;
    person.memberships[siteId] = membership;
    slots[siteId] = slot;
  }
  const places = await forIds(accounts.keys(), ids =>
    db.selectFrom('crewPlaces').selectAll().where('userId', 'in', ids),
  );
  for (const {userId, jobId, ...place} of places)
    accounts.get(userId)!.person.places[jobId] = place;
  return accounts;
}

export const ownSlotsIn = ({person, slots}: Account, jobId: string): number[] =>
  siteIdsIn(person, jobId).map(siteId => slots[siteId]!);

/** The person as they themselves are shown on a job. */
export function ownRecordOf({person, profile, slots}: Account, jobId: string): CrewMember {
  const active = activeSiteOf(person);
  const isWorking = active?.jobId === jobId && isOnShift(person.presence);
  return {
    userId: person.id,
    profile,
    place: placeIn(person, jobId),
    memberships: siteIdsIn(person, jobId)
      .map(siteId => ({
        ...person.memberships[siteId]!,
        siteId,
        slot: slots[siteId]!,
      }))
      .sort((a, b) => a.slot - b.slot),
    workingSiteId: isWorking ? active.id : null,
    position: isWorking ? person.presence.position : null,
  };
}

/** The person as the job may know them: with no trace of a visit that it was not shown. */
export function crewMemberOf(account: Account, jobId: string): CrewMember | null {
  const own = ownRecordOf(account, jobId);
  const {listed, hidden} = own.place;
  if (!listed) return null;
  const memberships = own.memberships
    .map(each => (hidden ? {...each, state: 'left' as const} : each))
    .filter(each => isOpen(each) || each.leftAt !== null);
  const place = {...own.place, ownAt: null};
  return {...own, place, memberships, ...(hidden && {workingSiteId: null})};
}
