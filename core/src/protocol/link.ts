import * as z from 'zod';

import {timestamp} from './fields';
import {SECOND_MS} from './limits';

/** Clients send `heartbeat` this often, and either side drops a link silent for `LINK_DEAD_MS`. */
export const HEARTBEAT_MS = 3 * SECOND_MS;
export const LINK_DEAD_MS = 9 * SECOND_MS;

export const clientHeartbeat = z.object({type: z.literal('heartbeat')});
export type ClientHeartbeat = z.infer<typeof clientHeartbeat>;

export const linkEvents = [z.object({type: z.literal('heartbeat'), now: timestamp})] as const;
