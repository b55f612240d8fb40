import type {LedgerKind, Platform, SiteType, Store, TargetKind} from '@jobsite/core/protocol';
import type {Fix, Presence, Seat, SiteFacts} from '@jobsite/core/rules';

// Times are epoch milliseconds.

export interface UserRow {
  id: string;
  /** A lower-case e-mail address or an E.164 number. */
  contact: string;
  displayName: string;
  trade: string | null;
  photoId: string | null;
  pool: number;
  createdAt: number;
}

export interface SessionRow {
  /** The token's hash. */
  id: string;
  userId: string;
  createdAt: number;
}

export interface SiteRow extends SiteFacts {
  type: SiteType;
  name: string;
  /** When a worker was first kept off the channel since the last top-up. */
  shortSince: number | null;
  /** On a Main Site, the slot of the next new member of its map. */
  nextSlot: number;
  createdAt: number;
}

export interface MembershipRow extends Seat {
  id: string;
  siteId: string;
  mapId: string;
  userId: string;
  /** Never reused on its map, so positions and logs can name a member by it. */
  slot: number;
  /** No call logged before this `seq` can name the slot. */
  firstSeq: number;
}

export interface PresenceRow extends Presence {
  /** The user's id. */
  id: string;
}

export interface GroupRow {
  id: string;
  ownerId: string;
  siteId: string;
  mapId: string;
  name: string;
  colour: string;
  memberIds: string[];
  updatedAt: number;
}

/** The tables that every node holds in memory. They are written only through `Live`. */
export interface LiveRows {
  users: UserRow;
  sessions: SessionRow;
  sites: SiteRow;
  memberships: MembershipRow;
  presences: PresenceRow;
  groups: GroupRow;
}

export interface LedgerEntry {
  seq: number;
  id: string;
  /** Null once the account is deleted. */
  ownerId: string | null;
  siteId: string | null;
  delta: number;
  kind: LedgerKind;
  storeTransactionId: string | null;
  /** The client's id for a move, which makes repeating it harmless. */
  moveId: string | null;
  at: number;
}

export interface PurchaseRow {
  store: Store;
  transactionId: string;
  /** Null once the account is deleted, or if the refund came before the receipt. */
  buyerId: string | null;
  tokens: number;
  refundedAt: number | null;
  /** How many tokens the refund could take back. */
  reclaimed: number;
}

export interface DayPassRow {
  id: string;
  siteId: string;
  userId: string;
  day: string;
  tokenLedgerId: string;
}

export interface TransmissionRow {
  seq: number;
  id: string;
  mapId: string;
  siteId: string;
  /** The sites whose floor it held, as `,ID,ID,`. */
  floorSiteIds: string;
  speakerSlot: number;
  targetKind: TargetKind;
  groupName: string | null;
  /** As `,1,5,7,`. Slots are a seventh the size of ids, and die with the account. */
  recipientSlots: string;
  startedAt: number;
  durationMs: number;
}

export interface DeviceRow {
  id: string;
  userId: string;
  sessionId: string;
  platform: Platform;
  pttToken: string | null;
  pushToken: string | null;
  lastSeenAt: number;
}

export interface Tables extends LiveRows {
  /** One row. Updating it is the write lock. */
  head: {revision: number; seq: number; mode: 'local' | 'serve' | null};
  /** The last minute's changes, for a node that missed their broadcast. */
  journal: {revision: number; at: number; changes: string};
  ledger: LedgerEntry;
  purchases: PurchaseRow;
  dayPasses: DayPassRow;
  pings: Fix & {userId: string};
  transmissions: TransmissionRow;
  devices: DeviceRow;
  /** `id` is the contact's hash, so a stranger's address typed by mistake is never kept. */
  signInCodes: {id: string; codeHash: string; triesLeft: number; expiresAt: number};
  /** When Apple signed its latest word on each refund. */
  refundNews: {transactionId: string; signedAt: number};
  addresses: {key: string; cell: number; label: string; lat: number; lng: number};
  photos: {id: string; jpeg: Uint8Array};
}
