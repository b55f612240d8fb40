import {performance} from 'node:perf_hooks';

import {PACKET_MS, encodeAudioFrame} from '@jobsite/core/protocol';

import {getOrSet} from '../getOrSet';
import type {Connection} from '../socket/connection';
import {type Frame, binaryFrame} from '../socket/frames';
import type {VoiceLoad} from './voiceLoad';

/** One second of speech a message. */
const CATCH_UP_PACKETS = 50;
/** How long past its time a part-filled message waits for the rest of its packets. */
const GROUP_SLACK_MS = 10;
/** Writes made together find the caches warm, and this many take about 3 ms. */
const LISTENERS_PER_TURN = 200;

export type Listener = Pick<Connection, 'writeVoice' | 'packetsPerMessage'>;

/** How far one listener has got. */
interface Progress {
  /** Decides which packets end this listener's messages. */
  readonly turn: number;
  sentCount: number;
  hasBegun: boolean;
}

/**
 * Writes one call's audio to its listeners. Where packets are grouped, listeners take turns, so
 * each packet costs a share of the writes and nobody waits behind the whole audience.
 */
export class FanOut<Socket extends Listener> {
  private readonly audience = new Map<Socket, Progress>();
  private joinCount = 0;
  private readonly packets: Uint8Array[] = [];
  private readonly arrivals: number[] = [];
  private timer: NodeJS.Timeout | undefined;
  private roundQueued = false;

  constructor(
    private readonly stream: number,
    private readonly load: VoiceLoad,
  ) {}

  get packetCount(): number {
    return this.packets.length;
  }

  listeners(): Iterable<Socket> {
    return this.audience.keys();
  }

  /** Undefined for a socket that is not listening. */
  sentCountOf(socket: Socket): number | undefined {
    return this.audience.get(socket)?.sentCount;
  }

  /** Sends the socket every packet from `from` on. */
  join(socket: Socket, from = 0): void {
    const sentCount = Math.min(from, this.packetCount);
    const turn = Math.floor(this.joinCount++ / LISTENERS_PER_TURN);
    this.audience.set(socket, {turn, sentCount, hasBegun: false});
    if (sentCount < this.packetCount) this.queueRound();
  }

  leave(socket: Socket): boolean {
    return this.audience.delete(socket);
  }

  add(packets: Uint8Array[]): void {
    const now = performance.now();
    for (const packet of packets) {
      this.packets.push(packet);
      this.arrivals.push(now);
    }
    this.load.set(this, this.audience.size);
    this.queueRound();
  }

  /** The call is over: sends everyone all that they are owed, whoever's turn it is. */
  flush(): void {
    this.load.delete(this);
    clearTimeout(this.timer);
    this.write(() => true);
  }

  /** The packets from `from` on, framed. */
  framesFrom(from: number): Frame[] {
    const frames: Frame[] = [];
    for (let index = from; index < this.packetCount; index += CATCH_UP_PACKETS) {
      const packets = this.packets.slice(index, index + CATCH_UP_PACKETS);
      frames.push(binaryFrame(encodeAudioFrame({stream: this.stream, index, packets})));
    }
    return frames;
  }

  /** Whatever else has already arrived joins the round, so a busy node falls no further behind. */
  private queueRound(): void {
    if (this.roundQueued) return;
    this.roundQueued = true;
    setImmediate(this.round);
  }

  private readonly round = (): void => {
    this.roundQueued = false;
    clearTimeout(this.timer);
    const startedAt = performance.now();
    const {packetCount, arrivals} = this;
    const shortest = this.load.packetsPerMessage;
    let nextDueAt = Infinity;

    this.write((socket, {turn, sentCount, hasBegun}) => {
      const group = Math.max(shortest, socket.packetsPerMessage);
      // A phone times its playback by its first message, so that one is always full.
      const takesTurns = hasBegun && group === shortest;
      const dueCount = takesTurns ? group - ((sentCount + turn) % group) : group;
      const dueAt = arrivals[sentCount]! + (group - 1) * PACKET_MS + GROUP_SLACK_MS;
      if (packetCount - sentCount >= dueCount || startedAt >= dueAt) return true;
      nextDueAt = Math.min(nextDueAt, dueAt);
      return false;
    });

    if (nextDueAt === Infinity) return;
    this.timer = setTimeout(() => this.queueRound(), Math.max(1, nextDueAt - performance.now()));
  };

  /** Writes to those who are owed packets, and are due. */
  private write(isDue: (socket: Socket, progress: Progress) => boolean): void {
    const {packetCount} = this;
    const frames = new Map<number, Frame[]>();
    for (const [socket, progress] of this.audience) {
      const from = progress.sentCount;
      if (from === packetCount || !isDue(socket, progress)) continue;
      progress.sentCount = packetCount;
      progress.hasBegun = true;
      socket.writeVoice(getOrSet(frames, from, () => this.framesFrom(from)));
    }
  }
}
