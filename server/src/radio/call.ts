import {PACKET_MS, encodeAudioFrame} from '@jobsite/core/protocol';
import type {Cancel} from '@jobsite/core/radio';

import type {CallStart} from '../broker/broker';
import type {Connection} from '../socket/connection';
import {type Frame, binaryFrame, eventFrame, joined} from '../socket/frames';
import {chunksOf} from '../storage/storage';

/** One second of speech a message. */
const CATCH_UP_PACKETS = 50;
/** How long past its time a part-filled message waits for the rest of its packets. */
const GROUP_SLACK_MS = 10;

/**
 * The kernel's write is most of what a listener costs, so larger audiences get fewer, longer
 * messages. Each packet grouped adds 20 ms of delay.
 */
export function packetsPerMessage(listeners: number): number {
  if (listeners <= 128) return 1;
  if (listeners <= 256) return 2;
  return listeners <= 1200 ? 3 : 5;
}

/** One transmission as this node delivers it. Its audio is held, in memory only, for catch-up. */
export class Call {
  /** The sockets that it is being written to. */
  readonly listeners = new Set<Connection>();
  /** The sockets that were told who is talking, and hear nothing. */
  readonly bystanders = new Set<Connection>();
  /** The recipients who had a phone connected, on any node, at some point. */
  readonly reachedIds = new Set<string>();
  /** Those who may still hear it: their membership's id, by user id. */
  readonly recipients = new Map<string, string>();
  isOver = false;
  /** How many packets the listeners have been sent. */
  sentCount = 0;
  /** Stops the timer that ends catch-up, which would keep a closing process alive. */
  cancelExpiry: Cancel | undefined;

  private readonly packets: Uint8Array[] = [];
  private groupTimer: NodeJS.Timeout | undefined;
  private flushQueued = false;
  /**
   * A message's writes are followed by as long a rest. Node accepts one connection a turn of its
   * loop, so a call that filled every turn would lock out the phones that are trying to join.
   */
  private restsUntil = 0;

  constructor(
    readonly start: CallStart,
    private readonly stream: number,
    private readonly fixedPacketsPerMessage: number | null,
  ) {}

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

  add(packets: Uint8Array[]): void {
    this.packets.push(...packets);
    const group = this.fixedPacketsPerMessage ?? packetsPerMessage(this.listeners.size);
    const isFull = this.packets.length - this.sentCount >= group;
    if (!isFull || performance.now() < this.restsUntil) {
      this.groupTimer ??= setTimeout(this.flush, (group - 1) * PACKET_MS + GROUP_SLACK_MS);
    } else if (!this.flushQueued) {
      // Whatever else has already arrived joins this message, so a busy node falls no further behind.
      this.flushQueued = true;
      setImmediate(this.flush);
    }
  }

  readonly flush = (): void => {
    clearTimeout(this.groupTimer);
    this.groupTimer = undefined;
    this.flushQueued = false;
    if (this.sentCount === this.packets.length) return;
    const startedAt = performance.now();
    const frame = joined(this.audioFrames(this.sentCount, this.packets.length));
    this.sentCount = this.packets.length;
    for (const listener of this.listeners) listener.writeVoice(frame);
    if (this.fixedPacketsPerMessage === null) this.restsUntil = 2 * performance.now() - startedAt;
  };

  /** The packets from `from` up to `to`, framed. */
  audioFrames(from: number, to: number): Frame[] {
    return [...chunksOf(this.packets.slice(from, to), CATCH_UP_PACKETS)].map((packets, chunk) =>
      binaryFrame(
        encodeAudioFrame({stream: this.stream, index: from + chunk * CATCH_UP_PACKETS, packets}),
      ),
    );
  }

  /** The `heard` cursor of someone who has been sent all of it so far. */
  get cursor(): string | undefined {
    return this.sentCount > 0 ? `${this.start.callId}:${this.sentCount - 1}` : undefined;
  }
}
