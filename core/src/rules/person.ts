import type {Circle, MemberState, Role, SiteStatus} from '../protocol';
import type {Estimate} from './fence';
import type {Point} from './geo';
import type {MapSite} from './recipients';

// Times are epoch milliseconds. Days are `YYYY-MM-DD` at the site, so they compare as text.

export interface SiteFacts extends Circle, MapSite {
  ownerId: string;
  status: SiteStatus;
  approvalRequired: boolean;
  tokenBalance: number;
  timeZone: string;
  /** Rises when the circle moves or is resized, so that earlier fixes stop vouching for it. */
  fenceRevision: number;
}

/** What the rules may know besides the person. */
export interface World {
  now: number;
  site(id: string): SiteFacts | undefined;
  /** At least every unarchived site whose fence holds the point. */
  sitesAround(point: Point): SiteFacts[];
}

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

/** The part of a Membership that the rules decide. */
export interface Seat {
  role: Role;
  state: MemberState;
  joinedAt: number;
  onChannel: boolean;
  mutedByForeman: boolean;
  passDay: string | null;
  approvedDay: string | null;
  rejectedDay: string | null;
  /** Since when only a token has been missing. */
  waitingSince: number | null;
  lastWorkedAt: number | null;
  blocked: boolean;
  /** Joined by a phone in a pocket, which the site must not learn of yet. */
  hidden: boolean;
  everShown: boolean;
}

export interface Person {
  presence: Presence;
  /** By site id. */
  seats: Record<string, Seat>;
}

/** A person after an event, and the day pass that it makes a site pay for. */
export interface Outcome {
  person: Person;
  charge: {siteId: string; day: string} | null;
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

export const EMPTY_SEAT: Seat = {
  role: 'worker',
  state: 'left',
  joinedAt: 0,
  onChannel: false,
  mutedByForeman: false,
  passDay: null,
  approvedDay: null,
  rejectedDay: null,
  waitingSince: null,
  lastWorkedAt: null,
  blocked: false,
  hidden: false,
  everShown: false,
};

export const isOpen = (seat: Seat | undefined): boolean =>
  seat?.state === 'pending' || seat?.state === 'approved';

export const isOnShift = (presence: Presence): boolean => presence.shiftStartedAt !== null;

/** Returns `record` itself when nothing differs, so that callers can skip unchanged rows. */
export function patched<Record extends object>(record: Record, patch: Partial<Record>): Record {
  for (const key in patch) if (patch[key] !== record[key]) return {...record, ...patch};
  return record;
}

export function withPresence(person: Person, patch: Partial<Presence>): Person {
  return patched(person, {presence: patched(person.presence, patch)});
}

export function withSeat(person: Person, siteId: string, patch: Partial<Seat>): Person {
  const seat = patched(person.seats[siteId] ?? EMPTY_SEAT, patch);
  return patched(person, {seats: patched(person.seats, {[siteId]: seat})});
}

export function withTrack(person: Person, siteId: string, track: FenceTrack | null): Person {
  const {[siteId]: _replaced, ...others} = person.presence.fences;
  return withPresence(person, {fences: track ? {...others, [siteId]: track} : others});
}

export const OFF_CHANNEL = {onChannel: false, waitingSince: null} as const;

/** Takes a person out of a fence. A foreman stays a member, and a rejection outlasts the exit. */
export function exited(person: Person, siteId: string): Person {
  const seat = person.seats[siteId];
  const outside = withTrack(person, siteId, null);
  if (seat?.role !== 'worker' || !isOpen(seat)) return outside;
  return withSeat(outside, siteId, {state: 'left', ...OFF_CHANNEL});
}
