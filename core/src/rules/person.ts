import type {MemberState, Role} from '../protocol';
import type {Estimate} from './fence';

// Times are epoch milliseconds. Days are `YYYY-MM-DD` at the site, so they compare as text.

export interface Fix extends Estimate {
  at: number;
}

/** Kept for a fence from the first inside fix until the exit. */
export interface FenceTrack {
  insideAt: number;
  fenceRevision: number;
  /** When the server saw an outside fix that nothing has cancelled. */
  outsideSince: number | null;
}

export interface Presence {
  shiftStartedAt: number | null;
  activeSiteId: string | null;
  pickedSiteId: string | null;
  lastFixAt: number | null;
  inBackground: boolean;
  /** The pin on the active site's map. Null off shift. */
  position: Fix | null;
  fences: Record<string, FenceTrack>;
}

/** A person's place in one job's crew: all that holds on each of its sites alike. */
export interface CrewPlace {
  role: Role;
  isOwner: boolean;
  /** The job may name them. */
  listed: boolean;
  /** Joined by a phone in a pocket, which the job must not learn of yet. */
  hidden: boolean;
  blocked: boolean;
  mutedByForeman: boolean;
  /** Null for a newcomer: one whom the job has not seen approved with their present trade. */
  approvedDay: string | null;
  rejectedDay: string | null;
  /** A foreman has approved them, and not rejected them since. */
  approvedBefore: boolean;
  /** And they have been inside one of the job's fences ever since. */
  approvedForStay: boolean;
  /** When they last picked the job, or were on its channel. */
  ownAt: number | null;
}

export interface Membership {
  jobId: string;
  /** A rejection belongs to the job, and leaves each membership `left`. */
  state: 'pending' | 'approved' | 'left';
  joinedAt: number;
  /** When the job last saw them go. */
  leftAt: number | null;
  onChannel: boolean;
  passDay: string | null;
  /** Since when only a token has been missing. */
  waitingSince: number | null;
  lastWorkedAt: number | null;
}

export type MemberEventType =
  | 'FenceCrossed'
  | 'JobPicked'
  | 'JobBlocked'
  | 'JobUnblocked'
  | 'MemberJoined'
  | 'MemberApproved'
  | 'NewcomerApproved'
  | 'MemberRejected'
  | 'MemberMuted'
  | 'MemberUnmuted'
  | 'MemberPromoted'
  | 'MemberDemoted'
  | 'MemberLeft'
  | 'MemberUnlisted'
  | 'ShiftStarted'
  | 'ShiftEnded'
  | 'ActiveSiteChanged'
  | 'TokenAwaited'
  | 'TokenWaitEnded'
  | 'PassCharged'
  | 'ChannelJoined'
  | 'ChannelLeft'
  | 'PinPlaced'
  | 'PinRemoved'
  | 'ProfileChanged'
  | 'TradeChanged';

export interface MemberEvent {
  type: MemberEventType;
  jobId: string;
  siteId: string;
  /** The job is not told. */
  isPrivate: boolean;
}

export interface Person {
  id: string;
  presence: Presence;
  /** By job id. */
  places: Record<string, CrewPlace>;
  /** By site id. */
  memberships: Record<string, Membership>;
  /** What the rules have done to them since they were read, oldest first. */
  events: readonly MemberEvent[];
}

export const ABSENT: Presence = {
  shiftStartedAt: null,
  activeSiteId: null,
  pickedSiteId: null,
  lastFixAt: null,
  inBackground: false,
  position: null,
  fences: {},
};

export const STRANGER: CrewPlace = {
  role: 'worker',
  isOwner: false,
  listed: false,
  hidden: false,
  blocked: false,
  mutedByForeman: false,
  approvedDay: null,
  rejectedDay: null,
  approvedBefore: false,
  approvedForStay: false,
  ownAt: null,
};

export const NEVER_JOINED: Omit<Membership, 'jobId'> = {
  state: 'left',
  joinedAt: 0,
  leftAt: null,
  onChannel: false,
  passDay: null,
  waitingSince: null,
  lastWorkedAt: null,
};

/** A site, even an archived one. A job is named by its Main Site. */
export interface SiteKey {
  id: string;
  jobId: string;
}

export const mainSiteOf = (jobId: string): SiteKey => ({id: jobId, jobId});

export const isOpen = (membership: {state: MemberState} | undefined): boolean =>
  membership?.state === 'pending' || membership?.state === 'approved';

export const isOnShift = (presence: Presence): boolean => presence.shiftStartedAt !== null;

export const placeIn = (person: Person, jobId: string): CrewPlace =>
  person.places[jobId] ?? STRANGER;

/** The job's sites that they have ever been a member of. */
export const siteIdsIn = ({memberships}: Person, jobId: string): string[] =>
  Object.keys(memberships).filter(siteId => memberships[siteId]!.jobId === jobId);

export const isInJob = (person: Person, jobId: string, state?: Membership['state']): boolean =>
  Object.values(person.memberships).some(
    each => each.jobId === jobId && (state ? each.state === state : isOpen(each)),
  );

export function activeSiteOf({presence: {activeSiteId: id}, memberships}: Person): SiteKey | null {
  return id === null ? null : {id, jobId: memberships[id]!.jobId};
}

/** The site whose channel they are on. */
export function channelOf(person: Person): SiteKey | null {
  const site = activeSiteOf(person);
  return site && person.memberships[site.id]!.onChannel ? site : null;
}

/** Returns `record` itself when nothing differs, so that callers can skip unchanged rows. */
function patched<Record extends object>(record: Record, patch: Partial<Record>): Record {
  for (const key in patch) if (patch[key] !== record[key]) return {...record, ...patch};
  return record;
}

export function withPresence(person: Person, patch: Partial<Presence>): Person {
  return patched(person, {presence: patched(person.presence, patch)});
}

export function withPlace(person: Person, jobId: string, patch: Partial<CrewPlace>): Person {
  const before = placeIn(person, jobId);
  const place = patched(before, patch);
  return place === before ? person : {...person, places: {...person.places, [jobId]: place}};
}

export function withMembership(person: Person, site: SiteKey, patch: Partial<Membership>): Person {
  const before = person.memberships[site.id] ?? {...NEVER_JOINED, jobId: site.jobId};
  const membership = patched(before, patch);
  if (membership === before) return person;
  return {...person, memberships: {...person.memberships, [site.id]: membership}};
}

export function withTrack(person: Person, siteId: string, track: FenceTrack | null): Person {
  const fences = {...person.presence.fences};
  if (track) fences[siteId] = track;
  else delete fences[siteId];
  return withPresence(person, {fences});
}

/** Records an event. A hidden member's comings and goings are private unless `isPrivate` says. */
export function noted(
  person: Person,
  type: MemberEventType,
  {id: siteId, jobId}: SiteKey,
  isPrivate = placeIn(person, jobId).hidden,
): Person {
  return {...person, events: [...person.events, {type, jobId, siteId, isPrivate}]};
}
