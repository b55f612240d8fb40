import * as z from 'zod';

import {callEvents, callRequests} from './calls';
import {id, timestamp} from './fields';
import {ping} from './inputs';
import {clientHeartbeat, linkEvents} from './link';
import {siteLayout} from './plans';
import {group, member, site, siteCounts, siteMap, standing, wallet} from './records';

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
} as const;

export const clientEvent = z.discriminatedUnion('type', [
  ping.extend({type: z.literal('ping'), background: z.boolean().optional()}),
  ...callRequests,
  clientHeartbeat,
  z.object({
    type: z.literal('watch'),
    siteId: id.nullable().describe('A site whose map is on screen, or null when none is'),
  }),
]);
export type ClientEvent = z.infer<typeof clientEvent>;

export const serverEvent = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    userId: id,
    now: timestamp,
    heard: z.string().describe('The cursor to reconnect with until a packet arrives'),
  }),
  ...linkEvents,
  z.object({type: z.literal('error'), code: z.string(), message: z.string()}),
  z.object({type: z.literal('standing'), standing}),

  ...callEvents,

  z.object({
    type: z.literal('watching'),
    siteId: id.describe('Its whole roster follows in roster frames, and then `map`'),
  }),
  z.object({type: z.literal('map'), map: siteMap.omit({members: true})}),
  z.object({
    type: z.literal('member_update'),
    siteId: id,
    members: z.array(member),
    removedIds: z.array(id).describe('Users whom the job may no longer name'),
  }),
  z.object({
    type: z.literal('reach'),
    mapId: id,
    reachableSlots: z.array(z.int()),
    unreachableSlots: z.array(z.int()),
  }),
  z.object({type: z.literal('site_update'), site}),
  siteCounts.extend({type: z.literal('site_counts'), siteId: id}),
  z.object({type: z.literal('site_removed'), siteId: id}),
  z.object({type: z.literal('layout_update'), mapId: id, layout: siteLayout}),
  z.object({type: z.literal('group_update'), mapId: id, group}),
  z.object({type: z.literal('group_removed'), mapId: id, groupId: id}),
  z.object({
    type: z.literal('group_joined'),
    mapId: id,
    groupId: id,
    groupName: z.string(),
    userId: id.describe('Taken in by their trade'),
    displayName: z.string(),
  }),
  z.object({type: z.literal('channel_emptied'), siteId: id, siteName: z.string()}),
  z.object({type: z.literal('wallet_update'), wallet}),
  z.object({
    type: z.literal('out_of_tokens'),
    siteId: id,
    siteName: z.string(),
    since: timestamp.describe('Names the shortage, which is told again on each connection'),
  }),
]);
export type ServerEvent = z.infer<typeof serverEvent>;
export type ServerEventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, {type: Type}>;
