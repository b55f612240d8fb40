import {strFromU8} from 'fflate';
import * as z from 'zod';

import {timestamp} from './fields';
import {SECOND_MS} from './limits';

/** Clients send `heartbeat` this often, and either side drops a link silent for `LINK_DEAD_MS`. */
export const HEARTBEAT_MS = 3 * SECOND_MS;
export const LINK_DEAD_MS = 9 * SECOND_MS;
/**
 * The longest that a resting phone keeps quiet. Its heartbeat goes with each fix, so this leaves a
 * slow fix time to come, and is still inside the minute after which proxies drop a socket.
 */
export const RESTING_HEARTBEAT_MS = 50 * SECOND_MS;

export const clientHeartbeat = z.object({
  type: z.literal('heartbeat'),
  isResting: z.boolean().optional().describe('The screen is off, until a heartbeat without this'),
  adapts: z.boolean().optional().describe('From now on, send this socket `signal` and part frames'),
});
export type ClientHeartbeat = z.infer<typeof clientHeartbeat>;

/** A `fair` link carries speech well in longer messages, and has little to spare. */
export const linkQuality = z.enum(['good', 'fair', 'weak']);
export type LinkQuality = z.infer<typeof linkQuality>;

/** The server's word on the link, or `stalled` while nothing gets through. */
export type Signal = LinkQuality | 'stalled';

export const linkEvents = [
  z.object({type: z.literal('heartbeat'), now: timestamp}),
  z.object({
    type: z.literal('signal'),
    quality: linkQuality,
    packetsPerMessage: z.int().min(1).describe('How much audio to send at a time'),
  }),
  z.object({
    type: z.literal('watched'),
    isWatched: z.boolean().describe("Somebody has this job's map open. False after `hello`"),
  }),
] as const;

/** A piece of a message that is too long to go between two messages of speech. */
export const PART_FRAME = 4;
const PART = {more: 0, endsBinary: 1, endsText: 2} as const;
const PART_HEADER_BYTES = 2;

export function encodePartFrame(kind: keyof typeof PART, piece: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(PART_HEADER_BYTES + piece.length);
  bytes.set([PART_FRAME, PART[kind]]);
  bytes.set(piece, PART_HEADER_BYTES);
  return bytes;
}

/** Puts one socket's part frames back together. */
export class PartJoiner {
  private pieces: Uint8Array[] = [];

  /** Returns the whole message with its last part, and null before. */
  add(frame: Uint8Array): string | Uint8Array | null {
    this.pieces.push(frame.subarray(PART_HEADER_BYTES));
    if (frame[1] === PART.more) return null;
    const whole = new Uint8Array(this.pieces.reduce((sum, {length}) => sum + length, 0));
    let at = 0;
    for (const piece of this.pieces.splice(0)) {
      whole.set(piece, at);
      at += piece.length;
    }
    return frame[1] === PART.endsText ? strFromU8(whole) : whole;
  }
}
