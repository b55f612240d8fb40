import * as z from 'zod';

import {id, ids, timestamp, uint16} from './fields';
import {ping} from './inputs';
import {group, member, site, standing, targetKind} from './records';

/** A browser offers this and `bearer.TOKEN` as subprotocols, and the server picks this one. */
export const SUBPROTOCOL = 'jobsite-ptt';
export const TOKEN_SUBPROTOCOL_PREFIX = 'bearer.';

/** The `heard` cursor of a phone that has heard nothing lately. */
export const HEARD_NOTHING = '00000000-0000-0000-0000-000000000000:0';

/** Close codes of ours. Only `signedOut` means that reconnecting is pointless. */
export const CLOSE = {
  signedOut: 4401,
  tooSlow: 4408,
  tooManySockets: 4409,
  flooding: 4429,
  unavailable: 4503,
} as const;

const pressId = uint16.default(0);

export const keyUp = z
  .object({
    type: z.literal('key_up'),
    pressId,
    siteId: id.describe("The speaker's active site"),
    targetKind,
    recipientIds: ids.nullish(),
    groupId: id.nullish(),
    targetSiteId: id.nullish().describe("Makes a `selection` one site's whole channel"),
  })
  .refine(
    ({targetKind, recipientIds}) => targetKind !== 'user' || (recipientIds?.length ?? 0) <= 1,
    {
      path: ['recipientIds'],
      error: 'A call to one user names no more than one',
    },
  );
export type KeyUp = z.infer<typeof keyUp>;

/** Who a press is for. */
export type Target = Pick<KeyUp, 'targetKind' | 'recipientIds' | 'groupId' | 'targetSiteId'>;

export const clientEvent = z.discriminatedUnion('type', [
  ping.extend({type: z.literal('ping'), background: z.boolean().optional()}),
  keyUp,
  z.object({type: z.literal('key_down'), pressId}),
  z.object({type: z.literal('heartbeat')}),
  z.object({
    type: z.literal('watch'),
    siteId: id.nullable().describe('A site whose map is on screen, or null when none is'),
  }),
]);
export type ClientEvent = z.infer<typeof clientEvent>;

export const denialReason = z.enum([
  'not_on_channel',
  'no_recipients',
  'bad_request',
  'unavailable',
]);
export type DenialReason = z.infer<typeof denialReason>;

export const endReason = z.enum(['released', 'time_limit', 'idle', 'removed', 'unavailable']);
export type EndReason = z.infer<typeof endReason>;

export const serverEvent = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    userId: id,
    now: timestamp,
    heard: z.string().describe('The cursor to reconnect with until a packet arrives'),
  }),
  z.object({type: z.literal('heartbeat'), now: timestamp}),
  z.object({type: z.literal('error'), code: z.string(), message: z.string()}),
  z.object({type: z.literal('standing'), standing}),

  z.object({
    type: z.literal('floor_granted'),
    pressId: uint16,
    transmissionId: id,
    recipientCount: z.int(),
  }),
  z.object({type: z.literal('floor_busy'), pressId: uint16, speakerName: z.string()}),
  z.object({type: z.literal('floor_denied'), pressId: uint16, reason: denialReason}),
  z.object({
    type: z.literal('floor_ended'),
    pressId: uint16,
    reason: endReason,
    reachedCount: z.int(),
  }),
  z.object({
    type: z.literal('talker'),
    siteId: id.describe("The speaker's site"),
    speaker: z.object({id, name: z.string()}).nullable().describe('Null at the end'),
    transmissionId: id,
    targetKind,
    stream: uint16.nullable().describe('Null for those who will not hear it'),
    missed: z.literal(true).optional().describe('Caught up on after its end'),
  }),

  z.object({
    type: z.literal('watching'),
    siteId: id.describe('Every later change is sent, so a map fetched now misses nothing'),
  }),
  z.object({
    type: z.literal('member_update'),
    siteId: id,
    members: z.array(member),
    removedIds: z.array(id).describe('Users whose accounts are gone'),
  }),
  z.object({
    type: z.literal('reach'),
    mapId: id,
    reachableSlots: z.array(z.int()),
    unreachableSlots: z.array(z.int()),
  }),
  z.object({type: z.literal('site_update'), site}),
  z.object({type: z.literal('group_update'), mapId: id, group}),
  z.object({type: z.literal('group_removed'), mapId: id, groupId: id}),
  z.object({
    type: z.literal('out_of_tokens'),
    siteId: id,
    siteName: z.string(),
    since: timestamp.describe('Names the shortage, which is told again on each connection'),
  }),
]);
export type ServerEvent = z.infer<typeof serverEvent>;
export type ServerEventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, {type: Type}>;
