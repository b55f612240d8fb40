import * as z from 'zod';

import {id, ids, listOf, timestamp, uint16} from './fields';
import {pageQuery} from './inputs';
import {targetKind} from './records';
import type {Route} from './route';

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

export const denialReason = z.enum([
  'not_on_channel',
  'no_recipients',
  'bad_request',
  'unavailable',
]);
export type DenialReason = z.infer<typeof denialReason>;

/** Any but `released` means that the speaker was cut off. */
export const endReason = z.enum([
  'released',
  'time_limit',
  'idle',
  'removed',
  'disconnected',
  'ended_by_foreman',
  'unavailable',
]);
export type EndReason = z.infer<typeof endReason>;

export const callRequests = [
  keyUp,
  z.object({type: z.literal('key_down'), pressId}),
  z.object({
    type: z.literal('heard'),
    transmissionId: id.describe('A call that this phone played to its end'),
  }),
  z.object({type: z.literal('replay'), transmissionId: id}),
] as const;

export const callEvents = [
  z.object({
    type: z.literal('floor_granted'),
    pressId: uint16,
    transmissionId: id,
    recipientCount: z.int(),
  }),
  z.object({
    type: z.literal('floor_busy'),
    pressId: uint16,
    speakerName: z.string(),
    transmissionId: id.describe('The call that holds the floor'),
  }),
  z.object({type: z.literal('floor_denied'), pressId: uint16, reason: denialReason}),
  z.object({
    type: z.literal('floor_ended'),
    pressId: uint16,
    transmissionId: id,
    reason: endReason,
    packetCount: z.int().describe('How many packets went out. With none, there was no call'),
    reachedCount: z.int().describe('The recipients with a phone connected at the end'),
  }),
  z.object({
    type: z.literal('floor_free'),
    transmissionId: id.describe('The call that this socket was refused for, now over'),
  }),
  z.object({
    type: z.literal('talker'),
    siteId: id.describe("The speaker's site"),
    speaker: z.object({id, name: z.string()}).nullable().describe('Null at the end'),
    transmissionId: id,
    targetKind,
    stream: uint16.nullable().describe('Null for those who will not hear it'),
    startedAt: timestamp.optional().describe('To a listener, at the opening'),
    missed: z.literal(true).optional().describe('Sent after its end'),
    replayed: z.literal(true).optional().describe('Sent in answer to `replay`'),
    endReason: endReason.optional().describe('At the end, to a listener who was sent all of it'),
    receiptWithinMs: z.int().optional().describe('At the end: put `heard` off by up to this long'),
  }),
  z.object({
    type: z.literal('delivery'),
    transmissionId: id,
    heardCount: z.int(),
    recipientCount: z.int(),
  }),
  z.object({type: z.literal('replay_refused'), transmissionId: id}),
  z.object({type: z.literal('log_update'), mapId: id}),
] as const;

export const transmission = z.object({
  id,
  siteId: id,
  speakerId: id.nullable().describe('Null once the job may no longer name them'),
  speakerName: z.string().nullable(),
  targetKind,
  targetName: z.string().nullable().describe("The one recipient's, the group's or the site's name"),
  recipientIds: z.array(id),
  recipientNames: z.array(z.string()).describe('The first three'),
  recipientCount: z.int(),
  heardCount: z.int().nullable().describe('For the speaker and the foremen, where it is known'),
  endReason: endReason.nullable(),
  startedAt: timestamp,
  durationMs: z.int(),
});
export type Transmission = z.infer<typeof transmission>;

export const transmissionDetail = transmission.extend({
  heardIds: z.array(id),
  recipients: z.array(z.object({userId: id, displayName: z.string()})),
});
export type TransmissionDetail = z.infer<typeof transmissionDetail>;

export const missedCall = transmission.extend({
  hasAudio: z.boolean().describe('Whether `replay` would play it now'),
});
export type MissedCall = z.infer<typeof missedCall>;

export const callRoutes = {
  listTransmissions: {
    call: 'GET /sites/:id/transmissions',
    summary: 'The transmission log, newest first',
    query: pageQuery.extend({
      brief: z.literal('true').optional().describe('Leaves `recipientIds` empty'),
    }),
    reply: listOf(transmission),
  },
  getTransmission: {
    call: 'GET /transmissions/:id',
    summary: 'Who heard a call, for its speaker and the foremen',
    reply: transmissionDetail,
  },
  endTransmission: {call: 'POST /transmissions/:id/end', summary: 'End the call on the air'},
  listMissedCalls: {
    call: 'GET /me/missed-calls',
    summary: "This shift's calls that no phone of mine has played, newest first",
    query: pageQuery,
    reply: listOf(missedCall),
  },
} as const satisfies Record<string, Route>;
