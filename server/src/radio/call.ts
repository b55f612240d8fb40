import type {Cancel} from '@jobsite/core/radio';

import type {CallStart} from '../pubsub/broker';
import type {Connection} from '../socket/connection';
import {type Frame, eventFrame} from '../socket/frames';
import {FanOut} from './fanOut';

/** One transmission as this node delivers it. Its audio is held, in memory only, for catch-up. */
export class Call {
  readonly audio: FanOut<Connection>;
  /** The sockets that were told who is talking, and hear nothing. */
  readonly bystanders = new Set<Connection>();
  /** The recipients who had a phone connected, on any node, at some point. */
  readonly reachedIds = new Set<string>();
  /** Those who may still hear it: their membership's id, by user id. */
  readonly recipients = new Map<string, string>();
  isOver = false;
  /** Stops the timer that ends catch-up, which would keep a closing process alive. */
  cancelExpiry: Cancel | undefined;

  constructor(
    readonly start: CallStart,
    private readonly stream: number,
    packetsPerMessage: number | null,
  ) {
    this.audio = new FanOut(stream, packetsPerMessage);
  }

  talkerFrame(role: 'listener' | 'bystander' | 'end'): Frame {
    const {siteId, speaker, callId, targetKind} = this.start;
    return eventFrame({
      type: 'talker',
      siteId,
      speaker: role === 'end' ? null : speaker,
      transmissionId: callId,
      targetKind,
      stream: role === 'listener' ? this.stream : null,
      ...(role === 'listener' && this.isOver && {missed: true}),
    });
  }

  /** The `heard` cursor of someone who has been sent this many of its packets. */
  cursorAfter(sentCount = 0): string | undefined {
    return sentCount > 0 ? `${this.start.callId}:${sentCount - 1}` : undefined;
  }
}
