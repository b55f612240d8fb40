import {sql} from 'kysely';

import {
  ABSENT,
  type CrewPlace,
  type Fix,
  type Membership,
  NEVER_JOINED,
  type Person,
  type Presence,
  STRANGER,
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
import {getOrSet} from '../getOrSet';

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

const fieldsOf = <Row extends object>(row: Row): (keyof Row)[] => Object.keys(row) as (keyof Row)[];

const PRESENCE_FIELDS = fieldsOf(ABSENT);
const PLACE_FIELDS = fieldsOf(STRANGER);
const MEMBERSHIP_FIELDS = fieldsOf(NEVER_JOINED);

/** Spelt as only the index by person is, so that no planner reads the job's whole crew instead. */
const SAME_JOB = sql<boolean>`cast(memberships."jobId" || '' as text) = "crewPlaces"."jobId"`;

/** The part of a joined row that came from one table, which is known to have matched. */
function partOf<Part>(row: Record<keyof Part, unknown>, fields: (keyof Part)[]): Part {
  return Object.fromEntries(fields.map(field => [field, row[field]])) as Part;
}

/** Each account is read in one statement, so even with no lock it is of one moment. */
export async function readAccounts(
  db: Db,
  userIds: Iterable<string>,
): Promise<Map<string, Account>> {
  const rows = await forIds(new Set(userIds), ids =>
    db
      .selectFrom('users')
      .leftJoin('presences', 'presences.id', 'users.id')
      .leftJoin('lastFixes', 'lastFixes.id', 'users.id')
      .leftJoin('crewPlaces', 'crewPlaces.userId', 'users.id')
      .leftJoin('memberships', join =>
        join.onRef('memberships.userId', '=', 'users.id').on(SAME_JOB),
      )
      .select(['users.id', 'displayName', 'trade', 'photoId', 'presence as later'])
      .select(['crewPlaces.jobId', 'siteId', 'slot'])
      .select([...PRESENCE_FIELDS, ...PLACE_FIELDS, ...MEMBERSHIP_FIELDS])
      .where('users.id', 'in', ids),
  );
  const accounts = new Map<string, Account>();
  for (const row of rows) {
    const {id, displayName, trade, photoId, later, jobId, siteId, slot} = row;
    const {person, slots} = getOrSet(accounts, id, (): Account => {
      const presence = row.fences ? partOf<Presence>(row, PRESENCE_FIELDS) : ABSENT;
      const person = {id, presence, places: {}, memberships: {}, events: []};
      return {
        person: withLaterFixes(person, later),
        profile: {displayName, trade, photoId},
        slots: {},
      };
    });
    if (jobId) person.places[jobId] ??= partOf<CrewPlace>(row, PLACE_FIELDS);
    if (!siteId) continue;
    person.memberships[siteId] = partOf<Membership>(row, ['jobId', ...MEMBERSHIP_FIELDS]);
    slots[siteId] = slot!;
  }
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
