import {performance} from 'node:perf_hooks';

import {PACKET_MS, encodeAudioFrame} from '@jobsite/core/protocol';

import {chunksOf} from '../db/storage';
import {getOrSet} from '../getOrSet';
import type {Connection} from '../socket/connection';
import {type Frame, binaryFrame} from '../socket/frames';

/** One second of speech a message. */
const CATCH_UP_PACKETS = 50;
/** How long past its time a part-filled message waits for the rest of its packets. */
const GROUP_SLACK_MS = 10;
/** Writes made together find the caches warm, and this many take about 3 ms. */
const LISTENERS_PER_TURN = 200;
/** Past each of these audiences, a message holds one more packet. */
const AUDIENCE_STEPS = [256, 512, 1024, 2048, 4096];

/**
 * The kernel's write is most of what a listener costs, so larger audiences get fewer, longer
 * messages. Each packet grouped adds 20 ms of delay.
 */
function packetsPerMessage(listeners: number): number {
  return 1 + AUDIENCE_STEPS.filter(step => listeners > step).length;
}

export type Listener = Pick<Connection, 'writeVoice'>;

interface Seat {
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
  private readonly seats = new Map<Socket, Seat>();
  private nextSeat = 0;
  private readonly packets: Uint8Array[] = [];
  private readonly arrivals: number[] = [];
  private timer: NodeJS.Timeout | undefined;
  private roundQueued = false;

  constructor(
    private readonly stream: number,
    private readonly fixedPacketsPerMessage: number | null,
  ) {}

  get packetCount(): number {
    return this.packets.length;
  }

  listeners(): Iterable<Socket> {
    return this.seats.keys();
  }

  /** Undefined for a socket that is not listening. */
  sentCountOf(socket: Socket): number | undefined {
    return this.seats.get(socket)?.sentCount;
  }

  /** Sends the socket every packet from `from` on. */
  join(socket: Socket, from = 0): void {
    const sentCount = Math.min(from, this.packetCount);
    const turn = Math.floor(this.nextSeat++ / LISTENERS_PER_TURN);
    this.seats.set(socket, {turn, sentCount, hasBegun: false});
    if (sentCount < this.packetCount) this.queueRound();
  }

  leave(socket: Socket): boolean {
    return this.seats.delete(socket);
  }

  add(packets: Uint8Array[]): void {
    const now = performance.now();
    for (const packet of packets) {
      this.packets.push(packet);
      this.arrivals.push(now);
    }
    this.queueRound();
  }

  /** Sends everyone all that they are owed, whoever's turn it is. */
  flush(): void {
    clearTimeout(this.timer);
    this.write(() => true);
  }

  /** The packets from `from` on, framed. */
  framesFrom(from: number): Frame[] {
    return [...chunksOf(this.packets.slice(from), CATCH_UP_PACKETS)].map((packets, chunk) =>
      binaryFrame(
        encodeAudioFrame({stream: this.stream, index: from + chunk * CATCH_UP_PACKETS, packets}),
      ),
    );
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
    const group = this.fixedPacketsPerMessage ?? packetsPerMessage(this.seats.size);
    const patienceMs = (group - 1) * PACKET_MS + GROUP_SLACK_MS;

    const oldestOwed = this.write(({turn, sentCount, hasBegun}) => {
      // A phone times its playback by its first message, so that one is always full.
      const dueCount = hasBegun ? group - ((sentCount + turn) % group) : group;
      return packetCount - sentCount >= dueCount || startedAt - arrivals[sentCount]! >= patienceMs;
    });

    if (oldestOwed === packetCount) return;
    const waitMs = Math.max(1, arrivals[oldestOwed]! + patienceMs - performance.now());
    this.timer = setTimeout(() => this.queueRound(), waitMs);
  };

  /** Writes to those who are due. Returns the first packet that someone is still owed. */
  private write(isDue: (seat: Seat) => boolean): number {
    const {packetCount} = this;
    const frames = new Map<number, Frame[]>();
    let oldestOwed = packetCount;
    for (const [socket, seat] of this.seats) {
      const from = seat.sentCount;
      if (from === packetCount) continue;
      if (isDue(seat)) {
        seat.sentCount = packetCount;
        seat.hasBegun = true;
        socket.writeVoice(getOrSet(frames, from, () => this.framesFrom(from)));
      } else oldestOwed = Math.min(oldestOwed, from);
    }
    return oldestOwed;
  }
}
