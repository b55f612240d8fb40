import * as z from 'zod';

import {colour, id, latitude, longitude, timestamp} from './fields';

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

/** A site as one caller sees it. The balance and counts are 0 until the caller is approved. */
export const site = circle.extend({
  id,
  ownerId: id,
  type: siteType,
  parentSiteId: id.nullable(),
  name: z.string(),
  approvalRequired: z.boolean(),
  offTargets: offTargets.nullable(),
  tokenBalance: z.int(),
  status: siteStatus,
  timeZone: z.string(),
  createdAt: timestamp,
  role,
  onShiftCount: z.int(),
  pendingCount: z.int().describe('0 unless the caller is the foreman'),
  outOfTokens: z.boolean().describe('A worker has been kept off the channel since the last top-up'),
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
  joinedAt: timestamp,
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
  updatedAt: timestamp,
});
export type Group = z.infer<typeof group>;

/** A Main Site and its Off Sites. Someone in two of its fences is in `members` twice. */
export const siteMap = z.object({
  mapId: id.describe("The Main Site's id"),
  sites: z.array(site),
  members: z.array(member).describe('Pending and approved members'),
  groups: z.array(group),
});
export type SiteMap = z.infer<typeof siteMap>;

export const standingStatus = z.enum([
  'outside',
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
    .enum(['pending', 'approved', 'rejected', 'offered'])
    .describe("`offered` is another owner's overlapping site, joined only if picked"),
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

export const transmission = z.object({
  id,
  siteId: id,
  speakerId: id.nullable().describe('Null once the account is deleted'),
  speakerName: z.string().nullable(),
  targetKind,
  targetName: z.string().nullable().describe("The one recipient's or the group's name"),
  recipientIds: z.array(id),
  recipientCount: z.int(),
  startedAt: timestamp,
  durationMs: z.int(),
});
export type Transmission = z.infer<typeof transmission>;

export const place = z.object({label: z.string(), lat: latitude, lng: longitude});
export type Place = z.infer<typeof place>;

export const serverInfo = z.object({
  status: z.literal('ok'),
  mode: z.enum(['local', 'serve']),
  version: z.string(),
  demoContact: z.string().nullable().describe("Local mode's demo foreman, when the crew runs"),
});
export type ServerInfo = z.infer<typeof serverInfo>;

export const apiError = z.object({code: z.string(), message: z.string()});
