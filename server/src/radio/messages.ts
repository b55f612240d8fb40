import {
  type EndReason,
  type TargetKind,
  decodeAudioFrame,
  encodeAudioFrame,
} from '@jobsite/core/protocol';

import type {Channel, QuestionChannel} from '../pubsub/pubSub';

/** All that is fixed about a transmission at key-up. */
export interface TransmissionHeader {
  id: string;
  jobId: string;
  siteId: string;
  /** The speaker's site, and every site with a recipient. */
  floorSiteIds: string[];
  speaker: {id: string; name: string};
  speakerSlot: number;
  targetKind: TargetKind;
  targetName: string | null;
  recipientSlots: number[];
  startedAt: number;
}

/** A transmission's row has been stored, or more of its receipts have. */
export interface Logged {
  type: 'Logged';
  id: string;
  speakerSlot: number;
  heardCount: number;
  recipientCount: number;
}

export type VoiceMessage =
  | {type: 'Started'; header: TransmissionHeader}
  /** With no packets, it only says that the speaker's node is alive. */
  | {type: 'Audio'; id: string; index: number; audio: string}
  | {type: 'Ended'; id: string; reason: EndReason}
  | {type: 'Heard'; id: string; userIds: string[]}
  | {type: 'SocketClosed'; sessionId: string; cursor: string}
  | Logged;

export interface Recording {
  header: TransmissionHeader;
  audio: string;
  end: {reason: EndReason; at: number} | null;
}

/** What a node that has just taken on a job needs, to let its phones catch up. */
export interface RecentAir {
  recordings: Recording[];
  cursors: [sessionId: string, cursor: string][];
}

export const voiceChannel = (jobId: string): Channel<VoiceMessage> => `voice:${jobId}`;
export const recentChannel = (jobId: string): QuestionChannel<null, RecentAir> => `recent:${jobId}`;

export const packAudio = (packets: Uint8Array[]): string =>
  Buffer.from(encodeAudioFrame({stream: 0, index: 0, packets})).toString('base64');

export const unpackAudio = (audio: string): Uint8Array[] =>
  decodeAudioFrame(Buffer.from(audio, 'base64'))?.packets ?? [];
