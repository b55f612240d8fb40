import {PACKET_MS} from '../protocol';
import type {Cushion} from './cushion';
import type {Clock, Playback} from './ports';
import type {Talker} from './state';
import {HURRIED_PACKET_MS} from './timeStretcher';
import {Timer} from './timer';

/** Lateness this early in a call teaches nothing: both ends are starting codecs and redrawing. */
const WARM_UP_MS = 300;
/** How much audio to watch before cutting the delay. */
const REVIEW_MS = 500;
const TOLERATED_SPARE_MS = 5;
/** The speaker gets no more than this ahead, so that a backlog can still be hurried. */
const FEED_AHEAD_MS = 200;

/** A call's audio, which grows as it arrives. */
export interface Tape {
  readonly talker: Pick<Talker, 'source'>;
  readonly packets: readonly Uint8Array[];
  /** The next packet to play. */
  position: number;
  /** No more is on its way. */
  readonly ended: boolean;
}

/**
 * Paces one tape into the speaker. The socket loses and reorders nothing, so a late packet is
 * waited for, never skipped, and the delay that it leaves is won back by hurrying.
 */
export class JitterBuffer {
  /** Set while another live call waits behind this one. */
  urgent = false;
  /** When the speaker runs out of what it has been given. Null while the cushion fills. */
  private dryAt: number | null = null;
  /** When each packet that the speaker has yet to finish will end. */
  private packetEnds: number[] = [];
  private fillingSince = Infinity;
  /** When the next message should come, going by the last. */
  private nextDueAt: number | null = null;
  private seenCount: number;
  private excessMs = 0;
  private review = {audioMs: 0, inHandMs: [] as number[]};
  private readonly timer: Timer;

  constructor(
    private readonly clock: Clock,
    private readonly cushion: Cushion,
    private readonly tape: Tape,
    private readonly playback: Playback,
    private readonly onPlayedOut: () => void,
  ) {
    this.timer = new Timer(clock);
    this.seenCount = tape.packets.length;
    cushion.beginCall(clock.now());
  }

  /** Call at the start, and whenever the tape grows or ends. */
  update(): void {
    const now = this.clock.now();
    if (this.tape.packets.length > this.seenCount) this.noteArrival(now);
    if (this.dryAt === null && !this.isFilled(now)) return;

    const {tape} = this;
    const hasMore = (): boolean => tape.position < tape.packets.length;
    let aheadMs = this.aheadMs(now);
    if (hasMore() || aheadMs > 0) {
      while (hasMore() && aheadMs < FEED_AHEAD_MS) {
        const hurried = this.urgent || this.excessMs > 0;
        if (hurried) this.excessMs = Math.max(0, this.excessMs - (PACKET_MS - HURRIED_PACKET_MS));
        aheadMs += hurried ? HURRIED_PACKET_MS : PACKET_MS;
        this.packetEnds.push(now + aheadMs);
        this.playback.play(tape.packets[tape.position++]!, hurried);
      }
      this.dryAt = now + aheadMs;
      this.packetEnds = this.packetEnds.filter(end => end > now);
    }

    if (hasMore()) this.timer.set(aheadMs - FEED_AHEAD_MS / 2, () => this.update());
    else if (tape.ended) this.timer.set(aheadMs, () => this.finish());
    else this.timer.clear();
  }

  /** Silences the speaker, and winds the tape back to what has not been heard. */
  abort(): void {
    this.timer.clear();
    const now = this.clock.now();
    this.tape.position -= this.packetEnds.filter(end => end > now).length;
    this.playback.abort();
  }

  private finish(): void {
    this.playback.end();
    this.onPlayedOut();
  }

  /** Bounded, since the device's clock may be set back in mid-call. */
  private aheadMs(now: number): number {
    const queuedMs = this.playback.queuedMs?.() ?? (this.dryAt ?? now) - now;
    return Math.min(Math.max(queuedMs, 0), FEED_AHEAD_MS + PACKET_MS);
  }

  private isFilled(now: number): boolean {
    const heldMs = (this.tape.packets.length - this.tape.position) * PACKET_MS;
    if (heldMs === 0) return this.tape.ended;
    this.fillingSince = Math.min(this.fillingSince, now);
    const waitMs = this.fillingSince + this.cushion.ms - now;
    if (waitMs > 0 && !this.tape.ended && heldMs < this.cushion.ms + FEED_AHEAD_MS) {
      this.timer.set(waitMs, () => this.update());
      return false;
    }
    this.fillingSince = Infinity;
    return true;
  }

  private noteArrival(now: number): void {
    const arrivedMs = (this.tape.packets.length - this.seenCount) * PACKET_MS;
    const unfedMs = (this.seenCount - this.tape.position) * PACKET_MS;
    const ranDry = now > (this.dryAt ?? now) && unfedMs === 0 && this.aheadMs(now) === 0;
    const slipMs = now - (this.nextDueAt ?? now);
    if (this.seenCount * PACKET_MS > WARM_UP_MS) this.cushion.noteMessage(arrivedMs, slipMs);
    if (ranDry) this.cushion.ranDry(slipMs);
    this.nextDueAt = now + arrivedMs;
    this.seenCount = this.tape.packets.length;

    if (this.dryAt === null || ranDry) {
      // A message that is hard on the heels of others shows that those were late.
      this.fillingSince = Math.min(this.fillingSince, now - unfedMs);
      this.dryAt = null;
      this.excessMs = 0;
      this.review = {audioMs: 0, inHandMs: []};
    } else if (this.tape.talker.source !== 'replay') {
      this.reviewDelay(arrivedMs, this.aheadMs(now) + unfedMs);
    }
  }

  /** What a prompt message finds in hand beyond the cushion is delay that buys nothing. */
  private reviewDelay(arrivedMs: number, inHandMs: number): void {
    const {review} = this;
    // The excess is already being hurried away.
    review.inHandMs.push(inHandMs - this.excessMs);
    review.audioMs += arrivedMs;
    if (review.audioMs < REVIEW_MS) return;
    const mostMs = Math.max(...review.inHandMs);
    const promptMs = Math.min(...review.inHandMs.filter(ms => ms >= mostMs - PACKET_MS));
    const spareMs = promptMs - this.cushion.ms;
    if (spareMs > TOLERATED_SPARE_MS) this.excessMs += spareMs;
    this.review = {audioMs: 0, inHandMs: []};
  }
}
