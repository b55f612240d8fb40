import {performance} from 'node:perf_hooks';

import {PACKET_MS, encodeAudioFrame} from '@jobsite/core/protocol';

import {getOrSet} from '../getOrSet';
import {SLICE, inSlices} from '../inSlices';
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
  /** What must go ahead of the audio, and has not yet. */
  opening: Frame | undefined;
  sentCount: number;
  hasBegun: boolean;
  /** The socket's own, as of its last message: looking at each socket for each packet adds up. */
  packetsPerMessage: number;
}

/**
 * Writes one call's audio to its listeners. Where packets are grouped, listeners take turns, so
 * each packet costs a share of the writes and nobody waits behind the whole audience.
 */
export class FanOut<Socket extends Listener> {
  readonly packets: Uint8Array[] = [];
  private readonly audience = new Map<Socket, Progress>();
  private joinCount = 0;
  private readonly arrivals: number[] = [];
  /** When the speaker's next message should come. */
  private expectedAt = -Infinity;
  private timer: NodeJS.Timeout | undefined;
  private isRoundWanted = false;
  private isInRound = false;
  private isOver = false;

  constructor(
    private readonly stream: number,
    private readonly load: VoiceLoad,
  ) {}

  get packetCount(): number {
    return this.packets.length;
  }

  /** Undefined for a socket that is not listening. */
  sentCountOf(socket: Socket): number | undefined {
    return this.audience.get(socket)?.sentCount;
  }

  /** Sends the socket `opening`, and then every packet from `from` on. */
  join(socket: Socket, from = 0, opening?: Frame): void {
    const sentCount = Math.min(from, this.packetCount);
    const turn = Math.floor(this.joinCount++ / LISTENERS_PER_TURN);
    const {packetsPerMessage} = socket;
    this.audience.set(socket, {turn, opening, sentCount, hasBegun: false, packetsPerMessage});
    if (opening || sentCount < this.packetCount) this.queueRound();
  }

  leave(socket: Socket): boolean {
    return this.audience.delete(socket);
  }

  add(packets: Uint8Array[]): void {
    const now = performance.now();
    const isPunctual = Math.abs(now - this.expectedAt) < GROUP_SLACK_MS;
    this.expectedAt = now + packets.length * PACKET_MS;
    for (const packet of packets) {
      this.packets.push(packet);
      this.arrivals.push(now);
    }
    this.load.set(this, this.audience.size);
    // Others follow one that was held up, and a lossy link's window has room for one write only.
    if (isPunctual && !this.isInRound) this.startRound();
    else this.queueRound();
  }

  /**
   * The call is over: each listener is sent all that they are owed and then `ending`, in one write,
   * and leaves. Returns a function that does so at once for those who are still waiting.
   */
  end(ending: Frame[] = [], onLeft?: (socket: Socket) => void): () => void {
    this.load.delete(this);
    this.isOver = true;
    clearTimeout(this.timer);
    const framed = new Map<number, Frame[]>();
    const longestWaitingFirst = [...this.audience].sort(
      ([, a], [, b]) => a.sentCount - b.sentCount,
    );
    return inSlices(longestWaitingFirst, SLICE.writes, ([socket, progress]) => {
      if (!this.audience.has(socket)) return;
      const frames = [...this.takeOwed(progress, framed), ...ending];
      if (frames.length > 0) socket.writeVoice(frames);
      this.leave(socket);
      onLeft?.(socket);
    });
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
    this.isRoundWanted = true;
    if (this.isInRound) return;
    this.isInRound = true;
    setImmediate(() => this.startRound());
  }

  private startRound(): void {
    this.isInRound = true;
    this.isRoundWanted = false;
    clearTimeout(this.timer);
    this.writeSlice(this.audience.entries(), Infinity);
  }

  /** Writes to the next listeners who are owed packets, and are due. */
  private writeSlice(unvisited: MapIterator<[Socket, Progress]>, nextDueAt: number): void {
    if (this.isOver) return;
    const now = performance.now();
    const shortest = this.load.packetsPerMessage;
    const framed = new Map<number, Frame[]>();
    let writes = 0;

    for (const [socket, progress] of unvisited) {
      const dueAt = this.dueAtOf(progress, shortest);
      if (now >= dueAt) {
        socket.writeVoice(this.takeOwed(progress, framed));
        progress.packetsPerMessage = socket.packetsPerMessage;
      } else {
        nextDueAt = Math.min(nextDueAt, dueAt);
        if (!progress.opening) continue;
        socket.writeVoice([progress.opening]);
        progress.opening = undefined;
      }
      if (++writes === SLICE.writes.length) break;
    }
    this.load.noteWrites(writes, performance.now() - now);
    if (writes < SLICE.writes.length) this.endRound(nextDueAt);
    else setImmediate(() => this.writeSlice(unvisited, nextDueAt));
  }

  /** When the listener's next message must go, even if it is not full. */
  private dueAtOf(
    {turn, sentCount, hasBegun, packetsPerMessage}: Progress,
    shortest: number,
  ): number {
    const group = Math.max(shortest, packetsPerMessage);
    const owedCount = this.packetCount - sentCount;
    if (owedCount === 0) return Infinity;
    // A phone times its playback by its first message, so that one is always full.
    const takesTurns = hasBegun && group === shortest;
    if (owedCount >= (takesTurns ? group - ((sentCount + turn) % group) : group)) return -Infinity;
    return this.arrivals[sentCount]! + (group - 1) * PACKET_MS + GROUP_SLACK_MS;
  }

  private endRound(nextDueAt: number): void {
    this.isInRound = false;
    if (this.isRoundWanted) return this.queueRound();
    if (nextDueAt === Infinity) return;
    this.timer = setTimeout(() => this.queueRound(), Math.max(1, nextDueAt - performance.now()));
  }

  /** `framed` lets listeners who have got equally far share their frames. */
  private takeOwed(progress: Progress, framed: Map<number, Frame[]>): Frame[] {
    const {sentCount: from, opening} = progress;
    progress.opening = undefined;
    progress.sentCount = this.packetCount;
    progress.hasBegun = true;
    const audio = getOrSet(framed, from, () => this.framesFrom(from));
    return opening ? [opening, ...audio] : audio;
  }
}
