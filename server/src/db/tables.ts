import type {
  Circle,
  EndReason,
  LedgerKind,
  OffTargets,
  Platform,
  SiteLayout,
  SiteStatus,
  SiteType,
  Store,
  TargetKind,
} from '@jobsite/core/protocol';
import type {CrewPlace, Fix, Membership, Presence} from '@jobsite/core/rules';

// Times are epoch milliseconds.

/** A row that nodes follow. One that missed a message learns so from these. */
export interface Revised {
  revision: number;
  changedAt: number;
}

/** Locking it locks all of the person's rows. */
export interface UserRow extends Revised {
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

/** Locking it locks the job's sites, groups and layout. */
export interface JobRow extends Revised {
  /** Its Main Site's id. */
  id: string;
  layout: SiteLayout;
}

export interface SiteRow extends Circle, Revised {
  id: string;
  jobId: string;
  ownerId: string;
  type: SiteType;
  parentSiteId: string | null;
  name: string;
  fenceRevision: number;
  timeZone: string;
  approvalRequired: boolean;
  rememberApprovals: boolean;
  offTargets: OffTargets | null;
  status: SiteStatus;
  tokenBalance: number;
  /** The latest day on which it bought passes, and how many. */
  usedDay: string | null;
  usedCount: number;
  /** Since when somebody has been waiting for a token. */
  shortSince: number | null;
  /** On a Main Site, the slot of the job's next new membership. */
  nextSlot: number;
  createdAt: number;
}

export interface CrewPlaceRow extends CrewPlace {
  userId: string;
  jobId: string;
}

export interface MembershipRow extends Membership {
  id: string;
  siteId: string;
  userId: string;
  /** Never reused on its job, so positions and logs can name a member by it. */
  slot: number;
  /** No call logged before this `seq` can name the slot. */
  firstSeq: number;
}

export interface PresenceRow extends Presence {
  /** The user's id. */
  id: string;
  /** No sooner than this will the clock alone change them. */
  deadline: number | null;
}

export interface GroupRow {
  id: string;
  ownerId: string;
  siteId: string;
  jobId: string;
  name: string;
  colour: string;
  memberIds: string[];
  trade: string | null;
  excludedIds: string[];
  updatedAt: number;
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
  /** A pass's day at the site. */
  day: string | null;
  /** False for the rows that the history folds into another: a move's pool side, and later passes. */
  opensLine: boolean;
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
  jobId: string;
  siteId: string;
  /** The sites whose floor it held, as `,ID,ID,`. */
  floorSiteIds: string;
  speakerSlot: number;
  targetKind: TargetKind;
  /** The group's name, or the one site's. */
  targetName: string | null;
  /** As `,1,5,7,`. Slots are a seventh the size of ids, and die with the account. */
  recipientSlots: string;
  /** In the same form. Null, as is `endReason`, in a row from format 2 or earlier. */
  heardSlots: string | null;
  endReason: EndReason | null;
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

export interface Tables {
  /** One row. SQLite, which has no sequences, counts `seq` here. */
  head: {seq: number; mode: 'local' | 'serve' | null};
  users: UserRow;
  sessions: SessionRow;
  jobs: JobRow;
  sites: SiteRow;
  crewPlaces: CrewPlaceRow;
  memberships: MembershipRow;
  presences: PresenceRow;
  /** A person's presence after fixes that needed no transaction. It is written behind. */
  lastFixes: {id: string; at: number; presence: Presence};
  groups: GroupRow;
  planImages: {jobId: string; id: string; image: Uint8Array};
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
