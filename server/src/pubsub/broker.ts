import type {EventEmitter} from 'node:events';

import type {TargetKind} from '@jobsite/core/protocol';

import type {Edit} from '../live/changes';

export interface CallStart {
  kind: 'call_start';
  callId: string;
  siteId: string;
  mapId: string;
  floorSiteIds: string[];
  speaker: {id: string; name: string};
  targetKind: TargetKind;
  recipientSlots: number[];
  /** The revision that the recipients were chosen at. */
  revision: number;
}

/** Without a frame, it only says that the speaker's node is alive. */
export interface CallAudio {
  kind: 'call_audio';
  callId: string;
  frame?: Uint8Array;
}

export interface CallEnd {
  kind: 'call_end';
  callId: string;
}

export type CallMessage = CallStart | CallAudio | CallEnd;

export type NodeMessage =
  | {kind: 'commit'; revision: number; edits: Edit[]}
  | {kind: 'reach'; nodeId: string; userId: string; connected: boolean}
  | {kind: 'roll_call'; nodeId: string; userIds: string[]}
  | {kind: 'heard'; sessionId: string; cursor: string};

export type BrokerEvents = {
  [Message in CallMessage | NodeMessage as Message['kind']]: [Message];
} & {
  /** Messages may have been missed. */
  interrupted: [];
};

/** A call's hold on the floors of several sites. */
export interface Lease {
  callId: string;
  siteIds: string[];
  speakerName: string;
}

/** A lease that is not renewed runs out, which frees the floors of a node that has died. */
export const LEASE_MS = 3000;

export interface Limit {
  name: string;
  points: number;
  seconds: number;
}

/** Spends points for a key. Resolves to 0, or to the seconds to wait if they have run out. */
export type Limiter = (key: string, points?: number) => Promise<number>;

/** What nodes share besides the database. Its promises reject while it is away. */
export interface Broker extends EventEmitter<BrokerEvents> {
  /** Takes every floor or none. Resolves to null, or to the name of whoever holds one. */
  takeFloor(lease: Lease): Promise<string | null>;
  /** Renews the lease and tells every node, this one too. False, and silent, if it is gone. */
  relay(lease: Lease, message: CallStart | CallAudio): Promise<boolean>;
  /** Tells every node that the call is over, and frees its floors. */
  releaseFloor(lease: Lease): Promise<void>;
  /** Tells the other nodes, if it can. */
  tellOthers(message: NodeMessage): void;
  limiter(limit: Limit): Limiter;
  checkReady(): Promise<void>;
  close(): Promise<void>;
}
