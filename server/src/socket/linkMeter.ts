import type {LinkQuality} from '@jobsite/core/protocol';

/** A round trip this much over the quickest met a retransmission or a queue. */
const LATE_MS = 100;
/** The quickest round trip is forgotten in time, since a phone may fall back to a slower network. */
const SAMPLES_PER_BASELINE = 100;
/** One late round trip may be a hiccup. Two this close together are the link's. */
const SUSPECT_SAMPLES = 30;
/** On a narrow link, even a prompt round trip waits longer than this for the speech ahead of it. */
const ROOMY_MS = 15;
/** With more of its recent round trips roomy than this, a link loses a little but is not full. */
const ROOMY_SHARE = {least: 0.75, atFirst: 0.6, ofSamples: 16};
/** So many roomy round trips, about two minutes of speech, earn short messages again. */
const RECOVERY_SAMPLES = 240;
const WEAK = {afterLate: 4, untilPrompt: 25};
/** A queue that stands, where a retransmission would have passed. */
const CONGESTED = {afterLateInARow: 4, fromMs: 600, untilMs: 250};
/**
 * Fewer messages meet fewer losses, but a loss shows only when the next message comes. Headers are
 * two thirds of a one-packet message, a third of four packets and a fifth of eight.
 */
const PACKETS = {good: 1, lossy: 3, tight: 4, congested: 8};

export interface RoundTrip {
  ms: number;
  /** How long this node was itself held up meanwhile, which is no fault of the link. */
  stalledMs: number;
  /** It may be late on any link. */
  isExcused: boolean;
}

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
  private roomySinceLate = 0;
  private roomyShare = 1;
  private isTroubled = false;
  private isCongested = false;

  /** Whether it is worth timing often. */
  get isInDoubt(): boolean {
    return this.isTroubled || this.promptInARow < SUSPECT_SAMPLES;
  }

  private get condition(): keyof typeof PACKETS {
    if (this.isCongested) return 'congested';
    if (this.lateInARow > 0) return 'tight';
    if (!this.isTroubled) return 'good';
    return this.roomyShare > ROOMY_SHARE.least ? 'lossy' : 'tight';
  }

  /** Returns how much of the round trip was spent waiting. */
  add(roundTrip: RoundTrip): number {
    const waitMs = this.waitIn(roundTrip);
    this.quickestMs = Math.min(this.quickestMs, roundTrip.ms);
    this.nextQuickestMs = Math.min(this.nextQuickestMs, roundTrip.ms);
    if (++this.sampleCount % SAMPLES_PER_BASELINE === 0) {
      this.quickestMs = this.nextQuickestMs;
      this.nextQuickestMs = Infinity;
    }
    if (roundTrip.isExcused && waitMs > LATE_MS) return waitMs;
    if (waitMs > LATE_MS) this.noteLate();
    else this.notePrompt(waitMs);
    this.roomyShare += (Number(waitMs < ROOMY_MS) - this.roomyShare) / ROOMY_SHARE.ofSamples;
    this.isCongested = this.isCongested
      ? waitMs > CONGESTED.untilMs
      : waitMs > CONGESTED.fromMs && this.lateInARow >= CONGESTED.afterLateInARow;

    if (this.isTroubled) this.quality = this.lateCount >= WEAK.afterLate ? 'weak' : 'fair';
    else this.quality = 'good';
    this.packetsPerMessage = PACKETS[this.condition];
    return waitMs;
  }

  /** A queue grows while its round trip is awaited, so messages lengthen before that ends. */
  noteUnanswered(soFar: RoundTrip): void {
    if (soFar.isExcused || this.waitIn(soFar) <= LATE_MS) return;
    this.packetsPerMessage = Math.max(this.packetsPerMessage, PACKETS.tight);
  }

  private waitIn({ms, stalledMs}: RoundTrip): number {
    return Math.max(0, ms - stalledMs - this.quickestMs);
  }

  private noteLate(): void {
    // Until it shows otherwise, a link that has just gone wrong may be full.
    if (!this.isTroubled) this.roomyShare = ROOMY_SHARE.atFirst;
    this.isTroubled = this.isInDoubt;
    this.promptInARow = this.roomySinceLate = 0;
    this.lateCount++;
    this.lateInARow++;
  }

  private notePrompt(waitMs: number): void {
    this.lateInARow = 0;
    this.promptInARow++;
    if (this.promptInARow >= WEAK.untilPrompt) this.lateCount = 0;
    if (waitMs < ROOMY_MS && ++this.roomySinceLate >= RECOVERY_SAMPLES) this.isTroubled = false;
  }
}
