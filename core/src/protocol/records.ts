import * as z from 'zod';

import {colour, id, latitude, longitude, timestamp} from './fields';
import {siteLayout} from './plans';

export const siteType = z.enum(['main', 'off']);
export const siteStatus = z.enum(['live', 'paused', 'archived']);
export const offTargets = z.enum(['main', 'offs', 'both']);
export const role = z.enum(['foreman', 'worker']);
export const memberState = z.enum(['pending', 'approved', 'rejected', 'left']);
export const targetKind = z.enum(['user', 'selection', 'group', 'all']);
export const platform = z.enum(['ios', 'android', 'web']);
export const store = z.enum(['apple', 'google', 'local']);

export type SiteType = z.infer<typeof siteType>;
export type SiteStatus = z.infer<typeof siteStatus>;
export type OffTargets = z.infer<typeof offTargets>;
export type Role = z.infer<typeof role>;
export type MemberState = z.infer<typeof memberState>;
export type TargetKind = z.infer<typeof targetKind>;
export type Platform = z.infer<typeof platform>;
export type Store = z.infer<typeof store>;

export const user = z.object({
  id,
  contact: z.string().describe('The e-mail address or phone number that signs in'),
  displayName: z.string().describe('Empty until the profile is set up'),
  photoUrl: z.string().nullable().describe('A path on the server that needs no token'),
  trade: z.string().nullable(),
  createdAt: timestamp,
});
export type User = z.infer<typeof user>;

export const device = z.object({
  id,
  userId: id,
  platform,
  pttToken: z.string().nullable(),
  pushToken: z.string().nullable(),
  lastSeenAt: timestamp,
});

export const circle = z.object({lat: latitude, lng: longitude, radiusM: z.number()});
export type Circle = z.infer<typeof circle>;

/** What changes as people come and go. Each is 0 until the caller is approved. */
export const siteCounts = z.object({
  tokenBalance: z.int(),
  usedToday: z.int().describe("Day passes bought on the site's present day"),
  onShiftCount: z.int(),
  pendingCount: z.int().describe("For foremen. A person counts on one of the job's sites only"),
});
export type SiteCounts = z.infer<typeof siteCounts>;

/** A site as one caller sees it. */
export const site = circle.extend({
  id,
  ownerId: id,
  type: siteType,
  parentSiteId: id.nullable(),
  name: z.string(),
  approvalRequired: z.boolean(),
  rememberApprovals: z.boolean().describe("A Main Site's covers its job"),
  offTargets: offTargets.nullable(),
  status: siteStatus,
  timeZone: z.string(),
  createdAt: timestamp,
  role,
  ...siteCounts.shape,
  outOfTokens: z.boolean().describe('Somebody is waiting for a token'),
});
export type Site = z.infer<typeof site>;

export const fix = z.object({
  lat: latitude,
  lng: longitude,
  accuracyM: z.number().min(0),
  at: timestamp,
});

export const member = z.object({
  userId: id,
  siteId: id,
  slot: z.int().describe('Names this membership in the position stream; unique on its map'),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  trade: z.string().nullable(),
  role,
  state: memberState,
  onShift: z.boolean().describe('On shift, with this as their active site'),
  onChannel: z.boolean(),
  hasDayPass: z.boolean(),
  mutedByForeman: z.boolean(),
  reachable: z.boolean().describe('On the channel with a phone connected'),
  approvedToday: z.boolean(),
  approvedBefore: z.boolean().describe('A foreman has approved them, and not rejected them since'),
  joinedAt: timestamp,
  leftAt: timestamp.nullable().describe('For foremen: when they left, or were rejected'),
  position: fix.nullable(),
});
export type Member = z.infer<typeof member>;

export const group = z.object({
  id,
  ownerId: id,
  siteId: id,
  name: z.string(),
  colour,
  memberIds: z.array(id),
  trade: z.string().nullable().describe('Approved members with this trade belong too'),
  excludedIds: z.array(id).describe('Left out, whatever their trade'),
  updatedAt: timestamp,
});
export type Group = z.infer<typeof group>;

/** A Main Site and its Off Sites. Someone in two of its fences is in `members` twice. */
export const siteMap = z.object({
  mapId: id.describe("The Main Site's id"),
  sites: z.array(site),
  members: z.array(member).describe('Pending and approved members'),
  groups: z.array(group),
  layout: siteLayout,
});
export type SiteMap = z.infer<typeof siteMap>;

export const standingStatus = z.enum([
  'outside',
  'must_pick',
  'blocked',
  'pending',
  'rejected',
  'paused',
  'off_shift',
  'needs_fix',
  'out_of_tokens',
  'on_channel',
]);
export type StandingStatus = z.infer<typeof standingStatus>;

export const nearbySite = circle.extend({
  siteId: id,
  mapId: id,
  name: z.string(),
  foremanName: z.string(),
  role,
  state: z
    .enum(['pending', 'approved', 'rejected', 'blocked', 'offered'])
    .describe('An `offered` site does not know of them: it is a neighbour, or it is paused'),
  paused: z.boolean(),
  joinedAt: timestamp.nullable(),
});
export type NearbySite = z.infer<typeof nearbySite>;

/** Where one person stands: their shift, their active site, and why they can or cannot talk. */
export const standing = z.object({
  status: standingStatus,
  onShift: z.boolean(),
  shiftEndsAt: timestamp.nullable(),
  activeSiteId: id.nullable(),
  muted: z.boolean(),
  exitPending: z.boolean().describe('An outside fix is unsettled, so fresh fixes are wanted'),
  sites: z.array(nearbySite).describe('The active site first, then the other fences they are in'),
});
export type Standing = z.infer<typeof standing>;

export const wallet = z.object({
  pool: z.int(),
  sites: z.array(z.object({siteId: id, balance: z.int()})),
});
export type Wallet = z.infer<typeof wallet>;

export const ledgerKind = z.enum(['purchase', 'move', 'dayPass', 'refund', 'grant']);
export type LedgerKind = z.infer<typeof ledgerKind>;

export const ledgerRow = z.object({
  id,
  ownerId: id,
  siteId: id.nullable().describe('Null for the pool'),
  delta: z.int(),
  kind: ledgerKind,
  storeTransactionId: z.string().nullable(),
  at: timestamp,
  workerName: z.string().nullable().describe('Whose day pass this was'),
});
export type LedgerRow = z.infer<typeof ledgerRow>;

/** A line of the history: a move with both its sides, or all of one site's passes on one day. */
export const historyEntry = z.object({
  id: z.string(),
  kind: ledgerKind,
  siteId: id.nullable(),
  poolDelta: z.int(),
  siteDelta: z.int(),
  day: z.iso.date().nullable().describe("The passes' day at the site"),
  at: timestamp.describe('Of its first ledger row'),
});
export type HistoryEntry = z.infer<typeof historyEntry>;

export const place = z.object({
  label: z.string(),
  lat: latitude,
  lng: longitude,
  rough: z.literal(true).optional().describe('Only the centre of a town, postcode or street'),
});
export type Place = z.infer<typeof place>;

export const serverInfo = z.object({
  status: z.literal('ok'),
  mode: z.enum(['local', 'serve']),
  version: z.string(),
  demoContact: z.string().nullable().describe("Local mode's demo foreman, when the crew runs"),
});
export type ServerInfo = z.infer<typeof serverInfo>;

export const apiError = z.object({code: z.string(), message: z.string()});
