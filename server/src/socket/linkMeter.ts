import type {LinkQuality} from '@jobsite/core/protocol';

/** A round trip this much over the quickest met a retransmission or a queue. */
const LATE_MS = 100;
/** Behind a longer burst of bulk, a round trip is late on a link that is ample for speech. */
const TELLING_BURST_BYTES = 2048;
/** The quickest round trip is forgotten in time, since a phone may fall back to a slower network. */
const SAMPLES_PER_BASELINE = 100;
/** One late round trip may be a hiccup of ours. Two this close together are the link's. */
const SUSPECT_SAMPLES = 30;
/** About a minute of speech. A narrow link looks well until it is tried again, so this doubles. */
const FIRST_HOLD_SAMPLES = 150;
const LONGEST_HOLD_SAMPLES = 1200;
const WEAK = {afterLate: 3, untilPrompt: 15};
const CONGESTED = {afterLateInARow: 4, untilPrompt: 5};
/** Headers are two thirds of a one-packet message, a third of four packets and a fifth of eight. */
const PACKETS = {good: 1, troubled: 4, congested: 8};

/** Judges one phone's link by its round trips, which wait behind the traffic of both directions. */
export class LinkMeter {
  quality: LinkQuality = 'good';
  packetsPerMessage = PACKETS.good;
  sampleCount = 0;
  private quickestMs = Infinity;
  private nextQuickestMs = Infinity;
  private promptInARow = Infinity;
  private lateInARow = 0;
  /** Since the link last ran well for a while. */
  private lateCount = 0;
  private holdSamples = FIRST_HOLD_SAMPLES;
  private isTroubled = false;
  private isCongested = false;

  /** Whether it is worth timing often. */
  get isInDoubt(): boolean {
    return this.isTroubled || this.promptInARow < SUSPECT_SAMPLES;
  }

  /** Returns how much of the round trip was spent waiting. */
  add(roundTripMs: number, burstBytes: number): number {
    const waitMs = this.waitIn(roundTripMs);
    this.quickestMs = Math.min(this.quickestMs, roundTripMs);
    this.nextQuickestMs = Math.min(this.nextQuickestMs, roundTripMs);
    if (++this.sampleCount % SAMPLES_PER_BASELINE === 0) {
      this.quickestMs = this.nextQuickestMs;
      this.nextQuickestMs = Infinity;
    }
    if (burstBytes > TELLING_BURST_BYTES && waitMs > LATE_MS) return waitMs;
    if (waitMs > LATE_MS) this.noteLate();
    else this.notePrompt();

    if (this.isTroubled) this.quality = this.lateCount >= WEAK.afterLate ? 'weak' : 'fair';
    else this.quality = 'good';
    if (this.isCongested) this.packetsPerMessage = PACKETS.congested;
    else if (this.isTroubled || this.lateInARow > 0) this.packetsPerMessage = PACKETS.troubled;
    else this.packetsPerMessage = PACKETS.good;
    return waitMs;
  }

  /** A queue grows while its round trip is awaited, so messages lengthen before that ends. */
  noteUnanswered(ageMs: number, burstBytes: number): void {
    if (burstBytes > TELLING_BURST_BYTES || this.waitIn(ageMs) <= LATE_MS) return;
    this.packetsPerMessage = Math.max(this.packetsPerMessage, PACKETS.troubled);
  }

  private waitIn(roundTripMs: number): number {
    return Math.max(0, roundTripMs - this.quickestMs);
  }

  private noteLate(): void {
    this.isTroubled = this.isInDoubt;
    this.promptInARow = 0;
    this.lateCount++;
    if (++this.lateInARow >= CONGESTED.afterLateInARow) this.isCongested = true;
  }

  private notePrompt(): void {
    this.lateInARow = 0;
    this.promptInARow++;
    if (this.promptInARow >= CONGESTED.untilPrompt) this.isCongested = false;
    if (this.promptInARow >= WEAK.untilPrompt) this.lateCount = 0;
    if (!this.isTroubled || this.promptInARow < this.holdSamples) return;
    this.isTroubled = false;
    this.holdSamples = Math.min(2 * this.holdSamples, LONGEST_HOLD_SAMPLES);
  }
}
