import {PACKET_MS} from '../protocol';
import type {Clock, Playback} from './ports';
import {HURRIED_PACKET_MS} from './timeStretcher';
import {Timer} from './timer';

export const SHORTEST_CUSHION_MS = 20;
const LONGEST_CUSHION_MS = 240;
/** A longer gap is a stall. No cushion would have hidden it, so it teaches nothing. */
const STALL_MS = 500;
/** Nor does a gap this early in a call, while both ends start codecs and redraw their screens. */
const WARM_UP_MS = 300;
const REVIEW_MS_PER_CUSHION_MS = 25;
const LONGEST_REVIEW_MS = 2000;
const CUSHION_KEPT_PER_REVIEW = 0.8;
const TOLERATED_SPARE_MS = 5;
/** The speaker gets no more than this ahead, so that a backlog can still be hurried. */
const FEED_AHEAD_MS = 200;

/** How much audio to keep in hand on this link. It is learned across calls. */
export class Cushion {
  ms = SHORTEST_CUSHION_MS;

  /** How much audio to watch before cutting the delay. A rougher link gets a longer look. */
  get reviewMs(): number {
    return Math.min(this.ms * REVIEW_MS_PER_CUSHION_MS, LONGEST_REVIEW_MS);
  }

  ranDry(gapMs: number): void {
    if (gapMs < STALL_MS) this.ms = Math.min(this.ms + gapMs / 2, LONGEST_CUSHION_MS);
  }

  heldUp(): void {
    this.ms = Math.max(this.ms * CUSHION_KEPT_PER_REVIEW, SHORTEST_CUSHION_MS);
  }
}

/** A speaker on one bar of signal must not make everyone else's calls late. */
export class Cushions {
  private readonly bySpeaker = new Map<string, Cushion>();

  of(speakerId: string): Cushion {
    const cushion = this.bySpeaker.get(speakerId) ?? new Cushion();
    this.bySpeaker.set(speakerId, cushion);
    return cushion;
  }
}

/** A call's audio, which grows as it arrives. */
export interface Tape {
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
  private fillingSince: number | null = null;
  private seenCount: number;
  private excessMs = 0;
  private review = {audioMs: 0, leastInHandMs: Infinity};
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
        if (hurried) this.excessMs -= PACKET_MS - HURRIED_PACKET_MS;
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
    this.fillingSince = Math.min(this.fillingSince ?? now, now);
    const waitMs = this.fillingSince + this.cushion.ms - now;
    if (waitMs > 0 && !this.tape.ended && heldMs < this.cushion.ms + FEED_AHEAD_MS) {
      this.timer.set(waitMs, () => this.update());
      return false;
    }
    this.fillingSince = null;
    return true;
  }

  private noteArrival(now: number): void {
    const arrivedMs = (this.tape.packets.length - this.seenCount) * PACKET_MS;
    const unfedMs = (this.seenCount - this.tape.position) * PACKET_MS;
    this.seenCount = this.tape.packets.length;
    if (this.dryAt === null) return;

    if (unfedMs === 0 && now > this.dryAt && this.aheadMs(now) === 0) {
      if (this.tape.position * PACKET_MS > WARM_UP_MS) this.cushion.ranDry(now - this.dryAt);
      this.dryAt = null;
      this.excessMs = 0;
      this.review = {audioMs: 0, leastInHandMs: Infinity};
      return;
    }

    // What even the latest packet found still in hand is delay that bought nothing.
    const {review} = this;
    review.leastInHandMs = Math.min(review.leastInHandMs, this.aheadMs(now) + unfedMs);
    review.audioMs += arrivedMs;
    if (review.audioMs < this.cushion.reviewMs) return;
    this.cushion.heldUp();
    const spareMs = review.leastInHandMs - this.cushion.ms;
    this.excessMs = spareMs > TOLERATED_SPARE_MS ? spareMs : 0;
    this.review = {audioMs: 0, leastInHandMs: Infinity};
  }
}
